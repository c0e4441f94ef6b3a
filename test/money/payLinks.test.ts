import { randomUUID } from 'node:crypto';
import { DAY_MS, canOrderAgain, lagosDay } from '@rumfa/contract';
import { expect, test } from 'vitest';
import { newPhone } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();

async function agreedSale(stock = 1) {
  const stall = await server.stall({ priceKobo: 45_000_00, stock });
  const wanted = {
    id: randomUUID(),
    lines: [
      { itemId: stall.item.id, unitKobo: 42_000_00, qty: 1 },
      { name: 'Lining', unitKobo: 1500_00, qty: 2 },
    ],
  };
  const link = await stall.post('/api/pay-links', wanted);
  const path = `/api/offers/${link.url.split('/').at(-1)}`;
  const buy = () =>
    server.anyone.send('POST', `${path}/orders`, {
      buyerName: 'Test Buyer',
      buyerPhone: newPhone(),
      method: 'card',
    });
  const withdraw = (seller = stall) =>
    seller.send('POST', `/api/pay-links/${link.id}/withdraw`);
  return { stall, wanted, link, path, buy, withdraw };
}

test('a link sells at the agreed price, takes stock, and then takes no more orders', async () => {
  const { stall, wanted, link, path, buy, withdraw } = await agreedSale(5);
  expect(await stall.post('/api/pay-links', wanted)).toEqual(link);
  await stall.patch(`/api/items/${stall.item.id}`, { priceKobo: 50_000_00 });
  expect(await server.anyone.get(path)).toMatchObject({
    status: 'open',
    quote: { totalKobo: 45_000_00, protected: true },
  });

  const [abandoned, order] = [(await buy()).body, (await buy()).body];
  await server.pay(order.ref);
  await server.advance();

  expect(await stall.view(order)).toMatchObject({
    escrow: 'held',
    lines: [{ unitKobo: 42_000_00 }, { kind: 'custom' }],
  });
  expect([await stall.stock(), (await stall.view(abandoned)).status]).toEqual([
    4,
    'expired',
  ]);
  const listed = await stall.get('/api/pay-links');
  expect(listed.data).toMatchObject([{ status: 'paid', orderRef: order.ref }]);
  expect(JSON.stringify([listed, await server.anyone.get(path)])).not.toContain(
    order.buyerToken,
  );
  expect([(await buy()).status, (await withdraw()).status]).toEqual([409, 409]);
});

test('when five buyers pay one link at once, one order stands and four are refunded', async () => {
  const { stall, buy } = await agreedSale(5);
  const orders = (await Promise.all([1, 2, 3, 4, 5].map(buy))).map(
    reply => reply.body,
  );

  await Promise.all(orders.map(order => server.pay(order.ref)));
  await server.advance();

  expect((await stall.get('/api/orders?status=paid')).data).toHaveLength(1);
  expect(orders.flatMap(server.refundsOf)).toHaveLength(4);
  expect(await stall.stock()).toBe(4);
});

test('a buyer who opens the link again is not blocked by their own first try', async () => {
  const { stall, buy } = await agreedSale();
  expect([(await buy()).status, (await buy()).status]).toEqual([201, 201]);
  expect(
    (await stall.tryOrder([{ itemId: stall.item.id, qty: 1 }])).status,
  ).toBe(409);
});

test('a withdrawn link takes no orders, and money that still arrives goes back', async () => {
  const { stall, buy, withdraw } = await agreedSale();
  const order = (await buy()).body;

  expect((await withdraw()).body.status).toBe('withdrawn');
  await server.pay(order.ref);
  await server.advance();

  expect((await buy()).body.error.message).toBe(
    'The seller has withdrawn this link',
  );
  expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 45_000_00 }]);
  expect(await stall.stock()).toBe(1);
});

test("another seller can neither withdraw a link nor sell its store's items", async () => {
  const { wanted, withdraw } = await agreedSale();
  const rival = await server.stall();
  const make = async (changes: object) =>
    (await rival.send('POST', '/api/pay-links', { ...wanted, ...changes }))
      .status;

  expect((await withdraw(rival)).status).toBe(404);
  expect(await make({ id: randomUUID() })).toBe(400);
  expect(await make({ lines: wanted.lines.slice(1) })).toBe(404);
});

test('a custom line that is a service is booked with its note, and needs no delivery', async () => {
  const stall = await server.stall();
  await stall.patch('/api/store', {
    deliveryAreas: [{ id: randomUUID(), name: 'Fagge', feeKobo: 750_00 }],
  });
  const line = { name: 'Trial look', type: 'service', note: 'Soft glam' };
  const { url } = await stall.post('/api/pay-links', {
    id: randomUUID(),
    lines: [{ ...line, unitKobo: 9000_00, qty: 1 }],
  });
  const day = lagosDay(server.clock.now().getTime() + 3 * DAY_MS);

  const order = await server.anyone.post(
    `/api/offers/${url.split('/').at(-1)}/orders`,
    {
      buyerName: 'Test Buyer',
      buyerPhone: newPhone(),
      method: 'card',
      bookedFor: `${day}T10:00`,
    },
  );

  const purchase = await stall.buyerView(order);
  expect(purchase).toMatchObject({
    fulfilment: 'service',
    bookedFor: `${day}T09:00:00.000Z`,
    totalKobo: 9000_00,
    lines: [{ kind: 'service', itemId: null, note: 'Soft glam' }],
  });
  expect(canOrderAgain({ ...purchase, status: 'expired' })).toBe(false);
});
