import cors from '@fastify/cors';
import { pageQuerySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Routes } from '../../server/src/http/app';
import { serveFonts } from '../pages/fonts';
import { returnToBrowserApp } from '../standIns/channels';
import { controls, type DevTools } from './controls';
import { addHomePage } from './home';

const outboxQuerySchema = pageQuerySchema.extend({ to: z.string().optional() });

/** The app's browser build is served from another port. */
async function allowOtherOrigins(app: Routes): Promise<void> {
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 3600,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    done();
  });
}

function addJsonRoutes(app: Routes, tools: DevTools): void {
  const { outbox, paystack, crypto } = tools.standIns;
  app.get(
    '/dev/outbox',
    { schema: { querystring: outboxQuerySchema } },
    async ({ query }) => {
      await tools.drain();
      const messages = outbox.messages(query.to);
      // The cursor counts the older messages, which new ones do not change.
      const unread = messages.slice(-Number(query.cursor ?? 0));
      const left = unread.length - query.limit;
      return {
        data: unread.slice(0, query.limit),
        nextCursor: left > 0 ? String(left) : null,
      };
    },
  );
  app.get('/dev/processor', async () => ({
    ...paystack.statement(),
    crypto: crypto.statement(),
  }));
  for (const [name, control] of Object.entries(controls)) {
    app.post(`/dev/${name}`, async ({ body }) => {
      await control(tools, body);
      await tools.drain();
      return { now: tools.clock.now().toISOString() };
    });
  }
}

export async function addDevRoutes(
  app: Routes,
  tools: DevTools,
): Promise<void> {
  const { paystack, crypto, channels } = tools.standIns;
  await allowOtherOrigins(app);
  returnToBrowserApp(app);
  await app.register(async (scope: Routes) => {
    scope.addHook('onRoute', route => {
      route.schema = { ...route.schema, hide: true };
    });
    addJsonRoutes(scope, tools);
    await scope.register((own: Routes) => addHomePage(own, tools));
    await scope.register(serveFonts);
    await scope.register(paystack.pages);
    await scope.register(crypto.pages);
    await scope.register(channels.routes);
  });
}
