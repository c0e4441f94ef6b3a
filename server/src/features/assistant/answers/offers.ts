import { formatNaira } from '@rumfa/contract';
import type { Fit } from '../matching/fit';
import {
  hasOnePrice,
  nameOf,
  offerOf,
  openOptionsOf,
  optionLines,
} from './wording';

function costOf(fit: Fit): number {
  return offerOf(fit).priceKobo * (fit.quantity ?? 1);
}

function quantityLine(fit: Fit, quantity: number, withStock: boolean): string {
  const { priceKobo, stock } = offerOf(fit);
  const each = formatNaira(priceKobo);
  const cost = `${quantity} × ${nameOf(
    fit,
  )} at ${each} each comes to ${formatNaira(costOf(fit))}`;
  if (stock !== null && stock < quantity) {
    return `${cost}, but we have only ${stock} left.`;
  }
  return stock !== null && withStock
    ? `${cost}. We have ${stock} in stock.`
    : `${cost}.`;
}

/** An item's price, with its stock when that was asked or stands in the way. */
export function offerLines(fit: Fit, withStock: boolean): string[] {
  const { priceKobo, stock } = offerOf(fit);
  const { quantity = 1 } = fit;
  const [name, price] = [nameOf(fit), formatNaira(priceKobo)];
  if (!hasOnePrice(fit) || (withStock && openOptionsOf(fit).length > 0)) {
    return optionLines(fit);
  }
  if (stock === 0) {
    return [`${name} is ${price}, but it is sold out right now.`];
  }
  if (quantity > 1) {
    return [quantityLine(fit, quantity, withStock)];
  }
  if (!withStock) {
    return [`${name} is ${price}.`];
  }
  return stock === null
    ? [`${name} is available at ${price}.`]
    : [`${name} is in stock at ${price}. We have ${stock} left.`];
}

/** The sum of several items, when each has one price and all can be bought. */
export function totalLines(fits: Fit[]): string[] {
  const canBeBought = (fit: Fit): boolean =>
    hasOnePrice(fit) && (offerOf(fit).stock ?? Infinity) >= (fit.quantity ?? 1);
  const total = fits.reduce((sum, fit) => sum + costOf(fit), 0);
  return fits.length > 1 && fits.every(canBeBought)
    ? [`Together, the items come to ${formatNaira(total)}.`]
    : [];
}
