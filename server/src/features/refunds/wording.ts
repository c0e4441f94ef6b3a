import type { BuyerRefund, MoneyNote } from '@rumfa/contract';
import type { RefundStage } from '../../db/tables/money';
import { describeAmount, owedOn, type PaymentRow } from '../payments';
import type { BuyerNotice, OrderRow } from '../timeline';
import type { RefundRow } from './records';

export type RefundStanding = Pick<
  RefundRow,
  'id' | 'stage' | 'reason' | 'claimUrl' | 'problem'
> &
  Pick<PaymentRow, 'method' | 'receivedKobo' | 'returnedKobo' | 'currency'>;

type Sums = Pick<PaymentRow, 'receivedKobo' | 'returnedKobo' | 'currency'>;

/** What is still to come, as a reversal may have returned part; at the end, all. */
function koboOf(payment: Sums): number {
  return owedOn(payment) || payment.receivedKobo;
}

function amountOf(payment: Sums): string {
  return describeAmount({ ...payment, receivedKobo: koboOf(payment) });
}

/** What the buyer is sent when a refund reaches a stage, if anything. */
export function refundNews(
  stage: RefundStage,
  order: OrderRow,
  payment: PaymentRow,
): BuyerNotice | undefined {
  const amount = amountOf(payment);
  const refund = `Your ${amount} refund from ${order.storeName}`;
  const sent = {
    subject: 'Refund sent',
    body: `${refund} has been sent.`,
    sms: `Your ${amount} has been refunded.`,
  };
  const news: Partial<Record<RefundStage, BuyerNotice>> = {
    needs_account: {
      subject: 'Refund needs bank details',
      sms: 'Your refund needs a bank account to go to. Add one here:',
      body: `${refund} needs a bank account to go to. Add one on your order page.`,
    },
    claimable: {
      subject: 'Refund ready to claim',
      sms: 'Your refund is ready. Claim it here:',
      body: `${refund} is ready. Claim it on your order page.`,
    },
    failed: {
      subject: 'Refund delayed',
      sms: 'Your refund is delayed. The money is safe, and our staff are on it.',
      body: `${refund} is delayed. The money is safe, and our staff are on it.`,
    },
    processed: sent,
    settled: sent,
  };
  return news[stage];
}

function statusOf(
  refund: RefundStanding,
  underChargeback: boolean,
): BuyerRefund['status'] {
  const { stage, problem } = refund;
  if (owedOn(refund) === 0) {
    return 'refunded';
  }
  if (
    stage === 'failed' ||
    problem ||
    (underChargeback && stage !== 'pending')
  ) {
    return 'delayed';
  }
  return stage === 'needs_account' || stage === 'claimable' ? stage : 'pending';
}

function notesOn(
  refund: RefundStanding,
  underChargeback: boolean,
): Record<BuyerRefund['status'], MoneyNote> {
  const amount = amountOf(refund);
  const inCoins = refund.method === 'crypto';
  return {
    pending: {
      tone: 'waiting',
      title: `${amount} is on its way back to you`,
      detail: inCoins
        ? 'A link to claim it will appear here shortly.'
        : 'It goes back the way you paid, which takes 3 to 10 working days.',
    },
    needs_account: {
      tone: 'alarm',
      title: `Tell us where to send your ${amount}`,
      detail: 'It cannot go back the way you paid, so we need a bank account.',
    },
    claimable: {
      tone: 'accent',
      title: `Claim your ${amount}`,
      detail:
        'Open the claim link and give your wallet address. Keep that link to yourself.',
    },
    delayed: {
      tone: 'alarm',
      title: `Your ${amount} refund is delayed`,
      detail: underChargeback
        ? 'It waits until your bank has decided the chargeback on this order.'
        : 'The money is safe with Rumfa. Our staff have been told, and will send it again.',
    },
    refunded: {
      tone: 'good',
      title: `${amount} refunded`,
      detail: inCoins
        ? 'It has been sent to you.'
        : 'It has left Rumfa. Your bank may take a few working days to show it.',
    },
  };
}

/** It reads "refunded" only once the money has really gone back. */
export function presentRefund(
  refund: RefundStanding,
  underChargeback: boolean,
): BuyerRefund {
  const status = statusOf(refund, underChargeback);
  const { tone, title, detail } = notesOn(refund, underChargeback)[status];
  return {
    id: refund.id,
    amountKobo: koboOf(refund),
    status,
    claimUrl: status === 'claimable' ? refund.claimUrl : null,
    tone,
    title,
    detail: `${refund.reason}. ${detail}`,
  };
}
