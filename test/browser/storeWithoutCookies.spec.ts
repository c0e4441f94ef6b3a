import { mkdir, writeFile } from 'node:fs/promises';
import { itemPath } from '../web/shopping';
import { test as base, expect } from './fixtures';
import { button, link } from './support/locators';
import { fillDetails } from './support/storePages';

// Chromium's own "block all cookies" setting, which refuses storage too.
const preferences = {
  profile: { default_content_setting_values: { cookies: 2 } },
};

const test = base.extend({
  context: async ({ playwright, launchOptions }, provide, testInfo) => {
    const profile = testInfo.outputPath('profile');
    await mkdir(`${profile}/Default`, { recursive: true });
    await writeFile(
      `${profile}/Default/Preferences`,
      JSON.stringify(preferences),
    );
    const context = await playwright.chromium.launchPersistentContext(
      profile,
      launchOptions,
    );
    await provide(context);
    const cookies = await context.cookies();
    await context.close();
    expect(cookies).toEqual([]);
  },
});

test.describe('with scripts, cookies and storage off', () => {
  test.use({ javaScriptEnabled: false });

  test('"Buy now" reaches payment, and the order link opens in another browser', async ({
    page,
    browser,
    market,
  }) => {
    const seller = await market.newSeller();
    await page.goto(itemPath(seller, await seller.addItem()));
    await expect(button(page, 'Chat with the store')).toBeHidden();

    await button(page, 'Buy now').click();
    await fillDetails(page);
    await button(page, /^Place order/).click();
    const orderLink = await link(page, /\/o\//).innerText();
    await link(page, 'Pay ₦5,000.00').click();
    await button(page, /^Pay ₦/).click();

    const elsewhere = await browser.newPage({ javaScriptEnabled: true });
    await elsewhere.goto(orderLink);
    await expect(elsewhere.locator('.pill')).toHaveText('Paid');
    await elsewhere.close();
  });
});

test('with cookies and storage off, the cart lasts through a search and chat opens', async ({
  page,
  market,
}) => {
  const seller = await market.newSeller();
  await seller.addItem();
  await page.goto(seller.store.url);
  await button(page, 'Add Silk Scarf to cart').click();
  await expect(link(page, 'View cart')).toBeVisible();

  await page.getByRole('searchbox').fill('yam');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(link(page, 'View cart')).toContainText('₦5,000.00');

  await page.waitForLoadState();
  await button(page, 'Chat with the store').click();
  await page.getByLabel('Phone number').fill('0803 123 4567');
  await button(page, 'Start chat').click();
  await expect(button(page, 'Send')).toBeEnabled();
});
