import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { recordingSync } from './recordingSync';
import { callCounter, startChannelServer } from './support';

const {
  meta,
  ctx,
  advance,
  sync,
  newSeller,
  syncedProduct,
  copyItem,
  background,
  clock,
} = await startChannelServer();

const option = (name: string, priceKobo: number, stock: number) => ({
  id: randomUUID(),
  name,
  priceKobo,
  stock,
});

test('linking sends every product, and says why other items stay behind', async () => {
  const seller = await newSeller({ name: 'Kano Cloth' });
  const scarf = await seller.addProduct({ priceKobo: 5000_50 });
  const bare = await seller.addItem();
  const fitting = await seller.addProduct({ type: 'service', stock: null });

  await seller.link('meta');
  await sync();

  expect(seller.atMeta()).toEqual([
    {
      id: scarf.id,
      title: 'Silk Scarf',
      description: 'Silk Scarf',
      price: '5000.50 NGN',
      availability: 'in stock',
      quantity_to_sell_on_facebook: 4,
      condition: 'new',
      brand: 'Kano Cloth',
      link: `${seller.store.url}/i/${scarf.id}`,
      image_link: expect.stringMatching(/\.jpg$/),
      additional_image_link: [],
    },
  ]);
  expect((await seller.reread(bare)).syncNote).toMatch(/Add a photo/);
  expect((await seller.reread(fitting)).syncNote).toMatch(/not services/);
  expect((await seller.channels()).meta).toMatchObject({
    catalogName: expect.stringContaining('Kano Cloth'),
    items: { waiting: 0, synced: 1, failed: 0, skipped: 2 },
  });
});

test('an item counts as synced only once its batch has finished', async () => {
  const seller = await newSeller();
  const item = await seller.addProduct();
  meta.state.batchEnding = 'started';
  await seller.link('meta');
  await sync();
  expect(await seller.reread(item)).toMatchObject({
    syncState: 'waiting',
    metaSyncedAt: null,
  });

  meta.reset();
  await sync();

  expect(await seller.reread(item)).toEqual({
    ...item,
    syncState: 'synced',
    metaSyncedAt: expect.any(String),
  });
});

test('an edit made while a batch runs is not confirmed by that batch', async () => {
  meta.state.batchEnding = 'started';
  const { seller, item } = await syncedProduct();
  await seller.edit(item, { priceKobo: 700_00 });
  meta.reset();
  meta.faults.failNext('POST items_batch', 'rate_limit');

  await sync();
  expect((await seller.reread(item)).syncState).toBe('waiting');

  await advance(300);
  await sync();
  expect(seller.atMeta()[0].price).toBe('700.00 NGN');
});

test('a sale, hiding, showing and deleting each reach Meta', async () => {
  const { seller, item } = await syncedProduct({ stock: 1 });
  const other = await seller.addProduct();
  await seller.paidOrder(item);
  await sync();
  expect(seller.atMeta()).toMatchObject([
    { availability: 'out of stock' },
    { id: other.id },
  ]);

  await seller.edit(item, { active: false });
  await seller.delete(`/api/items/${other.id}`);
  await sync();
  expect(seller.atMeta()).toEqual([]);
  expect(await seller.reread(item)).toMatchObject({
    syncState: 'skipped',
    metaSyncedAt: null,
  });

  await seller.edit(item, { active: true });
  await sync();
  expect(seller.atMeta()).toMatchObject([{ id: item.id }]);
});

test('options go as variants, and those removed are deleted', async () => {
  const { seller, item } = await syncedProduct();
  const [small, large] = [option('S', 4000_00, 2), option('L', 4500_00, 0)];

  await seller.edit(item, { optionLabel: 'Size', options: [small, large] });
  await sync();
  expect(seller.atMeta()).toMatchObject([
    {
      item_group_id: item.id,
      size: 'S',
      price: '4000.00 NGN',
      quantity_to_sell_on_facebook: 2,
    },
    {
      item_group_id: item.id,
      size: 'L',
      price: '4500.00 NGN',
      availability: 'out of stock',
    },
  ]);

  const options = [{ id: large.id, name: '6:1, long', priceKobo: 4500_00 }];
  await seller.edit(item, { optionLabel: 'Cut', options });
  await sync();
  expect(seller.atMeta()).toMatchObject([
    {
      title: 'Silk Scarf (6:1, long)',
      additional_variant_attribute: 'Cut:6：1， long',
    },
  ]);
});

test('renaming the store sends every product again', async () => {
  const { seller } = await syncedProduct();
  await seller.patch('/api/store', { name: 'New Name', handle: 'new-name' });
  await sync();
  expect(seller.atMeta()).toMatchObject([
    { brand: 'New Name', link: expect.stringContaining('/s/new-name/') },
  ]);
});

test('a burst of edits is merged into one push', async ({ onTestFinished }) => {
  const { seller, item } = await syncedProduct();
  const pushes: any[][] = [];
  const gateway = ctx.gateways.channels.meta!;
  const { catalog } = gateway;
  const spy = vi
    .spyOn(gateway, 'catalog')
    .mockImplementation((...to) => recordingSync(pushes, catalog(...to)));
  onTestFinished(() => spy.mockRestore());

  for (let naira = 101; naira <= 112; naira++) {
    await seller.edit(item, { priceKobo: naira * 100 });
  }
  await sync();

  expect(pushes).toMatchObject([[{ id: item.id, price: '112.00 NGN' }]]);
});

test('600 items go in one batch, though several processes sweep at once', async () => {
  const seller = await newSeller();
  await copyItem(await seller.addProduct(), 599);
  const batches = callCounter(meta, 'POST items_batch');
  const polls = callCounter(meta, 'GET check_batch_request_status');

  await seller.link('meta');
  for (let round = 0; round < 4; round++) {
    await Promise.all([1, 2, 3].map(() => background.sweepAll()));
    clock.advance(5);
  }

  expect(seller.atMeta()).toHaveLength(600);
  expect((await seller.channels()).meta.items.synced).toBe(600);
  expect([batches(), polls()]).toEqual([1, 2]);
  expect(meta.catalogsOf(seller.account)).toHaveLength(1);
});

test('finds its own catalogue on a later page, and touches no other', async () => {
  const seller = await newSeller();
  const [, , business] = [1, 2, 3].map(() => meta.addBusiness(seller.account));
  const names = ['Shoes', 'Bags', `Old (Rumfa ${seller.store.id.slice(0, 8)})`];
  names.forEach(name => meta.addCatalog(business, name));
  await seller.addProduct();

  await seller.link('meta');
  await sync();

  expect(meta.catalogsOf(seller.account).map(one => one.products.size)).toEqual(
    [0, 0, 1],
  );
});

test('passes over a portfolio in which the seller is only an employee', async () => {
  const seller = await newSeller();
  meta.state.businesses.push({
    id: '77',
    account: seller.account,
    employee: true,
  });
  const businessId = meta.addBusiness(seller.account);

  await seller.link('meta');
  await sync();

  expect(meta.catalogsOf(seller.account)).toMatchObject([{ businessId }]);
});

test('waits for a business portfolio, and goes on when there is one', async () => {
  const seller = await newSeller();
  await seller.addProduct();
  await seller.link('meta', 'no_business');
  await sync();
  expect((await seller.channels()).meta).toMatchObject({
    link: 'linked',
    needsBusiness: true,
  });

  meta.addBusiness(seller.account);
  await seller.post('/api/channels/meta/retry');
  await sync();

  expect((await seller.channels()).meta).toMatchObject({
    needsBusiness: false,
    items: { synced: 1 },
  });
});

test('Meta ends up holding what is on sale, whatever edits and faults come', async () => {
  const sizes = [option('S', 100_00, 1), option('M', 200_00, 2)];
  const step = fc.record({
    changes: fc.oneof(
      fc.record({ active: fc.boolean() }),
      fc.record({ name: fc.constantFrom('Cap', 'Gown') }),
      fc.subarray(sizes, { minLength: 1 }).map(options => ({ options })),
    ),
    fault: fc.constantFrom(null, 'server_error', 'drop_after_acting'),
    seconds: fc.constantFrom(0, 2, 15, 300),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4 }), async steps => {
      const { seller, item } = await syncedProduct();
      for (const { changes, fault, seconds } of steps) {
        meta.faults.failNext('POST items_batch', fault!, fault ? 1 : 0);
        await seller.edit(
          item,
          'options' in changes
            ? {
                optionLabel: 'Size',
                options: changes.options.map(one => ({
                  ...one,
                  id: randomUUID(),
                })),
              }
            : changes,
        );
        await advance(seconds);
      }
      meta.reset();
      await advance(3600);
      await sync();
      await sync();

      const { active, name, options, syncState } = await seller.reread(item);
      const titles = options.length
        ? options.map((one: any) => `${name} (${one.name})`)
        : [name];
      expect(seller.atMeta().map(one => one.title)).toEqual(
        active ? titles : [],
      );
      expect(syncState).toBe(active ? 'synced' : 'skipped');
    }),
    { numRuns: 6 },
  );
});
