import { statusLabel } from './orderWording';
import type { Purchase } from './purchases';

/** A buyer reads "Refunded" only once the money is known to have gone back. */
export function purchaseStatusLabel(
  purchase: Pick<Purchase, 'status' | 'fulfilment'> &
    Partial<Pick<Purchase, 'refunds'>>,
): string {
  const returned = purchase.refunds?.every(one => one.status === 'refunded');
  return purchase.status === 'refunded' && !returned
    ? 'Refund started'
    : statusLabel(purchase);
}
