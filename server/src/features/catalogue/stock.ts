import { LOW_STOCK, nameWithOption, settleItem } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import { alertSeller } from '../notices';
import type { ItemRecord } from './records';
import { saveItems } from './saving';

export interface StockMove {
  itemId: string;
  optionId: string | null;
  delta: number;
}

interface Count {
  optionId: string | null;
  name: string;
  stock: number;
}

/** What an item counts: each option, or else itself. A service counts nothing. */
export function countsOf({ name, stock, options }: ItemRecord): Count[] {
  if (options.length === 0) {
    return stock === null ? [] : [{ optionId: null, name, stock }];
  }
  return options.map(option => ({
    optionId: option.id,
    name: nameWithOption(name, option.name),
    stock: option.stock,
  }));
}

/** Tells the seller once when a count falls low, and again when it runs out. */
export async function alertIfFallenLow(
  tx: Tx,
  before: ItemRecord,
  after: ItemRecord,
): Promise<void> {
  const earlier = countsOf(before);
  for (const { optionId, name, stock } of countsOf(after)) {
    const was = earlier.find(count => count.optionId === optionId)?.stock ?? 0;
    const fell = [LOW_STOCK, 0].some(mark => was > mark && stock <= mark);
    if (fell && after.active) {
      await alertSeller(tx, {
        storeId: after.storeId,
        itemId: after.id,
        kind: 'low_stock',
        title: stock > 0 ? 'Low stock' : 'Sold out',
        body: `${name}: ${stock > 0 ? `only ${stock}` : 'none'} left`,
      });
    }
  }
}

function withMove(
  item: ItemRecord,
  { optionId, delta }: StockMove,
): ItemRecord {
  return settleItem({
    ...item,
    stock: (item.stock ?? 0) + (optionId ? 0 : delta),
    options: item.options.map(option =>
      option.id === optionId
        ? { ...option, stock: option.stock + delta }
        : option,
    ),
  });
}

/**
 * Takes or returns units. A move for something no longer counted, such as a
 * removed option, does nothing; the database refuses a count below 0.
 */
export async function moveStock(
  tx: Tx,
  storeId: string,
  locked: ItemRecord[],
  moves: StockMove[],
): Promise<void> {
  const moved: ItemRecord[] = [];
  for (const item of locked) {
    const after = moves
      .filter(move => move.itemId === item.id)
      .reduce(withMove, item);
    await alertIfFallenLow(tx, item, after);
    moved.push(after);
  }
  await saveItems(tx, storeId, moved);
}
