import { createHash } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Context } from '../context';
import type { Routes } from '../http/app';
import { refusalFor } from '../http/errors';
import { assetText, assetUrlsOf, type Assets } from './assets';
import { PageAssets } from './parts/Document';
import { ErrorPage } from './parts/ErrorPage';

declare module 'fastify' {
  interface FastifyReply {
    /** Sends a whole HTML page. Only in a scope given to `servePages`. */
    page(page: VNode): FastifyReply;
  }
}

const MAX_FORM_BYTES = 64 * 1024;

function contentPolicy(
  { settings, gateways }: Context,
  inlineStyle: string,
): string {
  const styleHash = createHash('sha256').update(inlineStyle).digest('base64');
  const checkouts = [gateways.processor, gateways.crypto].flatMap(
    gateway => gateway?.checkoutOrigins ?? [],
  );
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'sha256-${styleHash}'`,
    "font-src 'self'",
    `img-src 'self' ${settings.publicUrl}`,
    // Older Safari does not count a socket to the same host as 'self'.
    `connect-src 'self' ${settings.publicUrl.replace(/^http/, 'ws')}`,
    // Browsers hold the redirect that follows a form to this list too.
    `form-action 'self' ${checkouts.join(' ')}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Makes a scope read forms and answer with pages, its errors included. */
export async function servePages(
  app: Routes,
  ctx: Context,
  assets: Assets,
): Promise<void> {
  const urls = assetUrlsOf(assets);
  const storeStyle = assetText(assets, 'store.css');
  const policy = contentPolicy(ctx, storeStyle);

  await app.register(formbody, { bodyLimit: MAX_FORM_BYTES });
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, hide: true };
  });
  app.decorateReply('page', function (this: FastifyReply, page: VNode) {
    const html = render(
      <PageAssets value={{ urls, storeStyle }}>{page}</PageAssets>,
    );
    return this.type('text/html; charset=utf-8')
      .header('content-security-policy', policy)
      .send(`<!doctype html>${html}`);
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error, request);
    if (refusal.retryAfterSeconds) {
      reply.header('retry-after', refusal.retryAfterSeconds);
    }
    return reply
      .status(refusal.status)
      .page(
        <ErrorPage refusal={refusal} canReload={request.method === 'GET'} />,
      );
  });
}
