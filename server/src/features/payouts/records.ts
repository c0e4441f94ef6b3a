import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { lockBalances, post, type Leg, type StoreBalances } from '../ledger';

export type PayoutRow = Selectable<Database['payouts']>;

export async function savePayout(
  ctx: Context,
  { id, stage }: PayoutRow,
  changes: Updateable<Database['payouts']>,
): Promise<void> {
  await ctx.db
    .updateTable('payouts')
    .set(changes)
    .where(eb => eb.and({ id, stage }))
    .execute();
}

/** The payout as it is now. An open one is gone once its money is taken out. */
export async function lockPayout(
  tx: Tx,
  { id, storeId }: Pick<PayoutRow, 'id' | 'storeId'>,
): Promise<{ payout?: PayoutRow; balances: StoreBalances }> {
  const balances = await lockBalances(tx, storeId);
  const payout = await tx.db
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return { payout, balances };
}

/** The database takes each step of a payout once, and once more if it is revived. */
export function postStep(
  tx: Tx,
  { id, storeId, revivals }: PayoutRow,
  step: string,
  legs: Leg[],
): Promise<void> {
  const cause = revivals ? `${step}:${id}:${revivals}` : `${step}:${id}`;
  return post(tx, { cause, storeId, payoutId: id }, legs);
}
