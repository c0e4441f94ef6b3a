import { foldText, parseNaira } from '@rumfa/contract';
import { stemmer } from 'stemmer';
import { rewrites, spellings, synonyms } from '../vocabulary/spellings';
import { units } from '../vocabulary/units';

export interface Word {
  text: string;
  /** What inflections and synonyms of the word have in common. */
  key: string;
  value?: number;
  /** On a number, the unit that follows it. */
  unit?: string;
  kobo?: number;
}

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const PIECES = new RegExp(
  [
    String.raw`(?<amount>(?:[₦#]|\bngn) ?${NUMBER}k?|\bn(?=[\d,]{3}|\d+k)${NUMBER}k?|${NUMBER} ?(?:k|thousand|naira|ngn)\b(?: naira)?)`,
    String.raw`(?<number>${NUMBER})`,
    String.raw`\b[a-z]{1,2}\d+[a-z]?\b`,
    String.raw`[\p{L}\p{M}'’]+`,
  ].join('|'),
  'gu',
);

const sharedKeys = new Map(
  [...synonyms, ...[...units].filter(([form]) => form.length > 1)].map(
    ([other, usual]) => [stemmer(other), stemmer(usual)],
  ),
);

export function keyOf(text: string): string {
  const stem = stemmer(text);
  return sharedKeys.get(stem) ?? stem;
}

export function keysOf(texts: Iterable<string>): Set<string> {
  return new Set([...texts].map(keyOf));
}

export function wordFrom(text: string): Word {
  return /^[\d.]+$/.test(text)
    ? { text, key: text, value: Number(text) }
    : { text, key: keyOf(text) };
}

function wordsOfPiece({ 0: piece, groups }: RegExpMatchArray): Word[] {
  if (groups?.amount) {
    const text = piece.replace('thousand', 'k').replaceAll(' ', '');
    return [{ text, key: text, kobo: parseNaira(text) ?? 0 }];
  }
  if (groups?.number) {
    return [wordFrom(piece.replaceAll(',', ''))];
  }
  const folded = /^[a-z]+$/.test(piece) ? piece : foldText(piece);
  const usual = spellings.get(folded) ?? folded;
  return usual.split(' ').filter(Boolean).map(wordFrom);
}

function withUnit(word: Word, index: number, words: Word[]): Word {
  const own = units.get(word.text);
  if (own && words[index - 1]?.value !== undefined) {
    return { ...word, key: keyOf(own) };
  }
  const unit = units.get(words[index + 1]?.text ?? '');
  if (unit && word.text === 'one') {
    return { ...wordFrom('1'), unit };
  }
  return unit && word.value !== undefined ? { ...word, unit } : word;
}

export function wordsOf(text: string): Word[] {
  const plain = rewrites.reduce(
    (rewritten, [from, to]) => rewritten.replace(from, to),
    text.toLowerCase(),
  );
  return [...plain.matchAll(PIECES)].flatMap(wordsOfPiece).map(withUnit);
}

/** Whether two words say the same, as `5l`, `5 litres` and a bare `5` do. */
export function agree(one: Word, other: Word): boolean {
  return (
    one.key === other.key &&
    (!one.unit || !other.unit || one.unit === other.unit)
  );
}
