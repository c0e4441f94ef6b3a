import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './connection';
import { oneProcessAtATime } from './locks';
import { migrations } from './migrations';

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(migrations).map(([name, statements]) => [
      name,
      {
        async up(db: Db): Promise<void> {
          await sql.raw(statements).execute(db);
        },
      },
    ]),
  );
}

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(db: Db, pool: Pool): Promise<void> {
  await oneProcessAtATime(db, 'rumfa migrations', async () => {
    await runMigrations({ pgPool: pool });
    const { error } = await new Migrator({
      db: db.withoutPlugins(),
      provider: { getMigrations },
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
