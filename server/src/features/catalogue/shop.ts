import type { Page, SearchQuery, ShopItem } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { pageOf, seqBefore } from '../../db/paging';
import { sharedRead } from '../../db/sharedReads';
import { notFound } from '../../http/refusal';
import { storeIdByHandle } from '../stores';
import { presentShopItem, type ShopRow } from './present';
import { optionsOfItem } from './records';
import { matchesSearch, searchPatternsOf, type SearchPatterns } from './search';

type ListedRow = ShopRow & { seq: number };

const itemsOnSale = sql`
  select items.id, items.seq, items.name, type, price_kobo as "priceKobo",
    stock, description, photo_ids as "photoIds",
    protect_default as "protectDefault", option_label as "optionLabel",
    days_to_make as "daysToMake", ${optionsOfItem} as options
  from items
  where store_id = stores.id and active and deleted_at is null`;

const askedStore = sql`stores where id = ${storeIdByHandle(sql`asked.store`)}`;

const matchesAsked = matchesSearch({
  inTitle: sql`asked."inTitle"`,
  inWords: sql`asked."inWords"`,
});

const readPage = sharedRead<
  SearchPatterns & { store: string; before: number; size: number },
  ListedRow[]
>(
  {
    store: 'text',
    before: 'bigint',
    size: 'integer',
    inTitle: 'text[]',
    inWords: 'text[]',
  },
  sql`
    select (
      select coalesce(json_agg(page), '[]') from (
        ${itemsOnSale} and seq < asked.before and ${matchesAsked}
        order by seq desc limit asked.size
      ) page
    ) from ${askedStore}`,
);

const readItem = sharedRead<
  { store: string; item: string },
  { item: ShopRow | null }
>(
  { store: 'text', item: 'uuid' },
  sql`
    select json_build_object('item', (
      select found from (${itemsOnSale} and id = asked.item) found
    )) from ${askedStore}`,
);

export async function listShopItems(
  ctx: Context,
  handle: string,
  query: SearchQuery,
): Promise<Page<ShopItem>> {
  const rows = await readPage(ctx.db, {
    store: handle,
    before: seqBefore(query),
    size: query.limit + 1,
    ...searchPatternsOf(query.q),
  });
  if (!rows) {
    throw notFound('store');
  }
  return pageOf(rows, query, row => presentShopItem(ctx, row));
}

export async function getShopItem(
  ctx: Context,
  handle: string,
  itemId: string,
): Promise<ShopItem> {
  const shop = await readItem(ctx.db, { store: handle, item: itemId });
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
