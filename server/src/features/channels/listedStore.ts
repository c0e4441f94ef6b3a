import type { Storefront } from '@rumfa/contract';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../http/refusal';
import { links } from '../../links';

export interface ListedStore
  extends Pick<Storefront, 'id' | 'name' | 'handle' | 'url' | 'category'> {
  /** Why none of its items may be on a channel, or null. */
  withdrawn: 'closed' | 'suspended' | null;
}

export async function findListedStore(
  ctx: Context,
  storeId: string | RawBuilder<string>,
): Promise<ListedStore | undefined> {
  const row = await ctx.db
    .selectFrom('stores')
    .select(['id', 'name', 'handle', 'category'])
    .select(['suspendedAt', 'deletionRequestedAt'])
    .where('id', '=', storeId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { suspendedAt, deletionRequestedAt, ...store } = row;
  return {
    ...store,
    url: links.store(ctx, store.handle),
    withdrawn: deletionRequestedAt ? 'closed' : suspendedAt && 'suspended',
  };
}

export async function getListedStore(
  ctx: Context,
  storeId: string,
): Promise<ListedStore> {
  const store = await findListedStore(ctx, storeId);
  if (!store) {
    throw notFound('store');
  }
  return store;
}
