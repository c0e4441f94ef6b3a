import { MINUTE_MS, later } from '@rumfa/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../context';
import type { Database } from './tables';

// Longer than the few outside calls that one row can need.
export const LEASE_MS = 2 * MINUTE_MS;
const LANES = 4;
const ROWS_PER_LANE = 25;

type TimedTable = {
  [Name in keyof Database]: Database[Name] extends { checkAt: Date | null }
    ? Name
    : never;
}[keyof Database];

/**
 * Hands each row whose `checkAt` has come to `handle`, which sets the next one.
 * Taking a row only moves its `checkAt` on by a lease, so other processes pass
 * it by, and it comes round again if `handle` fails or this process dies.
 */
export async function sweepDue<Table extends TimedTable>(
  ctx: Context,
  table: Table,
  handle: (ctx: Context, row: Selectable<Database[Table]>) => Promise<void>,
  only: RawBuilder<unknown> = sql`true`,
): Promise<number> {
  let taken = 0;
  const lanes: Promise<void>[] = [];

  async function lease(): Promise<Selectable<Database[Table]> | undefined> {
    const now = ctx.clock.now();
    const { rows } = await sql<Selectable<Database[Table]>>`
      update ${sql.table(table)} set check_at = ${later(now, LEASE_MS)}
      where id = (
        select id from ${sql.table(table)} where check_at <= ${now} and ${only}
        order by check_at limit 1 for no key update skip locked
      ) returning *`.execute(ctx.db);
    return rows[0];
  }

  function report(err: unknown): void {
    ctx.log.warn({ err }, `a row of ${table} will be tried again`);
  }

  async function runLane(): Promise<void> {
    for (let turn = 0; turn < ROWS_PER_LANE; turn++) {
      const row = await lease();
      if (!row) {
        return;
      }
      taken += 1;
      if (lanes.length < LANES) {
        lanes.push(runLane().catch(report));
      }
      await handle(ctx, row).catch(report);
    }
  }

  lanes.push(runLane().catch(report));
  for (const lane of lanes) {
    await lane;
  }
  return taken;
}
