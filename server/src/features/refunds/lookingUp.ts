import type { Context } from '../../context';
import type { Job } from '../../db/jobs';
import type { Reversal, WebhookEvent } from '../../db/tables/money';
import { inTransaction } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import type {
  ProcessorRefund,
  ProcessorRefundStatus,
} from '../../gateways/paymentProcessor';
import type { PaymentRow } from '../payments';
import { recordAnswer, type Progress, type RefundRow } from './progress';

export const reversalFound: Job<Reversal> = { name: 'reversal_found' };

const reversalStatuses: Record<ProcessorRefundStatus, Reversal['status']> = {
  pending: 'open',
  needs_account: 'open',
  processed: 'lost',
  failed: 'won',
};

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

/** Every refund that the processor has of a payment, whoever made it. */
export async function listRefunds(
  { gateways: { processor } }: Context,
  { providerId, providerRef }: PaymentRow,
): Promise<ProcessorRefund[]> {
  const id = providerId ?? (await processor.findCharge(providerRef))?.id;
  return id ? processor.listRefunds(id) : [];
}

function isTryOf(refund: RefundRow, { id, note }: ProcessorRefund): boolean {
  return id === refund.providerId || (note?.startsWith(refund.id) ?? false);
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

function outsideAmong(
  made: ProcessorRefund[],
  payment: PaymentRow,
  refund: RefundRow | undefined,
): Reversal[] {
  return made
    .filter(one => !refund || !isTryOf(refund, one))
    .map(({ id, status, amountKobo }) => ({
      kind: 'outside_refund',
      // Refunds and chargebacks are numbered apart.
      id: `refund-${id}`,
      chargeReference: payment.providerRef,
      status: reversalStatuses[status],
      amountKobo,
      dueAt: null,
    }));
}

/** Passes on outside refunds whose webhook has not come. False if there are none. */
export function reportUnheard(
  ctx: Context,
  made: ProcessorRefund[],
  payment: PaymentRow,
  refund: RefundRow,
): Promise<boolean> {
  return inTransaction(ctx, async tx => {
    const heard = await tx.db
      .selectFrom('chargebacks')
      .select(['id', 'status'])
      .where('orderId', '=', payment.orderId)
      .execute();
    const unheard = outsideAmong(made, payment, refund).filter(
      ({ id, status }) =>
        status !== 'won' &&
        !heard.some(one => one.id === id && one.status === status),
    );
    unheard.forEach(reversal => tx.enqueue(reversalFound, reversal));
    return unheard.length > 0;
  });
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
