import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { addJobs, handleJob, specOf, type Job } from '../../db/jobs';
import { countUse } from '../../http/rateLimits';
import { Refusal, invalid } from '../../http/refusal';
import { keyedHash, newToken } from '../../secrets';
import { checkCode, sendCode } from '../accounts';

const SESSION_MS = 12 * HOUR_MS;
const WRONG_CODE_MS = 200;

const codeRequest: Job<{ email: string; ip: string }> = {
  name: 'send_reviewer_code',
  maxAttempts: 4,
};

function isReviewer(ctx: Context, email: string): boolean {
  return ctx.settings.reviewerEmails.includes(email);
}

function hashOf(ctx: Context, token: string): string {
  return keyedHash(ctx.settings.secret, 'reviewer session', token);
}

/** Does the same work for any address, so the reply cannot say who reviews. */
export async function requestReviewerCode(
  ctx: Context,
  email: string,
  ip: string,
): Promise<void> {
  await countUse(ctx, 'codesPerContact', `desk ${email}`);
  await countUse(ctx, 'codesPerContactDaily', `desk ${email}`);
  await countUse(ctx, 'codesPerIp', `desk ${ip}`);
  await addJobs(ctx.db, [specOf(codeRequest, { email, ip })]);
}

export const codeJob = handleJob(codeRequest, async (ctx, { email, ip }) => {
  if (isReviewer(ctx, email)) {
    await sendCode(ctx, 'reviewer', { email }, ip);
  }
});

/** Only a reviewer's code can expire or lock, so all refusals look alike. */
async function proveAddress(
  ctx: Context,
  email: string,
  code: string,
): Promise<void> {
  const sameWait = pause(WRONG_CODE_MS);
  try {
    await checkCode(ctx, 'reviewer', { email }, code);
  } catch (error) {
    await sameWait;
    throw error instanceof Refusal
      ? invalid(
          'That code does not work. Check it, or ask for a new one',
          'code',
        )
      : error;
  }
}

/** Trades a code for a session's token. */
export async function openSession(
  ctx: Context,
  email: string,
  code: string,
): Promise<string> {
  await proveAddress(ctx, email, code);
  const token = newToken();
  await ctx.db
    .insertInto('reviewerSessions')
    .values({
      tokenHash: hashOf(ctx, token),
      email,
      expiresAt: later(ctx.clock.now(), SESSION_MS),
    })
    .execute();
  return token;
}

/** The address behind a token, for as long as it is a reviewer's. */
export async function reviewerOf(
  ctx: Context,
  token: string,
): Promise<string | null> {
  const session = await ctx.db
    .selectFrom('reviewerSessions')
    .select('email')
    .where('tokenHash', '=', hashOf(ctx, token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  return session && isReviewer(ctx, session.email) ? session.email : null;
}

export async function closeSession(ctx: Context, token: string): Promise<void> {
  await ctx.db
    .deleteFrom('reviewerSessions')
    .where('tokenHash', '=', hashOf(ctx, token))
    .execute();
}

/** Listing an address again must not bring its old sessions back. */
export async function endLapsedSessions(ctx: Context): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from reviewer_sessions
    where expires_at <= ${ctx.clock.now()}
      or email <> all(${ctx.settings.reviewerEmails})`.execute(ctx.db);
  return Number(numAffectedRows);
}
