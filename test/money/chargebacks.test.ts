import { expect, test, vi } from 'vitest';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { ledgerHolds, startMoneyServer } from './support';

const server = await startMoneyServer();

test('an open one blocks refund and release and alerts staff; winning unfreezes', async () => {
  const stall = await server.stall();
  const order = await stall.shippedOrder(stall.item);

  await server.dev('chargeback', { ref: order.ref, step: 'open' });
  await server.advance(4 * DAYS);

  expect(await stall.tasks()).toMatchObject([
    { kind: 'chargeback', dueAt: expect.any(Date) },
  ]);
  expect((await server.outbox('reviewer@example.com'))[0].body).toMatch(
    new RegExp(`${order.ref}.* before `),
  );
  expect(await stall.view(order)).toMatchObject({
    status: 'shipped',
    actions: [],
  });
  expect((await stall.buyerAct(order, 'confirm')).body.error.message).toMatch(
    /frozen/,
  );
  await server.dev('chargeback', { ref: order.ref, step: 'won' });
  await server.dev('resend', { ref: order.ref });
  await server.advance();
  expect([(await stall.view(order)).status, await stall.tasks()]).toEqual([
    'completed',
    [],
  ]);
});

test('a lost one is the refund, and a debt if the seller was paid', async () => {
  const stall = await server.stall({ protectDefault: false });
  const order = await stall.shippedOrder(stall.item);
  await server.advance(10 * MINUTES);
  await stall.buyerAct(order, 'confirm');

  await server.dev('chargeback', { ref: order.ref, step: 'lost' });
  await server.advance();

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'refunded',
    refunds: [{ status: 'refunded' }],
  });
  expect(server.refundsOf(order)).toEqual([]);
  expect((await server.textsTo(order))[0]).toContain('Your bank has returned');
  expect((await stall.payouts()).debtKobo).toBe(4800_00);
  expect((await stall.get('/api/store')).completedOrders).toBe(0);
});

test('one lost before the payment was heard of leaves that payment unable to pay', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  await server.pay(order.ref, { deliveries: 0 });

  await server.dev('chargeback', { ref: order.ref, step: 'lost' });
  await server.dev('resend', { ref: order.ref });
  await server.advance();

  expect([(await stall.view(order)).status, server.refundsOf(order)]).toEqual([
    'awaiting_payment',
    [],
  ]);
});

test('losing part of a payment costs the store that part, and a refund sends the rest', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  const [reference] = await server.attemptsOf(order);

  await server.webhook('charge.dispute.resolve', {
    id: 7,
    status: 'resolved',
    resolution: 'merchant-accepted',
    refund_amount: 1000_00,
    transaction: { reference, amount: 5000_00 },
  });

  expect(await stall.payouts()).toMatchObject({
    heldKobo: 4800_00,
    debtKobo: 1000_00,
  });
  server.paystack.behaviour.refunds = 'pending';
  await stall.act(order, 'refund');
  await server.advance(10 * MINUTES);
  expect((await stall.buyerView(order)).refunds).toMatchObject([
    { amountKobo: 4000_00, title: '₦4,000.00 is on its way back to you' },
  ]);
  expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 4000_00 }]);
  expect(await stall.payouts()).toMatchObject({
    data: [],
    availableKobo: 0,
    heldKobo: 0,
    debtKobo: 0,
  });
});

test.each([
  ['won', 'paid', ['ship', 'refund']],
  ['lost', 'refunded', []],
])(
  'one that is %s with no webhook is found within the hour',
  async (step, status, actions) => {
    const stall = await server.stall();
    const order = await stall.paidOrder(stall.item);
    await server.dev('chargeback', { ref: order.ref, step: 'open' });
    await server.advance(2 * HOURS);

    server.paystack.webhooks.mode = 'lose';
    await server.dev('chargeback', { ref: order.ref, step });
    await server.advance(HOURS);

    expect(await stall.view(order)).toMatchObject({ status, actions });
    expect(await stall.tasks()).toEqual([]);
  },
);

test('a lost one that the processor also lists as a refund is booked once', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  const before = await ledgerHolds(server, 'processor');

  await server.dev('chargeback', { ref: order.ref, step: 'lost' });
  await server.advance(HOURS);

  expect(before - (await ledgerHolds(server, 'processor'))).toBe(5000_00);
  expect(
    (await server.textsTo(order)).filter(text => text.includes('returned')),
  ).toHaveLength(1);
});

test('half a payment lost, and listed as a refund, costs the store only that half', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  const [reference] = await server.attemptsOf(order);
  await server.webhook('charge.dispute.resolve', {
    id: 8,
    status: 'resolved',
    resolution: 'merchant-accepted',
    refund_amount: 2500_00,
    transaction: { reference, amount: 5000_00 },
  });
  vi.spyOn(server.ctx.gateways.processor, 'listRefunds').mockResolvedValueOnce([
    {
      id: '1',
      status: 'processed',
      amountKobo: 2500_00,
      note: null,
      forChargeback: true,
    },
  ]);

  await server.webhook('refund.processed', {
    transaction_reference: reference,
    status: 'processed',
    amount: '250000',
  });

  expect(await stall.payouts()).toMatchObject({
    heldKobo: 4800_00,
    debtKobo: 2500_00,
  });
});
