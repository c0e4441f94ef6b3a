import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './connection';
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
  await db.transaction().execute(async turn => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(turn);
    await sql`select pg_advisory_xact_lock(hashtext('rumfa migrations'))`.execute(
      turn,
    );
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
