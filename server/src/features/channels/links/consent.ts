import {
  MINUTE_MS,
  channelNames,
  later,
  type Channel,
  type Consent,
} from '@rumfa/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { channelCodes, type Grant } from '../../../gateways/channels';
import { codeOf } from '../../../gateways/gatewayError';
import { asOutage } from '../../../http/outage';
import { countUse } from '../../../http/rateLimits';
import { conflict } from '../../../http/refusal';
import { keyedHash, newToken } from '../../../secrets';
import { gatewayOf } from '../gateways';
import { recordGrant, recordRefusal } from './linking';
import { seal, unseal } from './sealing';

const CONSENT_LIFE_MS = 30 * MINUTE_MS;

function hashOf(ctx: Context, token: string): string {
  return keyedHash(ctx.settings.secret, 'channel consent', token);
}

function redirectUriOf(ctx: Context, channel: Channel): string {
  return `${ctx.settings.publicUrl}/channels/${channel}/return`;
}

export async function startConsent(
  ctx: Context,
  storeId: string,
  channel: Channel,
): Promise<Consent> {
  const gateway = gatewayOf(ctx, channel);
  await countUse(ctx, 'channelActions', storeId);
  const state = newToken();
  const fresh = {
    stateHash: hashOf(ctx, state),
    ticketHash: null,
    sealedCode: null,
    expiresAt: later(ctx.clock.now(), CONSENT_LIFE_MS),
  };
  await ctx.db
    .insertInto('channelConsents')
    .values({ storeId, channel, ...fresh })
    .onConflict(known =>
      known.columns(['storeId', 'channel']).doUpdateSet(fresh),
    )
    .execute();
  return { consentUrl: gateway.consentUrl(state, redirectUriOf(ctx, channel)) };
}

/**
 * Uses up the state and gives a ticket, which only the seller who began can
 * redeem. So nobody gains an account by sending its owner a consent link.
 */
export async function receiveConsent(
  ctx: Context,
  channel: Channel,
  { state, code }: { state: string; code?: string },
): Promise<string | null> {
  const ticket = newToken();
  const consent = await ctx.db
    .updateTable('channelConsents')
    .set({
      stateHash: null,
      ticketHash: hashOf(ctx, ticket),
      sealedCode: code ? seal(ctx, ticket, code) : null,
    })
    .where('stateHash', '=', hashOf(ctx, state))
    .where('channel', '=', channel)
    .where('expiresAt', '>', ctx.clock.now())
    .returning('storeId')
    .executeTakeFirst();
  return consent ? ticket : null;
}

/** Null when the seller left out a permission that is needed. */
async function exchange(
  ctx: Context,
  channel: Channel,
  code: string,
): Promise<Grant | null> {
  const gateway = gatewayOf(ctx, channel);
  try {
    return await gateway.exchange(code, redirectUriOf(ctx, channel));
  } catch (error) {
    if (codeOf(error) === channelCodes.revoked) {
      return null;
    }
    throw asOutage(
      ctx,
      error,
      `${channelNames[channel]} did not finish the link. Link it again`,
    );
  }
}

export async function finishConsent(
  ctx: Context,
  storeId: string,
  ticket: string,
): Promise<void> {
  const { channel, sealedCode } = await ctx.db
    .deleteFrom('channelConsents')
    .where('storeId', '=', storeId)
    .where('ticketHash', '=', hashOf(ctx, ticket))
    .where('expiresAt', '>', ctx.clock.now())
    .returning(['channel', 'sealedCode'])
    .executeTakeFirstOrThrow(() =>
      conflict('consent_expired', 'That link has been used, or has run out'),
    );
  const code = sealedCode && unseal(ctx, ticket, sealedCode);
  const grant = code ? await exchange(ctx, channel, code) : null;
  await inTransaction(ctx, tx =>
    grant
      ? recordGrant(tx, storeId, channel, grant)
      : recordRefusal(tx, storeId, channel),
  );
  if (!grant) {
    throw conflict(
      'consent_refused',
      `${channelNames[channel]} was not linked, as access was not allowed`,
    );
  }
}
