import { selectStore } from '../../src/shared/redux/slices/session';
import { orderApi } from '../../src/shared/services/orderService';
import { scriptedServer } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

const at = (minute: number) => new Date(minute * 60_000).toISOString();
const order = (placed: number, status: string, changed = placed) => ({
  ref: `R${placed}`,
  status,
  createdAt: at(placed),
  updatedAt: at(changed),
});

/** Gives a function that has the server answer a list, and says what the phone then knows. */
async function startPhone() {
  const server = await scriptedServer({});
  const { store, until } = await startRuntime(server);
  await until(state => selectStore(state) !== null);
  return async (
    filter: object,
    data: object[],
    nextCursor: string | null = null,
  ) => {
    server.routes['GET /api/orders'] = () => [200, { data, nextCursor }];
    await store.dispatch(
      orderApi.endpoints.orders.initiate(filter, { forceRefetch: true }),
    );
    return store
      .getState()
      .knownOrders.map(({ ref, status }) => `${ref} ${status}`);
  };
}

// Redux tells its subscribers on the next frame.
afterEach(() => new Promise(requestAnimationFrame));

test('a late reply does not take an order back to an earlier state', async () => {
  const list = await startPhone();
  await list({}, [order(1, 'shipped', 9)]);
  expect(await list({ status: 'paid' }, [order(1, 'paid', 5)])).toEqual([
    'R1 shipped',
  ]);
});

test('an order missing from its place in a tab is forgotten, but not one on a later page or outside a search', async () => {
  const list = await startPhone();
  const paid = [4, 3, 2, 1].map(placed => order(placed, 'paid'));
  await list({}, paid);
  expect(await list({ status: 'paid', q: 'nobody' }, [])).toHaveLength(4);
  expect(await list({ status: 'paid' }, [paid[0], paid[2]], '2')).toEqual([
    'R4 paid',
    'R2 paid',
    'R1 paid',
  ]);
});

test('an old order that is still open outlasts newer finished ones', async () => {
  const list = await startPhone();
  const finished = Array.from({ length: 200 }, (_, index) =>
    order(300 - index, 'completed'),
  );
  const known = await list({}, [...finished, order(1, 'disputed')]);
  expect(known).toHaveLength(150);
  expect([known[0], known.at(-1)]).toEqual(['R300 completed', 'R1 disputed']);
});
