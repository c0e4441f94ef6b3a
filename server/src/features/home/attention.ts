import { LOW_STOCK, nameWithOption, type Home } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';

const LOW = sql.lit(LOW_STOCK);
const SHOWN = sql.lit(5);
// A badge cannot show more, so counting stops here.
const MOST_ALERTS = sql.lit(100);

type Attention = Pick<
  Home,
  | 'needsActionCount'
  | 'needsAction'
  | 'lowStockCount'
  | 'lowStock'
  | 'unseenAlerts'
  | 'hasItems'
  | 'hasSales'
>;

interface AttentionRow extends Attention {
  lowStock: (Home['lowStock'][number] & { option: string | null })[];
}

const orderFields = sql`
  ref, status, fulfilment, buyer_name as "buyerName",
  total_kobo as "totalKobo", ship_by as "shipBy"`;

/** Disputes that the seller has yet to answer, then orders due soonest. */
function ordersNeedingAction(storeId: string): RawBuilder<unknown> {
  const toSend = sql`orders where store_id = ${storeId} and status = 'paid'`;
  return sql`
    with unanswered as (
      select ${orderFields} from orders
      where store_id = ${storeId} and status = 'disputed' and (
        select seller_response is null from disputes where order_id = orders.id
      )
    ), urgent as (
      select * from (
        select * from unanswered union all
        (select ${orderFields} from ${toSend} order by ship_by limit ${SHOWN})
      ) either order by status = 'paid', "shipBy" limit ${SHOWN}
    )
    select
      (select count(*) from unanswered) + (select count(*) from ${toSend})
        as needs_action_count,
      (select coalesce(json_agg(urgent), '[]') from urgent) as needs_action`;
}

function stockRunningLow(storeId: string): RawBuilder<unknown> {
  const onSale = sql`store_id = ${storeId} and active and deleted_at is null`;
  return sql`
    with low as (
      select id as "itemId", name, null as option, stock from items
      where ${onSale} and option_label is null and stock <= ${LOW}
      union all
      select items.id, items.name, choice.name, choice.stock
      from items join item_options choice on choice.item_id = items.id
      where ${onSale} and option_label is not null
        and choice.stock <= ${LOW}
    ), lowest as (
      select * from low order by stock, name, option limit ${SHOWN}
    )
    select
      (select count(*) from low) as low_stock_count,
      (select coalesce(json_agg(lowest), '[]') from lowest) as low_stock`;
}

export async function readAttention(
  ctx: Context,
  storeId: string,
): Promise<Attention> {
  const { rows } = await sql<AttentionRow>`
    select action.*, stock.*,
      (select count(*) from (
        select from alerts where store_id = ${storeId} and not seen
        limit ${MOST_ALERTS}
      ) unseen) as unseen_alerts,
      (select max(seq) from items
        where store_id = ${storeId} and deleted_at is null
      ) is not null as has_items,
      (select max(paid_at) from orders where store_id = ${storeId} and status <> 'refunded')
        is not null as has_sales
    from (${ordersNeedingAction(storeId)}) action,
      (${stockRunningLow(storeId)}) stock`.execute(ctx.db);
  const [row] = rows as [AttentionRow];
  return {
    ...row,
    needsAction: row.needsAction.map(order => ({
      ...order,
      shipBy: order.shipBy && new Date(order.shipBy).toISOString(),
    })),
    lowStock: row.lowStock.map(({ itemId, name, option, stock }) => ({
      itemId,
      name: nameWithOption(name, option),
      stock,
    })),
  };
}
