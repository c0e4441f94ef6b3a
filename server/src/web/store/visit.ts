import {
  handleSchema,
  type CartLine,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { getShop, quoteCart } from '../../features/checkout';
import { typedIn, type ByField } from '../forms';
import { withQuery } from '../withQuery';
import { packLines, unpackLines } from './cart/cartLines';
import {
  findOpenOrder,
  keptViewerKey,
  newViewerKey,
  remember,
  type OpenOrder,
} from './cookies';

export const shopParams = z.object({ handle: handleSchema });

/** One buyer's request to one shop. */
export interface Visit {
  shop: Shop;
  viewerKey: string;
  openOrder: OpenOrder | null;
  cart: CartLine[];
  /** The packed cart, when it has to ride in links because cookies are off. */
  carried?: string;
}

export async function startVisit(
  ctx: Context,
  reply: FastifyReply,
  handle: string,
): Promise<Visit> {
  const { request } = reply;
  const [shop, openOrder] = await Promise.all([
    getShop(ctx, handle),
    findOpenOrder(ctx, request),
  ]);
  const kept = request.cookies.cart;
  const carried = kept === undefined ? typedIn(request.query).cart : undefined;
  const cart = unpackLines(kept ?? carried);
  return {
    shop,
    openOrder,
    cart,
    viewerKey: keptViewerKey(request) ?? newViewerKey(ctx, reply),
    carried: cart.length > 0 ? carried : undefined,
  };
}

/** Gives the visit as it is with the new cart, for the redirect that follows. */
export function saveCart(
  ctx: Context,
  reply: FastifyReply,
  visit: Visit,
  cart: CartLine[],
): Visit {
  const packed = packLines(cart);
  remember(ctx, reply, 'cart', packed, `/s/${visit.shop.handle}`);
  return {
    ...visit,
    cart,
    carried: keptViewerKey(reply.request) ? undefined : packed,
  };
}

export function shopPath(
  { shop, carried }: Visit,
  path = '',
  query: ByField = {},
): string {
  return withQuery(`/s/${shop.handle}${path}`, { ...query, cart: carried });
}

/** The cart at today's prices and stock, or null when it is empty. */
export async function quoteVisit(
  ctx: Context,
  { shop, cart }: Visit,
): Promise<Quote | null> {
  return cart.length > 0 ? quoteCart(ctx, shop.handle, { lines: cart }) : null;
}
