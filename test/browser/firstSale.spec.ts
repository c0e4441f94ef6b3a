import type { Page } from '@playwright/test';
import { MINUTES, newPhone, type Market } from '../support/market';
import { expect, phoneOf, test } from './fixtures';
import { choosePhotos, openFromMenu, openTab } from './support/actions';
import { button, field } from './support/locators';
import { orderSummary } from './support/orders';
import { fillDetails, payOnTheWeb } from './support/storePages';

async function signIn(app: Page, market: Market) {
  const phone = newPhone();
  await app.getByLabel('Phone number').fill(phone);
  await button(app, 'Send code').click();
  await app.getByLabel('6-digit code').waitFor();
  await app.getByLabel('6-digit code').fill(await market.lastCode(phone));
  await button(app, 'Turn on notifications').click();
}

async function setUpStore(app: Page) {
  await app.getByLabel('Store name').fill('Indigo Corner');
  await app.getByLabel('Category').selectOption('Fashion');
  await app.getByLabel('City').fill('Abeokuta');
  await app.getByLabel('Search banks').fill('GTBank');
  await app.getByLabel('Account number').fill('0123456789');
  await app.getByRole('checkbox', { name: 'This is my account' }).check();
  await button(app, 'Create store').click();
}

async function listItem(app: Page) {
  await button(app, 'Add an item').click();
  await field(app, 'Name').fill('Adire scarf');
  await field(app, 'Price').fill('7,500');
  await field(app, 'Stock').fill('9');
  await button(app, /Add photo/).click();
  await choosePhotos(app, 'indigo');
  await button(app, 'Save').click();
  await expect(app.getByRole('main')).toContainText('9 in stock');
  await expect(app.getByText('Waiting to sync')).toBeHidden();
}

async function buyOnTheWeb(buyer: Page, storeUrl: string) {
  await buyer.goto(storeUrl);
  await buyer.getByRole('link', { name: 'Adire scarf' }).click();
  await button(buyer, 'Buy now').click();
  await fillDetails(buyer);
  await payOnTheWeb(buyer, '₦7,500.00');
}

test("a newcomer's first sale runs from signing in to the payout", async ({
  browser,
  market,
  openApp,
}) => {
  const app = await openApp();
  const screen = app.getByRole('main');
  await signIn(app, market);
  await setUpStore(app);
  await listItem(app);

  const buyer = await browser.newPage();
  await buyOnTheWeb(buyer, `${market.url}/s/indigo-corner`);

  await phoneOf(app).notification('New paid order: ₦7,500.00').click();
  await expect(orderSummary(app)).toContainText('₦7,500.00Paid');
  await expect(screen).toContainText('₦7,200.00 is held for you');
  await expect(screen).toContainText('1 Market Road, Kano');
  await button(app, 'Mark shipped').click();
  await app.getByLabel('Tracking note').fill('Waybill 4471');
  await app
    .getByRole('dialog')
    .getByRole('button', { name: 'Mark shipped' })
    .click();
  await expect(orderSummary(app)).toContainText('Shipped');

  await buyer.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(buyer.getByRole('main')).toContainText('Waybill 4471');
  await buyer.getByRole('link', { name: 'I received it' }).click();
  await button(buyer, 'Yes, I received it').click();
  await expect(orderSummary(app)).toContainText('Completed');
  await buyer.close();

  await button(app, 'Back').click();
  await openTab(app, 'Catalogue');
  await expect(screen).toContainText('8 in stock');
  await openFromMenu(app, 'Payouts');
  await expect(screen).toContainText('₦7,200.00 is queued');
  await market.advance(10 * MINUTES);
  await expect(screen).toContainText('₦7,200.00Sent');
  await expect(screen).toContainText(
    'Paid to your Guaranty Trust Bank account ending 6789',
  );
  await expect(screen).toContainText('₦0.00Available₦0.00Held in escrow');
});
