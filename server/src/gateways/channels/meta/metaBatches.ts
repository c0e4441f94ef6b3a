import { z } from 'zod';
import type { Removal } from '../channelSync';
import type { Graph } from './graph';
import type {
  BatchOutcome,
  BatchReceipt,
  MetaGateway,
  MetaProduct,
} from './metaGateway';

const batchReply = z.object({
  handles: z.array(z.string()).default([]),
  validation_status: z
    .array(
      z.object({
        retailer_id: z.string().optional(),
        errors: z
          .array(z.object({ message: z.string().optional() }))
          .default([]),
      }),
    )
    .default([]),
});

const batchStatus = z.object({
  status: z.string().toLowerCase(),
  errors: z
    .array(
      z.object({ id: z.string().nullish(), message: z.string().nullish() }),
    )
    .default([]),
  ids_of_invalid_requests: z.array(z.string()).default([]),
});

function requestFor(item: MetaProduct | Removal): object {
  return 'removeId' in item
    ? { method: 'DELETE', data: { id: item.removeId } }
    : { method: 'UPDATE', data: item };
}

function receiptOf(reply: z.infer<typeof batchReply>): BatchReceipt {
  return {
    handle: reply.handles[0] ?? null,
    rejections: Object.fromEntries(
      reply.validation_status.flatMap(({ retailer_id: id, errors: [first] }) =>
        id && first ? [[id, first.message ?? null]] : [],
      ),
    ),
  };
}

function outcomeOf(batch?: z.infer<typeof batchStatus>): BatchOutcome {
  switch (batch?.status) {
    case 'finished':
      return {
        status: 'finished',
        // `errors` is only a sample, so some invalid ids come without a reason.
        rejections: Object.fromEntries([
          ...batch.ids_of_invalid_requests.map(id => [id, null]),
          ...batch.errors.flatMap(({ id, message }) =>
            id ? [[id, message ?? null]] : [],
          ),
        ]),
      };
    case 'canceled':
    case 'error':
      return { status: 'failed' };
    default:
      return { status: 'running' };
  }
}

export function metaBatches(
  graph: Graph,
): Pick<MetaGateway, 'catalog' | 'batchOutcome'> {
  return {
    catalog: (token, catalogId) => ({
      async push(...items) {
        const reply = await graph.call({
          method: 'POST',
          path: `${catalogId}/items_batch`,
          token,
          json: {
            item_type: 'PRODUCT_ITEM',
            allow_upsert: true,
            requests: items.map(requestFor),
          },
          reply: batchReply,
        });
        return receiptOf(reply);
      },
    }),

    async batchOutcome(token, catalogId, handle) {
      const { data } = await graph.call({
        method: 'GET',
        path: `${catalogId}/check_batch_request_status`,
        token,
        query: {
          handle,
          fields: Object.keys(batchStatus.shape).join(','),
          load_ids_of_invalid_requests: 'true',
        },
        reply: z.object({ data: z.array(batchStatus) }),
      });
      return outcomeOf(data[0]);
    },
  };
}
