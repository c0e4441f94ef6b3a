import type { Page } from '@playwright/test';
import { expect, phoneOf, test } from './fixtures';
import { openFromMenu } from './support/actions';
import { button } from './support/locators';

async function addCustomLine(page: Page, name: string, price: string) {
  await button(page, /^Add a custom line/).click();
  await page.getByLabel('What it is for').fill(name);
  await page.getByLabel('Price for one').last().fill(price);
}

test('a lost reply makes no second link and never keeps an old price', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);
  const links = async () => (await seller.get('/api/pay-links')).data;
  await openFromMenu(page, 'Pay links');
  await button(page, 'New pay link').click();
  await addCustomLine(page, 'Hemming', '50');
  await page.getByRole('switch', { name: 'Protect this order' }).click();
  await button(page, 'Make link').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The smallest order is ₦100.00',
  );

  await page.route(`${market.url}/api/pay-links`, async route =>
    route.fulfill({ response: await route.fetch(), status: 500, body: '' }),
  );
  await page.getByLabel('Price for one').fill('1,500');
  for (let attempt = 0; attempt < 2; attempt++) {
    const answered = page.waitForResponse(
      reply => reply.request().method() === 'POST',
    );
    await button(page, 'Make link').click();
    await answered;
  }
  expect(await links()).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByLabel('Price for one').fill('2,000');
  await button(page, 'Make link').click();
  await button(page, 'Copy link').click();
  const [latest] = await links();
  expect(latest).toMatchObject({ totalKobo: 2000_00, protected: false });
  expect((await phoneOf(page).log()).copied).toEqual([latest.url]);
});
