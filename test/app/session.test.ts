import { z } from 'zod';
import { openSession, signOut } from '../../src/shared/redux/sessionThunks';
import { selectStage } from '../../src/shared/redux/slices/session';
import { accountApi } from '../../src/shared/services/accountService';
import { bearer } from '../../src/shared/services/http';
import { account } from './support/account';
import { refusal, scriptedServer, silence } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

const note = { name: 'note', version: 1, schema: z.string() };
const sellerId = account.seller.id;
const expired = () => refusal(401, 'Sign in to continue');

test("a 401 ends the session but keeps the seller's stored data", async () => {
  const { device, http, records, store } = await startRuntime(
    await scriptedServer({ 'GET /api/home': expired }),
  );
  await records.write(sellerId, note, 'unsent');

  await expect(http.get('/api/home')).rejects.toMatchObject({ status: 401 });

  expect(selectStage(store.getState())).toBe('signedOut');
  expect(await device.keychain.read()).toBeNull();
  expect(await records.read(sellerId, note)).toBe('unsent');
});

test('a 401 for an earlier token leaves this session alone', async () => {
  const { http, store } = await startRuntime(
    await scriptedServer({ 'GET /api/home': expired }),
  );

  await expect(
    http.get('/api/home', { headers: bearer('earlier') }),
  ).rejects.toMatchObject({ status: 401 });

  expect(selectStage(store.getState())).toBe('selling');
});

test('signing out leaves nothing of the seller on the phone', async () => {
  const { device, records, store } = await startRuntime(await scriptedServer());
  await records.write(sellerId, note, 'unsent');

  await store.dispatch(signOut);

  expect(await device.keychain.read()).toBeNull();
  expect(JSON.stringify([...device.stored])).not.toContain(sellerId);
});

test("the next seller sees none of the last one's answers", async () => {
  const { store } = await startRuntime(await scriptedServer());
  await store.dispatch(accountApi.endpoints.account.initiate()).unwrap();
  await store.dispatch(signOut);

  const seller = { ...account.seller, id: 'next' };
  await store.dispatch(openSession({ token: 'next', seller, store: null }));

  expect(JSON.stringify(store.getState())).not.toContain(sellerId);
});

test('a time-out means offline whatever the phone claims, until a probe is answered', async () => {
  const { device, http, store, until } = await startRuntime(
    await scriptedServer({ 'GET /api/home': silence }),
  );
  device.setConnected(true);

  await expect(http.get('/api/home', { timeout: 200 })).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(store.getState().connection.online).toBe(false);
  await until(state => state.connection.online);
  expect(selectStage(store.getState())).toBe('selling');
});
