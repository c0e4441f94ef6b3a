import { randomUUID } from 'node:crypto';
import { MINUTE_MS, later, type Channel } from '@rumfa/contract';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';

const LEASE_MS = 5 * MINUTE_MS;

/** Meta takes about eight batches a minute, and Google ten edits. */
export const PUSH_GAP_MS = 15_000;

/** One process's sole right to work on one store's link, for a while. */
export interface Turn {
  ctx: Context;
  storeId: string;
  channel: Channel;
  leaseId: string;
  state: string;
  sealedToken: string;
  expiresAt: Date | null;
  /** How many turns in a row have failed. */
  attempts: number;
}

export interface TurnEnd {
  /** Null when there is nothing to do until something changes. */
  dueAt: Date | null;
  /** Not even a change starts a turn before this. */
  pausedUntil?: Date;
  attempts?: number;
  failure?: string;
}

export class LeaseLost extends Error {}

export function restUntil(time: Date): TurnEnd {
  return { dueAt: time, pausedUntil: time };
}

export async function claimTurn(
  ctx: Context,
  channel: Channel,
): Promise<Turn | undefined> {
  const now = ctx.clock.now();
  const leaseId = randomUUID();
  const longestDue = ctx.db
    .selectFrom('channelLinks')
    .select('storeId')
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .where('pausedUntil', '<=', now)
    .where('leasedUntil', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const link = await ctx.db
    .updateTable('channelLinks')
    .set({ leaseId, leasedUntil: later(now, LEASE_MS), woken: false })
    .where('channel', '=', channel)
    .where('storeId', '=', longestDue)
    .returning(['storeId', 'state', 'sealedToken', 'expiresAt', 'attempts'])
    .$narrowType<{ sealedToken: NotNull }>()
    .executeTakeFirst();
  return link && { ...link, ctx, channel, leaseId };
}

/** Saves progress and renews the lease, unless the link has changed hands. */
export function duringTurn(
  { ctx, storeId, channel, leaseId }: Turn,
  save: (tx: Tx) => Promise<unknown>,
): Promise<void> {
  return inTransaction(ctx, async tx => {
    await tx.db
      .updateTable('channelLinks')
      .set({ leasedUntil: later(tx.now, LEASE_MS) })
      .where(eb => eb.and({ storeId, channel, leaseId }))
      .returning('leaseId')
      .executeTakeFirstOrThrow(() => new LeaseLost());
    await save(tx);
  });
}

export async function endTurn(
  { ctx, storeId, channel, leaseId }: Turn,
  end: TurnEnd,
): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db
    .updateTable('channelLinks')
    .set({
      dueAt: sql`case when woken then ${now}::timestamptz else ${end.dueAt} end`,
      pausedUntil: end.pausedUntil ?? now,
      attempts: end.attempts ?? 0,
      failure: end.failure ?? null,
      leaseId: null,
      leasedUntil: now,
    })
    .where(eb => eb.and({ storeId, channel, leaseId }))
    .execute();
}
