import { orderStatusSchema } from '@rumfa/contract';
import { expect, test } from 'vitest';
import { auditBooks } from '../../server/src/features/audit';
import { demoLogins, holdVisitors, seedDemo } from '../../dev/server/demo';
import { standardRateLimits } from '../../server/src/http/rateLimits';
import { startTestServer } from '../support/testServer';
import { statusOf } from './pictures';

const visitors = holdVisitors();
const server = await startTestServer({
  rateLimits: standardRateLimits,
  extend: visitors.extend,
});
const earlyVisit = server.anyone.send(
  'GET',
  `/api/shops/${demoLogins[0].handle}`,
);
await seedDemo(server).finally(visitors.admit);

test.each(demoLogins)('$store is a living shop', async ({ phone }) => {
  const seller = await server.signIn(phone);
  const list = async name => (await seller.get(`/api/${name}?limit=100`)).data;
  const items = await list('items');
  const pictures = [
    (await seller.get('/api/store')).logoUrl,
    ...items.map(item => item.photos[0]),
  ];

  expect(items.length).toBeGreaterThanOrEqual(8);
  expect(new Set(await Promise.all(pictures.map(statusOf)))).toEqual(
    new Set([200]),
  );
  expect(new Set((await list('orders')).map(order => order.status))).toEqual(
    new Set(orderStatusSchema.options),
  );
  expect(
    (await list('payouts')).filter(payout => payout.status === 'sent').length,
  ).toBeGreaterThan(5);
  expect(await list('conversations')).toHaveLength(3);
  expect(await seller.get('/api/home')).toMatchObject({
    ordersToday: 2,
    needsActionCount: 3,
    hasVisitors: true,
  });
  expect(
    (await seller.get('/api/insights?days=7')).topProducts[0].repeatBuyers,
  ).toBeGreaterThan(0);
});

test('the books balance', async () => {
  expect(await auditBooks(server.ctx.db)).toEqual([]);
});

test('a visitor waits until the history is whole and the clock is right', async () => {
  expect((await earlyVisit).body.completedOrders).toBeGreaterThan(10);
  expect(Math.abs(server.clock.now().getTime() - Date.now())).toBeLessThan(
    1000,
  );
});

test('a second start adds nothing', async () => {
  const orders = () =>
    server.ctx.db.selectFrom('orders').select('id').orderBy('seq').execute();
  const before = await orders();
  await seedDemo(server);
  expect(await orders()).toEqual(before);
  expect(server.guide.logins).toEqual(demoLogins);
});
