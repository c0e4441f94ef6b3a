import type { Tx } from '../../db/transaction';
import { conflict, type Refusal } from '../../http/refusal';
import { lockBalances, post, type StoreBalances } from '../ledger';
import {
  fixPayout,
  isTooSmall,
  lockPayout,
  savePayout,
  type PayoutRow,
} from './queue';

function movedOn(): Refusal {
  return conflict('moved_on', 'That payout no longer needs this');
}

async function lockUnfinished(
  tx: Tx,
  id: string,
): Promise<{ payout: PayoutRow; balances: StoreBalances }> {
  const found = await tx.db
    .selectFrom('payouts')
    .select(['id', 'storeId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(movedOn);
  const { payout, balances } = await lockPayout(tx, found);
  if (!payout || payout.stage === 'paid' || payout.stage === 'failed') {
    throw movedOn();
  }
  return { payout, balances };
}

/** Tries a waiting payout now. A suspension or pause still holds it. */
export async function retryPayout(tx: Tx, payoutId: string): Promise<void> {
  const { payout } = await lockUnfinished(tx, payoutId);
  await savePayout(tx, payout, { checkAt: tx.now });
}

/**
 * Records that staff paid an open payout from the platform's own bank account.
 * They name the amount, since an open payout can change while they look at it.
 */
export async function recordPayoutByHand(
  tx: Tx,
  payoutId: string,
  paidKobo: number,
): Promise<void> {
  const { payout, balances } = await lockUnfinished(tx, payoutId);
  if (payout.stage !== 'open' || payout.amountKobo === 0) {
    throw movedOn();
  }
  const fixed = await fixPayout(tx, payout, balances, Infinity);
  if (fixed.amountKobo !== paidKobo) {
    throw conflict('amount_changed', 'The amount of that payout has changed');
  }
  const { storeId } = payout;
  await post(tx, { cause: `paid_by_hand:${payoutId}`, storeId, payoutId }, [
    ['paying_out', 'costs', paidKobo],
  ]);
  await savePayout(tx, fixed, { stage: 'paid', sentAt: tx.now, checkAt: null });
}

/**
 * Sends a closing store's balance without the usual wait. `with_staff` means
 * that the processor cannot deliver what is left, and it is in their queue.
 */
export async function payOutClosingStore(
  tx: Tx,
  storeId: string,
): Promise<'paid' | 'under_way' | 'with_staff'> {
  await lockBalances(tx, storeId);
  const unfinished = await tx.db
    .selectFrom('payouts')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('stage', 'in', ['open', 'sending', 'pending'])
    .execute();
  const moving = unfinished.filter(
    payout =>
      payout.stage !== 'open' || !(payout.problem || isTooSmall(payout)),
  );
  const open = moving.find(payout => payout.stage === 'open');
  if (open) {
    await savePayout(tx, open, { checkAt: tx.now });
  }
  if (moving.length > 0) {
    return 'under_way';
  }
  return unfinished.length > 0 ? 'with_staff' : 'paid';
}
