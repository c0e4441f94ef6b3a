import { expect, test } from 'vitest';
import { productFeatures } from '../../server/src/features';
import {
  payOutClosingStore,
  recordPayoutByHand,
  retryPayout,
  takeOverPayout,
} from '../../server/src/features/payouts';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack } = server;

async function unprotectedSale(itemFields = {}) {
  const stall = await server.stall({ protectDefault: false, ...itemFields });
  return { stall, order: await stall.paidOrder(stall.item) };
}

test('unprotected orders are payable at once, and share one transfer', async () => {
  const { stall, order } = await unprotectedSale();
  await server.advance(6 * MINUTES);
  const second = await stall.paidOrder(stall.item);
  expect((await stall.payouts()).data).toMatchObject([
    { status: 'queued', orderRefs: [order.ref, second.ref] },
  ]);

  await server.advance(4 * MINUTES);

  expect(await stall.transfers()).toMatchObject([{ amountKobo: 9600_00 }]);
});

test('Protect takes an order out of an unsent payout, and is refused once it is sent', async () => {
  const { stall, order } = await unprotectedSale();
  expect((await stall.act(order, 'protect')).body).toMatchObject({
    protected: true,
    escrow: 'held',
  });
  expect(await stall.payouts()).toMatchObject({
    data: [],
    heldKobo: 4800_00,
    availableKobo: 0,
  });

  const sent = await stall.paidOrder(stall.item);
  await server.advance(10 * MINUTES);

  expect((await stall.view(sent)).actions).not.toContain('protect');
  expect((await stall.act(sent, 'protect')).body.error.message).toMatch(
    /already left/,
  );
});

test.each([
  'drop',
  'drop_after_acting',
  'server_error_after_acting',
  'rate_limit',
] as const)(
  'after a %s the payout is sent once, under its first reference',
  async fault => {
    const { stall, order } = await unprotectedSale();
    const [{ providerRef }] = (await stall.payouts()).data;
    paystack.webhooks.mode = 'lose';
    paystack.faults.failNext('sendTransfer', fault);

    await server.advance(10 * MINUTES);
    expect((await stall.act(order, 'protect')).status).toBe(409);
    await server.advance(3 * MINUTES);

    expect(await stall.transfers()).toMatchObject([
      { reference: providerRef, amountKobo: 4800_00 },
    ]);
    expect(await stall.payouts()).toMatchObject({
      availableKobo: 0,
      data: [{ status: 'sent' }],
    });
  },
);

test('sweeps that run side by side release and pay each order once', async () => {
  const stall = await server.stall();
  await Promise.all([1, 2, 3].map(() => stall.shippedOrder(stall.item)));
  const sweeps = productFeatures.flatMap(feature => feature.sweeps ?? []);

  for (const seconds of [72 * HOURS, 10 * MINUTES, 0]) {
    server.clock.advance(seconds);
    await Promise.all(
      [...sweeps, ...sweeps, ...sweeps].map(sweep => sweep.run(server.ctx)),
    );
  }

  expect(await stall.transfers()).toMatchObject([{ amountKobo: 14_400_00 }]);
  expect((await stall.get('/api/store')).completedOrders).toBe(3);
});

test.each(['failed', 'reversed', 'refused'] as const)(
  'a %s payout returns to the balance and is tried the next day',
  async ending => {
    const { stall, order } = await unprotectedSale();
    paystack.behaviour.transfers = ending === 'failed' ? 'failed' : 'success';
    if (ending === 'refused') {
      paystack.faults.failNext('sendTransfer', 'refuse');
    }
    await server.advance(10 * MINUTES);
    if (ending === 'reversed') {
      const [{ reference }] = await stall.transfers();
      await server.dev('end-transfer', { reference, ending });
      await paystack.webhooks.resend(
        webhook => webhook.reference === reference,
      );
    }

    expect(await stall.payouts()).toMatchObject({
      availableKobo: 4800_00,
      data: [
        { status: 'queued', note: expect.stringContaining('we try again on') },
        { status: 'failed' },
      ],
    });
    expect(await stall.tasks()).toMatchObject([{ kind: 'failed_payout' }]);
    expect(await stall.alerts('payout')).toHaveLength(1);
    paystack.reset();
    await server.advance(DAYS);
    expect((await stall.payouts()).data[0]).toMatchObject({
      status: 'sent',
      orderRefs: [order.ref],
    });
    expect(
      (await stall.transfers()).filter(one => one.status === 'success'),
    ).toHaveLength(1);
  },
);

test('money disputed while on its way is frozen if the payout comes back', async () => {
  const { stall, order } = await unprotectedSale();
  paystack.behaviour.transfers = 'pending';
  await stall.act(order, 'ship');
  await server.advance(10 * MINUTES);
  await stall.buyerAct(order, 'dispute', { reason: 'Torn' });

  await server.dev('end-transfer', {
    reference: (await stall.transfers())[0].reference,
    ending: 'failed',
  });

  expect(await stall.payouts()).toMatchObject({
    heldKobo: 4800_00,
    availableKobo: 0,
  });
});

test('a low processor balance leaves the payout queued, with its reason, until staff retry', async () => {
  const { stall } = await unprotectedSale();
  paystack.behaviour.balance = 'low';

  await server.advance(10 * MINUTES);

  expect(await stall.payouts()).toMatchObject({
    availableKobo: 4800_00,
    data: [{ status: 'queued' }],
    notes: [{ detail: expect.stringContaining('next working day') }],
  });
  paystack.reset();
  const [task] = await stall.tasks();
  await server.staff(tx => retryPayout(tx, task.id));
  await server.advance();
  expect(await stall.transfers()).toHaveLength(1);
});

test('a transfer that waits for approval is put to staff, and found once approved', async () => {
  const { stall } = await unprotectedSale();
  paystack.behaviour.transfers = 'otp';
  paystack.webhooks.mode = 'lose';
  await server.advance(10 * MINUTES);
  expect(await stall.tasks()).toMatchObject([
    { problem: expect.stringContaining('approval') },
  ]);

  paystack.endTransfer((await stall.transfers())[0].reference, 'success');
  await server.advance(10 * MINUTES);

  expect([(await stall.payouts()).data[0].status, await stall.tasks()]).toEqual(
    ['sent', []],
  );
});

test('less than a bank will take waits for the next sale', async () => {
  const { stall } = await unprotectedSale({ priceKobo: 100_00 });
  await server.advance(HOURS);
  expect((await stall.payouts()).data).toMatchObject([
    { amountKobo: 96_00, note: expect.stringContaining('next sale') },
  ]);

  await stall.paidOrder(stall.item);
  await server.advance(10 * MINUTES);

  expect(await stall.transfers()).toMatchObject([{ amountKobo: 192_00 }]);
});

test('more than one transfer can carry goes in several', async () => {
  const { stall } = await unprotectedSale({ priceKobo: 9_000_000_00 });
  await stall.paidOrder(stall.item);

  await server.advance(10 * MINUTES);

  expect((await stall.transfers()).map(one => one.amountKobo)).toEqual([
    8_640_000_00, 8_640_000_00,
  ]);
  expect(
    (await stall.payouts()).data.map((one: any) => one.orderRefs.length),
  ).toEqual([1, 1]);
});

test('when the parts of a split payout fail, all of it waits a day', async () => {
  const { stall } = await unprotectedSale({ priceKobo: 99_000_000_00 });
  paystack.behaviour.transfers = 'failed';

  await server.advance(10 * MINUTES);

  expect((await stall.transfers()).length).toBeLessThanOrEqual(10);
  expect((await stall.payouts()).data[0]).toMatchObject({
    amountKobo: 95_040_000_00,
    note: expect.stringContaining('we try again on'),
  });
  paystack.reset();
  await server.advance(DAYS);
  expect((await stall.payouts()).availableKobo).toBe(0);
});

test('a suspended store is paid nothing until it is restored', async () => {
  const { stall } = await unprotectedSale();
  await stall.setStore({ suspendedAt: new Date() });
  await server.advance(DAYS);
  expect((await stall.payouts()).data).toMatchObject([
    { status: 'queued', note: expect.stringContaining('suspended') },
  ]);

  await stall.setStore({ suspendedAt: null });
  await server.advance(15 * MINUTES);

  expect(await stall.transfers()).toHaveLength(1);
});

test('a new payout account is paid only after 24 hours', async () => {
  const { stall } = await unprotectedSale();
  await stall.post('/api/store/payout-code');
  await stall.patch('/api/store', {
    bankCode: '044',
    accountNumber: '9876543210',
    code: await server.lastCode(stall.phone),
  });

  await server.advance(23 * HOURS);
  expect((await stall.payouts()).data).toMatchObject([
    { status: 'queued', note: expect.stringContaining('wait until') },
  ]);
  await server.advance(HOURS);

  expect(await stall.transfers()).toMatchObject([
    { accountNumber: '9876543210' },
  ]);
});

test('a closing store is paid at once, and staff take over what cannot be sent', async () => {
  const { stall, order } = await unprotectedSale();
  const payOut = () =>
    server.staff(tx => payOutClosingStore(tx, stall.storeId));
  const waitingFor = async () =>
    (await stall.get('/api/account/deletion')).waitingFor;
  expect(await waitingFor()).toEqual([
    '1 paid order for you to send or refund',
    '₦4,800.00 to reach your bank',
  ]);
  expect(await payOut()).toBe('under_way');
  await server.advance();
  const small = await stall.paidOrder(
    await stall.addItem({ priceKobo: 100_00 }),
  );
  for (const open of [order, small]) {
    await stall.act(open, 'ship');
    await stall.buyerAct(open, 'confirm');
  }
  await stall.setStore({ deletionRequestedAt: new Date() });
  expect(await payOut()).toBe('with_staff');

  const [task] = await stall.tasks();
  await expect(
    server.staff(tx => recordPayoutByHand(tx, task.id)),
  ).rejects.toThrow('no longer');
  await server.staff(tx => takeOverPayout(tx, task.id));
  await expect(server.staff(tx => retryPayout(tx, task.id))).rejects.toThrow(
    'no longer',
  );
  await server.staff(tx => recordPayoutByHand(tx, task.id));

  expect(await payOut()).toBe('paid');
  expect(await waitingFor()).toEqual([]);
});
