import { expect, onTestFinished, test, vi } from 'vitest';
import { listStaffTasks } from '../../server/src/features/casework';
import {
  dismissPayment,
  recordCryptoFunding,
} from '../../server/src/features/orders';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { ledgerHolds, startMoneyServer } from './support';

const server = await startMoneyServer();
const { crypto } = server.standIns;

test('a crypto order is held like any other, and paid out once staff fund it', async () => {
  const stall = await server.stall();
  const order = await stall.shippedOrder(stall.item, { method: 'crypto' });
  expect((await stall.view(order)).escrow).toBe('held');
  expect([
    await ledgerHolds(server, 'crypto'),
    await ledgerHolds(server, 'processor'),
  ]).toEqual([5000_00, 0]);

  await stall.buyerAct(order, 'confirm');
  await server.advance(DAYS);

  expect(await stall.payouts()).toMatchObject({
    data: [],
    heldKobo: 0,
    notes: [{ title: '₦4,800.00 was paid in crypto' }],
  });
  const [task] = await stall.tasks();
  await server.staff(tx => recordCryptoFunding(tx, task.id));
  await expect(
    server.staff(tx => recordCryptoFunding(tx, task.id)),
  ).rejects.toThrow('needs no funding');
  await server.advance(10 * MINUTES);
  expect(await stall.transfers()).toMatchObject([{ amountKobo: 4800_00 }]);
});

test('its refund is one claim link, which only the buyer sees', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item, { method: 'crypto' });
  crypto.faults.failNext('createRefundClaim', 'drop_after_acting');

  await stall.act(order, 'refund');
  await server.advance();
  await server.advance(3 * MINUTES);

  const { claims } = crypto.statement();
  expect(claims).toHaveLength(1);
  expect((await stall.buyerView(order)).refunds).toMatchObject([
    { status: 'claimable', claimUrl: expect.stringContaining(claims[0].id) },
  ]);
  expect(JSON.stringify(await stall.view(order))).not.toContain(claims[0].id);
  crypto.takeClaim(claims[0].id);
  await server.advance(HOURS);
  expect((await stall.buyerView(order)).refunds).toMatchObject([
    { status: 'refunded', claimUrl: null },
  ]);
});

test.each([
  [{ amountKobo: 4000_00 }, 'mismatched_payment'],
  [{ amountKobo: 6000_00 }, 'mismatched_payment'],
  [{ outcome: 'late' }, 'mismatched_payment'],
  [{ outcome: 'unconfirmed' }, 'doubtful_payment'],
  [{ deliveries: 0 }, 'unconfirmed_payment'],
] as const)(
  'coins sent with %o do not pay the order, and reach staff',
  async (payment, kind) => {
    const stall = await server.stall();
    const order = await stall.order(stall.item, { method: 'crypto' });

    crypto.pay((await server.attemptsOf(order))[0], payment);
    await server.advance(5 * MINUTES);

    expect((await stall.view(order)).status).toBe('awaiting_payment');
    expect(await stall.tasks()).toMatchObject([{ kind }]);
  },
);

test('an invoice marked paid by hand can be dismissed, and nothing is refunded', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'crypto' });
  crypto.pay((await server.attemptsOf(order))[0], { outcome: 'marked' });
  await server.drain();

  const [task] = await stall.tasks();
  await server.staff(tx => dismissPayment(tx, task.id));
  await server.advance(DAYS);

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'expired',
    refunds: [],
  });
  expect(await stall.tasks()).toEqual([]);
});

test('a buyer whose coins are being checked is still told so once the order expires', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'crypto' });
  crypto.pay((await server.attemptsOf(order))[0], { outcome: 'unconfirmed' });

  await server.advance(DAYS);

  expect(await stall.buyerView(order)).toMatchObject({
    status: 'expired',
    money: { title: 'Crypto payment needs checking' },
  });
});

test('more coins sent to an invoice that has been booked are put to staff', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item, { method: 'crypto' });
  const [reference] = await server.attemptsOf(order);
  const gateway = server.ctx.gateways.crypto!;
  const invoice = await gateway.findInvoice(crypto.findInvoice(reference)!.id);
  vi.spyOn(gateway, 'findInvoice').mockResolvedValueOnce({
    ...invoice!,
    paidKobo: 7000_00,
  });

  await server.dev('resend', { ref: order.ref });

  expect(
    await listStaffTasks(server.ctx, { kind: 'stray_event' }),
  ).toMatchObject([
    { problem: expect.stringContaining(`₦2,000.00 came under ${reference}`) },
  ]);
});

test('without their gateways, crypto is not offered and an e-mail address is required', async () => {
  const stall = await server.stall();
  const configured = { ...server.ctx.gateways };
  Object.assign(server.ctx.gateways, { crypto: null, sms: null });
  onTestFinished(() => {
    Object.assign(server.ctx.gateways, configured);
  });
  const lines = [{ itemId: stall.item.id, qty: 1 }];

  expect(
    await server.anyone.get(`/api/shops/${stall.store.handle}`),
  ).toMatchObject({
    paymentMethods: ['card', 'transfer'],
    emailRequired: true,
  });
  expect(
    (await stall.tryOrder(lines, { method: 'crypto' })).body.error.field,
  ).toBe('method');
  expect((await stall.tryOrder(lines)).body.error.field).toBe('buyerEmail');
});
