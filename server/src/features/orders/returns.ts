import type { Tx } from '../../db/transaction';
import {
  describeAmount,
  keepForBuyer,
  paymentsOf,
  savePayment,
  type PaymentRow,
} from '../payments';
import { openRefund } from '../refunds';
import { addToTimeline, announce, tellBuyer, type OrderRow } from '../timeline';
import { saveOrder } from './saving';

const returnReasons = {
  alreadyPaid: 'This order had already been paid',
  ended: 'This order had ended before the payment arrived',
  wrongAmount: 'The payment did not match the order',
  soldOut: 'It sold out before the payment arrived',
  linkClosed: 'The pay link was paid or withdrawn before this payment arrived',
  unconfirmed: 'The payment could not be confirmed',
};

/** Refunds, in full, a payment that did not pay its order. */
export async function returnPayment(
  tx: Tx,
  order: OrderRow,
  payment: PaymentRow,
  why: keyof typeof returnReasons,
): Promise<void> {
  const reason = returnReasons[why];
  const amount = describeAmount(payment);
  await openRefund(tx, payment, reason);
  await addToTimeline(tx, order, {
    actor: 'processor',
    title: `Returning ${amount} to the buyer`,
    note: reason,
  });
  tellBuyer(tx, order, {
    subject: 'Your refund is on its way',
    sms: `Your ${amount} could not pay this order. A full refund is on its way.`,
    body: `${reason}, so a full refund of the ${amount} you sent ${order.storeName} is on its way.`,
  });
  await announce(tx, order);
  await keepForBuyer(tx, order, payment, 'returned');
}

export function returnParked(
  tx: Tx,
  order: OrderRow,
  payment: PaymentRow,
): Promise<void> {
  const reason = payment.stage === 'mismatched' ? 'wrongAmount' : 'unconfirmed';
  return returnPayment(tx, order, payment, reason);
}

/** Once an order stops awaiting payment, the money parked on it goes back. */
export async function returnWaitingPayments(
  tx: Tx,
  order: OrderRow,
): Promise<void> {
  const waiting = await paymentsOf(tx, order.id, [
    'mismatched',
    'unconfirmed',
    'rejected',
  ]);
  for (const payment of waiting) {
    if (payment.stage === 'rejected') {
      await savePayment(tx, payment, 'open');
    } else {
      await returnParked(tx, order, payment);
    }
  }
}

/** Makes an unpaid order's flags match its payments. */
export async function refreshFlags(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (order.status !== 'awaiting_payment') {
    return order;
  }
  const odd = await paymentsOf(tx, order.id, [
    'mismatched',
    'unconfirmed',
    'rejected',
    'doubtful',
  ]);
  return saveOrder(tx, order, {
    flagged: odd.some(({ stage }) => stage !== 'unconfirmed'),
    unconfirmed: odd.some(({ stage }) => stage === 'unconfirmed'),
  });
}
