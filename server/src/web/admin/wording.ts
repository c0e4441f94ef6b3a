import { inLagos, type IconName, type Instant } from '@rumfa/contract';
import type { DeskAction } from '../../features/desk';
import { describeAmount } from '../../features/payments';

export const actionWords: Record<
  DeskAction,
  { icon: IconName; offer: string; done: string }
> = {
  releaseOrder: {
    icon: 'check',
    offer: 'Release to seller',
    done: 'Released to the seller',
  },
  refundOrder: {
    icon: 'refund',
    offer: 'Refund buyer',
    done: 'Ordered a refund',
  },
  refundParkedPayment: {
    icon: 'refund',
    offer: 'Refund payment',
    done: 'Ordered a payment’s return',
  },
  dismissPayment: {
    icon: 'close',
    offer: 'Dismiss',
    done: 'Dismissed a payment',
  },
  retryRefund: {
    icon: 'refresh',
    offer: 'Retry refund',
    done: 'Retried a refund',
  },
  recordRefundByHand: {
    icon: 'bank',
    offer: 'Pay by hand',
    done: 'Refunded by hand',
  },
  retryPayout: {
    icon: 'refresh',
    offer: 'Retry payout',
    done: 'Retried a payout',
  },
  takeOverPayout: {
    icon: 'bank',
    offer: 'Pay by hand',
    done: 'Took over a payout',
  },
  handBackPayout: {
    icon: 'refresh',
    offer: 'Hand back',
    done: 'Handed a payout back',
  },
  recordPayoutByHand: {
    icon: 'bank',
    offer: 'Record payment',
    done: 'Paid out by hand',
  },
  recordCryptoFunding: {
    icon: 'coin',
    offer: 'Record funding',
    done: 'Funded a crypto order',
  },
  checkChargeback: {
    icon: 'refresh',
    offer: 'Apply outcome',
    done: 'Asked for a chargeback’s outcome',
  },
  dismissStrayEvent: {
    icon: 'close',
    offer: 'Dismiss',
    done: 'Dismissed unmatched money',
  },
  suspendStore: {
    icon: 'pause',
    offer: 'Suspend store',
    done: 'Suspended a store',
  },
  reinstateStore: {
    icon: 'stall',
    offer: 'Reinstate store',
    done: 'Reinstated a store',
  },
};

export function amountOf({
  amountKobo,
  currency,
}: {
  amountKobo: number | null;
  currency: string;
}): string {
  return amountKobo
    ? describeAmount({ receivedKobo: amountKobo, currency })
    : '';
}

/** With its year, as records are read long afterwards. */
export function stampOf(instant: Instant): string {
  return inLagos(instant).format('D MMM YYYY, h:mm a');
}
