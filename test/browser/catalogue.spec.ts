import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { photoBytes } from '../channels/samples';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { choosePhotos, openFromMenu, openTab } from './support/actions';
import { button, field } from './support/locators';

const card = (page: Page, name: string) => button(page, new RegExp(`^${name}`));
const shown = (page: Page, text: string) =>
  page.getByRole('main').getByText(text);

async function edit(page: Page, name: string, label: string, text: string) {
  await card(page, name).click();
  await field(page, label).fill(text);
  await button(page, 'Save').click();
  await expect(field(page, label)).toBeHidden();
}

test('a first product shows in the catalogue and on the store page', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  await expect(shown(page, 'Add your first product or service')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add an item').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    /Enter an amount/,
    /Enter how many/,
  ]);
  await expectAccessible(page);
  await field(page, 'Name').fill('Àdìrẹ Wrapper');
  await field(page, 'Price').fill('5,000');
  await expect(shown(page, 'You get ₦4,800.00 after our 4% fee')).toBeVisible();
  await field(page, 'Stock').fill('4');
  await button(page, /Add photo/).click();
  await choosePhotos(page, 'teal', 'orange');
  await button(page, 'Make photo 2 the cover').click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(card(page, 'Àdìrẹ')).toContainText('₦5,000.004 in stock');
  await expect(shown(page, 'Waiting to sync')).toBeHidden();
  const [item] = (await seller.get('/api/items')).data;
  const cover = await (await page.request.get(item.photos[0])).body();
  expect((await sharp(cover).stats()).dominant.r).toBeGreaterThan(200);
  expect(item.photos).toHaveLength(2);

  await card(page, 'Àdìrẹ').click();
  await button(page, 'Share this item').click();
  await expectAccessible(page);
  await button(page, 'Send on WhatsApp').click();
  const { shared } = await phoneOf(page).log();
  expect(shared[0].text).toContain(`${seller.store.url}/i/${item.id}`);

  await page.goto(`/s/${seller.store.handle}`);
  await expect(page.getByRole('main')).toContainText('Àdìrẹ Wrapper');
  await expect(page.getByRole('main')).toContainText('₦5,000.00');
});

test('a price edited offline shows the banner and syncs on reconnect', async ({
  market,
  openApp,
  context,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 5 });
  const cap = await seller.addItem({ name: 'Cap', stock: 5 });
  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  await card(page, 'Silk Scarf').waitFor();

  await context.setOffline(true);
  await edit(page, 'Cap', 'Stock', '12');
  await edit(page, 'Silk Scarf', 'Price', '5500');
  await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toHaveCount(2);
  await expectAccessible(page);
  await seller.paidOrder(item, { qty: 2 });
  await seller.paidOrder(cap);

  await context.setOffline(false);
  await expect(card(page, 'Silk')).toContainText('₦5,500.00Only 3 left');
  await expect(shown(page, 'Offline — changes will sync')).toBeHidden();
  await expect(shown(page, 'Cap now has 4 in stock')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Fix it: Cap').click();
  await expect(field(page, 'Stock')).toHaveValue('12');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await seller.get('/api/items')).data)
    .toMatchObject([{ stock: 12 }, { priceKobo: 5500_00, stock: 3 }]);
  await expect(shown(page, 'Not saved')).toBeHidden();
});

test('when every request times out, the edit waits and the seller stays signed in', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem();
  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  await card(page, 'Silk Scarf').waitFor();
  await page.route(`${market.url}/**`, route => route.abort('timedout'));
  await edit(page, 'Silk Scarf', 'Price', '5500');

  await phoneOf(page).relaunch();
  await openTab(page, 'Catalogue');
  await expect(card(page, 'Silk Scarf')).toContainText('₦5,500.00');
  await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await openFromMenu(page, 'Sign out');
  await expect(page.getByText('1 unsent change will be lost')).toBeVisible();
});

test('a sale while the form is open stands, and keeps its item from deletion', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 9 });
  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  await card(page, 'Silk Scarf').click();
  await field(page, 'Name').fill('Gele');
  await seller.paidOrder(item, { qty: 2 });
  await expect(shown(page, '7 in stock now')).toBeVisible();
  await button(page, 'Save').click();
  await expect(card(page, 'Gele')).toContainText('7 in stock');

  await card(page, 'Gele').click();
  await button(page, 'Delete item').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(page.getByText('so it was hidden instead')).toBeVisible();
  expect((await seller.get('/api/items')).data).toMatchObject([
    { name: 'Gele', stock: 7, active: false },
  ]);
});

test('a seller adds sizes, sells at the stall and raises some prices', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem({ name: 'Braids', type: 'service', stock: null });
  await seller.addItem({ name: 'Ɗinki Kaftan' });
  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  await card(page, 'Ɗinki').click();
  await button(page, /Add options/).click();
  await field(page, 'Buyers choose').fill('Size');
  await field(page, 'Option 1').fill('Small');
  await field(page, 'Option 1 stock').fill('6');
  await button(page, 'Add another option').click();
  await field(page, 'Option 2').fill('small');
  await field(page, 'Option 2 price').fill('6000');
  await field(page, 'Option 2 stock').fill('4');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another option has this name')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Option 2').fill('Large');
  await button(page, 'Save').click();

  for (const left of [3, 2]) {
    await button(page, 'Sold one Ɗinki Kaftan').click();
    await button(page, /^Large/).click();
    await expect(card(page, 'Ɗinki')).toContainText(`Large: ${left} left`);
  }
  await expectAccessible(page);
  await button(page, 'Undo').click();

  await field(page, 'Search your items').fill('dinki');
  await button(page, 'More').click();
  await button(page, /^Change prices/).click();
  await page.getByRole('checkbox', { name: 'All 1' }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await field(page, 'Percentage').fill('12.5');
  await expect(page.getByRole('dialog')).toContainText('₦6,750.00was ₦6,000');
  await expectAccessible(page);
  await page.route(
    '**/reprice',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Change 1 item').click();
  await expect(page.getByText('We could not reach Rumfa')).toBeVisible();
  await button(page, 'Change 1 item').click();

  await expect(card(page, 'Ɗinki')).toContainText('From ₦5,625.00');
  expect((await seller.get('/api/items')).data).toMatchObject([
    { options: [{ stock: 6 }, { priceKobo: 6750_00, stock: 3 }] },
    { priceKobo: 5000_00 },
  ]);
});

test('an item says why it cannot reach Meta, and a failed sync is retried from its tag', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { url } = await seller.post('/api/photos', await photoBytes(), {
    'content-type': 'image/png',
  });
  await seller.addItem({ name: 'No photo yet' });
  const { consentUrl } = await seller.post('/api/channels/meta/consent');
  const allowed = await fetch(`${consentUrl}&account=tags&choice=allow`);
  const [, ticket] = /ticket=([\w-]+)/.exec(await allowed.text())!;
  await seller.post('/api/channels/links', { ticket });
  await market.advance(15);
  await market.anyone.post('/dev/channels/meta/down');
  const item = await seller.addItem({ photos: [url] });
  await market.advance(15);

  const page = await openApp(seller);
  await openTab(page, 'Catalogue');
  const retry = button(page, 'Sync failed – retry: Silk Scarf');
  await expect(retry).toBeVisible();
  await expect(shown(page, 'Add a photo to sync this to Meta')).toBeVisible();
  await expectAccessible(page);

  await market.anyone.post('/dev/channels/meta/recover');
  await retry.click();
  await expect(retry).toBeHidden();
  await expect
    .poll(async () => {
      await market.advance(5);
      return (await seller.get(`/api/items/${item.id}`)).syncState;
    })
    .toBe('synced');
});
