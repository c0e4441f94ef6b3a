import { idSchema, searchQuerySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { getStoreFile, searchStores } from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { pageNumberSchema, readPage } from '../numberedPages';
import { paths } from '../paths';
import { show } from '../visit';
import { StoreFilePage } from './StoreFilePage';
import { StoreSearchPage } from './StoreSearchPage';

const querystring = searchQuerySchema
  .pick({ q: true })
  .extend({ page: pageNumberSchema });
const params = z.object({ id: idSchema });

export function storeRoutes(app: Routes, ctx: Context): void {
  app.get(
    paths.stores(),
    { schema: { querystring } },
    async ({ query }, reply) => {
      const stores = await readPage(query.page, range =>
        searchStores(ctx, query.q, range),
      );
      return show(reply, <StoreSearchPage q={query.q} stores={stores} />);
    },
  );

  app.get(
    paths.store(':id'),
    { schema: { params } },
    async (request, reply) => {
      const file = await getStoreFile(ctx, request.params.id);
      return show(reply, <StoreFilePage file={file} now={ctx.clock.now()} />);
    },
  );
}
