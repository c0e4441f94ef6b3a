import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { inTransaction } from '../../server/src/db/transaction';
import { sendNotice } from '../../server/src/features/notices';
import { clientFor } from '../support/client';
import { DAYS, HOURS, MINUTES, newPhone } from '../support/market';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { anyone } = server;
afterEach(() => server.standIns.outbox.reset());

async function reminders(to: string) {
  const bodies = (await server.outbox(to)).map(({ body }) => body);
  return bodies.filter(body => body.includes('Open the Rumfa app'));
}

describe('a notice', () => {
  async function sendWith(fault, times) {
    const email = `${randomUUID()}@example.com`;
    server.standIns.outbox.failNext('mail', fault, times);
    await inTransaction(server.ctx, async tx =>
      sendNotice(tx, {
        email,
        subject: 'Hello',
        text: 'Hello',
        smsText: 'Hello',
      }),
    );
    await server.advance();
    return email;
  }

  test.each([
    ['is sent once an outage ends', 'unavailable', 1, 1],
    ['is not sent again after a refusal', 'refused', 1, 0],
    ['is sent once more after an unclear outcome', 'unclear', 1, 1],
    ['is not sent a third time', 'unclear', 2, 0],
  ])('%s', async (_name, fault, times, arrivals) => {
    expect(await server.outbox(await sendWith(fault, times))).toHaveLength(
      arrivals,
    );
  });

  test('is dropped after a day of failures', async () => {
    const email = await sendWith('unavailable', Infinity);
    await server.advance(1 * DAYS);
    server.standIns.outbox.reset();
    await server.advance();
    expect(await server.outbox(email)).toEqual([]);
  });
});

describe('a seller whose app is closed', () => {
  test('gets one SMS for the paid orders unseen after two minutes', async () => {
    const seller = await server.newSeller();
    const item = await seller.addItem();
    const [first, seen, last] = [
      await seller.paidOrder(item),
      await seller.paidOrder(item),
      await seller.paidOrder(item),
    ];
    await seller.post('/api/alerts/seen', { orderRef: seen.ref });

    await server.advance(1 * MINUTES);
    expect(await reminders(seller.phone)).toEqual([]);
    await server.advance(1 * MINUTES);
    await server.advance(2 * HOURS);
    expect(await reminders(seller.phone)).toEqual([
      expect.stringContaining(
        `Payment is confirmed for orders ${first.ref}, ${last.ref}.`,
      ),
    ]);
  });

  test('is told of a dispute', async () => {
    const seller = await server.newSeller();
    const { ref, buyerToken } = await seller.shippedOrder(
      await seller.addItem(),
    );
    await seller.post('/api/alerts/seen');
    await anyone.post(`/api/purchases/${buyerToken}/dispute`, {
      reason: 'Wrong colour',
    });

    await server.advance(2 * MINUTES);
    expect(await reminders(seller.phone)).toEqual([
      expect.stringContaining(`problem was reported with order ${ref}`),
    ]);
  });

  test('hears of waiting chats at most once an hour, by e-mail if they sign in so', async () => {
    const email = 'owner@example.com';
    await anyone.post('/auth/otp/request', { email });
    const { token } = await anyone.post('/auth/otp/verify', {
      email,
      code: await server.lastCode(email),
    });
    const seller = clientFor(server.url, token);
    await seller.post('/api/store', {
      name: 'By Mail',
      handle: 'by-mail',
      category: 'other',
      city: 'Yola',
      bankCode: '058',
      accountNumber: '0123456789',
    });
    async function askAndWait(seconds) {
      const { chatToken } = await anyone.post('/api/shops/by-mail/chats', {
        buyerPhone: newPhone(),
      });
      for (const body of [
        'What is your refund policy?',
        'Can I pay in parts?',
      ]) {
        await anyone.post(`/api/chats/${chatToken}/messages`, {
          id: randomUUID(),
          body,
        });
      }
      await server.advance(seconds);
      return (await reminders(email)).length;
    }

    expect(await askAndWait(2 * MINUTES)).toBe(1);
    expect(await askAndWait(20 * MINUTES)).toBe(1);
    expect(await askAndWait(30 * MINUTES)).toBe(1);
    await server.advance(11 * MINUTES);
    await server.advance(3 * HOURS);
    expect(await reminders(email)).toHaveLength(2);
    expect((await seller.get('/api/alerts')).data).toHaveLength(3);
  });
});

test('alerts are paged newest first, and are marked as seen', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem({ stock: 50 });
  const [older, newer] = [
    await seller.paidOrder(item),
    await seller.paidOrder(item),
  ];
  await seller.post('/api/alerts/seen', { orderRef: older.ref });

  const first = await seller.get('/api/alerts?limit=1');
  expect(first.data).toMatchObject([
    { kind: 'order_paid', orderRef: newer.ref, seen: false },
  ]);
  expect(
    await seller.get(`/api/alerts?cursor=${first.nextCursor}`),
  ).toMatchObject({
    data: [{ orderRef: older.ref, seen: true }],
    nextCursor: null,
  });
});
