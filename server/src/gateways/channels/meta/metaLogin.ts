import { z } from 'zod';
import { GatewayError } from '../../gatewayError';
import { channelCodes, type Grant, type Linkable } from '../channelSync';
import type { Graph, MetaSettings } from './graph';

const PERMISSIONS = ['catalog_management', 'business_management'];

const tokenReply = z.object({
  access_token: z.string(),
  expires_in: z.number().optional(),
});
const permission = z.object({ permission: z.string(), status: z.string() });

export async function checkAccess(graph: Graph, token: string): Promise<void> {
  const listed = await graph.list('me/permissions', token, permission);
  const isGranted = (name: string): boolean =>
    listed.some(row => row.permission === name && row.status === 'granted');
  if (!PERMISSIONS.every(isGranted)) {
    throw new GatewayError(
      'refused',
      'A Meta permission is missing',
      channelCodes.revoked,
    );
  }
}

export function metaLogin(settings: MetaSettings, graph: Graph): Linkable {
  async function requestToken(proof: Record<string, string>): Promise<Grant> {
    const reply = await graph.call({
      method: 'GET',
      path: 'oauth/access_token',
      query: {
        client_id: settings.appId,
        client_secret: settings.appSecret,
        ...proof,
      },
      reply: tokenReply,
    });
    return { token: reply.access_token, lifeSeconds: reply.expires_in || null };
  }

  return {
    consentUrl(state, redirectUri) {
      const query = new URLSearchParams({
        client_id: settings.appId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        ...(settings.loginConfigId
          ? {
              config_id: settings.loginConfigId,
              override_default_response_type: 'true',
            }
          : // Without `rerequest` Meta never asks again for a declined permission.
            { scope: PERMISSIONS.join(','), auth_type: 'rerequest' }),
      });
      return `${settings.dialogOrigin}/${settings.version}/dialog/oauth?${query}`;
    },

    async exchange(code, redirectUri) {
      const first = await requestToken({ code, redirect_uri: redirectUri });
      // Login for Business gives a lasting token at once.
      const grant = settings.loginConfigId
        ? first
        : await requestToken({
            grant_type: 'fb_exchange_token',
            fb_exchange_token: first.token,
          });
      await checkAccess(graph, grant.token);
      return grant;
    },

    async revoke(token) {
      await graph.call({
        method: 'DELETE',
        path: 'me/permissions',
        token,
        reply: z.unknown(),
      });
    },
  };
}
