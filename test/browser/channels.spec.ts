import type { Page } from '@playwright/test';
import { photoBytes } from '../channels/samples';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { button } from './support/locators';

/** Answers a consent page, whose tab then comes back as the app. */
async function consent(app: Page, start: string, answer: string) {
  const opening = app.context().waitForEvent('page');
  await button(app, start).click();
  const tab = await opening;
  await button(tab, answer).click();
  await app.close();
  return tab;
}

test.beforeEach(({ context, market }) =>
  context.addInitScript(url => {
    window.serverUrl = url;
  }, market.url),
);

test('a seller links Meta, sees items sync, and retries a failure', async ({
  market,
  openApp,
  context,
}) => {
  const seller = await market.newSeller();
  const { url } = await seller.post('/api/photos', await photoBytes(), {
    'content-type': 'image/png',
  });
  const item = await seller.addItem({ photos: [url] });
  await seller.addItem({ name: 'No photo yet' });
  let app = await openApp(seller, { link: 'rumfa://channels' });

  app = await consent(app, 'Link Meta', 'Cancel');
  await expect(
    app.getByText('Access was not allowed', { exact: true }),
  ).toBeVisible();
  app = await consent(app, 'Link Meta again', 'Allow');
  const card = app.getByRole('group', { name: 'Instagram and Facebook' });
  await expect(card).toContainText('Synced');
  await expect(card).toContainText('Up to date1 item');
  await expect(card).toContainText('1 item left out');

  const controls = await context.newPage();
  await controls.goto('/dev/channels');
  await controls.getByLabel('meta').getByText('Go down').click();
  await seller.patch(`/api/items/${item.id}`, { priceKobo: 6000_00 });
  await market.advance(15);
  await openApp(seller, { link: 'rumfa://channels', page: app });
  await expect(button(app, 'Sync failed – retry')).toBeVisible();
  await expectAccessible(app);

  await controls.getByLabel('meta').getByText('Work again').click();
  await button(app, 'Sync failed – retry').click();
  await expect(card).toContainText('Synced');

  await button(app, /^Catalogue feed/).click();
  await expect(app.getByText('1 product left out')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Copy feed link').click();
  expect((await phoneOf(app).log()).copied).toContain(
    `${seller.store.url}/feed.csv`,
  );

  await button(app, 'Back').click();
  await button(app, 'Unlink Meta').click();
  await button(app, 'Unlink').click();
  await expect(button(app, 'Link Meta')).toBeVisible();
});

test('a seller links Google and reaches a verified profile', async ({
  market,
  openApp,
  context,
}) => {
  const seller = await market.newSeller();
  await seller.addItem({ name: 'Fitting', type: 'service', stock: null });
  const start = await openApp(seller, { link: 'rumfa://channels' });
  const app = await consent(start, 'Link Google', 'Allow');

  await button(app, /Set up your profile/).click();
  await button(app, 'Send to Google').click();
  await expect(app.getByText('Enter the number and street')).toBeVisible();
  await app.getByLabel('Number and street').fill('1 Nowhere Lane');
  await app.getByLabel('State').selectOption('Kano');
  await app.getByLabel('About your business').fill('Tailoring and fabric.');
  await button(app, 'Send to Google').click();
  await expect(app.getByText('Google cannot find that address')).toBeVisible();
  await expectAccessible(app);

  await app.getByLabel('Number and street').fill('14 Zoo Road');
  await button(app, 'Send to Google').click();
  await button(app, /^Text message/).click();
  await app.getByLabel('Code from Google').fill('000000');
  await button(app, 'Verify').click();
  await expect(app.getByText('that code is not right')).toBeVisible();

  const controls = await context.newPage();
  await controls.goto('/dev/channels');
  await app
    .getByLabel('Code from Google')
    .fill(await controls.locator('.code').innerText());
  await button(app, 'Verify').click();

  await expect(
    app.getByRole('heading', { name: 'Your store is on Google' }),
  ).toBeVisible();
  await expect(app.getByText('1 service', { exact: true })).toBeVisible();
  expect((await seller.get('/api/store')).googleProfileStatus).toBe('verified');
});
