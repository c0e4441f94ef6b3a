import { afterAll } from 'vitest';
import { dropDatabase } from '../../dev/server/database';
import {
  startDevServer,
  type DevServerOptions,
} from '../../dev/server/devServer';
import { newTestDatabaseUrl } from './database';
import { marketAt } from './market';

/** The real server on a new database. Call it at the top of a test file. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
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
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });
  return { ...server, ...marketAt(server.url) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
