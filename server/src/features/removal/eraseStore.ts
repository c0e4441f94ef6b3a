import { randomBytes } from 'node:crypto';
import type { Tx } from '../../db/transaction';
import { eraseChannels } from '../channels';
import { eraseOrders } from './eraseOrders';

const emptiedTables = [
  'payLinks',
  'conversations',
  'items',
  'itemEdits',
  'viewEvents',
  'knownViewers',
  'itemInterest',
  'visitedStores',
  'alerts',
  'chatReminders',
] as const;

/** Leaves a nameless row for the ledger, and handles that lead nowhere. */
export async function eraseStore(tx: Tx, storeId: string): Promise<void> {
  await eraseOrders(tx, storeId);
  await eraseChannels(tx, storeId);
  for (const table of emptiedTables) {
    await tx.db.deleteFrom(table).where('storeId', '=', storeId).execute();
  }
  await tx.db
    .updateTable('stores')
    .set({
      name: 'Deleted store',
      handle: `deleted-${randomBytes(8).toString('hex')}`,
      city: '',
      logoPhotoId: null,
      openingHours: null,
      deliveryAreas: '[]',
      pickupAddress: null,
      erasedAt: tx.now,
    })
    .where('id', '=', storeId)
    .execute();
  await tx.db
    .updateTable('storeHandles')
    .set({ storeId: null })
    .where('storeId', '=', storeId)
    .execute();
}
