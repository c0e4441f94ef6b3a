import { HOUR_MS, lagosDay, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import type { AuditBreak } from '../../db/tables/money';
import { checksOn } from './checks';

const MAX_BREAKS_PER_CHECK = 1000;

export interface AuditResult {
  finishedAt: Date;
  breaks: AuditBreak[];
}

/** Checks every store's books, or one's. It takes no locks and changes nothing. */
export async function auditBooks(
  db: Db,
  storeId?: string,
): Promise<AuditBreak[]> {
  const breaks: AuditBreak[] = [];
  for (const check of checksOn(storeId)) {
    const { rows } = await sql<AuditBreak>`${check} limit ${sql.lit(
      MAX_BREAKS_PER_CHECK,
    )}`.execute(db);
    breaks.push(...rows);
  }
  return breaks;
}

/** One process audits each Lagos day; another takes over if it has not finished in an hour. */
export async function auditDaily(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const [day, takenUntil] = [lagosDay(now), later(now, HOUR_MS)];
  const taken = await sql`
    insert into audits (day, taken_until) values (${day}, ${takenUntil})
    on conflict (day) do update set taken_until = excluded.taken_until
    where audits.finished_at is null and audits.taken_until <= ${now}
  `.execute(ctx.db);
  if (!taken.numAffectedRows) {
    return 0;
  }
  const breaks = await auditBooks(ctx.db);
  if (breaks.length > 0) {
    ctx.log.error(`the daily audit found ${breaks.length} breaks in the books`);
  }
  await ctx.db
    .updateTable('audits')
    .set({ breaks: JSON.stringify(breaks), finishedAt: ctx.clock.now() })
    .where('day', '=', day)
    .execute();
  return 1;
}

export async function latestAudit(ctx: Context): Promise<AuditResult | null> {
  const { rows } = await sql<AuditResult>`
    select finished_at, breaks from audits
    where finished_at is not null order by day desc limit 1`.execute(ctx.db);
  return rows[0] ?? null;
}
