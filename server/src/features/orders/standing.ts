import { countOf, formatNaira, type Home } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';
import { getBalances } from '../ledger';
import type { OrderRow } from '../timeline';

const MOST_URGENT = 5;

type Waiting = Omit<Home['needsAction'][number], 'shipBy'> &
  Pick<OrderRow, 'shipBy'> & { count: number };

/** Disputes that the seller has not answered, then paid orders by due date. */
export async function ordersNeedingAction(
  ctx: Context,
  storeId: string,
): Promise<Pick<Home, 'needsAction' | 'needsActionCount'>> {
  const { rows } = await sql<Waiting>`
    with unanswered as (
      select id, ship_by from orders
      where store_id = ${storeId} and status = 'disputed' and exists (
        select from disputes where order_id = orders.id and seller_response is null
      )
    ), urgent as (
      select id, ship_by, 0 as rank from unanswered
      union all (
        select id, ship_by, 1 from orders
        where store_id = ${storeId} and status = 'paid'
        order by ship_by limit ${MOST_URGENT}
      )
    )
    select ref, status, fulfilment, buyer_name, total_kobo, orders.ship_by,
      (select count(*) from unanswered) + (
        select count(*) from orders where store_id = ${storeId} and status = 'paid'
      ) as count
    from urgent join orders using (id)
    order by rank, orders.ship_by limit ${MOST_URGENT}`.execute(ctx.db);
  return {
    needsActionCount: rows[0]?.count ?? 0,
    needsAction: rows.map(order => ({
      ref: order.ref,
      status: order.status,
      fulfilment: order.fulfilment,
      buyerName: order.buyerName,
      totalKobo: order.totalKobo,
      shipBy: order.shipBy?.toISOString() ?? null,
    })),
  };
}

/** In the seller's words, all that must end before their store can be erased. */
export async function unfinishedBusiness(
  ctx: Context,
  storeId: string,
): Promise<string[]> {
  const { heldKobo, availableKobo } = await getBalances(ctx, storeId);
  const { rows } = await sql<Record<string, number>>`
    select
      (select count(*) from orders where store_id = ${storeId}
        and status in ('awaiting_payment', 'paid', 'shipped', 'disputed')) as open,
      (select count(*) from orders where store_id = ${storeId} and frozen) as frozen,
      (select count(*) from refunds join orders on orders.id = order_id
        where store_id = ${storeId} and stage not in ('processed', 'settled')) as refunds,
      (select count(*) from payouts where store_id = ${storeId}
        and stage in ('open', 'sending', 'pending')) as payouts`.execute(
    ctx.db,
  );
  const { open, frozen, refunds, payouts } = rows[0] ?? {};
  return [
    open && `${countOf(open, 'open order')} to finish`,
    heldKobo && `${formatNaira(heldKobo)} held in escrow`,
    frozen && `${countOf(frozen, 'bank chargeback')} to be decided`,
    refunds && `${countOf(refunds, 'refund')} to reach buyers`,
    availableKobo
      ? `${formatNaira(availableKobo)} to be paid out to you`
      : payouts && 'Your last payout to reach your bank',
  ].filter(line => typeof line === 'string');
}

/** Removes the people and their words from a store's orders. Amounts stay. */
export async function eraseOrderDetails(
  tx: Tx,
  storeId: string,
): Promise<void> {
  await sql`
    with erased as (
      update orders set buyer_name = '', buyer_phone = '', buyer_email = null,
        address = null, viewer_key = null, tracking_note = null, search_text = '',
        idempotency_hash = null, request_hash = null
      where store_id = ${storeId} returning id
    ), lines as (
      update order_lines set note = null, description_snapshot = '', photo_ids = '{}'
      where order_id in (table erased)
    ), events as (
      update order_events set note = null
      where order_id in (table erased) and note is not null
    ), arguments as (
      update disputes set reason = '', seller_response = null,
        buyer_evidence = '{}', seller_evidence = '{}'
      where order_id in (table erased)
    ), charges as (
      update payments set raw = null where order_id in (table erased)
    ), links as (
      update pay_links set lines = '[]',
        status = case when status = 'open' then 'withdrawn' else status end
      where store_id = ${storeId}
    )
    update payouts set destination = null where store_id = ${storeId}`.execute(
    tx.db,
  );
}
