import { LOW_STOCK, formatNaira, type ShopItem } from '@rumfa/contract';

export function hasPriceRange({ options, priceKobo }: ShopItem): boolean {
  return options.some(option => option.priceKobo !== priceKobo);
}

export function priceLabel(item: ShopItem): string {
  return `${hasPriceRange(item) ? 'From ' : ''}${formatNaira(item.priceKobo)}`;
}

export function stockWarning(stock: number | null): string | null {
  if (stock === 0) {
    return 'Sold out';
  }
  return stock !== null && stock <= LOW_STOCK ? `Only ${stock} left` : null;
}
