import { nameWithOption, type Item } from '@rumfa/contract';

export interface StockLine {
  key: string;
  itemId: string;
  name: string;
  photo?: string;
  stock: number;
  hidden: boolean;
}

type Counted = Pick<
  Item,
  'id' | 'name' | 'photos' | 'stock' | 'options' | 'active'
>;

function linesOf({
  id,
  name,
  photos,
  stock,
  options,
  active,
}: Counted): StockLine[] {
  const common = { itemId: id, photo: photos[0], hidden: !active };
  if (options.length > 0) {
    return options.map(option => ({
      ...common,
      key: id + option.id,
      name: nameWithOption(name, option.name),
      stock: option.stock,
    }));
  }
  return stock === null ? [] : [{ ...common, key: id, name, stock }];
}

/** A line for each product or option, the scarcest first and hidden items last. */
export function stockList(items: readonly Counted[]): StockLine[] {
  return items
    .flatMap(linesOf)
    .sort((a, b) => Number(a.hidden) - Number(b.hidden) || a.stock - b.stock);
}
