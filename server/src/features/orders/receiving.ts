import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import {
  arrivalOf,
  describeAmount,
  isInLedger,
  lockPayment,
  paymentUpdate,
  type LockedPayment,
  type PaymentRow,
  type Receipt,
} from '../payments';
import { openShare } from '../payouts';
import { takeStock } from '../stock';
import type { OrderRow } from '../timeline';
import { moveOrder } from './moveOrder';
import { parkPayment } from './parking';
import { closePayLink, isPayLinkOpen } from './payLinkClosing';
import { returnPayment } from './returns';

async function payOrder(
  tx: Tx,
  unpaid: OrderRow,
  payment: PaymentRow,
): Promise<void> {
  const { payLinkId } = unpaid;
  const linkClosed = payLinkId && !(await isPayLinkOpen(tx, payLinkId));
  if (linkClosed || !(await takeStock(tx, unpaid))) {
    const reason = linkClosed ? 'linkClosed' : 'soldOut';
    await returnPayment(tx, unpaid, payment, reason);
    await moveOrder(tx, unpaid, { to: 'refunded', actor: 'processor' });
    return;
  }

  const order = await moveOrder(tx, unpaid, {
    to: 'paid',
    actor: 'processor',
    changes: { method: payment.method, unfunded: payment.method === 'crypto' },
    alongside: [paymentUpdate(payment, 'accepted')],
  });
  if (payLinkId) {
    await closePayLink(tx, payLinkId, order.ref);
  }
  await openShare(tx, order, arrivalOf(order, payment));
}

/** Only a signed webhook can pay an order. A look-up can do all the rest. */
type HeardBy = 'webhook' | 'look-up';

async function giveOutcome(
  tx: Tx,
  { order, payment: known }: LockedPayment,
  { standing, facts }: Receipt,
  heardBy: HeardBy,
): Promise<void> {
  const payment = { ...known, ...facts };
  const matches =
    payment.currency === 'NGN' && payment.receivedKobo === order.totalKobo;
  if (standing === 'doubtful' || standing === 'rejected') {
    await parkPayment(tx, order, payment, standing);
  } else if (order.status !== 'awaiting_payment') {
    const reason = order.paidAt ? 'alreadyPaid' : 'ended';
    await returnPayment(tx, order, payment, reason);
  } else if (!matches || standing === 'lapsed') {
    await parkPayment(tx, order, payment, 'mismatched');
  } else if (heardBy === 'look-up') {
    await parkPayment(tx, order, payment, 'unconfirmed');
  } else {
    await payOrder(tx, order, payment);
  }
}

/**
 * Gives money that has arrived its one outcome; hearing of it again changes
 * nothing. Gives the reason if only a person can act.
 */
export function receivePayment(
  ctx: Context,
  reference: string,
  receipt: Receipt,
  heardBy: HeardBy,
): Promise<string | void> {
  const { standing, facts } = receipt;
  return inTransaction(ctx, async tx => {
    const locked = await lockPayment(tx, reference);
    if (!locked) {
      const amount = describeAmount(facts);
      return `${amount} came under ${reference}, a reference that Rumfa did not issue`;
    }
    if (!isInLedger(locked.payment)) {
      return giveOutcome(tx, locked, receipt, heardBy);
    }
    // A crypto invoice's address can be paid again.
    const receivedKobo = facts.receivedKobo - locked.payment.receivedKobo;
    if (receivedKobo > 0 && standing !== 'rejected') {
      const extra = describeAmount({ ...facts, receivedKobo });
      return `A further ${extra} came under ${reference}, and is owed to the buyer`;
    }
  });
}
