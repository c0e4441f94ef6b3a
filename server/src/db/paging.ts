import type { Page, PageQuery } from '@rumfa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

/** Lists run newest first, so a page holds only rows below this `seq`. */
export function seqBefore({ cursor }: PageQuery): number {
  return cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
}

/** For `$call`: narrows a select to the rows that `pageOf` takes. */
export function newestFirst(query: PageQuery, seqColumn = 'seq') {
  return <Tables, From extends keyof Tables, Row extends { seq: number }>(
    select: SelectQueryBuilder<Tables, From, Row>,
  ): SelectQueryBuilder<Tables, From, Row> =>
    select
      .where(sql.ref(seqColumn), '<', seqBefore(query))
      .orderBy(sql.ref(seqColumn), 'desc')
      .limit(query.limit + 1);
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
