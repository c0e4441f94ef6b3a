import { countOf, formatDate, fulfilmentWords } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { OrderFile } from '../../../features/desk';
import { Facts, Section } from '../../parts/Section';
import { reachRows } from '../parts/reachRows';
import { paths } from '../paths';
import { StandingPill } from '../stores/StoreTiles';
import { stampOf } from '../wording';

export function Parties({ order, store, buyerEmail }: OrderFile): VNode {
  const { buyerPhone, bookedFor, shipBy } = order;
  return (
    <>
      <Section title="Buyer">
        <Facts
          rows={[
            ['Name', order.buyerName],
            ...reachRows(buyerPhone, buyerEmail),
            ['Address', order.address],
            ['Booked for', bookedFor && stampOf(bookedFor)],
            [
              'History',
              buyerPhone && (
                <a class="jump" href={paths.orders({ q: buyerPhone })}>
                  All their orders
                </a>
              ),
            ],
          ]}
        />
      </Section>
      <Section title="Seller">
        <Facts
          rows={[
            [
              'Store',
              <a class="jump" href={paths.store(store.id)}>
                {store.name}
              </a>,
            ],
            ['Standing', <StandingPill store={store} />],
            ...reachRows(store.phone, store.email),
            ['Completed', countOf(store.completedOrders, 'order')],
            [
              fulfilmentWords[order.fulfilment].due,
              shipBy && formatDate(shipBy),
            ],
            ['Tracking', order.trackingNote],
          ]}
        />
      </Section>
    </>
  );
}
