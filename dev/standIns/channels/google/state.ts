import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../../../server/src/context';
import { WireError, bearerOf, pageOf } from '../wire';
import type { LocationFields } from './bodies';

export const GOOGLE_CLIENT = {
  clientId: 'stand-in-google-client',
  clientSecret: 'stand-in-google-secret',
};

export interface Verification {
  name: string;
  method: string;
  state: 'PENDING' | 'COMPLETED' | 'FAILED';
  createTime: string;
}

export interface Location {
  name: string;
  account: string;
  fields: LocationFields;
  requestId?: string;
  standing: 'unverified' | 'in_review' | 'verified' | 'suspended' | 'duplicate';
  verifications: Verification[];
  /** The code of the pending verification, and the tries left at it. */
  pin: { code: string; triesLeft: number } | null;
}

export interface GoogleState {
  clock: Clock;
  refreshTokens: Map<string, { account: string }>;
  accessTokens: Map<string, { refreshToken: string; expiresAt: number }>;
  locations: Location[];
  /** The verification methods on offer. */
  methods: string[];
  /** What a listing becomes once its code is accepted. */
  afterCode: 'verified' | 'in_review';
}

const STATUS_NAMES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  409: 'ALREADY_EXISTS',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
};

export function apiError(
  code: number,
  message: string,
  reason?: string,
): WireError {
  const details = reason && [
    { '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason },
  ];
  const status = STATUS_NAMES[code];
  return new WireError(code, { error: { code, message, status, details } });
}

export function accountOf(state: GoogleState, request: FastifyRequest): string {
  const access = state.accessTokens.get(bearerOf(request));
  const grant = access && state.refreshTokens.get(access.refreshToken);
  if (!grant || access.expiresAt <= state.clock.now().getTime()) {
    throw apiError(401, 'Request had invalid authentication credentials');
  }
  return grant.account;
}

export function locationOf(
  state: GoogleState,
  request: FastifyRequest,
): Location {
  const account = accountOf(state, request);
  const { id } = request.params as { id: string };
  const found = state.locations.find(({ name }) => name === `locations/${id}`);
  if (!found) {
    throw apiError(404, 'Requested entity was not found');
  }
  if (found.account !== account) {
    throw apiError(403, 'The caller does not have permission');
  }
  return found;
}

/** Google leaves an empty list out of its reply. */
export function listReply(
  request: FastifyRequest,
  key: string,
  rows: object[],
  maxPageSize: number,
): object {
  const { pageToken } = z
    .object({
      pageSize: z.coerce.number().max(maxPageSize).optional(),
      pageToken: z.string().optional(),
    })
    .parse(request.query);
  const { page, next } = pageOf(rows, pageToken);
  return page.length > 0 ? { [key]: page, nextPageToken: next } : {};
}
