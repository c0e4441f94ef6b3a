import { expect, test } from 'vitest';
import { refundParkedPayment } from '../../server/src/features/orders';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack } = server;

test('a payment whose webhook never comes keeps its order open until it is resent', async () => {
  const stall = await server.stall({ priceKobo: 15_000_00 });
  const order = await stall.order(stall.item, { method: 'transfer' });
  await server.pay(order.ref, { deliveries: 0 });

  await server.advance(25 * HOURS);

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'awaiting_payment',
    actions: [],
    money: { detail: expect.stringContaining('Do not pay again') },
  });
  expect(await stall.tasks()).toMatchObject([
    { kind: 'unconfirmed_payment', amountKobo: 15_000_00 },
  ]);
  await server.dev('resend', { ref: order.ref });
  expect((await stall.view(order)).status).toBe('paid');
  expect([await stall.tasks(), server.refundsOf(order)]).toEqual([[], []]);
});

test('such an order cannot be cancelled or paid again, until staff refund it', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  await server.pay(order.ref, { deliveries: 0 });

  expect((await stall.act(order, 'cancel')).status).toBe(409);
  expect((await stall.buyerAct(order, 'pay', { method: 'card' })).status).toBe(
    409,
  );
  await server.advance(2 * DAYS);
  const [task] = await stall.tasks();
  await server.staff(tx => refundParkedPayment(tx, task.id));
  await server.dev('resend', { ref: order.ref });
  await server.advance();

  expect((await stall.view(order)).status).toBe('expired');
  expect(server.refundsOf(order)).toHaveLength(1);
});

test('no order expires while the processor cannot be asked, and releases go on', async () => {
  const stall = await server.stall();
  const [unpaid, shipped] = [
    await stall.order(stall.item),
    await stall.shippedOrder(stall.item),
  ];
  paystack.faults.failNext('any', 'html', Infinity);

  await server.advance(3 * DAYS);

  expect((await stall.view(unpaid)).status).toBe('awaiting_payment');
  expect((await stall.view(shipped)).status).toBe('completed');
  paystack.reset();
  await server.advance(3 * MINUTES);
  expect((await stall.view(unpaid)).status).toBe('expired');
});

test('money sent weeks late on an old checkout page goes back, even with no webhook', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  await server.advance(20 * DAYS);

  await server.pay(order.ref, { deliveries: 0 });
  await server.advance(21 * DAYS);

  expect(server.refundsOf(order)).toMatchObject([{ status: 'processed' }]);
});

test('a payout reversed days later, with no webhook, returns to the balance', async () => {
  const stall = await server.stall({ protectDefault: false });
  await stall.shippedOrder(stall.item);
  await server.advance(10 * MINUTES);
  await server.advance(2 * DAYS);

  paystack.webhooks.mode = 'lose';
  paystack.endTransfer((await stall.transfers())[0].reference, 'reversed');
  await server.advance(5 * DAYS);

  expect((await stall.payouts()).availableKobo).toBe(4800_00);
});
