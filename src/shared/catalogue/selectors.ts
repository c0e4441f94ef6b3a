import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectCache } from '../redux/slices/catalogue';
import { selectAnswers, selectEdits } from '../redux/slices/editQueue';
import type { RootState } from '../redux/types';
import { changesBetween } from './changesBetween';
import { applyEdit, type SellerItem } from './edits';

// The same item comes back each time, so its row is not drawn again.
const applyEditOnce = weakMapMemoize(applyEdit);

function looksLike(item: SellerItem, other?: SellerItem): boolean {
  return (
    item === other ||
    (item.id === other?.id &&
      item.syncState === other.syncState &&
      item.syncNote === other.syncNote &&
      Object.keys(changesBetween(item, other)).length === 0)
  );
}

/** An accepted edit was already showing, so a long replay need redraw nothing. */
function lookAlike(items?: SellerItem[], others?: SellerItem[]): boolean {
  return (
    items?.length === others?.length &&
    (items ?? []).every((item, at) => looksLike(item, others?.[at]))
  );
}

/**
 * The seller's items, newest first, with unsent edits made. Undefined until the
 * phone has heard of any.
 */
export const selectItems = createSelector(
  [selectCache, selectAnswers, selectEdits],
  (cache, answers, edits): SellerItem[] | undefined => {
    const byId = new Map<string, SellerItem | null>();
    cache?.items.forEach(item => byId.set(item.id, item));
    const cached = byId.size;
    answers.forEach(({ itemId, item }) => byId.set(itemId, item));
    for (const edit of edits) {
      byId.set(edit.itemId, applyEditOnce(byId.get(edit.itemId) ?? null, edit));
    }
    const all = [...byId.values()];
    const items = [
      ...all.slice(cached).reverse(),
      ...all.slice(0, cached),
    ].filter(item => item !== null);
    return cache || items.length > 0 ? items : undefined;
  },
  { memoizeOptions: { resultEqualityCheck: lookAlike } },
);

export function selectItem(
  state: RootState,
  itemId: string | undefined,
): SellerItem | undefined {
  return selectItems(state)?.find(({ id }) => id === itemId);
}

export function selectIsWaiting(state: RootState, itemId: string): boolean {
  return selectEdits(state).some(edit => edit.itemId === itemId);
}

/** The items that buyers can see: not hidden, and known to the server. */
export const selectItemsOnSale = createSelector(
  [selectItems, selectEdits],
  (items, edits) => {
    const unsent = new Set(
      edits.filter(({ kind }) => kind === 'create').map(({ itemId }) => itemId),
    );
    return items?.filter(({ id, active }) => active && !unsent.has(id));
  },
);
