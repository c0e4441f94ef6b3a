import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Settings } from '../context';
import { MAX_JSON_BYTES, allowEmptyJson } from './bodies';
import { dropConnectionsAsTheyFinish } from './closing';
import { answerError } from './errors';
import { logReply, loggerOptions } from './logging';
import { openApiOptions } from './openApi';
import { tooManyTries } from './rateLimits';
import { notFound } from './refusal';

export type Routes = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

// Made once: Fastify's own plugin would build it again for each request.
const addSafetyHeaders = helmet({
  // Pages replace this with a policy that names what they load.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

async function addPlugins(app: Routes, settings: Settings): Promise<void> {
  app.addHook('onRequest', (request, reply, done) =>
    addSafetyHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // Up to a page's size, a stream costs more than the compression itself.
    syncThreshold: 96 * 1024,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(cookie, { secret: settings.secret });
  await app.register(swagger, openApiOptions(settings.publicUrl));
  const perIp = settings.rateLimits.requestsPerIp;
  if (perIp) {
    await app.register(rateLimit, {
      max: perIp.max,
      timeWindow: perIp.seconds * 1000,
      errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
    });
  }
}

export async function createHttpApp(settings: Settings): Promise<Routes> {
  const app: Routes = Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.proxyHops,
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for a photo on a very slow connection.
    requestTimeout: 5 * 60_000,
    // A request that has reached a closing server is still answered.
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorateRequest('seller', null);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed from their schemas, so they are not parsed again.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', logReply);
  allowEmptyJson(app);
  dropConnectionsAsTheyFinish(app);
  await addPlugins(app, settings);
  return app;
}
