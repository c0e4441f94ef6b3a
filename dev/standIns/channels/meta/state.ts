import { createHmac, randomInt } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../../../server/src/context';
import { WireError, bearerOf, pageOf } from '../wire';

export const META_APP = {
  appId: '100200300',
  appSecret: 'stand-in-meta-secret',
  version: 'v25.0',
};
export const PERMISSIONS = ['catalog_management', 'business_management'];

export type Product = Record<string, unknown> & { id: string };

export interface Catalog {
  id: string;
  name: string;
  businessId: string;
  products: Map<string, Product>;
  batchTimes: number[];
}

export interface Token {
  account: string;
  permissions: string[];
  systemUser: boolean;
  expiresAt: number;
}

export interface MetaState {
  clock: Clock;
  tokens: Map<string, Token>;
  businesses: { id: string; account: string; employee?: boolean }[];
  catalogs: Catalog[];
  batches: Map<string, { invalidIds: string[]; polls: number }>;
  /** Products whose title matches are refused: at once, or in the background. */
  rejects: { atOnce?: RegExp; later?: RegExp };
  /** The status that a batch reaches the second time it is asked about. */
  batchEnding: 'finished' | 'error' | 'started';
}

export function newId(): string {
  return String(randomInt(1e13, 1e14));
}

export function graphError(
  code: number,
  message: string,
  subcode?: number,
  headers?: Record<string, string>,
): WireError {
  const error = { message, type: 'OAuthException', code };
  return new WireError(
    code <= 2 ? 500 : 400,
    { error: { ...error, error_subcode: subcode, fbtrace_id: newId() } },
    headers,
  );
}

export const throttled = graphError(80014, 'Too many calls', undefined, {
  'x-business-use-case-usage': JSON.stringify({
    [newId()]: [{ type: 'catalog_batch', estimated_time_to_regain_access: 5 }],
  }),
});

export const noSuchObject = graphError(100, 'Object does not exist', 33);

export function liveToken(state: MetaState, text: string): Token {
  const token = state.tokens.get(text);
  if (!token) {
    throw graphError(190, 'The app is no longer authorised', 458);
  }
  if (token.expiresAt <= state.clock.now().getTime()) {
    throw graphError(190, 'The session has expired', 463);
  }
  return token;
}

export function callerOf(
  state: MetaState,
  request: FastifyRequest,
  needs?: string,
): Token {
  const token = liveToken(state, bearerOf(request));
  const proof = createHmac('sha256', META_APP.appSecret)
    .update(bearerOf(request))
    .digest('hex');
  z.object({ appsecret_proof: z.literal(proof) }).parse(request.query);
  if (needs && !token.permissions.includes(needs)) {
    throw graphError(200, `Requires ${needs} permission`);
  }
  return token;
}

export function businessIdsOf(state: MetaState, account: string): string[] {
  return state.businesses
    .filter(business => business.account === account)
    .map(business => business.id);
}

export function catalogsOf(state: MetaState, account: string): Catalog[] {
  const owned = businessIdsOf(state, account);
  return state.catalogs.filter(({ businessId }) => owned.includes(businessId));
}

export function listReply(request: FastifyRequest, rows: object[]): object {
  const query = z.object({ after: z.string().optional() }).parse(request.query);
  const { page, next } = pageOf(rows, query.after);
  const paging = {
    cursors: { after: next ?? String(rows.length) },
    next: next && `${request.protocol}://${request.host}/next`,
  };
  return { data: page, ...(page.length > 0 && { paging }) };
}
