import type { Page, PageQuery } from '@rumfa/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import type { Database } from '../../db/tables';
import { refundUnderWay } from '../orders';

// The buyer's token is never read here: with it, a seller could confirm receipt.
const COLUMNS = [
  'seq',
  'ref',
  'status',
  'escrow',
  'method',
  'fulfilment',
  'buyerName',
  'buyerPhone',
  'address',
  'totalKobo',
  'feeKobo',
  'trackingNote',
  'createdAt',
  'bookedFor',
  'paidAt',
  'shippedAt',
] as const;

export type ExportedOrder = Pick<
  Selectable<Database['orders']>,
  (typeof COLUMNS)[number]
> & {
  refundUnderWay: boolean;
  bought: string | null;
};

const bought = sql<string | null>`(
  select string_agg(
    concat(qty, ' × ', name_snapshot, ': ' || nullif(note, '')), '; '
    order by position
  )
  from order_lines where order_id = orders.id
)`;

export async function listExportedOrders(
  ctx: Context,
  storeId: string,
  query: PageQuery,
): Promise<Page<ExportedOrder>> {
  const orders = await ctx.db
    .selectFrom('orders')
    .select([...COLUMNS, refundUnderWay, bought.as('bought')])
    .where('storeId', '=', storeId)
    .$call(newestFirst(query))
    .execute();
  return pageOf(orders, query, order => order);
}
