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

/** Null patterns match nothing, as when only punctuation was typed. */
export interface SearchPatterns {
  inTitle: string[] | null;
  inWords: string[] | null;
}

/**
 * An item must have every typed word. A word may stand anywhere in a name
 * ("bag" finds "Handbag") but must start a word of the description, or "rice"
 * would find each one that mentions a price.
 */
export function searchPatternsOf(typed = ''): SearchPatterns {
  const words = wordsOf(typed).map(word => word.replace(/[%_]/g, '\\$&'));
  if (typed && words.length === 0) {
    return { inTitle: null, inWords: null };
  }
  return {
    inTitle: words.map(word => `%${word}%`),
    inWords: words.map(word => `% ${word}%`),
  };
}

/** The patterns may be values or SQL. */
export function matchesSearch({
  inTitle,
  inWords,
}: Record<keyof SearchPatterns, unknown>): RawBuilder<boolean> {
  return sql`(
    items.search_title like all(${inTitle})
    or items.search_words like all(${inWords})
  )`;
}
