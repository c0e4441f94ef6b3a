import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';

/** Locks the link, so that only one of its orders is paid. */
export async function isPayLinkOpen(
  tx: Tx,
  payLinkId: string,
): Promise<boolean> {
  const { status } = await tx.db
    .selectFrom('payLinks')
    .select('status')
    .where('id', '=', payLinkId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return status === 'open';
}

/** Ends an open pay link, and lets its other unpaid orders expire at once. */
export async function closePayLink(
  tx: Tx,
  payLinkId: string,
  paidByRef: string | null,
): Promise<void> {
  await tx.db
    .updateTable('payLinks')
    .set({ status: paidByRef ? 'paid' : 'withdrawn', orderRef: paidByRef })
    .where(eb => eb.and({ id: payLinkId, status: 'open' }))
    .execute();
  // A locked order may be waiting for this link, and will find it closed.
  await sql`
    update orders set expires_at = ${tx.now}, check_at = ${tx.now}
    where id in (
      select id from orders
      where pay_link_id = ${payLinkId} and status = 'awaiting_payment'
        and not unconfirmed
      for no key update skip locked
    )`.execute(tx.db);
}
