import {
  formatPhone,
  methodLabels,
  statusLabel,
  type Item,
  type ItemOption,
  type Payout,
} from '@rumfa/contract';
import type { ExportedOrder } from './exportedOrders';
import type { Cell } from './writing/cells';

/** Each column's title, and how to fill its cell. */
export type ExportColumns<Row> = Record<string, (row: Row) => Cell>;

interface ExportedItem {
  item: Item;
  option?: ItemOption;
}

const yesOrNo = (answer: boolean): string => (answer ? 'Yes' : 'No');

export function rowsOfItem(item: Item): ExportedItem[] {
  return item.options.length > 0
    ? item.options.map(option => ({ item, option }))
    : [{ item }];
}

export const itemColumns: ExportColumns<ExportedItem> = {
  Name: ({ item }) => item.name,
  Option: ({ option }) => option?.name ?? null,
  Price: ({ item, option }) => ({ kobo: (option ?? item).priceKobo }),
  Stock: ({ item, option }) => (option ?? item).stock,
  Type: ({ item }) => item.type,
  Description: ({ item }) => item.description,
  'Option label': ({ item }) => item.optionLabel,
  'Days to make': ({ item }) => item.daysToMake,
  Protected: ({ item }) => yesOrNo(item.protectDefault),
  Active: ({ item }) => yesOrNo(item.active),
  'Rumfa ID': ({ item }) => item.id,
};

/** Empty unless the order is a sale, so that the column adds up to real money. */
function earned(order: ExportedOrder, kobo: number): Cell {
  return order.paidAt && order.status !== 'refunded' ? { kobo } : null;
}

export const orderColumns: ExportColumns<ExportedOrder> = {
  Order: order => order.ref,
  Placed: order => order.createdAt,
  Status: statusLabel,
  Buyer: order => order.buyerName,
  Phone: order => formatPhone(order.buyerPhone),
  Address: order => order.address,
  Items: order => order.bought,
  Total: order => ({ kobo: order.totalKobo }),
  Fee: order => earned(order, order.feeKobo),
  'Your share': order => earned(order, order.totalKobo - order.feeKobo),
  Method: order => methodLabels[order.method],
  Escrow: order => order.escrow,
  Paid: order => order.paidAt,
  'Booked for': order => order.bookedFor,
  Shipped: order => order.shippedAt,
  'Tracking note': order => order.trackingNote,
};

export const payoutColumns: ExportColumns<Payout> = {
  Opened: payout => new Date(payout.createdAt),
  Sent: payout => (payout.sentAt ? new Date(payout.sentAt) : null),
  Status: payout => payout.status,
  Amount: payout => ({ kobo: payout.amountKobo }),
  Orders: payout => payout.orderRefs.join(' '),
  Note: payout => payout.note,
  Reference: payout => payout.providerRef,
};
