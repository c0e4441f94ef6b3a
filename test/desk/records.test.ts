import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openStall } from '../money/support';
import { DAYS, MINUTES } from '../support/market';
import { FIRST, confirm, disputedOrder, startDesk, textsOf } from './reviewing';

const server = await startDesk();
const { db } = server.ctx;
const desk = await server.reviewer();
const search = (what: string, q: string) =>
  desk.open(`/admin/${what}?${new URLSearchParams({ q })}`);
const found = page =>
  page.dom.querySelectorAll('.tile').map(tile => tile.querySelector('b').text);

const cloth = await openStall(
  server,
  {},
  { name: 'Ɗan Àdìrẹ’s Cloth', handle: 'indigo-pit' },
);
const sale = await cloth.paidOrder(cloth.item, {
  buyerPhone: '08031234567',
  buyerEmail: 'buyer@example.com',
});
const rival = await openStall(server, { stock: 40 }, { name: 'Cloth Corner' });
await rival.order(rival.item);

test('an order is found however its reference, buyer or store is written', async () => {
  for (const typed of [
    sale.ref,
    ` #${sale.ref.toLowerCase().replace('-', ' ')}.`,
    ...(await server.attemptsOf(sale)),
    '0803 123 4567',
    '+234 (0) 803-123-4567',
    '2348031234567',
    '8031234567',
    'Buyer@Example.com',
    'dan adires',
    "ÀDÌRẸ's clo",
    'indigo-pit',
    `${cloth.store.url}?from=whatsapp`,
    cloth.phone,
  ]) {
    expect(found(await search('orders', typed)), typed).toEqual([sale.ref]);
  }
});

test('a name that fits two stores asks which, and its orders come in pages', async () => {
  const newest = await Promise.all(
    Array.from({ length: 24 }, () => rival.order(rival.item)),
  );
  const asking = await search('orders', 'cloth');
  expect(found(asking)).toHaveLength(2);

  const first = await asking.follow('Cloth Corner');
  expect(found(first).sort()).toEqual(newest.map(({ ref }) => ref).sort());
  expect(found(await first.follow('Older'))).toHaveLength(1);
});

test('any text can be searched for', async () => {
  const unit = fc.oneof(
    fc.constantFrom(..."'\\:*&|!()%_ \0"),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async typed => {
      expect((await search('orders', typed)).status).toBe(200);
    }),
    { numRuns: 60 },
  );
  expect((await search('stores', '%')).text).toContain('No stores found');
});

test.each([
  'orders/R222-22222',
  'stores/nonsense',
  `decide/toString/${cloth.storeId}`,
  `decide/refundOrder/${cloth.storeId}`,
  'nowhere',
])('an address that names nothing is a 404 (%#)', async path => {
  const page = await desk.open(`/admin/${path}`);
  expect([page.status, page.text]).toEqual([
    404,
    expect.stringContaining('Back to the queue'),
  ]);
});

test('a suspended store takes no orders and is paid nothing until it is reinstated', async () => {
  const stall = await openStall(
    server,
    { protectDefault: false },
    { name: 'Quick Deals' },
  );
  await stall.shippedOrder(stall.item);
  const tryOrder = () => stall.tryOrder([{ itemId: stall.item.id, qty: 1 }]);
  const page = await (await search('stores', 'quick')).follow('Quick Deals');

  const suspended = await confirm(
    page,
    'Suspend store',
    'Suspend Quick Deals?',
    { reason: 'Fake waybills' },
  );
  await server.advance(30 * MINUTES);
  expect((await tryOrder()).body.error.code).toBe('store_closed');
  expect(await stall.transfers()).toEqual([]);
  expect(found(await desk.open('/admin/stores'))).toEqual(['Quick Deals']);
  const told = JSON.stringify(await server.outbox(stall.phone));
  expect(told).toContain('suspended your store');
  expect(told).toContain(`To appeal: ${server.url}/help`);
  expect(told).not.toContain('Fake waybills');

  await confirm(suspended, 'Reinstate store', 'Reinstate Quick Deals?');
  await server.advance(15 * MINUTES);
  expect((await tryOrder()).body.ref).toBeDefined();
  expect(await stall.transfers()).toMatchObject([{ amountKobo: 4800_00 }]);
  expect(JSON.stringify(await server.outbox(stall.phone))).toContain(
    'reinstated your store',
  );
});

test('deleting an account erases what reviewers wrote, even while paying it off', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  await confirm(
    await desk.order(order),
    'Release to seller',
    'Release ₦4,800.00 to Test Stall?',
    { reason: 'Test Buyer signed for it' },
  );
  await server.dev('behaviour', { transfers: 'failed' });
  await stall.post('/api/account/deletion');
  await server.advance(11 * MINUTES);
  await server.advance(MINUTES);

  await confirm(
    await desk.store(stall),
    'Pay by hand',
    'Take over the ₦4,800.00 payout to Deleted store?',
  );
  await confirm(
    await desk.open('/admin'),
    'Record payment',
    'Have you paid ₦4,800.00 to Deleted store?',
    {
      paid: '4800',
      reason: 'Sent to TEST ACCOUNT 6789',
    },
  );
  await server.advance(MINUTES);
  const kept = {
    reviewer: FIRST,
    amountKobo: 4800_00,
    reason: null,
    problem: null,
  };
  expect(
    await db
      .selectFrom('decisions')
      .selectAll()
      .where('storeId', '=', stall.storeId)
      .execute(),
  ).toMatchObject([kept, kept, kept]);
  for (const page of [await desk.order(order), await desk.store(stall)]) {
    expect(page.text).toContain('The reason was erased');
    expect(page.text).not.toMatch(/Test Buyer|Test Stall|TEST ACCOUNT/);
  }
});

test('each break that the daily audit finds leads to its order or store', async () => {
  await server.settle();
  expect((await desk.open('/admin/audit')).text).toContain('The books balance');

  async function skewBooks(kobo: number) {
    await sql`update orders set fee_kobo = fee_kobo + ${kobo} where ref = ${sale.ref}`.execute(
      db,
    );
    await sql`update balances set held = held + ${kobo} where store_id = ${cloth.storeId}`.execute(
      db,
    );
  }
  await skewBooks(1);
  await server.advance(DAYS);
  await skewBooks(-1);

  const audit = await (await server.reviewer()).landing.follow('See the audit');
  expect(audit.text).toContain('The fee kept is not the fee on the order');
  expect(textsOf(await audit.follow(sale.ref), 'h1')).toEqual([sale.ref]);
  expect(found(await audit.follow('Store indigo-pit'))).toEqual([
    cloth.store.name,
  ]);
});
