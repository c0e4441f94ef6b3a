import { DAY_MS, HOUR_MS } from '@rumfa/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { newToken } from '../../../../server/src/secrets';
import { consentPageOf, revokeTokens, type ConsentPage } from '../consentPage';
import {
  META_APP,
  PERMISSIONS,
  businessIdsOf,
  callerOf,
  graphError,
  listReply,
  liveToken,
  newId,
  type MetaState,
  type Token,
} from './state';

export const DIALOG_PREFIX = '/dev/meta';

const dialogQuery = z.object({ client_id: z.literal(META_APP.appId) }).and(
  z.union([
    z.object({ scope: z.string() }),
    z.object({
      config_id: z.string(),
      override_default_response_type: z.literal('true'),
    }),
  ]),
);

const tokenQuery = z
  .object({
    client_id: z.literal(META_APP.appId),
    client_secret: z.literal(META_APP.appSecret),
  })
  .and(
    z.union([
      z.object({ code: z.string(), redirect_uri: z.string() }),
      z.object({
        grant_type: z.literal('fb_exchange_token'),
        fb_exchange_token: z.string(),
      }),
    ]),
  );

export function addBusiness(state: MetaState, account: string): string {
  const id = newId();
  state.businesses.push({ id, account });
  return id;
}

type Dialog = ConsentPage<z.infer<typeof dialogQuery>>;

export function newDialog(): Dialog {
  return consentPageOf({
    path: `${DIALOG_PREFIX}/${META_APP.version}/dialog/oauth`,
    title: 'Meta stand-in',
    request: 'Rumfa asks to manage your business and its catalogues.',
    query: dialogQuery,
    choices: {
      allow: 'Allow',
      no_business: 'Allow, with no business portfolio',
      partly: 'Leave out the catalogue permission',
    },
  });
}

export function addLogin(
  app: FastifyInstance,
  state: MetaState,
  { redeem }: Dialog,
): void {
  function issue(token: Omit<Token, 'expiresAt'>, lifeMs: number): object {
    const text = newToken();
    const expiresAt = state.clock.now().getTime() + lifeMs;
    state.tokens.set(text, { ...token, expiresAt });
    return {
      access_token: text,
      token_type: 'bearer',
      ...(lifeMs < Infinity && { expires_in: lifeMs / 1000 }),
    };
  }

  app.get('/oauth/access_token', request => {
    const proof = tokenQuery.parse(request.query);
    if ('fb_exchange_token' in proof) {
      return issue(liveToken(state, proof.fb_exchange_token), 60 * DAY_MS);
    }
    const consent = redeem(proof.code, proof.redirect_uri);
    if (!consent) {
      throw graphError(100, 'This authorization code is not valid');
    }
    const { account, choice, query } = consent;
    if (choice === 'allow' && businessIdsOf(state, account).length === 0) {
      addBusiness(state, account);
    }
    const systemUser = 'config_id' in query;
    const permissions = (
      systemUser ? PERMISSIONS : query.scope.split(',')
    ).filter(name => choice !== 'partly' || name !== 'catalog_management');
    return issue(
      { account, permissions, systemUser },
      systemUser ? Infinity : HOUR_MS,
    );
  });

  app.get('/me/permissions', request => {
    const granted = ['public_profile', ...callerOf(state, request).permissions];
    return listReply(
      request,
      ['public_profile', ...PERMISSIONS].map(permission => ({
        permission,
        status: granted.includes(permission) ? 'granted' : 'declined',
      })),
    );
  });

  app.delete('/me/permissions', request => {
    revokeTokens(state.tokens, callerOf(state, request).account);
    return { success: true };
  });
}
