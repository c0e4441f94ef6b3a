import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sumOf } from '../../dev/standIns/paystack/books';
import { auditBooks } from '../../server/src/features/audit';
import { listStaffTasks } from '../../server/src/features/casework';
import { ledgerHolds } from '../money/support';
import { DAYS, MINUTES } from '../support/market';
import { openCluster } from './cluster';
import { endings, persist, tradersOf, type Stall } from './cluster/trading';

const KILLS = Number(process.env.KILLS ?? 5);
const STALLS = 6;
const MONEY_CALLS = ['startCharge', 'sendTransfer', 'createRefund'] as const;

const cluster = await openCluster();
const { db, paystack, members } = cluster;
const { trade, tally } = tradersOf(cluster);

const moment = fc.record({ replies: fc.nat(3 * STALLS), ms: fc.nat(30) });
const rounds = fc.sample(
  fc.record({
    endings: fc.array(fc.constantFrom(...endings), {
      minLength: STALLS,
      maxLength: STALLS,
    }),
    victim: fc.nat(1),
    killAt: moment,
    cutAt: moment,
    unanswered: fc.subarray([...MONEY_CALLS], {
      minLength: 1,
    }),
  }),
  { numRuns: KILLS, unbiased: true },
);

/** Counted in replies, so that it falls amid the trading on any machine. */
async function reach({ replies, ms }) {
  const goal = tally.answered + replies;
  await vi.waitUntil(() => tally.answered >= goal, {
    timeout: 40_000,
    interval: 2,
  });
  await sleep(ms);
}

const timedOut = new Set<string>();
let connectionsCut = 0;

async function cutConnections() {
  connectionsCut += (await cluster.cutConnections()).rows.length;
}

/** The chosen calls, and any that has yet to, act once without answering. */
async function withTimeOuts<Result>(
  chosen: string[],
  work: () => Promise<Result>,
) {
  const calls = MONEY_CALLS.filter(
    call => chosen.includes(call) || !timedOut.has(call),
  );
  calls.forEach(call => paystack.faults.failNext(call, 'timeout_after_acting'));
  const result = await work();
  calls
    .filter(call => !paystack.faults.waiting.some(plan => plan.call === call))
    .forEach(call => timedOut.add(call));
  paystack.faults.clear();
  return result;
}

async function play(
  round: (typeof rounds)[number],
  stalls: Stall[],
  cuts: boolean,
) {
  const [orders] = await Promise.all([
    Promise.all(stalls.map((stall, at) => trade(stall, round.endings[at]))),
    // The last round's payouts and this one's refunds are sent meanwhile.
    reach({ ...round.killAt, ms: 0 })
      .then(cluster.sweep)
      .catch(() => {}),
    reach(round.killAt).then(() => cluster.kill(members[round.victim])),
    cuts && reach(round.cutAt).then(cutConnections),
  ]);
  await persist(() => cluster.advance(11 * MINUTES));
  await cluster.start();
  return orders;
}

async function openStall(at: number) {
  const seller = await members[0].newSeller({
    accountNumber: `012345678${at}`,
  });
  return { ...seller, item: await seller.addItem({ stock: 10_000 }) };
}

test(
  `no order or money is lost or doubled by ${KILLS} kills, cut connections and time-outs`,
  { timeout: 90_000 + KILLS * 15_000 },
  async ({ annotate }) => {
    await Promise.all([cluster.start(), cluster.start()]);
    const stalls = await Promise.all(
      Array.from({ length: STALLS }, (_, at) => openStall(at)),
    );
    const orders: any[] = [];
    for (const [at, round] of rounds.entries()) {
      orders.push(
        ...(await withTimeOuts(round.unanswered, () =>
          play(round, stalls, at % 2 === 0),
        )),
      );
    }

    paystack.reset();
    await cluster.ageJobLocks();
    for (const seconds of [8 * DAYS, 2 * DAYS, 2 * DAYS, 0]) {
      await persist(async () => expect(paystack.webhooks.owed).toBe(0));
      await withTimeOuts([], () => cluster.advance(seconds));
    }

    const stored = await db
      .selectFrom('orders')
      .select(['ref', 'status'])
      .execute();
    expect(stored.map(({ ref, status }) => `${ref} ${status}`).sort()).toEqual(
      orders
        .map(
          ({ ref, refunded }) =>
            `${ref} ${refunded ? 'refunded' : 'completed'}`,
        )
        .sort(),
    );
    const { charges, refunds, transfers, netKobo } = paystack.statement();
    expect(charges).toHaveLength(orders.length);
    for (const { ref, refunded } of orders) {
      const returned = refunds.filter(one =>
        one.chargeReference.startsWith(ref),
      );
      expect(sumOf(returned), ref).toBe(refunded ? 5000_00 : 0);
    }
    for (const stall of stalls) {
      const sales = orders.filter(
        order => order.stall === stall && !order.refunded,
      );
      const paid = transfers.filter(
        one => one.accountNumber === stall.store.accountNumber,
      );
      expect(sumOf(paid)).toBe(sales.length * 4800_00);
    }
    expect(await auditBooks(db)).toEqual([]);
    expect(await ledgerHolds({ ctx: { db } } as any, 'processor')).toBe(
      netKobo,
    );
    expect(await listStaffTasks(cluster as any, {})).toEqual([]);
    await persist(async () =>
      expect(orders.filter(order => !cluster.linksSentFor(order))).toEqual([]),
    );

    const broken = tally.sent - tally.answered;
    expect(broken).toBeGreaterThan(0);
    expect(connectionsCut).toBeGreaterThan(0);
    expect(timedOut).toEqual(new Set(MONEY_CALLS));
    await annotate(
      `${orders.length} orders, ${refunds.length} refunds, ${transfers.length} payouts, ${broken} requests broken off`,
    );
  },
);
