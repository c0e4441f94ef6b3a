import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  later,
  startOfLagosDay,
} from '@rumfa/contract';
import { oneProcessAtATime } from '../../../server/src/db/locks';
import type { Routes } from '../../../server/src/http/app';
import type { DevServer, Guide } from '../devServer';
import { DEMO_HEADER } from './caller';
import { openStall } from './opening';
import { beautyStore } from './stores/beauty';
import { fashionStore } from './stores/fashion';
import { foodStore } from './stores/food';
import { DAYS_OF_HISTORY, tradingAt } from './trading';

// Long enough for a day's payout to go out.
const TRADING_MS = 15 * MINUTE_MS;

const plans = [fashionStore, foodStore, beautyStore];

export const demoLogins: Guide['logins'] = plans.map(({ setup, phone }) => ({
  store: setup.name,
  handle: setup.handle,
  phone,
}));

function tradingTime(daysAgo: number, now: Date): Date {
  const midnight = startOfLagosDay(now);
  if (daysAgo === 0) {
    return new Date(Math.max(midnight.getTime(), now.getTime() - TRADING_MS));
  }
  const afternoon = 12 * HOUR_MS + ((daysAgo * 137) % 360) * MINUTE_MS;
  return later(midnight, afternoon - daysAgo * DAY_MS);
}

async function playHistory(server: DevServer): Promise<void> {
  const { clock } = server;
  const now = new Date();
  clock.set(tradingTime(DAYS_OF_HISTORY + 1, now));
  const stalls = await Promise.all(plans.map(plan => openStall(server, plan)));
  const traders = stalls.map(tradingAt);

  for (let daysAgo = DAYS_OF_HISTORY; daysAgo >= 0; daysAgo--) {
    const time = tradingTime(daysAgo, now);
    clock.set(time);
    await Promise.all(traders.map(playDay => playDay(daysAgo, time)));
    clock.set(daysAgo === 0 ? new Date() : later(time, TRADING_MS));
    await server.settle();
  }
  for (const { asSeller, plan } of stalls) {
    await asSeller('PATCH', '/api/store', plan.settings);
    await asSeller('POST', '/auth/sign-out');
  }
}

/** A seeding that failed or was interrupted leaves the kept clock behind. */
function leaveThePast({ clock }: DevServer): void {
  if (clock.now() < new Date()) {
    clock.set(new Date());
  }
}

/** Fills a database that has no sellers. Servers that share one take turns. */
export async function seedDemo(server: DevServer): Promise<void> {
  const { db } = server.ctx;
  await oneProcessAtATime(db, 'rumfa demo', async () => {
    const sellers = await db
      .selectFrom('sellers')
      .select('id')
      .limit(1)
      .execute();
    if (sellers.length === 0) {
      await playHistory(server);
    }
  }).finally(() => leaveThePast(server));
  const present = await db
    .selectFrom('sellers')
    .select('authId')
    .where(
      'authId',
      'in',
      demoLogins.map(({ phone }) => phone),
    )
    .execute();
  server.guide.logins = demoLogins.filter(({ phone }) =>
    present.some(({ authId }) => authId === phone),
  );
}

/** Makes other callers wait, since the clock is in the past while seeding. */
export function holdVisitors(): { extend(app: Routes): void; admit(): void } {
  let admit = (): void => {};
  const admitted = new Promise<void>(resolve => {
    admit = resolve;
  });
  return {
    admit,
    extend(app) {
      app.addHook('onRequest', async ({ headers, url }) => {
        if (!headers[DEMO_HEADER] && !url.startsWith('/webhooks/')) {
          await admitted;
        }
      });
    },
  };
}
