import type {
  ItemChanges,
  ItemOption,
  NewItem,
  OptionChange,
} from '@rumfa/contract';
import { shallowEqual } from 'react-redux';

export type ItemFields = Omit<NewItem, 'id'>;

const PLAIN_FIELDS = [
  'name',
  'type',
  'description',
  'photos',
  'protectDefault',
  'active',
  'optionLabel',
  'daysToMake',
] as const;

function optionChange(seen: ItemOption[], option: ItemOption): OptionChange {
  const { stock, ...uncounted } = option;
  const stockSeen = seen.find(({ id }) => id === option.id)?.stock;
  return stock === stockSeen ? uncounted : { ...option, stockSeen };
}

function haveSameOptions(one: ItemFields, other: ItemFields): boolean {
  return (
    one.options.length === other.options.length &&
    one.options.every((option, at) => shallowEqual(option, other.options[at]))
  );
}

/**
 * Only what the seller changed. A count goes with the one they were looking
 * at, so the server can tell when a sale came in between.
 */
export function changesBetween(
  seen: ItemFields,
  typed: ItemFields,
): ItemChanges {
  const changes: ItemChanges = Object.fromEntries(
    PLAIN_FIELDS.filter(field => !shallowEqual(seen[field], typed[field])).map(
      field => [field, typed[field]],
    ),
  );
  if (!haveSameOptions(seen, typed)) {
    changes.options = typed.options.map(option =>
      optionChange(seen.options, option),
    );
  }
  if (typed.options.length > 0) {
    return changes;
  }
  if (typed.priceKobo !== seen.priceKobo) {
    changes.priceKobo = typed.priceKobo;
  }
  if (typed.stock !== null && typed.stock !== seen.stock) {
    changes.stock = typed.stock;
    changes.stockSeen = seen.stock;
  }
  return changes;
}
