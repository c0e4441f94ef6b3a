import { DAY_MS, MINUTE_MS, formatNaira, later } from '@rumfa/contract';
import type { Context } from '../../context';
import type { PayoutProblem } from '../../db/tables/money';
import { inTransaction, type Tx } from '../../db/transaction';
import type { Transfer } from '../../gateways/paymentProcessor';
import { rooms } from '../../realtime';
import { post } from '../ledger';
import { alertSeller } from '../notices';
import { lockPayout, queuePayout, savePayout, type PayoutRow } from './queue';
import { recallShares } from './shares';

const FOLLOW_UP_MS = 10 * MINUTE_MS;
// A bank can still send a finished transfer back, and that webhook can be lost.
const LAST_LOOK_MS = 7 * DAY_MS;

function announcePayout(tx: Tx, { id, storeId }: PayoutRow): void {
  tx.afterCommit(() => {
    tx.sockets.to(rooms.store(storeId)).emit('payout:update', { id });
  });
}

/** Returns the money to the available balance, to be tried again in a day. */
export async function failPayout(
  tx: Tx,
  payout: PayoutRow,
  problem: PayoutProblem,
): Promise<void> {
  const { id, storeId, amountKobo } = payout;
  const holder = payout.stage === 'sending' ? 'paying_out' : 'processor';
  await savePayout(tx, payout, { stage: 'failed', problem, checkAt: null });
  await post(tx, { cause: `payout_returned:${id}`, storeId, payoutId: id }, [
    [holder, 'available', amountKobo],
    ['processor', 'costs', payout.costKobo ?? 0],
  ]);
  await recallShares(tx, id);
  await queuePayout(tx, storeId, DAY_MS, problem);
  announcePayout(tx, payout);
  await alertSeller(tx, {
    storeId,
    kind: 'payout',
    title: 'A payout did not reach your bank',
    body: `${formatNaira(
      amountKobo,
    )} is back in your available balance. Check your payout account; we will try again within a day`,
  });
}

async function markSent(
  tx: Tx,
  payout: PayoutRow,
  transfer: Transfer,
): Promise<void> {
  const { id, storeId } = payout;
  const arrived = transfer.status === 'success';
  if (payout.stage === 'sending') {
    await post(tx, { cause: `transfer:${id}`, storeId, payoutId: id }, [
      ['paying_out', 'processor', payout.amountKobo],
    ]);
  }
  // The reply to a transfer names no cost; its webhook and look-up do.
  const costKobo = payout.costKobo ?? (arrived ? transfer.costKobo : null);
  if (costKobo && payout.costKobo === null) {
    await post(tx, { cause: `transfer_cost:${id}`, storeId, payoutId: id }, [
      ['costs', 'processor', costKobo],
    ]);
  }
  const sentAt = payout.sentAt ?? tx.now;
  const finished = costKobo !== null || payout.stage === 'paid';
  const checkAt = finished
    ? later(sentAt, LAST_LOOK_MS)
    : later(tx.now, FOLLOW_UP_MS);
  await savePayout(tx, payout, {
    stage: arrived ? 'paid' : 'pending',
    costKobo,
    problem: null,
    sentAt,
    checkAt: checkAt > tx.now ? checkAt : null,
  });
  announcePayout(tx, payout);
}

function isOvertaken(payout: PayoutRow, { status }: Transfer): boolean {
  switch (payout.stage) {
    case 'sending':
      return false;
    case 'pending':
      return status === 'needs_approval';
    case 'paid':
      return status === 'pending' || status === 'needs_approval';
    default:
      return true;
  }
}

export function recordTransfer(
  ctx: Context,
  reported: PayoutRow,
  transfer: Transfer,
): Promise<void> {
  return inTransaction(ctx, async tx => {
    const { payout } = await lockPayout(tx, reported);
    const { status } = transfer;
    if (!payout || isOvertaken(payout, transfer)) {
      return;
    }
    if (status === 'failed' || status === 'reversed') {
      await failPayout(tx, payout, status);
    } else if (status === 'needs_approval') {
      const checkAt = later(tx.now, FOLLOW_UP_MS);
      await savePayout(tx, payout, { problem: status, checkAt });
    } else {
      await markSent(tx, payout, transfer);
    }
  });
}

/** Acts on a transfer's webhook, or says why a person must. */
export async function hearOfTransfer(
  ctx: Context,
  transfer: Transfer,
): Promise<string | void> {
  const { reference } = transfer;
  const payout = await ctx.db
    .selectFrom('payouts')
    .selectAll()
    .where('providerRef', '=', reference)
    .executeTakeFirst();
  if (!payout) {
    return `Transfer ${reference} was not made by Rumfa`;
  }
  if (payout.stage === 'failed' && transfer.status === 'success') {
    const latest = await ctx.gateways.processor.findTransfer(reference);
    if (latest?.status === 'success') {
      return `Transfer ${reference} succeeded after it had failed, so the store may be paid twice`;
    }
  }
  await recordTransfer(ctx, payout, transfer);
}
