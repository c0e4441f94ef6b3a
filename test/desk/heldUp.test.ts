import { expect, test } from 'vitest';
import { openStall } from '../money/support';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { confirm, one, startDesk } from './reviewing';

const server = await startDesk();
const { paystack, crypto } = server.standIns;

/** These waits outlast a reviewer's session, so each look signs in afresh. */
const tasksAbout = async (name: string) =>
  (await server.reviewer()).tasksAbout(name);
const queueOf = async (kind: string) =>
  (await server.reviewer()).open(`/admin?kind=${kind}`);

test('a transfer with no outcome for a day is queued, and a retry finds how it ended', async () => {
  const stall = await openStall(
    server,
    { protectDefault: false },
    { name: 'Slow Bank' },
  );
  await stall.shippedOrder(stall.item);
  await server.dev('behaviour', { transfers: 'pending', webhooks: 'lose' });
  await server.advance(10 * MINUTES);
  await server.advance(DAYS);
  expect(await tasksAbout('Slow Bank')).toEqual([]);

  await server.advance(HOURS);
  expect(await tasksAbout('Slow Bank')).toEqual(
    one(/^Payout held up.*₦4,800.00.*has had no outcome/),
  );

  paystack.endTransfer((await stall.transfers())[0].reference, 'success');
  await confirm(
    await queueOf('stuck_payout'),
    'Retry payout',
    'Retry the ₦4,800.00 payout to Slow Bank?',
  );
  await server.settle();
  expect(await tasksAbout('Slow Bank')).toEqual([]);
  expect(await stall.transfers()).toHaveLength(1);
});

test.each([
  [
    'the processor has not taken',
    HOURS,
    () => paystack.faults.failNext('createRefund', 'drop', Infinity),
  ],
  [
    'the processor has not finished',
    14 * DAYS,
    () => (paystack.behaviour.refunds = 'pending'),
  ],
  [
    'waits for the buyer',
    14 * DAYS,
    () => (paystack.behaviour.refunds = 'needs-attention'),
  ],
])(
  'a refund that %s is queued after %i seconds, and is made once',
  async (_cause, seconds, holdUp) => {
    const stall = await server.stall();
    const order = await stall.paidOrder(stall.item);
    holdUp();
    await stall.act(order, 'refund');
    await server.advance(seconds - 5 * MINUTES);
    expect(await tasksAbout(order.ref)).toEqual([]);

    await server.advance(5 * MINUTES);
    expect(await tasksAbout(order.ref)).toEqual(
      one(/^Refund held up.*₦5,000.00/),
    );

    paystack.reset();
    paystack.webhooks.mode = 'lose';
    server
      .refundsOf(order)
      .forEach(({ id }) => paystack.endRefund(id, 'processed'));
    paystack.webhooks.mode = 'deliver';
    await confirm(
      await queueOf('stuck_refund'),
      'Retry refund',
      'Retry the ₦5,000.00 refund to Test Buyer?',
    );
    await server.advance(2 * MINUTES);
    expect(await tasksAbout(order.ref)).toEqual([]);
    expect(server.refundsOf(order)).toMatchObject([{ status: 'processed' }]);
  },
);

test.each([
  [
    'Refund payment',
    'Refund ₦5,000.00 to Test Buyer?',
    [{ status: 'claimable' }],
  ],
  ['Dismiss', 'Dismiss this payment?', []],
])(
  'coins that the network did not confirm are settled by "%s"',
  async (link, question, refunds) => {
    const stall = await server.stall();
    const order = await stall.order(stall.item, { method: 'crypto' });
    crypto.pay((await server.attemptsOf(order))[0], { outcome: 'unconfirmed' });
    await server.drain();
    expect(await tasksAbout(order.ref)).toEqual(
      one(/^Unconfirmed crypto payment/),
    );

    await confirm(await queueOf('doubtful_payment'), link, question);
    await server.settle();

    expect(await stall.buyerView(order)).toMatchObject({
      status: 'awaiting_payment',
      flagged: false,
      refunds,
    });
    expect(await tasksAbout(order.ref)).toEqual([]);
  },
);

test('a webhook that has failed for an hour is queued until it goes through', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'transfer' });
  paystack.faults.failNext('findChargeById', 'server_error', Infinity);
  await server.dev('reject-transfer', { ref: order.ref, amountKobo: 4000_00 });
  expect(await tasksAbout('keeps failing')).toEqual([]);

  await server.advance(HOURS);
  expect(await tasksAbout('keeps failing')).toHaveLength(1);

  paystack.reset();
  await server.advance(2 * MINUTES);
  expect(await tasksAbout('keeps failing')).toEqual([]);
  expect((await stall.view(order)).flagged).toBe(true);
});

test('a signed event about money that cannot be read is queued', async () => {
  const { status } = await server.webhook('transfer.reversed', {
    status: 'reversed',
    amount: 700_00,
  });

  expect(status).toBe(200);
  expect(await tasksAbout('transfer.reversed')).toEqual(
    one(/no usable reference/),
  );
});

test('a chargeback answered at the processor is settled from the queue', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  await server.dev('chargeback', { ref: order.ref, step: 'open' });
  paystack.webhooks.mode = 'lose';
  await server.dev('chargeback', { ref: order.ref, step: 'lost' });

  await confirm(
    await queueOf('chargeback'),
    'Apply outcome',
    'Apply the outcome of this ₦5,000.00 chargeback?',
  );
  await server.settle();

  expect((await stall.view(order)).status).toBe('refunded');
  expect(await tasksAbout(order.ref)).toEqual([]);
});
