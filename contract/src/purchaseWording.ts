import { formatPhone } from './contact';
import type { IconName } from './icons';
import { formatDate, formatDateAndTime, formatTime } from './lagosTime';
import { formatNaira } from './naira';
import type { OrderStatus } from './orders';
import { fulfilmentWords, methodLabels, statusLabel } from './orderWording';
import type { BuyerRefund, Purchase } from './purchases';
import type { Fact } from './shopWording';

export const purchaseWords = {
  keepLinkPrivate:
    'Keep it to yourself. Whoever has it can confirm this order, so never send it to the seller.',
  paymentPageUnreached:
    'We could not open the payment page. Your order is saved and nothing was charged. Try again',
  confirmTitle: 'Did you get what you ordered?',
  refundAccount: {
    title: 'Where should your refund go?',
    detail:
      'It cannot go back the way it came, so we need an account of yours.',
  },
  noneFound: {
    title: 'No orders found',
    detail: 'You may have ordered with another number or address.',
  },
};

const statusIcons: Record<OrderStatus, IconName> = {
  awaiting_payment: 'clock',
  paid: 'check',
  shipped: 'box',
  completed: 'check',
  disputed: 'alert',
  refunded: 'refund',
  cancelled: 'close',
  expired: 'clock',
};

export function purchaseIcon({ escrow, status, flagged }: Purchase): IconName {
  if (flagged && status === 'awaiting_payment') {
    return 'alert';
  }
  const held = escrow === 'held' && status !== 'disputed';
  return held ? 'shield' : statusIcons[status];
}

export function openOrderTitle({
  actions,
  totalKobo,
  money,
}: Purchase): string {
  return actions.includes('pay')
    ? `You have an unpaid order for ${formatNaira(totalKobo)}`
    : money.title;
}

export function canOrderAgain({ status, lines }: Purchase): boolean {
  const lapsed = status === 'cancelled' || status === 'expired';
  return lapsed && lines.every(line => line.itemId || line.kind === 'delivery');
}

/** True when the order's own money note already tells of this refund. */
export function isHeadlineRefund(
  { refunds, money }: Purchase,
  refund: BuyerRefund,
): boolean {
  return refunds.length === 1 && refund.title === money.title;
}

/** Why a paid order cannot be confirmed yet. Null at every other stage. */
export function whyNotConfirmable({
  status,
  fulfilment,
}: Purchase): string | null {
  const done = fulfilmentWords[fulfilment].done.toLowerCase();
  return status === 'paid' ? `The seller has not marked it ${done} yet` : null;
}

export function whatConfirmingDoes(purchase: Purchase): string {
  const amount = formatNaira(purchase.totalKobo);
  const { name } = purchase.store;
  const effect =
    purchase.escrow === 'held'
      ? `This releases ${amount} to ${name}`
      : `This completes your ${amount} order with ${name}`;
  const closing =
    purchase.status === 'disputed' ? ' and closes your report' : '';
  return `${effect}${closing}. It cannot be undone, so check everything first.`;
}

export function whatReportingDoes({ escrow, totalKobo }: Purchase): string {
  const held =
    escrow === 'held' ? `Your ${formatNaira(totalKobo)} stays held. ` : '';
  return `${held}The seller can answer or refund you. If you don’t agree, Rumfa reads both sides and this order’s chat, and decides.`;
}

export function purchaseFacts(purchase: Purchase): Fact[] {
  const { status, fulfilment, bookedFor, shipBy, store } = purchase;
  const facts: [string, string | null | false][] = [
    ['Buyer', purchase.buyerName],
    ['Phone', formatPhone(purchase.buyerPhone)],
    [fulfilment === 'delivery' ? 'Deliver to' : 'Note', purchase.address],
    ['Collect from', fulfilment === 'pickup' && store.pickupAddress],
    ['Booked for', bookedFor && formatDateAndTime(bookedFor)],
    [
      fulfilmentWords[fulfilment].due,
      status === 'paid' && !bookedFor && shipBy && formatDate(shipBy),
    ],
    ['Tracking', purchase.trackingNote],
    ['Payment', methodLabels[purchase.method]],
    ['Protected', purchase.protected ? 'Yes' : 'No'],
  ];
  return facts.filter((fact): fact is Fact => Boolean(fact[1]));
}

export function receiptFacts(purchase: Purchase, paidAt: string): Fact[] {
  const { name, city } = purchase.store;
  return [
    ['Order', purchase.ref],
    ['Seller', `${name}, ${city}`],
    ['Paid on', `${formatDate(paidAt)}, ${formatTime(paidAt)}`],
    ['Status', statusLabel(purchase)],
  ];
}
