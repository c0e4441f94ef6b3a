import type { Page } from '@playwright/test';
import { buyerDetails } from '../web/shopping';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { openFromMenu } from './support/actions';
import { orderSummary } from './support/orders';

const button = (page: Page, name: string) => page.getByRole('button', { name });

async function addCustomLine(page: Page, name: string, price: string) {
  await button(page, 'Add a custom line').click();
  await page.getByLabel('What it is for').fill(name);
  await page.getByLabel('Price for one').last().fill(price);
}

test('a link at an agreed price is sent on WhatsApp, paid, and leads to its order', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem({ name: 'Ankara dress', priceKobo: 45_000_00 });
  const page = await openApp(seller);
  await openFromMenu(page, 'Pay links');
  await button(page, 'New pay link').click();
  await button(page, 'Add from catalogue').click();
  await button(page, 'Ankara dress').click();
  await expect(page.getByLabel('Price for one')).toHaveValue('45,000');
  await page.getByLabel('Price for one').fill('42k');
  await expect(
    page.getByText('You get ₦40,320.00 after our 4% fee'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Make link').click();
  await button(page, 'Send on WhatsApp').click();
  await expectAccessible(page);

  const [link] = (await seller.get('/api/pay-links')).data;
  expect(link).toMatchObject({ totalKobo: 42_000_00, protected: true });
  const [{ text }] = (await phoneOf(page).log()).shared;
  expect(text).toContain('₦42,000.00 for Ankara dress');
  expect(text).toContain(link.url);

  await button(page, 'Back').click();
  await expect(page.getByText('Not paid yet')).toBeVisible();
  await expectAccessible(page);
  const { ref } = await market.anyone.post(
    `/api/offers/${link.url.split('/').at(-1)}/orders`,
    { ...buyerDetails(), method: 'card' },
  );
  await market.pay(ref);
  await button(page, `See order ${ref}`).click();
  await expect(orderSummary(page)).toContainText('₦42,000.00Paid');
});

test('a lost reply makes no second link and never keeps an old price; a link can be withdrawn', async ({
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

  await button(page, 'Back').click();
  const older = page.getByRole('group').filter({ hasText: '₦1,500.00' });
  await older.getByRole('button', { name: 'Withdraw' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Withdraw' })
    .click();
  await expect(older).toContainText('Withdrawn');
  expect(await links()).toMatchObject([
    { status: 'open' },
    { status: 'withdrawn' },
  ]);
});
