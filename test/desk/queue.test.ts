import { expect, test } from 'vitest';
import { openStall } from '../money/support';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { confirm, disputedOrder, one, startDesk, textsOf } from './reviewing';

const server = await startDesk();

test('a transfer whose webhook is a day late waits in the queue until it is resent', async () => {
  const stall = await server.stall({ priceKobo: 15000_00 });
  const order = await stall.order(stall.item, { method: 'transfer' });
  await server.dev('behaviour', { webhooks: 'lose' });
  await server.pay(order.ref);
  await server.advance(25 * HOURS);

  const desk = await server.reviewer();
  expect(await desk.tasksAbout(order.ref)).toEqual(
    one(/^Payment without its webhook.*₦15,000.00/),
  );
  expect((await stall.view(order)).status).toBe('awaiting_payment');

  await server.dev('behaviour', { webhooks: 'deliver' });
  await server.dev('resend', { ref: order.ref });
  expect((await stall.view(order)).status).toBe('paid');
  expect(await desk.tasksAbout(order.ref)).toEqual([]);
});

test('a short transfer is flagged, and the reviewer returns what was sent', async () => {
  const [stall, desk] = [await server.stall(), await server.reviewer()];
  const order = await stall.order(stall.item, { method: 'transfer' });
  await server.pay(order.ref, { amountKobo: 4000_00 });
  expect(await stall.view(order)).toMatchObject({
    status: 'awaiting_payment',
    flagged: true,
  });

  await confirm(
    await desk.open('/admin'),
    'Refund payment',
    'Refund ₦4,000.00 to Test Buyer?',
  );
  await server.settle();
  expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 4000_00 }]);
  expect((await desk.order(order)).text).toContain('Refund paid');
});

test('a transfer that the processor returned itself is dismissed', async () => {
  const [stall, desk] = [await server.stall(), await server.reviewer()];
  const order = await stall.order(stall.item, { method: 'transfer' });
  await server.dev('reject-transfer', { ref: order.ref, amountKobo: 4000_00 });

  await confirm(await desk.order(order), 'Dismiss', 'Dismiss this payment?');
  expect((await stall.view(order)).flagged).toBe(false);
  expect(await desk.tasksAbout(order.ref)).toEqual([]);
});

test.each([
  [
    'Retry refund',
    'Retry the ₦5,000.00 refund to Test Buyer?',
    ['failed', 'processed'],
  ],
  ['Pay by hand', 'Have you paid ₦5,000.00 to Test Buyer?', ['failed']],
])(
  'a refund that fails after it was accepted is settled by "%s"',
  async (link, question, sent) => {
    const [stall, desk] = [await server.stall(), await server.reviewer()];
    const order = await disputedOrder(stall);
    await server.dev('behaviour', { refunds: 'failed' });
    await confirm(
      await desk.order(order),
      'Refund buyer',
      'Refund ₦5,000.00 to Test Buyer?',
    );
    await server.advance(20 * MINUTES);
    expect(JSON.stringify((await stall.buyerView(order)).money)).toMatch(
      /delayed/,
    );
    expect(await desk.tasksAbout(order.ref)).toEqual(one(/^Failed refund/));

    await server.dev('behaviour', { refunds: 'processed' });
    await confirm(await desk.order(order), link, question, { paid: '5,000' });
    await server.advance(20 * MINUTES);
    expect(server.refundsOf(order).map(({ status }) => status)).toEqual(sent);
    expect(await stall.transfers()).toEqual([]);
    expect(await desk.tasksAbout(order.ref)).toEqual([]);
  },
);

test.each([
  [
    'Retry payout',
    'Retry the ₦4,800.00 payout to Far Bank?',
    ['failed', 'success'],
  ],
  ['Record payment', 'Have you paid ₦4,800.00 to Far Bank?', ['failed']],
  [
    'Hand back',
    'Hand the ₦4,800.00 payout to Far Bank back to the processor?',
    ['failed', 'success'],
  ],
])('a failed payout is settled once by "%s"', async (link, question, sent) => {
  const stall = await openStall(
    server,
    { protectDefault: false },
    { name: 'Far Bank' },
  );
  await stall.shippedOrder(stall.item);
  await server.dev('behaviour', { transfers: 'failed' });
  await server.advance(11 * MINUTES);
  await server.dev('behaviour', { transfers: 'success' });
  if (link !== 'Retry payout') {
    const takeOver = 'Take over the ₦4,800.00 payout to Far Bank?';
    await confirm(
      await (await server.reviewer()).open('/admin'),
      'Pay by hand',
      takeOver,
    );
    await server.advance(25 * 60 * MINUTES);
  }
  const desk = await server.reviewer();

  await confirm(await desk.open('/admin'), link, question, {
    paid: '₦4800.00',
  });
  await server.settle();
  expect((await stall.transfers()).map(({ status }) => status)).toEqual(sent);
  expect((await stall.payouts()).availableKobo).toBe(0);
  expect(await desk.tasksAbout('Far Bank')).toEqual([]);
});

test('a crypto order is paid out only once its whole total is recorded in naira', async () => {
  const [stall, desk] = [await server.stall(), await server.reviewer()];
  const order = await stall.shippedOrder(stall.item, { method: 'crypto' });
  await stall.buyerAct(order, 'confirm');
  const asking = await (await desk.open('/admin')).follow('Record funding');
  expect(asking.text).toContain(
    'Have you added ₦5,000.00 to the processor balance?',
  );

  const short = await asking.press('Record funding', {
    paid: '4,800',
    reason: 'Top-up 31',
  });
  expect(short.noteOf('paid')).toMatch(/exactly/);
  await server.advance(11 * MINUTES);
  expect(await stall.transfers()).toEqual([]);

  await short.press('Record funding', { paid: 'N5k' });
  await server.advance(11 * MINUTES);
  expect(await stall.transfers()).toMatchObject([{ amountKobo: 4800_00 }]);
  expect((await desk.order(order)).text).toContain('Top-up 31');
});

test('the link that claims a crypto refund is not shown to staff', async () => {
  const [stall, desk] = [await server.stall(), await server.reviewer()];
  const order = await disputedOrder(stall, 'Torn', { method: 'crypto' });
  await confirm(
    await desk.order(order),
    'Refund buyer',
    'Refund ₦5,000.00 to Test Buyer?',
  );
  await server.settle();

  const [{ claimUrl }] = (await stall.buyerView(order)).refunds;
  const { html } = await desk.order(order);
  expect(html).toContain('Refund waits to be claimed');
  expect(html).not.toContain(claimUrl.split('/').at(-1));
});

test('an order a week overdue can be refunded', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  await server.advance(15 * DAYS);
  const desk = await server.reviewer();
  expect(await desk.tasksAbout(order.ref)).toEqual(one(/overdue/));

  await confirm(
    await desk.order(order),
    'Refund buyer',
    'Refund ₦5,000.00 to Test Buyer?',
  );
  await server.settle();
  expect(server.refundsOf(order)).toHaveLength(1);
});

test('money that matches no record stays in the log once dismissed', async () => {
  const desk = await server.reviewer();
  await server.webhook('charge.success', {
    id: 77,
    reference: 'nobody-knows',
    amount: 700_00,
    status: 'success',
  });

  await confirm(
    await desk.open('/admin'),
    'Dismiss',
    'Dismiss this unmatched money?',
  );
  expect(await desk.tasksAbout('nobody-knows')).toEqual([]);
  expect((await desk.open('/admin/decisions')).text).toContain('nobody-knows');
});

test('the queue runs from the most urgent to the newest, in pages that can be filtered', async () => {
  const [stall, desk] = [
    await server.stall({ stock: 30 }),
    await server.reviewer(),
  ];
  const disputed: string[] = [];
  while (disputed.length < 25) {
    disputed.push((await disputedOrder(stall)).ref);
  }
  const { ref } = await stall.paidOrder(stall.item);
  await server.dev('chargeback', { ref, step: 'open' });
  const refsFrom = async first =>
    [first, await first.follow('Next')].flatMap(page =>
      textsOf(page, 'article .subjects a:first-child'),
    );

  const queue = await desk.open('/admin');
  expect(textsOf(queue, 'article')[0]).toMatch(/^Bank chargeback.*Due /);
  expect((await refsFrom(queue)).slice(0, 26)).toEqual([ref, ...disputed]);
  expect(await refsFrom(await queue.follow('Dispute 25'))).toEqual(disputed);
  expect((await desk.open('/admin?page=9')).text).toContain(ref);
});
