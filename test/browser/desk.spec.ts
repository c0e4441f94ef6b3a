import type { Page } from '@playwright/test';
import { plain, upload } from '../sellers/pictures';
import { MINUTES, type Market } from '../support/market';
import { expect, expectAccessible, test } from './fixtures';

const REVIEWER = 'reviewer@example.com';

const press = (page: Page, name: string) =>
  page.getByRole('button', { name }).click();
const follow = (page: Page, name: string) =>
  page.getByRole('link', { name }).first().click();

/** The page has arrived, fits its screen and passes axe. */
async function expectPage(page: Page, heading: string) {
  await expect(page.locator('h1')).toHaveText(heading);
  expect(
    await page
      .locator('html')
      .evaluate(root => root.scrollWidth - root.clientWidth),
  ).toBe(0);
  await expectAccessible(page);
}

async function signIn(page: Page, market: Market) {
  await page.goto('/admin');
  await expectPage(page, 'Operations desk');
  await page.getByLabel('Work e-mail').fill(REVIEWER);
  await press(page, 'Send code');
  await expectPage(page, 'Check your e-mail');
  await page.getByLabel('Code').fill(await market.lastCode(REVIEWER));
  await page.keyboard.press('Enter');
  await expectPage(page, 'Queue');
}

const outcomes = [
  {
    choice: 'Release to seller',
    move: 'Release ₦4,800.00',
    receiver: 'Test Stall',
    status: 'Completed',
    paidOut: [4800_00],
    refunded: [],
    width: 1280,
  },
  {
    choice: 'Refund buyer',
    move: 'Refund ₦5,000.00',
    receiver: 'Test Buyer',
    status: 'Refunded',
    paidOut: [],
    refunded: [5000_00],
    width: 320,
  },
];

for (const { choice, move, receiver, width, ...ending } of outcomes) {
  test(`a buyer’s report reaches the desk and ends in "${choice}"`, async ({
    page,
    market,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    const seller = await market.newSeller();
    const { ref, buyerToken } = await seller.shippedOrder(
      await seller.addItem({ photos: [await upload(seller)] }),
    );
    await page.goto(`/o/${buyerToken}`);
    await follow(page, 'Report a problem');
    await page.getByLabel('What went wrong?').fill('It came torn');
    const buffer = await plain().jpeg().toBuffer();
    await page
      .getByLabel('Photos')
      .setInputFiles({ name: 'tear.jpg', mimeType: 'image/jpeg', buffer });
    await press(page, 'Send report');
    await expect(page.locator('.pill')).toHaveText('Disputed');
    await seller.post(`/api/orders/${ref}/answer`, {
      response: 'It left here whole',
      photos: [await upload(seller, `/api/orders/${ref}/evidence`)],
    });

    await signIn(page, market);
    await page
      .getByRole('article')
      .filter({ hasText: ref })
      .getByText('Review dispute')
      .click();
    await expectPage(page, ref);
    await expect(page.locator('.sides p')).toHaveText([
      'It came torn',
      'It left here whole',
    ]);
    for (const source of ['buyer’s report', 'seller’s answer', 'Silk Scarf']) {
      await expect(page.getByAltText(source)).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    }

    await follow(page, choice);
    await press(page, move);
    await expect(page.getByLabel('Reason')).toHaveAccessibleDescription(
      'Say why',
    );
    await expectPage(page, `${move} to ${receiver}?`);
    await page.getByLabel('Reason').fill('The photos settle it');
    await press(page, move);
    await expect(page.getByRole('status')).toContainText(ref);
    await follow(page, 'Decisions');
    await expectPage(page, 'Decisions');

    await market.advance(11 * MINUTES);
    const { data: payouts } = await seller.get('/api/payouts');
    const { refunds } = await market.processor();
    expect(payouts.map(payout => payout.amountKobo)).toEqual(ending.paidOut);
    expect(
      refunds
        .filter(refund => refund.chargeReference.startsWith(ref))
        .map(refund => refund.amountKobo),
    ).toEqual(ending.refunded);
    await page.goto(`/o/${buyerToken}`);
    await expect(page.locator('.pill')).toHaveText(ending.status);
    await expect(page.getByText('The photos settle it')).toBeVisible();
  });
}

test('a reviewer finds a store, suspends it, reads the audit and signs out', async ({
  page,
  context,
  market,
}) => {
  const seller = await market.newSeller({ name: 'Doubtful Deals' });
  await seller.paidOrder(await seller.addItem());
  await signIn(page, market);
  const guarded = { httpOnly: true, sameSite: 'Lax', path: '/admin' };
  expect(await context.cookies()).toMatchObject([guarded, guarded]);

  for (const tab of ['Orders', 'Stores']) {
    await follow(page, tab);
    await page.getByRole('searchbox').fill('doubt');
    await press(page, 'Search');
    await expect(page.locator('.tile')).toContainText('Doubtful Deals');
    await expectPage(page, tab);
  }
  await follow(page, 'Doubtful Deals');
  await follow(page, 'Suspend store');
  await page.getByLabel('Reason').fill('Three false waybills');
  await press(page, 'Suspend store');
  await expect(page.getByRole('alert')).toContainText('Suspended since');
  await expectPage(page, 'Doubtful Deals');

  await follow(page, 'Audit');
  await expectPage(page, 'Audit');
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/admin/sign-in');
  await page.goBack();
  await expect(page.locator('h1')).toHaveText('Operations desk');
});
