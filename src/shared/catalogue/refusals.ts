import { applyItemChanges } from '@rumfa/contract';
import { blankItem, type Edit, type SellerItem } from './edits';

/** An item's edits that left the queue unsaved, kept until fixed or discarded. */
export interface Refusal {
  itemId: string;
  itemName: string;
  message: string;
  field?: string;
  edits: Edit[];
}

const COUNT_FIELDS = ['type', 'stock', 'options'];

function subjectsOf({ changes }: Edit): string[] {
  return Object.keys(changes).map(field =>
    COUNT_FIELDS.includes(field) ? 'counts' : field,
  );
}

function buildsOn(later: Edit, earlier: Edit): boolean {
  if (earlier.kind === 'create' || later.undoes === earlier.id) {
    return true;
  }
  // A sale at the stall happened, whatever became of the edits before it.
  return (
    later.changes.stockDelta === undefined &&
    subjectsOf(later).some(subject => subjectsOf(earlier).includes(subject))
  );
}

/**
 * The refused edit with the later ones that assumed it was saved. Sent alone,
 * a second count could match the server's by chance and undo a sale.
 */
export function withDependants(refused: Edit, later: Edit[]): Edit[] {
  return later.reduce(
    (fallen, edit) =>
      fallen.some(earlier => buildsOn(edit, earlier))
        ? [...fallen, edit]
        : fallen,
    [refused],
  );
}

/** What the seller typed, over the item as it is now. */
export function typedIn(refusal: Refusal, item?: SellerItem): SellerItem {
  return refusal.edits.reduce(
    (typed, { changes }) => applyItemChanges(typed, changes),
    item ?? blankItem(refusal.itemId, refusal.itemName),
  );
}
