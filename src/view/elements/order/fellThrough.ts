import type { SharedOrder } from '@rumfa/contract';

/** True once an order has ended with nothing to earn or protect. */
export function fellThrough({ status }: Pick<SharedOrder, 'status'>): boolean {
  return ['refunded', 'cancelled', 'expired'].includes(status);
}
