import fc from 'fast-check';
import { DAYS, HOURS, MINUTES } from '../../support/market';

/** Sequences run this many at a time, a store each, on one clock and processor. */
export const STORES_AT_ONCE = 5;
const ROUNDS = Number(process.env.MONEY_ROUNDS ?? 10);

function weighted<Name extends string>(weights: Record<Name, number>) {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as Name),
    })),
  );
}

const step = fc.record({
  kind: weighted({
    buy: 6,
    buyByLink: 2,
    payAgain: 2,
    pay: 4,
    ship: 7,
    confirm: 4,
    dispute: 5,
    protect: 2,
    refund: 3,
    decide: 2,
    cancel: 1,
    withdrawLink: 1,
    chargeback: 2,
    refundAtDashboard: 3,
    endRefund: 1,
    endTransfer: 2,
    succeedLate: 3,
    workQueue: 2,
    repeatWebhooks: 2,
  }),
  /** Picks among whatever the step could act on. */
  pick: fc.nat(359),
  qty: fc.integer({ min: 1, max: 3 }),
  method: weighted({ card: 4, transfer: 3, crypto: 2 }),
  payment: weighted({
    once: 8,
    repeated: 4,
    lost: 2,
    short: 1,
    foreign: 1,
    bounced: 1,
    none: 3,
  }),
  doubleTap: fc.boolean(),
});

const round = fc.record({
  /** What each store does. All steps of a round start together. */
  steps: fc.array(fc.array(step, { minLength: 2, maxLength: 4 }), {
    minLength: STORES_AT_ONCE,
    maxLength: STORES_AT_ONCE,
  }),
  seconds: fc.constantFrom(
    0,
    0,
    3 * MINUTES,
    11 * MINUTES,
    11 * MINUTES,
    31 * MINUTES,
    25 * HOURS,
    73 * HOURS,
    8 * DAYS,
  ),
  webhooks: weighted({ deliver: 6, hold: 2, lose: 1 }),
  behaviour: fc.record({
    transfers: weighted({
      success: 5,
      pending: 2,
      otp: 1,
      failed: 3,
      reversed: 1,
    }),
    refunds: weighted({
      processed: 4,
      pending: 1,
      failed: 1,
      'needs-attention': 1,
    }),
    balance: weighted({ ample: 7, low: 1 }),
  }),
  faults: fc.array(
    fc.tuple(
      weighted({
        any: 1,
        startCharge: 1,
        findCharge: 1,
        sendTransfer: 3,
        findTransfer: 1,
        createRefund: 3,
        listRefunds: 1,
      }),
      fc.constantFrom(
        'refuse',
        'rate_limit',
        'drop',
        'drop_after_acting',
        'server_error_after_acting',
      ),
    ),
    { maxLength: 3 },
  ),
});

// Every sequence opens with sales, so that later steps have money to fight over.
const OPENING = ['buy', 'buy', 'ship'] as const;

export const script = fc
  .noBias(fc.array(round, { minLength: ROUNDS, maxLength: ROUNDS }))
  .map(rounds =>
    rounds.map((one, at) => ({
      ...one,
      steps: one.steps.map(([first, ...rest]) => [
        { ...first, kind: OPENING[at] ?? first.kind },
        ...rest,
      ]),
    })),
  );

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof step>;
export type Round = ValueOf<typeof round>;
