import {
  MAX_PRICE_KOBO,
  formatNaira,
  repriceItem,
  type Repriced,
  type Repricing,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { invalid, notFound } from '../../http/refusal';
import { once } from './once';
import { lockItems } from './records';
import { saveItems } from './saving';

async function reprice(
  tx: Tx,
  storeId: string,
  { itemIds, percent }: Repricing,
): Promise<Repriced> {
  const chosen = await lockItems(tx, storeId, itemIds);
  if (chosen.length < new Set(itemIds).size) {
    throw notFound('item');
  }
  const items = chosen
    .filter(item => !item.deletedAt)
    .map(item => repriceItem(item, percent));
  const tooDear = items.find(item =>
    [item, ...item.options].some(({ priceKobo }) => priceKobo > MAX_PRICE_KOBO),
  );
  if (tooDear) {
    throw invalid(
      `${tooDear.name} would cost more than ${formatNaira(MAX_PRICE_KOBO)}`,
      'percent',
    );
  }
  await saveItems(tx, storeId, items);
  return { changed: items.length };
}

/** Moves the prices of all the chosen items, or of none. */
export function repriceItems(
  ctx: Context,
  storeId: string,
  repricing: Repricing,
): Promise<Repriced> {
  return inTransaction(ctx, tx =>
    once(tx, { storeId, key: `reprice:${repricing.editId}` }, () =>
      reprice(tx, storeId, repricing),
    ),
  );
}
