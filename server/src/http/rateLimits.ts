import { countOf, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { keyedHash } from '../secrets';
import { Refusal } from './refusal';

interface RateLimit {
  max: number;
  seconds: number;
}

const MINUTE = 60;
const HOUR = 3600;

/** Limits per IP address are generous, as a carrier's users share one. */
export const standardRateLimits = {
  requestsPerIp: { max: 6000, seconds: MINUTE },
  socketsPerIp: { max: 6000, seconds: MINUTE },
  codesPerContact: { max: 5, seconds: 15 * MINUTE },
  codesPerContactDaily: { max: 20, seconds: 24 * HOUR },
  codesPerIp: { max: 300, seconds: HOUR },
  bankLookups: { max: 60, seconds: HOUR },
  photosPerSeller: { max: 2000, seconds: HOUR },
  photosPerOrder: { max: 30, seconds: 24 * HOUR },
  spreadsheetsPerSeller: { max: 120, seconds: HOUR },
  ordersPerPhone: { max: 30, seconds: HOUR },
  ordersPerIp: { max: 1000, seconds: HOUR },
  paymentsPerOrder: { max: 20, seconds: HOUR },
  chatsPerPhone: { max: 30, seconds: HOUR },
  chatsPerIp: { max: 1000, seconds: HOUR },
  messagesPerChat: { max: 40, seconds: MINUTE },
  channelActions: { max: 120, seconds: HOUR },
  // All stores share the 300 searches and creates that Google allows a day.
  googleSetups: { max: 10, seconds: 24 * HOUR },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof standardRateLimits;
export type RateLimits = Partial<Record<RateLimitName, RateLimit>>;

export function tooManyTries(waitMs: number): Refusal {
  const wait = countOf(Math.ceil(waitMs / 60_000), 'minute');
  return new Refusal(
    429,
    'rate_limited',
    `Too many tries. Try again in ${wait}`,
    undefined,
    Math.ceil(waitMs / 1000),
  );
}

/**
 * Counts one use in the database, so the limit holds across processes.
 * Call it before a transaction, whose rollback would undo the count.
 */
export async function countUse(
  ctx: Context,
  name: RateLimitName,
  who: string,
): Promise<void> {
  const limit = ctx.settings.rateLimits[name];
  if (!limit) {
    return;
  }
  const now = ctx.clock.now();
  const stillOpen = sql`rate_windows.ends_at > ${now}`;
  const window = await ctx.db
    .insertInto('rateWindows')
    .values({
      key: keyedHash(ctx.settings.secret, name, who),
      uses: 1,
      endsAt: later(now, limit.seconds * 1000),
    })
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        uses: sql`case when ${stillOpen} then rate_windows.uses + 1 else 1 end`,
        endsAt: sql`case when ${stillOpen} then rate_windows.ends_at else excluded.ends_at end`,
      }),
    )
    .returning(['uses', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (window.uses > limit.max) {
    throw tooManyTries(window.endsAt.getTime() - now.getTime());
  }
}

export async function forgetEndedWindows(ctx: Context): Promise<number> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('rateWindows')
    .where('endsAt', '<=', ctx.clock.now())
    .executeTakeFirst();
  return Number(numDeletedRows);
}
