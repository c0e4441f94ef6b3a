import {
  formatDate,
  formatDateTime,
  formatPhone,
  fulfilmentWords,
  methodLabels,
  type Purchase,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Facts } from '../../parts/Section';

export function OrderFacts({ purchase }: { purchase: Purchase }): VNode {
  const { status, fulfilment, bookedFor, shipBy, store } = purchase;
  return (
    <Facts
      rows={[
        ['Buyer', purchase.buyerName],
        ['Phone', formatPhone(purchase.buyerPhone)],
        [fulfilment === 'delivery' ? 'Deliver to' : 'Note', purchase.address],
        ['Collect from', fulfilment === 'pickup' && store.pickupAddress],
        ['Booked for', bookedFor && formatDateTime(bookedFor)],
        [
          fulfilmentWords[fulfilment].due,
          status === 'paid' && shipBy && formatDate(shipBy),
        ],
        ['Tracking', purchase.trackingNote],
        ['Payment', methodLabels[purchase.method]],
        ['Protected', purchase.protected ? 'Yes' : 'No'],
      ]}
    />
  );
}
