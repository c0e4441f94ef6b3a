import { formatNaira } from '@rumfa/contract';
import type { SellerItem } from './edits';

const grouped = new Intl.NumberFormat('en-US');

export function priceInWords({ priceKobo, options }: SellerItem): string {
  const varies = options.some(option => option.priceKobo !== priceKobo);
  return `${varies ? 'From ' : ''}${formatNaira(priceKobo)}`;
}

/** A service has no count. */
export function stockInWords(stock: number | null): string {
  if (stock === null) {
    return 'Service';
  }
  return stock === 0 ? 'Sold out' : `${grouped.format(stock)} in stock`;
}
