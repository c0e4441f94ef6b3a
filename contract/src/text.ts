import { z } from 'zod';

const PLAIN_LETTERS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  ǝ: 'e',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ŋ: 'n',
};

/** Lower-case words without accents, hooks or punctuation, for matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’ʼ]/g, '')
    .replace(/[ɓɗƙƴǝəɛɔŋ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

// Control characters and half emoji cannot be stored, mailed or exported.
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

// No script stacks this many accents, and normalising a long run takes seconds.
const STACKED_ACCENTS = /\p{M}{32}/gu;

function storable(typed: string): string {
  return typed.replace(UNSTORABLE, '').replace(STACKED_ACCENTS, '').normalize();
}

/** Text that a person typed, which may run over several lines. */
export function paragraphSchema(maxLength: number): z.ZodString {
  return z
    .string('Fill this in')
    .overwrite(typed => storable(typed).trim())
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** One line that a person must type, such as a name. */
export function lineSchema(maxLength: number, whenEmpty: string): z.ZodString {
  return z
    .string(whenEmpty)
    .overwrite(typed => storable(typed).replace(/\s+/g, ' ').trim())
    .min(1, whenEmpty)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** A whole number as `12,345`, whatever the phone's language. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
