import { trackRecord, type Shop } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { TopBar } from '../parts/TopBar';

interface ShopBarProps {
  shop: Shop;
  back: string;
  backLabel?: string;
  children?: ComponentChildren;
}

/** The top bar of a page inside a store. */
export function ShopBar({
  shop,
  back,
  backLabel = 'Back to the store',
  children,
}: ShopBarProps): VNode {
  return (
    <TopBar
      back={{
        href: back,
        label: backLabel,
        title: shop.name,
        subtitle: trackRecord(shop),
      }}
    >
      {children}
    </TopBar>
  );
}
