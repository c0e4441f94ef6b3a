import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const CHECK_EVERY_MS = 50;

/**
 * Node drops only the connections that are idle at the moment of closing. One
 * that finishes its request later, or never sends one, would hold the process.
 */
export function dropConnectionsAsTheyFinish(app: FastifyInstance): void {
  const open = new Set<Socket>();
  app.server.on('connection', socket => {
    open.add(socket.once('close', () => open.delete(socket)));
  });
  app.addHook('preClose', async () => {
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of open) {
        if (socket.bytesRead === 0) {
          socket.destroy();
        }
      }
    }, CHECK_EVERY_MS).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}
