import { expect, test } from 'vitest';
import {
  foldText,
  formatCount,
  initialsOf,
  lineSchema,
  paragraphSchema,
} from './text';

test.each([
  ['Aṣọ Òkè GÈLÈ', 'aso oke gele'],
  ['Ụkwà na Ṅmanụ', 'ukwa na nmanu'],
  ['Ƙosai da Ɗanwake, Ɓaure', 'kosai da danwake baure'],
  ['Men’s T-shirt (XL)', 'mens t shirt xl'],
])('%s is matched as %s', (typed, folded) => {
  expect(foldText(typed)).toBe(folded);
});

test('typed text loses what cannot be stored and keeps the rest', () => {
  expect(paragraphSchema(20).parse(' a\u0000b\r\nc \ud83d😀 ')).toBe(
    'ab\nc 😀',
  );
  expect(lineSchema(20, 'Enter a name').parse('a\n  b')).toBe('a b');
  expect(lineSchema(20, 'Enter a name').safeParse(' \u0000').success).toBe(
    false,
  );
});

test('initials come from the first two words', () => {
  expect(initialsOf('ọjà & sons stores')).toBe('ỌS');
});

test('a long stack of accents is dropped before it is normalised', () => {
  const stacked = `Ọ̀na${'\u0301\u0323'.repeat(160_000)}`;

  expect(lineSchema(80, 'Enter a name').parse(stacked)).toBe('Ọ̀na');
});

test('a count is grouped in thousands', () => {
  expect([0, 999, 1000, 20_000, 1_000_000].map(formatCount)).toEqual([
    '0',
    '999',
    '1,000',
    '20,000',
    '1,000,000',
  ]);
});
