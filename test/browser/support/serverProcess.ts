import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { dropDatabase } from '../../../dev/server/database';
import { newTestDatabaseUrl } from '../../support/database';

async function freePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address() as AddressInfo;
  await once(holder.close(), 'close');
  return port;
}

/** The dev server as a process of its own, on a new database. */
export async function startServerProcess() {
  const databaseUrl = newTestDatabaseUrl();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts'],
    {
      cwd: fileURLToPath(new URL('../../..', import.meta.url)),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        TSX_TSCONFIG_PATH: 'server/tsconfig.json',
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        DEV_DEMO_DATA: 'off',
        DEV_RATE_LIMITS: 'off',
      },
    },
  );
  const exited = once(child, 'exit');

  async function close() {
    child.kill('SIGTERM');
    await exited;
    await dropDatabase(databaseUrl);
  }

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) {
      await close();
      throw new Error('The dev server ended before it was ready');
    }
    await pause(100);
  }
  return { url, databaseUrl, close };
}
