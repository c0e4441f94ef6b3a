import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startDevServer } from '../../dev/server/devServer';
import { hasVisitors, recordView } from '../../server/src/features/insights';
import { DAYS } from '../support/market';
import { startTestServer } from '../support/testServer';

const market = await startTestServer({
  startAt: new Date('2030-12-31T23:30:00Z'),
});

const CHROME =
  'Mozilla/5.0 (Linux; Android 13; TECNO KI5k Build/TP1A.220624.014; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/131.0.6778.135 Mobile Safari/537.36';

async function newStall() {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 50 });
  const viewOf = userAgent => ({
    storeId: seller.store.id,
    itemId: item.id,
    viewerKey: randomUUID(),
    userAgent,
  });
  const view = viewerKey =>
    market.anyone.post(
      `/api/shops/${seller.store.handle}/items/${item.id}/views`,
      { viewerKey },
      { 'user-agent': 'okhttp/4.12.0' },
    );
  const insights = () => seller.get('/api/insights?days=7');
  return { seller, item, view, viewOf, insights };
}

test('a sale at 23:30 UTC on 31 December counts on 1 January', async () => {
  const { seller, item, insights } = await newStall();
  await seller.paidOrder(item);
  await seller.order(item);
  const refunded = await seller.paidOrder(item);
  await seller.post(`/api/orders/${refunded.ref}/refund`);

  const { days, ...figures } = await insights();

  expect(figures).toMatchObject({
    revenueKobo: 5000_00,
    orderCount: 1,
    averageOrderKobo: 5000_00,
  });
  expect(days.slice(5)).toEqual([
    { date: '2030-12-31', revenueKobo: 0 },
    { date: '2031-01-01', revenueKobo: 5000_00 },
  ]);
});

test('someone who views, and orders on a later day, is one repeat buyer', async () => {
  const { seller, item, view, insights } = await newStall();
  const viewerKey = randomUUID();
  await view(viewerKey);
  await view(viewerKey);
  expect((await insights()).topProducts).toEqual([]);

  await market.advance(1 * DAYS);
  await seller.paidOrder(item, { viewerKey, qty: 2 });
  const refunded = await seller.paidOrder(item, { qty: 5 });
  await seller.post(`/api/orders/${refunded.ref}/refund`);
  const counted = [
    { itemId: item.id, name: item.name, repeatBuyers: 1, unitsSold: 2 },
  ];
  expect((await insights()).topProducts).toEqual(counted);

  await market.advance(1 * DAYS);
  await view(viewerKey);
  expect((await insights()).topProducts).toEqual(counted);

  await market.advance(6 * DAYS);
  expect((await insights()).topProducts).toEqual([]);
});

test.each([
  ["WhatsApp's link preview", false, 'WhatsApp/2.24.1.78 A'],
  ["Facebook's link preview", false, 'facebookexternalhit/1.1'],
  ["Telegram's link preview", false, 'TelegramBot (like TwitterBot)'],
  ['a search crawler', false, `${CHROME} (compatible; Googlebot/2.1)`],
  ["WhatsApp's browser", true, `${CHROME} WA4A/2.25.32.75`],
  ["WhatsApp's older browser", true, `${CHROME} WhatsApp/2.24.1.78`],
  [
    "Instagram's browser",
    true,
    `${CHROME} Instagram 361.0.0.46.88 Android (34/14; 420dpi; 1080x2400; Google/google; Pixel 7; panther; panther; en_NG; 674675155)`,
  ],
  [
    "Facebook's browser",
    true,
    `${CHROME} [FB_IAB/FB4A;FBAV/494.0.0.55.73;IABMV/1;]`,
  ],
  [
    'Opera Mini',
    true,
    'Opera/9.80 (Android; Opera Mini/36.2.2254/119.132; U; en) Presto/2.12.423 Version/12.16',
  ],
])('%s counts as a visitor: %s', async (_who, counts, userAgent) => {
  const { seller, viewOf } = await newStall();

  recordView(market.ctx, viewOf(userAgent));
  await market.advance();

  expect(await hasVisitors(market.ctx, seller.store.id)).toBe(counts);
});

test('a server that shuts down first saves its views', async () => {
  const { seller, viewOf } = await newStall();
  const { databaseUrl } = market.ctx.settings;
  const other = await startDevServer({
    databaseUrl,
    port: 0,
    rateLimits: {},
    logLevel: 'error',
  });

  recordView(other.ctx, viewOf(CHROME));
  await other.close();

  expect(await hasVisitors(market.ctx, seller.store.id)).toBe(true);
});

test("a view of another store's item is refused", async () => {
  const [here, elsewhere] = [await newStall(), await newStall()];

  const reply = await market.anyone.send(
    'POST',
    `/api/shops/${here.seller.store.handle}/items/${elsewhere.item.id}/views`,
    { viewerKey: randomUUID() },
  );

  expect(reply.status).toBe(404);
});
