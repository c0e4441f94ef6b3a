import type { Catalogue } from '../matching/catalogue';
import { clauseStarts, fillers } from '../vocabulary/smallTalk';
import { beforeLabel, beforeQuantity } from '../vocabulary/units';
import { isStoreTopic, topicPatterns, type Topic } from './lexicon';
import { lineOf, patternOf, spansOf, type Span } from './phrases';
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

const SMALLEST_BARE_AMOUNT = 500;
const PUNCTUATION = /[?!;\n]|(?<!\d)[.,]|[.,](?!\d)/;
const CLAUSE_START = patternOf(clauseStarts);
const QUANTITY_CUES = beforeQuantity.map(cue => patternOf([`${cue} #`]));

const overlap = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;
const wordAt = (start: number): Span => ({ start, end: start + 1 });
const lengthOf = ({ start, end }: Span): number => end - start;

/** Runs of words that are part of an item's name, whatever else they can mean. */
function nameSpans(words: Word[], catalogue: Catalogue): Span[] {
  return words.flatMap((word, start) =>
    catalogue.pairs.has(`${word.key} ${words[start + 1]?.key}`)
      ? [{ start, end: start + 2 }]
      : [],
  );
}

/** The longest phrases win, but only a store fact outranks a seller's matter. */
function phrasesOf(line: string, names: Span[]): Phrase[] {
  const found = topicPatterns
    .flatMap(({ topic, pattern }) =>
      spansOf(line, pattern).map(span => ({ ...span, topic })),
    )
    .filter(
      phrase =>
        phrase.topic === 'name' || !names.some(name => overlap(name, phrase)),
    )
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

function clauseOf(words: Word[], catalogue: Catalogue): Clause {
  const line = lineOf(words);
  const names = nameSpans(words, catalogue);
  const phrases = phrasesOf(line, names);
  const cues = QUANTITY_CUES.flatMap(cue => spansOf(line, cue));

  function roleOf({ text }: Word, at: Span): Token['role'] {
    const phrase = phrases.find(other => overlap(other, at));
    if (phrase) {
      return phrase.topic === 'aside' ? 'filler' : 'phrase';
    }
    const isNamed = names.some(name => overlap(name, at));
    return fillers.has(text) && !isNamed ? 'filler' : 'content';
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
      role: roleOf(word, wordAt(index)),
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

export function clausesOf(message: string, catalogue: Catalogue): Clause[] {
  return message.split(PUNCTUATION).flatMap(sentence => {
    const words = withBareAmounts(
      respell(wordsOf(sentence), catalogue),
      catalogue,
    );
    const starts = spansOf(lineOf(words), CLAUSE_START).map(span => span.start);
    return [0, ...starts]
      .map((start, index) => words.slice(start, starts[index]))
      .filter(part => part.length > 0)
      .map(part => clauseOf(part, catalogue));
  });
}

export function contentOf(tokens: Token[]): Token[] {
  return tokens.filter(({ role }) => role === 'content');
}
