import { formatNaira, methodLabels, type Tone } from '@rumfa/contract';
import type { VNode } from 'preact';
import type {
  PaymentStage,
  RefundStage,
  Reversal,
} from '../../../db/tables/money';
import type { OrderFile } from '../../../features/desk';
import { describeAmount } from '../../../features/payments';
import { Notice } from '../../parts/Notice';
import { Pill } from '../../parts/Pill';
import { Section } from '../../parts/Section';
import { amountOf, stampOf } from '../wording';

type PaymentRecord = OrderFile['payments'][number];

const paymentLooks: Record<PaymentStage, { label: string; tone: Tone }> = {
  open: { label: 'Not paid yet', tone: 'waiting' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  doubtful: { label: 'Unconfirmed', tone: 'bad' },
  unconfirmed: { label: 'No webhook', tone: 'bad' },
  mismatched: { label: 'Wrong amount', tone: 'bad' },
  accepted: { label: 'Paid the order', tone: 'good' },
  returned: { label: 'Not accepted', tone: 'neutral' },
};

const refundLooks: Record<RefundStage, { title: string; tone: Tone }> = {
  queued: { title: 'Refund queued', tone: 'waiting' },
  pending: { title: 'Refund with the processor', tone: 'waiting' },
  needs_account: { title: 'Refund needs the buyer’s account', tone: 'waiting' },
  claimable: { title: 'Refund waits to be claimed', tone: 'waiting' },
  failed: { title: 'Refund failed', tone: 'bad' },
  processed: { title: 'Refund paid', tone: 'good' },
  settled: { title: 'Refund paid another way', tone: 'good' },
};

const reversalTones = { open: 'bad', won: 'good', lost: 'neutral' } as const;

const reversalTitles: Record<
  Reversal['kind'],
  Record<Reversal['status'], string>
> = {
  chargeback: {
    open: 'Chargeback open',
    won: 'Chargeback won',
    lost: 'Chargeback lost',
  },
  outside_refund: {
    open: 'Dashboard refund under way',
    won: 'Dashboard refund failed',
    lost: 'Dashboard refund paid',
  },
};

function Payment({ payment }: { payment: PaymentRecord }): VNode {
  const { refund, receivedKobo, amountKobo } = payment;
  return (
    <li class="payment">
      <p class="spread">
        <b class="amount">
          {receivedKobo ? describeAmount(payment) : formatNaira(amountKobo)}
        </b>
        <Pill {...paymentLooks[payment.stage]} />
      </p>
      <p class="spread quiet">
        <span>
          {methodLabels[payment.method]} · {stampOf(payment.createdAt)}
        </span>
        <span class="typed">{payment.providerRef}</span>
      </p>
      {refund && (
        <Notice icon="refund" {...refundLooks[refund.stage]}>
          <p>Why it goes back: {refund.reason}</p>
          {refund.problem && (
            <p>
              Try {refund.attempt}: {refund.problem}
            </p>
          )}
        </Notice>
      )}
      {payment.reversals.map(reversal => (
        <Notice
          icon="card"
          tone={reversalTones[reversal.status]}
          title={reversalTitles[reversal.kind][reversal.status]}
        >
          <p>
            {amountOf({ ...payment, ...reversal })}, number {reversal.id} at the
            processor
          </p>
        </Notice>
      ))}
    </li>
  );
}

export function Payments({ payments }: OrderFile): VNode {
  return (
    <Section title="Payments and refunds">
      <ol class="ruled">
        {payments.map(payment => (
          <Payment payment={payment} />
        ))}
      </ol>
    </Section>
  );
}
