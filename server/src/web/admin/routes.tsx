import csrfProtection from '@fastify/csrf-protection';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { reviewerOf } from '../../features/desk';
import type { Routes } from '../../http/app';
import { refusalFor } from '../../http/errors';
import { notFound, signInFirst } from '../../http/refusal';
import { keyedHash } from '../../secrets';
import { typedIn } from '../forms';
import { bookRoutes } from './books/routes';
import { decideRoutes } from './decide/routes';
import { orderRoutes } from './orders/routes';
import { paths } from './paths';
import { queueRoutes } from './queue/routes';
import { RefusedPage } from './RefusedPage';
import { signInRoutes } from './signIn/routes';
import { storeRoutes } from './stores/routes';
import { cookieOptions, sessionTokenOf, show } from './visit';

function showRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalFor(error, request);
  // What another site posted is not the reviewer's, so it is not shown back.
  const typed = refusal.status === 403 ? {} : typedIn(request.body);
  return show(
    reply.status(refusal.status),
    <RefusedPage refusal={refusal} url={request.url} reason={typed.reason} />,
  );
}

async function requireReviewer(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply | undefined> {
  if (request.reviewer) {
    return undefined;
  }
  if (request.method === 'POST') {
    throw signInFirst();
  }
  const next = request.url === paths.queue() ? null : request.url;
  return reply.redirect(paths.signIn({ next }));
}

function reviewerRoutes(app: Routes, ctx: Context): void {
  app.addHook('preValidation', requireReviewer);
  queueRoutes(app, ctx);
  decideRoutes(app, ctx);
  orderRoutes(app, ctx);
  storeRoutes(app, ctx);
  bookRoutes(app, ctx);
  app.get('/admin/*', () => {
    throw notFound('page');
  });
}

export async function deskRoutes(app: Routes, ctx: Context): Promise<void> {
  await app.register(csrfProtection, {
    cookieOpts: { ...cookieOptions(ctx), signed: true },
    getUserInfo: sessionTokenOf,
    csrfOpts: { hmacKey: keyedHash(ctx.settings.secret, 'desk', 'forms') },
  });
  app.decorateRequest('reviewer', '');
  app.setErrorHandler(showRefusal);
  app.addHook('onRequest', async request => {
    request.reviewer = (await reviewerOf(ctx, sessionTokenOf(request))) ?? '';
  });
  app.addHook('preValidation', (request, reply, done) =>
    request.method === 'POST'
      ? app.csrfProtection(request, reply, done)
      : done(),
  );
  signInRoutes(app, ctx);
  await app.register(async (scope: Routes) => reviewerRoutes(scope, ctx));
}
