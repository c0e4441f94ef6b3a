import {
  formatNaira,
  fulfilmentWords,
  type Order,
  type SellerAction,
} from '@rumfa/contract';
import type { OrderAct } from '../../../shared/services/orderService';

export type ConfirmedAction = Exclude<SellerAction, 'answer'>;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  kind?: 'danger';
  /** A note for the buyer, where the action takes one. */
  note?: { label: string; placeholder?: string };
  act(note: string | undefined): OrderAct;
  done: string;
}

function ship(order: Order): Confirmation {
  const { action, done } = fulfilmentWords[order.fulfilment];
  const share = formatNaira(order.sellerShareKobo);
  return {
    title: `${action}?`,
    message:
      order.escrow === 'held'
        ? `We tell the buyer now. Your ${share} is released when they confirm, or in 72 hours if they report no problem.`
        : 'We tell the buyer now. The order completes when they confirm, or in 72 hours if they report no problem.',
    confirmLabel: action,
    note:
      order.fulfilment === 'delivery'
        ? {
            label: 'Tracking note (optional)',
            placeholder: "Courier, waybill or rider's number",
          }
        : { label: 'Note (optional)' },
    act: trackingNote => ({ action: 'ship', data: { trackingNote } }),
    done: `Marked ${done.toLowerCase()}`,
  };
}

function refund(order: Order): Confirmation {
  const total = formatNaira(order.totalKobo);
  const ending = order.status === 'disputed' ? 'dispute' : 'order';
  return {
    title: `Refund ${total}?`,
    message: `${
      order.buyerName
    } gets ${total} back, and you give up your ${formatNaira(
      order.sellerShareKobo,
    )}. This ends the ${ending} and cannot be undone.`,
    confirmLabel: `Refund ${total}`,
    kind: 'danger',
    note: { label: 'Reason (optional)' },
    act: reason => ({ action: 'refund', data: { reason } }),
    done: `${total} is going back to the buyer`,
  };
}

function protect(order: Order): Confirmation {
  const done = fulfilmentWords[order.fulfilment].done.toLowerCase();
  return {
    title: 'Protect this order?',
    message: `Rumfa holds your ${formatNaira(
      order.sellerShareKobo,
    )} until the buyer confirms, or until 72 hours after it is marked ${done}. Protection cannot be turned off.`,
    confirmLabel: 'Protect order',
    act: () => ({ action: 'protect' }),
    done: 'This order is now protected',
  };
}

function cancel(order: Order): Confirmation {
  return {
    title: 'Cancel this order?',
    message: `${order.buyerName} can no longer pay its ${formatNaira(
      order.totalKobo,
    )}. Anything they have already sent goes back to them.`,
    confirmLabel: 'Cancel order',
    kind: 'danger',
    act: () => ({ action: 'cancel' }),
    done: 'Order cancelled',
  };
}

export const confirmations: Record<
  ConfirmedAction,
  (order: Order) => Confirmation
> = { ship, refund, protect, cancel };
