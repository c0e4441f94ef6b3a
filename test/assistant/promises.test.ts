import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { assistantFor } from './conversation';

const promises = readFileSync(
  new URL('./promises.txt', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n');

test('an offer or delivery promise in a description is never repeated', () => {
  const repeated = promises.filter(promise => {
    const description = `${promise} Made of cotton.`;
    const ask = assistantFor({
      items: [{ name: 'Apron', priceKobo: 500_000, stock: 3, description }],
    });
    return !ask(['tell me about the apron']).body.endsWith(
      'Apron: Made of cotton.',
    );
  });

  expect(repeated).toEqual([]);
});
