import type { PaymentStage } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { post } from '../ledger';
import {
  getPayment,
  lockPayment,
  savePayment,
  type LockedPayment,
} from '../payments';
import { placeShare } from '../payouts';
import { announce, lockOrder } from '../timeline';
import { moveOrder } from './moveOrder';
import { refreshFlags, returnParked } from './returns';
import { saveOrder } from './saving';

/**
 * A reviewer releases a disputed order, or refunds any that is under way.
 * Both sides read the note. Money already paid out becomes the store's debt.
 */
export async function decideOrder(
  tx: Tx,
  orderId: string,
  decision: 'release' | 'refund',
  note?: string,
): Promise<void> {
  await moveOrder(tx, await lockOrder(tx, { id: orderId }), {
    to: decision === 'release' ? 'completed' : 'refunded',
    actor: 'reviewer',
    note,
  });
}

async function lockParked(
  tx: Tx,
  paymentId: string,
  stages: PaymentStage[],
): Promise<LockedPayment> {
  const { providerRef } = await getPayment(tx, paymentId);
  const locked = await lockPayment(tx, providerRef);
  if (!locked || !stages.includes(locked.payment.stage)) {
    throw conflict('moved_on', 'That payment no longer needs this');
  }
  return locked;
}

/** Returns a wrong, unconfirmed or doubtful payment. Its order can still be paid. */
export async function refundParkedPayment(
  tx: Tx,
  paymentId: string,
): Promise<void> {
  const { order, payment } = await lockParked(tx, paymentId, [
    'mismatched',
    'unconfirmed',
    'doubtful',
  ]);
  if (payment.receivedKobo === 0) {
    throw conflict('not_allowed', 'No money came with that payment');
  }
  await returnParked(tx, order, payment);
  await refreshFlags(tx, order);
}

/** Clears the flag of a payment that left no money with us. */
export async function dismissPayment(tx: Tx, paymentId: string): Promise<void> {
  const { order, payment } = await lockParked(tx, paymentId, [
    'rejected',
    'doubtful',
  ]);
  await savePayment(
    tx,
    payment,
    payment.stage === 'rejected' ? 'open' : 'abandoned',
  );
  await announce(tx, await refreshFlags(tx, order));
}

/** Records that staff put a crypto order's total, in naira, into the processor. */
export async function recordCryptoFunding(
  tx: Tx,
  orderId: string,
): Promise<void> {
  const unfunded = await lockOrder(tx, { id: orderId });
  if (!unfunded.unfunded) {
    throw conflict('moved_on', 'That order needs no funding');
  }
  const order = await saveOrder(tx, unfunded, { unfunded: false });
  const { storeId, totalKobo } = order;
  await post(tx, { cause: `funding:${orderId}`, storeId, orderId }, [
    ['processor', 'crypto', totalKobo],
  ]);
  await placeShare(tx, order);
  await announce(tx, order);
}

/** Has the processor asked now how an order's open chargebacks have ended. */
export async function checkChargeback(tx: Tx, orderId: string): Promise<void> {
  await tx.db
    .updateTable('chargebacks')
    .set({ checkAt: tx.now })
    .where(eb => eb.and({ orderId, status: 'open' }))
    .execute();
}
