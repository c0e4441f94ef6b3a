import { hash } from 'node:crypto';
import type { Channel } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';

interface Place {
  storeId: string;
  channel: Channel;
}

/** A short value that differs whenever what would be sent differs. */
export function markOf(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}

export async function listedIds(
  ctx: Context,
  { storeId, channel }: Place,
): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('channelListings')
    .select('id')
    .where(eb => eb.and({ storeId, channel }))
    .execute();
  return rows.map(row => row.id);
}

/** Call it before the push, which may take effect even if it seems to fail. */
export async function noteListed(
  ctx: Context,
  { storeId, channel }: Place,
  ids: string[],
): Promise<void> {
  await sql`
    insert into channel_listings (store_id, channel, id)
    select ${storeId}, ${channel}, unnest(${ids}::text[])
    on conflict do nothing`.execute(ctx.db);
}

export async function noteRemoved(
  ctx: Context,
  { storeId, channel }: Place,
  ids: string[],
): Promise<void> {
  await ctx.db
    .deleteFrom('channelListings')
    .where(eb => eb.and({ storeId, channel }))
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

/** True while a linked channel may still hold some of the store's items. */
export async function isStillListed(
  ctx: Context,
  storeId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select 1 from channel_links join channel_listings using (store_id, channel)
    where store_id = ${storeId} and state = 'linked' limit 1`.execute(ctx.db);
  return rows.length > 0;
}
