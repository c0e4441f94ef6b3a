import { categoryLabels, countOf } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { StoreCard } from '../../../features/desk';
import { Pill } from '../../parts/Pill';

export function StandingPill({ store }: { store: StoreCard }): VNode {
  if (store.erasedAt) {
    return <Pill tone="neutral" label="Deleted" />;
  }
  if (store.suspendedAt) {
    return <Pill tone="alarm" label="Suspended" />;
  }
  if (store.deletionRequestedAt) {
    return <Pill tone="waiting" label="Closing" />;
  }
  return store.paused ? (
    <Pill tone="neutral" label="Paused" />
  ) : (
    <Pill tone="good" label="Trading" />
  );
}

export function tradeOf({ category, city }: StoreCard): string {
  return [categoryLabels[category], city].filter(Boolean).join(' · ');
}

export function StoreTiles({
  stores,
  pathTo,
}: {
  stores: StoreCard[];
  pathTo: (storeId: string) => string;
}): VNode {
  return (
    <div class="tiles">
      {stores.map(store => (
        <a class="card tile typed" href={pathTo(store.id)}>
          <b>{store.name}</b>
          <span>/s/{store.handle}</span>
          <span class="quiet">{tradeOf(store)}</span>
          <span class="spread">
            <span class="quiet">
              {countOf(store.completedOrders, 'order')} completed
            </span>
            <StandingPill store={store} />
          </span>
        </a>
      ))}
    </div>
  );
}
