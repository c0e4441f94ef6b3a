import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { holdAddress } from '../../../dev/server/address';
import { dropDatabase } from '../../../dev/server/database';
import { newTestDatabaseUrl } from '../../support/database';

/** The dev server as a process of its own, on a new database. */
export async function startServerProcess() {
  const databaseUrl = newTestDatabaseUrl();
  const { port, url, release } = await holdAddress('127.0.0.1', 0);
  await release();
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
