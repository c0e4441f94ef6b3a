import type { Context } from '../../context';
import type { WebhookEvent } from '../../db/tables/money';
import type { ProcessorRefund } from '../../gateways/paymentProcessor';
import { findPayment, owedOn, type PaymentRow } from '../payments';
import { recordAnswer, type Progress, type RefundRow } from './progress';

/** Names one try at the provider, so that it is found if its reply is lost. */
export function noteOf(refund: RefundRow): string {
  return `${refund.id}/${refund.attempt}`;
}

export function progressOf({
  id,
  status,
  amountKobo,
}: ProcessorRefund): Progress {
  return { stage: status, providerId: id, kobo: amountKobo };
}

/** A live refund of the whole debt, whoever made it, or else this try's failure. */
export async function lookUp(
  { gateways }: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<ProcessorRefund | undefined> {
  const made = await gateways.processor.listRefunds(payment.providerId ?? '');
  const live = made.find(
    ({ status, note, amountKobo }) =>
      status !== 'failed' &&
      (note?.startsWith(refund.id) || amountKobo === owedOn(payment)),
  );
  return live ?? made.find(({ note }) => note === noteOf(refund));
}

/** Acts on a refund's webhook, or says why a person must. */
export async function hearOfRefund(
  ctx: Context,
  {
    chargeReference,
    status,
    amountKobo,
  }: Extract<WebhookEvent, { kind: 'refund' }>,
): Promise<string | void> {
  // Our own call has told us as much.
  if (status === 'pending') {
    return;
  }
  const payment = await findPayment(ctx, chargeReference);
  const refund =
    payment &&
    (await ctx.db
      .selectFrom('refunds')
      .selectAll()
      .where('paymentId', '=', payment.id)
      .executeTakeFirst());
  if (!refund || amountKobo < owedOn(payment)) {
    return `Payment ${chargeReference} has a refund that Rumfa did not make`;
  }
  if (status === 'processed' || (status === 'failed' && refund.attempt === 1)) {
    return recordAnswer(ctx, refund, { stage: status, kobo: amountKobo });
  }
  // Events name no try and keep no order, so any other may be out of date.
  const known = await lookUp(ctx, refund, payment);
  if (known) {
    await recordAnswer(ctx, refund, progressOf(known));
  }
}
