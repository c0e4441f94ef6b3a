import { randomUUID } from 'node:crypto';
import { syncCatalogue } from '../../src/shared/catalogue/sync';
import { sellerChat } from '../../src/shared/chat/address';
import { openSession, saveSession } from '../../src/shared/redux/sessionThunks';
import { draftChanged } from '../../src/shared/redux/slices/threads';
import { orderApi } from '../../src/shared/services/orderService';
import { account } from './support/account';
import { add } from './support/itemEdits';
import { memoryDevice } from './support/memoryDevice';
import { scriptedServer, silence } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

const NO_DATA_PAGE = '<h1>You have no data left</h1>';
const otherSeller = {
  seller: { ...account.seller, id: randomUUID() },
  store: null,
  token: 'other-token',
};

async function eventually(holds: () => unknown) {
  while (!holds()) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

describe("a carrier's page in place of the server's answer", () => {
  test('does not pass for a done order action', async () => {
    const { store } = await startRuntime(
      await scriptedServer({ '*': () => [200, NO_DATA_PAGE] }),
    );

    const { error } = await store.dispatch(
      orderApi.endpoints.actOnOrder.initiate({ ref: 'R1', action: 'protect' }),
    );

    expect(error).toMatchObject({ code: 'unreachable' });
    expect(store.getState().connection.online).toBe(false);
  });

  test('keeps a photo queued without sending it over and over', async () => {
    let uploads = 0;
    const { store, until } = await startRuntime(
      await scriptedServer({
        'POST /api/photos': () => [++uploads < 10 ? 200 : 502, NO_DATA_PAGE],
      }),
    );

    await store.dispatch(add({ photos: ['file:///front.jpg'] }));
    await until(state => !state.connection.online);

    expect(uploads).toBe(1);
    expect(store.getState().editQueue.queue.edits).toMatchObject([
      { changes: { photos: ['kept:front.jpg'] } },
    ]);
  });
});

test('an upload that outlives a closed app cannot overwrite edits made after reopening', async () => {
  let finishUpload: (() => void) | undefined;
  const server = await scriptedServer({
    'POST /api/photos': () =>
      new Promise(answer => {
        finishUpload = () => answer([201, { url: 'http://localhost/a.jpg' }]);
      }),
  });
  const closed = await startRuntime(server);
  await closed.store.dispatch(add({ photos: ['file:///front.jpg'] }));
  await eventually(() => finishUpload);
  const lateWork = closed.store.dispatch(syncCatalogue(AbortSignal.abort()));
  closed.stop();

  server.routes['*'] = silence;
  const reopened = await startRuntime(server, closed.device);
  await reopened.store.dispatch(add({ name: 'Gele' }));
  finishUpload!();
  await Promise.allSettled([lateWork]);
  reopened.stop();

  const { store, device } = await startRuntime(server, closed.device);
  expect(store.getState().editQueue.queue.edits).toMatchObject([
    { itemName: 'Wrapper' },
    { itemName: 'Gele' },
  ]);
  expect(device.files.discard).not.toHaveBeenCalled();
});

describe('after a launch that could not read the queue', () => {
  async function failedLaunch() {
    const server = await scriptedServer();
    const device = memoryDevice('seller-token');
    const earlier = await startRuntime(server, device);
    earlier.store.dispatch(
      draftChanged({ chat: sellerChat('chat'), draft: 'Last price 4k' }),
    );
    await eventually(() => [...device.stored].join().includes('Last price'));
    earlier.stop();

    const { getItem } = device.storage;
    device.storage.getItem = key =>
      key === `${account.seller.id}/editQueue`
        ? Promise.reject(new Error('Unreadable'))
        : getItem(key);
    return startRuntime(server, device);
  }

  test('the next seller to sign in sees nothing of the last', async () => {
    const { store, until } = await failedLaunch();
    await until(state => 'chat' in state.sellerThreads.unsent);

    await store.dispatch(openSession(otherSeller));

    expect(JSON.stringify(store.getState())).not.toContain('Last price');
  });

  test("a half-saved sign-in never pairs one seller's records with another's token", async () => {
    const { store, device } = await failedLaunch();
    device.keychain.write = () => Promise.reject(new Error('Locked'));

    await expect(store.dispatch(saveSession(otherSeller))).rejects.toThrow();

    expect(await device.keychain.read()).toBeNull();
  });
});
