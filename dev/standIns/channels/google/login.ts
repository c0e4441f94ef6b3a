import { HOUR_MS } from '@rumfa/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { newToken } from '../../../../server/src/secrets';
import { consentPageOf, revokeTokens, type ConsentPage } from '../consentPage';
import { WireError } from '../wire';
import { GOOGLE_CLIENT, type GoogleState } from './state';

export const CONSENT_PATH = '/dev/google/consent';

const consentQuery = z.object({
  client_id: z.literal(GOOGLE_CLIENT.clientId),
  scope: z.literal('https://www.googleapis.com/auth/business.manage'),
  access_type: z.literal('offline'),
  prompt: z.literal('consent'),
});

const client = z.object({
  client_id: z.literal(GOOGLE_CLIENT.clientId),
  client_secret: z.literal(GOOGLE_CLIENT.clientSecret),
});

const tokenForm = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    refresh_token: z.string(),
  }),
]);

function formOf(request: FastifyRequest): unknown {
  if (!request.headers['content-type']?.includes('x-www-form-urlencoded')) {
    throw new WireError(400, { error: 'invalid_request' });
  }
  return request.body;
}

type Consent = ConsentPage<z.infer<typeof consentQuery>>;

export function newConsent(): Consent {
  return consentPageOf({
    path: CONSENT_PATH,
    title: 'Google stand-in',
    request: 'Rumfa asks to manage your Business Profile.',
    query: consentQuery,
    choices: { allow: 'Allow', partly: 'Leave the permission unticked' },
  });
}

export function addLogin(
  app: FastifyInstance,
  state: GoogleState,
  { redeem }: Consent,
): void {
  const invalidGrant = new WireError(400, { error: 'invalid_grant' });

  function accessFor(refreshToken: string): object {
    const token = newToken();
    const expiresAt = state.clock.now().getTime() + HOUR_MS;
    state.accessTokens.set(token, { refreshToken, expiresAt });
    return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
  }

  app.post('/oauth/token', request => {
    if (!client.safeParse(formOf(request)).success) {
      throw new WireError(401, { error: 'invalid_client' });
    }
    const form = tokenForm.parse(request.body);
    if (form.grant_type === 'refresh_token') {
      if (!state.refreshTokens.has(form.refresh_token)) {
        throw invalidGrant;
      }
      return accessFor(form.refresh_token);
    }
    const consent = redeem(form.code, form.redirect_uri);
    if (!consent) {
      throw invalidGrant;
    }
    const refreshToken = newToken();
    state.refreshTokens.set(refreshToken, { account: consent.account });
    return {
      ...accessFor(refreshToken),
      refresh_token: refreshToken,
      scope: consent.choice === 'allow' ? consent.query.scope : '',
    };
  });

  app.post('/oauth/revoke', request => {
    const { token } = z.object({ token: z.string() }).parse(formOf(request));
    const grant = state.refreshTokens.get(token);
    if (!grant) {
      throw new WireError(400, { error: 'invalid_token' });
    }
    revokeTokens(state.refreshTokens, grant.account);
    return {};
  });
}
