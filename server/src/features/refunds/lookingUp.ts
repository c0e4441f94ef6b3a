import type { Context } from '../../context';
import type { Reversal, WebhookEvent } from '../../db/tables/money';
import { inTransaction } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import type { ProcessorRefund } from '../../gateways/paymentProcessor';
import { getPayment, owedOn, type PaymentRow } from '../payments';
import { outsideAmong } from './outside';
import { recordAnswer, recordProgress, type Progress } from './progress';
import {
  findRefund,
  isTryOf,
  lockRefund,
  noteOf,
  type RefundRow,
} from './records';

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
      (status === 'processed' || event.status !== 'processed'),
  );
}

/** Brings our refund of a payment up to date, and gives its outside refunds. */
export async function reviewRefunds(
  ctx: Context,
  payment: PaymentRow,
  event?: RefundEvent,
): Promise<Reversal[]> {
  const asked = await findRefund(ctx, payment);
  const made = await listRefunds(ctx, payment);
  const own = asked && ownAmong(made, asked);
  if (own) {
    await recordAnswer(ctx, asked, progressOf(own));
  }
  // Ours may have been opened or made while the list was on its way.
  const refund = await findRefund(ctx, payment);
  const outside = outsideAmong(made, await getPayment(ctx, payment.id), refund);
  const calling = Number(refund?.callingUntil) > Number(ctx.clock.now());
  if ((calling && outside.length > 0) || (event && !isListed(made, event))) {
    throw new GatewayError('unavailable', 'That refund cannot be placed yet');
  }
  return outside;
}

/** False unless ours has ended, or is the only refund that the event can mean. */
function endOnEvent(
  ctx: Context,
  { id }: RefundRow,
  event: RefundEvent,
): Promise<boolean> {
  return inTransaction(ctx, async tx => {
    const locked = await lockRefund(tx, id);
    const { order, payment, refund } = locked;
    const endsOurs =
      event.status === 'processed' &&
      ['pending', 'needs_account'].includes(refund.stage) &&
      event.amountKobo === owedOn(payment) &&
      event.amountKobo > payment.returnedKobo &&
      !order.frozen;
    if (endsOurs) {
      await recordProgress(tx, locked, { stage: 'processed' });
    }
    return endsOurs || refund.stage === 'processed';
  });
}

/**
 * Events name no refund and keep no order, so one prompts a review. Its own
 * word is taken only when the list is down or behind.
 */
export async function reviewOnEvent(
  ctx: Context,
  payment: PaymentRow,
  event: RefundEvent,
): Promise<Reversal[]> {
  try {
    return await reviewRefunds(ctx, payment, event);
  } catch (err) {
    const ours =
      err instanceof GatewayError && (await findRefund(ctx, payment));
    if (ours && (await endOnEvent(ctx, ours, event))) {
      return [];
    }
    throw err;
  }
}
