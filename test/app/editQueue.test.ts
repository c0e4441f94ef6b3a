import { randomUUID } from 'node:crypto';
import {
  deleteItem,
  sellOne,
  typedIn,
  undoSale,
} from '../../src/shared/catalogue';
import { add, change } from './support/itemEdits';
import { realMarket } from './support/realMarket';
import { sellerPhone } from './support/sellerPhone';

const market = realMarket();
const FOREIGN_PHOTO = 'http://localhost/not-ours.jpg';

async function offlineWith(fields = {}) {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 5, ...fields });
  const phone = await sellerPhone(market, seller.token);
  phone.disconnect();
  await phone.sync();
  const onServer = async () => (await seller.get('/api/items')).data;
  return { seller, item, phone, onServer };
}

test('a price edited offline is all that is sent, so sales meanwhile stand', async () => {
  const { seller, item, phone, onServer } = await offlineWith();
  await phone.dispatch(change(item, { priceKobo: 6000_00 }));
  await seller.paidOrder(item, { qty: 2 });
  await phone.reconnect();

  expect(phone.network.writes.map(({ body }) => body)).toEqual([
    { priceKobo: 6000_00, editId: expect.any(String) },
  ]);
  expect(await onServer()).toMatchObject([{ priceKobo: 6000_00, stock: 3 }]);
  expect(phone.items()).toEqual(await onServer());
});

test('a kill in the middle of a replay leaves one item, at its last price', async () => {
  const { phone, onServer } = await offlineWith();
  await phone.dispatch(add({ priceKobo: 5000_00 }));
  await phone.dispatch(change(phone.items()[0], { priceKobo: 5500_00 }));
  phone.network.faultFor = route =>
    route === 'POST /api/items' ? 'killedAwaitingReply' : undefined;
  await phone.sync();
  expect(phone.isAlive()).toBe(false);

  phone.disconnect();
  await phone.restart();
  expect(phone.queue().edits).toHaveLength(2);
  await phone.reconnect();
  expect(await onServer()).toMatchObject([
    { name: 'Wrapper', priceKobo: 5500_00 },
    { name: 'Silk Scarf' },
  ]);
});

test('a second count cannot undo a sale by matching the stock by chance', async () => {
  const { seller, item, phone, onServer } = await offlineWith();
  await phone.dispatch(change(item, { stock: 3, name: 'Red Scarf' }));
  await phone.dispatch(change(phone.items()[0], { stock: 10 }));
  await phone.dispatch(change(phone.items()[0], { priceKobo: 7000_00 }));
  await seller.paidOrder(item, { qty: 2 });
  await phone.reconnect();

  expect(await onServer()).toMatchObject([{ stock: 3, priceKobo: 7000_00 }]);
  const { edits, refusals } = phone.queue();
  expect(edits).toEqual([]);
  expect(refusals[0].message).toMatch('now has 3 in stock');

  const [now] = phone.items();
  await phone.dispatch(change(now, typedIn(refusals[0], now), refusals[0]));
  await phone.sync();
  expect(phone.queue().refusals).toEqual([]);
  expect(await onServer()).toMatchObject([
    { name: 'Red Scarf', stock: 10, priceKobo: 7000_00 },
  ]);
});

test('counting one option leaves the sales of another alone', async () => {
  const [small, large] = ['Small', 'Large'].map(name => ({
    id: randomUUID(),
    name,
    priceKobo: 5000_00,
    stock: 5,
  }));
  const { seller, item, phone } = await offlineWith({
    options: [small, large],
  });
  await phone.dispatch(
    change(item, { options: [{ ...small, stock: 9 }, large] }),
  );
  await seller.paidOrder(item, {
    lines: [{ itemId: item.id, optionId: large.id, qty: 2 }],
  });
  await phone.reconnect();
  expect(phone.queue().edits).toEqual([]);
  expect(phone.items()[0].options).toMatchObject([{ stock: 9 }, { stock: 3 }]);
});

test('edits behind a refused create are kept with it, and other items go on', async () => {
  const { item, phone, onServer } = await offlineWith();
  await phone.dispatch(add({ photos: [FOREIGN_PHOTO] }));
  await phone.dispatch(change(phone.items()[0], { priceKobo: 5500_00 }));
  await phone.dispatch(sellOne(phone.items()[0]));
  await phone.dispatch(sellOne(item));
  await phone.reconnect();
  await phone.restart();

  expect(await onServer()).toMatchObject([{ stock: 4 }]);
  const [refusal] = phone.queue().refusals;
  await phone.dispatch(add({ ...typedIn(refusal), photos: [] }, refusal));
  await phone.sync();
  expect(phone.queue().refusals).toEqual([]);
  expect(await onServer()).toMatchObject([
    { name: 'Wrapper', priceKobo: 5500_00, stock: 3 },
    { stock: 4 },
  ]);
});

test('a refused create that was then deleted leaves nothing to fix', async () => {
  const { phone } = await offlineWith();
  await phone.dispatch(add({ photos: [FOREIGN_PHOTO] }));
  await phone.dispatch(deleteItem(phone.items()[0]));
  await phone.reconnect();
  expect(phone.queue()).toMatchObject({ edits: [], refusals: [] });
  expect(phone.items()).toHaveLength(1);
});

test('undoing a stall sale that was refused adds no stock', async () => {
  const { seller, item, phone, onServer } = await offlineWith({ stock: 1 });
  const sale = await phone.dispatch(sellOne(item));
  await phone.dispatch(undoSale(sale));
  const lateSale = await phone.dispatch(sellOne(item));
  await seller.paidOrder(item);
  await phone.reconnect();
  await phone.dispatch(undoSale(lateSale));
  await phone.sync();
  expect(await onServer()).toMatchObject([{ stock: 0 }]);
});

test('saving a form that was open before a refusal does not discard it', async () => {
  const { item, phone } = await offlineWith();
  await phone.dispatch(change(item, { name: 'Gele', photos: [FOREIGN_PHOTO] }));
  const [seen] = phone.items();
  await phone.reconnect();
  await phone.dispatch(change(seen, { priceKobo: 900_00 }));
  expect(typedIn(phone.queue().refusals[0], phone.items()[0])).toMatchObject({
    name: 'Gele',
    priceKobo: 900_00,
  });
});

test('a failing server is tried again unasked, while sales still show', async () => {
  const { seller, item, phone, onServer } = await offlineWith();
  await seller.paidOrder(item);
  phone.network.faultFor = route =>
    route.startsWith('PATCH') ? 'serverError' : undefined;
  await phone.dispatch(change(item, { name: 'Gele' }));
  await phone.until(() => phone.items()[0].stock === 4);
  expect(phone.queue().edits).toHaveLength(1);

  phone.network.faultFor = () => undefined;
  await phone.until(() => phone.queue().edits.length === 0);
  expect(await onServer()).toMatchObject([{ name: 'Gele' }]);
});

describe('photos', () => {
  const PNG =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC';

  test('are sent once, even across a restart, and then leave the phone', async () => {
    const { item, phone, onServer } = await offlineWith();
    const { readBytes, discard } = phone.device.files;
    readBytes.mockResolvedValue(
      new Uint8Array(Buffer.from(PNG, 'base64')).buffer,
    );
    await phone.dispatch(change(item, { photos: ['file:///front.png'] }));
    phone.network.faultFor = route =>
      route.startsWith('PATCH') ? 'offline' : undefined;
    await phone.sync();
    await phone.restart();
    await phone.reconnect();

    expect(readBytes).toHaveBeenCalledWith('kept:front.png');
    expect(discard).toHaveBeenCalledWith('kept:front.png');
    expect(phone.network.writes).toHaveLength(2);
    expect((await onServer())[0].photos).toHaveLength(1);
  });

  test('that vanished from the phone do not block the queue', async () => {
    const { item, phone, onServer } = await offlineWith();
    phone.device.files.readBytes.mockRejectedValue(new Error('ENOENT'));
    await phone.dispatch(add({ photos: ['file:///front.png'] }));
    await phone.dispatch(sellOne(item));
    await phone.reconnect();
    expect(phone.queue().refusals[0].message).toMatch(
      'no longer on this phone',
    );
    expect(await onServer()).toMatchObject([{ stock: 4 }]);
  });
});
