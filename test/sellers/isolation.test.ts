import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { startTestServer } from '../support/testServer';
import { upload } from './pictures';

const server = await startTestServer();
const { anyone } = server;

const [owner, other] = [await server.newSeller(), await server.newSeller()];
const photo = await upload(owner);
const item = await owner.addItem({ photos: [photo] });
const { ref } = await owner.paidOrder(item);

async function writeToOwner() {
  const { chatToken } = await anyone.post(
    `/api/shops/${owner.store.handle}/chats`,
    { buyerPhone: newPhone() },
  );
  const { data } = await anyone.post(`/api/chats/${chatToken}/messages`, {
    id: randomUUID(),
    body: 'What is your refund policy?',
  });
  return data[0].conversationId;
}
const conversationId = await writeToOwner();

test('another seller’s records are not found', async () => {
  for (const [method, path, body] of [
    ['GET', `/api/items/${item.id}`],
    ['PATCH', `/api/items/${item.id}`, { priceKobo: 1 }],
    ['DELETE', `/api/items/${item.id}`],
    ['GET', `/api/orders/${ref}`],
    ...['ship', 'cancel', 'protect', 'refund'].map(action => [
      'POST',
      `/api/orders/${ref}/${action}`,
    ]),
    ['POST', `/api/orders/${ref}/answer`, { response: 'Mine' }],
    ['GET', `/api/conversations/${conversationId}/messages`],
    [
      'POST',
      `/api/conversations/${conversationId}/messages`,
      { id: randomUUID(), body: 'Hello' },
    ],
  ] as [string, string, object?][]) {
    expect(
      (await other.send(method, path, body)).status,
      `${method} ${path}`,
    ).toBe(404);
  }
});

test('lists and totals hold nothing of another seller’s', async () => {
  for (const list of [
    'items',
    'items/changes',
    'orders',
    'payouts',
    'conversations',
    'alerts',
  ]) {
    expect((await other.get(`/api/${list}`)).data, list).toEqual([]);
  }
  expect(await other.get('/api/home')).toMatchObject({
    salesTodayKobo: 0,
    heldKobo: 0,
    needsAction: [],
    lowStock: [],
    unreadChats: 0,
    unseenAlerts: 0,
    hasItems: false,
    hasSales: false,
  });
});

test('another seller’s alerts cannot be marked as seen', async () => {
  for (const which of [{}, { orderRef: ref }, { conversationId }]) {
    await other.post('/api/alerts/seen', which);
  }
  const { data } = await owner.get('/api/alerts');
  expect(new Set(data.map(alert => alert.seen))).toEqual(new Set([false]));
});

test('another seller’s photo cannot be used', async () => {
  const reply = await other.send('PATCH', '/api/store', { logoUrl: photo });
  expect([reply.status, reply.body.error.field]).toEqual([400, 'logoUrl']);
  await expect(other.addItem({ photos: [photo] })).rejects.toThrow(
    'not uploaded here',
  );
});

test('a socket hears only its own store, even one set up after it connected', async () => {
  const newcomer = await server.signIn();
  const { events } = await listen(server, { token: newcomer.token });
  const { name, category, city, bankCode, accountNumber } = owner.store;
  await newcomer.post('/api/store', {
    name,
    category,
    city,
    bankCode,
    accountNumber,
    handle: 'newcomer',
  });
  const { id } = await newcomer.post('/api/items', {
    id: randomUUID(),
    name: 'Fan',
    type: 'product',
    priceKobo: 900_00,
    stock: 9,
  });

  await owner.paidOrder(item);
  await writeToOwner();
  const own = await anyone.post('/api/shops/newcomer/orders', {
    buyerName: 'Test Buyer',
    buyerPhone: newPhone(),
    address: '1 Market Road',
    method: 'card',
    lines: [{ itemId: id, qty: 1 }],
  });
  await server.pay(own.ref);

  await expect
    .poll(() => events.at(-1)?.[1].status, { timeout: 10_000 })
    .toBe('paid');
  expect(new Set(events.map(([, event]) => event.ref))).toEqual(
    new Set([own.ref]),
  );
});
