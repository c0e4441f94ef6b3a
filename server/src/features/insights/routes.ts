import {
  handleSchema,
  idSchema,
  insightsQuerySchema,
  insightsSchema,
  itemViewSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import { getInsights } from './report';
import { recordAppView } from './views';

export function addViewRoute(app: Routes, ctx: Context): void {
  app.post(
    '/api/shops/:handle/items/:id/views',
    {
      schema: {
        params: z.object({ handle: handleSchema, id: idSchema }),
        body: itemViewSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ params, body }, reply) => {
      await recordAppView(ctx, params.handle, params.id, body.viewerKey);
      return reply.status(204).send();
    },
  );
}

export function addInsightsRoute(app: Routes, ctx: Context): void {
  app.get(
    '/api/insights',
    {
      schema: {
        querystring: insightsQuerySchema,
        response: { 200: insightsSchema },
      },
    },
    request => getInsights(ctx, storeIdOf(request), request.query.days),
  );
}
