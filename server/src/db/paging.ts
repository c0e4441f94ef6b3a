import type { Page, PageQuery } from '@rumfa/contract';

/** Lists run newest first: select `seq < seqBefore(query)`, one row extra. */
export function seqBefore({ cursor }: PageQuery): number {
  return cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
}

/** Makes a page from up to `limit + 1` rows; the extra one shows there is more. */
export function pageOf<Row extends { seq: number }, Shown>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Shown,
): Page<Shown> {
  const shown = rows.slice(0, limit);
  return {
    data: shown.map(present),
    nextCursor: rows.length > limit ? String(shown.at(-1)?.seq) : null,
  };
}
