import {
  emailSchema,
  parsePhone,
  type Order,
  type Page,
  type SearchQuery,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import { refundUnderWay } from '../orders';
import { getStoreCard, searchStores, type StoreCard } from './storeSearch';

// A payment's reference at the processor is its order's, and eight more.
const BARE_REF = /^(R[A-Z\d]{3})([A-Z\d]{5})(?:[A-F\d]{8})?$/;

const shown = [
  'ref',
  'status',
  'fulfilment',
  'buyerName',
  'buyerPhone',
  'totalKobo',
] as const;

export interface FoundOrder extends Pick<Order, (typeof shown)[number]> {
  storeName: string;
  refundUnderWay: boolean;
  createdAt: Date;
}

export interface FoundOrders extends Page<FoundOrder> {
  /** The stores that the search could mean. With just one, the orders are its own. */
  stores: StoreCard[];
}

/** Each has an index that gives its newest orders directly. */
type Key = Partial<
  Record<'ref' | 'buyerPhone' | 'buyerEmail' | 'storeId', string>
>;

function keyIn(typed: string): Key | null {
  const buyerPhone = parsePhone(typed);
  if (buyerPhone) {
    return { buyerPhone };
  }
  const buyerEmail = emailSchema.safeParse(typed).data;
  if (buyerEmail) {
    return { buyerEmail };
  }
  const ref = BARE_REF.exec(typed.toUpperCase().replace(/[^A-Z\d]/g, ''));
  return ref && { ref: `${ref[1]}-${ref[2]}` };
}

async function ordersWith(
  ctx: Context,
  key: Key,
  query: SearchQuery,
): Promise<Page<FoundOrder>> {
  const rows = await ctx.db
    .selectFrom('orders')
    .select([...shown, 'seq', 'createdAt', refundUnderWay])
    .select(
      sql<string>`(select name from stores where id = store_id)`.as(
        'storeName',
      ),
    )
    .where(eb => eb.and(key))
    .$call(newestFirst(query))
    .execute();
  return pageOf(rows, query, row => row);
}

/** By reference, by the buyer's phone or e-mail, or else by store. */
export async function searchOrders(
  ctx: Context,
  query: SearchQuery & { store?: string },
): Promise<FoundOrders> {
  const { q, store, limit } = query;
  const none = { data: [], nextCursor: null, stores: [] };
  if (store) {
    const stores = [await getStoreCard(ctx, store)];
    return { ...(await ordersWith(ctx, { storeId: store }, query)), stores };
  }
  if (!q) {
    return none;
  }
  const key = keyIn(q);
  const orders = key && (await ordersWith(ctx, key, query));
  if (orders?.data.length) {
    return { ...orders, stores: [] };
  }
  const stores = await searchStores(ctx, q, { offset: 0, limit });
  const [only, another] = stores;
  return only && !another
    ? searchOrders(ctx, { ...query, store: only.id })
    : { ...none, stores };
}
