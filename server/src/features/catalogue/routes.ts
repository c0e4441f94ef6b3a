import {
  catalogueChangesQuerySchema,
  catalogueChangesSchema,
  handleSchema,
  idSchema,
  itemChangesSchema,
  itemQuerySchema,
  itemRemovalSchema,
  itemSchema,
  newItemSchema,
  pageSchema,
  repricedSchema,
  repricingSchema,
  searchQuerySchema,
  shopItemSchema,
} from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { sellerOf, storeIdOf } from '../../http/caller';
import { listChanges } from './changeFeed';
import { changeItem, createItem, removeItem, type Editor } from './editing';
import { repriceItems } from './repricing';
import { getItem, listItems } from './sellerItems';
import { getShopItem, listShopItems } from './shop';

const params = z.object({ id: idSchema });

function editorOf(request: Pick<FastifyRequest, 'seller'>): Editor {
  return { sellerId: sellerOf(request).id, storeId: storeIdOf(request) };
}

export function addShopRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/shops/:handle/items',
    {
      schema: {
        params: z.object({ handle: handleSchema }),
        querystring: searchQuerySchema,
        response: { 200: pageSchema(shopItemSchema) },
      },
    },
    request => listShopItems(ctx, request.params.handle, request.query),
  );
  app.get(
    '/api/shops/:handle/items/:id',
    {
      schema: {
        params: params.extend({ handle: handleSchema }),
        response: { 200: shopItemSchema },
      },
    },
    request => getShopItem(ctx, request.params.handle, request.params.id),
  );
}

export function addReadingRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/items',
    {
      schema: {
        querystring: itemQuerySchema,
        response: { 200: pageSchema(itemSchema) },
      },
    },
    request => listItems(ctx, storeIdOf(request), request.query),
  );
  app.get(
    '/api/items/changes',
    {
      schema: {
        querystring: catalogueChangesQuerySchema,
        response: { 200: catalogueChangesSchema },
      },
    },
    request => listChanges(ctx, storeIdOf(request), request.query),
  );
  app.get(
    '/api/items/:id',
    { schema: { params, response: { 200: itemSchema } } },
    request => getItem(ctx, storeIdOf(request), request.params.id),
  );
}

export function addEditingRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/api/items',
    { schema: { body: newItemSchema, response: { 200: itemSchema } } },
    request => createItem(ctx, editorOf(request), request.body),
  );
  app.patch(
    '/api/items/:id',
    {
      schema: {
        params,
        body: itemChangesSchema,
        response: { 200: itemSchema },
      },
    },
    request =>
      changeItem(ctx, editorOf(request), request.params.id, request.body),
  );
  app.delete(
    '/api/items/:id',
    { schema: { params, response: { 200: itemRemovalSchema } } },
    request => removeItem(ctx, storeIdOf(request), request.params.id),
  );
  app.post(
    '/api/items/reprice',
    { schema: { body: repricingSchema, response: { 200: repricedSchema } } },
    request => repriceItems(ctx, storeIdOf(request), request.body),
  );
}
