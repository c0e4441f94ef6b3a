import { expect, test, vi } from 'vitest';
import { listStaffTasks } from '../../server/src/features/casework';
import {
  dismissPayment,
  refundParkedPayment,
} from '../../server/src/features/orders';
import { dismissStrayEvent } from '../../server/src/features/webhooks';
import { DAYS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack } = server;

test('one webhook delivered five times at once pays once, and each is answered 200', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  const [reference] = await server.attemptsOf(order);
  const charge = { id: 1, reference, status: 'success', amount: 5000_00 };

  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => server.webhook('charge.success', charge)),
  );

  expect(replies.map(reply => reply.status)).toEqual(Array(5).fill(200));
  expect(await stall.stock()).toBe(3);
  expect((await stall.payouts()).heldKobo).toBe(4800_00);
  expect(await stall.alerts('order_paid')).toHaveLength(1);
  expect(await server.textsTo(order)).toHaveLength(1);
});

test('a webhook without a good signature changes nothing', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  const [reference] = await server.attemptsOf(order);
  const data = {
    id: 1,
    reference,
    status: 'success',
    amount: 5000_00,
    currency: 'NGN',
    domain: 'test',
  };

  for (const path of ['/webhooks/paystack', '/webhooks/crypto']) {
    const reply = await server.anyone.send(
      'POST',
      path,
      { event: 'charge.success', data },
      paystack.webhooks.sign('other bytes'),
    );
    expect(reply.status).toBe(401);
  }
  expect((await stall.view(order)).status).toBe('awaiting_payment');
});

test.each([
  ['too little', { amountKobo: 4000_00 }],
  ['too much', { amountKobo: 5000_01 }],
  ['another currency', { currency: 'USD' }],
])(
  'a transfer of %s flags the order, and goes back when it expires',
  async (_what, payment) => {
    const stall = await server.stall();
    const order = await stall.order(stall.item, { method: 'transfer' });

    await server.dev('pay', { ref: order.ref, ...payment });

    expect(await stall.view(order)).toMatchObject({
      status: 'awaiting_payment',
      flagged: true,
      escrow: 'none',
    });
    expect(await stall.tasks()).toMatchObject([
      { kind: 'mismatched_payment', ...payment },
    ]);
    await server.advance(DAYS);
    expect((await stall.view(order)).status).toBe('expired');
    expect(server.refundsOf(order)).toMatchObject([
      { status: 'processed', ...payment },
    ]);
    expect([await stall.stock(), await stall.tasks()]).toEqual([4, []]);
  },
);

test('staff refund a wrong amount once, and the order can still be paid', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item);
  await server.pay(order.ref, { amountKobo: 4000_00 });
  const [task] = await stall.tasks();

  await server.staff(tx => refundParkedPayment(tx, task.id));

  await expect(
    server.staff(tx => refundParkedPayment(tx, task.id)),
  ).rejects.toThrow('no longer');
  expect((await stall.view(order)).flagged).toBe(false);
  await stall.buyerAct(order, 'pay', { method: 'card' });
  await server.pay(order.ref);
  await server.advance();
  expect((await stall.view(order)).status).toBe('paid');
  expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 4000_00 }]);
});

test('a transfer that the processor rejects flags the order, and we refund nothing', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'transfer' });

  await server.dev('reject-transfer', { ref: order.ref, amountKobo: 4000_00 });

  expect(await stall.buyerView(order)).toMatchObject({
    flagged: true,
    money: { title: 'Transfer was not accepted' },
  });
  const [task] = await stall.tasks();
  await expect(
    server.staff(tx => refundParkedPayment(tx, task.id)),
  ).rejects.toThrow('no longer');
  await server.staff(tx => dismissPayment(tx, task.id));
  expect((await stall.view(order)).flagged).toBe(false);
  await server.advance(DAYS);
  expect(server.refundsOf(order)).toEqual([]);
});

test('an answered webhook whose handling failed is finished by the sweep', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'transfer' });
  vi.spyOn(
    server.ctx.gateways.processor,
    'findChargeById',
  ).mockRejectedValueOnce(new Error('cut short'));

  await server.dev('reject-transfer', { ref: order.ref, amountKobo: 4000_00 });

  expect(paystack.webhooks.owed).toBe(0);
  expect((await stall.view(order)).flagged).toBe(false);
  await server.advance(MINUTES);
  expect((await stall.view(order)).flagged).toBe(true);
});

test.each([
  ['expired', 1],
  ['cancelled', 1],
  ['cancelled', 0],
])(
  'money for an order already %s goes back (webhooks: %i)',
  async (status, deliveries) => {
    const stall = await server.stall();
    const order = await stall.order(stall.item);
    await (status === 'expired'
      ? server.advance(DAYS + 5 * MINUTES)
      : stall.act(order, 'cancel'));

    await server.pay(order.ref, { deliveries });
    await server.advance(5 * MINUTES);

    expect(await stall.buyerView(order)).toMatchObject({
      status,
      refunds: [{ status: 'refunded', amountKobo: 5000_00 }],
    });
    expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 5000_00 }]);
    expect(await stall.stock()).toBe(4);
    expect((await server.textsTo(order)).join()).toContain(
      'A full refund is on its way',
    );
  },
);

test('paying from two tabs gives one paid order and one refund', async () => {
  const stall = await server.stall({ priceKobo: 8000_00 });
  const order = await stall.order(stall.item);
  await stall.buyerAct(order, 'pay', { method: 'transfer' });

  (await server.attemptsOf(order)).forEach(reference =>
    paystack.pay(reference),
  );
  await server.advance();

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'paid',
    escrow: 'held',
  });
  expect(server.refundsOf(order)).toMatchObject([
    { amountKobo: 8000_00, status: 'processed' },
  ]);
  expect(await stall.stock()).toBe(3);
});

test.each([0, 1])(
  'attempt %i of an abandoned and retried checkout can pay it',
  async which => {
    const stall = await server.stall({ priceKobo: 3650_00, stock: 1 });
    const order = await stall.order(stall.item);
    await stall.buyerAct(order, 'pay', { method: 'transfer' });
    const references = await server.attemptsOf(order);

    paystack.pay(references[which]);
    await server.drain();

    expect(
      references.map(one => paystack.findCharge(one)?.requestedKobo),
    ).toEqual([365000, 365000]);
    expect(await stall.view(order)).toMatchObject({
      status: 'paid',
      method: ['card', 'transfer'][which],
    });
  },
);

test('with the processor unreachable the order is kept, and the buyer can retry', async () => {
  const stall = await server.stall();
  paystack.faults.failNext('startCharge', 'drop_after_acting');

  const order = await stall.order(stall.item, { buyerPhone: '08031234567' });

  expect(order.checkoutUrl).toBeNull();
  expect(
    (await stall.buyerAct(order, 'pay', { method: 'card' })).body.checkoutUrl,
  ).toMatch(/^http/);
  await server.pay(order.ref);
  expect((await stall.view(order)).status).toBe('paid');
  const [, reference] = await server.attemptsOf(order);
  expect(paystack.findCharge(reference)?.email).toMatch(
    /^buyer-[0-9a-f]{20}@buyers\.example\.com$/,
  );
});

test('money under a reference that we never issued is put to staff once', async () => {
  const charge = {
    id: 2,
    reference: 'elsewhere-1',
    status: 'success',
    amount: 700_00,
  };
  const strays = async () =>
    (await listStaffTasks(server.ctx)).filter(
      task => task.kind === 'stray_event',
    );
  await server.webhook('charge.success', charge);
  await server.webhook('charge.success', charge);

  const tasks = await strays();

  expect(tasks).toMatchObject([
    { problem: expect.stringContaining('₦700.00 came under elsewhere-1') },
  ]);
  await server.staff(tx => dismissStrayEvent(tx, tasks[0].id));
  expect(await strays()).toEqual([]);
});
