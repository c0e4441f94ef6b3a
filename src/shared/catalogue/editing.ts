import { createAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../redux/types';
import type { ApiError } from '../services/apiError';
import { isUploaded } from '../services/photoService';
import { newId } from '../utils/newId';
import { changesBetween, type ItemFields } from './changesBetween';
import type { Edit, SellerItem } from './edits';
import { withEdit, withoutRefusal } from './queue';
import type { Refusal } from './refusals';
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

/** Queues an edit with its photos, in place of the refusal that it fixes. */
function enqueue(edit: Edit, fixed?: Refusal): AppThunk<Promise<void>> {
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
          withEdit(withoutRefusal(queue, fixed), { ...edit, changes }),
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

export function discardRefusal(refusal?: Refusal): AppThunk<Promise<void>> {
  return async dispatch => {
    if (refusal) {
      await dispatch(
        changeQueue(queue => withoutRefusal(queue, refusal)),
      ).catch(() => Promise.reject(NOT_STORED));
    }
  };
}

export function addItem(
  typed: ItemFields,
  fixed?: Refusal,
): AppThunk<Promise<void>> {
  const item = { id: newId(), name: typed.name };
  return enqueue(editOf('create', item, typed), fixed);
}

/** `seen` is the item as it was when the seller began typing. */
export function changeItem(
  seen: SellerItem,
  typed: ItemFields,
  fixed?: Refusal,
): AppThunk<Promise<void>> {
  const changes = changesBetween(seen, typed);
  return Object.keys(changes).length > 0
    ? enqueue(editOf('change', seen, changes), fixed)
    : discardRefusal(fixed);
}

export function deleteItem(
  item: SellerItem,
  fixed?: Refusal,
): AppThunk<Promise<void>> {
  return enqueue(editOf('delete', item), fixed);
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
