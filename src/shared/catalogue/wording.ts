import { formatCount } from '@rumfa/contract';

/** A service has no count. */
export function stockInWords(stock: number | null): string {
  if (stock === null) {
    return 'Service';
  }
  return stock === 0 ? 'Sold out' : `${formatCount(stock)} in stock`;
}
