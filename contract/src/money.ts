import { z } from 'zod';
import { formatNaira } from './naira';

export const MIN_ORDER_KOBO = 100_00;
export const MAX_PRICE_KOBO = 99_999_999_99;

const TYPED_AMOUNT =
  /^(?:₦|#|ngn|n)?\s*(\d{1,12}|[1-9]\d{0,2}(?:[,\s]\d{3}){1,3})(?:\.(\d{1,2}))?(k)?\s*(?:naira|ngn|₦)?$/i;

/**
 * Reads naira as people type it (`1,800`, `₦1800`, `N1800.00`, `2.5k`) into
 * kobo, without floating point. Null when it is not plainly one amount.
 */
export function parseNaira(typed: string): number | null {
  const match = TYPED_AMOUNT.exec(typed.trim());
  if (!match) {
    return null;
  }
  const [, whole = '', fraction = '', thousands] = match;
  const kobo = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return thousands ? kobo * 1000 : kobo;
}

/** A share of an amount, rounded once, half up. 250 basis points are 2.5%. */
export function shareOf(kobo: number, basisPoints: number): number {
  const rest = kobo % 10_000;
  const whole = (kobo - rest) / 10_000;
  return whole * basisPoints + Math.floor((rest * basisPoints + 5000) / 10_000);
}

export function formatPercent(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}

export const koboSchema = z.int();

const amountSchema = z
  .int('Enter an amount, like 5,000')
  .max(MAX_PRICE_KOBO, `The most is ${formatNaira(MAX_PRICE_KOBO)}`);

export const priceSchema = amountSchema.min(1, 'Enter a price above ₦0.00');
export const deliveryFeeSchema = amountSchema.min(0, 'Enter ₦0.00 or more');
