import type { Context } from '../../context';
import type { Job } from '../../db/jobs';
import type { Reversal } from '../../db/tables/money';
import { inTransaction } from '../../db/transaction';
import type {
  ProcessorRefund,
  ProcessorRefundStatus,
} from '../../gateways/paymentProcessor';
import type { PaymentRow } from '../payments';
import { isTryOf, type RefundRow } from './records';

export const reversalFound: Job<Reversal> = { name: 'reversal_found' };

const reversalStatuses: Record<ProcessorRefundStatus, Reversal['status']> = {
  pending: 'open',
  needs_account: 'open',
  processed: 'lost',
  failed: 'won',
};

/** The refunds that this server did not make. */
export function outsideAmong(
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
