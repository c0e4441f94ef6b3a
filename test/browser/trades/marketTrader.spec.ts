import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible } from '../fixtures';
import { openTab, tap, type } from '../support/actions';
import { button, link, radio, screen, sheet } from '../support/locators';
import { actOnOrder } from '../support/orders';
import {
  confirmOnTheWeb,
  fillDetails,
  payOnTheWeb,
} from '../support/storePages';
import { expectPayout, openPaidOrder, test } from './tradingDay';

/** 600 rows as a trader saves them: a title, a gap, semicolons and naira signs. */
function stockBook(beansPrice: string, garriPrice: string) {
  return [
    'Stock book;;',
    ';;',
    'QTY;Product;price',
    '24;Palm oil;₦1,800',
    `3;Beans;${beansPrice}`,
    `50;Garri;${garriPrice}`,
    ...Array.from({ length: 597 }, (_, n) => `12;Spice mix ${n + 1};N250.00`),
  ].join('\r\n');
}

async function chooseFile(app: Page, text: string) {
  const chooser = app.waitForEvent('filechooser');
  await tap(app, /Choose a(nother)? file/);
  const file = { name: 'stock.csv', mimeType: 'text/csv' };
  await (await chooser).setFiles({ ...file, buffer: Buffer.from(text) });
}

async function openSpreadsheets(app: Page) {
  await tap(app, 'More');
  await tap(app, /^Import or export/);
}

async function exported(app: Page, subject: string) {
  await radio(app, subject).click();
  const saving = app.waitForEvent('download');
  await tap(app, `Export ${subject}`);
  const file = await saving;
  expect(file.suggestedFilename()).toContain(`rumfa-${subject}-`);
  return readFile(await file.path(), 'utf8');
}

test('a market trader imports 600 items, sells at the stall and online, and exports her books', async ({
  buyer,
  market,
  openApp,
}) => {
  const seller = await market.newSeller({
    name: 'Corner Provisions',
    category: 'trading',
  });
  const app = await openApp(seller);
  const overwrite = app.getByRole('checkbox', { name: 'Overwrite stock' });

  await test.step('she previews her stock book and imports it', async () => {
    await openTab(app, 'Catalogue');
    await tap(app, 'Import a spreadsheet');
    await expectAccessible(app);
    await chooseFile(app, 'x'.repeat(5 * 1024 * 1024 + 1));
    await expect(app.getByRole('alert')).toContainText('over 5 MB');
    await chooseFile(app, stockBook('1,8,0', '900'));
    await expect(screen(app)).toContainText('599To add0To update');
    await expect(screen(app)).toContainText('Row 5price is “1,8,0”');
    await expectAccessible(app);
    expect((await seller.get('/api/items')).data).toEqual([]);
    await tap(app, 'Import 599 items');
    await expect(screen(app)).toContainText('599Added');
    await tap(app, 'See your catalogue');
    await expect(screen(app)).toContainText('599 items');
  });

  await test.step('a stall sale outlasts importing the corrected book', async () => {
    await type(app, 'Search your items', 'palm');
    await tap(app, 'Sold one Palm oil');
    await expect(screen(app)).toContainText('Palm oil₦1,800.0023 in stock');
    await expect(screen(app)).not.toContainText('Waiting to sync');

    await openSpreadsheets(app);
    await chooseFile(app, stockBook('1,800', '950'));
    await expect(screen(app)).toContainText('1To add1To update598Unchanged');
    await overwrite.click();
    await expect(screen(app)).toContainText('₦1,800.00 · 24 in stock');
    await overwrite.click();
    await expect(screen(app)).toContainText('₦1,800.00 · 23 in stock');
    await tap(app, 'Import 2 items');
    await tap(app, 'See your catalogue');
    await expect(screen(app)).toContainText('600 items');
  });

  await test.step('she raises every price by a tenth', async () => {
    await tap(app, 'More');
    await tap(app, /^Change prices/);
    await app.getByRole('checkbox', { name: 'All 600' }).click();
    await tap(app, 'Continue');
    await type(app, 'Percentage', '10');
    await expect(sheet(app)).toContainText('₦275.00was ₦250.00');
    await tap(app, 'Change 600 items');
    await expect(sheet(app)).toBeHidden();
    await type(app, 'Search your items', 'palm');
    await expect(screen(app)).toContainText('Palm oil₦1,980.0023 in stock');
  });

  await test.step('a buyer finds one item among the 600', async () => {
    await buyer.goto(seller.store.url);
    await buyer.getByLabel('Search this store').fill('palm oil');
    await buyer.keyboard.press('Enter');
    await buyer.waitForURL(/q=palm/);
    await button(buyer, 'Add Palm oil to cart').click();
    await link(buyer, 'View cart').click();
    await link(buyer, 'Check out').click();
    await fillDetails(buyer);
    await payOnTheWeb(buyer, '₦1,980.00');
    await openPaidOrder(app, '₦1,980.00');
    await actOnOrder(app, 'Mark shipped');
    await tap(app, 'Back');
    await openTab(app, 'Catalogue');
    await expect(screen(app)).toContainText('22 in stock');
    await confirmOnTheWeb(buyer, buyer.url());
    await expectPayout(app, market, '₦1,900.80');
    await tap(app, 'Back');
  });

  const book =
    await test.step('her exports hold the day, and import back as no change', async () => {
      await openSpreadsheets(app);
      await radio(app, 'CSV').click();
      expect(await exported(app, 'orders')).toMatch(
        /Completed.*Palm oil.*1980.00,79.20,1900.80/,
      );
      expect(await exported(app, 'payouts')).toMatch(/sent,1900.80/i);
      const items = await exported(app, 'items');
      expect(items).toContain('Palm oil,,1980.00,22,');
      await chooseFile(app, items);
      await expect(screen(app)).toContainText('0To add0To update600Unchanged');
      await expect(screen(app)).toContainText('Nothing to import');
      return items;
    });

  await test.step('a recount far down the book is previewed, and overwrites when ticked', async () => {
    await chooseFile(app, book.replace('590,,275.00,12', '590,,275.00,40'));
    await overwrite.click();
    await expect(screen(app)).toContainText(
      'Spice mix 590₦275.00 · 40 in stock',
    );
    await tap(app, 'Import 1 item');
    await tap(app, 'See your catalogue');
    await expect(screen(app)).toContainText('600 items');
    await type(app, 'Search your items', '590');
    await expect(screen(app)).toContainText('₦275.0040 in stock');
  });
});
