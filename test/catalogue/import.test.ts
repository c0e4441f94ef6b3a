import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { startTestServer } from '../support/testServer';

const market = await startTestServer();
const previewer = await market.newSeller();

const send = (seller, file, query = '') =>
  seller.send('POST', `/api/items/import?${query}`, Buffer.from(file), {
    'content-type': 'text/csv',
  });
const load = async (seller, file, query?) =>
  (await send(seller, file, query)).body;
const preview = file => load(previewer, file, 'preview=true');
const itemsOf = async seller => (await seller.get('/api/items?limit=100')).data;
const workbook = rows => writeExcelFile(rows).toBuffer();
const manyRows = count =>
  `Name,Price,Qty\n${Array.from(
    { length: count },
    (_, n) => `Item ${n},500,9`,
  ).join('\n')}`;

describe('files as people save them', async () => {
  test.each([
    ['commas', 'Name,Price,Stock\n"Rice, 5kg",1800,1200\nẸ̀wà,950.50,0\n'],
    [
      'a byte-order mark and mixed line ends',
      '\ufeffName,Price,Stock\r\n"Rice, 5kg","1,800","1,200"\rẸ̀wà,950.5,0',
    ],
    [
      'semicolons under a title',
      'Stock list, January\n\nQTY;PRODUCT;Price (₦)\n1200;Rice, 5kg;₦1800\n;;\n0;Ẹ̀wà;₦950.50\n;;\n',
    ],
    [
      'tabs',
      'Item\tCost price\tSelling Price\tQuantity\nRice, 5kg\t1\tN1800.00\t1200 pcs\nẸ̀wà\t2\t950.50\t0.0',
    ],
    [
      'spaces after commas',
      'S/N, Description, Rate, Qty, Type\n1, "Rice, 5kg", 1.8k, 1200, Grain\n2, Ẹ̀wà, 9.505e2, 0, Beans',
    ],
    [
      'Excel',
      await workbook([
        ['Prices'],
        [],
        ['Product', 'Price', 'Qty'],
        ['Rice, 5kg', 1800.0000000000002, 1200],
        ['Ẹ̀wà', '₦950.50', 0],
      ]),
    ],
  ])('with %s', async (_kind, file) => {
    expect(await preview(file)).toMatchObject({
      created: 2,
      problems: [],
      sample: [
        { name: 'Rice, 5kg', priceKobo: 1800_00, stock: 1200 },
        { name: 'Ẹ̀wà', priceKobo: 950_50, stock: 0 },
      ],
    });
    expect(await itemsOf(previewer)).toEqual([]);
  });

  test('with a full stop after a word', async () => {
    const seller = await market.newSeller();

    await load(seller, 'Name,Price,Type,Active\nFitting,500,Service.,No.');

    expect(await itemsOf(seller)).toMatchObject([
      { type: 'service', active: false },
    ]);
  });

  test('columns and sheets that were not read are named', async () => {
    const file = await workbook([
      { sheet: 'Cover', data: [['My shop']] },
      {
        sheet: 'Goods',
        data: [
          ['Name', 'Price', 'Qty', 'Shelf'],
          ['Rice', 5, 5, 'A'],
        ],
      },
    ]);

    expect(await preview(file)).toMatchObject({
      created: 1,
      notes: ['Columns not read: Shelf.', 'Sheets not read: Cover.'],
    });
  });
});

describe('rows that cannot be read for certain', () => {
  test.each([
    ['Oil,"1,8,0",4', 'Price is “1,8,0”'],
    ['Oil,1.800,4', 'Price is “1.800”'],
    ['Oil,1,800,4', 'more cells than the header'],
    ['Oil,1,800,', 'more cells than the header'],
    ['Oil,,4', 'Price is empty'],
    ['Oil,0,4', 'above ₦0.00'],
    ['Oil,500,1.000', 'Qty is “1.000”'],
    ['Oil,500,-2', 'below 0'],
    ['Oil,500,', 'Say how many'],
    [',500,4', 'Name is empty'],
    ['TOTAL,500,4', 'row of totals'],
  ])('%s is reported by its row, and the rest goes in', async (line, cause) => {
    const result = await preview(
      `Title\n\nName,Price,Qty\n"Long\nrice",900,1\n\n${line}`,
    );

    expect(result).toMatchObject({ created: 1, skipped: 1 });
    expect(result.problems).toEqual([
      { row: 6, message: expect.stringContaining(cause) },
    ]);
  });

  test('a word that is no type is named', async () => {
    const { problems } = await preview(
      'Name,Price,Qty,Type\nRice,900,1,Product\nOil,500,1,Liquid',
    );

    expect(problems).toEqual([
      { row: 3, message: 'Type is “Liquid”. Choose product or service' },
    ]);
  });

  test('neither of two rows for one item is chosen', async () => {
    const result = await preview('Name,Price,Qty\nOil,500,1\nOIL,600,1');

    expect(result.created).toBe(0);
    expect(result.problems[1]).toEqual({
      row: 3,
      message: expect.stringContaining('Row 2 is the same item'),
    });
  });

  test('a size that Excel turned into a date is named', async () => {
    const size = {
      value: new Date('2027-10-08'),
      type: Date,
      format: 'dd/mm/yyyy',
    };

    const { problems } = await preview(
      await workbook([
        ['Name', 'Size', 'Price', 'Qty'],
        [],
        ['Gown', size, 500, 1],
      ]),
    );

    expect(problems).toEqual([
      { row: 3, message: expect.stringContaining('Excel made this a date') },
    ]);
  });
});

describe('importing again', () => {
  test('it updates prices, and stock only when asked', async () => {
    const seller = await market.newSeller();
    await seller.addItem({ name: 'Rice', stock: 3, description: 'Local' });
    const file = 'Name,Price,Qty\nRice,2000,50\nOil,900,7\nSalt,100,8';

    expect(await load(seller, file)).toMatchObject({
      created: 2,
      updated: 1,
      stockKept: 1,
    });
    expect(await itemsOf(seller)).toMatchObject([
      { name: 'Oil', stock: 7 },
      { name: 'Salt', stock: 8 },
      { name: 'Rice', priceKobo: 2000_00, stock: 3, description: 'Local' },
    ]);

    expect(await load(seller, file, 'overwriteStock=true')).toMatchObject({
      created: 0,
      updated: 1,
      unchanged: 2,
    });
    expect((await itemsOf(seller))[2].stock).toBe(50);
  });

  test('names typed on a phone match, and other tone marks do not', async () => {
    const seller = await market.newSeller();
    const header = 'Name,Size,Price,Qty\n';
    await load(seller, `${header}Men's cap,8-10,900,1\nỌkọ̀,,500,1`);

    const result = await load(
      seller,
      `${header}Men’s cap,8–10,950,1\nỌkọ́,,700,1`,
    );

    expect(result.sample).toMatchObject([
      { outcome: 'updated', priceKobo: 950_00, optionNames: ['8-10'] },
      { outcome: 'created', priceKobo: 700_00 },
    ]);
  });

  test('imports at the same moment double nothing', async () => {
    const seller = await market.newSeller();

    await Promise.all([1, 2, 3].map(() => load(seller, manyRows(40))));

    expect(await itemsOf(seller)).toHaveLength(40);
  });

  test('option rows add to the options that an item has', async () => {
    const seller = await market.newSeller();
    const header = 'Name,Size,Colour,Price,Qty\n';
    await load(seller, `${header}Gown,S,Red,900,1\nGown,L,Red,950,2`);
    const [
      {
        options: [small, large],
      },
    ] = await itemsOf(seller);

    await load(seller, `${header}Gown,XL,Red,990,4\nGown,l,red,800,9`);
    const withoutOption = await load(seller, 'Name,Price\nGown,5');

    expect(withoutOption.problems[0].message).toContain('has options');
    expect(await itemsOf(seller)).toMatchObject([
      {
        optionLabel: 'Size / colour',
        priceKobo: 800_00,
        stock: 7,
        options: [small, { ...large, priceKobo: 800_00 }, { name: 'XL / Red' }],
      },
    ]);
  });

  test('a name that two items share changes neither', async () => {
    const seller = await market.newSeller();
    const twins = [await seller.addItem(), await seller.addItem()];

    const { problems } = await load(seller, 'Name,Price\nSilk Scarf,5');

    expect(problems[0].message).toContain('You have 2 items called');
    expect(await itemsOf(seller)).toEqual(twins.toReversed());
  });
});

describe('files that are refused whole', async () => {
  const parts = unzipSync(await workbook([['Name', 'Price']]));
  const withSheet = xml =>
    zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) });
  const farCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';

  test('10,000 rows are within the limit', async () => {
    expect((await preview(manyRows(10_000))).created).toBe(10_000);
  });

  test.each([
    ['too many rows', manyRows(10_001), 413, 'over 10,000 rows'],
    ['too many bytes', Buffer.alloc(5 * 1024 * 1024 + 1), 413, 'over 5 MB'],
    [
      'a zip that inflates hugely',
      withSheet(' '.repeat(26_000_000)),
      413,
      'too much',
    ],
    ["a cell in a sheet's far corner", withSheet(farCell), 413, 'too much'],
    [
      'a zip that is no workbook',
      zipSync({ 'a.txt': strToU8('a') }),
      400,
      'not an Excel workbook',
    ],
    [
      'another encoding',
      Buffer.from('Name,Price\nCafé,5', 'latin1'),
      400,
      'CSV UTF-8',
    ],
    ['no header', 'Rice,1800,4', 400, 'no header row'],
    [
      'an open quotation mark',
      'Name,Price\nOil,5\n"Rice,6\nSalt,7',
      400,
      'Row 3',
    ],
    ['nothing', '', 400, 'empty'],
  ])('%s', async (_kind, file, status, cause) => {
    const reply = await send(previewer, file);

    expect([reply.status, reply.body.error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(await itemsOf(previewer)).toEqual([]);
  });
});
