import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const market = await startTestServer();
const seller = await market.newSeller();

const path = item => `/api/items/${item.id}`;
const shopPath = item => `/api/shops/${seller.store.handle}/items/${item.id}`;
const tryPatch = (item, changes) => seller.send('PATCH', path(item), changes);
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

const small = { id: randomUUID(), name: 'S', priceKobo: 4000_00 };
const large = { id: randomUUID(), name: 'L', priceKobo: 4500_00 };
const addDress = () =>
  seller.addItem({
    name: 'Dress',
    optionLabel: 'Size',
    options: [
      { ...small, stock: 5 },
      { ...large, stock: 6 },
    ],
  });

test('the item costs as its cheapest and holds their sum', async () => {
  const dress = await addDress();
  expect(dress).toMatchObject({ priceKobo: 4000_00, stock: 11 });

  const huge = { id: randomUUID(), name: 'XL', priceKobo: 5000_00, stock: 1 };
  await seller.patch(path(dress), { options: [huge, large] });

  expect(await market.anyone.get(shopPath(dress))).toMatchObject({
    priceKobo: 4500_00,
    stock: 7,
    options: [huge, { ...large, stock: 6 }],
  });
});

test("an edit never undoes an option's sale", async () => {
  const dress = await addDress();
  const placed = await seller.tryOrder([
    { itemId: dress.id, optionId: large.id, qty: 2 },
  ]);
  await market.pay(placed.body.ref);

  const stale = await tryPatch(dress, {
    options: [small, { ...large, stock: 8, stockSeen: 6 }],
  });
  const renamed = await seller.patch(path(dress), {
    options: [small, { ...large, name: 'Large' }],
  });

  expect(stale).toMatchObject({
    status: 409,
    body: { error: { field: 'options.1.stock' } },
  });
  expect(renamed).toMatchObject({
    stock: 9,
    options: [{ stock: 5 }, { name: 'Large', stock: 4 }],
  });
});

test('sales at the stall at the same moment are all counted', async () => {
  const dress = await addDress();

  await times(8, (_, turn) =>
    seller.patch(path(dress), {
      stockDelta: -1,
      optionId: [small, large][turn % 2].id,
    }),
  );

  expect(await seller.get(path(dress))).toMatchObject({
    stock: 3,
    options: [{ stock: 1 }, { stock: 2 }],
  });
});

test.each([
  { priceKobo: 100 },
  { stock: 2, stockSeen: 11 },
  { stockDelta: -1 },
])('%o is refused, as it names no option', async changes => {
  expect((await tryPatch(await addDress(), changes)).status).toBe(409);
});

test('removing them all leaves a plain product', async () => {
  const plain = await seller.patch(path(await addDress()), {
    options: [],
    stock: 2,
    stockSeen: 11,
  });

  expect(plain).toMatchObject({ options: [], optionLabel: null, stock: 2 });
});

test('a percentage moves each chosen price once, rounding half up', async () => {
  const [dress, odd, other] = [
    await addDress(),
    await seller.addItem({ priceKobo: 333_40 }),
    await seller.addItem(),
  ];
  const change = {
    editId: randomUUID(),
    itemIds: [dress.id, odd.id, odd.id],
    percent: 2.5,
  };

  const results = await times(4, () =>
    seller.post('/api/items/reprice', change),
  );

  expect(results).toEqual(Array(4).fill({ changed: 2 }));
  expect(await seller.get(path(dress))).toMatchObject({
    priceKobo: 4100_00,
    options: [{ priceKobo: 4100_00 }, { priceKobo: 4612_50 }],
  });
  expect((await seller.get(path(odd))).priceKobo).toBe(341_74);
  expect(await seller.get(path(other))).toEqual(other);
});

test('a percentage that takes one price too high changes none', async () => {
  const [dress, house] = [
    await addDress(),
    await seller.addItem({ name: 'House', priceKobo: 90_000_000_00 }),
  ];

  const reply = await seller.send('POST', '/api/items/reprice', {
    editId: randomUUID(),
    itemIds: [dress.id, house.id],
    percent: 50,
  });

  expect(reply.body.error.message).toContain('House would cost more');
  expect(await seller.get(path(dress))).toEqual(dress);
});
