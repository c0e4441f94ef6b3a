import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAYS, MINUTES } from '../support/market';
import { buy, startMoneyServer } from './support';

const server = await startMoneyServer();

test('asking for more than is left is refused, also when split over lines', async () => {
  const stall = await server.stall({ stock: 2 });
  const line = { itemId: stall.item.id, qty: 2 };

  for (const reply of [
    await buy(stall, { qty: 3 }),
    await stall.tryOrder([line, line]),
  ]) {
    expect(reply).toMatchObject({
      status: 409,
      body: { error: { message: 'Only 2 left' } },
    });
  }
});

test('of twenty buyers after the last unit, one reaches payment', async () => {
  const stall = await server.stall({ stock: 1 });

  const replies = await Promise.all(
    Array.from({ length: 20 }, () => buy(stall)),
  );

  expect(replies.filter(reply => reply.body.checkoutUrl)).toHaveLength(1);
  expect(
    replies.filter(reply =>
      /Someone else is paying/.test(reply.body.error?.message),
    ),
  ).toHaveLength(19);
  expect(await stall.stock()).toBe(1);
});

test('dropping an order frees its claim at once', async () => {
  const stall = await server.stall({ stock: 1 });
  await stall.buyerAct(await stall.order(stall.item), 'drop');
  expect((await buy(stall)).status).toBe(201);
});

test('a payment whose claim lapsed cannot take a unit that another buyer has claimed', async () => {
  const stall = await server.stall({ stock: 1 });
  const slow = await stall.order(stall.item);
  await server.advance(30 * MINUTES);
  const quick = await stall.order(stall.item);
  expect(
    (await stall.buyerAct(slow, 'pay', { method: 'card' })).body.error.code,
  ).toBe('out_of_stock');

  await server.pay(slow.ref);
  await server.pay(quick.ref);
  await server.advance();

  expect(await stall.buyerView(slow)).toMatchObject({
    status: 'refunded',
    money: {
      title: '₦5,000.00 refunded',
      detail: expect.stringContaining('sold out'),
    },
  });
  expect((await stall.view(quick)).status).toBe('paid');
  expect(await stall.stock()).toBe(0);
});

test('an unpaid order expires after 24 hours and restores nothing', async () => {
  const stall = await server.stall({ stock: 5 });
  const order = await stall.order(stall.item, { qty: 2 });

  await server.advance(DAYS - MINUTES);
  expect((await stall.view(order)).status).toBe('awaiting_payment');
  await server.advance(MINUTES);

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'expired',
    actions: [],
  });
  expect(await stall.stock()).toBe(5);
});

test('each option has its own price, claims and count', async () => {
  const [small, large] = [
    { id: randomUUID(), name: 'S', priceKobo: 4000_00, stock: 5 },
    { id: randomUUID(), name: 'L', priceKobo: 6000_00, stock: 2 },
  ];
  const stall = await server.stall({
    optionLabel: 'Size',
    options: [small, large],
  });
  expect(await buy(stall)).toMatchObject({
    status: 400,
    body: {
      error: {
        code: 'invalid',
        field: 'lines.0.optionId',
        message: 'Choose the size for Silk Scarf',
      },
    },
  });

  const order = (
    await buy(stall, { optionId: large.id, qty: 2, note: 'Waist 32' })
  ).body;
  expect((await buy(stall, { optionId: large.id })).status).toBe(409);
  expect((await buy(stall, { optionId: small.id, qty: 5 })).status).toBe(201);
  await server.pay(order.ref);

  expect(await stall.view(order)).toMatchObject({
    totalKobo: 12_000_00,
    lines: [{ nameSnapshot: 'Silk Scarf (L)', note: 'Waist 32' }],
  });
  expect(
    (await stall.get(`/api/items/${stall.item.id}`)).options,
  ).toMatchObject([{ stock: 5 }, { stock: 0 }]);
  await stall.act(order, 'refund');
  expect(await stall.stock()).toBe(7);
});
