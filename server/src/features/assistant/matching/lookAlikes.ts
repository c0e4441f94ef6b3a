import { contentOf, type Token } from '../reading/clauses';
import { englishWords } from '../reading/lexicon';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { keysOf, type Word } from '../reading/words';
import {
  brands,
  editions,
  knownByVariety,
  localWords,
  nameTails,
  namesakeWords,
  stuffs,
} from '../vocabulary/goods';
import { anyItem, definites } from '../vocabulary/grammar';
import { units } from '../vocabulary/units';
import { isAccessory, isDescriptor, isThing, type Entry } from './catalogue';
import { factsOf, isDenial, mentions, type Sentence } from './descriptions';
import { namedBy, type Fit } from './fit';

const stuffKeys = keysOf(stuffs);
const BUYING = patternOf(['sell|selling|buy|stock|you (have|get)']);
const EXTRAS = patternOf(['with|includes?|has|plus']);
const IN = patternOf(['in']);
const IN_WITH_FOR = patternOf(['in|with|for']);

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

/** Someone who wants to buy sneakers does not want Sneaker Cleaning. */
function isServiceForGoods(
  { item, words, head }: Entry,
  tokens: Token[],
): boolean {
  return (
    item.type === 'service' &&
    head !== undefined &&
    isThing(head) &&
    words.some(
      word =>
        nameTails.has(word.text) && !tokens.some(({ key }) => key === word.key),
    ) &&
    holds(lineOf(tokens), BUYING)
  );
}

/** "Tote" can stand for Tote Bag, but "yoga" cannot stand for Yoga Mat. */
function standsForItem(
  word: Token | undefined,
  head: Word,
  tokens: Token[],
): boolean {
  if (!word || stuffKeys.has(word.key)) {
    return tokens.some(({ text }) => definites.has(text));
  }
  return (
    [head.text, head.text.replace(/s$/, '')].some(text =>
      knownByVariety.has(text),
    ) ||
    !englishWords.has(word.text) ||
    localWords.has(word.text) ||
    brands.has(word.text) ||
    nameTails.has(word.text)
  );
}

/** Whether the buyer named a thing that the item is only for, or made of. */
export function isLookAlike(
  entry: Entry,
  tokens: Token[],
  isBrowsing: boolean,
): boolean {
  const { head, kindKey = '' } = entry;
  const said = new Set(tokens.map(({ key }) => key));
  if (
    isOtherEdition(entry, said) ||
    isNamesake(entry, said) ||
    isOnePart(entry, tokens) ||
    isServiceForGoods(entry, tokens)
  ) {
    return true;
  }
  if (!head || said.has(head.key) || said.has(kindKey)) {
    return false;
  }
  const named = contentOf(namedBy(entry.words, tokens));
  const last = named.findLast(token => !isDescriptor(token));
  const next = tokens[tokens.findLastIndex(token => named.includes(token)) + 1];
  if (anyItem.has(next?.text ?? '')) {
    return false;
  }
  if (isAccessory(head) || (last && isThing(last))) {
    return true;
  }
  return !isBrowsing && named.length < 2 && !standsForItem(last, head, tokens);
}

/** A bag "with leather straps" or with "no leather" is not a leather bag. */
function deniesOrLimits(
  fact: Sentence,
  token: Token,
  qualifies: boolean,
): boolean {
  const { words } = fact;
  const before = words.slice(
    0,
    Math.max(
      0,
      words.findIndex(({ key }) => key === token.key),
    ),
  );
  return isDenial(fact) || (qualifies && holds(lineOf(before), EXTRAS));
}

/**
 * Whether words found in the description only describe the item, as in "navy
 * suit". In "iPhone charger" they name something else, at another price.
 */
export function onlyDescribes(
  { entry, described }: Fit,
  tokens: Token[],
): boolean {
  return described.every(token => {
    const named = contentOf(namedBy(entry.words, tokens));
    const nameEnds = tokens.findLastIndex(other => named.includes(other));
    const at = tokens.indexOf(token);
    const before = tokens[at - 1];
    const qualifies =
      at < nameEnds &&
      (before?.text === 'to' ||
        tokens.slice(at, nameEnds).every(({ role }) => role === 'content'));
    const link = lineOf(tokens.slice(nameEnds + 1, at));
    const isLinked = holds(link, nameEnds < 0 ? IN : IN_WITH_FOR);
    const isLoneUnit =
      units.has(token.text) && token.text.length > 1 && !before?.unit;
    const isLoneNumber =
      token.value !== undefined &&
      !token.unit &&
      token.reads !== 'label' &&
      before?.text !== 'in';
    return (
      !isLoneUnit &&
      !isLoneNumber &&
      (qualifies || isLinked || isDescriptor(token)) &&
      factsOf(entry.item).some(
        fact =>
          mentions(fact, token) && !deniesOrLimits(fact, token, qualifies),
      )
    );
  });
}
