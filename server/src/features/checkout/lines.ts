import { formatNaira, nameWithOption, type CartLine } from '@rumfa/contract';
import type { LineSnapshot } from '../../db/tables/orders';
import type { Refusal } from '../../http/refusal';
import { hideOrderLinks } from '../../links';
import type { ItemRecord } from '../catalogue';

/** What is being bought, read against the catalogue as it is now. */
export interface Goods {
  lines: LineSnapshot[];
  protected: boolean;
  /** Each thing removed or repriced since the buyer chose it. */
  changes: string[];
}

/** A cart or a pay link. */
export interface Offer {
  payLinkId: string | null;
  itemIds: string[];
  read(items: ItemRecord[]): Goods;
  /** Set when it can be looked at, but no longer ordered. */
  refusal?: Refusal;
}

/** Null when the item no longer has the option that was chosen. */
export function snapshotOf(
  item: ItemRecord,
  { optionId, qty, note }: Pick<CartLine, 'optionId' | 'qty' | 'note'>,
): LineSnapshot | null {
  const option = item.options.find(({ id }) => id === optionId);
  if (optionId && !option) {
    return null;
  }
  return {
    kind: item.type,
    itemId: item.id,
    optionId: option?.id ?? null,
    nameSnapshot: nameWithOption(item.name, option?.name ?? null),
    descriptionSnapshot: item.description,
    photoIds: item.photoIds,
    unitKobo: (option ?? item).priceKobo,
    qty,
    note: note ? hideOrderLinks(note) : null,
  };
}

/** A line that stands for no item. */
export function plainLine(
  kind: Exclude<LineSnapshot['kind'], 'product'>,
  nameSnapshot: string,
  unitKobo: number,
  qty: number,
): LineSnapshot {
  return {
    kind,
    itemId: null,
    optionId: null,
    nameSnapshot,
    descriptionSnapshot: '',
    photoIds: [],
    unitKobo,
    qty,
    note: null,
  };
}

/** Says so when an item has options and none was chosen. */
export function missingChoice(
  item: ItemRecord | undefined,
  optionId: string | null | undefined,
): string | null {
  return item?.optionLabel && !optionId
    ? `Choose the ${item.optionLabel.toLowerCase()} for ${item.name}`
    : null;
}

function readCart(cart: CartLine[], items: ItemRecord[]): Goods {
  const goods: Goods = { lines: [], protected: false, changes: [] };
  for (const chosen of cart) {
    const item = items.find(({ id }) => id === chosen.itemId);
    const line = item?.active && !item.deletedAt && snapshotOf(item, chosen);
    if (!line) {
      const what = chosen.optionId ? 'Your choice of ' : '';
      const name = item ? `${what}${item.name}` : 'An item in your cart';
      goods.changes.push(`${name} is no longer for sale`);
      continue;
    }
    const { unitKoboSeen = line.unitKobo } = chosen;
    if (unitKoboSeen !== line.unitKobo) {
      goods.changes.push(
        `${line.nameSnapshot} was ${formatNaira(
          unitKoboSeen,
        )} and is now ${formatNaira(line.unitKobo)}`,
      );
    }
    goods.lines.push(line);
    goods.protected ||= item.protectDefault;
  }
  return goods;
}

export function offerOfCart(cart: CartLine[]): Offer {
  return {
    payLinkId: null,
    itemIds: cart.map(line => line.itemId),
    read: items => readCart(cart, items),
  };
}
