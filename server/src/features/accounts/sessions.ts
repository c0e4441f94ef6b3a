import { DAY_MS, later, type Handshake } from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';
import type { SignedInSeller } from '../../http/caller';
import { signInFirst } from '../../http/refusal';
import { rooms } from '../../realtime';
import { keyedHash, newToken } from '../../secrets';

// Over a year, since some sellers trade in one season only.
const IDLE_LIMIT_MS = 400 * DAY_MS;

function hashOf(ctx: Context, token: string): string {
  return keyedHash(ctx.settings.secret, 'session', token);
}

export async function startSession(
  ctx: Context,
  sellerId: string,
): Promise<string> {
  const token = newToken();
  await ctx.db
    .insertInto('sessions')
    .values({
      sellerId,
      tokenHash: hashOf(ctx, token),
      lastUsedAt: ctx.clock.now(),
    })
    .execute();
  return token;
}

/** One read. Its use is written down at most once a day. */
async function resumeSession(
  ctx: Context,
  token: string,
): Promise<SignedInSeller | null> {
  const now = ctx.clock.now();
  const session = await ctx.db
    .selectFrom('sessions')
    .leftJoin('stores', 'stores.sellerId', 'sessions.sellerId')
    .select([
      'sessions.sellerId as id',
      'sessions.id as sessionId',
      'stores.id as storeId',
      'sessions.lastUsedAt',
    ])
    .where('sessions.tokenHash', '=', hashOf(ctx, token))
    .executeTakeFirst();
  if (!session || later(session.lastUsedAt, IDLE_LIMIT_MS) <= now) {
    return null;
  }
  const { lastUsedAt, ...seller } = session;
  if (later(lastUsedAt, DAY_MS) <= now) {
    await ctx.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', seller.sessionId)
      .execute();
  }
  return seller;
}

export async function requireSeller(
  ctx: Context,
  request: FastifyRequest,
): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  request.seller = token?.[1] ? await resumeSession(ctx, token[1]) : null;
  if (!request.seller) {
    throw signInFirst();
  }
}

export async function sellerRooms(
  ctx: Context,
  { token }: Handshake,
): Promise<string[]> {
  const seller = token ? await resumeSession(ctx, token) : null;
  if (!seller) {
    return [];
  }
  const own = rooms.session(seller.sessionId);
  return seller.storeId ? [own, rooms.store(seller.storeId)] : [own];
}

/** Lets sockets that connected before the store existed hear about it. */
export async function joinStoreRoom(
  ctx: Context,
  sellerId: string,
  storeId: string,
): Promise<void> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where('sellerId', '=', sellerId)
    .execute();
  for (const { id } of sessions) {
    ctx.sockets.in(rooms.session(id)).socketsJoin(rooms.store(storeId));
  }
}

function dropSockets(ctx: Context, sessions: { id: string }[]): void {
  for (const { id } of sessions) {
    ctx.sockets.in(rooms.session(id)).disconnectSockets(true);
  }
}

export async function endSession(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', id).execute();
  dropSockets(ctx, [{ id }]);
}

export async function endSessionsOf(tx: Tx, sellerId: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('sellerId', '=', sellerId)
    .returning('id')
    .execute();
  tx.afterCommit(() => dropSockets(tx, ended));
}

export async function endIdleSessions(ctx: Context): Promise<number> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', later(ctx.clock.now(), -IDLE_LIMIT_MS))
    .returning('id')
    .execute();
  dropSockets(ctx, ended);
  return ended.length;
}
