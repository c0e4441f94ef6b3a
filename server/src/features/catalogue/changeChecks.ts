import { STOCK_HINT, stockSchema, type ItemChanges } from '@rumfa/contract';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { ItemRecord } from './records';
import { countsOf } from './stock';

const SEEN_HINT = 'Send the count you were looking at with the new count';

function stockChanged(name: string, stock: number, field: string): Refusal {
  return conflict(
    'stock_changed',
    `${name} now has ${stock} in stock. Check the count and save again`,
    field,
  );
}

function checkOptionCounts(before: ItemRecord, changes: ItemChanges): void {
  const counts = countsOf(before);
  changes.options?.forEach(({ id, stock, stockSeen }, index) => {
    const field = `options.${index}.stock`;
    const count = counts.find(({ optionId }) => optionId === id);
    if (!count && stock === undefined) {
      throw invalid(STOCK_HINT, field);
    }
    if (count && stock !== undefined && count.stock !== (stockSeen ?? stock)) {
      throw stockSeen === undefined
        ? invalid(SEEN_HINT, `${field}Seen`)
        : stockChanged(count.name, count.stock, field);
    }
  });
}

function checkNothingDerivedIsSet(
  after: ItemRecord,
  changes: ItemChanges,
): void {
  const field = (['priceKobo', 'stock'] as const).find(
    derived => (changes[derived] ?? after[derived]) !== after[derived],
  );
  if (field && !changes.options) {
    throw conflict(
      'has_options',
      `${after.name} has options. Set the price and stock of each one`,
      field,
    );
  }
}

function checkOwnCount(
  before: ItemRecord,
  { stock, stockSeen }: ItemChanges,
): void {
  if (stock === null || (stock ?? before.stock) === null) {
    throw invalid(STOCK_HINT, 'stock');
  }
  if (
    stock !== undefined &&
    before.stock !== null &&
    before.stock !== stockSeen
  ) {
    throw stockSeen === undefined
      ? invalid(SEEN_HINT, 'stockSeen')
      : stockChanged(before.name, before.stock, 'stock');
  }
}

function checkDelta(
  before: ItemRecord,
  changes: ItemChanges,
  delta: number,
): void {
  if (changes.stock !== undefined) {
    throw invalid('Send a new count or a change to it, not both', 'stockDelta');
  }
  const count = countsOf(before).find(
    ({ optionId }) => optionId === (changes.optionId ?? null),
  );
  if (!count) {
    throw conflict(
      'options_changed',
      `The options of ${before.name} have changed. Open it to set the count`,
      'optionId',
    );
  }
  if (count.stock + delta < 0) {
    throw conflict('stock_changed', `Only ${count.stock} left`, 'stock');
  }
  const problem = stockSchema.safeParse(count.stock + delta).error?.issues[0];
  if (problem) {
    throw invalid(problem.message, 'stock');
  }
}

/** Refuses changes that would undo a sale, or that the item has no place for. */
export function checkChanges(
  before: ItemRecord,
  changes: ItemChanges,
  after: ItemRecord,
): void {
  if (after.type === 'service') {
    if (!changes.type && (changes.stock || changes.stockDelta)) {
      throw invalid(`${after.name} is a service, so it has no stock`, 'stock');
    }
    return;
  }
  if (changes.stockDelta !== undefined) {
    checkDelta(before, changes, changes.stockDelta);
  }
  if (after.options.length > 0) {
    checkNothingDerivedIsSet(after, changes);
    checkOptionCounts(before, changes);
  } else {
    checkOwnCount(before, changes);
  }
}
