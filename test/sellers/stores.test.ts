import { randomUUID } from 'node:crypto';
import { storeSchema } from '@rumfa/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { HOURS } from '../support/market';
import { startTestServer } from '../support/testServer';

// A Friday, 08:00 in Lagos.
const server = await startTestServer({ startAt: '2030-03-01T07:00:00Z' });
const { anyone } = server;
afterEach(() => server.standIns.reset());

const form = (fields = {}) => ({
  name: 'Test Stall',
  handle: `stall-${randomUUID().slice(0, 8)}`,
  category: 'food',
  city: 'Jos',
  bankCode: '058',
  accountNumber: '0123456789',
  ...fields,
});
const shopOf = seller => anyone.get(`/api/shops/${seller.store.handle}`);

describe('store setup', () => {
  test('with a valid bank account leads to no sales and an empty catalogue', async () => {
    const seller = await server.signIn();
    const banks = await seller.get('/api/banks');
    expect(banks.nextCursor).toBeNull();
    expect(banks.data).toContainEqual({
      code: '058',
      name: 'Guaranty Trust Bank',
    });
    const { accountName } = await seller.post('/api/banks/resolve', {
      bankCode: '058',
      accountNumber: '012 345 6789',
    });

    const store = await seller.post(
      '/api/store',
      form({ handle: ' First-Stall ' }),
    );

    expect(storeSchema.strict().parse(store)).toMatchObject({
      accountName,
      bankName: 'Guaranty Trust Bank',
      payoutRecipientCode: expect.stringMatching(/^RCP_/),
      url: `${server.url}/s/first-stall`,
    });
    expect((await seller.get('/api/home')).salesTodayKobo).toBe(0);
    expect((await seller.get('/api/items')).data).toEqual([]);
  });

  test.each([
    [{ accountNumber: '0001234567' }, 'accountNumber'],
    [{ accountNumber: '12345' }, 'accountNumber'],
    [{ bankCode: '902' }, 'bankCode'],
    [{ handle: 'my stall' }, 'handle'],
    [{ name: '  ' }, 'name'],
    [{ logoUrl: 'logo.png' }, 'logoUrl'],
    [{ accountName: 'TYPED BY HAND' }, undefined],
  ])('with %j saves nothing', async (fields, field) => {
    const seller = await server.signIn();
    const reply = await seller.send('POST', '/api/store', form(fields));

    expect([reply.status, reply.body.error.field]).toEqual([400, field]);
    expect((await seller.get('/api/account')).store).toBeNull();
  });

  test.each(['resolveAccount', 'createRecipient'] as const)(
    'saves nothing while %s is down, and works afterwards',
    async call => {
      const seller = await server.signIn();
      const wanted = form();
      server.standIns.paystack.faults.failNext(call, 'server_error', Infinity);
      expect((await seller.send('POST', '/api/store', wanted)).status).toBe(
        503,
      );
      expect((await seller.get('/api/account')).store).toBeNull();

      server.standIns.reset();
      expect((await seller.post('/api/store', wanted)).handle).toBe(
        wanted.handle,
      );
    },
  );

  test('sent twice makes one store, and a second store is refused', async () => {
    const seller = await server.signIn();
    const wanted = form();
    const [first, second] = await Promise.all(
      [1, 2].map(() => seller.post('/api/store', wanted)),
    );

    expect(second.id).toBe(first.id);
    expect((await seller.send('POST', '/api/store', form())).status).toBe(409);
  });
});

describe('a handle', () => {
  test('goes to one of six sellers who ask at once', async () => {
    const sellers = await Promise.all(
      Array.from({ length: 6 }, () => server.signIn()),
    );
    const replies = await Promise.all(
      sellers.map(seller =>
        seller.send('POST', '/api/store', form({ handle: 'wanted' })),
      ),
    );

    const refused = replies.filter(reply => reply.status !== 201);
    expect(
      refused.map(({ status, body }) => [status, body.error.field]),
    ).toEqual(Array(5).fill([409, 'handle']));
  });

  test('that was given up still leads to its store, and never to a stranger', async () => {
    const seller = await server.newSeller({ handle: 'on-the-poster' });
    const item = await seller.addItem();
    const stranger = await server.newSeller();
    await seller.patch('/api/store', { handle: 'renamed' });

    expect(await anyone.get('/api/shops/on-the-poster')).toMatchObject({
      id: seller.store.id,
      handle: 'renamed',
    });
    expect(
      (await anyone.get('/api/shops/on-the-poster/items')).data[0].id,
    ).toBe(item.id);
    expect(await stranger.get('/api/handles/on-the-poster')).toEqual({
      available: false,
    });
    expect(
      (await stranger.send('PATCH', '/api/store', { handle: 'on-the-poster' }))
        .status,
    ).toBe(409);

    expect(await seller.get('/api/handles/on-the-poster')).toEqual({
      available: true,
    });
    expect(
      (await seller.patch('/api/store', { handle: 'on-the-poster' })).handle,
    ).toBe('on-the-poster');
  });

  test('cannot be changed without end, since each one stays reserved', async () => {
    const seller = await server.newSeller();
    for (let n = 2; n <= 10; n++) {
      await seller.patch('/api/store', { handle: `kept-${n}` });
    }
    const reply = await seller.send('PATCH', '/api/store', {
      handle: 'kept-11',
    });
    expect(reply.body.error).toMatchObject({
      code: 'too_many_handles',
      field: 'handle',
    });
  });
});

describe('editing a store', () => {
  test('changes only what was sent, and null clears a field', async () => {
    const seller = await server.newSeller();
    const changes = {
      city: 'Ìbàdàn',
      assistantEnabled: false,
      deliveryAreas: [{ id: randomUUID(), name: 'Bodija', feeKobo: 700_00 }],
    };
    await seller.patch('/api/store', { ...changes, pickupAddress: 'Stall 4' });
    expect(await seller.patch('/api/store', {})).toEqual({
      ...seller.store,
      ...changes,
      pickupAddress: 'Stall 4',
    });

    await seller.patch('/api/store', { pickupAddress: null });
    expect(await seller.get('/api/store')).toEqual({
      ...seller.store,
      ...changes,
    });
  });

  test('a paused store can be browsed but takes no orders', async () => {
    const seller = await server.newSeller();
    const lines = [{ itemId: (await seller.addItem()).id, qty: 1 }];
    await seller.patch('/api/store', { paused: true });

    expect((await shopOf(seller)).closedNotice).toContain('paused');
    expect((await seller.tryOrder(lines)).status).toBe(409);
    await seller.patch('/api/store', { paused: false });
    expect((await seller.tryOrder(lines)).body.ref).toBeDefined();
  });

  test('a suspended store says so, and its owner cannot reopen it', async () => {
    const seller = await server.newSeller();
    await server.ctx.db
      .updateTable('stores')
      .set({ suspendedAt: server.clock.now() })
      .where('id', '=', seller.store.id)
      .execute();

    expect(
      (await seller.patch('/api/store', { paused: false })).suspended,
    ).toBe(true);
    expect((await shopOf(seller)).closedNotice).toContain('suspended');
  });

  test('outside its hours a store says when it opens, in Lagos time', async () => {
    const seller = await server.newSeller();
    async function noticeWith(weekday, opens, closes) {
      await seller.patch('/api/store', {
        openingHours: [{ weekday, opens, closes }],
      });
      return (await shopOf(seller)).closedNotice;
    }

    expect(await noticeWith(6, '10:30', '17:00')).toBe(
      'Closed now. Opens tomorrow at 10:30 am',
    );
    expect(await noticeWith(1, '13:00', '17:00')).toBe(
      'Closed now. Opens on Monday at 1:00 pm',
    );
    expect(await noticeWith(5, '05:00', '07:30')).toBe(
      'Closed now. Opens next Friday at 5:00 am',
    );
    expect(await noticeWith(5, '09:00', '17:00')).toBe(
      'Closed now. Opens today at 9:00 am',
    );
    await server.advance(1 * HOURS);
    expect((await shopOf(seller)).closedNotice).toBeNull();
  });
});

test('nothing a buyer can read holds bank details or the owner’s phone', async () => {
  const seller = await server.newSeller({ accountNumber: '0987654321' });
  const { handle, accountNumber, accountName, payoutRecipientCode, sellerId } =
    seller.store;
  const item = await seller.addItem();
  const { buyerToken } = await seller.paidOrder(item);

  for (const path of [
    `/api/shops/${handle}`,
    `/api/shops/${handle}/items`,
    `/api/purchases/${buyerToken}`,
    `/s/${handle}`,
    `/s/${handle}/i/${item.id}`,
    `/s/${handle}/feed.csv`,
    `/o/${buyerToken}`,
  ]) {
    const text = JSON.stringify(await anyone.get(path));
    for (const secret of [
      accountNumber,
      accountName,
      payoutRecipientCode,
      sellerId,
      seller.phone,
    ]) {
      expect(text, path).not.toContain(secret);
    }
  }
});
