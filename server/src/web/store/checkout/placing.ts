import type { BuyerDetails, PlacedOrder } from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import { keyedHash, sameSecret } from '../../../secrets';
import type { ByField } from '../../forms';
import { withQuery } from '../../withQuery';
import { keptViewerKey } from '../cookies';
import { readPricedChoice } from '../pricedChoice';

/** The checkout form's fields, for the contract's schema to check. */
export function typedDetails(
  request: FastifyRequest,
  typed: ByField,
): Record<keyof BuyerDetails, unknown> {
  const { buyerName, buyerPhone, buyerEmail, address, method, bookedFor } =
    typed;
  const delivery = readPricedChoice(typed.delivery);
  return {
    buyerName,
    buyerPhone,
    buyerEmail,
    address,
    method,
    bookedFor,
    delivery: delivery.id,
    totalSeenKobo: Number(typed.itemsKobo) + (delivery.kobo ?? 0),
    viewerKey: keptViewerKey(request),
  };
}

/** The same form sent twice has the same key, and so makes one order. */
export function senderOf(
  ctx: Context,
  request: FastifyRequest,
  typed: ByField,
): { ip: string; idempotencyKey?: string } {
  return {
    ip: request.ip,
    idempotencyKey:
      typed.formKey &&
      keyedHash(ctx.settings.secret, 'checkout form', JSON.stringify(typed)),
  };
}

function signCheckout(ctx: Context, buyerToken: string, url: string): string {
  return keyedHash(ctx.settings.secret, 'checkout url', `${buyerToken} ${url}`);
}

/** The page that shows a new order's link before the buyer leaves to pay. */
export function placedPath(
  ctx: Context,
  { buyerToken, checkoutUrl }: PlacedOrder,
): string {
  return checkoutUrl
    ? withQuery(`/o/${buyerToken}/placed`, {
        pay: checkoutUrl,
        proof: signCheckout(ctx, buyerToken, checkoutUrl),
      })
    : `/o/${buyerToken}/placed`;
}

/** The checkout address in `placedPath`, unless someone else put it there. */
export function provenCheckoutUrl(
  ctx: Context,
  buyerToken: string,
  { pay = '', proof = '' }: ByField,
): string | null {
  return sameSecret(proof, signCheckout(ctx, buyerToken, pay)) ? pay : null;
}
