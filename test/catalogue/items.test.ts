import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { upload } from '../sellers/pictures';
import { startTestServer } from '../support/testServer';

const market = await startTestServer();
const seller = await market.newSeller();
const rival = await market.newSeller();

const path = item => `/api/items/${item.id}`;
const shopPath = item => `/api/shops/${seller.store.handle}/items/${item.id}`;
const tryPatch = (item, changes) => seller.send('PATCH', path(item), changes);
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

describe('listing an item', () => {
  test('a new product shows in the catalogue and to buyers', async () => {
    const owner = await market.newSeller();
    expect(await owner.get('/api/items')).toEqual({
      data: [],
      nextCursor: null,
    });

    const item = await owner.addItem({ priceKobo: 5000_00, stock: 4 });

    expect(item).toMatchObject({
      protectDefault: true,
      active: true,
      syncState: null,
    });
    expect((await owner.get('/api/items')).data).toEqual([item]);
    const shop = await market.anyone.get(
      `/api/shops/${owner.store.handle}/items`,
    );
    expect(shop.data).toMatchObject([
      { id: item.id, priceKobo: 5000_00, stock: 4 },
    ]);
  });

  test('a repeated create undoes neither an edit nor a deletion', async () => {
    const owner = await market.newSeller();
    const id = randomUUID();
    await times(5, () => owner.addItem({ id }));
    await owner.patch(path({ id }), { priceKobo: 5500_00 });

    expect((await owner.addItem({ id })).priceKobo).toBe(5500_00);
    expect((await owner.get('/api/items')).data).toMatchObject([
      { priceKobo: 5500_00 },
    ]);

    await owner.delete(path({ id }));
    await owner.addItem({ id });
    expect((await owner.get('/api/items')).data).toEqual([]);
  });

  test("another store's item can be neither seen nor touched", async () => {
    const item = await seller.addItem({ name: 'Secret Lace' });
    const replies = await Promise.all([
      rival.send('POST', '/api/items', {
        id: item.id,
        name: 'Mine',
        type: 'service',
        priceKobo: 1,
      }),
      rival.send('GET', path(item)),
      rival.send('PATCH', path(item), { name: 'Mine', editId: randomUUID() }),
      rival.send('DELETE', path(item)),
      rival.send('POST', '/api/items/reprice', {
        editId: randomUUID(),
        itemIds: [item.id],
        percent: 5,
      }),
    ]);

    expect(replies.map(reply => reply.status)).toEqual(Array(5).fill(404));
    expect(JSON.stringify(replies)).not.toContain('Secret');
    expect(await seller.get(path(item))).toEqual(item);
  });

  test("photos keep their order, and must be the seller's own", async () => {
    const photos = [await upload(seller), await upload(seller)];
    const item = await seller.addItem({ photos });

    expect((await seller.patch(path(item), { name: 'Gele' })).photos).toEqual(
      photos,
    );
    const reordered = await seller.patch(path(item), {
      photos: photos.toReversed(),
    });
    expect(reordered.photos).toEqual(photos.toReversed());
    const stolen = await tryPatch(item, { photos: [await upload(rival)] });
    expect(stolen).toMatchObject({
      status: 400,
      body: { error: { field: 'photos' } },
    });
  });

  test('a service has no stock, and needs a count to become a product', async () => {
    const item = await seller.addItem({ type: 'service', stock: 9 });
    expect(item.stock).toBeNull();
    expect((await tryPatch(item, { stockDelta: 1 })).status).toBe(400);
    expect((await tryPatch(item, { type: 'product' })).body.error.field).toBe(
      'stock',
    );

    expect(
      (await seller.patch(path(item), { type: 'product', stock: 7 })).stock,
    ).toBe(7);
    expect(
      (await seller.patch(path(item), { type: 'service' })).stock,
    ).toBeNull();
    expect((await seller.get('/api/items?stocked=false')).data).toMatchObject([
      { id: item.id },
    ]);
  });
});

describe('editing an item', () => {
  test('a price edited offline keeps the sales made meanwhile', async () => {
    const item = await seller.addItem({ stock: 5 });
    await seller.paidOrder(item, { qty: 2 });

    await seller.patch(path(item), {
      priceKobo: 6000_00,
      editId: randomUUID(),
    });

    expect(await market.anyone.get(shopPath(item))).toMatchObject({
      priceKobo: 6000_00,
      stock: 3,
    });
  });

  test('a count is saved only over the count that the seller saw', async () => {
    const item = await seller.addItem({ stock: 5 });

    const stale = await tryPatch(item, { name: 'New', stock: 9, stockSeen: 6 });
    expect(stale.status).toBe(409);
    expect(stale.body.error.message).toContain('now has 5 in stock');
    expect((await tryPatch(item, { stock: 9 })).status).toBe(400);
    expect(await seller.get(path(item))).toEqual(item);

    const replies = await times(6, () =>
      tryPatch(item, { stock: 9, stockSeen: 5 }),
    );
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });

  test('changes to the count add up and stop at nothing left', async () => {
    const item = await seller.addItem({ stock: 5 });

    const replies = await times(8, () => tryPatch(item, { stockDelta: -1 }));

    expect(replies.filter(reply => reply.status === 409)).toHaveLength(3);
    expect((await seller.get(path(item))).stock).toBe(0);
  });

  test('a repeated edit happens once and gives its first result', async () => {
    const item = await seller.addItem({ stock: 9 });
    const edit = { stockDelta: -1, editId: randomUUID() };

    const results = await times(6, () => seller.patch(path(item), edit));
    await seller.patch(path(item), { stockDelta: -2 });

    expect(results[0].stock).toBe(8);
    expect([...results, await seller.patch(path(item), edit)]).toEqual(
      Array(7).fill(results[0]),
    );
    expect((await seller.get(path(item))).stock).toBe(6);
  });

  test('the seller is alerted on falling to 3 and on selling out', async () => {
    const owner = await market.newSeller();
    const item = await owner.addItem({ stock: 5 });
    const alerts = async () =>
      (await owner.get('/api/alerts')).data
        .filter(alert => alert.kind === 'low_stock')
        .map(alert => alert.body);

    await owner.paidOrder(item);
    expect(await alerts()).toEqual([]);
    await owner.paidOrder(item);
    await owner.paidOrder(item);
    expect(await alerts()).toEqual(['Silk Scarf: only 3 left']);
    await owner.patch(path(item), { stockDelta: -2 });
    expect((await alerts())[0]).toBe('Silk Scarf: none left');
  });
});

test('deleting hides an item while it has open orders, and can be repeated', async () => {
  const item = await seller.addItem();
  const { ref } = await seller.order(item);

  expect((await seller.delete(path(item))).hidden.active).toBe(false);
  expect((await seller.get(path(item))).active).toBe(false);
  expect((await market.anyone.send('GET', shopPath(item))).status).toBe(404);

  await seller.post(`/api/orders/${ref}/cancel`);
  expect(await times(2, () => seller.delete(path(item)))).toEqual(
    Array(2).fill({ hidden: null }),
  );
  expect((await seller.send('GET', path(item))).status).toBe(404);
  expect((await tryPatch(item, { active: true })).status).toBe(404);
});
