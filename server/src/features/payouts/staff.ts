import type { Tx } from '../../db/transaction';
import { conflict, type Refusal } from '../../http/refusal';
import { lockBalances, type StoreBalances } from '../ledger';
import { getStore } from '../stores';
import { fixPayout } from './fixing';
import { isTooSmall } from './queue';
import { lockPayout, postStep, savePayout, type PayoutRow } from './records';
import { stoppageOf } from './wording';

function movedOn(): Refusal {
  return conflict('moved_on', 'That payout no longer needs this');
}

async function lockUnfinished(
  tx: Tx,
  id: string,
  handledBy: 'processor' | 'staff',
): Promise<{ payout: PayoutRow; balances: StoreBalances }> {
  const found = await tx.db
    .selectFrom('payouts')
    .select(['id', 'storeId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(movedOn);
  const { payout, balances } = await lockPayout(tx, found);
  const handler = payout?.problem === 'with_staff' ? 'staff' : 'processor';
  const finished = payout?.stage === 'paid' || payout?.stage === 'failed';
  if (!payout || finished || handler !== handledBy) {
    throw movedOn();
  }
  return { payout, balances };
}

/** Tries a waiting payout now. A suspension or pause still holds it. */
export async function retryPayout(tx: Tx, payoutId: string): Promise<void> {
  const { payout } = await lockUnfinished(tx, payoutId, 'processor');
  await savePayout(tx, payout, { checkAt: tx.now });
}

/**
 * Fixes an open payout's amount and keeps it from the processor, so that staff
 * can pay it from the platform's own bank account without its going twice.
 */
export async function takeOverPayout(tx: Tx, payoutId: string): Promise<void> {
  const { payout, balances } = await lockUnfinished(tx, payoutId, 'processor');
  if (payout.stage !== 'open' || payout.amountKobo === 0) {
    throw movedOn();
  }
  const stoppage = stoppageOf(await getStore(tx, payout.storeId), tx.now);
  if (stoppage) {
    throw conflict('not_allowed', "This store's payouts are frozen or paused");
  }
  const fixed = await fixPayout(tx, payout, balances);
  await savePayout(tx, fixed, { problem: 'with_staff', checkAt: null });
}

/** Staff have paid nothing, so the processor takes it up again. */
export async function handBackPayout(tx: Tx, payoutId: string): Promise<void> {
  const { payout } = await lockUnfinished(tx, payoutId, 'staff');
  await savePayout(tx, payout, { problem: null, checkAt: tx.now });
}

export async function recordPayoutByHand(
  tx: Tx,
  payoutId: string,
): Promise<void> {
  const { payout } = await lockUnfinished(tx, payoutId, 'staff');
  await postStep(tx, payout, 'paid_by_hand', [
    ['paying_out', 'costs', payout.amountKobo],
  ]);
  await savePayout(tx, payout, {
    stage: 'paid',
    problem: null,
    sentAt: tx.now,
  });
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
  const moving = unfinished.filter(payout =>
    payout.stage === 'open'
      ? !payout.problem && !isTooSmall(payout)
      : payout.problem !== 'with_staff',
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
