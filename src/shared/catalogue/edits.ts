import {
  applyItemChanges,
  itemDefaults,
  type Item,
  type ItemChanges,
  type NewItem,
} from '@rumfa/contract';

/** An item as its seller sees it, whether or not the server has it yet. */
export type SellerItem = NewItem & Pick<Item, 'syncState' | 'syncNote'>;

/**
 * Phones keep edits through app updates, so a field here may be added as
 * optional, but never renamed or given a new meaning.
 */
export interface Edit {
  id: string;
  kind: 'create' | 'change' | 'delete';
  itemId: string;
  itemName: string;
  /** Every field of a new item, and otherwise only those that changed. */
  changes: ItemChanges;
  /** The id of the edit that this one takes back. */
  undoes?: string;
}

export function blankItem(id: string, name = ''): SellerItem {
  return {
    ...itemDefaults,
    id,
    name,
    type: 'product',
    priceKobo: 0,
    photos: [],
    options: [],
    syncState: null,
    syncNote: null,
  };
}

/** The item once the edit is made; null when there is no such item. */
export function applyEdit(
  item: SellerItem | null,
  { kind, itemId, changes }: Edit,
): SellerItem | null {
  if (kind === 'create') {
    return item ?? applyItemChanges(blankItem(itemId), changes);
  }
  return item && kind === 'change' ? applyItemChanges(item, changes) : null;
}
