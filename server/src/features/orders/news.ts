import {
  formatDate,
  formatDateAndTime,
  formatNaira,
  fulfilmentWords,
  methodLabels,
  type Actor,
  type OrderStatus,
} from '@rumfa/contract';
import type { BuyerNotice, OrderRow, SellerAlert } from '../timeline';

/** What a step is called in the timeline, and what each side is sent. */
interface News {
  title?: string;
  seller?: SellerAlert;
  buyer?: BuyerNotice;
}

function releaseTime({ autoReleaseAt, updatedAt }: OrderRow): string {
  return formatDateAndTime(autoReleaseAt ?? updatedAt);
}

function lastChance(order: OrderRow): string {
  const then = order.escrow === 'held' ? ', when the seller is paid' : '';
  return `If anything is wrong, report it before ${releaseTime(order)}${then}.`;
}

function paid(order: OrderRow): News {
  const total = formatNaira(order.totalKobo);
  const held = order.protected
    ? ' Rumfa holds it until you confirm, or 72 hours after your order is sent or done.'
    : '';
  const booked = order.bookedFor
    ? `, booked for ${formatDateAndTime(order.bookedFor)}`
    : '';
  return {
    title: `Paid by ${methodLabels[order.method].toLowerCase()}`,
    seller: {
      kind: 'order_paid',
      title: `New paid order: ${total}`,
      body: `${order.buyerName} has paid for order ${order.ref}${booked}`,
    },
    buyer: {
      subject: 'Payment received',
      sms: `${total} paid. Keep this order link private, even from the seller:`,
      body: `You paid ${total} to ${order.storeName}.${held}`,
    },
  };
}

function shipped(order: OrderRow): News {
  const done = fulfilmentWords[order.fulfilment].done.toLowerCase();
  return {
    buyer: {
      subject: `Your order is marked ${done}`,
      sms: `Marked ${done}. Confirm, or report a problem before ${releaseTime(
        order,
      )}:`,
      body: `${order.storeName} marked your order ${done}. ${lastChance(
        order,
      )}`,
    },
  };
}

function completed(order: OrderRow, actor: Actor): News {
  const titles: Partial<Record<Actor, string>> = {
    buyer: 'Received by the buyer',
    reviewer: 'Settled by Rumfa for the seller',
  };
  const title = titles[actor] ?? 'Completed after 72 hours';
  const share = formatNaira(order.totalKobo - order.feeKobo);
  const decision = {
    subject: 'Your report has been decided',
    sms: 'We reviewed your report, and released the payment to the seller.',
    body: `Rumfa looked at both sides, and released your payment to ${order.storeName}.`,
  };
  return {
    title,
    seller: {
      kind: 'order',
      title: `Order ${order.ref} is complete`,
      body: order.protected ? `${title}. ${share} is released to you` : title,
    },
    buyer: actor === 'reviewer' ? decision : undefined,
  };
}

function disputed(order: OrderRow): News {
  return {
    title: 'Problem reported',
    seller: {
      kind: 'dispute',
      title: `Problem reported on order ${order.ref}`,
      body: `${order.buyerName} says something is wrong. Give your side, or refund them`,
    },
  };
}

export function refundReasonOf(actor: Actor, byChargeback = false): string {
  if (byChargeback) {
    return 'The bank decided a chargeback for the buyer';
  }
  return `${
    actor === 'seller' ? 'The seller' : 'Rumfa'
  } chose to return this payment`;
}

function refunded(order: OrderRow, actor: Actor): News {
  // Both sides are told of the returned payment or the reversal behind it.
  if (actor === 'processor') {
    return { title: order.paidAt ? 'Sale undone' : 'Could not be sold' };
  }
  const total = formatNaira(order.totalKobo);
  const seller: SellerAlert = {
    kind: 'order',
    title: `Order ${order.ref} has ended in a refund`,
    body: refundReasonOf(actor),
  };
  return {
    title: 'Refund started',
    seller: actor === 'seller' ? undefined : seller,
    buyer: {
      subject: 'Your refund is on its way',
      sms: `Your refund of ${total} is on its way.`,
      body: `A refund of the ${total} you paid ${order.storeName} is on its way.`,
    },
  };
}

const newsByStatus: Record<
  OrderStatus,
  (order: OrderRow, actor: Actor) => News
> = {
  awaiting_payment: () => ({}),
  paid,
  shipped,
  completed,
  disputed,
  refunded,
  cancelled: (_order, actor) => ({ title: `Cancelled by the ${actor}` }),
  expired: () => ({ title: 'Expired unpaid' }),
};

/** The news that an order has just reached its status. */
export function newsOf(order: OrderRow, actor: Actor): News {
  return newsByStatus[order.status](order, actor);
}

export function releaseReminder(order: OrderRow): BuyerNotice {
  return {
    subject: 'Did you get your order?',
    sms: `Got your order? If not, report it before its release on ${releaseTime(
      order,
    )}:`,
    body: `Did you get your order from ${order.storeName}? ${lastChance(
      order,
    )}`,
  };
}

export function overdueNews(order: OrderRow): Required<News> {
  const due = formatDate(order.shipBy ?? order.updatedAt);
  return {
    title: 'Due date passed',
    seller: {
      kind: 'order',
      title: `Order ${order.ref} is overdue`,
      body: `It was due by ${due}. Finish it or refund it; the buyer can now report a problem`,
    },
    buyer: {
      subject: 'Your order is late',
      sms: 'Your order is late. You can wait, or report a problem to get your money back:',
      body: `Your order from ${order.storeName} was due by ${due}. You can wait, or report a problem to ask for your money back.`,
    },
  };
}
