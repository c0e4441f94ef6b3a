import type { ShopItem } from '@rumfa/contract';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { keyOf, wordsOf, type Word } from '../reading/words';
import {
  deadlines,
  lastingWords,
  longSpans,
  saleTalk,
  timedServices,
} from '../vocabulary/promises';
import { letterSizes } from '../vocabulary/units';
import { kindKeys } from './names';

export interface Sentence {
  text: string;
  words: Word[];
  line: string;
}

/** Sellers also end a point with a bullet or emoji. A cross stays, as it means "no". */
const SENTENCE_END =
  /(?<=[.!?])\s+|\s*\n\s*|\s*(?:(?![❌❎✖🚫⛔])[•|\p{Extended_Pictographic}]\uFE0F?\s*)+(?=[A-Z\d])/u;
const PROMISE = patternOf([...saleTalk, ...deadlines]);
const LONG_SPAN = patternOf(longSpans);
const LASTING = patternOf(lastingWords);
const TIMED_SERVICE = patternOf(timedServices);
const RANGED = patternOf(['sizes?|ages?|aged|fits?|years|months']);
const DENIAL = patternOf(['no|not|without|separately|excluded|excludes']);
const sizeKeys = letterSizes.map(keyOf);

/** "Six weeks" opening a sentence is how long a course runs, and not a wait. */
function isOwnLength(line: string, name: string): boolean {
  return (
    holds(line, LASTING) ||
    (line.search(LONG_SPAN) === 0 &&
      holds(lineOf(wordsOf(name)), TIMED_SERVICE))
  );
}

function isAboutItem({ text, line }: Sentence, name: string): boolean {
  return (
    !/\p{Sc}|\?$/u.test(text) &&
    !holds(line, PROMISE) &&
    (!holds(line, LONG_SPAN) || isOwnLength(line, name))
  );
}

export function sentencesOf({ description }: ShopItem): Sentence[] {
  return description
    .split(SENTENCE_END)
    .map(text => {
      const words = wordsOf(text);
      return { text, words, line: lineOf(words) };
    })
    .filter(({ line }) => line !== '');
}

/** The sentences of a description that are about the item, and not about its sale. */
export function factsOf(item: ShopItem): Sentence[] {
  return sentencesOf(item).filter(sentence => isAboutItem(sentence, item.name));
}

export function isDenial({ line }: Sentence): boolean {
  return holds(line, DENIAL);
}

function isBetween(word: Word, low: Word, high: Word | undefined): boolean {
  const rankOf = (size: Word | undefined): number =>
    word.value === undefined
      ? sizeKeys.indexOf(size?.key ?? '')
      : size?.value ?? -1;
  return (
    rankOf(low) >= 0 &&
    rankOf(low) <= rankOf(word) &&
    rankOf(word) <= rankOf(high)
  );
}

/** Whether a sentence has the word, or a range such as "sizes 40 to 45" does. */
export function mentions({ words, line }: Sentence, word: Word): boolean {
  return words.some(
    (own, index) =>
      (own.key === word.key && (!word.unit || word.unit === own.unit)) ||
      [`un${word.text}`, `${word.text}less`].includes(own.text) ||
      (words[index + 1]?.text === 'to' &&
        isBetween(word, own, words[index + 2]) &&
        holds(line, RANGED)),
  );
}

/** A question about meat is also answered by a sentence about beef. */
export function speaksOf(sentence: Sentence, word: Word): boolean {
  return (
    mentions(sentence, word) ||
    sentence.words.some(({ key }) => kindKeys.get(key) === word.key)
  );
}
