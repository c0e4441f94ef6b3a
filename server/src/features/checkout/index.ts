import {
  cartSchema,
  checkoutSchema,
  handleSchema,
  placedOrderSchema,
  quoteSchema,
  shopSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { placeOrder } from './placing';
import { getShop, quoteCart } from './pricing';
import { callerHeaders, callerOf } from './repeats';

export { checkTotal } from './checks';
export { missingChoice, plainLine, snapshotOf } from './lines';
export { orderBasket, placeOrder } from './placing';
export {
  getShop,
  quoteBasket,
  quoteCart,
  shopOf,
  type Basket,
} from './pricing';
export { callerHeaders, callerOf, type Caller } from './repeats';

const params = z.object({ handle: handleSchema });

export const checkoutFeature: Feature = {
  routes(app, ctx) {
    app.get(
      '/api/shops/:handle',
      { schema: { params, response: { 200: shopSchema } } },
      request => getShop(ctx, request.params.handle),
    );
    app.post(
      '/api/shops/:handle/quote',
      { schema: { params, body: cartSchema, response: { 200: quoteSchema } } },
      request => quoteCart(ctx, request.params.handle, request.body),
    );
    app.post(
      '/api/shops/:handle/orders',
      {
        schema: {
          params,
          headers: callerHeaders,
          body: checkoutSchema,
          response: { 201: placedOrderSchema },
        },
      },
      (request, reply) => {
        reply.status(201);
        return placeOrder(
          ctx,
          request.params.handle,
          request.body,
          callerOf(request),
        );
      },
    );
  },
};
