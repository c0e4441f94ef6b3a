import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { MINUTES, type TestSeller } from '../support/market';
import { startTestServer } from '../support/testServer';
import { plainBrowser } from './plainBrowser';
import { buyerDetails, itemPath, withIds } from './shopping';

const server = await startTestServer();
afterEach(() => server.standIns.reset());

const open = (path: string) => plainBrowser(server.url).open(path);
const ordersOf = async (seller: TestSeller) =>
  (await seller.get('/api/orders')).data;

async function atCheckout(itemFields = {}, storeFields?: object) {
  const seller = await server.newSeller();
  if (storeFields) {
    await seller.patch('/api/store', storeFields);
  }
  const item = await seller.addItem(itemFields);
  const browser = plainBrowser(server.url);
  const checkout = await (
    await browser.open(itemPath(seller, item))
  ).press('Buy now');
  return { seller, item, browser, checkout };
}

test('buying more than is in stock is blocked with how many are left', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem({ stock: 3 });
  const page = await open(itemPath(seller, item));
  const checkout = await page.press('Buy now', { qty: '3' });
  await seller.patch(`/api/items/${item.id}`, { stockDelta: -1 });

  expect((await page.press('Buy now', { qty: '3' })).noteOf('qty')).toBe(
    'Only 2 left',
  );
  expect((await checkout.press('Place order', buyerDetails())).text).toContain(
    'Only 2 left',
  );
  expect(await ordersOf(seller)).toEqual([]);
});

test('a cart of several items works with cookies off', async () => {
  const seller = await server.newSeller();
  await seller.addItem({ name: 'Cap', priceKobo: 1000_00 });
  await seller.addItem({ name: 'Belt', priceKobo: 2500_00 });

  let page = await plainBrowser(server.url, { cookies: false }).open(
    seller.store.url,
  );
  page = await page.press('Add Cap');
  page = await page.press('Search', { q: 'belt' });
  page = await page.follow('Belt');
  page = await page.press('Add to cart', { qty: '2' });
  page = await page.follow('Check out');
  page = await page.press('Place order', buyerDetails());
  expect(page.text).toContain('Pay ₦6,000.00');
});

test.each([
  [
    'deletes',
    (seller: TestSeller, id: string) => seller.delete(`/api/items/${id}`),
    1000_00,
    '₦1,000.00',
  ],
  [
    'reprices',
    (seller: TestSeller, id: string) =>
      seller.patch(`/api/items/${id}`, { priceKobo: 3000_00 }),
    4000_00,
    '₦4,000.00',
  ],
])(
  'when the seller %s an item in a cart, checkout names it and the new total first',
  async (_, change, totalKobo, total) => {
    const seller = await server.newSeller();
    await seller.addItem({ name: 'Cap', priceKobo: 1000_00 });
    const belt = await seller.addItem({ name: 'Belt', priceKobo: 2500_00 });
    const store = await (
      await (await open(seller.store.url)).press('Add Cap')
    ).press('Add Belt');
    const checkout = await (
      await store.follow('View cart')
    ).follow('Check out');

    await change(seller, belt.id);
    const warned = await checkout.press('Place order', buyerDetails());
    expect(warned.text).toMatch(/Changed since you chose it[^.]*Belt/);
    expect(warned.text).toContain(`Total${total}`);
    expect(await ordersOf(seller)).toEqual([]);

    expect((await warned.press('Place order')).text).toContain(`Pay ${total}`);
    expect(await ordersOf(seller)).toMatchObject([{ totalKobo }]);
  },
);

test('each mistake shows beside its field, and nothing typed is lost', async () => {
  const { seller, checkout } = await atCheckout();
  const refused = await checkout.press('Place order', {
    buyerPhone: '0803',
    buyerEmail: 'nobody',
    address: '4 Ọ̀ṣun Close',
    method: 'Bank transfer',
  });
  expect(refused.noteOf('buyerName')).toBe('Enter your name');
  expect(refused.noteOf('buyerPhone')).toContain('Nigerian mobile number');
  expect(refused.noteOf('buyerEmail')).toContain('e-mail address');
  expect(refused.dom.getElementById('buyerPhone')!.attributes.value).toBe(
    '0803',
  );

  await refused.press('Place order', {
    buyerName: 'Test Buyer',
    buyerPhone: '0803 123 4567',
    buyerEmail: '',
  });
  expect(await ordersOf(seller)).toMatchObject([
    {
      address: '4 Ọ̀ṣun Close'.normalize(),
      method: 'transfer',
      buyerPhone: '+2348031234567',
    },
  ]);
});

test('a double tap makes one order, even for the last unit', async () => {
  const { seller, checkout } = await atCheckout({ stock: 1 });
  const details = buyerDetails();
  const taps = await Promise.all(
    [1, 2].map(() => checkout.press('Place order', details)),
  );

  expect(await ordersOf(seller)).toHaveLength(1);
  expect(taps[1]!.url.pathname).toBe(taps[0]!.url.pathname);
  for (const { text } of taps) {
    expect(text).toContain('One step left');
  }
});

test('checkout says so when no delivery fee is added, and only then', async () => {
  const deliveryAreas = withIds([{ name: 'Yaba', feeKobo: 1500_00 }]);
  const free = await atCheckout();
  const charged = await atCheckout({}, { deliveryAreas });

  expect(free.checkout.noteOf('address')).toContain('No delivery fee is added');
  expect(charged.checkout.text).not.toContain('No delivery fee');
});

test.each([2, 9])(
  'with %i delivery areas, the fee is in the total before paying',
  async count => {
    const deliveryAreas = withIds(
      Array.from({ length: count }, (_, n) => ({
        name: `Area ${n}`,
        feeKobo: n * 1500_00,
      })),
    );
    const { seller, checkout } = await atCheckout(
      {},
      { deliveryAreas, pickupAddress: 'Stall 4' },
    );
    const blank = await checkout.press('Place order');
    expect([blank.noteOf('buyerName'), blank.noteOf('delivery')]).toEqual([
      'Enter your name',
      'Choose how to get your order',
    ]);
    const unchosen = await checkout.press('Place order', buyerDetails());
    expect(unchosen.noteOf('delivery')).toMatch(/^Choose/);

    deliveryAreas[1]!.feeKobo = 2000_00;
    await seller.patch('/api/store', { deliveryAreas });
    const warned = await unchosen.press('Place order', { delivery: 'Area 1' });
    expect(warned.text).toContain('Total₦7,000.00');
    expect(await ordersOf(seller)).toEqual([]);
    expect((await warned.press('Place order')).text).toContain('Pay ₦7,000.00');
  },
);

test('a service is booked for the Lagos time that was typed', async () => {
  const { seller, checkout } = await atCheckout({
    type: 'service',
    stock: null,
  });
  const day = new Date(server.clock.now().getTime() + 3 * 864e5)
    .toISOString()
    .slice(0, 10);
  await checkout.press('Place order', {
    ...buyerDetails(),
    bookedFor: `${day}T09:00`,
  });
  expect(await ordersOf(seller)).toMatchObject([
    { bookedFor: `${day}T08:00:00.000Z` },
  ]);
});

test('checkout says whether the order is protected', async () => {
  expect((await atCheckout()).checkout.text).toContain('Protected by Rumfa');
  expect((await atCheckout({ protectDefault: false })).checkout.text).toContain(
    'Not protected',
  );
});

test('a returning buyer is offered their open order, and dropping it frees the stock', async () => {
  const { seller, item, browser, checkout } = await atCheckout({ stock: 1 });
  await checkout.press('Place order', buyerDetails());
  expect((await open(seller.store.url)).html).not.toContain('/o/');

  const back = await browser.open(itemPath(seller, item));
  expect(back.text).toContain('You have an unpaid order for ₦5,000.00');
  expect((await back.follow('Pay for it')).text).toContain('Pay ₦5,000.00');

  const dropped = await back.press('Drop it');
  expect(dropped.text).not.toContain('unpaid order');
  expect((await dropped.press('Buy now')).text).toContain('Place order');
});

test('when the processor is down the order is kept, and the buyer can try again', async () => {
  const { checkout } = await atCheckout();
  server.standIns.paystack.faults.failNext('startCharge', 'drop');
  const order = await checkout.press('Place order', buyerDetails());
  expect(order.text).toContain('Your order is saved and nothing was charged');
  expect((await order.press('Pay ₦5,000.00')).url.origin).toBe(
    server.standIns.paystack.url,
  );
});

test('the pay button leads only to the fresh checkout that the server made', async () => {
  const { checkout } = await atCheckout();
  const { url } = await checkout.press('Place order', buyerDetails());
  const edited = new URL(url);
  edited.searchParams.set('pay', `${server.url}/elsewhere`);
  expect((await open(edited.href)).html).not.toContain('elsewhere');

  await server.advance(31 * MINUTES);
  expect((await open(url.href)).html).not.toContain(
    url.searchParams.get('pay'),
  );
});

test('a pay link takes the agreed price once, and says when it is withdrawn', async () => {
  const seller = await server.newSeller();
  const newLink = () =>
    seller.post('/api/pay-links', {
      id: randomUUID(),
      lines: [{ name: 'Lace gown', unitKobo: 42_000_00, qty: 1 }],
    });
  const link = await newLink();
  const placed = await (
    await open(link.url)
  ).press('Place order', buyerDetails());
  expect(placed.text).toContain('Pay ₦42,000.00');

  await server.pay((await ordersOf(seller))[0].ref);
  const paid = await open(link.url);
  expect(paid.text).toContain('This link has been paid');
  expect(paid.html).not.toContain('/o/');

  const other = await newLink();
  await seller.post(`/api/pay-links/${other.id}/withdraw`);
  expect((await open(other.url)).text).toContain('This link was withdrawn');
});
