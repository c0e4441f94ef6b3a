import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  orderSchema,
  payoutsPageSchema,
  purchaseSchema,
} from '@rumfa/contract';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { DAYS, HOURS, MINUTES, newPhone } from '../support/market';
import { buy, ledgerHolds, startMoneyServer } from './support';

const server = await startMoneyServer();

async function listen(auth: object) {
  const socket = io(server.url, {
    auth,
    transports: ['websocket'],
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  const updates: any[] = [];
  socket.on('order:update', update => updates.push(update));
  await once(socket as any, 'connect');
  return updates;
}

test('a card payment holds the money, takes the stock and alerts only the seller', async () => {
  const [stall, rival] = [await server.stall(), await server.stall()];
  const order = await stall.order(stall.item);
  const seller = await listen({ token: stall.token });
  const buyer = await listen({ buyerToken: order.buyerToken });
  const stranger = await listen({ token: rival.token });
  expect(await stall.stock()).toBe(4);

  await server.pay(order.ref);

  const paid = { ref: order.ref, status: 'paid', escrow: 'held' };
  expect(await stall.view(order)).toMatchObject({
    ...paid,
    feeKobo: 200_00,
    sellerShareKobo: 4800_00,
    actions: ['ship', 'refund'],
    money: { title: '₦4,800.00 is held for you' },
  });
  expect((await stall.buyerView(order)).money.title).toBe(
    'Your ₦5,000.00 is held by Rumfa',
  );
  expect(await stall.stock()).toBe(3);
  expect(await stall.payouts()).toMatchObject({
    heldKobo: 4800_00,
    availableKobo: 0,
    data: [],
  });
  await expect
    .poll(() => seller)
    .toMatchObject([
      { ...paid, alert: { title: 'New paid order: ₦5,000.00' } },
    ]);
  await expect.poll(() => buyer).toEqual([paid]);
  expect(stranger).toEqual([]);
});

test('"I received it" releases the money, which reaches the bank ten minutes later', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  await stall.act(order, 'ship', { trackingNote: 'With the rider' });

  const taps = await Promise.all(
    [1, 2].map(() => stall.buyerAct(order, 'confirm')),
  );

  expect(taps.map(tap => tap.body.status)).toEqual(['completed', 'completed']);
  const completed = orderSchema.strict().parse(await stall.view(order));
  expect(completed.escrow).toBe('released');
  expect(
    completed.timeline.map(step => [step.actor, step.title, step.note]),
  ).toEqual([
    ['buyer', 'Order placed', null],
    ['processor', 'Paid by card', null],
    ['seller', 'Shipped', 'With the rider'],
    ['buyer', 'Received by the buyer', null],
  ]);
  expect(payoutsPageSchema.parse(await stall.payouts())).toMatchObject({
    heldKobo: 0,
    availableKobo: 4800_00,
    data: [{ status: 'queued', amountKobo: 4800_00, orderIds: [completed.id] }],
  });
  await server.advance(9 * MINUTES);
  expect(await stall.transfers()).toEqual([]);
  await server.advance(1 * MINUTES);
  expect(await stall.transfers()).toMatchObject([
    { amountKobo: 4800_00, status: 'success' },
  ]);
  expect(await stall.payouts()).toMatchObject({
    availableKobo: 0,
    data: [{ status: 'sent', orderRefs: [order.ref] }],
  });
  expect((await stall.view(order)).money.detail).toBe(
    'Paid to your Guaranty Trust Bank account ending 6789.',
  );
  expect((await stall.get('/api/store')).completedOrders).toBe(1);
  expect(await ledgerHolds(server, 'processor')).toBe(
    server.paystack.statement().netKobo,
  );
});

test('a shipped order completes after 72 hours, with one reminder a day before', async () => {
  const stall = await server.stall();
  const order = await stall.shippedOrder(stall.item, {
    buyerEmail: 'reminded@example.com',
  });

  await server.advance(47 * HOURS);
  expect(await server.textsTo(order)).toHaveLength(2);
  await server.advance(1 * HOURS);
  await server.advance(23 * HOURS);
  expect((await stall.view(order)).status).toBe('shipped');
  await server.advance(1 * HOURS);

  expect(await stall.view(order)).toMatchObject({
    status: 'completed',
    escrow: 'released',
    confirmedAt: null,
  });
  const withLink = Array(3).fill(
    expect.stringContaining(`${server.url}/o/${order.buyerToken}`),
  );
  expect(await server.textsTo(order)).toEqual(withLink);
  expect((await server.textsTo(order))[0]).toMatch(
    /Got your order\? .* [ap]m: http/,
  );
  expect(
    (await server.outbox('reminded@example.com')).map(mail => mail.body),
  ).toEqual(withLink);
});

test('nothing that the seller can read holds the order link', async () => {
  const stall = await server.stall();
  const order = await stall.shippedOrder(stall.item);
  await stall.buyerAct(order, 'dispute', {
    reason: `Torn, see ${order.buyerToken}`,
  });
  const pasted = `As in ${server.url}/o/${order.buyerToken}`;
  const { body: next } = await buy(
    stall,
    { note: pasted },
    { address: pasted },
  );
  await server.pay(next.ref);
  await stall.act(next, 'ship');
  await stall.buyerAct(next, 'dispute', { reason: pasted });
  const { chatToken } = (await stall.buyerAct(order, 'chat')).body;
  await server.anyone.post(`/api/chats/${chatToken}/messages`, {
    id: randomUUID(),
    body: pasted,
  });
  const [chat] = (await stall.get('/api/conversations')).data;
  await server.advance(3 * MINUTES);

  const paths = [
    'orders',
    `orders/${order.ref}`,
    'alerts',
    'payouts',
    'conversations',
    `conversations/${chat.id}/messages`,
  ];
  const seen = await Promise.all(paths.map(path => stall.get(`/api/${path}`)));

  expect(
    JSON.stringify([seen, await server.outbox(stall.phone)]),
  ).not.toContain(order.buyerToken);
  expect(
    purchaseSchema.strict().parse(await stall.buyerView(order)),
  ).not.toHaveProperty('feeKobo');
  expect(
    (await server.anyone.send('GET', `/api/purchases/${order.ref}`)).status,
  ).toBe(404);
});

test("another seller can neither see nor move a store's order", async () => {
  const [stall, rival] = [await server.stall(), await server.stall()];
  const order = await stall.paidOrder(stall.item);

  const replies = await Promise.all([
    rival.send('GET', `/api/orders/${order.ref}`),
    ...['ship', 'cancel', 'protect', 'refund', 'evidence'].map(action =>
      rival.act(order, action),
    ),
    rival.act(order, 'answer', { response: 'Mine' }),
  ]);

  expect(replies.map(reply => reply.status)).toEqual(Array(7).fill(404));
  expect((await rival.get('/api/orders')).data).toEqual([]);
});

test('orders are listed newest first, by status, by page and by search', async () => {
  const stall = await server.stall();
  const first = await stall.paidOrder(stall.item, {
    buyerName: 'Oníbàárà Ọjà',
    buyerPhone: '08031234567',
  });
  const second = await stall.order(stall.item);
  const refsOf = async (query: string) =>
    (await stall.get(`/api/orders?${encodeURI(query)}`)).data.map(
      (order: any) => order.ref,
    );

  expect(await refsOf('')).toEqual([second.ref, first.ref]);
  const { nextCursor } = await stall.get('/api/orders?limit=1');
  for (const query of [
    `cursor=${nextCursor}`,
    'status=paid',
    'q=onibaara',
    'q=0803 123 4567',
    'q=080312',
    `q=${first.ref.toLowerCase()}`,
  ]) {
    expect(await refsOf(query), query).toEqual([first.ref]);
  }
  expect(await refsOf('q=onibaara&status=shipped')).toEqual([]);
});

test('both sides hear once that an order is late, and staff a week after', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  const early = await stall.buyerAct(order, 'dispute', { reason: 'Slow' });
  expect(early.body.error.message).toMatch(/^The seller has until/);

  await server.advance(7 * DAYS);
  await server.advance(6 * DAYS);

  expect(
    (await server.textsTo(order)).filter(text => text.includes('is late')),
  ).toHaveLength(1);
  expect(await stall.alerts('order')).toMatchObject([
    { title: `Order ${order.ref} is overdue` },
  ]);
  expect(
    (await server.outbox(stall.phone)).some(sms =>
      sms.body.includes('overdue'),
    ),
  ).toBe(true);
  expect((await stall.buyerView(order)).actions).toEqual(['dispute']);
  expect(await stall.tasks()).toEqual([]);
  await server.advance(1 * DAYS);
  expect(await stall.tasks()).toMatchObject([
    { kind: 'overdue_order', orderRef: order.ref },
  ]);
});

test('"Find my order" gives links only to whoever holds the phone', async () => {
  const stall = await server.stall();
  const phone = newPhone();
  const order = await stall.order(stall.item, { buyerPhone: phone });
  await stall.order(stall.item);
  await server.anyone.post('/api/purchase-search/code', { phone });
  const code = await server.lastCode(phone);

  const guess = await server.anyone.send('POST', '/api/purchase-search', {
    phone,
    code: code === '000000' ? '000001' : '000000',
  });
  const found = await server.anyone.post('/api/purchase-search', {
    phone,
    code,
  });

  expect(guess.status).toBe(400);
  expect(found.data).toMatchObject([
    { ref: order.ref, buyerToken: order.buyerToken, storeName: 'Test Stall' },
  ]);
});
