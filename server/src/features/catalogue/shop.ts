import type { Page, SearchQuery, ShopItem } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { pageOf, seqBefore } from '../../db/paging';
import { notFound } from '../../http/refusal';
import { storeIdByHandle } from '../stores';
import { presentShopItem, type ShopRow } from './present';
import { optionsOfItem } from './records';
import { matchesSearch } from './search';

type ListedRow = ShopRow & { seq: number };

// The busiest queries give one JSON value, which Node reads faster than rows.
const itemsOnSale = sql`
  select items.id, items.seq, items.name, type, price_kobo as "priceKobo",
    stock, description, photo_ids as "photoIds",
    protect_default as "protectDefault", option_label as "optionLabel",
    days_to_make as "daysToMake", ${optionsOfItem} as options
  from items
  where store_id = stores.id and active and deleted_at is null`;

export async function listShopItems(
  ctx: Context,
  handle: string,
  query: SearchQuery,
): Promise<Page<ShopItem>> {
  const {
    rows: [shop],
  } = await sql<{ items: ListedRow[] | null }>`
    select (
      select json_agg(page) from (
        ${itemsOnSale} and seq < ${seqBefore(query)}
          and ${matchesSearch(query.q)}
        order by seq desc limit ${query.limit + 1}
      ) page
    ) as items
    from stores where id = ${storeIdByHandle(handle)}
  `.execute(ctx.db);
  if (!shop) {
    throw notFound('store');
  }
  return pageOf(shop.items ?? [], query, row => presentShopItem(ctx, row));
}

export async function getShopItem(
  ctx: Context,
  handle: string,
  itemId: string,
): Promise<ShopItem> {
  const {
    rows: [shop],
  } = await sql<{ item: ShopRow | null }>`
    select (
      select to_json(found) from (${itemsOnSale} and id = ${itemId}) found
    ) as item
    from stores where id = ${storeIdByHandle(handle)}
  `.execute(ctx.db);
  if (!shop?.item) {
    throw notFound(shop ? 'item' : 'store');
  }
  return presentShopItem(ctx, shop.item);
}

export async function listActiveItems(
  ctx: Context,
  storeId: string,
): Promise<ShopItem[]> {
  const { rows } = await sql<ShopRow>`
    select listed.* from stores, lateral (${itemsOnSale}) listed
    where stores.id = ${storeId} order by listed.seq desc
  `.execute(ctx.db);
  return rows.map(row => presentShopItem(ctx, row));
}
