import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startChannelServer } from './support';

const { anyone, copyItem, newSeller } = await startChannelServer({
  gateways: { channels: { meta: null, google: null } },
});

async function feedOf({ store }: { store: { url: string } }) {
  const text: string = await anyone.get(`${store.url}/feed.csv`);
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test('lists products and variants with no link to Meta, and nothing else', async () => {
  const seller = await newSeller();
  const scarf = await seller.addProduct({ priceKobo: 1_250_000_05 });
  const cap = await seller.addProduct({
    name: 'Cap',
    optionLabel: 'Colour',
    options: [
      { id: randomUUID(), name: 'Red', priceKobo: 900_00, stock: 0 },
      { id: randomUUID(), name: 'Blue', priceKobo: 950_00, stock: 7 },
    ],
  });
  await seller.addItem();
  await seller.addProduct({ active: false });
  await seller.addProduct({ type: 'service', stock: null });
  await seller.delete(`/api/items/${(await seller.addProduct()).id}`);

  expect(await feedOf(seller)).toMatchObject([
    {
      id: scarf.id,
      price: '1250000.05 NGN',
      condition: 'new',
      item_group_id: '',
    },
    {
      item_group_id: cap.id,
      color: 'Red',
      price: '900.00 NGN',
      availability: 'out of stock',
    },
    {
      item_group_id: cap.id,
      color: 'Blue',
      price: '950.00 NGN',
      quantity_to_sell_on_facebook: '7',
    },
  ]);
  expect((await seller.channels()).feed).toEqual({
    url: `${seller.store.url}/feed.csv`,
    products: 2,
    withoutPhoto: 1,
  });
});

test('links to a JPEG that is large enough for Meta', async () => {
  const seller = await newSeller();
  await seller.addProduct();
  const [row] = await feedOf(seller);
  const image = await (await fetch(row.image_link)).arrayBuffer();
  const { format, width, height } = await sharp(image).metadata();
  expect(format).toBe('jpeg');
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(500);
});

test('keeps whatever was typed as text, and never as a formula', async () => {
  const seller = await newSeller();
  const item = await seller.addProduct();
  const unit = fc.constantFrom(...'=+-@",;\n\t aọ👗');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async typed => {
      const { description } = await seller.edit(item, {
        description: `${typed}.`,
      });
      const [row, ...others] = await feedOf(seller);
      expect(others).toEqual([]);
      expect(row.description).toBe(description.replace(/^[=+\-@]/, '\u2060$&'));
    }),
    { numRuns: 30, examples: [['=SUM(1,\n2)']] },
  );
});

test('answers 304 until an item or the store changes', async () => {
  const seller = await newSeller();
  const item = await seller.addProduct();
  let etag = '';
  async function fetchStatus() {
    const url = `${seller.store.url}/feed.csv`;
    const reply = await anyone.send('GET', url, undefined, {
      'if-none-match': etag,
    });
    etag = reply.headers.get('etag')!;
    return reply.status;
  }
  expect([await fetchStatus(), await fetchStatus()]).toEqual([200, 304]);
  await seller.paidOrder(item);
  expect(await fetchStatus()).toBe(200);
  await seller.patch('/api/store', { name: 'Renamed' });
  expect(await fetchStatus()).toBe(200);
});

test('holds every item of a large store once', async () => {
  const seller = await newSeller();
  await copyItem(await seller.addProduct(), 1200);
  const ids = (await feedOf(seller)).map(row => row.id);
  expect([ids.length, new Set(ids).size]).toEqual([1201, 1201]);
});

test('is a header alone for an empty store, and a 404 for an unknown one', async () => {
  expect(await feedOf(await newSeller())).toEqual([]);
  expect((await anyone.send('GET', '/s/nobody/feed.csv')).status).toBe(404);
});
