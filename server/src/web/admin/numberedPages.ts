import { DEFAULT_PAGE_SIZE } from '@rumfa/contract';
import { z } from 'zod';

export const pageNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(1e6)
  .catch(1);

export interface NumberedPage<Row> {
  rows: Row[];
  number: number;
  hasMore: boolean;
}

/** For lists that are not ordered by age, and so have no cursor. */
export async function readPage<Row>(
  number: number,
  read: (range: { offset: number; limit: number }) => Row[] | Promise<Row[]>,
): Promise<NumberedPage<Row>> {
  const size = DEFAULT_PAGE_SIZE;
  const rows = await read({ offset: (number - 1) * size, limit: size + 1 });
  // A list shrinks as it is worked through, so a link can point past its end.
  return rows.length === 0 && number > 1
    ? readPage(1, read)
    : { rows: rows.slice(0, size), number, hasMore: rows.length > size };
}
