import { contentOf, type Token } from '../reading/clauses';
import type { Word } from '../reading/words';
import { editions, namesakeWords } from '../vocabulary/goods';
import { units } from '../vocabulary/units';
import { isThing, type Entry } from './names';
import type { Search } from './search';
import {
  isGoodsForWork,
  isNamedByItsWork,
  isServiceForGoods,
} from './services';
import { isShortName } from './shortNames';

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

/** An Egg Crate (Empty) is no crate of eggs. */
function isEmptyContainer({ words }: Entry, tokens: Token[]): boolean {
  const isEmpty = ({ text }: Word): boolean => text === 'empty';
  return (
    words.some(isEmpty) &&
    !tokens.some(isEmpty) &&
    words.some(
      ({ text }, index) => units.has(text) && !words[index - 1]?.unit,
    ) &&
    !units.has(contentOf(tokens).at(-1)?.text ?? '')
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

/** Words select an item only if they say what it is, or are a short name for it. */
export function isLookAlike(
  entry: Entry,
  tokens: Token[],
  search: Search,
): boolean {
  const { head, kindKey = '' } = entry;
  const said = new Set(tokens.map(({ key }) => key));
  if (
    isOtherEdition(entry, said) ||
    isNamesake(entry, said) ||
    isEmptyContainer(entry, tokens) ||
    isOnePart(entry, tokens) ||
    isServiceForGoods(entry, tokens) ||
    isGoodsForWork(entry, tokens)
  ) {
    return true;
  }
  return !(
    !head ||
    said.has(head.key) ||
    said.has(kindKey) ||
    isNamedByItsWork(entry, tokens) ||
    isShortName({ ...entry, head }, tokens, search)
  );
}
