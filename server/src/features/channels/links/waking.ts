import type { Channel } from '@rumfa/contract';
import { sql, type UpdateObject } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/tables';
import type { Tx } from '../../../db/transaction';
import { notLinked } from '../gateways';

/** Changes a store's working links, or the one named, and says if it had any. */
export async function changeLinked(
  ctx: Context,
  links: { storeId: string; channel?: Channel },
  changes: UpdateObject<Database, 'channelLinks'>,
): Promise<boolean> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('channelLinks')
    .set(changes)
    .where(eb => eb.and({ ...links, state: 'linked' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Asks for a turn on each linked channel, once any pause is over. */
export async function wakeLinks(ctx: Context, storeId: string): Promise<void> {
  const dueAt = sql<Date>`least(due_at, ${ctx.clock.now()})`;
  await changeLinked(ctx, { storeId }, { dueAt, woken: true });
}

/** Asks for a turn for a seller who is waiting, ending a failure's pause. */
export async function hurryLink(
  tx: Tx,
  storeId: string,
  channel: Channel,
): Promise<void> {
  const hurried = {
    dueAt: tx.now,
    woken: true,
    failure: null,
    pausedUntil: sql<Date>`case when failure is null then paused_until else ${tx.now} end`,
  };
  if (!(await changeLinked(tx, { storeId, channel }, hurried))) {
    throw notLinked(channel);
  }
}
