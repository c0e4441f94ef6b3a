import { randomUUID } from 'node:crypto';
import { homeSchema } from '@rumfa/contract';
import { expect, test } from 'vitest';
import { HOURS, newPhone } from '../support/market';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ startAt: '2030-12-31T22:30:00Z' });
const { anyone } = server;
const homeOf = async seller =>
  homeSchema.strict().parse(await seller.get('/api/home'));

test('a payment at 23:30 UTC on 31 December counts on 1 January', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  await seller.paidOrder(item);
  const late = await seller.order(item, { qty: 2 });
  expect(await homeOf(seller)).toMatchObject({
    date: '2030-12-31',
    salesTodayKobo: 5000_00,
  });

  await server.advance(1 * HOURS);
  await server.pay(late.ref);
  expect(await homeOf(seller)).toMatchObject({
    date: '2031-01-01',
    salesTodayKobo: 10_000_00,
    ordersToday: 1,
  });
});

test('unpaid and refunded orders are not sales, on Home as in Insights', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  await seller.order(item);
  await seller.paidOrder(item);
  await seller.post(
    `/api/orders/${(await seller.paidOrder(item, { qty: 2 })).ref}/refund`,
  );

  expect(await homeOf(seller)).toMatchObject({
    salesTodayKobo: 5000_00,
    ordersToday: 1,
    heldKobo: 4800_00,
  });
  expect((await seller.get('/api/insights')).days.at(-1).revenueKobo).toBe(
    5000_00,
  );
});

test('unanswered disputes need action first, then the orders due soonest', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem({ stock: 20 });
  const paid = [];
  for (let n = 0; n < 4; n++) {
    paid.push(await seller.paidOrder(item));
  }
  const rush = await seller.paidOrder(await seller.addItem({ daysToMake: 1 }));
  await seller.shippedOrder(item);
  const [answered, unanswered] = [
    await seller.shippedOrder(item),
    await seller.shippedOrder(item),
  ];
  for (const { buyerToken } of [answered, unanswered]) {
    await anyone.post(`/api/purchases/${buyerToken}/dispute`, {
      reason: 'It is torn',
    });
  }
  await seller.post(`/api/orders/${answered.ref}/answer`, {
    response: 'It left here whole',
  });

  const home = await homeOf(seller);
  expect(home.needsActionCount).toBe(6);
  expect(home.needsAction.map(({ ref }) => ref)).toEqual(
    [unanswered, rush, ...paid.slice(0, 3)].map(({ ref }) => ref),
  );
});

test('three or fewer is low, for items and options that are on sale', async () => {
  const seller = await server.newSeller();
  const option = (name, stock) => ({
    id: randomUUID(),
    name,
    priceKobo: 900_00,
    stock,
  });
  await seller.addItem({ name: 'Enough', stock: 4 });
  await seller.addItem({ name: 'Hidden', stock: 0, active: false });
  await seller.addItem({ name: 'Fitting', type: 'service', stock: null });
  const cap = await seller.addItem({ name: 'Cap', stock: 3 });
  const dress = await seller.addItem({
    name: 'Dress',
    optionLabel: 'Size',
    options: [option('S', 9), option('M', 0)],
  });

  const { lowStockCount, lowStock } = await homeOf(seller);
  expect(lowStockCount).toBe(2);
  expect(lowStock).toEqual([
    { itemId: dress.id, name: 'Dress (M)', stock: 0 },
    { itemId: cap.id, name: 'Cap', stock: 3 },
  ]);
});

test('first steps and badges follow what has happened', async () => {
  const seller = await server.newSeller();
  const shop = `/api/shops/${seller.store.handle}`;
  expect(await homeOf(seller)).toMatchObject({
    hasItems: false,
    hasVisitors: false,
    hasSales: false,
  });

  const item = await seller.addItem({ stock: 50 });
  await anyone.post(`${shop}/items/${item.id}/views`, {
    viewerKey: randomUUID(),
  });
  await server.advance();
  expect(await homeOf(seller)).toMatchObject({
    hasItems: true,
    hasVisitors: true,
    hasSales: false,
  });

  await seller.paidOrder(item);
  const { chatToken } = await anyone.post(`${shop}/chats`, {
    buyerPhone: newPhone(),
  });
  await anyone.post(`/api/chats/${chatToken}/messages`, {
    id: randomUUID(),
    body: 'What is your refund policy?',
  });
  expect(await homeOf(seller)).toMatchObject({
    hasSales: true,
    unreadChats: 1,
    unseenAlerts: 2,
  });

  await seller.post('/api/alerts/seen');
  expect((await homeOf(seller)).unseenAlerts).toBe(0);
});
