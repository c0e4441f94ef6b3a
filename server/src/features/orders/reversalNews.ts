import { formatDateAndTime, formatNaira } from '@rumfa/contract';
import type { Reversal } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { sendNotice } from '../notices';
import { describeAmount, type PaymentRow } from '../payments';
import { addToTimeline, announce, tellBuyer, type OrderRow } from '../timeline';

type Words = Record<Reversal['status'], [title: string, note: string]>;

const wordsFor: Record<Reversal['kind'], (amount: string) => Words> = {
  chargeback: amount => ({
    open: [
      'Bank chargeback opened',
      "The buyer's bank is questioning a payment. The order's money is frozen until it decides",
    ],
    won: ['Bank chargeback decided', 'The payment stands'],
    lost: [
      'Bank chargeback decided',
      `The bank returned ${amount} to the buyer`,
    ],
  }),
  outside_refund: amount => ({
    open: [
      'Refund started by Rumfa',
      `${amount} is going back to the buyer. The order's money is frozen meanwhile`,
    ],
    won: ['Refund did not go through', 'The payment stands'],
    lost: ['Refund sent', `Rumfa returned ${amount} to the buyer`],
  }),
};

/** An unanswered chargeback is lost within hours, so it cannot wait in a queue. */
function warnStaff(tx: Tx, { ref }: OrderRow, chargeback: Reversal): void {
  const { amountKobo, dueAt } = chargeback;
  const subject = `Chargeback of ${formatNaira(amountKobo)} on order ${ref}`;
  const deadline = dueAt ? formatDateAndTime(dueAt) : 'its deadline';
  const text = `${subject}. Answer it at the processor before ${deadline}, or it is lost.`;
  for (const email of tx.settings.reviewerEmails) {
    sendNotice(tx, { email, subject, text, smsText: '' });
  }
}

export async function reportReversal(
  tx: Tx,
  order: OrderRow,
  { currency }: PaymentRow,
  reversal: Reversal,
): Promise<void> {
  const { kind, status, amountKobo } = reversal;
  const amount = describeAmount({ receivedKobo: amountKobo, currency });
  const [title, note] = wordsFor[kind](amount)[status];
  await addToTimeline(tx, order, { actor: 'processor', title, note });
  await announce(tx, order, {
    kind: status === 'open' ? 'dispute' : 'order',
    title: `${title} on order ${order.ref}`,
    body: note,
  });
  if (status === 'lost') {
    const sender = kind === 'chargeback' ? 'Your bank' : 'Rumfa';
    const sms = `${sender} has returned ${amount} that you paid for this order.`;
    tellBuyer(tx, order, { subject: 'Money returned', sms, body: sms });
  } else if (status === 'open' && kind === 'chargeback') {
    warnStaff(tx, order, reversal);
  }
}
