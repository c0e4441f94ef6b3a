import { foldText, type ShopItem } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';

// Folding drops signs, but buyers also search for "100%" and for emoji.
const FOLDED = /[^%_\p{Extended_Pictographic}]+/gu;

function wordsOf(text: string): string[] {
  const folded = text.replace(FOLDED, part =>
    part.replace(/\S(?:.*\S)?/s, foldText),
  );
  return [
    ...new Set(folded.match(/\p{Extended_Pictographic}|[\p{L}\p{N}%_]+/gu)),
  ];
}

export function searchTextOf(
  item: Pick<ShopItem, 'name' | 'description' | 'options'>,
): { title: string; words: string } {
  const names = [item, ...item.options].map(({ name }) => name).join(' ');
  return {
    title: wordsOf(`${names} ${names.replaceAll('-', '')}`).join(' '),
    words: ` ${wordsOf(`${names} ${item.description}`).join(' ')}`,
  };
}

/**
 * Whether an item has every typed word. A word may stand anywhere in a name
 * ("bag" finds "Handbag") but must start a word of the description, or "rice"
 * would find each one that mentions a price.
 */
export function matchesSearch(typed: string | undefined): RawBuilder<boolean> {
  const words = wordsOf(typed ?? '').map(word => word.replace(/[%_]/g, '\\$&'));
  if (words.length === 0) {
    return sql.lit(!typed);
  }
  return sql`(
    items.search_title like all(${words.map(word => `%${word}%`)})
    or items.search_words like all(${words.map(word => `% ${word}%`)})
  )`;
}
