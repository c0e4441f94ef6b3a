import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import { isOpenRefund } from '../../db/conditions';
import type { Database } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import type { ProcessorRefund } from '../../gateways/paymentProcessor';
import { notFound } from '../../http/refusal';
import { getPayment, type PaymentRow } from '../payments';
import { lockOrder, type OrderRow } from '../timeline';

export type RefundRow = Selectable<Database['refunds']>;

export interface LockedRefund {
  order: OrderRow;
  payment: PaymentRow;
  refund: RefundRow;
}

/** Queues the return of all that is owed on a payment. It can have only one. */
export async function openRefund(
  tx: Tx,
  payment: PaymentRow,
  reason: string,
): Promise<void> {
  await tx.db
    .insertInto('refunds')
    .values({
      // A claim is found by this id alone, which must outlast a restored backup.
      id: payment.provider === 'crypto' ? payment.id : undefined,
      orderId: payment.orderId,
      paymentId: payment.id,
      reason,
      checkAt: tx.now,
      createdAt: tx.now,
    })
    .execute();
}

/** Has an order's unfinished refunds looked at again now. */
export async function wakeRefunds(tx: Tx, orderId: string): Promise<void> {
  await tx.db
    .updateTable('refunds')
    .set({ checkAt: tx.now })
    .where('orderId', '=', orderId)
    .where(isOpenRefund)
    .execute();
}

export function findRefund(
  ctx: Context,
  payment: PaymentRow,
): Promise<RefundRow | undefined> {
  return ctx.db
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .executeTakeFirst();
}

export async function lockRefund(tx: Tx, id: string): Promise<LockedRefund> {
  const query = tx.db.selectFrom('refunds').selectAll().where('id', '=', id);
  const { orderId, paymentId } = await query.executeTakeFirstOrThrow(() =>
    notFound('refund'),
  );
  return {
    order: await lockOrder(tx, { id: orderId }),
    payment: await getPayment(tx, paymentId),
    refund: await query.executeTakeFirstOrThrow(),
  };
}

export async function saveRefund(
  ctx: Context,
  { id }: RefundRow,
  changes: Updateable<Database['refunds']>,
): Promise<void> {
  await ctx.db
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** Names one try at the provider, so that it is found if its reply is lost. */
export function noteOf(refund: RefundRow): string {
  return `${refund.id}/${refund.attempt}`;
}

export function isTryOf(
  refund: RefundRow,
  { id, note }: ProcessorRefund,
): boolean {
  return id === refund.providerId || (note?.startsWith(refund.id) ?? false);
}
