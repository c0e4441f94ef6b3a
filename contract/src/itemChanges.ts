import type { ItemChanges, ItemOption, ShopItem } from './items';
import { shareOf } from './money';

type ItemTerms = Pick<
  ShopItem,
  'type' | 'priceKobo' | 'stock' | 'optionLabel' | 'options' | 'daysToMake'
>;

/** Works out the fields that follow from an item's type and options. */
export function settleItem<Terms extends ItemTerms>(item: Terms): Terms {
  if (item.type === 'service') {
    return {
      ...item,
      stock: null,
      optionLabel: null,
      options: [],
      daysToMake: null,
    };
  }
  if (item.options.length === 0) {
    return { ...item, stock: item.stock ?? 0, optionLabel: null };
  }
  return {
    ...item,
    optionLabel: item.optionLabel ?? 'Option',
    priceKobo: Math.min(...item.options.map(option => option.priceKobo)),
    stock: item.options.reduce((sum, option) => sum + option.stock, 0),
  };
}

/**
 * The item once the changes are made. The server first refuses changes that no
 * longer fit; the phone shows this result while an edit waits to be sent.
 */
export function applyItemChanges<Terms extends ItemTerms>(
  item: Terms,
  changes: ItemChanges,
): Terms {
  const { stockDelta = 0, optionId } = changes;
  const moved = (stock: number, counted: string | undefined): number =>
    counted === optionId ? Math.max(0, stock + stockDelta) : stock;
  const stockOf = (id: string): number =>
    item.options.find(option => option.id === id)?.stock ?? 0;
  const fields = Object.entries(changes).filter(
    ([field, value]) => field in item && value !== undefined,
  );
  return settleItem({
    ...item,
    ...Object.fromEntries(fields),
    stock: moved(changes.stock ?? item.stock ?? 0, undefined),
    options: (changes.options ?? item.options).map(
      ({ id, name, priceKobo, stock }): ItemOption => ({
        id,
        name,
        priceKobo,
        stock: moved(stock ?? stockOf(id), id),
      }),
    ),
  });
}

/** The item with every price moved by a percentage, to the nearest kobo. */
export function repriceItem<Terms extends ItemTerms>(
  item: Terms,
  percent: number,
): Terms {
  const basisPoints = 10_000 + Math.round(percent * 100);
  const repriced = <Priced extends { priceKobo: number }>(
    priced: Priced,
  ): Priced => ({
    ...priced,
    priceKobo: Math.max(1, shareOf(priced.priceKobo, basisPoints)),
  });
  return settleItem({ ...repriced(item), options: item.options.map(repriced) });
}
