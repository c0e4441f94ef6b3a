import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../../server/src/http/refusal';
import { Faults } from '../faults';
import type { Part } from '../loopback';

/** A refusal, in the wire format of the service being played. */
export class WireError extends Error {
  constructor(
    readonly status: number,
    readonly body: object,
    readonly headers: Record<string, string> = {},
  ) {
    super(`Refused with ${status}`);
  }
}

export interface ChannelStandIn<Settings, State> {
  settings: Settings;
  state: State;
  /** A call goes by its method and its path's last word: `POST items_batch`. */
  faults: Faults<string>;
  pages: Part;
  /** Removes Rumfa from one account, or from all. */
  revoke(account?: string): void;
  /** Ends every planned fault. */
  reset(): void;
  close(): Promise<void>;
}

/** An API with errors of its own shape, every route open to planned faults. */
export function wireOf(
  errorFor: (status: number, message: string) => WireError,
  addRoutes: (scope: FastifyInstance) => void,
): { api: Part; faults: Faults<string> } {
  const faults = new Faults<string>();

  function asWireError(error: Error): WireError {
    if (error instanceof z.ZodError) {
      return errorFor(400, z.prettifyError(error));
    }
    return error instanceof WireError
      ? error
      : errorFor(error instanceof Refusal ? error.status : 500, error.message);
  }

  const api: Part = async scope => {
    await scope.register(formbody);
    scope.setErrorHandler((error: Error, _request, reply) => {
      const { status, headers, body } = asWireError(error);
      return reply.status(status).headers(headers).send(body);
    });
    scope.addHook('onRoute', route => {
      const [lastWord] = /\w+$/.exec(route.url.replace(/\/:id$/, '')) ?? [];
      const answer = route.handler.bind(scope);
      route.handler = faults.around(`${route.method} ${lastWord}`, answer);
    });
    addRoutes(scope);
  };
  return { api, faults };
}

export function bearerOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /, '') ?? '';
}

// Small, so that a client that ignores paging is soon found out.
const PAGE_SIZE = 2;

export function pageOf<Row>(
  rows: Row[],
  cursor = '0',
): { page: Row[]; next?: string } {
  const end = Number(cursor) + PAGE_SIZE;
  return {
    page: rows.slice(Number(cursor), end),
    next: end < rows.length ? String(end) : undefined,
  };
}
