import { afterAll } from 'vitest';
import { dropDatabase } from '../../dev/server/database';
import {
  startDevServer,
  type DevServerOptions,
} from '../../dev/server/devServer';
import { newTestDatabaseUrl } from './database';
import { marketAt } from './market';

/** The real server on a new database, which closing it drops. */
export async function openTestServer(options: Partial<DevServerOptions> = {}) {
  const databaseUrl = newTestDatabaseUrl();
  const server = await startDevServer({
    databaseUrl,
    port: 0,
    rateLimits: {},
    logLevel: 'error',
    ...options,
  }).catch(async error => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  async function close() {
    await server.close();
    await dropDatabase(databaseUrl);
  }
  return { ...server, ...marketAt(server.url), close };
}

/** A server that lasts for one test file. Call it at the top of the file. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const server = await openTestServer(options);
  afterAll(server.close);
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
