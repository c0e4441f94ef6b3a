import { MINUTE_MS, later } from '@rumfa/contract';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { PayoutProblem } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { lockBalances, post, type StoreBalances } from '../ledger';

export type PayoutRow = Selectable<Database['payouts']>;

export const MIN_PAYOUT_KOBO = 100_00;
const MAX_PAYOUT_KOBO = 10_000_000_00;
// Orders that become payable close together share one transfer fee.
const GATHERING_MS = 10 * MINUTE_MS;

/**
 * Keeps one open payout for as long as the store has available money, at that
 * amount less its debt. Call it after any posting that changes either.
 */
export async function queuePayout(
  tx: Tx,
  storeId: string,
  waitMs = GATHERING_MS,
  problem: PayoutProblem | null = null,
): Promise<void> {
  await sql`
    with purse as (
      select available, debt from balances where store_id = ${storeId}
    ), emptied as (
      delete from payouts using purse
      where store_id = ${storeId} and stage = 'open' and available = 0
    )
    insert into payouts (store_id, amount_kobo, problem, check_at, created_at)
    select ${storeId}, greatest(available - debt, 0), ${problem},
      ${later(tx.now, waitMs)}, ${tx.now}
    from purse where available > 0
    on conflict (store_id) where stage = 'open' do update set
      amount_kobo = excluded.amount_kobo,
      problem = coalesce(excluded.problem, payouts.problem),
      check_at = least(payouts.check_at, excluded.check_at)`.execute(tx.db);
}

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

export function isTooSmall({
  amountKobo,
}: Pick<PayoutRow, 'amountKobo'>): boolean {
  return amountKobo > 0 && amountKobo < MIN_PAYOUT_KOBO;
}

/** Counts the oldest waiting shares as sent, as far as `kobo` reaches into them. */
async function sendShares(
  tx: Tx,
  storeId: string,
  payoutId: string | null,
  kobo: number,
): Promise<{ id: string; ref: string }[]> {
  const { rows } = await sql<{ id: string; ref: string }>`
    update shares set state = 'sent', payout_id = ${payoutId}
    from (
      select orders.id, orders.ref,
        sum(amount_kobo) over (order by orders.seq) - amount_kobo as ahead
      from shares join orders on orders.id = shares.order_id
      where shares.store_id = ${storeId}
        and state = 'unsent' and account = 'available'
    ) waiting
    where shares.order_id = waiting.id and ahead < ${kobo}
    returning waiting.id, waiting.ref`.execute(tx.db);
  return rows;
}

/**
 * Repays the store's debt and fixes an open payout's amount, so that no order
 * can leave it any more. What one transfer cannot carry follows in another.
 */
export async function fixPayout(
  tx: Tx,
  payout: PayoutRow,
  { storeId, available, debt }: StoreBalances,
): Promise<PayoutRow> {
  const repaid = Math.min(available, debt);
  const due = available - repaid;
  const transfers = Math.max(1, Math.ceil(due / MAX_PAYOUT_KOBO));
  const amountKobo = Math.ceil(due / transfers);
  const payoutId = due > 0 ? payout.id : undefined;
  const reach = transfers > 1 ? repaid + amountKobo : Number.MAX_SAFE_INTEGER;
  const orders = await sendShares(tx, storeId, payoutId ?? null, reach);
  await post(tx, { cause: `payout:${payout.id}`, storeId, payoutId }, [
    ['available', 'debt', repaid],
    ['available', 'paying_out', amountKobo],
  ]);
  const fixed = {
    stage: 'sending' as const,
    amountKobo,
    orderIds: orders.map(order => order.id),
    orderRefs: orders.map(order => order.ref),
    problem: null,
    checkAt: tx.now,
  };
  if (due > 0) {
    await savePayout(tx, payout, fixed);
  }
  await queuePayout(tx, storeId, 0);
  return { ...payout, ...fixed };
}
