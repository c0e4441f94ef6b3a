import { randomUUID } from 'node:crypto';
import { sellOne, typedIn } from '../../src/shared/catalogue';
import { openSession, signOut } from '../../src/shared/redux/sessionThunks';
import { add, change } from './support/itemEdits';
import { realMarket } from './support/realMarket';
import { sellerPhone, type SellerPhone } from './support/sellerPhone';

const market = realMarket();

async function withUnsentEdit() {
  const seller = await market.newSeller();
  const item = await seller.addItem();
  const phone = await sellerPhone(market, seller.token);
  phone.disconnect();
  await phone.dispatch(change(item, { name: 'Gele' }));
  await phone.sync();
  const keyOf = (name: string) => `${seller.store.sellerId}/${name}#0`;
  return { seller, item, phone, keyOf };
}

async function signInOn(phone: SellerPhone, { token, get }: any) {
  await phone.dispatch(openSession({ ...(await get('/api/account')), token }));
  await phone.sync();
}

test('an edit that the phone cannot store is refused, not shown and not sent', async () => {
  const { item, phone } = await withUnsentEdit();
  jest
    .spyOn(phone.device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(
    phone.dispatch(add({ photos: ['file:///front.jpg'] })),
  ).rejects.toMatchObject({ message: expect.stringMatching('could not save') });

  expect(phone.device.files.discard).toHaveBeenCalledWith('kept:front.jpg');
  await phone.reconnect();
  expect(phone.items()).toMatchObject([{ id: item.id, name: 'Gele' }]);
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['of another version', '{"version":0,"value":[]}'],
])('a cache that is %s costs no edits', async (_how, text) => {
  const { seller, item, phone, keyOf } = await withUnsentEdit();
  phone.device.stored.set(keyOf('catalogue'), text);
  await phone.restart();
  await phone.reconnect();
  expect((await seller.get(`/api/items/${item.id}`)).name).toBe('Gele');
  expect(phone.items()).toMatchObject([{ name: 'Gele' }]);
});

// Phones in the field hold this form. Add to it, but never change it.
test('a queue from the first release opens whole, even where rules have moved on', async () => {
  const { item, phone, keyOf } = await withUnsentEdit();
  const edit = (kind: string, itemId: string, changes = {}) => ({
    id: randomUUID(),
    kind,
    itemId,
    itemName: 'Kept',
    changes,
  });
  const braids = { name: 'Braids', type: 'service', priceKobo: 100 };
  const tooLong = 'Long '.repeat(40);
  const refused = edit('create', randomUUID(), { name: 'Cap' });
  const value = {
    edits: [
      edit('create', randomUUID(), { ...braids, name: tooLong }),
      edit('create', randomUUID(), braids),
      edit('change', item.id, { stock: 9, stockSeen: 4 }),
      edit('delete', item.id),
    ],
    refusals: [
      {
        itemId: refused.itemId,
        itemName: 'Cap',
        message: 'No',
        edits: [refused],
      },
    ],
    answers: [{ itemId: item.id, item: { of: 'an older shape' } }],
  };
  phone.device.stored.set(
    keyOf('editQueue'),
    JSON.stringify({ version: 1, value }),
  );
  await phone.restart();
  expect(phone.queue()).toEqual({ ...value, answers: [] });

  await phone.reconnect();
  expect(phone.items()).toMatchObject([braids]);
  const typed = phone.queue().refusals.map(refusal => typedIn(refusal).name);
  expect(typed).toEqual(['Cap', tooLong]);
});

test('a sent edit still shows after a restart, before changes could be fetched', async () => {
  const { item, phone } = await withUnsentEdit();
  await phone.dispatch(sellOne(item));
  phone.network.faultFor = route =>
    route.startsWith('GET') ? 'offline' : undefined;
  await phone.sync();
  await phone.restart();
  expect(phone.queue().edits).toEqual([]);
  expect(phone.items()).toMatchObject([{ name: 'Gele', stock: 3 }]);
});

test('600 long items are cached in values under 500 kB, apart from the queue', async () => {
  const { seller, phone, keyOf } = await withUnsentEdit();
  const names = Array.from({ length: 600 }, (_, at) => `Cloth ${at}`);
  const rows = names.map(name => `${name},1800,5,${'ẹ'.repeat(1000)}`);
  await seller.post(
    '/api/items/import',
    Buffer.from(['Name,Price,Stock,Description', ...rows].join('\n')),
    { 'content-type': 'text/csv' },
  );
  await phone.reconnect();
  phone.disconnect();
  await phone.dispatch(add({ name: 'Unsent' }));
  await phone.restart();

  const stored = [...phone.device.stored];
  const sizes = stored.map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(stored.filter(([, text]) => text.includes('Unsent'))).toEqual([
    [keyOf('editQueue'), expect.not.stringContaining('Cloth')],
  ]);
  expect(phone.items().map(({ name }) => name)).toEqual([
    'Unsent',
    ...names,
    'Gele',
  ]);
});

test('signing out clears the queue, its photos and the cache', async () => {
  const { seller, phone } = await withUnsentEdit();
  await phone.dispatch(add({ photos: ['file:///front.jpg'] }));
  await phone.dispatch(signOut);
  expect(phone.device.files.discard).toHaveBeenCalledWith('kept:front.jpg');
  expect([...phone.device.stored.keys()].join()).not.toContain(
    seller.store.sellerId,
  );
  expect(phone.items()).toEqual([]);
});

test('an expired sign-in keeps the queue for that seller only', async () => {
  const { seller, item, phone } = await withUnsentEdit();
  await phone.dispatch(add());
  await seller.post('/auth/sign-out', {});
  await phone.reconnect();
  expect(phone.state().session.expired).toBe(true);

  const other = await market.newSeller();
  await signInOn(phone, other);
  expect(phone.items()).toEqual([]);
  expect((await other.get('/api/items')).data).toEqual([]);
  await phone.dispatch(signOut);

  await market.advance(120);
  const returned = await market.signIn(seller.phone);
  await signInOn(phone, returned);
  expect((await returned.get('/api/items')).data).toMatchObject([
    { name: 'Wrapper' },
    { id: item.id, name: 'Gele' },
  ]);
});
