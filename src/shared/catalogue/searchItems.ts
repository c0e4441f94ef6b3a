import { weakMapMemoize } from '@reduxjs/toolkit';
import { foldText } from '@rumfa/contract';
import type { SellerItem } from './edits';

const foldedNamesOf = weakMapMemoize((item: SellerItem): string => {
  const names = [item, ...item.options].map(({ name }) => name).join(' ');
  return foldText(names.replaceAll('-', ''));
});

/** The items whose own name or option names hold every typed word. */
export function searchItems(items: SellerItem[], typed: string): SellerItem[] {
  const folded = foldText(typed);
  if (folded === '') {
    return items.filter(({ name }) => name.includes(typed.trim()));
  }
  const words = folded.split(' ');
  return items.filter(item =>
    words.every(word => foldedNamesOf(item).includes(word)),
  );
}
