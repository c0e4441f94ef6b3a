import {
  HOUR_MS,
  formatDateAndTime,
  formatNaira,
  later,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import type { Chargeback } from '../../gateways/paymentProcessor';
import { sendNotice } from '../notices';
import {
  findPayment,
  getPayment,
  isInLedger,
  lockPayment,
  owedOn,
  receiptOfCharge,
  recordReturn,
  type PaymentRow,
} from '../payments';
import { placeShare, queuePayout } from '../payouts';
import { wakeRefunds } from '../refunds';
import { addToTimeline, announce, type OrderRow } from '../timeline';
import { moveOrder } from './moveOrder';
import { refreshFlags, returnPayment, returnReasons } from './returns';
import { saveOrder } from './saving';

/** False when this was known already, or has been overtaken by the decision. */
async function saveChargeback(
  tx: Tx,
  payment: PaymentRow,
  { id, status, amountKobo, dueAt }: Chargeback,
): Promise<boolean> {
  const stages: Chargeback['status'][] = ['open', 'won', 'lost'];
  const known = await tx.db
    .selectFrom('chargebacks')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirst();
  if (known && stages.indexOf(known.status) > stages.indexOf(status)) {
    return false;
  }
  const checkAt = status === 'open' ? later(tx.now, HOUR_MS) : null;
  await tx.db
    .insertInto('chargebacks')
    .values({
      id,
      orderId: payment.orderId,
      paymentId: payment.id,
      status,
      amountKobo,
      dueAt: dueAt ? new Date(dueAt) : null,
      checkAt,
      createdAt: tx.now,
    })
    .onConflict(same =>
      same.column('id').doUpdateSet({ status, amountKobo, checkAt }),
    )
    .execute();
  return known?.status !== status;
}

async function freezeWhileOpen(tx: Tx, order: OrderRow): Promise<OrderRow> {
  const open = await tx.db
    .selectFrom('chargebacks')
    .select('id')
    .where(eb => eb.and({ orderId: order.id, status: 'open' }))
    .executeTakeFirst();
  return saveOrder(tx, order, { frozen: open !== undefined });
}

async function report(
  tx: Tx,
  order: OrderRow,
  { status, amountKobo }: Chargeback,
): Promise<void> {
  const title = `Bank chargeback ${status === 'open' ? 'opened' : 'decided'}`;
  const note = {
    open: "The buyer's bank is questioning a payment. The order's money is frozen until it decides",
    won: 'The payment stands',
    lost: `The bank returned ${formatNaira(amountKobo)} to the buyer`,
  }[status];
  await addToTimeline(tx, order, { actor: 'processor', title, note });
  await announce(tx, order, {
    kind: status === 'open' ? 'dispute' : 'order',
    title: `${title} on order ${order.ref}`,
    body: note,
  });
}

/** An unanswered chargeback is lost within hours, so it cannot wait in a queue. */
function warnStaff(tx: Tx, { ref }: OrderRow, chargeback: Chargeback): void {
  const { amountKobo, dueAt } = chargeback;
  const subject = `Chargeback of ${formatNaira(amountKobo)} on order ${ref}`;
  const deadline = dueAt ? formatDateAndTime(dueAt) : 'its deadline';
  const text = `${subject}. Answer it at the processor before ${deadline}, or it is lost.`;
  for (const email of tx.settings.reviewerEmails) {
    sendNotice(tx, { email, subject, text, smsText: '' });
  }
}

/** Losing all of an order's payment is its refund; losing part is a debt. */
async function bookLoss(
  tx: Tx,
  before: OrderRow,
  payment: PaymentRow,
  { id, amountKobo }: Chargeback,
): Promise<OrderRow> {
  const loss = { cause: `chargeback:${id}`, kobo: amountKobo };
  const paysOrder =
    payment.stage === 'accepted' && before.status !== 'refunded';
  if (paysOrder && amountKobo < owedOn(payment)) {
    await recordReturn(tx, before, payment, { ...loss, from: 'debt' });
    await queuePayout(tx, before.storeId);
    return before;
  }
  let order = before;
  if (paysOrder) {
    order = await moveOrder(tx, before, { to: 'refunded', actor: 'processor' });
  } else if (!isInLedger(payment)) {
    await returnPayment(tx, before, payment, returnReasons.unconfirmed);
    order = await refreshFlags(tx, before);
  }
  await recordReturn(tx, order, await getPayment(tx, payment.id), loss);
  return order;
}

async function followChargeback(
  tx: Tx,
  before: OrderRow,
  payment: PaymentRow,
  chargeback: Chargeback,
): Promise<void> {
  let order = await freezeWhileOpen(tx, before);
  await report(tx, order, chargeback);
  if (chargeback.status === 'open') {
    warnStaff(tx, order, chargeback);
  } else if (chargeback.status === 'lost') {
    order = await bookLoss(tx, order, payment, chargeback);
  }
  await wakeRefunds(tx, order.id);
  await placeShare(tx, order);
}

/** Acts on a chargeback's webhook, or says why a person must. */
export async function hearOfChargeback(
  ctx: Context,
  chargeback: Chargeback,
): Promise<string | void> {
  const reference = chargeback.chargeReference;
  const attempt = await findPayment(ctx, reference);
  // It can outrun the webhook of the payment that it questions.
  const charge =
    attempt && !isInLedger(attempt)
      ? await ctx.gateways.processor.findCharge(reference)
      : undefined;
  if (!attempt || charge === null) {
    return `A chargeback names payment ${reference}, which Rumfa did not take`;
  }
  await inTransaction(ctx, async tx => {
    const locked = await lockPayment(tx, reference);
    if (locked && (await saveChargeback(tx, locked.payment, chargeback))) {
      const { order, payment } = locked;
      const facts =
        charge && !isInLedger(payment) && receiptOfCharge(charge).facts;
      await followChargeback(tx, order, { ...payment, ...facts }, chargeback);
    }
  });
}

/** Asks how an open chargeback stands, so that a lost webhook freezes nothing for good. */
export async function watchChargeback(
  ctx: Context,
  { id }: { id: string },
): Promise<void> {
  await hearOfChargeback(ctx, await ctx.gateways.processor.getChargeback(id));
}
