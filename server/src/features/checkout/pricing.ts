import {
  totalOf,
  type Cart,
  type Fulfilment,
  type Quote,
  type Shop,
  type Storefront,
} from '@rumfa/contract';
import type { Context } from '../../context';
import type { LineSnapshot } from '../../db/tables/orders';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import { findItems, type ItemRecord } from '../catalogue';
import { presentLine } from '../orders';
import { paymentMethodsOf } from '../payments';
import { findShortages, needsOf, sameUnit, type Shortage } from '../stock';
import { getStorefront } from '../stores';
import {
  missingChoice,
  offerOfCart,
  plainLine,
  type Goods,
  type Offer,
} from './lines';

const USUAL_DAYS_TO_SHIP = 7;

/** An offer at one store, with the buyer's choice of how to get it. */
export interface Basket {
  store: Storefront;
  offer: Offer;
  delivery: Cart['delivery'];
}

export interface PricedBasket extends Omit<Quote, 'lines'> {
  lines: (LineSnapshot & { refusal: Refusal | null })[];
}

function refusalOf(
  line: LineSnapshot,
  field: string,
  item: ItemRecord | undefined,
  shortages: Shortage[],
): Refusal | null {
  const choice = missingChoice(item, line.optionId);
  if (choice) {
    return invalid(choice, `${field}.optionId`);
  }
  const shortage = shortages.find(one => sameUnit(one, line));
  return shortage
    ? conflict('out_of_stock', shortage.message, `${field}.qty`)
    : null;
}

function withDelivery(
  { store, delivery }: Basket,
  goods: Goods,
): Goods & { fulfilment: Fulfilment } {
  const { lines, changes } = goods;
  if (lines.every(line => line.kind === 'service')) {
    return { ...goods, fulfilment: lines.length > 0 ? 'service' : 'delivery' };
  }
  if (delivery === 'pickup' && store.pickupAddress) {
    return { ...goods, fulfilment: 'pickup' };
  }
  const area = store.deliveryAreas.find(({ id }) => id === delivery);
  const fee =
    area && plainLine('delivery', `Delivery to ${area.name}`, area.feeKobo, 1);
  const gone = `${
    delivery === 'pickup' ? 'Pickup' : 'That delivery area'
  } is no longer offered`;
  return {
    ...goods,
    fulfilment: 'delivery',
    lines: fee ? [...lines, fee] : lines,
    changes: delivery && !area ? [...changes, gone] : changes,
  };
}

/** The one reckoning behind both a quote and an order. */
export async function priceBasket(
  ctx: Context,
  basket: Basket,
  items: ItemRecord[],
): Promise<PricedBasket> {
  const { offer } = basket;
  const goods = offer.read(items);
  const itemOf = (line: LineSnapshot): ItemRecord | undefined =>
    items.find(({ id }) => id === line.itemId);
  const shortages = await findShortages(
    ctx,
    items,
    needsOf(goods.lines),
    offer.payLinkId,
  );
  const days = goods.lines.map(
    line => itemOf(line)?.daysToMake ?? USUAL_DAYS_TO_SHIP,
  );
  const delivered = withDelivery(basket, goods);
  return {
    ...delivered,
    lines: delivered.lines.map((line, position) => ({
      ...line,
      refusal: refusalOf(line, `lines.${position}`, itemOf(line), shortages),
    })),
    totalKobo: totalOf(delivered.lines),
    daysToShip: Math.max(1, ...days),
  };
}

export async function quoteBasket(
  ctx: Context,
  basket: Basket,
): Promise<Quote> {
  const items = await findItems(ctx, basket.store.id, basket.offer.itemIds);
  const priced = await priceBasket(ctx, basket, items);
  return {
    ...priced,
    lines: priced.lines.map(line => ({
      ...presentLine(ctx, line),
      problem: line.refusal?.message ?? null,
    })),
  };
}

export async function quoteCart(
  ctx: Context,
  handle: string,
  { lines, delivery }: Cart,
): Promise<Quote> {
  const store = await getStorefront(ctx, handle);
  return quoteBasket(ctx, { store, offer: offerOfCart(lines), delivery });
}

export function shopOf(ctx: Context, store: Storefront): Shop {
  return {
    ...store,
    paymentMethods: paymentMethodsOf(ctx),
    emailRequired: !ctx.gateways.sms,
  };
}

export async function getShop(ctx: Context, handle: string): Promise<Shop> {
  return shopOf(ctx, await getStorefront(ctx, handle));
}
