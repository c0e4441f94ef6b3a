import type { Sentence } from '../matching/descriptions';
import { isDescriptor, isGoods, type Entry } from '../matching/names';
import { isEveryday } from '../reading/lexicon';
import { holds, patternOf, spansOf } from '../reading/phrases';
import { keysOf, type Word } from '../reading/words';
import { aspects } from '../vocabulary/aspects';
import {
  describing,
  describingHints,
  marketWords,
  plainPhrases,
  plainWords,
  traits,
} from '../vocabulary/describing';

const plainKeys = keysOf([...plainWords, ...traits]);
const traitKeys = keysOf(traits);
const PLAIN_PHRASE = patternOf(plainPhrases);
const HINT = patternOf(describingHints);
const DESCRIBING = patternOf([
  ...describing,
  ...Object.values(aspects)
    .filter(aspect => aspect !== aspects.contents && aspect !== aspects.details)
    .flatMap(({ shownBy }) => shownBy),
]);

function isPlainWord(word: Word): boolean {
  return (
    !marketWords.has(word.text) &&
    (!isEveryday(word.text) ||
      plainKeys.has(word.key) ||
      isGoods(word) ||
      isDescriptor(word))
  );
}

/**
 * A promise can hardly be made without everyday words, and those are few enough
 * to sort. One that is not known to describe keeps its sentence from buyers.
 */
export function isPlain({ words, line }: Sentence, entry: Entry): boolean {
  const phrases = spansOf(line, PLAIN_PHRASE);
  return words.every(
    (word, index) =>
      isPlainWord(word) ||
      entry.words.some(({ key }) => key === word.key) ||
      phrases.some(({ start, end }) => start <= index && index < end),
  );
}

/**
 * "Tell me more" matches any sentence, so it gets only those seen to describe.
 * Sellers describe first and promise later, so a hint will do for the first.
 */
export function readsAsDescription(
  { words, line }: Sentence,
  isFirst: boolean,
): boolean {
  return (
    holds(line, DESCRIBING) ||
    words.some(({ key }) => traitKeys.has(key)) ||
    (isFirst && (holds(line, HINT) || words.some(isGoods)))
  );
}
