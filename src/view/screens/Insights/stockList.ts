import { nameWithOption, type Item } from '@rumfa/contract';

export interface StockLine {
  key: string;
  item: Counted;
  name: string;
  stock: number;
}

type Counted = Pick<
  Item,
  'id' | 'name' | 'stock' | 'options' | 'active' | 'photos'
>;

function linesOf(item: Counted): StockLine[] {
  const { id, name, stock, options } = item;
  if (options.length > 0) {
    return options.map(option => ({
      key: id + option.id,
      item,
      name: nameWithOption(name, option.name),
      stock: option.stock,
    }));
  }
  return stock === null ? [] : [{ key: id, item, name, stock }];
}

/** A line for each product or option, the scarcest first and hidden items last. */
export function stockList(items: readonly Counted[]): StockLine[] {
  return [true, false].flatMap(onSale =>
    items
      .filter(item => item.active === onSale)
      .flatMap(linesOf)
      .sort((a, b) => a.stock - b.stock),
  );
}
