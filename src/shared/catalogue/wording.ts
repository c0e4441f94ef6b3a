const grouped = new Intl.NumberFormat('en-US');

/** A service has no count. */
export function stockInWords(stock: number | null): string {
  if (stock === null) {
    return 'Service';
  }
  return stock === 0 ? 'Sold out' : `${grouped.format(stock)} in stock`;
}
