import {
  orderQuerySchema,
  orderRefSchema,
  orderSchema,
  pageSchema,
  sellerRefundSchema,
  shipmentSchema,
} from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import type { OrderKey } from '../timeline';
import {
  cancelOrder,
  getOrder,
  listOrders,
  protectOrder,
  refundOrder,
  shipOrder,
} from './selling';

export const orderRoute = {
  params: z.object({ ref: orderRefSchema }),
  response: { 200: orderSchema },
};

export function ownOrder(
  request: Pick<FastifyRequest, 'seller'> & { params: { ref: string } },
): OrderKey {
  return { storeId: storeIdOf(request), ref: request.params.ref };
}

export function sellerRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/orders',
    {
      schema: {
        querystring: orderQuerySchema,
        response: { 200: pageSchema(orderSchema) },
      },
    },
    request => listOrders(ctx, storeIdOf(request), request.query),
  );
  app.get('/api/orders/:ref', { schema: orderRoute }, request =>
    getOrder(ctx, ownOrder(request)),
  );
  app.post(
    '/api/orders/:ref/ship',
    { schema: { ...orderRoute, body: shipmentSchema } },
    request => shipOrder(ctx, ownOrder(request), request.body),
  );
  app.post('/api/orders/:ref/cancel', { schema: orderRoute }, request =>
    cancelOrder(ctx, ownOrder(request)),
  );
  app.post('/api/orders/:ref/protect', { schema: orderRoute }, request =>
    protectOrder(ctx, ownOrder(request)),
  );
  app.post(
    '/api/orders/:ref/refund',
    { schema: { ...orderRoute, body: sellerRefundSchema } },
    request => refundOrder(ctx, ownOrder(request), request.body),
  );
}
