import {
  categoryLabels,
  formatCount,
  inLagos,
  initialsOf,
  sizedPhoto,
  tradingLabel,
  type Shop,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';

export function StoreHead({ shop }: { shop: Shop }): VNode {
  const { completedOrders } = shop;
  return (
    <div class="hero dark">
      <div class="wrap store-head">
        <div class="identity typed">
          <span class="logo" aria-hidden="true">
            {shop.logoUrl ? (
              <img src={sizedPhoto(shop.logoUrl, 'thumb')} alt="" />
            ) : (
              initialsOf(shop.name)
            )}
          </span>
          <div>
            <h1>{shop.name}</h1>
            <p>
              {shop.category !== 'other' &&
                `${categoryLabels[shop.category]} · `}
              {shop.city}
              {' · '}
              <b class={shop.closedNotice ? 'closed' : 'open'}>
                {tradingLabel(shop)}
              </b>
            </p>
          </div>
        </div>
        <div class="stats">
          <p>
            <b>{formatCount(completedOrders)}</b> Completed{' '}
            {completedOrders === 1 ? 'order' : 'orders'}
          </p>
          <p>
            <b>{inLagos(shop.createdAt).format('MMM YYYY')}</b> Joined Rumfa
          </p>
          <a href="#protection">
            <b>
              <Icon name="shield" />
            </b>{' '}
            Buyer protection
          </a>
        </div>
      </div>
    </div>
  );
}
