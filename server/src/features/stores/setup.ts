import type { NewStore, Store } from '@rumfa/contract';
import type { Context } from '../../context';
import { conflict } from '../../http/refusal';
import { joinStoreRoom } from '../accounts';
import { preparePayoutAccount } from './banks';
import { checkHandle, explainHandleClash } from './handles';
import { logoIdOf } from './logo';
import { presentStore } from './present';
import { findStoreOf } from './reading';

const setupFields = [
  'name',
  'handle',
  'category',
  'city',
  'bankCode',
  'accountNumber',
] as const;

/** The same form sent again, after a lost reply, gets the store it made. */
function asRepeat(store: Store, wanted: NewStore): Store {
  if (setupFields.some(field => store[field] !== wanted[field])) {
    throw conflict('store_exists', 'You already have a store');
  }
  return store;
}

async function insertStore(
  ctx: Context,
  sellerId: string,
  wanted: NewStore,
): Promise<Store> {
  const { name, handle, category, city } = wanted;
  await checkHandle(ctx, handle, null);
  const logoPhotoId = await logoIdOf(ctx, sellerId, wanted.logoUrl);
  const account = await preparePayoutAccount(ctx, wanted, sellerId);
  const row = await ctx.db
    .insertInto('stores')
    .values({
      ...account,
      sellerId,
      name,
      handle,
      category,
      city,
      logoPhotoId,
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await joinStoreRoom(ctx, sellerId, row.id);
  return presentStore(ctx, row);
}

export async function createStore(
  ctx: Context,
  sellerId: string,
  wanted: NewStore,
): Promise<Store> {
  const existing = await findStoreOf(ctx, sellerId);
  if (existing) {
    return asRepeat(existing, wanted);
  }
  try {
    return await insertStore(ctx, sellerId, wanted);
  } catch (error) {
    const madeMeanwhile = await findStoreOf(ctx, sellerId);
    return madeMeanwhile
      ? asRepeat(madeMeanwhile, wanted)
      : explainHandleClash(error);
  }
}
