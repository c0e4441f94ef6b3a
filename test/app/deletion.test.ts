import { z } from 'zod';
import { account } from './support/account';
import { refusal, scriptedServer } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

test('once a deleted account is erased, its records leave the phone too', async () => {
  const note = { name: 'note', version: 1, schema: z.string() };
  const store = {
    ...account.store,
    deletionRequestedAt: '2027-01-04T09:00:00.000Z',
  };
  const { http, records } = await startRuntime(
    await scriptedServer({
      'GET /api/account': () => [200, { ...account, store }],
      'GET /api/home': () => refusal(401, 'Sign in to continue'),
    }),
  );
  await records.write(account.seller.id, note, 'a buyer’s address');

  await expect(http.get('/api/home')).rejects.toMatchObject({ status: 401 });

  expect(await records.read(account.seller.id, note)).toBeNull();
});
