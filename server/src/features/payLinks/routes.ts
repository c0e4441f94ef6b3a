import {
  buyerDetailsSchema,
  deliveryChoiceSchema,
  idSchema,
  linkTokenSchema,
  newPayLinkSchema,
  pageQuerySchema,
  pageSchema,
  payLinkOfferSchema,
  payLinkSchema,
  placedOrderSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import { callerHeaders, callerOf } from '../checkout';
import { createPayLink, listPayLinks, withdrawPayLink } from './making';
import { getPayLinkOffer, orderFromPayLink } from './offers';

export function payLinkRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/pay-links',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(payLinkSchema) },
      },
    },
    request => listPayLinks(ctx, storeIdOf(request), request.query),
  );
  app.post(
    '/api/pay-links',
    { schema: { body: newPayLinkSchema, response: { 201: payLinkSchema } } },
    (request, reply) => {
      reply.status(201);
      return createPayLink(ctx, storeIdOf(request), request.body);
    },
  );
  app.post(
    '/api/pay-links/:id/withdraw',
    {
      schema: {
        params: z.object({ id: idSchema }),
        response: { 200: payLinkSchema },
      },
    },
    request => withdrawPayLink(ctx, storeIdOf(request), request.params.id),
  );
}

export function offerRoutes(app: Routes, ctx: Context): void {
  const params = z.object({ token: linkTokenSchema });
  app.get(
    '/api/offers/:token',
    {
      schema: {
        params,
        querystring: z.object({ delivery: deliveryChoiceSchema.optional() }),
        response: { 200: payLinkOfferSchema },
      },
    },
    request =>
      getPayLinkOffer(ctx, request.params.token, request.query.delivery),
  );
  app.post(
    '/api/offers/:token/orders',
    {
      schema: {
        params,
        headers: callerHeaders,
        body: buyerDetailsSchema,
        response: { 201: placedOrderSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      return orderFromPayLink(
        ctx,
        request.params.token,
        request.body,
        callerOf(request),
      );
    },
  );
}
