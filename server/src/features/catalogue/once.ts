import { DAY_MS, later } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';

const REMEMBERED_MS = 180 * DAY_MS;

/** Does the work once per key. A repeat waits for the first and gets its result. */
export async function once<Result>(
  tx: Tx,
  edit: { storeId: string; key: string },
  work: () => Promise<Result>,
): Promise<Result> {
  const known = await tx.db
    .insertInto('itemEdits')
    .values({ ...edit, createdAt: tx.now })
    .onConflict(first => first.columns(['storeId', 'key']).doUpdateSet(edit))
    .returning('result')
    .executeTakeFirstOrThrow();
  if (known.result !== null) {
    return known.result as Result;
  }
  const result = await work();
  await tx.db
    .updateTable('itemEdits')
    .set({ result: JSON.stringify(result) })
    .where(row => row.and(edit))
    .execute();
  return result;
}

export async function forgetOldEdits(ctx: Context): Promise<number> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('itemEdits')
    .where('createdAt', '<', later(ctx.clock.now(), -REMEMBERED_MS))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
