import type { Catalogue } from '../matching/catalogue';
import { isThing } from '../matching/names';
import { clauseStarts, joiners, politeWords } from '../vocabulary/grammar';
import { beforeLabel, beforeQuantity } from '../vocabulary/units';
import {
  isAboutItems,
  isAspect,
  isStoreTopic,
  topicPatterns,
  type Topic,
} from './lexicon';
import { withFigures } from './numbers';
import { lineOf, patternOf, spansOf, type Span } from './phrases';
import { isFiller, nameSpans } from './roles';
import { respell } from './spelling';
import { wordsOf, type Word } from './words';

export interface Token extends Word {
  /** Every `content` word must be found in a record before anything is said. */
  role: 'content' | 'filler' | 'phrase';
  /** What the words before a number make of it. */
  reads?: 'quantity' | 'label';
}

export interface Clause {
  line: string;
  tokens: Token[];
  topics: Topic[];
}

interface Phrase extends Span {
  topic: Topic;
}

/** A longer message is a story for the seller, and would be slow to read. */
const MOST_WORDS = 60;
const MOST_PARTS = 10;
const SMALLEST_BARE_AMOUNT = 500;
const SHOPPING: Topic[] = ['price', 'total', 'stock', 'buy'];
const PUNCTUATION = /[?!;\n]|(?<!\d)[.,]|[.,](?!\d)/;
const CLAUSE_START = patternOf(clauseStarts);
const QUANTITY_CUES = beforeQuantity.map(cue => patternOf([`${cue} #`]));

const overlap = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;
const wordAt = (start: number): Span => ({ start, end: start + 1 });
const lengthOf = ({ start, end }: Span): number => end - start;

/** A seller's matter may have a name inside it: "sell the meat pie for me". */
function isPartOfName(phrase: Phrase, name: Span): boolean {
  const encloses = phrase.start < name.start && name.end < phrase.end;
  return (
    overlap(name, phrase) && !(encloses && phrase.topic === 'sellerMatter')
  );
}

/** The longest phrases win, but only a store fact outranks a seller's matter. */
function phrasesOf(line: string, names: Span[]): Phrase[] {
  const found = topicPatterns
    .flatMap(({ topic, pattern }) =>
      spansOf(line, pattern).map(span => ({ ...span, topic })),
    )
    .filter(phrase => !names.some(name => isPartOfName(phrase, name)))
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  const kept: Phrase[] = [];
  for (const phrase of found) {
    const rivals = kept.filter(other => overlap(other, phrase));
    const wins =
      phrase.topic === 'sellerMatter'
        ? !rivals.some(({ topic }) => isStoreTopic(topic))
        : rivals.length === 0;
    if (wins) {
      kept.push(phrase);
    }
  }
  return kept;
}

/** Asked for by price or stock, "duvet cover" is a thing, and not what a duvet covers. */
function withoutNouns(phrases: Phrase[], words: Word[]): Phrase[] {
  const isNoun = (phrase: Phrase): boolean =>
    isAspect(phrase.topic) &&
    words.slice(phrase.start, phrase.end).every(isThing) &&
    !phrases.some(other => other !== phrase && other.topic === phrase.topic);
  return phrases.some(({ topic }) => SHOPPING.includes(topic))
    ? phrases.filter(phrase => !isNoun(phrase))
    : phrases;
}

function clauseOf(words: Word[], catalogue: Catalogue): Clause {
  const line = lineOf(words);
  const names = nameSpans(words, catalogue);
  const phrases = withoutNouns(phrasesOf(line, names), words);
  const cues = QUANTITY_CUES.flatMap(cue => spansOf(line, cue));

  function roleOf(index: number): Token['role'] {
    const at = wordAt(index);
    const phrase = phrases.find(other => overlap(other, at));
    if (phrase) {
      return isAboutItems(phrase.topic) ? 'phrase' : 'filler';
    }
    const isNamed = names.some(name => overlap(name, at));
    return !isNamed && isFiller(words, index, catalogue) ? 'filler' : 'content';
  }

  function readingOf(index: number): Token['reads'] {
    if (beforeLabel.has(words[index - 1]?.text ?? '')) {
      return 'label';
    }
    return cues.some(({ end }) => end === index + 1) ? 'quantity' : undefined;
  }

  return {
    line,
    topics: phrases.map(({ topic }) => topic),
    tokens: words.map((word, index) => ({
      ...word,
      role: roleOf(index),
      reads: readingOf(index),
    })),
  };
}

/** A large number that counts and names nothing is naira without its sign. */
function withBareAmounts(words: Word[], { byKey }: Catalogue): Word[] {
  return words.map((word, index) => {
    const { text, key, unit, value = 0 } = word;
    const isAmount =
      value >= SMALLEST_BARE_AMOUNT &&
      !unit &&
      !byKey.has(key) &&
      !byKey.has(words[index + 1]?.key ?? '');
    return isAmount ? { text, key, kobo: value * 100 } : word;
  });
}

/** Drops "please", "sir" and the like from both ends of a clause. */
function trimmed(words: Word[], { byKey }: Catalogue): Word[] {
  const matters = ({ text, key }: Word): boolean =>
    !politeWords.has(text) || byKey.has(key);
  return words.slice(
    Math.max(0, words.findIndex(matters)),
    words.findLastIndex(matters) + 1,
  );
}

export function clausesOf(message: string, catalogue: Catalogue): Clause[] {
  const sentences = message
    .split(PUNCTUATION)
    .map(sentence => wordsOf(withFigures(sentence, catalogue)));
  if (sentences.flat().length > MOST_WORDS) {
    return [];
  }
  const parts = sentences.flatMap(typed => {
    const words = withBareAmounts(respell(typed, catalogue), catalogue);
    const starts = spansOf(lineOf(words), CLAUSE_START).map(span => span.start);
    return [0, ...starts]
      .map((start, index) => words.slice(start, starts[index]))
      .map(part => trimmed(part, catalogue))
      .filter(part => part.length > 0);
  });
  const joins = parts.flat().filter(({ text }) => joiners.has(text));
  return parts.length + joins.length > MOST_PARTS
    ? []
    : parts.map(part => clauseOf(part, catalogue));
}

export function contentOf(tokens: Token[]): Token[] {
  return tokens.filter(({ role }) => role === 'content');
}
