import { HOURS } from '../support/market';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { choosePhotos, openFromMenu, tap } from './support/actions';

test('a seller edits the store, switches the assistant off, pauses and resumes', async ({
  context,
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const saved = () => seller.get('/api/store');
  const page = await openApp(seller);
  await openFromMenu(page, 'Settings');
  await tap(page, /^Store details/);

  await page.getByLabel('Store name').fill('Ọjà Ọba');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Add a logo');
  await choosePhotos(page, 'teal');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await context.setOffline(false);
  await tap(page, 'Save');
  await expect.poll(saved).toMatchObject({
    name: 'Ọjà Ọba',
    logoUrl: expect.stringContaining('/photos/'),
  });

  const pause = page.getByRole('switch', { name: 'Pause orders' });
  await expect(pause).toBeVisible();
  await context.setOffline(true);
  await pause.click();
  await expect(page.getByText('could not reach Rumfa')).toBeVisible();
  await expect(pause).not.toBeChecked();
  await context.setOffline(false);
  await pause.click();
  await page.getByRole('switch', { name: 'Store assistant' }).click();
  await expect
    .poll(saved)
    .toMatchObject({ paused: true, assistantEnabled: false });

  await tap(page, /^Help and safety/);
  expect((await phoneOf(page).log()).opened).toEqual([`${market.url}/help`]);

  await tap(page, 'Back');
  await expect(page.getByText('Your store is paused')).toBeVisible();
  await tap(page, 'Resume orders');
  await expect(page.getByRole('main')).toContainText('Taking orders');
  expect(await saved()).toMatchObject({ closedNotice: null });
});

test('a seller adds, corrects and removes delivery areas, and offers pickup', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);
  async function saveArea(name: string, fee: string) {
    await page.getByLabel('Area', { exact: true }).fill(name);
    await page.getByLabel('Delivery fee').fill(fee);
    await tap(page, 'Save');
  }
  await openFromMenu(page, 'Settings');
  await tap(page, /^Delivery and pickup/);

  await tap(page, 'Add an area');
  await saveArea('Yaba', '1,500');
  await tap(page, 'Add an area');
  await saveArea(' yaba', '2000');
  await expect(page.getByRole('alert')).toHaveText(
    'You already have an area with this name',
  );
  await saveArea('Lekki', 'two thousand');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter an amount, like 5,000',
  );
  await expectAccessible(page);
  await saveArea('Lekki', '2000');
  await tap(page, 'Lekki ₦2,000.00');
  await saveArea('Lekki Phase 1', 'N2.5k');
  await tap(page, 'Yaba ₦1,500.00');
  await tap(page, 'Remove');
  await tap(page, /^Offer pickup/);
  await page.getByLabel('Pickup address').fill('Shop 4,\nTejuosho Market');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /^Shop 4/ })).toBeVisible();

  expect(await seller.get('/api/store')).toMatchObject({
    deliveryAreas: [{ name: 'Lekki Phase 1', feeKobo: 2500_00 }],
    pickupAddress: 'Shop 4, Tejuosho Market',
  });
  await tap(page, 'Back');
  await expect(page.getByText('1 area, pickup offered')).toBeVisible();
  await expectAccessible(page);
});

test('a seller sets opening hours, and Home says when the store next opens', async ({
  market,
  openApp,
  page,
}) => {
  const seller = await market.newSeller();
  await page.clock.install({ time: '2024-03-10T12:00:00+01:00' });
  await openApp(seller);
  const day = (name: string) => page.getByRole('group', { name });
  await openFromMenu(page, 'Settings');
  await tap(page, /^Opening hours/);

  await page.getByRole('radio', { name: 'Set hours' }).click();
  await day('Monday').getByLabel('Opens').selectOption('6:00 pm');
  await day('Monday').getByLabel('Closes').selectOption('1:30 am');
  await tap(page, 'Use on every open day');
  await expect(day('Friday')).toContainText('Open into the next day');
  await day('Monday').getByRole('switch').click();
  await expectAccessible(page);
  await tap(page, 'Save');

  await expect(
    page.getByText('5 days a week, 6:00 pm to 1:30 am'),
  ).toBeVisible();
  expect((await seller.get('/api/store')).openingHours).toEqual(
    [2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      opens: '18:00',
      closes: '01:30',
    })),
  );
  await tap(page, 'Back');
  await expect(page.getByText('order from Tue 12 Mar, 6:00 pm')).toBeVisible();
});

test('changing the payout account takes a fresh code and pauses payouts', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);
  async function confirm(code: string) {
    await page.getByLabel('6-digit code').fill(code);
    await tap(page, 'Confirm change');
  }
  await openFromMenu(page, 'Settings');
  await tap(page, /^Payout account/);
  await expect(page.getByText('Payouts pause for 24 hours')).toBeVisible();
  await tap(page, 'Change account');

  await page.getByLabel('Search banks').fill('GTBank');
  await page.getByLabel('Account number').fill('0123456789');
  await tap(page, 'Send code');
  await expect(page.getByText('already your payout account')).toBeVisible();
  await page.getByLabel('Account number').fill('0987654321');
  await page.getByRole('checkbox', { name: 'This is my account' }).check();
  await tap(page, 'Send code');
  await expect(page.getByText('We sent six digits')).toBeVisible();
  const code = await market.lastCode(seller.phone);
  await confirm(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  expect(await seller.get('/api/store')).toMatchObject({
    accountNumber: '0123456789',
  });
  await expectAccessible(page);
  await confirm(code);

  await expect(page.getByText('payouts start again on')).toBeVisible();
  expect(await seller.get('/api/store')).toMatchObject({
    accountNumber: '0987654321',
    payoutsPausedUntil: expect.any(String),
  });
});

test('deletion waits for held money, can be withdrawn, and ends at sign-in', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { buyerToken } = await seller.shippedOrder(
    await seller.addItem({ protectDefault: true }),
  );
  const page = await openApp(seller);
  async function askForDeletion() {
    await tap(page, /^Delete account Close your store/);
    await tap(page, 'Delete my account');
    await tap(page, 'Delete');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(
      page.getByRole('button', { name: 'Keep my account' }),
    ).toBeVisible();
  }
  await openFromMenu(page, 'Settings');

  await askForDeletion();
  await expect(
    page.getByText('1 sent order for the buyer to confirm'),
  ).toBeVisible();
  await expectAccessible(page);
  await market.advance(HOURS);
  await tap(page, 'Keep my account');
  await expect(page.getByRole('main')).toContainText('Taking orders');
  expect(await seller.get('/api/store')).toMatchObject({
    deletionRequestedAt: null,
  });

  await askForDeletion();
  await market.anyone.post(`/api/purchases/${buyerToken}/confirm`);
  await expect(page.getByText('₦4,800.00 to reach your bank')).toBeVisible();
  await market.advance(HOURS);
  await market.advance(HOURS);
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(page.getByText('Your account is closed')).toBeVisible();
});
