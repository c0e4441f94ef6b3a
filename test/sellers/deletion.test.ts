import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { auditBooks } from '../../server/src/features/audit';
import { startChannelServer } from '../channels/support';
import { DAYS, MINUTES, newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { statusOf, upload } from './pictures';

const server = await startChannelServer();
const { anyone, ctx } = server;
const DELETION = '/api/account/deletion';
afterEach(() => server.standIns.reset());

const isErased = async seller =>
  (await seller.send('GET', '/api/account')).status === 401;

/** Searches every table, so that one added later cannot be forgotten. */
async function tablesHolding(...words: string[]) {
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.tables
    where table_schema in ('public', 'graphile_worker') and table_type = 'BASE TABLE'
      and query_to_xml(format('table %I.%I', table_schema, table_name), false, true, '')::text
        ilike any(${words.map(word => `%${word}%`)})
    order by 1`.execute(ctx.db);
  return rows.map(row => row.name);
}

test('asking closes the store at once and tells the seller, and can be undone', async () => {
  const seller = await server.newSeller();
  const lines = [{ itemId: (await seller.addItem()).id, qty: 1 }];

  expect((await seller.post(DELETION)).requestedAt).not.toBeNull();
  expect((await seller.tryOrder(lines)).body.error.message).toContain(
    'has closed',
  );
  expect((await server.outbox(seller.phone))[0].body).toContain(
    'will be deleted',
  );

  expect((await seller.delete(DELETION)).requestedAt).toBeNull();
  await server.advance(1 * DAYS);
  expect((await seller.tryOrder(lines)).body.ref).toBeDefined();
});

test('the account stays while escrow is held, and goes once it is paid out', async () => {
  const seller = await server.newSeller();
  const { ref, buyerToken } = await seller.paidOrder(
    await seller.addItem({ priceKobo: 7000_00 }),
  );
  const waitingFor = async () => (await seller.get(DELETION)).waitingFor;
  await seller.post(DELETION);

  await server.advance(5 * DAYS);
  expect(await waitingFor()).toEqual([
    '1 paid order for you to send or refund',
  ]);
  await seller.post(`/api/orders/${ref}/ship`);
  expect(await waitingFor()).toEqual(['1 sent order for the buyer to confirm']);
  await anyone.post(`/api/purchases/${buyerToken}/confirm`);
  expect(await waitingFor()).toEqual(['₦6,720.00 to reach your bank']);

  await server.advance(10 * MINUTES);
  expect((await server.processor()).transfers).toContainEqual(
    expect.objectContaining({ amountKobo: 6720_00 }),
  );
  expect(await isErased(seller)).toBe(true);
});

test('it waits for a refund that has not reached its buyer', async () => {
  const seller = await server.newSeller();
  const { ref } = await seller.paidOrder(await seller.addItem());
  server.standIns.paystack.behaviour.refunds = 'pending';
  await seller.post(`/api/orders/${ref}/refund`);
  await seller.post(DELETION);

  await server.advance(1 * DAYS);
  expect((await seller.get(DELETION)).waitingFor).toEqual([
    '1 refund to reach the buyer',
  ]);
});

async function tradeLeavingTraces(word: string, buyerPhone: string) {
  const seller = await server.newSeller({
    name: word,
    handle: word,
    city: word,
    accountNumber: '0777712345',
  });
  const [logoUrl, photo] = [await upload(seller), await upload(seller)];
  const item = await seller.addItem({
    name: word,
    description: word,
    photos: [photo],
  });
  await seller.patch(`/api/items/${item.id}`, {
    editId: randomUUID(),
    priceKobo: 6000_00,
  });
  await seller.post('/api/pay-links', {
    id: randomUUID(),
    lines: [{ name: word, unitKobo: 500_00, qty: 1 }],
  });
  const viewerKey = `${word}-viewer-key`;
  await anyone.post(`/api/shops/${word}/items/${item.id}/views`, { viewerKey });

  const buyer = {
    buyerName: word,
    buyerPhone,
    buyerEmail: `${word}@example.com`,
    address: word,
    viewerKey,
    lines: [{ itemId: item.id, qty: 1, note: word }],
  };
  const refunded = await seller.paidOrder(item, buyer);
  await seller.post(`/api/orders/${refunded.ref}/refund`, { reason: word });
  const { ref, buyerToken } = await seller.paidOrder(item, buyer);
  const purchase = `/api/purchases/${buyerToken}`;
  await seller.post(`/api/orders/${ref}/ship`, { trackingNote: word });
  const { chatToken } = await anyone.post(`${purchase}/chat`);
  await anyone.post(`/api/chats/${chatToken}/messages`, {
    id: randomUUID(),
    body: `Refund policy, ${word}?`,
  });
  const evidence = await upload(anyone, `${purchase}/evidence`);
  await anyone.post(`${purchase}/dispute`, {
    reason: word,
    photos: [evidence],
  });
  await seller.post(`/api/orders/${ref}/answer`, { response: word });
  await anyone.post(`${purchase}/confirm`);
  await seller.patch('/api/store', {
    logoUrl,
    pickupAddress: word,
    deliveryAreas: [{ id: randomUUID(), name: word, feeKobo: 0 }],
  });

  const preview = photo.replace('full.webp', 'preview.jpg');
  return {
    seller,
    addresses: [
      logoUrl,
      photo,
      preview,
      evidence,
      server.url + purchase,
      seller.store.url,
    ],
  };
}

test('every name, number and photo is erased, and the ledger is not', async () => {
  const buyerPhone = newPhone();
  const { seller, addresses } = await tradeLeavingTraces(
    'zanzibar',
    buyerPhone,
  );
  const traces = [
    'zanzibar',
    buyerPhone.slice(4),
    seller.phone.slice(4),
    '0777712345',
    'ending 2345',
    'ACCOUNT 2345',
    seller.store.payoutRecipientCode,
  ];
  const socket = await listen(server, { token: seller.token });
  expect((await tablesHolding(...traces)).length).toBeGreaterThan(10);
  expect(new Set(await Promise.all(addresses.map(statusOf)))).toEqual(
    new Set([200]),
  );

  await seller.post(DELETION);
  await server.advance(2 * MINUTES);

  expect(await tablesHolding(...traces)).toEqual([]);
  expect(new Set(await Promise.all(addresses.map(statusOf)))).toEqual(
    new Set([404]),
  );
  await expect.poll(socket.isConnected, { timeout: 10_000 }).toBe(false);
  const postings = await ctx.db
    .selectFrom('postings')
    .select('amountKobo')
    .where('storeId', '=', seller.store.id)
    .execute();
  expect(postings).toContainEqual({ amountKobo: 5760_00 });
  expect(await auditBooks(server.ctx.db)).toEqual([]);
});

test('Meta and Google tokens go with the account', async () => {
  const seller = await server.newSeller();
  await seller.link('meta');
  await seller.link('google');
  expect(await tablesHolding(seller.store.id)).toContain('channel_links');

  await seller.post(DELETION);
  await server.advance(2 * MINUTES);
  expect(await tablesHolding(seller.store.id)).toEqual(['balances', 'stores']);
});

test('the number can start afresh, but the old handle goes to nobody', async () => {
  const seller = await server.newSeller({ handle: 'gone-for-good' });
  await seller.post(DELETION);
  await server.advance(2 * MINUTES);

  const again = await server.signIn(seller.phone);
  const account = await again.get('/api/account');
  expect(account.store).toBeNull();
  expect(account.seller.id).not.toBe(seller.store.sellerId);
  expect(await again.get('/api/handles/gone-for-good')).toEqual({
    available: false,
  });
});

test('an account with no store goes at once, with its uploads', async () => {
  const seller = await server.signIn();
  const photo = await upload(seller);
  await seller.post(DELETION);

  expect(await isErased(seller)).toBe(true);
  expect(await tablesHolding(seller.phone)).toEqual([]);
  await server.advance();
  expect(await statusOf(photo)).toBe(404);
});

test('when the bank refuses the last payout, only the means to pay it are kept, until it is paid', async () => {
  const seller = await server.newSeller({
    name: 'Timbuktu',
    accountNumber: '0888812345',
  });
  const { buyerToken } = await seller.shippedOrder(await seller.addItem());
  await anyone.post(`/api/purchases/${buyerToken}/confirm`);
  server.standIns.paystack.behaviour.transfers = 'failed';
  await seller.post(DELETION);
  await server.advance(2 * MINUTES);

  expect(await isErased(seller)).toBe(true);
  expect(await tablesHolding('Timbuktu')).toEqual([]);
  expect(await tablesHolding('0888812345', seller.phone)).toEqual([
    'sellers',
    'stores',
  ]);

  server.standIns.reset();
  await server.advance(1 * DAYS);
  expect(await tablesHolding('0888812345', seller.phone)).toEqual([]);
  expect(await auditBooks(server.ctx.db)).toEqual([]);
});
