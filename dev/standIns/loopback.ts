import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../server/src/context';
import { Refusal } from '../../server/src/http/refusal';
import { serveFonts } from '../pages/fonts';
import type { Faults } from './faults';
import type { OpenTable } from './tables';

export interface StandInOptions {
  clock?: Clock;
  openTable?: OpenTable;
  /** Where browsers reach its pages, if another server mounts them too. */
  pagesUrl?: string;
}

export type Part = (scope: FastifyInstance) => Promise<void>;
type Route = readonly [method: 'GET' | 'POST', url: string, status?: number];

interface WireApi<Call extends string> {
  routes: Record<Call, Route>;
  answers: Record<Call, (request: FastifyRequest) => object>;
  faults: Faults<Call>;
  authorization: string;
  errorBody(refusal: Refusal): object;
}

/** The part of the address that a route marks `:key`. */
export function keyIn(request: FastifyRequest): string {
  return (request.params as { key: string }).key;
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof z.ZodError) {
    return new Refusal(400, 'invalid_params', z.prettifyError(error));
  }
  return error instanceof Refusal
    ? error
    : new Refusal(error.statusCode ?? 500, 'unknown', error.message);
}

/** A service's JSON API, behind its key and open to planned faults. */
export function wireApi<Call extends string>(api: WireApi<Call>): Part {
  return async scope => {
    scope.setErrorHandler((error: FastifyError, _request, reply) => {
      const refusal = asRefusal(error);
      return reply.status(refusal.status).send(api.errorBody(refusal));
    });
    scope.addHook('onRequest', async ({ headers }) => {
      if (headers.authorization !== api.authorization) {
        throw new Refusal(401, 'unauthenticated', 'Invalid key');
      }
    });
    for (const call of Object.keys(api.routes) as Call[]) {
      const [method, url, status = 200] = api.routes[call];
      const handler = api.faults.around(call, (request, reply) => {
        reply.status(status);
        return api.answers[call](request);
      });
      scope.route({ method, url, handler });
    }
  };
}

/** Starts an HTTP server on a free loopback port. */
export async function serveOnLoopback(
  ...parts: Part[]
): Promise<{ url: string; close(): Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });
  for (const part of [...parts, serveFonts]) {
    await app.register(part);
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
