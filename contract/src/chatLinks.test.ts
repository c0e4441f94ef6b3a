import { expect, test } from 'vitest';
import { messageBlocks, messagePreview } from './chatLinks';

const ORIGIN = 'https://rumfa.test';

test('our own addresses become cards, and no text is lost', () => {
  expect(
    messageBlocks(`Pay (${ORIGIN}/p/a-1).\n${ORIGIN}/s/b`, ORIGIN),
  ).toMatchObject([
    'Pay (',
    { url: `${ORIGIN}/p/a-1`, title: 'Pay link', detail: 'See the bill' },
    ').',
    { url: `${ORIGIN}/s/b`, title: 'Rumfa link', detail: '/s/b' },
  ]);
});

test.each([
  'Pay at https://rumfa.test.example.com/p/a now',
  'https://rumfa.test@example.com/p/a',
  'https://example.com/?to=https://rumfa.test/p/a',
])('%j stays text', body => {
  expect(messageBlocks(body, ORIGIN)).toEqual([body]);
  expect(messagePreview(body, ORIGIN)).toBe(body);
});

test('a preview names a pay link', () => {
  expect(messagePreview(`Here it is: ${ORIGIN}/p/a`, ORIGIN)).toBe(
    'Here it is: Pay link',
  );
});
