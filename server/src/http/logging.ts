import type {
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
} from 'fastify';

/**
 * Addresses hold order and chat tokens, and database errors carry row values,
 * so logs name only a request's route and an error's own message.
 */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: request => ({
        method: request.method,
        url: request.routeOptions.url,
      }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}

export function logReply(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  request.log.info({
    req: request,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}
