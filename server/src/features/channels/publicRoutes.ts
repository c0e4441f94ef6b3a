import { handleSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { feedOf } from './meta/feed';

export function addPublicRoutes(app: Routes, ctx: Context): void {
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
