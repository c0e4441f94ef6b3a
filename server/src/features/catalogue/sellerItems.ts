import type { Item, ItemQuery, Page } from '@rumfa/contract';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import { notFound } from '../../http/refusal';
import { presentItem } from './present';
import { findItems, selectItems } from './records';
import { matchesSearch, searchPatternsOf } from './search';

export async function listItems(
  ctx: Context,
  storeId: string,
  query: ItemQuery,
): Promise<Page<Item>> {
  const items = await selectItems(ctx, storeId)
    .where('deletedAt', 'is', null)
    .where(matchesSearch(searchPatternsOf(query.q)))
    .$if(query.stocked !== undefined, listed =>
      listed.where('type', '=', query.stocked ? 'product' : 'service'),
    )
    .$call(newestFirst(query))
    .execute();
  return pageOf(items, query, item => presentItem(ctx, item));
}

export async function getItem(
  ctx: Context,
  storeId: string,
  itemId: string,
): Promise<Item> {
  const [item] = await findItems(ctx, storeId, [itemId]);
  if (!item || item.deletedAt) {
    throw notFound('item');
  }
  return presentItem(ctx, item);
}
