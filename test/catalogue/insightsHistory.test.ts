import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordView } from '../../server/src/features/insights';
import { startTestServer } from '../support/testServer';

const DAY = 86_400_000;
const NOW = Date.parse('2031-03-10T22:30:00Z');
const market = await startTestServer({ startAt: new Date(NOW) });
const seller = await market.newSeller();
const storeId = seller.store.id;
const items = await Promise.all(
  [...'ABCDEFGHIJKL'].map(name => seller.addItem({ name })),
);

const lagos = new Intl.DateTimeFormat('en-CA', { timeZone: 'Africa/Lagos' });
const sum = (list, figure) =>
  list.reduce((total, row) => total + figure(row), 0);

function randomHistory() {
  const minutesAgo = fc.oneof(fc.nat(10 * 1440), fc.nat(200 * 1440));
  const at = minutesAgo.map(minutes => new Date(NOW - minutes * 60_000));
  const itemId = fc.constantFrom(...items.map(item => item.id));
  const viewerKey = fc.nat(1500).map(viewer => `viewer-${viewer}`);
  const order = fc.record({
    at,
    buyerPhone: fc.nat(700).map(buyer => `+234803${1_000_000 + buyer}`),
    viewerKey: fc.option(viewerKey, { freq: 2 }),
    status: fc.constantFrom(
      'paid',
      'completed',
      'disputed',
      'refunded',
      'expired',
    ),
    totalKobo: fc.integer({ min: 100_00, max: 900_000_00 }),
    minutesToPay: fc.nat(600),
    lines: fc.array(
      fc.record({ itemId, qty: fc.integer({ min: 1, max: 5 }) }),
      { minLength: 1, maxLength: 3 },
    ),
  });
  return {
    views: fc.sample(fc.record({ at, itemId, viewerKey }), {
      numRuns: 20_000,
      unbiased: true,
    }),
    orders: fc.sample(order, { numRuns: 2000, unbiased: true }).map(placed => ({
      ...placed,
      id: randomUUID(),
      paidAt:
        placed.status === 'expired'
          ? null
          : new Date(Math.min(NOW, +placed.at + placed.minutesToPay * 60_000)),
    })),
  };
}

async function saveOrders(orders) {
  const rows = orders.map(
    ({ id, at, buyerPhone, viewerKey, status, totalKobo, paidAt }) => ({
      ...{ id, storeId, buyerPhone, viewerKey, status, totalKobo, paidAt },
      ...{ ref: id, buyerToken: id, buyerName: 'Test Buyer', feeKobo: 0 },
      ...{ protected: false, method: 'card', fulfilment: 'pickup' },
      ...{ daysToShip: 7, createdAt: at, updatedAt: at, expiresAt: at },
    }),
  );
  const lines = orders.flatMap(order =>
    order.lines.map((line, position) => ({
      ...line,
      orderId: order.id,
      position,
      kind: 'product',
      nameSnapshot: 'Item',
      unitKobo: 1,
    })),
  );
  await market.ctx.db.insertInto('orders').values(rows).execute();
  await market.ctx.db.insertInto('orderLines').values(lines).execute();
}

function repeatBuyersByItem({ views, orders }, dates) {
  const phoneOf = new Map(
    orders.toReversed().map(order => [order.viewerKey, order.buyerPhone]),
  );
  const visits = [
    ...views.map(view => [
      view.itemId,
      phoneOf.get(view.viewerKey) ?? view.viewerKey,
      view.at,
    ]),
    ...orders.flatMap(order =>
      order.lines.map(line => [line.itemId, order.buyerPhone, order.at]),
    ),
  ];
  const daysSeen = new Map();
  for (const [itemId, buyer, at] of visits) {
    const [key, date] = [`${itemId} ${buyer}`, lagos.format(at)];
    if (dates.includes(date)) {
      daysSeen.set(key, new Set(daysSeen.get(key)).add(date));
    }
  }
  return itemId =>
    [...daysSeen].filter(
      ([key, days]) => key.startsWith(itemId) && days.size >= 2,
    ).length;
}

function expectedInsights(history, length) {
  const datesEnding = end =>
    Array.from({ length }, (_, back) =>
      lagos.format(end - back * DAY),
    ).reverse();
  const sales = history.orders
    .filter(order => order.paidAt && order.status !== 'refunded')
    .map(order => ({ ...order, date: lagos.format(order.paidAt) }));
  const soldOn = dates => sales.filter(sale => dates.includes(sale.date));
  const figuresOf = sold => {
    const revenueKobo = sum(sold, sale => sale.totalKobo);
    return {
      revenueKobo,
      orderCount: sold.length,
      averageOrderKobo: Math.round(revenueKobo / sold.length),
    };
  };
  const dates = datesEnding(NOW);
  const repeatBuyersOf = repeatBuyersByItem(history, dates);
  const lines = soldOn(dates).flatMap(sale => sale.lines);
  return {
    ...figuresOf(soldOn(dates)),
    previous: figuresOf(soldOn(datesEnding(NOW - length * DAY))),
    days: dates.map(date => ({
      date,
      revenueKobo: figuresOf(soldOn([date])).revenueKobo,
    })),
    topProducts: items
      .map(({ id, name }) => ({
        itemId: id,
        name,
        repeatBuyers: repeatBuyersOf(id),
        unitsSold: sum(lines, line => (line.itemId === id ? line.qty : 0)),
      }))
      .sort((one, other) => other.repeatBuyers - one.repeatBuyers)
      .slice(0, 10),
  };
}

test('Insights equals an independent calculation on a large random history', async () => {
  const history = randomHistory();
  // It arrives in parts and out of order, and each part is counted before the next.
  for (let part = 0; part < 5; part++) {
    const inPart = (_row, index, all) =>
      Math.floor((5 * index) / all.length) === part;
    for (const { at, ...view } of history.views.filter(inPart)) {
      recordView(
        { ...market.ctx, clock: { now: () => at } },
        { ...view, storeId },
      );
    }
    await saveOrders(history.orders.filter(inPart));
    await seller.get('/api/insights');
  }
  market.clock.set(new Date(NOW));

  for (const days of [7, 30, 90]) {
    expect(await seller.get(`/api/insights?days=${days}`)).toEqual(
      expectedInsights(history, days),
    );
  }
});
