import { sql } from 'kysely';
import type { Db } from './connection';
import type { Tx } from './transaction';

/** For what has no row to lock: others that ask for the name wait until commit. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  const key = sql`hashtextextended(${name}, 0)`;
  await sql`select pg_advisory_xact_lock(${key})`.execute(tx.db);
}

/** Makes processes take turns at long work that uses other connections. */
export function oneProcessAtATime(
  db: Db,
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async holder => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(
      holder,
    );
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(holder);
    await work();
  });
}
