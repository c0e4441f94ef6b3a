import { createAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../redux/types';
import type { ApiError } from '../services/apiError';
import { isUploaded } from '../services/photoService';
import { newId } from '../utils/newId';
import { changesBetween, type ItemFields } from './changesBetween';
import type { Edit, SellerItem } from './edits';
import { withEdit, withoutRefusal } from './queue';
import { changeQueue, discardPhotos } from './storage';

export const editQueued = createAction('editQueue/editQueued');

const NOT_STORED: ApiError = {
  status: 0,
  code: 'not_stored',
  message: 'This phone could not save that. Free some space and try again',
};

function editOf(
  kind: Edit['kind'],
  { id, name }: Pick<SellerItem, 'id' | 'name'>,
  changes: Edit['changes'] = {},
): Edit {
  return { id: newId(), kind, itemId: id, itemName: name, changes };
}

/** Queues an edit with its photos, in place of the refusal of `fixedItemId`. */
function enqueue(edit: Edit, fixedItemId?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const picked = edit.changes.photos;
    const photos: string[] = [];
    try {
      for (const uri of picked ?? []) {
        photos.push(isUploaded(uri) ? uri : await device.files.keep(uri));
      }
      const changes = { ...edit.changes, ...(picked && { photos }) };
      await dispatch(
        changeQueue(queue =>
          withEdit(withoutRefusal(queue, fixedItemId), { ...edit, changes }),
        ),
      );
    } catch {
      await dispatch(
        discardPhotos(photos.filter(uri => !picked?.includes(uri))),
      );
      throw NOT_STORED;
    }
    dispatch(editQueued());
  };
}

export function discardRefusal(
  itemId: string | undefined,
): AppThunk<Promise<void>> {
  return changeQueue(queue => withoutRefusal(queue, itemId));
}

/** `refusedItemId` names the refused item that this one is a second try at. */
export function addItem(
  typed: ItemFields,
  refusedItemId?: string,
): AppThunk<Promise<void>> {
  const item = { id: newId(), name: typed.name };
  return enqueue(editOf('create', item, typed), refusedItemId);
}

/** `seen` is the item as it was when the seller began typing. */
export function changeItem(
  seen: SellerItem,
  typed: ItemFields,
): AppThunk<Promise<void>> {
  const changes = changesBetween(seen, typed);
  return Object.keys(changes).length > 0
    ? enqueue(editOf('change', seen, changes), seen.id)
    : discardRefusal(seen.id);
}

export function deleteItem(item: SellerItem): AppThunk<Promise<void>> {
  return enqueue(editOf('delete', item), item.id);
}

/** Gives the edit, for `undoSale`. */
export function sellOne(
  item: SellerItem,
  optionId?: string,
): AppThunk<Promise<Edit>> {
  return async dispatch => {
    const sale = editOf('change', item, { stockDelta: -1, optionId });
    await dispatch(enqueue(sale));
    return sale;
  };
}

export function undoSale(sale: Edit): AppThunk<Promise<void>> {
  const changes = { ...sale.changes, stockDelta: 1 };
  return enqueue({ ...sale, id: newId(), undoes: sale.id, changes });
}
