import type { BuyerDetails, Checkout, PlacedOrder } from '@rumfa/contract';
import type { Context } from '../../context';
import { violates } from '../../db/connection';
import { inTransaction } from '../../db/transaction';
import { write } from '../../db/writes';
import { countUse } from '../../http/rateLimits';
import { lockItems } from '../catalogue';
import { newAttempt, openCheckout } from '../payments';
import { needsOf, newClaims } from '../stock';
import { getStorefront } from '../stores';
import { announce, timelineEntry } from '../timeline';
import { checkBuyer, checkOrder } from './checks';
import { offerOfCart } from './lines';
import { newOrder, type OrderRequest } from './newOrder';
import { priceBasket, type Basket } from './pricing';
import { findRepeat, fingerprintOf, type Caller } from './repeats';

async function placeNew(
  ctx: Context,
  basket: Basket,
  request: OrderRequest,
): Promise<PlacedOrder> {
  checkBuyer(ctx, basket, request);
  const placed = await inTransaction(ctx, async tx => {
    const items = await lockItems(tx, basket.store.id, basket.offer.itemIds);
    const priced = await priceBasket(tx, basket, items);
    checkOrder(basket, priced, request, tx.now);
    const { order, records } = newOrder(tx, basket, priced, request);
    const attempt = newAttempt(tx, order);
    await write(
      tx,
      ...records,
      newClaims(tx, order, needsOf(priced.lines)),
      timelineEntry(tx, order, { actor: 'buyer', title: 'Order placed' }),
      attempt.record,
    );
    await announce(tx, order);
    return { order, attempt };
  });
  const { ref, buyerToken } = placed.order;
  const start = await openCheckout(ctx, placed.order, placed.attempt);
  return { ref, buyerToken, ...start };
}

/** Claims the stock, saves the order, and then asks for its payment page. */
export async function orderBasket(
  ctx: Context,
  basket: Basket,
  details: BuyerDetails,
  { ip, idempotencyKey }: Caller,
): Promise<PlacedOrder> {
  await countUse(ctx, 'ordersPerPhone', details.buyerPhone);
  await countUse(ctx, 'ordersPerIp', ip);
  const fingerprint = idempotencyKey
    ? fingerprintOf(ctx, basket, details, idempotencyKey)
    : undefined;
  const request = { ...details, ...fingerprint };
  try {
    return await placeNew(ctx, basket, request);
  } catch (err) {
    if (violates(err, 'orders_ref_key')) {
      return placeNew(ctx, basket, request);
    }
    // A repeat fails on its key, or sooner on the stock that its first try claimed.
    const earlier = fingerprint && (await findRepeat(ctx, fingerprint));
    if (!earlier) {
      throw err;
    }
    return earlier;
  }
}

export async function placeOrder(
  ctx: Context,
  handle: string,
  checkout: Checkout,
  caller: Caller,
): Promise<PlacedOrder> {
  const basket = {
    store: await getStorefront(ctx, handle),
    offer: offerOfCart(checkout.lines),
    delivery: checkout.delivery,
  };
  return orderBasket(ctx, basket, checkout, caller);
}
