import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  businessIdsOf,
  callerOf,
  graphError,
  listReply,
  newId,
  noSuchObject,
  type MetaState,
} from './state';

const newCatalog = z.strictObject({
  name: z.string().min(1),
  vertical: z.literal('commerce'),
});

export function addCatalog(
  state: MetaState,
  businessId: string,
  name: string,
): string {
  const id = newId();
  const empty = { products: new Map(), batchTimes: [] };
  state.catalogs.push({ id, name, businessId, ...empty });
  return id;
}

export function addCatalogs(app: FastifyInstance, state: MetaState): void {
  function businessOf(request: FastifyRequest): string {
    const { account } = callerOf(state, request, 'catalog_management');
    const { id } = request.params as { id: string };
    if (!businessIdsOf(state, account).includes(id)) {
      throw noSuchObject;
    }
    return id;
  }

  app.get('/me', request => {
    const { account, systemUser } = callerOf(state, request);
    const [businessId] = systemUser ? businessIdsOf(state, account) : [];
    return { id: account, client_business_id: businessId };
  });

  app.get('/me/businesses', request => {
    const caller = callerOf(state, request, 'business_management');
    const ids = caller.systemUser ? [] : businessIdsOf(state, caller.account);
    return listReply(
      request,
      ids.map(id => ({ id, name: `Portfolio ${id}` })),
    );
  });

  app.get('/:id/owned_product_catalogs', request => {
    const businessId = businessOf(request);
    return listReply(
      request,
      state.catalogs
        .filter(catalog => catalog.businessId === businessId)
        .map(({ id, name }) => ({ id, name })),
    );
  });

  app.post('/:id/owned_product_catalogs', request => {
    const businessId = businessOf(request);
    if (state.businesses.some(one => one.id === businessId && one.employee)) {
      throw graphError(200, 'Only an admin can create a catalogue');
    }
    const { name } = newCatalog.parse(request.body);
    return { id: addCatalog(state, businessId, name) };
  });
}
