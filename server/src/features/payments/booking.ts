import type { LedgerAccount } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { write } from '../../db/writes';
import { arrivalPostings, post, type Arrival } from '../ledger';
import type { OrderRow } from '../timeline';
import { isInLedger, owedOn, savePayment, type PaymentRow } from './records';

function sourceOf(payment: PaymentRow): Arrival['source'] {
  return payment.provider === 'crypto' ? 'crypto' : 'processor';
}

export function arrivalOf(order: OrderRow, payment: PaymentRow): Arrival {
  return {
    cause: `payment:${payment.id}`,
    storeId: order.storeId,
    orderId: order.id,
    source: sourceOf(payment),
    costKobo: payment.costKobo,
  };
}

/**
 * Books money that is still the buyer's. The ledger is in naira, so another
 * currency is recorded on the payment alone, and goes back as it came.
 */
export async function keepForBuyer(
  tx: Tx,
  order: OrderRow,
  payment: PaymentRow,
  stage: 'mismatched' | 'returned',
): Promise<void> {
  await savePayment(tx, payment, stage);
  if (!isInLedger(payment) && payment.currency === 'NGN') {
    const arrival = arrivalOf(order, payment);
    await write(
      tx,
      arrivalPostings(tx, arrival, [['buyers', payment.receivedKobo]]),
    );
  }
}

interface Return {
  cause: string;
  kobo: number;
  /** Whose money it was, if not the buyer's own. */
  from?: LedgerAccount;
  /** What paid it, if not the provider that took it. */
  through?: LedgerAccount;
}

/** Books money that has reached the buyer. Any more than was owed is our loss. */
export async function recordReturn(
  tx: Tx,
  order: OrderRow,
  payment: PaymentRow,
  { cause, kobo, from = 'buyers', through = sourceOf(payment) }: Return,
): Promise<void> {
  const owed = Math.min(kobo, owedOn(payment));
  await tx.db
    .updateTable('payments')
    .set({ returnedKobo: payment.returnedKobo + kobo })
    .where('id', '=', payment.id)
    .execute();
  if (payment.currency === 'NGN') {
    await post(tx, { cause, storeId: order.storeId, orderId: order.id }, [
      [from, through, owed],
      ['costs', through, kobo - owed],
    ]);
  }
}
