import type { Word } from './words';

function sourceOf(phrase: string): string {
  return `(?<![^ ])(?:${phrase.replaceAll('#', '[0-9.]+')})(?![^ ])`;
}

/** Matches any of the phrases, on whole words of a line. */
export function patternOf(phrases: string[]): RegExp {
  return new RegExp(sourceOf(phrases.join('|')), 'g');
}

/** The form of some words that phrases are matched against. */
export function lineOf(words: Word[]): string {
  return words
    .map(({ text, kobo }) => (kobo === undefined ? text : '₦'))
    .join(' ');
}

export function holds(line: string, pattern: RegExp): boolean {
  return line.search(pattern) >= 0;
}

export interface Span {
  start: number;
  end: number;
}

/** Where a pattern matches, counted in words. */
export function spansOf(line: string, pattern: RegExp): Span[] {
  return [...line.matchAll(pattern)].map(match => {
    const start = line.slice(0, match.index).split(' ').length - 1;
    return { start, end: start + match[0].split(' ').length };
  });
}
