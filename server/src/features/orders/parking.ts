import { formatNaira } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import {
  describeAmount,
  keepForBuyer,
  savePayment,
  type PaymentRow,
} from '../payments';
import { addToTimeline, announce, tellBuyer, type OrderRow } from '../timeline';
import { refreshFlags } from './returns';

type ParkedStage = 'mismatched' | 'unconfirmed' | 'doubtful' | 'rejected';

export interface ParkedPayment
  extends Pick<PaymentRow, 'receivedKobo' | 'currency'> {
  stage: ParkedStage;
}

/** What became of a payment that has not paid its order, for the buyer. */
export function describeParked(
  payment: ParkedPayment,
  totalKobo: number,
): { title: string; detail: string } {
  const [sent, total] = [describeAmount(payment), formatNaira(totalKobo)];
  const gap = `You sent ${sent}, but the total is ${total}`;
  switch (payment.stage) {
    case 'unconfirmed':
      return {
        title: 'Payment is being confirmed',
        detail: `We have seen your ${sent}. Do not pay again: the order cannot expire while we wait, and if the payment is not confirmed you get it all back.`,
      };
    case 'mismatched':
      return {
        title:
          sent === total ? 'Payment came too late' : 'Wrong amount received',
        detail: `${
          sent === total
            ? `Your ${sent} arrived after its invoice had ended`
            : gap
        }, so the order is not paid. That money is safe, and will come back to you in full. To buy, make a new payment of exactly ${total}.`,
      };
    case 'rejected':
      return {
        title: 'Transfer was not accepted',
        detail: `A transfer must be for exactly ${total}. The processor is sending yours back to your bank, usually within 24 hours.`,
      };
    case 'doubtful':
      return {
        title: 'Crypto payment needs checking',
        detail:
          'The network did not confirm it in time. Our staff will check it, and return anything that arrived.',
      };
  }
}

/** Sets a payment aside for staff, and tells the buyer where it stands. */
export async function parkPayment(
  tx: Tx,
  before: OrderRow,
  payment: PaymentRow,
  stage: ParkedStage,
): Promise<void> {
  const overtaken = stage === 'rejected' && payment.stage === 'unconfirmed';
  if (payment.stage === stage || overtaken) {
    return;
  }
  await (stage === 'mismatched'
    ? keepForBuyer(tx, before, payment, stage)
    : savePayment(tx, payment, stage));
  const order = await refreshFlags(tx, before);
  const { title, detail } = describeParked(
    { ...payment, stage },
    order.totalKobo,
  );
  await addToTimeline(tx, order, { actor: 'processor', title });
  tellBuyer(tx, order, {
    subject: title,
    body: `${title}. ${detail}`,
    sms: `${title}. ${
      stage === 'unconfirmed' ? 'Do not pay again.' : 'See where your money is:'
    }`,
  });
  await announce(tx, order);
}
