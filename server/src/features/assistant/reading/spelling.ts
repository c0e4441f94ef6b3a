import { distance } from 'fastest-levenshtein';
import { isPair, type Catalogue } from '../matching/catalogue';
import { fillers } from '../vocabulary/grammar';
import { things } from '../vocabulary/things';
import { isRealWord, ownWords } from './lexicon';
import { keyOf, wordFrom, type Word } from './words';

const SHORTEST_SLIP = 4;
const LONGEST_SLIP = 24;
const MIDDLING_WORD = 6;
const LONG_WORD = 8;

const consonantsOf = (text: string): string => text.replace(/\B[aeiou]/g, '');
const singled = (text: string): string => text.replace(/(.)\1/g, '$1');
const rootOf = (text: string): string =>
  text.replace(/(?<=.{4})(en|y|al|ing|ship|es?)$/, '');
const lettersOf = (text: string): string => [...text].sort().join('');

function soundsLike(typed: string, meant: string): boolean {
  return (
    typed === meant.replace(/[eo]r(?=s?$)/, 'a') ||
    (typed.length >= MIDDLING_WORD &&
      singled(consonantsOf(typed)) === singled(consonantsOf(meant)))
  );
}

/** Another form or spelling of the same real word: "wooden", "stationary". */
function isFormOf(typed: string, meant: string): boolean {
  return (
    typed[0] === meant[0] &&
    ([typed, rootOf(typed)].includes(rootOf(meant)) ||
      (typed.length >= MIDDLING_WORD && singled(typed) === meant) ||
      (typed.length >= LONG_WORD &&
        distance(typed, meant) === 1 &&
        soundsLike(typed, meant)))
  );
}

function couldBeSlipFor(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0] || meant.length < SHORTEST_SLIP) {
    return false;
  }
  const edits = distance(typed, meant);
  const hasSameLetters =
    lettersOf(singled(typed)) === lettersOf(singled(meant));
  // An unknown brand read as "this" or "some" would drop out of the question.
  if (fillers.has(meant) && meant.length < MIDDLING_WORD) {
    return edits <= 2 && hasSameLetters;
  }
  return (
    edits === 1 ||
    (edits === 2 &&
      (meant.length >= LONG_WORD ||
        hasSameLetters ||
        soundsLike(typed, meant))) ||
    typed === consonantsOf(meant) ||
    meant.startsWith(typed) ||
    rootOf(typed) === rootOf(meant)
  );
}

/** Short names lie close together: "milo" is not milk, nor "awara" akara. */
function isOtherName(typed: string, name: string): boolean {
  return (
    typed.length < MIDDLING_WORD &&
    typed.length === name.length &&
    lettersOf(consonantsOf(typed)) !== lettersOf(consonantsOf(name))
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

/** A real word keeps its letters: a buyer who types "skirt" wants no shirt. */
function respelt(word: Word, catalogue: Catalogue): Word[] {
  const { text, key } = word;
  const isNamed = (part: string): boolean => catalogue.byKey.has(keyOf(part));
  if (
    /\d/.test(text) ||
    text.length > LONGEST_SLIP ||
    catalogue.byKey.has(key) ||
    ownWords.has(text)
  ) {
    return [word];
  }
  const compound = halvesOf(text, isNamed);
  if (compound && isPair(catalogue, ...compound.map(keyOf))) {
    return compound.map(wordFrom);
  }
  if (isRealWord(text) || text.length < SHORTEST_SLIP) {
    const form = [...catalogue.spellings].find(meant => isFormOf(text, meant));
    return [form && !things.has(text) ? wordFrom(form) : word];
  }
  const names = [...catalogue.spellings].filter(
    name => !isOtherName(text, name),
  );
  const meant = nearest(text, [...names, ...ownWords]);
  const parts = meant
    ? [meant]
    : compound ?? halvesOf(text, half => ownWords.has(half) && !isNamed(half));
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
    !isPair(catalogue, first.key, second.key);
  return isOneWord
    ? [joined, ...respell(words.slice(2), catalogue)]
    : [...respelt(first, catalogue), ...respell(words.slice(1), catalogue)];
}
