import type { FastifyInstance } from 'fastify';

export const MAX_JSON_BYTES = 512 * 1024;

/** Lets a route whose fields are all optional be called with no body. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text: string, done) => parseJson(request, text || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}

/** Makes every route in the scope take its body as bytes, whatever its type. */
export function takeRawBodies(scope: FastifyInstance, bodyLimit: number): void {
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, consumes: ['application/octet-stream'] };
  });
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit },
    (_request, bytes, done) => done(null, bytes),
  );
}

export function bytesOf(request: { body: unknown }): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
