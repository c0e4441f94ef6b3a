import { escrowLabel, statusLabel } from '@rumfa/contract';
import { describe, expect, test } from 'vitest';
import { searchOrders } from '../../server/src/features/desk';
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
  test('every side reads "refunded" only once the processor says so', async () => {
    paystack.behaviour.refunds = 'pending';
    const { stall, order, status } = await refundedSale();
    const labels = async () =>
      [
        await stall.buyerView(order),
        await stall.view(order),
        ...(await stall.get('/api/orders')).data,
        ...(await searchOrders(server.ctx, { q: order.ref, limit: 1 })).data,
      ].map(statusLabel);
    expect(await labels()).toEqual(Array(4).fill('Refund started'));
    expect(escrowLabel(await stall.view(order))).toBe('Refund started');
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
    expect(await labels()).toEqual(Array(4).fill('Refunded'));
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

  test('news of an earlier try, arriving late, does not fail the one under way', async () => {
    paystack.behaviour.refunds = 'failed';
    const { stall, order, status } = await refundedSale();
    paystack.behaviour.refunds = 'pending';
    const [task] = await stall.tasks();
    await server.staff(tx => retryRefund(tx, task.id));
    await server.advance();

    await server.dev('resend', { ref: order.ref });

    expect([await status(), await stall.tasks()]).toEqual(['pending', []]);
  });

  test('a repeated request for bank details does not ask the buyer again', async () => {
    paystack.behaviour.refunds = 'needs-attention';
    const { stall, order, status } = await refundedSale();
    paystack.behaviour.refunds = 'pending';
    await stall.buyerAct(order, 'refund-account', {
      bankCode: '058',
      accountNumber: '1234567890',
    });

    await server.dev('resend', { ref: order.ref });

    expect(await status()).toBe('pending');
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
