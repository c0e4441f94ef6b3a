import { distance } from 'fastest-levenshtein';
import type { Catalogue } from '../matching/catalogue';
import { ownWords, realWords } from './lexicon';
import { keyOf, wordFrom, type Word } from './words';

const SHORTEST_SLIP = 4;
const LONG_WORD = 8;

const consonantsOf = (text: string): string => text.replace(/\B[aeiou]/g, '');
const lettersOf = (text: string): string => [...text].sort().join('');

function couldBeSlipFor(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0] || meant.length < SHORTEST_SLIP) {
    return false;
  }
  const edits = distance(typed, meant);
  return (
    edits === 1 ||
    (edits === 2 && meant.length >= LONG_WORD) ||
    (edits === 2 && lettersOf(typed) === lettersOf(meant)) ||
    typed === consonantsOf(meant) ||
    meant.startsWith(typed)
  );
}

function nearest(typed: string, known: string[]): string | undefined {
  return known
    .filter(meant => couldBeSlipFor(typed, meant))
    .sort((a, b) => distance(typed, a) - distance(typed, b))[0];
}

function halvesOf(
  text: string,
  isKnown: (half: string) => boolean,
): string[] | undefined {
  return [...text]
    .map((_letter, cut) => [text.slice(0, cut), text.slice(cut)])
    .find(halves => halves.every(half => half.length > 1 && isKnown(half)));
}

/** A real word is never corrected: a buyer who types "skirt" wants no shirt. */
function respelt(word: Word, catalogue: Catalogue): Word[] {
  const { text, key } = word;
  const isNamed = (part: string): boolean => catalogue.byKey.has(keyOf(part));
  if (/\d/.test(text) || catalogue.byKey.has(key) || ownWords.has(text)) {
    return [word];
  }
  const compound = halvesOf(text, isNamed);
  if (compound && catalogue.pairs.has(compound.map(keyOf).join(' '))) {
    return compound.map(wordFrom);
  }
  if (realWords.has(text) || text.length < SHORTEST_SLIP) {
    return [word];
  }
  const meant = nearest(text, [...catalogue.spellings, ...ownWords]);
  const parts = meant
    ? [meant]
    : halvesOf(text, half => ownWords.has(half) || isNamed(half));
  return parts?.map(wordFrom) ?? [word];
}

/** Mends slips, and spaces that a buyer put in or left out of a name. */
export function respell(words: Word[], catalogue: Catalogue): Word[] {
  const [first, second] = words;
  if (!first) {
    return [];
  }
  const joined = wordFrom(first.text + second?.text);
  const isOneWord =
    second &&
    first.value === undefined &&
    joined.key !== first.key &&
    catalogue.byKey.has(joined.key) &&
    !catalogue.pairs.has(`${first.key} ${second.key}`);
  return isOneWord
    ? [joined, ...respell(words.slice(2), catalogue)]
    : [...respelt(first, catalogue), ...respell(words.slice(1), catalogue)];
}
