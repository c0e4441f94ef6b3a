import { DAY_MS, MINUTE_MS, formatNaira, later } from '@rumfa/contract';
import type { Context } from '../../context';
import type { PayoutProblem } from '../../db/tables/money';
import { inTransaction, type Tx } from '../../db/transaction';
import type { Transfer } from '../../gateways/paymentProcessor';
import { rooms } from '../../realtime';
import { alertSeller } from '../notices';
import { LAST_LOOK_MS, putPayoutBack, revivePayout } from './fixing';
import { queuePayout } from './queue';
import { lockPayout, postStep, savePayout, type PayoutRow } from './records';

const FOLLOW_UP_MS = 10 * MINUTE_MS;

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
  const { storeId, amountKobo } = await putPayoutBack(tx, payout, problem);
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

/**
 * Takes a transfer that the books do not count out of the store's balance: one
 * that went after failing, or one made since the backup that we run on.
 */
async function countTransfer(
  tx: Tx,
  known: PayoutRow,
  { amountKobo, status }: Transfer,
): Promise<PayoutRow> {
  const failed =
    known.stage === 'failed'
      ? known
      : await putPayoutBack(tx, known, 'withdrawn');
  const { payout, owedKobo } = await revivePayout(tx, failed, amountKobo);
  const effect = owedKobo
    ? `Your available balance did not cover ${formatNaira(
        owedKobo,
      )} of it, which comes out of your next payouts`
    : 'It has left your available balance, and will not be sent again';
  const [title, verb] =
    status === 'success'
      ? ['An earlier payout went through', 'was sent']
      : ['An earlier payout is on its way', 'is being sent'];
  await alertSeller(tx, {
    storeId: payout.storeId,
    kind: 'payout',
    title,
    body: `${formatNaira(amountKobo)} ${verb} to your bank. ${effect}`,
  });
  return payout;
}

async function markSent(
  tx: Tx,
  payout: PayoutRow,
  transfer: Transfer,
): Promise<void> {
  const arrived = transfer.status === 'success';
  if (payout.stage === 'sending') {
    await postStep(tx, payout, 'transfer', [
      ['paying_out', 'processor', payout.amountKobo],
    ]);
  }
  // The reply to a transfer names no cost; its webhook and look-up do.
  const costKobo = payout.costKobo ?? (arrived ? transfer.costKobo : null);
  if (costKobo && payout.costKobo === null) {
    await postStep(tx, payout, 'transfer_cost', [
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
    destination: payout.destination ?? 'bank',
    sentAt,
    checkAt: checkAt > tx.now ? checkAt : null,
  });
  announcePayout(tx, payout);
}

/** Whether we have learnt more since `asked` was read and the processor spoke. */
function isOvertaken(
  payout: PayoutRow,
  asked: PayoutRow,
  { status }: Transfer,
): boolean {
  const stale: Record<PayoutRow['stage'], boolean> = {
    open: true,
    sending: false,
    pending: status === 'needs_approval',
    paid: status === 'pending' || status === 'needs_approval',
    failed:
      asked.stage !== 'failed' ||
      payout.problem === 'reversed' ||
      status === 'failed' ||
      status === 'reversed',
  };
  return stale[payout.stage] || payout.revivals !== asked.revivals;
}

export function recordTransfer(
  ctx: Context,
  asked: PayoutRow,
  transfer: Transfer,
): Promise<void> {
  return inTransaction(ctx, async tx => {
    let { payout } = await lockPayout(tx, asked);
    const { status } = transfer;
    if (!payout || isOvertaken(payout, asked, transfer)) {
      return;
    }
    if (status === 'failed' || status === 'reversed') {
      return failPayout(tx, payout, status);
    }
    if (
      payout.stage === 'failed' ||
      payout.amountKobo !== transfer.amountKobo
    ) {
      payout = await countTransfer(tx, payout, transfer);
    }
    if (status === 'needs_approval') {
      const checkAt = later(tx.now, FOLLOW_UP_MS);
      await savePayout(tx, payout, { problem: status, checkAt });
    } else {
      await markSent(tx, payout, transfer);
    }
  });
}

/** Records the processor's word on a payout. False if it has none. */
export async function lookUpTransfer(
  ctx: Context,
  payout: PayoutRow,
): Promise<boolean> {
  const known = await ctx.gateways.processor.findTransfer(payout.providerRef);
  if (known) {
    await recordTransfer(ctx, payout, known);
  }
  return known !== null;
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
  // Events keep no order, so where they have disagreed the processor is asked.
  // Nothing follows `reversed`, so that is always believed.
  const opposite = transfer.status === 'success' ? 'failed' : 'paid';
  const contested =
    transfer.status !== 'reversed' &&
    (payout.stage === opposite || payout.revivals > 0);
  await (contested
    ? lookUpTransfer(ctx, payout)
    : recordTransfer(ctx, payout, transfer));
}
