import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { GatewayError } from '../../server/src/gateways/gatewayError';
import { openTestServer } from '../support/testServer';
import { expectEveryKoboPlaced } from './sequences/reckoning';
import { expectSoundBooks, playRound, windDown } from './sequences/running';
import { STORES_AT_ONCE, script } from './sequences/scripts';
import { openTrade } from './sequences/trade';

const SEQUENCES = Number(process.env.MONEY_SEQUENCES ?? 20);
// A new database for each batch keeps a long run from slowing down.
const PER_BATCH = 100;

// A run in which no money took these has shown nothing.
const MAIN_PATHS = [
  'processor > held',
  'paying_out > processor',
  'buyers > processor',
];

const batches = Array.from(
  { length: Math.ceil(SEQUENCES / PER_BATCH) },
  (_, at) => ({
    count: Math.min(PER_BATCH, SEQUENCES - at * PER_BATCH),
    seed: fc.readConfigureGlobal().seed! + at,
  }),
);

test.each(batches)(
  'every kobo ends in one place after $count random sequences from seed $seed',
  async ({ count, seed }) => {
    const server = await openTestServer({ feeBasisPoints: 275 });
    onTestFinished(server.close);
    const warnings = vi.spyOn(server.ctx.log, 'warn');

    await fc.assert(
      fc.asyncProperty(script, async rounds => {
        const trades = await Promise.all(
          Array.from({ length: STORES_AT_ONCE }, () => openTrade(server)),
        );
        for (const round of rounds) {
          await playRound(server, trades, round);
          await Promise.all(trades.map(expectSoundBooks));
        }
        await windDown(server, trades);
        await Promise.all(trades.map(expectSoundBooks));
        await Promise.all(trades.map(expectEveryKoboPlaced));
      }),
      { seed, numRuns: Math.ceil(count / STORES_AT_ONCE), endOnFailure: true },
    );

    const postings = await server.ctx.db
      .selectFrom('postings')
      .select(['fromAccount', 'toAccount'])
      .distinct()
      .execute();
    expect(
      postings.map(one => `${one.fromAccount} > ${one.toAccount}`),
    ).toEqual(expect.arrayContaining(MAIN_PATHS));
    // Sweeps try again after any error, which would hide a deadlock.
    const errors = warnings.mock.calls.map(([logged]: any[]) => logged.err);
    expect(errors.filter(err => err && !(err instanceof GatewayError))).toEqual(
      [],
    );
  },
  10 * 60_000,
);
