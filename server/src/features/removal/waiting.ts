import { countOf, formatNaira } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isOpenOrder, isOpenRefund } from '../../db/conditions';
import { readBalances } from '../ledger';

const wordsFor = {
  awaiting_payment: n =>
    `${countOf(n, 'unpaid order')} to expire or be cancelled`,
  paid: n => `${countOf(n, 'paid order')} for you to send or refund`,
  shipped: n => `${countOf(n, 'sent order')} for the buyer to confirm`,
  disputed: n => `${countOf(n, 'dispute')} to be settled`,
  frozen: n => `${countOf(n, 'frozen order')} to be settled`,
  refund: n => `${countOf(n, 'refund')} to reach the buyer`,
  unfunded: n => `${countOf(n, 'crypto payment')} to be changed into naira`,
} satisfies Record<string, (count: number) => string>;

/** In plain words, each thing that keeps the store's orders from being over. */
export async function unfinishedBusiness(
  ctx: Context,
  storeId: string,
): Promise<string[]> {
  const { rows } = await sql<{ kind: string; count: number }>`
    select kind, count(*) from (
      select status as kind from orders
      where store_id = ${storeId} and ${isOpenOrder}
      union all
      select 'frozen' from orders where store_id = ${storeId} and frozen
      union all
      select 'unfunded' from orders
      where store_id = ${storeId} and unfunded and status = 'completed'
      union all
      select 'refund' from refunds join orders on orders.id = refunds.order_id
      where store_id = ${storeId} and ${isOpenRefund}
    ) unfinished group by kind`.execute(ctx.db);
  return Object.entries(wordsFor).flatMap(([kind, words]) =>
    rows.filter(row => row.kind === kind).map(row => words(row.count)),
  );
}

export async function unpaidBalance(
  ctx: Context,
  storeId: string,
): Promise<string[]> {
  const { available, payingOut, debt } = await readBalances(ctx, storeId);
  const kobo = Math.max(available - debt, 0) + payingOut;
  return kobo > 0 ? [`${formatNaira(kobo)} to reach your bank`] : [];
}
