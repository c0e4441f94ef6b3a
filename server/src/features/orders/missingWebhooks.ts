import type { Context } from '../../context';
import { GatewayError } from '../../gateways/gatewayError';
import {
  lookUpReceipt,
  paymentsOf,
  scheduleNextCheck,
  type PaymentRow,
} from '../payments';
import type { OrderRow } from '../timeline';
import { receivePayment } from './receiving';

/** Finds a payment whose webhook has gone missing. */
async function checkAttempt(ctx: Context, attempt: PaymentRow): Promise<void> {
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

export async function watchAttempt(
  ctx: Context,
  attempt: PaymentRow,
): Promise<void> {
  await checkAttempt(ctx, attempt);
  await scheduleNextCheck(ctx, attempt);
}

/**
 * Looks for a payment whose webhook is late. With the processor down the caller
 * goes ahead: money that then cannot pay its order is refunded.
 */
export async function lookForLatePayment(
  ctx: Context,
  order: OrderRow,
): Promise<void> {
  if (order.status === 'awaiting_payment') {
    await checkOpenAttempts(ctx, order.id).catch(err => {
      if (!(err instanceof GatewayError)) {
        throw err;
      }
    });
  }
}
