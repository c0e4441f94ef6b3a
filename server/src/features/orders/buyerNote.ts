import {
  formatDate,
  formatDateAndTime,
  formatNaira,
  fulfilmentWords,
  type MoneyNote,
} from '@rumfa/contract';
import { owedOn } from '../payments';
import { presentRefund } from '../refunds';
import { describeParked } from './parking';
import type { FullOrder } from './reading';

function unpaidNote(order: FullOrder): MoneyNote {
  if (order.parked) {
    return {
      tone: order.unconfirmed ? 'waiting' : 'alarm',
      ...describeParked(order.parked, order.totalKobo),
    };
  }
  const then = order.protected
    ? 'Rumfa then holds it until you confirm, or 72 hours after your order is sent or done.'
    : 'This order is not protected, so the money goes straight to the seller.';
  return {
    tone: 'waiting',
    title: 'Waiting for your payment',
    detail: `Pay ${formatNaira(order.totalKobo)} by ${formatDateAndTime(
      order.expiresAt,
    )}. ${then} If you have just paid, it can take a few minutes to show.`,
  };
}

function endedNote({
  refunds,
  frozenBy,
  parked,
  totalKobo,
}: FullOrder): MoneyNote {
  const refund =
    refunds.find(one => owedOn(one) > 0) ??
    refunds.find(one => one.paidOrder) ??
    refunds.at(-1);
  if (refund) {
    const { tone, title, detail } = presentRefund(
      refund,
      frozenBy === 'chargeback',
    );
    return { tone, title, detail };
  }
  if (parked) {
    return { tone: 'alarm', ...describeParked(parked, totalKobo) };
  }
  return {
    tone: 'neutral',
    title: 'No payment was received',
    detail:
      'If one arrives late, it goes back to you in full without your asking.',
  };
}

/** When or where the buyer is expected. */
function appointment({ bookedFor, fulfilment, store }: FullOrder): string {
  if (bookedFor) {
    return `Your booking is for ${formatDateAndTime(bookedFor)}. `;
  }
  return fulfilment === 'pickup' && store.pickupAddress
    ? `Pick it up at ${store.pickupAddress.replace(/\.$/, '')}. `
    : '';
}

function nextStep(order: FullOrder, now: Date): string {
  if (order.autoReleaseAt) {
    const deadline = formatDateAndTime(order.autoReleaseAt);
    return order.protected
      ? `The seller is paid when you confirm, or on ${deadline}. If anything is wrong or nothing has come, report it before then.`
      : `If anything is wrong, you can still report it until ${deadline}.`;
  }
  const done = fulfilmentWords[order.fulfilment].done.toLowerCase();
  const owed = order.fulfilment === 'pickup' ? 'ready' : done;
  const shipBy = order.shipBy ?? now;
  const due =
    shipBy <= now
      ? `It was due by ${formatDate(
          shipBy,
        )}, so you can report a problem to ask for your money back.`
      : `If it is not ${owed} by ${formatDate(
          shipBy,
        )}, you can ask for your money back.`;
  const release = order.protected
    ? `The seller is paid when you confirm, or 72 hours after it is ${done}. `
    : '';
  return appointment(order) + release + due;
}

function disputedNote(order: FullOrder, total: string): MoneyNote {
  const next =
    'Rumfa looks at both sides and decides, and we will message you. If it is sorted out first, confirm that you received it.';
  return order.share?.keptKobo === order.share?.amountKobo
    ? {
        tone: 'alarm',
        title: `Your ${total} is frozen while we look into it`,
        detail: next,
      }
    : {
        tone: 'alarm',
        title: 'We are looking into it',
        detail: `The seller has been paid, but we can still return your money. ${next}`,
      };
}

/** Where the buyer's money is, what happens next, and when. */
export function buyerNote(order: FullOrder, now: Date): MoneyNote {
  const total = formatNaira(order.totalKobo - (order.returnedKobo ?? 0));
  if (order.status === 'awaiting_payment') {
    return unpaidNote(order);
  }
  if (!order.paidAt || order.status === 'refunded') {
    return endedNote(order);
  }
  if (order.frozenBy === 'outside_refund') {
    return {
      tone: 'waiting',
      title: 'A refund is on its way to you',
      detail:
        'It goes back the way you paid. Until it has, nothing more is released to the seller.',
    };
  }
  if (order.frozen) {
    return {
      tone: 'alarm',
      title: 'Your bank is deciding a chargeback',
      detail:
        'Until it has, Rumfa can neither return this money nor release it.',
    };
  }
  if (order.status === 'disputed') {
    return disputedNote(order, total);
  }
  if (order.status === 'completed') {
    const detail = `Your ${total} has been released to ${order.storeName}.`;
    return { tone: 'good', title: 'This order is complete', detail };
  }
  return order.protected
    ? {
        tone: 'info',
        title: `Your ${total} is held by Rumfa`,
        detail: nextStep(order, now),
      }
    : {
        tone: 'neutral',
        title: `Your ${total} goes to ${order.storeName}`,
        detail: `This order is not protected. ${nextStep(order, now)}`,
      };
}
