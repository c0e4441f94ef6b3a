import { MINUTE_MS } from '@rumfa/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { newToken } from '../../../../server/src/secrets';
import {
  callerOf,
  catalogsOf,
  graphError,
  noSuchObject,
  throttled,
  type Catalog,
  type MetaState,
  type Product,
} from './state';

const BATCHES_PER_MINUTE = 8;
const ERRORS_SAMPLED = 2;

const product = z
  .strictObject({
    id: z.string().max(100),
    title: z.string().min(1).max(200),
    description: z.string().min(1).max(5000),
    price: z.string().regex(/^\d+\.\d\d NGN$/),
    availability: z.enum(['in stock', 'out of stock']),
    condition: z.enum(['new', 'refurbished', 'used']),
    link: z.url(),
    image_link: z.url(),
    additional_image_link: z.array(z.url()).max(20).optional(),
    brand: z.string().min(1).max(100),
    quantity_to_sell_on_facebook: z.int().min(0).optional(),
    item_group_id: z.string().max(100).optional(),
    size: z.string().max(200).optional(),
    color: z.string().max(200).optional(),
    additional_variant_attribute: z
      .string()
      .regex(/^[^,:]+:[^,:]+(,[^,:]+:[^,:]+)*$/)
      .optional(),
  })
  .refine(
    data =>
      !data.item_group_id ||
      (data.size ?? data.color ?? data.additional_variant_attribute),
    'A variant must say how it differs from the rest of its group',
  );

const batchBody = z.strictObject({
  item_type: z.literal('PRODUCT_ITEM'),
  allow_upsert: z.literal(true).optional(),
  requests: z
    .array(
      z.strictObject({
        method: z.enum(['CREATE', 'UPDATE', 'DELETE']),
        data: z.looseObject({ id: z.string() }),
      }),
    )
    .min(1)
    .max(5000)
    .refine(
      all => new Set(all.map(({ data }) => data.id)).size === all.length,
      'Duplicate retailer_id in batch',
    ),
});
type Entry = z.infer<typeof batchBody>['requests'][number];

const statusQuery = z.object({
  handle: z.string(),
  load_ids_of_invalid_requests: z.stringbool().default(false),
});

export function addBatches(app: FastifyInstance, state: MetaState): void {
  function catalogOf(request: FastifyRequest): Catalog {
    const { account } = callerOf(state, request, 'catalog_management');
    const { id } = request.params as { id: string };
    const catalog = catalogsOf(state, account).find(own => own.id === id);
    if (!catalog) {
      throw noSuchObject;
    }
    return catalog;
  }

  function countBatch(catalog: Catalog): void {
    const now = state.clock.now().getTime();
    const recent = catalog.batchTimes.filter(time => time > now - MINUTE_MS);
    if (recent.length >= BATCHES_PER_MINUTE) {
      throw throttled;
    }
    catalog.batchTimes = [...recent, now];
  }

  function faultsIn(data: Product): { message: string }[] {
    return state.rejects.atOnce?.test(String(data.title))
      ? [{ message: 'The title is not allowed' }]
      : product.safeParse(data).error?.issues ?? [];
  }

  function applies(catalog: Catalog, { method, data }: Entry): boolean {
    if (method === 'DELETE') {
      return catalog.products.delete(data.id);
    }
    if (state.rejects.later?.test(String(data.title))) {
      return false;
    }
    catalog.products.set(data.id, data);
    return true;
  }

  app.post('/:id/items_batch', request => {
    const catalog = catalogOf(request);
    countBatch(catalog);
    const checked = batchBody.parse(request.body).requests.map(entry => ({
      entry,
      errors: entry.method === 'DELETE' ? [] : faultsIn(entry.data),
    }));
    const taken = checked.filter(({ errors }) => errors.length === 0);
    const invalidIds = taken
      .filter(({ entry }) => !applies(catalog, entry))
      .map(({ entry }) => entry.data.id);
    const handle = newToken();
    state.batches.set(handle, { invalidIds, polls: 0 });
    return {
      handles: taken.length > 0 ? [handle] : [],
      validation_status: checked
        .filter(({ errors }) => errors.length > 0)
        .map(({ entry, errors }) => ({ retailer_id: entry.data.id, errors })),
    };
  });

  app.get('/:id/check_batch_request_status', request => {
    catalogOf(request);
    const query = statusQuery.parse(request.query);
    const batch = state.batches.get(query.handle);
    if (!batch) {
      throw graphError(100, 'Invalid handle');
    }
    const status = ++batch.polls === 1 ? 'started' : state.batchEnding;
    const ids = status === 'finished' ? batch.invalidIds : [];
    const errors = ids
      .slice(0, ERRORS_SAMPLED)
      .map((id, line) => ({ line, id, message: 'The image cannot be read' }));
    const result = {
      handle: query.handle,
      status,
      errors,
      errors_total_count: ids.length,
      ids_of_invalid_requests: query.load_ids_of_invalid_requests ? ids : [],
    };
    return { data: [result] };
  });
}
