import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, later, type Contact } from '@rumfa/contract';
import type { Context } from '../../context';
import { wasRefused } from '../../gateways/gatewayError';
import { countUse } from '../../http/rateLimits';
import { Refusal, invalid, unavailable } from '../../http/refusal';
import { keyedHash } from '../../secrets';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const reasons = {
  sign_in: 'to sign in',
  payout_account: 'to change your payout account',
  find_order: 'to find your orders',
  reviewer: 'to open the review desk',
};
type CodePurpose = keyof typeof reasons;

export function addressOf({ phone, email }: Contact): string {
  return phone ?? email ?? '';
}

function keyOf(ctx: Context, purpose: CodePurpose, contact: Contact): string {
  return keyedHash(ctx.settings.secret, `code ${purpose}`, addressOf(contact));
}

function hashOf(ctx: Context, key: string, code: string): string {
  return keyedHash(ctx.settings.secret, 'code', `${key}:${code}`);
}

async function deliver(
  ctx: Context,
  purpose: CodePurpose,
  contact: Contact,
  code: string,
): Promise<void> {
  const to = addressOf(contact);
  const subject = `Your Rumfa code ${reasons[purpose]}`;
  const text = `${code} is your Rumfa code ${reasons[purpose]}. It lasts ${CODE_MINUTES} minutes. Never share it, even with Rumfa staff.`;
  try {
    await (contact.phone
      ? ctx.gateways.sms?.send({ to, text })
      : ctx.gateways.mail.send({ to, subject, text }));
  } catch (err) {
    ctx.log.warn({ err }, 'a code could not be sent');
    if (wasRefused(err)) {
      throw invalid(
        'We could not send a code there. Check it and try again',
        contact.phone ? 'phone' : 'email',
      );
    }
    throw unavailable('We could not send your code. Try again');
  }
}

/** Replaces any earlier code, but only once the new one is on its way. */
export async function sendCode(
  ctx: Context,
  purpose: CodePurpose,
  contact: Contact,
  ip: string,
): Promise<void> {
  if (contact.phone && !ctx.gateways.sms) {
    const message = 'We cannot send text messages. Use your e-mail address';
    throw new Refusal(400, 'no_sms', message, 'phone');
  }
  const key = keyOf(ctx, purpose, contact);
  await countUse(ctx, 'codesPerContact', key);
  await countUse(ctx, 'codesPerContactDaily', key);
  await countUse(ctx, 'codesPerIp', ip);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await deliver(ctx, purpose, contact, code);
  const fresh = {
    codeHash: hashOf(ctx, key, code),
    tries: 0,
    expiresAt: later(ctx.clock.now(), CODE_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insertInto('codes')
    .values({ key, ...fresh })
    .onConflict(existing => existing.column('key').doUpdateSet(fresh))
    .execute();
}

function refuseCode(code: string, message: string): Refusal {
  return new Refusal(400, code, message, 'code');
}

/**
 * Uses the code up, or refuses it. Call it before a transaction, whose
 * rollback would give the try back.
 */
export async function checkCode(
  ctx: Context,
  purpose: CodePurpose,
  contact: Contact,
  code: string,
): Promise<void> {
  const key = keyOf(ctx, purpose, contact);
  // Counting comes first, so guesses made at once cannot share a try.
  const live = await ctx.db
    .updateTable('codes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('key', '=', key)
    .returning(['tries', 'expiresAt'])
    .executeTakeFirst();
  if (live && live.expiresAt <= ctx.clock.now()) {
    throw refuseCode(
      'code_expired',
      'That code has expired. Ask for a new one',
    );
  }
  if (live && live.tries > MAX_TRIES) {
    throw refuseCode('code_locked', 'Too many wrong tries. Ask for a new code');
  }
  const used =
    live &&
    (await ctx.db
      .deleteFrom('codes')
      .where('key', '=', key)
      .where('codeHash', '=', hashOf(ctx, key, code))
      .returning('key')
      .executeTakeFirst());
  if (!used) {
    throw refuseCode(
      'code_wrong',
      'That code is not right. Check the newest message we sent',
    );
  }
}

/** An expired code is kept for a day, to tell its owner why it failed. */
export async function forgetOldCodes(ctx: Context): Promise<number> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('codes')
    .where('expiresAt', '<', later(ctx.clock.now(), -DAY_MS))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
