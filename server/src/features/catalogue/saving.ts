import { sql } from 'kysely';
import type { Job } from '../../db/jobs';
import type { Tx } from '../../db/transaction';
import type { ItemRecord } from './records';
import { searchTextOf } from './search';

export const catalogueChanged: Job<{ storeId: string }> = {
  name: 'catalogue_changed',
  keyOf: ({ storeId }) => storeId,
};

/** The part of an item that its seller decides. */
export type ItemDraft = Omit<
  ItemRecord,
  | 'seq'
  | 'storeId'
  | 'metaSyncedAt'
  | 'syncState'
  | 'syncNote'
  | 'createdAt'
  | 'updatedAt'
>;

function itemRowOf(item: ItemDraft): object {
  const search = searchTextOf(item);
  return {
    id: item.id,
    name: item.name,
    type: item.type,
    price_kobo: item.priceKobo,
    stock: item.stock,
    photo_ids: item.photoIds,
    description: item.description,
    protect_default: item.protectDefault,
    active: item.active,
    option_label: item.optionLabel,
    days_to_make: item.daysToMake,
    deleted_at: item.deletedAt,
    search_title: search.title,
    search_words: search.words,
  };
}

function optionRowsOf(item: ItemDraft): object[] {
  return item.options.map(({ priceKobo, ...option }, position) => ({
    ...option,
    item_id: item.id,
    position,
    price_kobo: priceKobo,
  }));
}

const BATCH_SIZE = 500;
const DRAFTED = `name, type, price_kobo, stock, photo_ids, description,
  protect_default, active, option_label, days_to_make, deleted_at,
  search_title, search_words`;
const drafted = sql.raw(DRAFTED);
const draftedValues = sql.raw(DRAFTED.replace(/\w+/g, 'excluded.$&'));

async function saveBatch(
  tx: Tx,
  storeId: string,
  items: ItemDraft[],
): Promise<void> {
  const itemRows = JSON.stringify(items.map(itemRowOf));
  const optionRows = JSON.stringify(items.flatMap(optionRowsOf));
  const { rows } = await sql<{ linked: boolean }>`
    with store as (
      select meta_linked, google_profile_status from stores where id = ${storeId}
    ), saved as (
      insert into items (id, ${drafted}, store_id, sync_state, created_at, updated_at)
      select id, ${drafted}, ${storeId},
        (select 'waiting' from store where meta_linked), ${tx.now}, ${tx.now}
      from json_populate_recordset(null::items, ${itemRows})
      on conflict (id) do update
      set (${drafted}, sync_state, sync_note, updated_at) =
        (${draftedValues}, excluded.sync_state, null, excluded.updated_at)
    ), offered as (
      select * from json_populate_recordset(null::item_options, ${optionRows})
    ), withdrawn as (
      delete from item_options
      where item_id = any(${items.map(item => item.id)})
        and (item_id::text || id) not in (select item_id::text || id from offered)
    ), kept as (
      insert into item_options select * from offered
      on conflict (item_id, id) do update
      set (position, name, price_kobo, stock) =
        (excluded.position, excluded.name, excluded.price_kobo, excluded.stock)
    )
    select meta_linked or google_profile_status <> 'none' as linked from store
  `.execute(tx.db);
  if (rows[0]?.linked) {
    tx.enqueue(catalogueChanged, { storeId });
  }
}

/**
 * Writes settled items, new or locked, with their options, and tells the
 * store's linked channels. Every change that a seller or a sale makes ends here.
 */
export async function saveItems(
  tx: Tx,
  storeId: string,
  items: ItemDraft[],
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await saveBatch(tx, storeId, items.slice(start, start + BATCH_SIZE));
  }
}
