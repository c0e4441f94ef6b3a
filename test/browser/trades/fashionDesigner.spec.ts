import type { Page } from '@playwright/test';
import { formatDate } from '@rumfa/contract';
import { expect, expectAccessible, phoneOf } from '../fixtures';
import {
  choosePhotos,
  openFromMenu,
  openTab,
  tap,
  type,
} from '../support/actions';
import { button, link, screen, sheetButton } from '../support/locators';
import { actOnOrder, orderCard, orderSummary } from '../support/orders';
import {
  confirmOnTheWeb,
  fillDetails,
  payOnTheWeb,
} from '../support/storePages';
import {
  addOptions,
  expectPayout,
  openPaidOrder,
  saveItem,
  test,
} from './tradingDay';

async function sendLink(app: Page) {
  await tap(app, 'Make link');
  await tap(app, 'Send on WhatsApp');
  await expectAccessible(app);
  await tap(app, 'Back');
  const { text } = (await phoneOf(app).log()).shared.at(-1)!;
  return { text, url: text.split('\n').at(-1)! };
}

test('a fashion designer sells a dress by size, and another by pay link at an agreed price', async ({
  buyer,
  calendar,
  market,
  openApp,
}) => {
  await calendar.goTo(0, '09:00');
  const seller = await market.newSeller({ name: 'Indigo Atelier' });
  const app = await openApp(seller);
  const shipsBy = `Ships by${formatDate(calendar.at(10))}`;
  const orderUrls: string[] = [];

  await test.step('she lists a made-to-order dress in two sizes', async () => {
    await openTab(app, 'Catalogue');
    await tap(app, 'Add an item');
    await tap(app, /Add photo/);
    await choosePhotos(app, 'indigo');
    await type(app, 'Name', 'Ankara dress');
    await addOptions(app, 'Size', [
      ['Medium', '45,000', '5'],
      ['Large', '47,000', '2'],
    ]);
    await tap(app, 'Made to order');
    await type(app, 'Days to make', '10');
    await saveItem(app);
  });

  await test.step('a buyer picks a size and sends measurements', async () => {
    await buyer.goto(seller.store.url);
    await link(buyer, 'Ankara dress').click();
    await expect(screen(buyer)).toContainText('Made to order in 10 days');
    await buyer.getByRole('radio', { name: /Large.*Only 2 left/ }).check();
    await buyer.getByLabel('Note for the seller').fill('Bust 40, waist 34');
    await button(buyer, 'Add to cart').click();
    await link(buyer, 'Check out').click();
    await fillDetails(buyer);
    await payOnTheWeb(buyer, '₦47,000.00');
    await expect(screen(buyer)).toContainText(shipsBy);
    orderUrls.push(buyer.url());

    await openPaidOrder(app, '₦47,000.00');
    await expect(screen(app)).toContainText(/Large.*Bust 40, waist 34/);
    await expect(screen(app)).toContainText(shipsBy);
    await tap(app, 'Back');
  });

  await test.step('a link for ₦42,000 is paid, and only once', async () => {
    await openTab(app, 'Home');
    await tap(app, 'Pay link');
    await tap(app, /^Add from catalogue/);
    await sheetButton(app, 'Ankara dress').click();
    await sheetButton(app, 'Medium').click();
    await expect(app.getByLabel('Price for one')).toHaveValue('45,000');
    await type(app, 'Price for one', '42k');
    await type(app, /^Note/, 'Bust 36, waist 30');
    await expect(app.getByText('You get ₦40,320.00')).toBeVisible();
    await expectAccessible(app);
    const { text, url } = await sendLink(app);
    expect(text).toMatch(/₦42,000.00 for Ankara dress.*Medium.*protected/);

    await buyer.goto(url);
    await expect(screen(buyer)).toContainText('Bust 36, waist 30');
    await fillDetails(buyer);
    await payOnTheWeb(buyer, '₦42,000.00');
    await expect(screen(buyer)).toContainText(shipsBy);
    orderUrls.push(buyer.url());
    await buyer.goto(url);
    await expect(screen(buyer)).toContainText('This link has been paid');
    await expectAccessible(buyer);

    await openFromMenu(app, 'Pay links');
    await tap(app, /^See order/);
    await expect(orderSummary(app)).toContainText('₦42,000.00Paid');
    await expect(screen(app)).toContainText('Bust 36, waist 30');
    await tap(app, 'Back');
  });

  await test.step('a link for a job that fell through is withdrawn', async () => {
    await tap(app, 'New pay link');
    await tap(app, /^Add a custom line/);
    await type(app, 'What it is for', 'Matching gele');
    await type(app, 'Price for one', '6000');
    const { url } = await sendLink(app);
    await expect(screen(app)).toContainText('₦6,000.00Not paid yet');
    await expectAccessible(app);
    await tap(app, 'Withdraw');
    await sheetButton(app, 'Withdraw').click();
    await expect(screen(app)).toContainText('₦6,000.00Withdrawn');
    await tap(app, 'Back');
    await buyer.goto(url);
    await expect(screen(buyer)).toContainText('This link was withdrawn');
  });

  await test.step('both dresses arrive, and she is paid', async () => {
    await openTab(app, 'Orders');
    for (const total of ['₦47,000.00', '₦42,000.00']) {
      await orderCard(app, total).click();
      await actOnOrder(app, 'Mark shipped');
      await tap(app, 'Back');
    }
    for (const url of orderUrls) {
      await confirmOnTheWeb(buyer, url);
    }
    await expectPayout(app, market, '₦85,440.00');
    expect((await seller.get('/api/items')).data).toMatchObject([
      { options: [{ stock: 4 }, { stock: 1 }] },
    ]);
    await buyer.goto(seller.store.url);
    await expect(screen(buyer)).toContainText(
      /2 Completed orders.*Joined Rumfa.*How protection works/,
    );
  });
});
