import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { plainBrowser } from './plainBrowser';
import { itemPath, withIds } from './shopping';

const server = await startTestServer();
const open = (path: string) => plainBrowser(server.url).open(path);

test('a new product shows on the store page, always at its current price and stock', async () => {
  const seller = await server.newSeller();
  expect((await open(seller.store.url)).text).toContain('Nothing on sale yet');

  const item = await seller.addItem({ priceKobo: 5000_00, stock: 4 });
  expect((await open(seller.store.url)).text).toContain('Silk Scarf₦5,000.00');

  await seller.paidOrder(item, { qty: 2 });
  await seller.patch(`/api/items/${item.id}`, { priceKobo: 5500_00 });
  for (const path of [seller.store.url, itemPath(seller, item)]) {
    const { text, headers } = await open(path);
    expect(text).toContain('₦5,500.00');
    expect(text).toContain('Only 2 left');
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

test("a store's page leads to Rumfa's address and fee", async () => {
  const seller = await server.newSeller();

  const help = await (await open(seller.store.url)).follow('Help and safety');

  expect(help.text).toContain('We keep 4% of each paid order');
  expect(help.dom.querySelector('a[href^="mailto:"]')!.attrs.href).toBe(
    'mailto:help@example.com',
  );
});

test('help is one tap from wherever a buyer may first arrive', async () => {
  const seller = await server.newSeller();
  const item = await open(itemPath(seller, await seller.addItem()));
  const pages = [item, await item.press('Buy now'), await open('/find')];

  for (const page of pages) {
    expect((await page.follow('Help and safety')).text).toContain(
      'stops when you confirm or 72 hours after it is sent',
    );
  }
  expect((await open('/')).text).toContain('We keep 4% of each sale');
});

test('search ignores case and accents, and pages reach every item once', async () => {
  const seller = await server.newSeller();
  await seller.addItem({ name: 'Ẹ̀fọ́ Rírò' });
  await Promise.all(
    Array.from({ length: 25 }, (_, n) => seller.addItem({ name: `Cap ${n}` })),
  );
  const names = (page: any) =>
    page.dom.querySelectorAll('.product .name').map((link: any) => link.text);

  const first = await open(seller.store.url);
  const second = await first.follow('More items');
  expect(names(first)).toHaveLength(24);
  expect(new Set([...names(first), ...names(second)]).size).toBe(26);
  expect(names(await first.press('Search', { q: 'EFO' }))).toEqual([
    'Ẹ̀fọ́ Rírò'.normalize(),
  ]);
  expect((await first.press('Search', { q: 'yam' })).text).toContain(
    'Nothing matches “yam”',
  );
});

test('the store page gives reasons to trust it', async () => {
  const seller = await server.newSeller();
  const { buyerToken } = await seller.shippedOrder(await seller.addItem());
  await server.anyone.post(`/api/purchases/${buyerToken}/confirm`);

  const { text } = await open(seller.store.url);
  expect(text).toContain('1 Completed order');
  expect(text).toMatch(/\w{3} 20\d\d Joined Rumfa/);
  expect(text).toContain('Rumfa holds your money until you confirm');
});

test('a paused store can be browsed and takes no orders', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  const checkout = await (await open(itemPath(seller, item))).press('Buy now');
  const { closedNotice } = await seller.patch('/api/store', {
    paused: true,
    openingHours: [{ weekday: 1, opens: '09:00', closes: '17:30' }],
  });

  const store = await open(seller.store.url);
  expect(store.text).toContain(closedNotice);
  expect(store.text).toContain('Monday9:00 am – 5:30 pmTuesdayClosed');
  expect(store.dom.querySelector('.product button')).toBeNull();
  expect((await store.follow('Silk Scarf')).text).not.toContain('Buy now');

  const refused = await checkout.press('Place order', {
    buyerName: 'Test Buyer',
    buyerPhone: '08031234567',
    address: 'Kano',
  });
  expect(refused.text.split(closedNotice)).toHaveLength(2);
  expect((await seller.get('/api/orders')).data).toEqual([]);
});

test('a suspended store warns buyers against paying it directly', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  await server.ctx.db
    .updateTable('stores')
    .set({ suspendedAt: new Date() })
    .where('id', '=', seller.store.id)
    .execute();

  expect((await open(seller.store.url)).text).toContain('Kano · Suspended');
  for (const path of [seller.store.url, itemPath(seller, item)]) {
    expect((await open(path)).text).toContain('Do not pay it any other way');
  }
});

test('an option carries its own price and its note into the cart', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem({
    optionLabel: 'Size',
    daysToMake: 5,
    options: withIds([
      { name: 'Small', priceKobo: 4000_00, stock: 0 },
      { name: 'Large', priceKobo: 6000_00, stock: 2 },
    ]),
  });
  const page = await open(itemPath(seller, item));
  expect(page.text).toContain('Made to order in 5 days');
  expect(page.text).toContain(
    'Small₦4,000.00Sold outLarge₦6,000.00Only 2 left',
  );

  const unchosen = await page.press('Add to cart', {
    note: 'Waist 32\r\nHip 40',
  });
  expect(unchosen.noteOf('option')).toBe('Choose one of these');
  const cart = await unchosen.press('Add to cart', { option: 'Large' });
  expect(cart.text).toContain('Silk Scarf (Large)Waist 32\nHip 40₦6,000.00');
  expect((await cart.press('One more')).text).toContain('Total₦12,000.00');
});

test('pressing remove twice removes one line', async () => {
  const seller = await server.newSeller();
  await seller.addItem({ name: 'Cap' });
  await seller.addItem({ name: 'Belt' });
  const store = await (await open(seller.store.url)).press('Add Cap');
  const cart = await (await store.press('Add Belt')).follow('View cart');

  await cart.press('Remove Cap');
  const { text } = await cart.press('Remove Cap');
  expect(text).toContain('Belt');
  expect(text).not.toContain('Cap');
});

test('a cart too large for its cookie refuses the next line and keeps the rest', async () => {
  const seller = await server.newSeller();
  const page = await open(
    itemPath(seller, await seller.addItem({ stock: 99 })),
  );
  const add = () =>
    page.press('Add to cart', {
      note: Array.from({ length: 8 }, () => crypto.randomUUID()).join(),
    });

  let added = 0;
  let last = await add();
  for (; last.status === 200; last = await add()) {
    added++;
  }
  expect(last.text).toContain('Your cart is full');
  expect(added).toBeGreaterThan(10);
  expect(
    (await last.follow('Cart')).dom.querySelectorAll('.cart-row'),
  ).toHaveLength(added);
});

test('a link under a former handle leads to the store', async () => {
  const seller = await server.newSeller();
  await seller.patch('/api/store', { handle: 'new-name' });
  expect((await open(seller.store.url)).url.pathname).toBe('/s/new-name');
});

test.each([
  '/nowhere',
  '/s/no-such-store',
  '/s/x',
  '/o/aaaaaaaaaaaaaaaaaaaaaa',
  '/p/aaaaaaaaaaaaaaaaaaaaaa',
])('%s gets a page that says what to do', async path => {
  const { status, text } = await open(path);
  expect(status).toBe(404);
  expect(text).toContain('Check that the whole link was copied');
});

test('a program that asks for an unknown address still gets JSON', async () => {
  const { body } = await server.anyone.send('GET', '/api/nowhere');
  expect(body.error.code).toBe('not_found');
});
