import { DAY_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { PayoutProblem } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { lockBalances, post, type StoreBalances } from '../ledger';
import { queuePayout } from './queue';
import { postStep, savePayout, type PayoutRow } from './records';
import { recallShares } from './shares';

const MAX_PAYOUT_KOBO = 10_000_000_00;
// A finished transfer can still end the other way, and that webhook can be lost.
export const LAST_LOOK_MS = 7 * DAY_MS;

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

/** Undoes `fixPayout`: the money is available again, for the caller to queue. */
export async function putPayoutBack(
  tx: Tx,
  payout: PayoutRow,
  problem: PayoutProblem,
): Promise<PayoutRow> {
  const holder = payout.stage === 'sending' ? 'paying_out' : 'processor';
  const checkAt = later(tx.now, LAST_LOOK_MS);
  const failed = { stage: 'failed' as const, problem, checkAt };
  await savePayout(tx, payout, failed);
  await postStep(tx, payout, 'payout_returned', [
    [holder, 'available', payout.amountKobo],
    ['processor', 'costs', payout.costKobo ?? 0],
  ]);
  await recallShares(tx, payout.id);
  return { ...payout, ...failed };
}

/**
 * Undoes `putPayoutBack`, for a transfer that has gone after all. What is no
 * longer available becomes the store's debt.
 */
export async function revivePayout(
  tx: Tx,
  failed: PayoutRow,
  amountKobo: number,
): Promise<{ payout: PayoutRow; owedKobo: number }> {
  const { available } = await lockBalances(tx, failed.storeId);
  const owedKobo = Math.max(0, amountKobo - available);
  const revived = {
    stage: 'sending' as const,
    amountKobo,
    revivals: failed.revivals + 1,
    costKobo: null,
    sentAt: null,
  };
  const payout = { ...failed, ...revived };
  await savePayout(tx, failed, revived);
  await postStep(tx, payout, 'payout', [
    ['available', 'paying_out', amountKobo - owedKobo],
    ['debt', 'paying_out', owedKobo],
  ]);
  await sql`
    update shares set state = 'sent', payout_id = ${payout.id}
    where order_id = any(${payout.orderIds})
      and state = 'unsent' and account = 'available'`.execute(tx.db);
  await queuePayout(tx, payout.storeId, 0);
  return { payout, owedKobo };
}
