import type { Purchase } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { Document } from '../../parts/Document';
import { TopBar } from '../../parts/TopBar';

/** An order, with the token that opened it. */
export interface OrderProps {
  token: string;
  purchase: Purchase;
}

/** The frame of a page that asks or shows one thing about an order. */
export function OrderStep({
  token,
  purchase,
  title,
  children,
}: OrderProps & { title: string; children: ComponentChildren }): VNode {
  return (
    <Document width="narrow" title={`${title} · Order ${purchase.ref}`}>
      <TopBar
        back={{
          href: `/o/${token}`,
          label: 'Go to the order',
          title: `Order ${purchase.ref}`,
        }}
      />
      <main class="wrap stack">{children}</main>
    </Document>
  );
}
