import { contentOf, type Token } from '../reading/clauses';
import { isEnglish } from '../reading/lexicon';
import { keysOf, type Word } from '../reading/words';
import {
  editions,
  knownByVariety,
  localWords,
  nameTails,
  namesakeWords,
  stuffs,
} from '../vocabulary/goods';
import { anyItem, definites } from '../vocabulary/grammar';
import { brands, deviceBrands, spareParts } from '../vocabulary/things';
import type { Catalogue } from './catalogue';
import { isAccessory, isDescriptor, isThing, type Entry } from './names';
import { namedBy } from './fit';
import type { Search } from './search';
import {
  isGoodsForWork,
  isNamedByItsWork,
  isServiceForGoods,
} from './services';

const MOST_SIBLINGS = 30;
const stuffKeys = keysOf(stuffs);
const partKeys = keysOf(spareParts);

function isOtherEdition({ words }: Entry, said: Set<string>): boolean {
  return words.some((word, index) => {
    const before = words[index - 1];
    return (
      editions.has(word.text) &&
      !said.has(word.key) &&
      before !== undefined &&
      said.has(before.key) &&
      (/\d/.test(before.text) || editions.has(before.text))
    );
  });
}

function isNamesake({ words }: Entry, said: Set<string>): boolean {
  return words.some(
    ({ text, key }, index) =>
      namesakeWords.has(text) &&
      !said.has(key) &&
      said.has(words[index + 1]?.key ?? ''),
  );
}

/** A dining chair is one part of "Dining Set (4 Chairs)". */
function isOnePart({ words, head }: Entry, tokens: Token[]): boolean {
  const last = contentOf(tokens).at(-1);
  const count = words[words.findIndex(({ key }) => key === last?.key) - 1];
  return (
    last !== undefined &&
    isThing(last) &&
    last.key !== head?.key &&
    count?.value !== undefined &&
    !tokens.some(({ key }) => key === count.key)
  );
}

/** A Laptop Stand or a Samsung A14 Battery is named after what it goes with. */
function isForAnotherThing(head: Word, { words }: Entry): boolean {
  return (
    isAccessory(head) ||
    (partKeys.has(head.key) && words.some(({ text }) => deviceBrands.has(text)))
  );
}

/** Whether the store has the same sort of item without that word in its name. */
function tellsFromSiblings(
  word: Word,
  head: Word,
  { byKey }: Catalogue,
): boolean {
  return (byKey.get(head.key) ?? [])
    .slice(0, MOST_SIBLINGS)
    .some(
      sibling =>
        sibling.head?.key === head.key &&
        !sibling.words.some(({ key }) => key === word.key),
    );
}

function isAcronym({ text }: Word, { item }: Entry): boolean {
  return item.name.includes(text.toUpperCase()) && /[a-z]/.test(item.name);
}

function isPointedAt(word: Token | undefined, tokens: Token[]): boolean {
  const before = tokens[tokens.findIndex(token => token === word) - 1];
  return definites.has(before?.text ?? '');
}

/** "Tote" can stand for Tote Bag, but "yoga" cannot stand for Yoga Mat. */
function isVariety(word: Word, head: Word, catalogue: Catalogue): boolean {
  return (
    [head.text, head.text.replace(/s$/, '')].some(text =>
      knownByVariety.has(text),
    ) ||
    !isEnglish(word.text) ||
    [localWords, brands].some(words => words.has(word.text)) ||
    tellsFromSiblings(word, head, catalogue)
  );
}

/**
 * Words select an item only if they say what it is. Without its head noun they
 * must not name a thing of their own, and a lone word must be a variety or be
 * pointed at, as in "the finisher".
 */
export function isLookAlike(
  entry: Entry,
  tokens: Token[],
  { catalogue, wants }: Search,
): boolean {
  const { head, kindKey = '' } = entry;
  const said = new Set(tokens.map(({ key }) => key));
  if (
    isOtherEdition(entry, said) ||
    isNamesake(entry, said) ||
    isOnePart(entry, tokens) ||
    isServiceForGoods(entry, tokens) ||
    isGoodsForWork(entry, tokens)
  ) {
    return true;
  }
  const named = contentOf(namedBy(entry.words, tokens));
  const next = tokens[tokens.findLastIndex(token => named.includes(token)) + 1];
  if (
    !head ||
    said.has(head.key) ||
    said.has(kindKey) ||
    anyItem.has(next?.text ?? '') ||
    isNamedByItsWork(entry, tokens)
  ) {
    return false;
  }
  const last = named.findLast(token => !isDescriptor(token));
  if (isForAnotherThing(head, entry) || (last && isThing(last))) {
    return true;
  }
  if (wants === 'range' || named.length > 1 || isPointedAt(named[0], tokens)) {
    return false;
  }
  return (
    !last ||
    stuffKeys.has(last.key) ||
    !(
      nameTails.has(last.text) ||
      isAcronym(last, entry) ||
      isVariety(last, head, catalogue)
    )
  );
}
