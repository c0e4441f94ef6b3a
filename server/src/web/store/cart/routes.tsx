import type { Context } from '../../../context';
import type { Routes } from '../../../http/app';
import {
  quoteVisit,
  saveCart,
  shopParams,
  shopPath,
  startVisit,
} from '../visit';
import { cartStepSchema, withLine } from './cartLines';
import { CartPage } from './CartPage';

export function cartRoutes(app: Routes, ctx: Context): void {
  const options = { schema: { params: shopParams } };

  app.get('/s/:handle/cart', options, async ({ params }, reply) => {
    const visit = await startVisit(ctx, reply, params.handle);
    const quote = await quoteVisit(ctx, visit);
    if (quote?.lines.length === 0) {
      // The page names what has gone; once is enough.
      saveCart(ctx, reply, visit, []);
    }
    return reply.page(<CartPage visit={visit} quote={quote} />);
  });

  app.post(
    '/s/:handle/cart',
    { schema: { ...options.schema, body: cartStepSchema } },
    async ({ params, body }, reply) => {
      const visit = await startVisit(ctx, reply, params.handle);
      const saved = saveCart(ctx, reply, visit, withLine(visit.cart, body));
      return reply.redirect(shopPath(saved, '/cart'), 303);
    },
  );
}
