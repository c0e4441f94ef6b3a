import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runOnce } from './database';
import type { DevServerOptions } from './devServer';

/**
 * Seeds a new database from a process of its own, because one that has drawn
 * the demo's pictures holds on to twice the memory.
 */
export async function seedApart(options: DevServerOptions): Promise<void> {
  const sellers = await runOnce(
    options.databaseUrl,
    'select from sellers limit 1',
  ).catch(() => []);
  if (sellers.length === 0) {
    console.log('Filling the demo stores. Only this first start waits for it…');
    const seeder = fork('dev/server/demo/main.ts', {
      cwd: join(import.meta.dirname, '../..'),
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        SERVER_OPTIONS: JSON.stringify(options),
        TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      },
    });
    await once(seeder, 'exit');
  }
}
