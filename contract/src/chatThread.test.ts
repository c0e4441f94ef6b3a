import fc from 'fast-check';
import { expect, test } from 'vitest';
import { caughtUpTo, mergeMessages } from './chatThread';

const at = (position: number) => ({ id: `m${position}`, position });

test('batches in any order, with repeats, merge into one ordered thread', () => {
  const batch = fc.array(fc.integer({ min: 1, max: 20 }));
  fc.assert(
    fc.property(fc.array(batch), batches => {
      const thread = batches
        .map(positions => positions.map(at))
        .reduce((held, arrived) => mergeMessages(held, arrived), []);
      const positions = [...new Set(batches.flat())].sort((a, b) => a - b);
      expect(thread).toEqual(positions.map(at));
    }),
  );
});

test.each([
  [[], 0],
  [[7, 8, 9], 9],
  [[7, 8, 11, 12], 8],
])('a thread holding %j has caught up to %i', (positions, reached) => {
  expect(caughtUpTo(positions.map(at))).toBe(reached);
});
