import type { Context } from '../../context';
import { findOrder, withOrder, type OrderKey } from '../timeline';
import { lookForLatePayment } from './missingWebhooks';
import { moveOrder } from './moveOrder';

export async function cancelUnpaid(
  ctx: Context,
  key: OrderKey,
  actor: 'seller' | 'buyer',
): Promise<void> {
  await lookForLatePayment(ctx, await findOrder(ctx, key));
  await withOrder(ctx, key, (tx, order) =>
    moveOrder(tx, order, { to: 'cancelled', actor }),
  );
}
