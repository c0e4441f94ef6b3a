import { contentOf, type Token } from '../reading/clauses';
import { isEnglish, isRealWord } from '../reading/lexicon';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { keysOf, type Word } from '../reading/words';
import {
  knownByMake,
  knownByStyle,
  localWords,
  materials,
  nameTails,
  varieties,
} from '../vocabulary/goods';
import { anyItem, definites } from '../vocabulary/grammar';
import {
  deviceBrands,
  householdBrands,
  spareParts,
} from '../vocabulary/things';
import { namedBy } from './fit';
import {
  isAccessory,
  isDescriptor,
  isGoods,
  isThing,
  kindKeys,
  type Entry,
} from './names';
import type { Search } from './search';

type Headed = Entry & { head: Word };

const MOST_SIBLINGS = 30;
const VARIETY = patternOf(varieties);
const WORK_QUESTION = patternOf(['you( also| still| dey)? (do|handle)']);
const styleKeys = keysOf(knownByStyle);
const makeKeys = keysOf(knownByMake);
const tailKeys = keysOf(nameTails);
const partKeys = keysOf(spareParts);

/** A tote is a bag, and jollof is rice. Tuwo Shinkafa has its noun first. */
function isVariety(word: Word, { head }: Headed): boolean {
  const leadsLocalName =
    localWords.has(word.text) &&
    !materials.has(word.text) &&
    !isRealWord(head.text);
  return (
    leadsLocalName ||
    householdBrands.has(word.text) ||
    kindKeys.get(word.key) === head.key ||
    holds(lineOf([word, head]), VARIETY)
  );
}

/** A Laptop Stand or a Samsung A14 Battery is named after what it goes with. */
function isForAnotherThing({ head, words }: Headed): boolean {
  return (
    isAccessory(head) ||
    (partKeys.has(head.key) && words.some(({ text }) => deviceBrands.has(text)))
  );
}

/** "Cerave" can stand for Cerave Lotion, but "papaya" cannot for Papaya Lotion. */
function isMake({ text }: Word, { item, head, kindKey = '' }: Headed): boolean {
  const isAcronym =
    item.name.includes(text.toUpperCase()) && /[a-z]/.test(item.name);
  return (
    (isAcronym || !isEnglish(text)) &&
    (makeKeys.has(head.key) || makeKeys.has(kindKey) || !isEnglish(head.text))
  );
}

/** "Ushers" for Ushering Service, or "do you do payroll" for Payroll Setup. */
function isWork(word: Word, { item, words }: Headed, tokens: Token[]): boolean {
  return (
    item.type === 'service' &&
    (holds(lineOf(tokens), WORK_QUESTION) ||
      words.some(({ key, text }) => key === word.key && text.endsWith('ing')))
  );
}

/** "The coconut" picks one of two oils, as "coconut" does in talk of oils. */
function isChoice(
  word: Word,
  { head }: Headed,
  isPointedAt: boolean,
  { catalogue, subject }: Search,
): boolean {
  const isSibling = (other: Entry): boolean => other.head?.key === head.key;
  const tellsApart = (catalogue.byKey.get(head.key) ?? [])
    .slice(0, MOST_SIBLINGS)
    .some(
      other =>
        isSibling(other) && !other.words.some(({ key }) => key === word.key),
    );
  const isTalkedOf = subject.some(({ entry }) => isSibling(entry));
  return [isPointedAt, tellsApart, isTalkedOf].filter(Boolean).length > 1;
}

/**
 * Whether words that leave out an item's head noun still mean it. They are taken
 * to name some other thing unless there is a reason to think that they do not.
 */
export function isShortName(
  entry: Headed,
  tokens: Token[],
  search: Search,
): boolean {
  const named = contentOf(namedBy(entry.words, tokens));
  const isNamed = (token: Token): boolean => named.includes(token);
  const before = tokens[tokens.findIndex(isNamed) - 1]?.text ?? '';
  const after = tokens[tokens.findLastIndex(isNamed) + 1]?.text ?? '';
  const last = named.findLast(token => !isDescriptor(token));
  if (anyItem.has(after) || named.some(word => isVariety(word, entry))) {
    return true;
  }
  if (isForAnotherThing(entry) || (last && isThing(last))) {
    return false;
  }
  const isPointedAt = definites.has(before);
  if (search.wants === 'range') {
    return true;
  }
  if (!last) {
    return isPointedAt || named.length > 1;
  }
  const isLikely =
    isPointedAt ||
    tailKeys.has(last.key) ||
    styleKeys.has(entry.head.key) ||
    isMake(last, entry) ||
    isWork(last, entry, tokens);
  return (
    (isLikely && !isGoods(last)) || isChoice(last, entry, isPointedAt, search)
  );
}
