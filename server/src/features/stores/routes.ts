import {
  bankAccountSchema,
  bankSchema,
  handleAvailabilitySchema,
  handleSchema,
  newStoreSchema,
  pageSchema,
  resolvedAccountSchema,
  storeChangesSchema,
  storeSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { sellerOf, storeIdOf } from '../../http/caller';
import { listBanks, resolveAccountName } from './banks';
import { changeStore } from './editing';
import { standingOf } from './handles';
import { sendPayoutCode } from './payoutAccount';
import { getStore } from './reading';
import { createStore } from './setup';

export function bankRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/banks',
    { schema: { response: { 200: pageSchema(bankSchema) } } },
    async () => ({ data: await listBanks(ctx), nextCursor: null }),
  );

  app.post(
    '/api/banks/resolve',
    {
      schema: {
        body: bankAccountSchema,
        response: { 200: resolvedAccountSchema },
      },
    },
    async request => {
      const { id } = sellerOf(request);
      return { accountName: await resolveAccountName(ctx, request.body, id) };
    },
  );

  app.post('/api/store/payout-code', async request => {
    await sendPayoutCode(ctx, sellerOf(request).id, request.ip);
    return {};
  });
}

export function storeRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/api/store',
    { schema: { body: newStoreSchema, response: { 201: storeSchema } } },
    async (request, reply) => {
      const store = await createStore(ctx, sellerOf(request).id, request.body);
      return reply.status(201).send(store);
    },
  );

  app.get(
    '/api/store',
    { schema: { response: { 200: storeSchema } } },
    request => getStore(ctx, storeIdOf(request)),
  );

  app.patch(
    '/api/store',
    { schema: { body: storeChangesSchema, response: { 200: storeSchema } } },
    request => changeStore(ctx, storeIdOf(request), request.body),
  );

  app.get(
    '/api/handles/:handle',
    {
      schema: {
        params: z.object({ handle: handleSchema }),
        response: { 200: handleAvailabilitySchema },
      },
    },
    async request => {
      const { storeId } = sellerOf(request);
      const standing = await standingOf(ctx, request.params.handle, storeId);
      return { available: standing !== 'taken' };
    },
  );
}
