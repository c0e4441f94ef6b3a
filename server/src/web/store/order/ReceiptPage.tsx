import { purchaseFacts, receiptFacts } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';
import { OrderLines, Total } from '../../parts/OrderLines';
import { Facts } from '../../parts/Section';
import { OrderStep, type OrderProps } from './OrderStep';

/** Leaves the order's link out, since a receipt may be shown to the seller. */
export function ReceiptPage({
  paidAt,
  ...order
}: OrderProps & { paidAt: string }): VNode {
  const { purchase } = order;
  return (
    <OrderStep {...order} title="Receipt">
      <div class="card stack receipt">
        <div class="spread">
          <h1>Receipt</h1>
          <span class="wordmark">
            <Icon name="stall" />
            Rumfa
          </span>
        </div>
        <Facts rows={receiptFacts(purchase, paidAt)} />
        <h2 class="label">Items</h2>
        <OrderLines lines={purchase.lines} />
        <Total label="Total paid" kobo={purchase.totalKobo} />
        <h2 class="label">Details</h2>
        <Facts rows={purchaseFacts(purchase)} />
      </div>
      <button type="button" class="button scripted" data-print>
        <Icon name="print" />
        Print or save as PDF
      </button>
    </OrderStep>
  );
}
