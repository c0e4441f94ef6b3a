import {
  DAY_MS,
  DELIVERY_HINT,
  MAX_PRICE_KOBO,
  MIN_ORDER_KOBO,
  formatNaira,
  later,
  type BuyerDetails,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { conflict, invalid } from '../../http/refusal';
import { requireMethod } from '../payments';
import { shopOf, type Basket, type PricedBasket } from './pricing';

const BOOKING_HORIZON_MS = 365 * DAY_MS;

export function checkBuyer(
  ctx: Context,
  { store, offer }: Basket,
  details: BuyerDetails,
): void {
  if (offer.refusal) {
    throw offer.refusal;
  }
  if (store.closedNotice) {
    throw conflict('store_closed', store.closedNotice);
  }
  requireMethod(ctx, details.method);
  if (shopOf(ctx, store).emailRequired && !details.buyerEmail) {
    throw invalid(
      'Enter your e-mail address, so that we can send your order link',
      'buyerEmail',
    );
  }
}

export function checkTotal(totalKobo: number): void {
  if (totalKobo < MIN_ORDER_KOBO) {
    throw invalid(
      `The smallest order is ${formatNaira(MIN_ORDER_KOBO)}`,
      'lines',
    );
  }
  if (totalKobo > MAX_PRICE_KOBO) {
    throw invalid(
      `The largest order is ${formatNaira(MAX_PRICE_KOBO)}`,
      'lines',
    );
  }
}

function checkDelivery(
  { store, delivery }: Basket,
  { address }: BuyerDetails,
): void {
  if (store.deliveryAreas.length > 0 && !delivery) {
    throw invalid(DELIVERY_HINT, 'delivery');
  }
  if (delivery && !address) {
    throw invalid('Enter the address to deliver to', 'address');
  }
}

function checkBooking(priced: PricedBasket, bookedFor: Date, now: Date): void {
  if (!priced.lines.some(({ kind }) => kind === 'service')) {
    throw invalid('Only a service can be booked for a date', 'bookedFor');
  }
  if (bookedFor <= now) {
    throw invalid('Choose a time that is still to come', 'bookedFor');
  }
  if (bookedFor > later(now, BOOKING_HORIZON_MS)) {
    throw invalid('Choose a date within the next year', 'bookedFor');
  }
}

function refuseChanged({ changes, totalKobo }: PricedBasket): never {
  const total = `The total is now ${formatNaira(totalKobo)}`;
  throw conflict('cart_changed', [...changes, total].join('. '));
}

/** Refuses, before any payment, whatever the buyer would not get as they saw it. */
export function checkOrder(
  basket: Basket,
  priced: PricedBasket,
  details: BuyerDetails,
  now: Date,
): void {
  if (priced.changes.length > 0) {
    refuseChanged(priced);
  }
  for (const { refusal } of priced.lines) {
    if (refusal) {
      throw refusal;
    }
  }
  if (priced.fulfilment === 'delivery') {
    checkDelivery(basket, details);
  }
  if ((details.totalSeenKobo ?? priced.totalKobo) !== priced.totalKobo) {
    refuseChanged(priced);
  }
  checkTotal(priced.totalKobo);
  if (details.bookedFor) {
    checkBooking(priced, new Date(details.bookedFor), now);
  }
}
