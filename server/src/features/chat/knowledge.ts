import type { Storefront } from '@rumfa/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { indexCatalogue, type Catalogue } from '../assistant';
import { catalogueVersion, listActiveItems } from '../catalogue';
import { getStorefrontById } from '../stores';

const MOST_ITEMS_HELD = 30_000;

const indexed = new LRUCache<string, { version: number; catalogue: Catalogue }>(
  {
    maxSize: MOST_ITEMS_HELD,
    sizeCalculation: ({ catalogue }) => catalogue.byId.size + 1,
  },
);

async function catalogueOf(ctx: Context, storeId: string): Promise<Catalogue> {
  // The version is read first, so the items kept under it are never older.
  const version = await catalogueVersion(ctx, storeId);
  const held = indexed.get(storeId);
  if (held?.version === version) {
    return held.catalogue;
  }
  const items = await listActiveItems(ctx, storeId);
  const catalogue = indexCatalogue(items, held?.catalogue);
  indexed.set(storeId, { version, catalogue });
  return catalogue;
}

/** What a store's assistant may answer from, as it stands now. */
export async function knowledgeOf(
  ctx: Context,
  storeId: string,
): Promise<{ store: Storefront; catalogue: Catalogue }> {
  const [store, catalogue] = await Promise.all([
    getStorefrontById(ctx, storeId),
    catalogueOf(ctx, storeId),
  ]);
  return { store, catalogue };
}
