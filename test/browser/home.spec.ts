import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { newPhone } from '../support/market';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { openTab, type } from './support/actions';
import { button } from './support/locators';

function socketAccepted(page: Page) {
  return new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on(
        'framereceived',
        ({ payload }) => String(payload).startsWith('40') && resolve(),
      ),
    ),
  );
}

test('a store just set up has sold ₦0.00, lists nothing and is shown its first steps', async ({
  market,
  openApp,
}) => {
  const seller = await market.signIn();
  const page = await openApp(seller);
  const screen = page.getByRole('main');

  await page.getByLabel('Store name').fill('First Day Stall');
  await page.getByLabel('Category').selectOption('Food');
  await page.getByLabel('City').fill('Jos');
  await page.getByLabel('Search banks').fill('GTBank');
  await page.getByLabel('Account number').fill('0123456789');
  const mine = page.getByRole('checkbox', { name: 'This is my account' });
  await expect(mine).toBeInViewport({ ratio: 1 });
  await mine.check();
  await page.getByRole('button', { name: 'Create store' }).click();
  await expect(
    page.getByText('Add your first product or service'),
  ).toBeVisible();

  await openTab(page, 'Home');
  await expect(screen.getByRole('status')).toContainText('Sales today₦0.00');
  await expect(screen).toContainText('First steps0 of 4 done');
  await expectAccessible(page);

  await seller.post('/api/items', {
    id: randomUUID(),
    name: 'Catering',
    type: 'service',
    priceKobo: 9000_00,
  });
  await openTab(page, 'Catalogue');
  await openTab(page, 'Home');
  await expect(screen).toContainText('First steps1 of 4 done');
});

test('a first product tells of the 72 hours, and Home then asks for delivery fees', async ({
  market,
  openApp,
}) => {
  const page = await openApp(await market.newSeller());

  await button(page, 'New item').click();
  await expect(page.getByText('or 72 hours after you send it')).toBeVisible();
  await type(page, 'Name', 'Scarf');
  await type(page, 'Price', '5000');
  await type(page, 'Stock', '9');
  await button(page, 'Save').click();
  await button(page, /^Set your delivery fees/).click();

  await expect(button(page, 'Add an area')).toBeVisible();
});

test('a payment shows on Home at once, and its notification opens the order', async ({
  market,
  openApp,
  page,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ protectDefault: true });
  await Promise.all([socketAccepted(page), openApp(seller)]);
  const screen = page.getByRole('main');
  await expect(screen).toContainText('First steps');

  const { ref } = await seller.paidOrder(item);

  await expect(screen.getByRole('status')).toContainText(
    'Sales today₦5,000.00',
  );
  await expect(screen).toContainText('₦0.00Available₦4,800.00Held in escrow');
  await expect(
    page.getByRole('button', { name: /Test Buyer ₦5,000.00 Ship by/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Silk Scarf 3 left' }),
  ).toBeVisible();
  await expect(screen).not.toContainText('First steps');

  await expect(page.getByRole('button', { name: 'Alerts, 2' })).toBeVisible();
  await phoneOf(page).notification('₦5,000.00').click();
  await expect(screen).toContainText(ref);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Alerts, 1' })).toBeVisible();
  await expectAccessible(page);
});

test('with notifications denied, the badge counts what is new until it is seen', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 20 });
  const page = await openApp(seller);
  const phone = phoneOf(page);
  await phone.deny('notifications');
  await phoneOf(page).relaunch();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  const { ref } = await seller.paidOrder(item);
  const { chatToken } = await market.anyone.post(
    `/api/shops/${seller.store.handle}/chats`,
    { buyerPhone: newPhone() },
  );
  await market.anyone.post(`/api/chats/${chatToken}/messages`, {
    id: randomUUID(),
    body: 'What is your refund policy?',
  });

  await expect(button(page, /^1 unread chat/)).toBeVisible();
  await button(page, 'Alerts, 2').click();
  await expect
    .poll(async () => (await seller.get('/api/home')).unseenAlerts)
    .toBe(0);
  await expect(button(page, /New$/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, /₦5,000.00/).click();
  await expect(page.getByRole('main')).toContainText(ref);
  await expect(button(page, 'Mark shipped')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Alerts')).toBeVisible();

  await button(page, 'Turn on notifications').click();
  await expect
    .poll(phone.log)
    .toMatchObject({ notifications: [], opened: ['app-settings:'] });
  await phone.allow('notifications');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(button(page, 'Turn on notifications')).toBeHidden();
});
