import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import {
  arrivalOf,
  describeAmount,
  isInLedger,
  lockPayment,
  lookUpReceipt,
  paymentUpdate,
  paymentsOf,
  type LockedPayment,
  type PaymentRow,
  type Receipt,
} from '../payments';
import { openShare } from '../payouts';
import { takeStock } from '../stock';
import type { OrderRow } from '../timeline';
import { moveOrder } from './moveOrder';
import { parkPayment } from './parking';
import { returnPayment } from './returns';

async function isPayLinkOpen(tx: Tx, payLinkId: string): Promise<boolean> {
  const { status } = await tx.db
    .selectFrom('payLinks')
    .select('status')
    .where('id', '=', payLinkId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return status === 'open';
}

/** Ends an open pay link, and lets its other unpaid orders expire at once. */
export async function closePayLink(
  tx: Tx,
  payLinkId: string,
  paidByRef: string | null,
): Promise<void> {
  await tx.db
    .updateTable('payLinks')
    .set({ status: paidByRef ? 'paid' : 'withdrawn', orderRef: paidByRef })
    .where(eb => eb.and({ id: payLinkId, status: 'open' }))
    .execute();
  // A locked order may be waiting for this link, and will find it closed.
  await sql`
    update orders set expires_at = ${tx.now}, check_at = ${tx.now}
    where id in (
      select id from orders
      where pay_link_id = ${payLinkId} and status = 'awaiting_payment'
        and not unconfirmed
      for no key update skip locked
    )`.execute(tx.db);
}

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

/** Finds a payment whose webhook has gone missing. */
export async function checkAttempt(
  ctx: Context,
  attempt: PaymentRow,
): Promise<void> {
  const receipt = await lookUpReceipt(ctx, attempt);
  if (receipt) {
    await receivePayment(ctx, attempt.providerRef, receipt, 'look-up');
  }
}

export async function checkOpenAttempts(
  ctx: Context,
  orderId: string,
): Promise<void> {
  const open = await paymentsOf(ctx, orderId, ['open', 'rejected']);
  await Promise.all(open.map(attempt => checkAttempt(ctx, attempt)));
}
