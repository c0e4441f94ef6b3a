import type { Store, Storefront } from '@rumfa/contract';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../http/refusal';
import { storeIdByHandle } from './handles';
import { presentStore, presentStorefront, storefrontColumns } from './present';

export async function getStore(ctx: Context, storeId: string): Promise<Store> {
  const row = await ctx.db
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow(() => notFound('store'));
  return presentStore(ctx, row);
}

export async function findStoreOf(
  ctx: Context,
  sellerId: string,
): Promise<Store | null> {
  const row = await ctx.db
    .selectFrom('stores')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .executeTakeFirst();
  return row ? presentStore(ctx, row) : null;
}

export async function getStorefrontById(
  ctx: Context,
  storeId: string | RawBuilder<string>,
): Promise<Storefront> {
  const row = await ctx.db
    .selectFrom('stores')
    .select(storefrontColumns)
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow(() => notFound('store'));
  return presentStorefront(ctx, row);
}

/** A former handle finds the store too; the result holds the current one. */
export function getStorefront(
  ctx: Context,
  handle: string,
): Promise<Storefront> {
  return getStorefrontById(ctx, storeIdByHandle(handle));
}
