import type { SyncState } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import type { Tx } from '../../../db/transaction';
import { outageNote } from '../failureNotes';

export interface ItemState {
  state: SyncState | null;
  note: string | null;
}

/** Items that an outage failed are sent again without the seller asking. */
export const isUnsent = sql<boolean>`
  sync_state in ('waiting', 'failed')
  and (sync_state = 'waiting' or sync_note = ${outageNote('meta')})`;

export async function unsentItemIds(
  ctx: Context,
  storeId: string,
  limit: number,
): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('items')
    .select('id')
    .where('storeId', '=', storeId)
    .where(isUnsent)
    .orderBy('updatedAt')
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

export async function markItems(
  tx: Tx,
  storeId: string,
  which: RawBuilder<unknown>,
  state: SyncState | null,
  note: string | null = null,
): Promise<void> {
  await sql`
    update items set sync_state = ${state}, sync_note = ${note}
    where id = any(array(
      select id from items
      where store_id = ${storeId} and (${which})
        and (sync_state, sync_note) is distinct from (${state}::text, ${note}::text)
      order by id for no key update
    ))`.execute(tx.db);
}

/** The items must be locked. */
export async function saveItemStates(
  tx: Tx,
  states: (ItemState & { id: string })[],
): Promise<void> {
  await sql`
    update items set
      sync_state = settled.state,
      sync_note = settled.note,
      meta_synced_at = case settled.state
        when 'synced' then ${tx.now}::timestamptz
        when 'failed' then meta_synced_at
      end
    from json_to_recordset(${JSON.stringify(states)})
      as settled (id uuid, state text, note text)
    where items.id = settled.id`.execute(tx.db);
}
