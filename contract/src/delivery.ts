import type { Quote } from './checkout';
import { formatNaira } from './naira';
import type { Storefront } from './stores';

/** More ways than this are offered in a picker. */
export const MOST_DELIVERY_ROWS = 6;

export interface DeliveryWay {
  id: string;
  name: string;
  feeKobo: number;
  detail?: string;
}

export function feeLabel(feeKobo: number): string {
  return feeKobo > 0 ? formatNaira(feeKobo) : 'Free';
}

export function deliveryWays(
  { deliveryAreas, pickupAddress }: Storefront,
  { fulfilment }: Pick<Quote, 'fulfilment'>,
): DeliveryWay[] {
  if (fulfilment === 'service') {
    return [];
  }
  if (!pickupAddress) {
    return deliveryAreas;
  }
  // A store that names no areas delivers to whatever address is given.
  const anywhere = { id: '', name: 'Have it delivered', feeKobo: 0 };
  return [
    ...(deliveryAreas.length > 0 ? deliveryAreas : [anywhere]),
    { id: 'pickup', name: 'Pick it up', feeKobo: 0, detail: pickupAddress },
  ];
}

/** False when there is no choice, or a way that needs no choosing. */
export function mustChooseWay(ways: DeliveryWay[]): boolean {
  return ways.length > 0 && ways.every(way => way.id !== '');
}

export function hasBooking({ lines }: Pick<Quote, 'lines'>): boolean {
  return lines.some(line => line.kind === 'service');
}
