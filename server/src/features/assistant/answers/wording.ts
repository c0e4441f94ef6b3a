import {
  formatNaira,
  nameWithOption,
  type ItemOption,
  type ShopItem,
} from '@rumfa/contract';
import type { Fit } from '../matching/fit';
import { MOST_LISTED, type Mention } from '../matching/mentions';

export interface Answer {
  lines: string[];
  /** What the answer spoke of, which a follow-up then refers to. */
  subject: Mention[];
  /** Part of the question has no answer in the records. */
  incomplete?: boolean;
}

export const NO_ANSWER: Answer = { lines: [], subject: [], incomplete: true };

export function nameOf({ entry, option }: Fit): string {
  return nameWithOption(entry.item.name, option?.name ?? null);
}

/** The record that holds the price and stock. */
export function offerOf({ entry, option }: Fit): ShopItem | ItemOption {
  return option ?? entry.item;
}

export function openOptionsOf({ entry, option }: Fit): ItemOption[] {
  return option ? [] : entry.item.options;
}

export function hasOnePrice(fit: Fit): boolean {
  return openOptionsOf(fit).every(
    ({ priceKobo }) => priceKobo === fit.entry.item.priceKobo,
  );
}

function listLine(fit: Fit): string {
  const { priceKobo, stock } = offerOf(fit);
  const from = hasOnePrice(fit) ? '' : 'from ';
  const note = stock === 0 ? ' (sold out)' : '';
  return `• ${nameOf(fit)}: ${from}${formatNaira(priceKobo)}${note}`;
}

export function listLines(fits: Fit[]): string[] {
  const more = fits.length - MOST_LISTED;
  return [
    ...fits.slice(0, MOST_LISTED).map(listLine),
    ...(more > 0 ? [`…and ${more} more in the store.`] : []),
  ];
}

export function optionLines({ entry: { item } }: Fit): string[] {
  return [
    `${item.name} comes in these options:`,
    ...item.options.map(({ name, priceKobo, stock }) => {
      const left = stock === 0 ? 'sold out' : `${stock} left`;
      return `• ${name}: ${formatNaira(priceKobo)} (${left})`;
    }),
  ];
}
