import {
  applyItemChanges,
  settleItem,
  type Item,
  type ItemChanges,
  type ItemRemoval,
  type NewItem,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isOpenOrder } from '../../db/conditions';
import { lockName } from '../../db/locks';
import { inTransaction, type Tx } from '../../db/transaction';
import { notFound } from '../../http/refusal';
import { photoIdsOf } from '../photos';
import { checkChanges } from './changeChecks';
import { once } from './once';
import { presentItem } from './present';
import { findItems, lockItems } from './records';
import { requireRoom } from './room';
import { saveItems } from './saving';
import { getItem } from './sellerItems';
import { alertIfFallenLow } from './stock';

export interface Editor {
  sellerId: string;
  storeId: string;
}

/** Whether any store has the id. Creates that share one take turns. */
async function isIdTaken(tx: Tx, itemId: string): Promise<boolean> {
  await lockName(tx, itemId);
  const taken = await tx.db
    .selectFrom('items')
    .select('id')
    .where('id', '=', itemId)
    .execute();
  return taken.length > 0;
}

/** A repeat changes nothing, and gives the item as it is now. */
export function createItem(
  ctx: Context,
  { sellerId, storeId }: Editor,
  { photos, ...fields }: NewItem,
): Promise<Item> {
  return inTransaction(ctx, async tx => {
    if (!(await isIdTaken(tx, fields.id))) {
      await requireRoom(tx, storeId, 1);
      const photoIds = await photoIdsOf(tx, photos, { sellerId }, 'photos');
      await saveItems(tx, storeId, [
        settleItem({ ...fields, photoIds, deletedAt: null }),
      ]);
    }
    const [item] = await findItems(tx, storeId, [fields.id]);
    if (!item) {
      throw notFound('item');
    }
    return presentItem(tx, item);
  });
}

async function applyChanges(
  tx: Tx,
  { sellerId, storeId }: Editor,
  itemId: string,
  { photos, ...changes }: ItemChanges,
): Promise<Item> {
  const [before] = await lockItems(tx, storeId, [itemId]);
  if (!before || before.deletedAt) {
    throw notFound('item');
  }
  const after = applyItemChanges(before, changes);
  checkChanges(before, changes, after);
  const photoIds = photos
    ? await photoIdsOf(tx, photos, { sellerId }, 'photos')
    : before.photoIds;
  await saveItems(tx, storeId, [{ ...after, photoIds }]);
  await alertIfFallenLow(tx, before, after);
  return getItem(tx, storeId, itemId);
}

export function changeItem(
  ctx: Context,
  editor: Editor,
  itemId: string,
  changes: ItemChanges,
): Promise<Item> {
  return inTransaction(ctx, tx => {
    const work = (): Promise<Item> => applyChanges(tx, editor, itemId, changes);
    const edit = {
      storeId: editor.storeId,
      key: `${itemId}:${changes.editId}`,
    };
    return changes.editId ? once(tx, edit, work) : work();
  });
}

async function hasOpenOrders(
  tx: Tx,
  storeId: string,
  itemId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from orders join order_lines on order_id = orders.id
    where orders.store_id = ${storeId} and item_id = ${itemId}
      and ${isOpenOrder}
    limit 1
  `.execute(tx.db);
  return rows.length > 0;
}

/** Deletes an item, or only hides it while it has open orders. */
export function removeItem(
  ctx: Context,
  storeId: string,
  itemId: string,
): Promise<ItemRemoval> {
  return inTransaction(ctx, async tx => {
    const [item] = await lockItems(tx, storeId, [itemId]);
    if (!item) {
      throw notFound('item');
    }
    if (item.deletedAt) {
      return { hidden: null };
    }
    const kept = await hasOpenOrders(tx, storeId, itemId);
    await saveItems(tx, storeId, [
      { ...item, active: false, deletedAt: kept ? null : tx.now },
    ]);
    return { hidden: kept ? await getItem(tx, storeId, itemId) : null };
  });
}
