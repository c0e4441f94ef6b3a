import { channelSchema, handleSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { receiveConsent } from './links/consent';
import { sendReturnPage } from './links/returnPage';
import { feedOf } from './meta/feed';

export function addPublicRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/channels/:channel/return',
    {
      // A link checker's HEAD request must not use the state up.
      exposeHeadRoute: false,
      schema: {
        hide: true,
        params: z.object({ channel: channelSchema }),
        querystring: z.object({
          state: z.string().default(''),
          code: z.string().optional(),
        }),
      },
    },
    async ({ params, query }, reply) =>
      sendReturnPage(reply, await receiveConsent(ctx, params.channel, query)),
  );

  app.get(
    '/s/:handle/feed.csv',
    { schema: { params: z.object({ handle: handleSchema }) } },
    async ({ params, headers }, reply) => {
      const feed = await feedOf(ctx, params.handle);
      const etag = `W/"${feed.mark}"`;
      const caching = { etag, 'cache-control': 'no-cache' };
      if (headers['if-none-match'] === etag) {
        return reply.status(304).headers(caching).send();
      }
      const text = await feed.text();
      return reply.headers(caching).type('text/csv; charset=utf-8').send(text);
    },
  );
}
