import type { Server as HttpServer } from 'node:http';
import { handshakeSchema, type ServerEvents } from '@rumfa/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { Server, type Socket } from 'socket.io';
import type { Context } from './context';
import type { RelayPools } from './db/connection';
import type { Feature } from './feature';
import { countUse } from './http/rateLimits';
import { Refusal } from './http/refusal';

/** Clients only listen: everything they do goes through HTTP. */
export type Sockets = Server<Record<string, never>, ServerEvents>;

export const rooms = {
  session: (id: string): string => `session:${id}`,
  store: (id: string): string => `store:${id}`,
  order: (id: string): string => `order:${id}`,
  conversation: (id: string): string => `conversation:${id}`,
  /** Every buyer who has a chat with the store open. */
  storeChats: (id: string): string => `storeChats:${id}`,
};

/** Keeps queries in order without making each wait for the reply to the last. */
function inOnePipeline(
  pool: Pool,
): (text: string, values?: unknown[]) => Promise<unknown> {
  let connecting: Promise<PoolClient>;
  let underWay = 0;
  return async (text, values) => {
    if (underWay++ === 0) {
      connecting = pool.connect();
    }
    let client: PoolClient | undefined;
    try {
      client = await connecting;
      return await client.query(text, values);
    } finally {
      if (--underWay === 0) {
        client?.release();
      }
    }
  };
}

export function openSockets(
  http: HttpServer,
  { listening, publishing }: RelayPools,
  log: FastifyBaseLogger,
): Sockets {
  // The adapter connects in order to listen, and queries in order to publish.
  const pool = {
    connect: listening.connect.bind(listening),
    query: inOnePipeline(publishing),
  } as Pool;
  const sockets: Sockets = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, {
      errorHandler: err => log.warn({ err }, 'socket relay failed'),
    }),
  });
  listening.on('connect', listener => {
    // The adapter never gives a lost connection back.
    listener.once('end', () => listener.release(true));
    // Events were missed while nothing listened. Clients catch up on reconnecting.
    sockets.of('/').sockets.forEach(socket => socket.conn.close());
  });
  return sockets;
}

/** Sockets bypass Fastify, and so its reading of the proxies' header. */
function ipOf(
  { address, headers }: Socket['handshake'],
  proxyHops: number,
): string {
  const forwarded = String(headers['x-forwarded-for'] ?? '').match(/[^\s,]+/g);
  const [ip = address] = [...(forwarded ?? []), address].slice(-1 - proxyHops);
  return ip;
}

/** Puts each socket in the rooms its handshake earns, or turns it away. */
export function admitSockets(ctx: Context, features: Feature[]): void {
  ctx.sockets.use(async (socket, next) => {
    try {
      const ip = ipOf(socket.handshake, ctx.settings.proxyHops);
      await countUse(ctx, 'socketsPerIp', ip);
      const proof = handshakeSchema.safeParse(socket.handshake.auth).data ?? {};
      const earned = await Promise.all(
        features.map(feature => feature.rooms?.(ctx, proof) ?? []),
      );
      const names = earned.flat();
      await socket.join(names);
      next(names.length > 0 ? undefined : new Error('unauthorized'));
    } catch (err) {
      if (!(err instanceof Refusal)) {
        ctx.log.error({ err }, 'socket handshake failed');
      }
      next(new Error('unavailable'));
    }
  });
}
