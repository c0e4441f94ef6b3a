import { formatNaira } from '@rumfa/contract';
import type { DeskAction, Matter } from '../../../features/desk';
import { amountOf } from '../wording';

interface Question {
  title: string;
  detail: string;
  confirm: string;
}

function refundSource({ order }: Matter): string {
  return order?.escrow === 'held'
    ? 'It comes out of escrow, and the seller gets nothing.'
    : 'This order is not protected, so what the store has already been paid becomes its debt.';
}

/** What a reviewer is asked, naming the amount and who receives it. */
export function questionOf(matter: Matter): Question {
  const amount = amountOf(matter);
  const buyer = matter.order?.buyerName;
  const store = matter.store?.name;
  const fee = formatNaira(matter.order?.feeKobo ?? 0);
  const questions: Record<DeskAction, Question> = {
    releaseOrder: {
      title: `Release ${amount} to ${store}?`,
      detail: `That is the total less our ${fee} fee. ${buyer} gets nothing back. It cannot be undone.`,
      confirm: `Release ${amount}`,
    },
    refundOrder: {
      title: `Refund ${amount} to ${buyer}?`,
      detail: `${refundSource(matter)} It cannot be undone.`,
      confirm: `Refund ${amount}`,
    },
    refundParkedPayment: {
      title: `Refund ${amount} to ${buyer}?`,
      detail:
        'This payment goes back in full and does not pay the order. It cannot be undone.',
      confirm: `Refund ${amount}`,
    },
    dismissPayment: {
      title: 'Dismiss this payment?',
      detail: `Nothing is sent to ${buyer}. Do this only if none of their money is with us.`,
      confirm: 'Dismiss payment',
    },
    retryRefund: {
      title: `Retry the ${amount} refund to ${buyer}?`,
      detail: 'We check with the processor first, so it cannot be paid twice.',
      confirm: 'Retry refund',
    },
    recordRefundByHand: {
      title: `Have you paid ${amount} to ${buyer}?`,
      detail:
        'Check at the processor that they have had nothing back, then pay from Rumfa’s own bank account. This only records it.',
      confirm: 'Record as paid',
    },
    retryPayout: {
      title: `Retry the ${amount} payout to ${store}?`,
      detail: 'It is tried now instead of later, and cannot be paid twice.',
      confirm: 'Retry payout',
    },
    takeOverPayout: {
      title: `Take over the ${amount} payout to ${store}?`,
      detail:
        'The processor stops trying, so it cannot be paid twice. Pay nothing until you have done this.',
      confirm: 'Take it over',
    },
    handBackPayout: {
      title: `Hand the ${amount} payout to ${store} back to the processor?`,
      detail:
        'It is sent at once, so do this only if nobody has paid it by hand.',
      confirm: 'Hand back',
    },
    recordPayoutByHand: {
      title: `Have you paid ${amount} to ${store}?`,
      detail: 'Pay from Rumfa’s own bank account. This only records it.',
      confirm: 'Record as paid',
    },
    recordCryptoFunding: {
      title: `Have you added ${amount} to the processor balance?`,
      detail: `Crypto brings in no naira, so ${store} is paid from what you add. It cannot be undone.`,
      confirm: 'Record funding',
    },
    checkChargeback: {
      title: `Apply the outcome of this ${amount} chargeback?`,
      detail: `Answer it at the processor first, as the outcome is read from there. Lost, it is the refund to ${buyer}; won, the order is unfrozen.`,
      confirm: 'Apply outcome',
    },
    dismissStrayEvent: {
      title: 'Dismiss this unmatched money?',
      detail:
        'It leaves the queue and no money moves. Settle it at the processor first.',
      confirm: 'Dismiss',
    },
    suspendStore: {
      title: `Suspend ${store}?`,
      detail:
        'It takes no new orders and its payouts are frozen. Paid orders can still be finished or refunded. The seller is told.',
      confirm: 'Suspend store',
    },
    reinstateStore: {
      title: `Reinstate ${store}?`,
      detail:
        'It takes orders again, and its payouts resume within 15 minutes. The seller is told.',
      confirm: 'Reinstate store',
    },
  };
  return questions[matter.action];
}
