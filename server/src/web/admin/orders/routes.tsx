import { idSchema, orderRefSchema, searchQuerySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { getOrderFile, searchOrders } from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { paths } from '../paths';
import { show } from '../visit';
import { OrderFilePage } from './OrderFilePage';
import { OrderSearchPage } from './OrderSearchPage';

const querystring = searchQuerySchema.extend({ store: idSchema.optional() });
const params = z.object({ ref: orderRefSchema });

export function orderRoutes(app: Routes, ctx: Context): void {
  app.get(
    paths.orders(),
    { schema: { querystring } },
    async ({ query }, reply) =>
      show(
        reply,
        <OrderSearchPage
          query={query}
          found={await searchOrders(ctx, query)}
        />,
      ),
  );

  app.get(
    paths.order(':ref'),
    { schema: { params } },
    async (request, reply) => {
      const file = await getOrderFile(ctx, request.params.ref);
      return show(reply, <OrderFilePage file={file} now={ctx.clock.now()} />);
    },
  );
}
