import type { Context } from '../../context';
import type { Job } from '../../db/jobs';
import type { Reversal } from '../../db/tables/money';
import { inTransaction } from '../../db/transaction';
import type {
  ProcessorRefund,
  ProcessorRefundStatus,
} from '../../gateways/paymentProcessor';
import { owedOn, type PaymentRow } from '../payments';
import { isTryOf, type RefundRow } from './records';

export const reversalFound: Job<Reversal> = { name: 'reversal_found' };

const reversalStatuses: Record<ProcessorRefundStatus, Reversal['status']> = {
  pending: 'open',
  needs_account: 'open',
  processed: 'lost',
  failed: 'won',
};

/** The refunds that neither this server nor a chargeback made. */
export function outsideAmong(
  made: ProcessorRefund[],
  payment: PaymentRow,
  refund: RefundRow | undefined,
): Reversal[] {
  // Refunds cannot exceed their payment. So once ours has returned the last of
  // it, any other that stands is in the books already.
  const allBooked = refund?.stage === 'processed' && owedOn(payment) === 0;
  return made
    .filter(one => !one.forChargeback && !(refund && isTryOf(refund, one)))
    .filter(one => !allBooked || one.status === 'failed')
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
