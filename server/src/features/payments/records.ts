import { formatNaira, nairaDigits } from '@rumfa/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { PaymentStage } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { write, type Write } from '../../db/writes';
import { notFound } from '../../http/refusal';
import { findOrder, type OrderRow } from '../timeline';

export type PaymentRow = Selectable<Database['payments']>;

const IN_LEDGER: PaymentStage[] = ['mismatched', 'accepted', 'returned'];

export function isInLedger({ stage }: Pick<PaymentRow, 'stage'>): boolean {
  return IN_LEDGER.includes(stage);
}

export function owedOn(
  payment: Pick<PaymentRow, 'receivedKobo' | 'returnedKobo'>,
): number {
  return Math.max(0, payment.receivedKobo - payment.returnedKobo);
}

export function describeAmount({
  receivedKobo,
  currency,
}: Pick<PaymentRow, 'receivedKobo' | 'currency'>): string {
  return currency === 'NGN'
    ? formatNaira(receivedKobo)
    : `${nairaDigits(receivedKobo)} ${currency}`;
}

export async function findPayment(
  ctx: Context,
  reference: string,
): Promise<PaymentRow | undefined> {
  const { rows } = await sql<PaymentRow>`
    select * from payments where provider_ref = ${reference}`.execute(ctx.db);
  return rows[0];
}

export function getPayment(ctx: Context, id: string): Promise<PaymentRow> {
  return ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('payment'));
}

export interface LockedPayment {
  order: OrderRow;
  payment: PaymentRow;
}

/** Locks the order that a reference belongs to, and then the payment. */
export async function lockPayment(
  tx: Tx,
  reference: string,
): Promise<LockedPayment | undefined> {
  const { rows } = await sql<PaymentRow>`
    select * from payments where provider_ref = ${reference} and order_id = (
      select id from orders
      where id = (select order_id from payments where provider_ref = ${reference})
      for no key update
    ) for no key update`.execute(tx.db);
  const [payment] = rows;
  return (
    payment && { payment, order: await findOrder(tx, { id: payment.orderId }) }
  );
}

export function paymentsOf(
  ctx: Context,
  orderId: string,
  stages: PaymentStage[],
): Promise<PaymentRow[]> {
  return ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', orderId)
    .where(sql<boolean>`stage = any(${stages})`)
    .orderBy('seq')
    .execute();
}

/** Stores what is now known of a payment. */
export function paymentUpdate(payment: PaymentRow, stage: PaymentStage): Write {
  const watched = stage !== 'abandoned' && !isInLedger({ stage });
  return sql`
    update payments set
      stage = ${stage},
      provider_id = ${payment.providerId},
      received_kobo = ${payment.receivedKobo},
      cost_kobo = ${payment.costKobo},
      currency = ${payment.currency},
      raw = ${payment.raw && JSON.stringify(payment.raw)},
      check_at = case when ${watched} then check_at end
    where id = ${payment.id}`;
}

export function savePayment(
  tx: Tx,
  payment: PaymentRow,
  stage: PaymentStage,
): Promise<void> {
  return write(tx, paymentUpdate(payment, stage));
}
