import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../server/src/db/transaction';
import { lockItems, moveStock } from '../../server/src/features/catalogue';
import { startTestServer } from '../support/testServer';

const market = await startTestServer();

describe('a store as buyers browse it', async () => {
  const seller = await market.newSeller();
  const shop = `/api/shops/${seller.store.handle}/items`;
  const listed = [
    { name: 'Ẹ̀wà Àgọ̀yìn' },
    { name: 'Ɗanwake da Ƙuli' },
    { name: '100% Cotton T-shirt', description: 'A fair price' },
    { name: 'Code_7 Handbag' },
    { name: 'Party Pack', description: 'Jollof rice' },
    {
      name: 'Silk Scarf',
      options: [
        { id: randomUUID(), name: 'Indigo', priceKobo: 900_00, stock: 1 },
      ],
    },
  ];
  for (const fields of listed) {
    await seller.addItem(fields);
  }
  await seller.addItem({ name: 'Hidden Silk', active: false });
  await (await market.newSeller()).addItem({ name: 'Rival Silk' });

  test.each([
    ['ewa AGOYIN', ['Ẹ̀wà Àgọ̀yìn']],
    ['àgọ̀yìn ẹ̀wà'.normalize('NFD'), ['Ẹ̀wà Àgọ̀yìn']],
    ['kuli danwake', ['Ɗanwake da Ƙuli']],
    ['%', ['100% Cotton T-shirt']],
    ['_', ['Code_7 Handbag']],
    ['s_lk', []],
    ['s%f', []],
    ['\\', []],
    ['tshirt', ['100% Cotton T-shirt']],
    ['bag', ['Code_7 Handbag']],
    ['rice', ['Party Pack']],
    ['indigo scarf', ['Silk Scarf']],
    ['silk', ['Silk Scarf']],
  ])('searching for %s finds %j', async (typed, names) => {
    const { data } = await market.anyone.get(
      `${shop}?q=${encodeURIComponent(typed)}`,
    );

    expect(data.map(item => item.name)).toEqual(names);
  });

  test("the seller's own search includes hidden items", async () => {
    const { data } = await seller.get('/api/items?q=silk');

    expect(data.map(item => item.name)).toEqual(['Hidden Silk', 'Silk Scarf']);
  });

  test('pages give each item once, newest first', async () => {
    const first = await market.anyone.get(`${shop}?limit=4&q=`);
    const rest = await market.anyone.get(
      `${shop}?limit=4&cursor=${first.nextCursor}`,
    );

    expect([...first.data, ...rest.data]).toMatchObject(listed.toReversed());
    expect(rest.nextCursor).toBeNull();
  });

  test("an unknown store, or another store's item, is not found", async () => {
    const elsewhere = await (await market.newSeller()).addItem();

    expect(
      (await market.anyone.send('GET', '/api/shops/nobody/items')).status,
    ).toBe(404);
    expect(
      (await market.anyone.send('GET', `${shop}/${elsewhere.id}`)).status,
    ).toBe(404);
  });
});

describe("the changes that keep a phone's copy current", () => {
  const changes = (seller, query = '') =>
    seller.get(`/api/items/changes?${query}`);

  test('they hold only what was edited, sold or deleted since the mark', async () => {
    const seller = await market.newSeller();
    const [edited, sold, deleted] = await Promise.all(
      [1, 2, 3, 4].map(() => seller.addItem()),
    );
    const first = await changes(seller, 'limit=3');
    const rest = await changes(seller, `cursor=${first.nextCursor}`);
    expect([...first.data, ...rest.data]).toHaveLength(4);

    await seller.patch(`/api/items/${edited.id}`, { name: 'Gele' });
    await seller.paidOrder(sold);
    await seller.delete(`/api/items/${deleted.id}`);
    const next = await changes(seller, `since=${first.mark}`);

    expect(next.data.map(item => item.id).sort()).toEqual(
      [edited.id, sold.id].sort(),
    );
    expect(next.deletedIds).toEqual([deleted.id]);
    expect(await changes(seller, `since=${next.mark}`)).toEqual({
      data: [],
      deletedIds: [],
      nextCursor: null,
      mark: next.mark,
    });
  });

  test('a change that commits after a later one is not missed', async () => {
    const seller = await market.newSeller();
    const [slow, quick] = [
      await seller.addItem({ stock: 9 }),
      await seller.addItem(),
    ];

    const { mark } = await inTransaction(market.ctx, async tx => {
      const locked = await lockItems(tx, seller.store.id, [slow.id]);
      await moveStock(tx, seller.store.id, locked, [
        { itemId: slow.id, optionId: null, delta: -1 },
      ]);
      await seller.patch(`/api/items/${quick.id}`, { name: 'Gele' });
      return changes(seller);
    });

    expect((await changes(seller, `since=${mark}`)).data).toMatchObject([
      { id: slow.id, stock: 8 },
    ]);
  });

  test('a mark newer than a restored database brings everything again', async () => {
    const seller = await market.newSeller();
    const item = await seller.addItem();
    const { mark } = await changes(seller);

    expect(await changes(seller, `since=${Number(mark) + 1}`)).toMatchObject({
      data: [item],
      mark,
    });
  });
});

test('buyers who ask at the same moment each get their own answer', async () => {
  const sellers = [await market.newSeller(), await market.newSeller()];
  const [cap, bag] = [
    await sellers[0].addItem({ name: 'Cap' }),
    await sellers[1].addItem({ name: 'Bag' }),
  ];
  const [caps, bags] = sellers.map(
    ({ store }) => `/api/shops/${store.handle}/items`,
  );
  const expected: [string, number, object][] = [
    [caps, 200, { data: [{ name: 'Cap' }] }],
    ['/api/shops/no-such-store/items', 404, {}],
    [`${bags}?q=cap`, 200, { data: [] }],
    [`${bags}?q=bag`, 200, { data: [{ name: 'Bag' }] }],
    [`${caps}/${cap.id}`, 200, { name: 'Cap' }],
    [`${caps}/${bag.id}`, 404, {}],
    [`${bags}/${bag.id}`, 200, { name: 'Bag' }],
  ];
  await Promise.all(
    [...expected, ...expected, ...expected].map(async ([url, status, body]) => {
      const reply = await market.app.inject(url);
      expect([reply.statusCode, reply.json()]).toMatchObject([status, body]);
    }),
  );
});
