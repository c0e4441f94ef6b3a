import { clientFor } from '../support/client';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { choosePhotos, openFromMenu } from './support/actions';
import { button } from './support/locators';

test('a newcomer signs in, sets up a store and lands on the catalogue', async ({
  context,
  market,
  openApp,
}) => {
  await market.newSeller({ handle: 'aso-oke-kasa' });
  const page = await openApp();

  await page.getByLabel('Phone number').fill('0803 12');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(
    'Enter a Nigerian mobile number',
  );
  await expectAccessible(page);

  await page.getByLabel('Phone number').fill('0803 555 0101');
  await context.setOffline(true);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('could not reach Rumfa');
  await context.setOffline(false);
  await button(page, 'Try again').click();

  await expect(
    page.getByRole('button', { name: /Resend code in/ }),
  ).toBeDisabled();
  const help = context.waitForEvent('page');
  await button(page, 'Get help').click();
  await (await help).close();
  expect((await phoneOf(page).log()).opened).toEqual([`${market.url}/help`]);
  const code = await market.lastCode('+2348035550101');
  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await page.getByLabel('6-digit code').pressSequentially(code);
  await button(page, 'Turn on notifications').click();

  await button(page, 'Create store').click();
  await expect(page.getByText('Enter your store name')).toBeVisible();
  await page.getByLabel('Store name').fill('Aṣọ Òkè Ƙasa');
  await expect(page.getByLabel('Handle')).toHaveValue('aso-oke-kasa');
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await page.getByLabel('Handle').fill('aso-oke');
  await expect(page.getByText(/Available: .*\/s\/aso-oke$/)).toBeVisible();
  await page.getByLabel('Category').selectOption('Fashion');
  await page.getByLabel('City').fill('Ibadan');

  await phoneOf(page).deny('camera');
  await button(page, 'Add a logo').click();
  await button(page, 'Take a photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expectAccessible(page);
  await choosePhotos(page, 'teal');

  await page.getByLabel('Search banks').fill('GTBank');
  await expect(page.getByLabel('Bank', { exact: true })).toHaveValue('058');
  await page.getByLabel('Account number').fill('0123456780');
  await page.getByRole('checkbox', { name: 'This is my account' }).check();
  await page.getByLabel('Account number').fill('0001234567');
  await button(page, 'Create store').click();
  await expect(page.getByRole('alert')).toContainText('account');
  await page.getByLabel('Account number').fill('012 345 6789');
  await expect(
    page.getByText('Confirm that this is your account'),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: 'This is my account' }).check();
  await expectAccessible(page);
  await button(page, 'Create store').click();

  await expect(
    page.getByRole('tab', { name: 'Catalogue', selected: true }),
  ).toBeVisible();
  const token = await page.evaluate(() =>
    localStorage.getItem('phone.keychain'),
  );
  expect(await clientFor(market.url, token!).get('/api/store')).toMatchObject({
    name: 'Aṣọ Òkè Ƙasa',
    handle: 'aso-oke',
    accountNumber: '0123456789',
    logoUrl: expect.stringContaining('/photos/'),
  });
});

test('the menu leads to help', async ({ market, openApp }) => {
  const page = await openApp(await market.newSeller());

  await openFromMenu(page, 'Help and safety');

  expect((await phoneOf(page).log()).opened).toEqual([`${market.url}/help`]);
});

test('signing out ends the session on the phone and on the server', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);

  await openFromMenu(page, 'Payouts');
  await page.getByRole('button', { name: 'Back' }).click();
  await openFromMenu(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect
    .poll(async () => (await seller.send('GET', '/api/account')).status)
    .toBe(401);
  await phoneOf(page).relaunch();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});

test('a session ended elsewhere brings back sign-in, and its screens do not load again', async ({
  market,
  openApp,
  page,
}) => {
  const seller = await market.newSeller();
  const tokensSent: unknown[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/api/account')) {
      tokensSent.push(request.headers().authorization);
    }
  });
  // With motion, the screens outlive the session as they slide away.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(seller);
  await expect(page.getByText('First steps')).toBeVisible();

  await seller.post('/auth/sign-out');

  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect(page.getByText('Sales today')).toHaveCount(0);
  expect(new Set(tokensSent)).toEqual(new Set([`Bearer ${seller.token}`]));
});
