import { expect, test } from 'vitest';
import { inTransaction } from '../../server/src/db/transaction';
import { setStanding } from '../../server/src/features/desk/suspension';
import { HOURS, MINUTES } from '../support/market';
import { shopDetails } from './samples';
import { startChannelServer } from './support';

const { ctx, meta, anyone, advance, sync, newSeller } =
  await startChannelServer();

const DELETION = '/api/account/deletion';

async function listedEverywhere() {
  const seller = await newSeller();
  const product = await seller.addProduct();
  await seller.addItem({ name: 'Fitting', type: 'service', stock: null });
  await seller.link('meta');
  await seller.link('google');
  await seller.googleStep('profile', shopDetails);
  await sync();
  return {
    ...seller,
    product,
    async listed() {
      await sync();
      const feed = await anyone.get(`${seller.store.url}/feed.csv`);
      return {
        meta: seller.atMeta().length,
        feed: feed.trim().split('\n').length - 1,
        google: seller.atGoogle()[0].fields.serviceItems?.length ?? 0,
      };
    },
    async isErased() {
      const store = await ctx.db
        .selectFrom('stores')
        .select('erasedAt')
        .where('id', '=', seller.store.id)
        .executeTakeFirstOrThrow();
      return store.erasedAt !== null;
    },
  };
}

const NOWHERE = { meta: 0, feed: 0, google: 0 };
const EVERYWHERE = { meta: 1, feed: 1, google: 1 };

test('a suspended store’s items leave every channel until it is reinstated', async () => {
  const seller = await listedEverywhere();
  const { id } = seller.store;

  await inTransaction(ctx, tx => setStanding(tx, id, 'suspended'));
  expect(await seller.listed()).toEqual(NOWHERE);
  expect((await seller.reread(seller.product)).syncNote).toMatch(/suspended/);

  await inTransaction(ctx, tx => setStanding(tx, id, 'reinstated'));
  expect(await seller.listed()).toEqual(EVERYWHERE);
});

test('a closing store’s items leave every channel until that is undone', async () => {
  const seller = await listedEverywhere();
  await seller.post(DELETION);
  expect(await seller.listed()).toEqual(NOWHERE);
  await seller.delete(DELETION);
  expect(await seller.listed()).toEqual(EVERYWHERE);
});

test('erasing a store waits for a throttled Meta to take its products down', async () => {
  const seller = await listedEverywhere();
  meta.faults.failNext('POST items_batch', 'rate_limit');
  await seller.post(DELETION);
  await sync();
  await advance(2 * MINUTES);
  await advance(4 * MINUTES);
  await sync();

  expect(await seller.listed()).toEqual(NOWHERE);
  expect(await seller.isErased()).toBe(true);
});

test('a dead channel holds up an erasure for no more than an hour', async () => {
  const seller = await listedEverywhere();
  meta.faults.failNext('any', 'server_error', Infinity);
  await seller.post(DELETION);
  await sync();
  await advance(1 * HOURS);
  expect(await seller.isErased()).toBe(true);
});
