import { foldText, parseNaira } from '@rumfa/contract';
import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import { things } from '../vocabulary/things';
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
const AMOUNT = [
  String.raw`(?:[₦#]|\bngn) ?${NUMBER}k?`,
  String.raw`\bn(?=[\d,]{3}|\d+k)${NUMBER}k?`,
  String.raw`${NUMBER} ?(?:k|thousand|naira|ngn)\b(?: naira)?`,
].join('|');
const MODEL_CODE = String.raw`\b[a-z]{1,2}\d+[a-z]?\b`;
const DIMENSIONS = String.raw`${NUMBER}(?:x${NUMBER})+`;
const LETTERS = String.raw`[\p{L}\p{M}'’]+`;
const PIECES = new RegExp(
  [AMOUNT, DIMENSIONS, NUMBER, MODEL_CODE, LETTERS].join('|'),
  'gu',
);
const NEEDS_REWRITING = new RegExp(
  rewrites.map(([from]) => from.source).join('|'),
);
const STRETCHED_LETTER = /([a-wyz])\1{2,}/g;
const WHOLE_AMOUNT = new RegExp(`^(?:${AMOUNT})$`);

/** The stemmer knows only "-ize", and would make "generator" the same as "general". */
function stemOf(text: string): string {
  const singular = text.replace(/s$/, '');
  return /[eo]r$/.test(singular) && things.has(singular)
    ? singular
    : stemmer(text.replace(/(?<=.{4})is(?=e[drs]?s?$|ing$|ation)/, 'iz'));
}

const sharedKeys = new Map(
  [...synonyms, ...[...units].filter(([form]) => form.length > 1)].map(
    ([other, usual]) => [stemOf(other), stemOf(usual)],
  ),
);

export function keyOf(text: string): string {
  const stem = stemOf(text);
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

function wordsOfPiece(piece: string): Word[] {
  if (WHOLE_AMOUNT.test(piece)) {
    const text = piece.replace('thousand', 'k').replaceAll(' ', '');
    return [{ text, key: text, kobo: parseNaira(text) ?? 0 }];
  }
  if (/^\d/.test(piece)) {
    return [wordFrom(piece.replaceAll(',', ''))];
  }
  const folded = foldText(piece).replace(STRETCHED_LETTER, '$1');
  const usual = spellings.get(folded) ?? folded;
  return usual.split(' ').filter(Boolean).map(wordFrom);
}

// A catalogue uses few words many times, and stemming is most of indexing it.
const pieces = new LRUCache<string, Word[]>({
  max: 20_000,
  memoMethod: wordsOfPiece,
});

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
  const lower = text.toLowerCase();
  const plain = NEEDS_REWRITING.test(lower)
    ? rewrites.reduce((line, [from, to]) => line.replace(from, to), lower)
    : lower;
  const words: Word[] = [];
  for (const piece of plain.match(PIECES) ?? []) {
    words.push(...pieces.memo(piece));
  }
  return words.map(withUnit);
}

/** Whether two words say the same, as `5l`, `5 litres` and a bare `5` do. */
export function agree(one: Word, other: Word): boolean {
  return (
    one.key === other.key &&
    (!one.unit || !other.unit || one.unit === other.unit)
  );
}
