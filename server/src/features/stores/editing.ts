import type { Store, StoreChanges } from '@rumfa/contract';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../../context';
import type { StoresTable } from '../../db/tables/stores';
import { inTransaction } from '../../db/transaction';
import { notFound } from '../../http/refusal';
import { checkHandle, explainHandleClash } from './handles';
import { announceChange, assistantSwitched } from './jobs';
import { logoIdOf } from './logo';
import { approveAccountChange, switchPayoutAccount } from './payoutAccount';
import { presentStore } from './present';
import { getStore } from './reading';

/** A column left undefined keeps its value. */
async function columnsOf(
  ctx: Context,
  sellerId: string,
  changes: StoreChanges,
): Promise<Updateable<StoresTable>> {
  const { logoUrl, openingHours, deliveryAreas } = changes;
  return {
    handle: changes.handle,
    category: changes.category,
    city: changes.city,
    assistantEnabled: changes.assistantEnabled,
    paused: changes.paused,
    pickupAddress: changes.pickupAddress,
    openingHours: openingHours && JSON.stringify(openingHours),
    deliveryAreas: deliveryAreas && JSON.stringify(deliveryAreas),
    logoPhotoId:
      logoUrl === undefined
        ? undefined
        : await logoIdOf(ctx, sellerId, logoUrl),
  };
}

export async function changeStore(
  ctx: Context,
  storeId: string,
  changes: StoreChanges,
): Promise<Store> {
  const store = await getStore(ctx, storeId);
  if (changes.handle) {
    await checkHandle(ctx, changes.handle, storeId);
  }
  const columns = await columnsOf(ctx, store.sellerId, changes);
  const account = await approveAccountChange(ctx, store, changes);

  return inTransaction(ctx, async tx => {
    if (account) {
      await switchPayoutAccount(tx, storeId, account);
    }
    const row = await tx.db
      .updateTable('stores')
      // The name is always set, since an update needs at least one column.
      .set({ ...columns, name: changes.name ?? sql.ref<string>('name') })
      .where('id', '=', storeId)
      .where('erasedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('store'));
    announceChange(tx, row);
    if (changes.assistantEnabled !== undefined) {
      tx.enqueue(assistantSwitched, { storeId });
    }
    return presentStore(tx, row);
  }).catch(explainHandleClash);
}
