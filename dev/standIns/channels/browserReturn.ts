import type { FastifyInstance } from 'fastify';

/**
 * A browser cannot open `rumfa://`. So when consent was asked for by the app's
 * browser build, the page that ends it is pointed back at that build.
 */
export function returnToBrowserApp(app: FastifyInstance): void {
  let appOrigin: string | undefined;
  app.addHook('onSend', (request, _reply, payload, done) => {
    const route = request.routeOptions.url;
    if (route === '/api/channels/:channel/consent') {
      appOrigin = request.headers.origin;
    }
    done(
      null,
      route === '/channels/:channel/return' && appOrigin
        ? String(payload).replaceAll('rumfa://', `${appOrigin}/`)
        : payload,
    );
  });
}
