import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { MINUTES } from '../support/market';
import { startTestServer } from '../support/testServer';

const market = await startTestServer();

async function download(seller, subject, format) {
  const response = await fetch(
    `${market.url}/api/exports/${subject}?format=${format}`,
    {
      headers: { authorization: `Bearer ${seller.token}` },
    },
  );
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function rowsOf(seller, subject, format) {
  const file = await download(seller, subject, format);
  const [titles, ...rows]: any[] =
    format === 'xlsx'
      ? await readSheet(file)
      : Papa.parse(file.toString(), { skipEmptyLines: true }).data;
  return rows.map(row =>
    Object.fromEntries(titles.map((title, at) => [title, row[at]])),
  );
}

const load = (seller, file) =>
  seller.post('/api/items/import?overwriteStock=true', Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

describe('an export of items', async () => {
  const seller = await market.newSeller();
  const awkward = [
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ', ',
    ';',
    '\t',
    '\n',
    '007',
    '1/2',
    '<b>&',
    '_x0041_',
    '👗',
    'ẹ̀',
    'Total',
  ];
  const text = fc
    .string({ unit: fc.constantFrom(...awkward), minLength: 1, maxLength: 4 })
    .filter(typed => typed.trim() !== '');
  const terms = {
    name: text,
    priceKobo: fc.integer({ min: 1, max: 99_999_999_99 }),
    stock: fc.nat(1_000_000),
  };
  const item = fc.record({
    ...terms,
    type: fc.constantFrom('product', 'service'),
    description: text,
    active: fc.boolean(),
    protectDefault: fc.boolean(),
    daysToMake: fc.option(fc.integer({ min: 1, max: 90 })),
    options: fc.uniqueArray(fc.record(terms), {
      maxLength: 3,
      selector: ({ name }) => name.replace(/\s/g, ''),
    }),
  });
  await Promise.all(
    fc.sample(item, 100).map(fields =>
      seller.addItem({
        ...fields,
        options: fields.options.map(option => ({
          ...option,
          id: randomUUID(),
        })),
      }),
    ),
  );
  await load(
    seller,
    `Name,Price,Qty${Array.from(
      { length: 500 },
      (_, n) => `\nItem ${n},${n}.10,${n}`,
    ).join('')}`,
  );
  const untouched = {
    created: 0,
    updated: 0,
    unchanged: 600,
    problems: [],
    notes: [],
  };

  test.each(['csv', 'xlsx'])(
    'imports back from %s as no change',
    async format => {
      expect(
        await load(seller, await download(seller, 'items', format)),
      ).toMatchObject(untouched);
    },
  );

  test('imports back the same without its byte-order mark and CRLF', async () => {
    const saved = (await download(seller, 'items', 'csv')).toString();
    expect(saved).toMatch(/^\ufeffName,.*\r\n/);

    expect(
      await load(seller, saved.slice(1).replaceAll('\r', '')),
    ).toMatchObject(untouched);
  });

  test('starts no CSV cell as a formula', async () => {
    const cells = (await rowsOf(seller, 'items', 'csv')).flatMap(Object.values);

    expect(cells.filter(cell => /^'[=+@-]/.test(cell))).not.toEqual([]);
    expect(cells.filter(cell => /^[=+@-]/.test(cell))).toEqual([]);
  });

  test('renames by its id column, and copies options to another store', async () => {
    const [owner, other] = [await market.newSeller(), await market.newSeller()];
    const options = [
      { name: '8-10', priceKobo: 900_00, stock: 2 },
      { name: '12', priceKobo: 950_00, stock: 3 },
    ];
    const { id } = await owner.addItem({
      optionLabel: 'Size',
      options: options.map(option => ({ ...option, id: randomUUID() })),
    });
    const edited = (await download(owner, 'items', 'csv'))
      .toString()
      .replaceAll('Silk Scarf', 'Gown');

    await load(other, edited);
    expect((await owner.get(`/api/items/${id}`)).name).toBe('Silk Scarf');
    await load(owner, edited);

    const gown = { name: 'Gown', optionLabel: 'Size', options };
    expect((await owner.get('/api/items')).data).toMatchObject([
      { ...gown, id },
    ]);
    expect((await other.get('/api/items')).data).toMatchObject([gown]);
  });
});

describe('exports of orders and payouts', async () => {
  const seller = await market.newSeller();
  const item = await seller.addItem({
    priceKobo: 1024_10,
    protectDefault: false,
  });
  const { ref, buyerToken } = await seller.paidOrder(item, {
    qty: 2,
    buyerName: '=1+1',
    buyerPhone: '+2348031234567',
  });
  await seller.order(item);
  await market.advance(11 * MINUTES);
  const order = await seller.get(`/api/orders/${ref}`);
  const paidInLagos = new Date(Date.parse(order.paidAt) + 3_600_000);

  test('a CSV of orders keeps typed text as text and shows Lagos time', async () => {
    const rows = await rowsOf(seller, 'orders', 'csv');

    expect(rows).toMatchObject([
      { Status: 'Awaiting payment', 'Your share': '' },
      {
        Order: ref,
        Buyer: "'=1+1",
        Phone: '0803 123 4567',
        Items: '2 × Silk Scarf',
        Total: '2048.20',
        Paid: paidInLagos.toISOString().slice(0, 16).replace('T', ' '),
      },
    ]);
    expect(JSON.stringify(rows)).not.toContain(buyerToken);
  });

  test('a workbook of orders has text, number and date cells', async () => {
    const [, row] = await rowsOf(seller, 'orders', 'xlsx');

    expect(row).toMatchObject({
      Buyer: '=1+1',
      Phone: '0803 123 4567',
      Total: 2048.2,
      'Your share': order.sellerShareKobo / 100,
    });
    expect(Math.abs(row.Paid - paidInLagos.getTime())).toBeLessThan(1000);
    expect(JSON.stringify(row)).not.toContain(buyerToken);
  });

  test('payouts name their orders', async () => {
    expect(await rowsOf(seller, 'payouts', 'xlsx')).toMatchObject([
      { Status: 'sent', Amount: order.sellerShareKobo / 100, Orders: ref },
    ]);
  });

  test.each(['items', 'orders', 'payouts'])(
    '%s of other stores are left out',
    async subject => {
      expect(await rowsOf(await market.newSeller(), subject, 'csv')).toEqual(
        [],
      );
    },
  );
});
