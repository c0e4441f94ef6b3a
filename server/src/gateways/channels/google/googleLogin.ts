import { z } from 'zod';
import { GatewayError } from '../../gatewayError';
import { answerIn, jsonIn, sendHttpCall, type HttpCall } from '../../httpCall';
import { channelCodes, type Linkable } from '../channelSync';

const SCOPE = 'https://www.googleapis.com/auth/business.manage';

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
  urls: Record<
    'consent' | 'oauth' | 'accounts' | 'information' | 'verifications',
    string
  >;
  timeoutMs?: number;
}

const tokenReply = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().default(SCOPE),
});
const deadGrant = z.object({
  error: z.enum(['invalid_grant', 'invalid_token']),
});

function accessEnded(message: string): GatewayError {
  return new GatewayError('refused', message, channelCodes.revoked);
}

async function postForm<Reply>(
  settings: GoogleSettings,
  path: string,
  form: Record<string, string>,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const call: HttpCall = {
    name: `Google's ${path} call`,
    method: 'POST',
    url: `${settings.urls.oauth}/${path}`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(form)),
    timeoutMs: settings.timeoutMs,
  };
  const reply = await sendHttpCall(call);
  if (deadGrant.safeParse(jsonIn(reply.bytes)).success) {
    throw accessEnded('Google no longer honours the grant');
  }
  return answerIn(call, reply, schema);
}

function requestToken(
  settings: GoogleSettings,
  proof: Record<string, string>,
): Promise<z.infer<typeof tokenReply>> {
  const { clientId, clientSecret } = settings;
  const form = { client_id: clientId, client_secret: clientSecret, ...proof };
  return postForm(settings, 'token', form, tokenReply);
}

export async function newAccessToken(
  settings: GoogleSettings,
  refreshToken: string,
): Promise<string> {
  const reply = await requestToken(settings, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  return reply.access_token;
}

export function googleLogin(settings: GoogleSettings): Linkable {
  return {
    consentUrl(state, redirectUri) {
      const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: SCOPE,
        access_type: 'offline',
        // Google gives a refresh token only when it shows the consent page.
        prompt: 'consent',
        state,
      });
      return `${settings.urls.consent}?${query}`;
    },

    async exchange(code, redirectUri) {
      const { refresh_token: token, scope } = await requestToken(settings, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      if (!token || !scope.split(' ').includes(SCOPE)) {
        throw accessEnded('The Business Profile permission was not given');
      }
      return { token, lifeSeconds: null };
    },

    async revoke(token) {
      await postForm(settings, 'revoke', { token }, z.unknown());
    },
  };
}
