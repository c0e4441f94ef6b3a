import fc from 'fast-check';
import { deleteItem, sellOne } from '../../src/shared/catalogue';
import '../support/seedProperties';
import { add, change } from './support/itemEdits';
import { realMarket } from './support/realMarket';
import {
  sellerPhone,
  type Fault,
  type SellerPhone,
} from './support/sellerPhone';

const market = realMarket();

interface Row {
  name: string;
  priceKobo: number;
  stock: number;
}

const acts = ['add', 'price', 'count', 'sell', 'sell', 'delete'] as const;

const faults: (Fault | undefined)[] = [
  undefined,
  'offline',
  'replyLost',
  'serverError',
  'carrierPage',
  'killedAwaitingReply',
];

const step = fc.record({
  act: fc.constantFrom(...acts),
  number: fc.integer({ min: 1, max: 50 }),
  /** What becomes of the next writes to the server; after these it is offline. */
  network: fc.array(fc.constantFrom(...faults), { maxLength: 4 }),
  /** Which of the next writes to the phone's storage fail. */
  diskFails: fc.array(fc.boolean(), { maxLength: 3 }),
  restart: fc.boolean(),
});

/** Acts on the phone and, only if it said "saved", on the seller's own list. */
async function act(
  phone: SellerPhone,
  rows: Row[],
  what: (typeof acts)[number],
  number: number,
) {
  const at = number % rows.length;
  const row = rows[at];
  if (what === 'add' || !row) {
    const fresh = { name: `Item ${number}`, priceKobo: 100, stock: 100 };
    await phone.dispatch(add(fresh));
    rows.unshift(fresh);
    return;
  }
  const item = phone.items()[at];
  if (what === 'delete') {
    await phone.dispatch(deleteItem(item));
    rows.splice(at, 1);
  } else if (what === 'sell') {
    await phone.dispatch(sellOne(item));
    row.stock -= 1;
  } else {
    const typed =
      what === 'price' ? { priceKobo: number } : { stock: 50 + number };
    await phone.dispatch(change(item, typed));
    Object.assign(row, typed);
  }
}

test('through kills and faults, each saved edit shows and lands once, in order', async () => {
  const steps = fc.array(step, { minLength: 8, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(steps, async plan => {
      const seller = await market.newSeller();
      const phone = await sellerPhone(market, seller.token);
      const { storage } = phone.device;
      const { setMany } = storage;
      const rows: Row[] = [];

      for (const { network, diskFails, ...next } of structuredClone(plan)) {
        phone.network.faultFor = route => {
          if (route.startsWith('GET')) {
            return undefined;
          }
          return network.length > 0 ? network.shift() : 'offline';
        };
        storage.setMany = entries =>
          Object.keys(entries)[0].startsWith(seller.store.sellerId) &&
          diskFails.shift()
            ? Promise.reject(new Error('Disk full'))
            : setMany(entries);

        await act(phone, rows, next.act, next.number).catch(error =>
          expect(error.code).toBe('not_stored'),
        );
        await phone.sync();
        if (next.restart || !phone.isAlive()) {
          phone.disconnect();
          await phone.restart();
        }
        expect(phone.items()).toMatchObject(rows);
      }

      storage.setMany = setMany;
      await phone.reconnect();
      phone.kill();
      expect(phone.queue()).toEqual({ edits: [], refusals: [], answers: [] });
      expect(phone.items()).toMatchObject(rows);
      const { data } = await seller.get('/api/items');
      expect(data).toMatchObject(rows);
      expect(phone.state().catalogue.cache?.items).toEqual(data);
    }),
    { numRuns: 25, endOnFailure: true },
  );
});
