import { expect, test, vi } from 'vitest';
import { createMetaGateway } from '../../server/src/gateways/channels/meta';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { callCounter, startChannelServer } from './support';

const server = await startChannelServer();
const { meta, ctx, clock, advance, sync, newSeller, syncedProduct } = server;

function useGateway(
  settings: object,
  onTestFinished: (undo: () => void) => void,
) {
  const usual = ctx.gateways.channels;
  const gateway = createMetaGateway({ ...meta.settings, ...settings });
  ctx.gateways.channels = { ...usual, meta: gateway };
  onTestFinished(() => {
    ctx.gateways.channels = usual;
  });
  return gateway;
}

test('an outage shows as a failure, changes no data, and a retry clears it', async () => {
  const { seller, item } = await syncedProduct();
  meta.faults.failNext('any', 'server_error', Infinity);
  const edited = await seller.edit(item, { priceKobo: 6000_00 });
  await sync();
  expect(await seller.reread(item)).toEqual({
    ...edited,
    syncState: 'failed',
    syncNote: expect.stringContaining('not answering'),
  });
  expect((await seller.channels()).meta.failure).toMatch(/not answering/);

  meta.reset();
  const retried = await seller.post('/api/channels/meta/retry', {
    itemId: item.id,
  });
  await sync();

  expect(retried.meta).toMatchObject({ failure: null, items: { waiting: 1 } });
  expect((await seller.reread(item)).syncState).toBe('synced');
  expect(seller.atMeta()[0].price).toBe('6000.00 NGN');
});

test.each(['server_error', 'html', 'drop'] as const)(
  'recovers by itself from a passing fault: %s',
  async fault => {
    meta.faults.failNext('POST items_batch', fault);
    const { seller, item } = await syncedProduct();
    await advance(1 * MINUTES);
    await sync();
    expect((await seller.reread(item)).syncState).toBe('synced');
    expect((await seller.channels()).meta.failure).toBeNull();
  },
);

test('a failed status call lets no later batch overtake the one running', async () => {
  meta.state.batchEnding = 'started';
  const { seller, item } = await syncedProduct();
  const batches = callCounter(meta, 'POST items_batch');
  meta.faults.failNext('GET check_batch_request_status', 'server_error');
  await seller.edit(item, { priceKobo: 700_00 });
  await sync();
  await advance(2 * MINUTES);
  expect(batches()).toBe(0);

  meta.reset();
  await advance(1 * MINUTES);
  await sync();
  expect((await seller.reread(item)).syncState).toBe('synced');
  expect(seller.atMeta()[0].price).toBe('700.00 NGN');
});

test.each([
  ['refuse', 0],
  ['server_error', 1 * HOURS],
] as const)(
  'a batch whose status cannot be read is given up: %s',
  async (fault, wait) => {
    meta.faults.failNext('GET check_batch_request_status', fault, Infinity);
    const { seller } = await syncedProduct();
    await advance(wait);
    const batches = callCounter(meta, 'POST items_batch');
    await seller.post('/api/channels/meta/retry');
    await sync();
    expect(batches()).toBe(1);
  },
);

test('a refused batch waits for the seller to retry it', async () => {
  meta.faults.failNext('POST items_batch', 'refuse');
  const { seller, item } = await syncedProduct();
  await advance(2 * DAYS);
  expect((await seller.reread(item)).syncState).toBe('failed');

  await seller.post('/api/channels/meta/retry');
  await sync();
  expect((await seller.reread(item)).syncState).toBe('synced');
});

test('a 200 that holds item errors fails those items alone', async () => {
  meta.state.rejects = { atOnce: /Banned/, later: /Blurred/ };
  const seller = await newSeller();
  for (const name of ['Fine', 'Banned', 'Blurred', 'Blurred', 'Blurred']) {
    await seller.addProduct({ name });
  }
  await seller.link('meta');
  await sync();

  const { data } = await seller.get('/api/items');
  expect(
    data
      .map((item: any) => [
        item.name,
        Boolean(item.metaSyncedAt),
        item.syncNote,
      ])
      .sort(),
  ).toEqual([
    ['Banned', false, 'Meta says: The title is not allowed'],
    ['Blurred', false, 'Meta did not accept this item'],
    ['Blurred', false, 'Meta says: The image cannot be read'],
    ['Blurred', false, 'Meta says: The image cannot be read'],
    ['Fine', true, null],
  ]);
});

test('a reply with no handle gives the reason for each item', async () => {
  meta.state.rejects = { atOnce: /./ };
  const { seller, item } = await syncedProduct();
  expect((await seller.reread(item)).syncNote).toMatch(/title is not allowed/);
});

test.each(['error', 'started'] as const)(
  'a batch left at "%s" fails its items',
  async ending => {
    meta.state.batchEnding = ending;
    const { seller, item } = await syncedProduct();
    await advance(1 * HOURS);
    expect(await seller.reread(item)).toMatchObject({
      syncState: 'failed',
      metaSyncedAt: null,
    });
  },
);

test.each([
  ['never finishes', () => (meta.state.batchEnding = 'started')],
  [
    'cannot be sent',
    () => meta.faults.failNext('POST items_batch', 'server_error', Infinity),
  ],
])('a batch that %s fails no item that stays off Meta', async (_how, spoil) => {
  const seller = await newSeller();
  await seller.addProduct();
  await seller.addItem({ name: 'No photo' });
  await seller.addItem({ name: 'Fitting', type: 'service', stock: null });
  spoil();

  await seller.link('meta');
  await sync();
  await advance(1 * HOURS);

  expect((await seller.channels()).meta.items).toMatchObject({
    failed: 1,
    skipped: 2,
  });
});

test('waits as long as a throttle asks, even if the seller retries', async () => {
  meta.faults.failNext('POST items_batch', 'rate_limit');
  const batches = callCounter(meta, 'POST items_batch');
  const { seller, item } = await syncedProduct();

  await seller.post('/api/channels/meta/retry');
  await advance(4 * MINUTES);
  expect([batches(), (await seller.reread(item)).syncState]).toEqual([
    1,
    'waiting',
  ]);

  await advance(1 * MINUTES);
  await sync();
  expect([batches(), (await seller.reread(item)).syncState]).toEqual([
    2,
    'synced',
  ]);
});

test('a time-out after creating the catalogue makes no second one', async ({
  onTestFinished,
}) => {
  useGateway({ timeoutMs: 1000 }, onTestFinished);
  meta.faults.failNext('POST owned_product_catalogs', 'timeout_after_acting');
  const { seller } = await syncedProduct();
  expect((await seller.channels()).meta.failure).toMatch(/not answering/);

  await advance(1 * MINUTES);

  expect(meta.catalogsOf(seller.account).map(one => one.products.size)).toEqual(
    [1],
  );
});

test('a catalogue deleted at Meta is made and filled again on retry', async () => {
  const { seller } = await syncedProduct();
  meta.state.catalogs = [];
  await seller.addProduct();
  await sync();
  expect((await seller.channels()).meta.failure).toMatch(
    /turned the update down/,
  );

  await seller.post('/api/channels/meta/retry');
  await sync();
  expect(seller.atMeta()).toHaveLength(2);
});

test('Login for Business gives a link that does not expire', async ({
  onTestFinished,
}) => {
  useGateway({ loginConfigId: '42' }, onTestFinished);
  const { seller } = await syncedProduct();
  await advance(90 * DAYS);
  const { state } = await ctx.db
    .selectFrom('channelLinks')
    .select('state')
    .executeTakeFirstOrThrow();
  expect([state, seller.atMeta().length]).toEqual(['linked', 1]);
});

test('work left by a dead process resumes when its lease ends', async () => {
  const { seller, item } = await syncedProduct();
  await ctx.db
    .updateTable('channelLinks')
    .set({ leasedUntil: new Date(clock.now().getTime() + 5 * MINUTES * 1000) })
    .execute();
  await seller.edit(item, { name: 'Renamed' });

  await sync();
  expect(seller.atMeta()[0].title).toBe('Silk Scarf');
  await advance(5 * MINUTES);
  expect(seller.atMeta()[0].title).toBe('Renamed');
});

test('while Meta hangs, saves, payments, messages and unlinking go on', async ({
  onTestFinished,
}) => {
  let answer!: () => void;
  const hanging = new Promise<void>(resolve => (answer = resolve));
  onTestFinished(answer);
  const push = vi.fn(() =>
    hanging.then(() => ({ handle: null, rejections: {} })),
  );
  const stores = [];
  for (let count = 0; count < 5; count++) {
    stores.push(await syncedProduct());
  }
  useGateway({}, onTestFinished).catalog = () => ({ push });
  // All five must come due at once, or a sweep could take only some.
  await ctx.db
    .updateTable('channelLinks')
    .set({ pausedUntil: new Date(clock.now().getTime() + MINUTES * 1000) })
    .execute();
  await Promise.all(
    stores.map(one => one.seller.edit(one.item, { name: 'Sent' })),
  );
  await server.drain();
  clock.advance(MINUTES);
  await vi.waitFor(() => expect(push).toHaveBeenCalledTimes(5), 10_000);

  const [{ seller, item }] = stores;
  await seller.edit(item, { name: 'Saved' });
  const { ref } = await seller.paidOrder(item, {
    buyerPhone: '+2348091112222',
  });
  expect((await seller.get(`/api/orders/${ref}`)).status).toBe('paid');
  expect(await server.outbox('+2348091112222')).toHaveLength(1);
  await seller.delete('/api/channels/meta');

  answer();
  await sync();
  expect(await seller.reread(item)).toMatchObject({
    name: 'Saved',
    syncState: null,
  });
});
