import { expect, test, vi } from 'vitest';
import { recordRefundByHand } from '../../server/src/features/refunds';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { startMoneyServer, type Placed } from './support';

const server = await startMoneyServer();
const { paystack } = server;

const refundAtDashboard = ({ ref }: Placed, amountKobo?: number) =>
  server.dev('dashboard-refund', { ref, amountKobo });

const refundedKobo = (order: Placed) =>
  server.refundsOf(order).map(one => one.amountKobo);

async function shippedSale(itemFields = {}) {
  const stall = await server.stall(itemFields);
  return { stall, order: await stall.shippedOrder(stall.item) };
}

test("one for the whole payment is the order's refund, and both sides are told", async () => {
  const { stall, order } = await shippedSale();

  await refundAtDashboard(order);
  await server.dev('resend', { ref: order.ref });
  await server.advance(4 * DAYS);

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'refunded',
    refundUnderWay: false,
    money: { title: '₦5,000.00 refunded' },
  });
  expect((await server.textsTo(order))[0]).toContain(
    'Rumfa has returned NGN 5,000.00',
  );
  expect(await stall.alerts('order')).toMatchObject([
    { body: 'Rumfa returned ₦5,000.00 to the buyer' },
  ]);
  expect(await stall.payouts()).toMatchObject({
    data: [],
    heldKobo: 0,
    debtKobo: 0,
  });
  expect(refundedKobo(order)).toEqual([5000_00]);
  expect([await stall.stock(), await stall.tasks()]).toEqual([4, []]);
});

test.each([
  ['processed', 'refunded'],
  ['failed', 'completed'],
] as const)(
  'one under way freezes the order, and is found %s without a webhook',
  async (ending, status) => {
    const { stall, order } = await shippedSale();
    paystack.behaviour.refunds = 'pending';
    await refundAtDashboard(order);
    await server.advance(4 * DAYS);
    expect(await stall.view(order)).toMatchObject({
      status: 'shipped',
      actions: [],
      money: { detail: expect.stringContaining('sending the buyer a refund') },
    });
    expect((await stall.buyerView(order)).money.title).toBe(
      'A refund is on its way to you',
    );
    expect(await stall.tasks()).toMatchObject([{ kind: 'outside_refund' }]);

    paystack.webhooks.mode = 'lose';
    paystack.endRefund(server.refundsOf(order)[0].id, ending);
    await server.advance(HOURS);

    expect((await stall.view(order)).status).toBe(status);
    expect(await stall.tasks()).toEqual([]);
  },
);

test('one for part comes off the payout', async () => {
  const { stall, order } = await shippedSale();

  await refundAtDashboard(order, 1000_00);

  expect((await stall.buyerView(order)).money.title).toBe(
    'Your ₦4,000.00 is held by Rumfa',
  );
  expect((await stall.view(order)).money.detail).toContain(
    '₦1,000.00 went back to the buyer',
  );
  await stall.buyerAct(order, 'confirm');
  await server.advance(10 * MINUTES);
  expect(await stall.transfers()).toMatchObject([{ amountKobo: 3800_00 }]);
});

test('a seller who was paid the rest needs only that much to refund it', async () => {
  const { stall, order } = await shippedSale({ protectDefault: false });
  await refundAtDashboard(order, 960_00);
  await server.advance(10 * MINUTES);
  expect((await stall.act(order, 'refund')).body.error.message).toContain(
    '₦3,840.00',
  );
  await stall.paidOrder(
    await stall.addItem({ priceKobo: 4000_00, protectDefault: false }),
  );

  await stall.act(order, 'refund');
  await server.advance();

  expect(refundedKobo(order)).toEqual([960_00, 4040_00]);
  expect(await stall.payouts()).toMatchObject({
    availableKobo: 0,
    debtKobo: 0,
  });
});

test('two equal halves are two refunds, which together end the order', async () => {
  const { stall, order } = await shippedSale();

  await refundAtDashboard(order, 2500_00);
  await server.dev('resend', { ref: order.ref });
  expect((await stall.view(order)).status).toBe('shipped');
  await refundAtDashboard(order, 2500_00);
  await server.advance(10 * MINUTES);

  expect((await stall.view(order)).status).toBe('refunded');
  expect(await stall.payouts()).toMatchObject({ data: [], debtKobo: 0 });
});

test("one after the payout left is the store's debt", async () => {
  const { stall, order } = await shippedSale({ protectDefault: false });
  await server.advance(10 * MINUTES);

  await refundAtDashboard(order);

  expect((await stall.payouts()).debtKobo).toBe(4800_00);
});

test('a payout that waits for the processor balance is stopped by one', async () => {
  const { stall, order } = await shippedSale({ protectDefault: false });
  paystack.behaviour.balance = 'low';
  await server.advance(10 * MINUTES);
  paystack.reset();

  await refundAtDashboard(order);
  await server.advance(15 * MINUTES);

  expect(await stall.transfers()).toEqual([]);
  expect(await stall.payouts()).toMatchObject({
    availableKobo: 0,
    debtKobo: 0,
  });
});

test.each([
  [5000_00, [5000_00]],
  [1000_00, [1000_00, 4000_00]],
])(
  'when one of %i kobo sent no webhook, our own refund sends only the rest',
  async (amountKobo, sent) => {
    const { stall, order } = await shippedSale();
    paystack.webhooks.mode = 'lose';
    await refundAtDashboard(order, amountKobo);
    paystack.reset();

    await stall.act(order, 'refund');
    await server.advance();

    expect(refundedKobo(order)).toEqual(sent);
    expect((await stall.view(order)).refundUnderWay).toBe(false);
    expect(await stall.tasks()).toEqual([]);
  },
);

test('one that follows our failed refund settles it, and bars paying by hand', async () => {
  const { stall, order } = await shippedSale();
  paystack.behaviour.refunds = 'failed';
  await stall.act(order, 'refund');
  await server.advance();
  const [task] = await stall.tasks();

  paystack.behaviour.refunds = 'pending';
  await refundAtDashboard(order);
  await expect(
    server.staff(tx => recordRefundByHand(tx, task.id)),
  ).rejects.toThrow('another refund is open');
  paystack.endRefund(server.refundsOf(order)[1].id, 'processed');
  await server.advance();

  expect((await stall.buyerView(order)).refunds).toMatchObject([
    { status: 'refunded' },
  ]);
  expect(await stall.tasks()).toEqual([]);
  expect((await stall.get('/api/account/deletion')).waitingFor).toEqual([]);
});

test.each([{ amountKobo: 4000_00 }, { deliveries: 0 }])(
  'a payment made with %o and refunded there is neither kept nor sent again',
  async payment => {
    const stall = await server.stall();
    const order = await stall.order(stall.item);
    await server.pay(order.ref, payment);

    await refundAtDashboard(order);
    await server.dev('resend', { ref: order.ref });
    await server.advance();

    expect(await stall.buyerView(order)).toMatchObject({
      status: 'awaiting_payment',
      flagged: false,
      refunds: [{ status: 'refunded' }],
    });
    expect([refundedKobo(order).length, await stall.tasks()]).toEqual([1, []]);
  },
);

test("a webhook that outruns the processor's list is tried again", async () => {
  const { stall, order } = await shippedSale();
  const list = vi
    .spyOn(server.ctx.gateways.processor, 'listRefunds')
    .mockResolvedValue([]);
  await refundAtDashboard(order);
  list.mockRestore();

  await server.advance(MINUTES);

  expect((await stall.view(order)).status).toBe('refunded');
});
