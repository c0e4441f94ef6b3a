import { DAY_MS, insightWindows, lagosDay, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';

const STORES_AT_ONCE = 200;
const KEPT_MS = Math.max(...insightWindows) * DAY_MS;

/** Hands what viewers looked at before ordering to their phone numbers. */
async function mergeNewBuyers(tx: Tx, storeIds: string[]): Promise<void> {
  await sql`
    with buyers as (
      update known_viewers set merged = true
      where store_id = any(${storeIds}) and not merged
      returning *
    ), anonymous as (
      delete from item_interest seen using buyers
      where seen.store_id = buyers.store_id and seen.buyer_key = buyers.viewer_key
      returning seen.store_id, item_id, buyers.buyer_key, last_day, earlier_day
    )
    insert into view_events
    select store_id, item_id, buyer_key, day::timestamp at time zone 'Africa/Lagos'
    from anonymous, unnest(array[last_day, earlier_day]) day
    where day is not null
  `.execute(tx.db);
}

async function countEvents(tx: Tx, storeIds: string[]): Promise<void> {
  await sql`
    with events as (
      delete from view_events seen where store_id = any(${storeIds})
      returning store_id, item_id, lagos_day(at) as day, coalesce((
        select buyer_key from known_viewers
        where store_id = seen.store_id and viewer_key = seen.buyer_key
      ), buyer_key) as buyer_key
    ), visited as (
      insert into visited_stores select distinct store_id from events
      on conflict do nothing
    )
    insert into item_interest as known
    select store_id, buyer_key, item_id, max(day),
      (array_agg(distinct day order by day desc))[2]
    from events group by store_id, buyer_key, item_id
    on conflict (store_id, buyer_key, item_id) do update set
      last_day = greatest(known.last_day, excluded.last_day),
      earlier_day = greatest(
        known.earlier_day,
        excluded.earlier_day,
        case when known.last_day <> excluded.last_day
          then least(known.last_day, excluded.last_day) end
      )
  `.execute(tx.db);
}

/** Brings `item_interest` up to date with the stores' views and orders. */
export function countInterest(ctx: Context, storeIds: string[]): Promise<void> {
  return inTransaction(ctx, async tx => {
    await sql`
      select pg_advisory_xact_lock(hashtext('interest'), hashtext(id))
      from unnest(${storeIds.toSorted()}::text[]) id
    `.execute(tx.db);
    await mergeNewBuyers(tx, storeIds);
    await countEvents(tx, storeIds);
  });
}

export async function countWaitingInterest(ctx: Context): Promise<number> {
  const waiting = await ctx.db
    .selectFrom('viewEvents')
    .select('storeId')
    .distinct()
    .limit(STORES_AT_ONCE)
    .execute();
  if (waiting.length > 0) {
    await countInterest(
      ctx,
      waiting.map(store => store.storeId),
    );
  }
  // Views never stop coming, so only a full batch asks for another run.
  return waiting.length === STORES_AT_ONCE ? waiting.length : 0;
}

/** Drops what no window reaches back to. */
export async function forgetOldDays(ctx: Context): Promise<number> {
  const oldest = lagosDay(later(ctx.clock.now(), -KEPT_MS));
  await ctx.db
    .deleteFrom('itemInterest')
    .where('lastDay', '<', oldest)
    .execute();
  await ctx.db.deleteFrom('itemSales').where('day', '<', oldest).execute();
  return 0;
}
