import type { Sentence } from '../matching/descriptions';
import { isDescriptor, isGoods, type Entry } from '../matching/names';
import { isEveryday } from '../reading/lexicon';
import { holds, patternOf, spansOf } from '../reading/phrases';
import { keysOf, type Word } from '../reading/words';
import { aspects } from '../vocabulary/aspects';
import {
  describing,
  plainPhrases,
  plainWords,
  traits,
} from '../vocabulary/describing';

const plainKeys = keysOf(plainWords);
const traitKeys = keysOf(traits);
const PLAIN_PHRASE = patternOf(plainPhrases);
const DESCRIBING = patternOf([
  ...describing,
  ...Object.values(aspects)
    .filter(aspect => aspect !== aspects.contents && aspect !== aspects.details)
    .flatMap(({ shownBy }) => shownBy),
]);

function isConcrete(word: Word): boolean {
  return traitKeys.has(word.key) || isGoods(word);
}

/**
 * A promise can hardly be made without everyday words, and those are few enough
 * to sort. One that is not known to describe keeps its sentence from buyers.
 */
export function isPlain(
  { text, words, line }: Sentence,
  entry: Entry,
): boolean {
  const phrases = spansOf(line, PLAIN_PHRASE);
  return (
    !text.endsWith('?') &&
    words.every(
      (word, index) =>
        !isEveryday(word.text) ||
        plainKeys.has(word.key) ||
        isConcrete(word) ||
        isDescriptor(word) ||
        entry.words.some(({ key }) => key === word.key) ||
        phrases.some(({ start, end }) => start <= index && index < end),
    )
  );
}

/** "Tell me more" matches any sentence, so it gets only those seen to describe. */
export function readsAsDescription({ words, line }: Sentence): boolean {
  return holds(line, DESCRIBING) || words.some(isConcrete);
}
