import { HOUR_MS, later } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Reversal } from '../../db/tables/money';
import { inTransaction, type Tx } from '../../db/transaction';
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
import { reviewRefunds, wakeRefunds } from '../refunds';
import type { OrderRow } from '../timeline';
import { moveOrder } from './moveOrder';
import { refreshFlags, returnParked } from './returns';
import { reportReversal } from './reversalNews';
import { saveOrder } from './saving';

/** False when this was known already, or has been overtaken by the decision. */
async function saveReversal(
  tx: Tx,
  payment: PaymentRow,
  { id, kind, status, amountKobo, dueAt }: Reversal,
): Promise<boolean> {
  const stages: Reversal['status'][] = ['open', 'won', 'lost'];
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
      kind,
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

/** Losing all of an order's payment is its refund; losing part is a debt. */
async function bookLoss(
  tx: Tx,
  before: OrderRow,
  payment: PaymentRow,
  { id, kind, amountKobo }: Reversal,
): Promise<OrderRow> {
  const loss = { cause: `${kind}:${id}`, kobo: amountKobo };
  const paysOrder =
    payment.stage === 'accepted' && before.status !== 'refunded';
  if (paysOrder && amountKobo < owedOn(payment)) {
    await recordReturn(tx, before, payment, { ...loss, from: 'debt' });
    await queuePayout(tx, before.storeId);
    return before;
  }
  let order = before;
  if (paysOrder) {
    order = await moveOrder(tx, before, {
      to: 'refunded',
      actor: 'processor',
      byChargeback: kind === 'chargeback',
    });
  } else if (!isInLedger(payment) || payment.stage === 'mismatched') {
    await returnParked(tx, before, payment);
    order = await refreshFlags(tx, before);
  }
  await recordReturn(tx, order, await getPayment(tx, payment.id), loss);
  return order;
}

async function followReversal(
  tx: Tx,
  before: OrderRow,
  payment: PaymentRow,
  reversal: Reversal,
): Promise<void> {
  let order = await freezeWhileOpen(tx, before);
  if (reversal.status === 'lost') {
    order = await bookLoss(tx, order, payment, reversal);
  }
  await reportReversal(tx, order, payment, reversal);
  await wakeRefunds(tx, order.id);
  await placeShare(tx, order);
}

/** Hearing of it again changes nothing. Gives the reason if only a person can act. */
export async function hearOfReversal(
  ctx: Context,
  reversal: Reversal,
): Promise<string | void> {
  const reference = reversal.chargeReference;
  const attempt = await findPayment(ctx, reference);
  // It can outrun the webhook of the payment that it takes back.
  const charge =
    attempt && !isInLedger(attempt)
      ? await ctx.gateways.processor.findCharge(reference)
      : undefined;
  if (!attempt || charge === null) {
    return `A chargeback names payment ${reference}, which Rumfa did not take`;
  }
  // The processor returns a transfer that it turned away. That was never ours.
  const unpaid = charge?.status === 'open' || charge?.status === 'failed';
  if (unpaid && reversal.kind === 'outside_refund') {
    return;
  }
  await inTransaction(ctx, async tx => {
    const locked = await lockPayment(tx, reference);
    if (locked && (await saveReversal(tx, locked.payment, reversal))) {
      const { order, payment } = locked;
      const facts =
        charge && !isInLedger(payment) && receiptOfCharge(charge).facts;
      await followReversal(tx, order, { ...payment, ...facts }, reversal);
    }
  });
}

/** Asks how an open reversal stands, so that a lost webhook freezes nothing for good. */
export async function watchReversal(
  ctx: Context,
  {
    id,
    kind,
    paymentId,
  }: Pick<Reversal, 'id' | 'kind'> & { paymentId: string },
): Promise<void> {
  const latest =
    kind === 'chargeback'
      ? [{ ...(await ctx.gateways.processor.getChargeback(id)), kind }]
      : await reviewRefunds(ctx, await getPayment(ctx, paymentId));
  for (const reversal of latest) {
    await hearOfReversal(ctx, reversal);
  }
}
