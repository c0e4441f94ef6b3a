import { sql, type OperationNodeSource } from 'kysely';
import type { Tx } from './transaction';

/** An insert, update or delete that has not been run yet. */
export type Write = OperationNodeSource;

/**
 * Runs writes as one statement, since round trips are most of a sale's cost.
 * They do not see each other's work, so no two may touch the same row.
 */
export async function write(
  tx: Tx,
  main: Write,
  ...others: Write[]
): Promise<void> {
  const named = others.map(
    (other, at) => sql`${sql.raw(`w${at}`)} as (${other})`,
  );
  const statement =
    named.length > 0 ? sql`with ${sql.join(named)} ${main}` : sql`${main}`;
  await statement.execute(tx.db);
}
