import {
  formatDate,
  formatDateAndTime,
  formatNaira,
  fulfilmentWords,
  type MoneyNote,
} from '@rumfa/contract';
import type { Reversal } from '../../db/tables/money';
import { owedOn } from '../payments';
import { payoutNote } from '../payouts';
import { describeParked } from './parking';
import type { FullOrder, ShareStanding } from './reading';

function unpaidNote(order: FullOrder): MoneyNote {
  const wait =
    'Hand nothing over until this order says Paid, even if you are shown a receipt.';
  if (order.status !== 'awaiting_payment') {
    return {
      tone: 'neutral',
      title: 'No money came to you',
      detail:
        order.refunds.length > 0
          ? 'What the buyer sent goes back to them in full, at no cost to you.'
          : 'This order ended before it was paid.',
    };
  }
  if (order.parked) {
    return {
      tone: order.unconfirmed ? 'waiting' : 'alarm',
      title: describeParked(order.parked, order.totalKobo).title,
      detail: `Rumfa is dealing with it. ${wait}`,
    };
  }
  return {
    tone: 'waiting',
    title: 'Not paid yet',
    detail: `${wait} It expires on ${formatDateAndTime(order.expiresAt)}.`,
  };
}

function refundNote(order: FullOrder): MoneyNote {
  const total = formatNaira(order.totalKobo);
  const back = order.refunds.some(
    refund => refund.paidOrder && owedOn(refund) === 0,
  );
  return {
    tone: 'neutral',
    title: `${total} ${back ? 'went' : 'is going'} back to the buyer`,
    detail: order.share?.payout
      ? 'You had already been paid for it, so your share comes out of your later sales. We keep no fee.'
      : 'Nothing is paid to you for this order, and we keep no fee.',
  };
}

const whyFrozen: Record<Reversal['kind'], string> = {
  chargeback:
    "The buyer's bank is deciding a chargeback. Keep your proof of delivery, as our staff may ask for it.",
  outside_refund:
    'Rumfa is sending the buyer a refund. See its amount in the timeline before you hand anything over.',
};

function contestedNote(order: FullOrder, share: ShareStanding): MoneyNote {
  const next = order.frozenBy
    ? whyFrozen[order.frozenBy]
    : order.dispute?.sellerResponse
    ? 'Rumfa is reviewing both sides. You can still refund the buyer.'
    : 'Give your side so that Rumfa can decide, or refund the buyer.';
  return share.keptKobo > 0
    ? {
        tone: 'alarm',
        title: `${formatNaira(share.keptKobo)} is frozen`,
        detail: next,
      }
    : {
        tone: 'alarm',
        title: 'You have been paid, but it is being questioned',
        detail: `${next} If it all goes back, ${formatNaira(
          share.amountKobo,
        )} comes out of your later payouts.`,
      };
}

function escrowDetail(order: FullOrder, now: Date): string {
  if (order.autoReleaseAt) {
    return `It is released to you when the buyer confirms, or on ${formatDateAndTime(
      order.autoReleaseAt,
    )} if they report no problem.`;
  }
  const done = fulfilmentWords[order.fulfilment].done.toLowerCase();
  const shipBy = order.shipBy ?? now;
  return `The buyer has paid, and the order ${
    shipBy < now ? 'was' : 'is'
  } due by ${formatDate(
    shipBy,
  )}. The money is released when they confirm, or 72 hours after you mark it ${done}.`;
}

function shareNote(
  order: FullOrder,
  share: ShareStanding,
  now: Date,
): MoneyNote {
  if (order.frozen || order.status === 'disputed') {
    return contestedNote(order, share);
  }
  const amount = formatNaira(share.amountKobo);
  if (share.account === 'held') {
    const title = `${amount} is held for you`;
    return { tone: 'info', title, detail: escrowDetail(order, now) };
  }
  const title = `${amount} is yours`;
  if (share.account === 'unfunded') {
    const detail =
      'It was paid in crypto, and joins a payout as soon as our staff have changed it to naira.';
    return { tone: 'waiting', title, detail };
  }
  const detail = share.payout
    ? `${payoutNote(share.payout, order.store, now)}.`
    : 'It went towards a refund or an earlier payout.';
  return { tone: 'good', title, detail };
}

/** Where the seller's money is, what happens next, and when. */
export function sellerNote(order: FullOrder, now: Date): MoneyNote {
  const { share, returnedKobo } = order;
  if (!share) {
    return unpaidNote(order);
  }
  if (order.status === 'refunded') {
    return refundNote(order);
  }
  const note = shareNote(order, share, now);
  if (returnedKobo) {
    note.detail += ` ${formatNaira(
      returnedKobo,
    )} went back to the buyer, and is taken off your payouts.`;
  }
  return note;
}
