import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  later,
  shareOf,
  type BuyerDetails,
  type Checkout,
  type PlacedOrder,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { violates } from '../../db/connection';
import type { LineSnapshot } from '../../db/tables/orders';
import { inTransaction, type Tx } from '../../db/transaction';
import { countUse } from '../../http/rateLimits';
import { newToken } from '../../secrets';
import { lockItems } from '../catalogue';
import { searchTextOf } from '../orders';
import { addAttempt, openCheckout } from '../payments';
import { claimStock, needsOf } from '../stock';
import { getStorefront } from '../stores';
import { addToTimeline, announce, type OrderRow } from '../timeline';
import { checkBuyer, checkOrder } from './checks';
import { offerOfCart } from './lines';
import { priceBasket, type Basket, type PricedBasket } from './pricing';
import {
  findRepeat,
  fingerprintOf,
  type Caller,
  type Fingerprint,
} from './repeats';

// No vowels, which could spell a word, and nothing mistaken for 0 or 1.
const REF_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

type OrderRequest = BuyerDetails & Partial<Fingerprint>;

function newRef(): string {
  return 'R###-#####'.replace(/#/g, () =>
    REF_ALPHABET.charAt(randomInt(REF_ALPHABET.length)),
  );
}

async function insertOrder(
  tx: Tx,
  { store, offer }: Basket,
  priced: PricedBasket,
  request: OrderRequest,
): Promise<OrderRow> {
  const ref = newRef();
  const expiresAt = later(tx.now, DAY_MS);
  const order = await tx.db
    .insertInto('orders')
    .values({
      id: randomUUID(),
      storeId: store.id,
      ref,
      buyerToken: newToken(),
      buyerName: request.buyerName,
      buyerPhone: request.buyerPhone,
      buyerEmail: request.buyerEmail ?? null,
      searchText: searchTextOf(ref, request.buyerName, request.buyerPhone),
      viewerKey: request.viewerKey ?? null,
      address: request.address || null,
      totalKobo: priced.totalKobo,
      feeKobo: shareOf(priced.totalKobo, tx.settings.feeBasisPoints),
      protected: priced.protected,
      method: request.method,
      fulfilment: priced.fulfilment,
      daysToShip: priced.daysToShip,
      payLinkId: offer.payLinkId,
      idempotencyHash: request.idempotencyHash ?? null,
      requestHash: request.requestHash ?? null,
      bookedFor: request.bookedFor ? new Date(request.bookedFor) : null,
      checkAt: expiresAt,
      expiresAt,
      createdAt: tx.now,
      updatedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...order, storeName: store.name };
}

async function insertLines(
  tx: Tx,
  orderId: string,
  lines: LineSnapshot[],
): Promise<void> {
  await sql`
    insert into order_lines (
      order_id, kind, item_id, option_id, name_snapshot, description_snapshot,
      photo_ids, unit_kobo, qty, note, position
    )
    select ${orderId}, lines.* from rows from (
      json_to_recordset(${JSON.stringify(lines)}) as (
        kind text, "itemId" uuid, "optionId" uuid, "nameSnapshot" text,
        "descriptionSnapshot" text, "photoIds" uuid[], "unitKobo" bigint,
        qty integer, note text
      )
    ) with ordinality lines`.execute(tx.db);
}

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
    const order = await insertOrder(tx, basket, priced, request);
    await insertLines(tx, order.id, priced.lines);
    await claimStock(tx, order, needsOf(priced.lines));
    await addToTimeline(tx, order, { actor: 'buyer', title: 'Order placed' });
    await announce(tx, order);
    return { order, attempt: await addAttempt(tx, order) };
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
