import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import {
  findOrder,
  lockOrder,
  type OrderKey,
  type OrderRow,
} from '../timeline';
import { moveOrder } from './moveOrder';
import { checkOpenAttempts } from './receiving';

export function withOrder<Result>(
  ctx: Context,
  key: OrderKey,
  act: (tx: Tx, order: OrderRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async tx => act(tx, await lockOrder(tx, key)));
}

/**
 * Looks for a payment whose webhook is late. With the processor down the caller
 * goes ahead: money that then cannot pay its order is refunded.
 */
export async function catchUp(ctx: Context, order: OrderRow): Promise<void> {
  if (order.status === 'awaiting_payment') {
    await checkOpenAttempts(ctx, order.id).catch(err => {
      if (!(err instanceof GatewayError)) {
        throw err;
      }
    });
  }
}

export async function cancelUnpaid(
  ctx: Context,
  key: OrderKey,
  actor: 'seller' | 'buyer',
): Promise<void> {
  await catchUp(ctx, await findOrder(ctx, key));
  await withOrder(ctx, key, (tx, order) =>
    moveOrder(tx, order, { to: 'cancelled', actor }),
  );
}
