import { DAYS } from '../support/market';
import { withIds } from '../web/shopping';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { openFromMenu } from './support/actions';
import {
  fillCheckout,
  goToCheckout,
  openPayment,
  payInBrowser,
  shopLink,
} from './support/buying';
import {
  field,
  radio,
  screen,
  screenButton,
  sheet,
  sheetButton,
} from './support/locators';
import { orderSummary } from './support/orders';

test('a buyer with no account finds a store, pays, and confirms delivery', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.patch('/api/store', {
    deliveryAreas: withIds([{ name: 'Sabon Gari', feeKobo: 1500_00 }]),
    pickupAddress: 'Stall 4',
  });
  await seller.addItem({ name: 'Cap', priceKobo: 1000_00, stock: 2 });
  await seller.addItem({
    name: 'Kaftan',
    daysToMake: 10,
    optionLabel: 'Size',
    options: withIds([
      { name: 'Medium', priceKobo: 8000_00, stock: 5 },
      { name: 'Large', priceKobo: 9000_00, stock: 2 },
    ]),
  });

  const page = await openApp();
  await page.getByRole('button', { name: /shop/i }).click();
  await field(page, /^Store link/).fill('No Such Stall');
  await screenButton(page, 'Open store').click();
  await expect(page.getByRole('alert')).toContainText('“no-such-stall”');
  await expectAccessible(page);
  await field(page, /^Store link/).fill(`Order here: ${seller.store.url}.`);
  await screenButton(page, 'Open store').click();

  await screenButton(page, 'Add Cap to cart').click();
  await screenButton(page, 'More Cap').click();
  await expect(screenButton(page, 'More Cap')).toBeDisabled();
  await expectAccessible(page);
  await field(page, 'Search this store').fill('kaft');
  await expect(screenButton(page, /^Cap,/)).toBeHidden();
  await screenButton(page, /^Kaftan, From ₦8,000.00/).click();
  await expect(sheet(page)).toContainText('Made to order in 10 days');
  await field(page, /^Note for the seller/).fill('Chest 42');
  await sheetButton(page, 'Close').click();
  await screenButton(page, 'Choose Kaftan').click();
  await sheetButton(page, 'Add to cart').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'Choose one of these',
  );
  await radio(page, 'Large').click();
  await field(page, 'Quantity').fill('3');
  await sheetButton(page, 'Add to cart').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Only 2 left');
  await expectAccessible(page);
  await field(page, 'Quantity').fill('1');
  await sheetButton(page, 'Add to cart').click();

  await goToCheckout(page);
  await fillCheckout(page);
  await screenButton(page, 'Place order').click();
  await expect(screen(page).getByRole('alert')).toHaveText(
    'Choose how to get your order',
  );
  await radio(page, 'Sabon Gari').click();
  await expect(screen(page)).toContainText('Total₦12,500.00');
  await expect(screen(page)).toContainText('Protected by Rumfa');
  await expectAccessible(page);
  await payInBrowser(page);
  await expect(orderSummary(page)).toContainText(
    'Your ₦12,500.00 is held by Rumfa',
  );
  await expect(screenButton(page, 'I received it')).toBeDisabled();
  await expect(screenButton(page, 'Report a problem')).toBeDisabled();
  await expect(screen(page)).toContainText('has not marked it shipped yet');

  const [order] = (await seller.get('/api/orders')).data;
  expect(order.lines).toMatchObject([
    { qty: 2 },
    { unitKobo: 9000_00, note: 'Chest 42' },
    { kind: 'delivery' },
  ]);
  await seller.post(`/api/orders/${order.ref}/ship`);
  await expect(orderSummary(page)).toContainText('Shipped');
  await expectAccessible(page);
  await screenButton(page, 'I received it').click();
  await expect(sheet(page)).toContainText(
    'This releases ₦12,500.00 to Test Stall',
  );
  await sheetButton(page, 'Yes, I received it').click();
  await expect(orderSummary(page)).toContainText('Completed');

  await screenButton(page, 'Copy link').click();
  await screenButton(page, 'Receipt').click();
  await sheetButton(page, 'Save image').click();
  await expect(sheet(page)).toContainText('Saved to your photos');
  await sheetButton(page, 'Share').click();
  const { copied, shared } = await phoneOf(page).log();
  expect(copied).toEqual([expect.stringContaining('/o/')]);
  expect(shared[0].text).toContain('Total paid: ₦12,500.00');
  expect(shared[0].text).not.toContain('/o/');
  await sheetButton(page, 'Close').click();
  await screenButton(page, /^Back$/).click();
  await expect(field(page, 'Search this store')).toBeVisible();
  await expect(screenButton(page, 'View cart')).toBeHidden();
});

test('a cart outlasts the app, and what changed is named before any payment', async ({
  market,
  openApp,
}) => {
  const [seller, other] = [await market.newSeller(), await market.newSeller()];
  const cap = await seller.addItem({ name: 'Cap', priceKobo: 1000_00 });
  const scarf = await seller.addItem();
  const page = await openApp(null, shopLink(seller));
  await screenButton(page, 'Add Cap').click();
  await screenButton(page, 'Add Silk Scarf').click();
  await phoneOf(page).openLink(shopLink(other).link);
  await expect(screen(page)).toContainText('Nothing on sale yet');
  await expect(screenButton(page, 'View cart')).toBeHidden();

  await seller.patch(`/api/items/${cap.id}`, { priceKobo: 1200_00 });
  await seller.patch(`/api/items/${scarf.id}`, { active: false });
  await phoneOf(page).relaunch();
  await screenButton(page, 'View cart').click();
  await expect(screen(page)).toContainText(
    'Cap was ₦1,000.00 and is now ₦1,200.00. Silk Scarf is no longer for sale. The total is now ₦1,200.00.',
  );
  await expectAccessible(page);
  await screenButton(page, 'Check out').click();
  await fillCheckout(page);
  await seller.patch(`/api/items/${cap.id}`, { priceKobo: 1500_00 });
  await screenButton(page, 'Place order').click();
  await expect(screen(page).getByRole('alert')).toContainText(
    'is now ₦1,500.00',
  );
  await expect(screen(page)).toContainText('Total₦1,500.00');
  expect((await seller.get('/api/orders')).data).toEqual([]);

  await seller.patch('/api/store', { paused: true });
  await phoneOf(page).relaunch();
  await expect(screen(page)).toContainText('You can look around');
  await screenButton(page, 'View cart').click();
  await expect(screenButton(page, 'Check out')).toBeDisabled();
});

test('a lost reply makes no second order, and an open order is offered to pay or drop', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem({ stock: 1 });
  const statuses = async () =>
    (await seller.get('/api/orders')).data.map((order: any) => order.status);
  const page = await openApp(null, shopLink(seller));
  const loseReply = () =>
    page.route('**/orders', route => route.fetch().then(() => route.abort()), {
      times: 1,
    });

  await screenButton(page, 'Add Silk Scarf').click();
  await goToCheckout(page);
  await fillCheckout(page);
  await loseReply();
  await screenButton(page, 'Place order').click();
  await expect(screen(page)).toContainText('We could not reach Rumfa');
  await (await openPayment(page)).close();
  await expect(orderSummary(page)).toContainText('Awaiting payment');
  expect(await statuses()).toEqual(['awaiting_payment']);

  await phoneOf(page).relaunch();
  await expect(screen(page)).toContainText(
    'You have an unpaid order for ₦5,000.00',
  );
  await screenButton(page, 'Drop it').click();
  await sheetButton(page, 'Drop it').click();
  await expect(screen(page)).not.toContainText('unpaid order');

  await screenButton(page, 'My orders').click();
  await screenButton(page, 'Cancelled').click();
  await screenButton(page, 'Order again').click();
  await expect(field(page, 'Name')).toHaveValue('Test Buyer');
  await loseReply();
  await screenButton(page, 'Place order').click();
  await expect(screen(page)).toContainText('We could not reach Rumfa');
  await phoneOf(page).relaunch();
  await screenButton(page, 'Go on with it').click();
  await payInBrowser(page, 'Pay ₦5,000.00');
  await expect(orderSummary(page)).toContainText('held by Rumfa');
  expect(await statuses()).toEqual(['paid', 'cancelled']);
});

test.describe('on a phone set to another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a service is booked in Lagos time, leaving the cart alone', async ({
    market,
    openApp,
  }) => {
    const seller = await market.newSeller();
    await seller.addItem();
    await seller.addItem({ name: 'Make-up', type: 'service', stock: null });
    const now = await market.advance();
    const day = new Date(now.getTime() + 5 * DAYS * 1000)
      .toISOString()
      .slice(0, 10);

    const page = await openApp(null, shopLink(seller));
    await screenButton(page, 'Add Silk Scarf').click();
    await screenButton(page, /^Make-up,/).click();
    await sheetButton(page, 'Buy now').click();
    await fillCheckout(page);
    await page.getByRole('combobox', { name: 'Date' }).selectOption(day);
    await screenButton(page, 'Place order').click();
    await expect(screen(page).getByRole('alert')).toHaveText(
      'Choose a date and time',
    );
    await page.getByRole('combobox', { name: 'Time' }).selectOption('2:30 pm');
    await (await openPayment(page)).close();

    await expect(screen(page)).toContainText(/Booked for.*2:30 pm/);
    expect((await seller.get('/api/orders')).data).toMatchObject([
      { bookedFor: `${day}T13:30:00.000Z`, lines: [{ kind: 'service' }] },
    ]);
    await screenButton(page, /^Back$/).click();
    await expect(screenButton(page, 'View cart, 1 item')).toBeVisible();
  });
});

test('opening an item counts as a view, except in a seller’s own store', async ({
  market,
  openApp,
}) => {
  const [seller, other] = [await market.newSeller(), await market.newSeller()];
  await seller.addItem();
  const item = await other.addItem();
  const page = await openApp(seller);
  const viewed: string[] = [];
  page.on(
    'request',
    request => request.url().endsWith('/views') && viewed.push(request.url()),
  );

  await openFromMenu(page, 'Preview my store');
  await screenButton(page, /^Silk Scarf,/).click();
  await sheetButton(page, 'Close').click();
  const recorded = page.waitForResponse('**/views');
  await phoneOf(page).openLink(shopLink(other, `/i/${item.id}`).link);
  await expect(sheet(page)).toContainText('Silk Scarf');
  expect((await recorded).status()).toBe(204);
  expect(viewed).toEqual([expect.stringContaining(item.id)]);
});

test('a link opens in front of a sheet, which is still there on going back', async ({
  market,
  openApp,
}) => {
  const [seller, other] = [await market.newSeller(), await market.newSeller()];
  const item = await seller.addItem();
  const page = await openApp(null, shopLink(seller, `/i/${item.id}`));
  await expect(sheet(page)).toContainText('Silk Scarf');

  await phoneOf(page).openLink(shopLink(other).link);
  await expect(sheet(page)).toBeHidden();
  await expect(screen(page)).toContainText('Nothing on sale yet');

  await screenButton(page, 'Back').click();
  await expect(sheet(page)).toContainText('Silk Scarf');
});
