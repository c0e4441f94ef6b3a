import type { BuyerDetails, PlacedOrder } from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { conflict } from '../../http/refusal';
import { keyedHash } from '../../secrets';
import { payAgain } from '../orders';
import type { Basket } from './pricing';

export interface Caller {
  ip: string;
  idempotencyKey?: string;
}

export interface Fingerprint {
  idempotencyHash: string;
  requestHash: string;
}

export const callerHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .max(200, 'Use an Idempotency-Key of at most 200 characters')
    .optional(),
});

export function callerOf({
  ip,
  headers,
}: Pick<FastifyRequest, 'ip' | 'headers'>): Caller {
  return { ip, idempotencyKey: headers['idempotency-key']?.toString() };
}

/** A key belongs to one buyer at one store, so strangers' keys never meet. */
export function fingerprintOf(
  { settings: { secret } }: Context,
  { store, offer }: Basket,
  request: BuyerDetails,
  key: string,
): Fingerprint {
  const owner = `${store.id} ${request.buyerPhone} ${key}`;
  const asked = JSON.stringify([
    offer.payLinkId,
    { ...request, viewerKey: undefined },
  ]);
  return {
    idempotencyHash: keyedHash(secret, 'order key', owner),
    requestHash: keyedHash(secret, 'order request', asked),
  };
}

/** The order that this key already placed. Only the same request gets its link. */
export async function findRepeat(
  ctx: Context,
  { idempotencyHash, requestHash }: Fingerprint,
): Promise<PlacedOrder | undefined> {
  const order = await ctx.db
    .selectFrom('orders')
    .innerJoin('payments', 'payments.orderId', 'orders.id')
    .select(['ref', 'buyerToken', 'requestHash', 'checkoutUrl'])
    .select(['orders.status', 'orders.method'])
    .where('idempotencyHash', '=', idempotencyHash)
    .orderBy('payments.seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!order) {
    return undefined;
  }
  if (order.requestHash !== requestHash) {
    throw conflict(
      'key_reused',
      'This checkout already placed a different order. Start it again',
    );
  }
  const { ref, buyerToken, checkoutUrl } = order;
  return !checkoutUrl && order.status === 'awaiting_payment'
    ? { ref, buyerToken, ...(await payAgain(ctx, buyerToken, order.method)) }
    : { ref, buyerToken, checkoutUrl };
}
