import { describe, expect, test } from 'vitest';
import { decideOrder } from '../../server/src/features/orders';
import {
  recordRefundByHand,
  retryRefund,
} from '../../server/src/features/refunds';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack } = server;

async function refundedSale() {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  await stall.act(order, 'refund', { reason: 'Out of that colour' });
  await server.advance();
  const status = async () => (await stall.buyerView(order)).refunds[0].status;
  return { stall, order, status };
}

async function paidOutSale() {
  const stall = await server.stall({ protectDefault: false, stock: 9 });
  const order = await stall.shippedOrder(stall.item);
  await server.advance(10 * MINUTES);
  return { stall, order };
}

describe('refunds', () => {
  test('the buyer reads "refunded" only once the processor says so', async () => {
    paystack.behaviour.refunds = 'pending';
    const { stall, order, status } = await refundedSale();
    expect(await stall.buyerView(order)).toMatchObject({
      escrow: 'refunded',
      money: { title: '₦5,000.00 is on its way back to you' },
    });
    expect([await stall.stock(), (await stall.payouts()).heldKobo]).toEqual([
      4, 0,
    ]);

    paystack.webhooks.mode = 'lose';
    paystack.endRefund(server.refundsOf(order)[0].id, 'processed');
    await server.advance(6 * HOURS);

    expect(await status()).toBe('refunded');
  });

  test('a refund that fails reads as delayed, pays no seller, and staff send it again', async () => {
    paystack.behaviour.refunds = 'failed';
    const { stall, order, status } = await refundedSale();
    await server.advance(4 * DAYS);
    expect([await status(), (await stall.payouts()).data]).toEqual([
      'delayed',
      [],
    ]);

    paystack.reset();
    const [task] = await stall.tasks();
    await Promise.all(
      [1, 2].map(() => server.staff(tx => retryRefund(tx, task.id))),
    );
    await server.advance();
    await server.dev('resend', { ref: order.ref });

    expect(server.refundsOf(order).map(one => one.status)).toEqual([
      'failed',
      'processed',
    ]);
    expect([await status(), await stall.tasks()]).toEqual(['refunded', []]);
  });

  test('staff can record a failed refund as paid by hand, once', async () => {
    paystack.faults.failNext('createRefund', 'refuse');
    const { stall, order, status } = await refundedSale();
    const [task] = await stall.tasks();

    await server.staff(tx => recordRefundByHand(tx, task.id));

    await expect(server.staff(tx => retryRefund(tx, task.id))).rejects.toThrow(
      'already has',
    );
    expect([await status(), server.refundsOf(order)]).toEqual(['refunded', []]);
  });

  test('an unclear refund is looked up, and not made again', async () => {
    paystack.behaviour.refunds = 'pending';
    paystack.faults.failNext('createRefund', 'drop_after_acting');
    const callsBefore = paystack.faults.countOf('createRefund');
    const { status } = await refundedSale();

    await server.advance(3 * MINUTES);

    expect(paystack.faults.countOf('createRefund') - callsBefore).toBe(1);
    expect(await status()).toBe('pending');
  });

  test('a low processor balance delays a refund, which then goes by itself', async () => {
    paystack.behaviour.balance = 'low';
    const { stall, status } = await refundedSale();
    expect([await status(), (await stall.tasks())[0].kind]).toEqual([
      'delayed',
      'stuck_refund',
    ]);
    paystack.reset();
    await server.advance(15 * MINUTES);
    expect(await status()).toBe('refunded');
  });

  test('a refund that needs bank details asks the buyer for them', async () => {
    paystack.behaviour.refunds = 'needs-attention';
    const { stall, order, status } = await refundedSale();
    expect((await stall.buyerView(order)).actions).toEqual([
      'giveRefundAccount',
    ]);
    const banks = await server.anyone.get(
      `/api/purchases/${order.buyerToken}/banks`,
    );
    const give = (accountNumber: string) =>
      stall.buyerAct(order, 'refund-account', {
        bankCode: banks.data[0].code,
        accountNumber,
      });

    expect((await give('0001234567')).body.error.field).toBe('accountNumber');
    await give('1234567890');
    await server.drain();

    expect(await status()).toBe('refunded');
    expect(server.refundsOf(order)).toMatchObject([
      { accountNumber: '1234567890' },
    ]);
  });
});

describe('money already paid out', () => {
  test("a seller refunds it from their available balance, never from others' escrow", async () => {
    const { stall, order } = await paidOutSale();
    await stall.paidOrder(await stall.addItem());
    expect((await stall.act(order, 'refund')).body.error.code).toBe(
      'balance_too_low',
    );
    expect([(await stall.view(order)).status, await stall.stock()]).toEqual([
      'shipped',
      8,
    ]);

    const spent = await stall.paidOrder(stall.item);
    expect((await stall.act(order, 'refund')).status).toBe(200);

    expect(await stall.payouts()).toMatchObject({
      availableKobo: 0,
      heldKobo: 4800_00,
      debtKobo: 0,
    });
    expect((await stall.act(spent, 'protect')).status).toBe(409);
    expect((await stall.act(spent, 'refund')).status).toBe(409);
  });

  test("a reviewer's refund becomes a debt, netted from later payouts", async () => {
    const { stall, order } = await paidOutSale();
    const { id } = await stall.view(order);

    await server.staff(tx => decideOrder(tx, id, 'refund'));

    expect(await stall.payouts()).toMatchObject({
      debtKobo: 4800_00,
      notes: [{ title: 'You owe ₦4,800.00' }],
    });
    await stall.paidOrder(stall.item, { qty: 3 });
    await server.advance(10 * MINUTES);
    expect((await stall.transfers()).map(one => one.amountKobo)).toEqual([
      4800_00, 9600_00,
    ]);
    expect((await stall.payouts()).debtKobo).toBe(0);
  });
});

describe('bank chargebacks', () => {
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
    const { stall, order } = await paidOutSale();
    await stall.buyerAct(order, 'confirm');

    await server.dev('chargeback', { ref: order.ref, step: 'lost' });
    await server.advance();

    expect(await stall.buyerView(order)).toMatchObject({
      status: 'refunded',
      refunds: [{ status: 'refunded' }],
    });
    expect(server.refundsOf(order)).toEqual([]);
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

    expect([(await stall.view(order)).status, server.refundsOf(order)]).toEqual(
      ['awaiting_payment', []],
    );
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
    await stall.act(order, 'refund');
    await server.advance(10 * MINUTES);
    expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 4000_00 }]);
    expect(await stall.payouts()).toMatchObject({
      data: [],
      availableKobo: 0,
      heldKobo: 0,
      debtKobo: 0,
    });
  });
});
