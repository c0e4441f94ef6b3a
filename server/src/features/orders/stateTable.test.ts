import { actorSchema, orderStatusSchema } from '@rumfa/contract';
import { expect, test } from 'vitest';
import { obstacleTo } from './stateTable';

const statuses = orderStatusSchema.options;

const allowed = statuses.flatMap(from =>
  statuses.flatMap(to =>
    actorSchema.options
      .filter(
        actor =>
          !obstacleTo(
            { status: from, fulfilment: 'delivery' } as any,
            { to, actor },
            new Date(),
          ),
      )
      .map(actor => ({ from, to, actor })),
  ),
);

test.each([
  [
    'buyer',
    [
      'awaiting_payment > cancelled',
      'paid > disputed',
      'shipped > completed',
      'shipped > disputed',
      'disputed > completed',
    ],
  ],
  [
    'seller',
    [
      'awaiting_payment > cancelled',
      'paid > shipped',
      'paid > refunded',
      'shipped > refunded',
      'disputed > refunded',
    ],
  ],
  [
    'reviewer',
    [
      'paid > refunded',
      'shipped > refunded',
      'disputed > completed',
      'disputed > refunded',
    ],
  ],
  ['timer', ['awaiting_payment > expired', 'shipped > completed']],
  [
    'processor',
    [
      'awaiting_payment > paid',
      'awaiting_payment > refunded',
      'paid > refunded',
      'shipped > refunded',
      'completed > refunded',
      'disputed > refunded',
    ],
  ],
])('the %s has these moves and no other', (who, moves) => {
  expect(
    allowed
      .filter(({ actor }) => actor === who)
      .map(({ from, to }) => `${from} > ${to}`),
  ).toEqual(moves);
});

test('every status can be reached from a new order', () => {
  const reached = new Set(['awaiting_payment']);
  for (const status of reached) {
    allowed
      .filter(({ from }) => from === status)
      .forEach(({ to }) => reached.add(to));
  }
  expect(reached).toEqual(new Set(statuses));
});
