import type { ItemOption } from '@rumfa/contract';
import { sql, type SelectQueryBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { ItemsTable } from '../../db/tables/catalogue';
import type { Tx } from '../../db/transaction';

const COLUMNS = [
  'id',
  'seq',
  'storeId',
  'name',
  'type',
  'priceKobo',
  'stock',
  'photoIds',
  'description',
  'protectDefault',
  'active',
  'optionLabel',
  'daysToMake',
  'metaSyncedAt',
  'syncState',
  'syncNote',
  'deletedAt',
  'createdAt',
  'updatedAt',
] as const;

type ItemRow = Pick<Selectable<ItemsTable>, (typeof COLUMNS)[number]>;
type ItemSelection = SelectQueryBuilder<Database, 'items', ItemRow>;

export interface ItemRecord extends ItemRow {
  options: ItemOption[];
}

/** The options of the `items` row in scope, in the seller's order. */
export const optionsOfItem = sql<ItemOption[]>`
  coalesce(case when items.option_label is not null then (
    select json_agg(json_build_object(
      'id', o.id, 'name', o.name, 'priceKobo', o.price_kobo, 'stock', o.stock
    ) order by o.position)
    from item_options o where o.item_id = items.id
  ) end, '[]')`;

function selectRows(ctx: Context, storeId: string): ItemSelection {
  return ctx.db
    .selectFrom('items')
    .select(COLUMNS)
    .where('storeId', '=', storeId);
}

export function selectItems(
  ctx: Context,
  storeId: string,
): SelectQueryBuilder<Database, 'items', ItemRecord> {
  return selectRows(ctx, storeId).select(optionsOfItem.as('options'));
}

/** A store's items with these ids, hidden and deleted ones included. */
export function findItems(
  ctx: Context,
  storeId: string,
  itemIds: string[],
): Promise<ItemRecord[]> {
  return selectItems(ctx, storeId)
    .where(sql<boolean>`id = any(${itemIds})`)
    .execute();
}

/** As `findItems`, and nobody else changes them or their options until commit. */
export async function lockItems(
  tx: Tx,
  storeId: string,
  itemIds: string[],
): Promise<ItemRecord[]> {
  const rows = await selectRows(tx, storeId)
    .where(sql<boolean>`id = any(${itemIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  // A statement that waited for its locks sees other tables as they were before.
  return rows.some(row => row.optionLabel !== null)
    ? findItems(tx, storeId, itemIds)
    : rows.map(row => ({ ...row, options: [] }));
}
