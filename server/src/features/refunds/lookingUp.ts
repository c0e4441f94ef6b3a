import type { Context } from '../../context';
import type { Reversal, WebhookEvent } from '../../db/tables/money';
import { GatewayError } from '../../gateways/gatewayError';
import type { ProcessorRefund } from '../../gateways/paymentProcessor';
import type { PaymentRow } from '../payments';
import { outsideAmong } from './outside';
import { recordAnswer, type Progress } from './progress';
import { isTryOf, noteOf, type RefundRow } from './records';

export function progressOf({
  id,
  status,
  amountKobo,
}: ProcessorRefund): Progress {
  return { stage: status, providerId: id, kobo: amountKobo };
}

/** Every refund that the processor has of a payment, whoever made it. */
export async function listRefunds(
  { gateways: { processor } }: Context,
  { providerId, providerRef }: PaymentRow,
): Promise<ProcessorRefund[]> {
  const id = providerId ?? (await processor.findCharge(providerRef))?.id;
  return id ? processor.listRefunds(id) : [];
}

/** Any live try of our refund, or else this try's failure. */
export function ownAmong(
  made: ProcessorRefund[],
  refund: RefundRow,
): ProcessorRefund | undefined {
  return (
    made.find(one => one.status !== 'failed' && isTryOf(refund, one)) ??
    made.find(one => one.note === noteOf(refund))
  );
}

type RefundEvent = Extract<WebhookEvent, { kind: 'refund' }>;

/** The list can lag behind a webhook. */
function isListed(made: ProcessorRefund[], event: RefundEvent): boolean {
  return made.some(
    ({ amountKobo, status }) =>
      amountKobo === event.amountKobo &&
      (status !== 'pending' || event.status !== 'processed'),
  );
}

/**
 * Brings our refund of a payment up to date, and gives its outside refunds.
 * Events name no refund and keep no order, so one only prompts this look.
 */
export async function reviewRefunds(
  ctx: Context,
  payment: PaymentRow,
  event?: RefundEvent,
): Promise<Reversal[]> {
  const ours = ctx.db
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', payment.id);
  const asked = await ours.executeTakeFirst();
  const made = await listRefunds(ctx, payment);
  if (event && !isListed(made, event)) {
    throw new GatewayError('unavailable', 'That refund is not listed yet');
  }
  const own = asked && ownAmong(made, asked);
  if (own) {
    await recordAnswer(ctx, asked, progressOf(own));
  }
  // Ours may have been opened and made while the list was on its way.
  return outsideAmong(made, payment, asked ?? (await ours.executeTakeFirst()));
}
