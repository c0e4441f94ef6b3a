import { devices, type Page } from '@playwright/test';
import { DAYS } from '../support/market';
import { drawJpeg, itemPath, uploadPhoto, withIds } from '../web/shopping';
import { expect, expectAccessible, test } from './fixtures';
import { button, link } from './support/locators';
import { fillDetails } from './support/storePages';

async function expectSound(page: Page, heading: string | RegExp) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await page.waitForLoadState();
  await expectAccessible(page);
  const overflowing = await page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'html, .card, .product, .section, .action-bar',
      ),
    ]
      .filter(box => box.scrollWidth > box.clientWidth)
      .map(box => box.className || box.tagName),
  );
  expect(overflowing).toEqual([]);
}

test('a buyer on a small phone fills a cart, pays, and confirms delivery', async ({
  page,
  market,
}) => {
  const complaints: string[] = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on(
    'console',
    line =>
      line.text().includes('Content Security') && complaints.push(line.text()),
  );
  await page.setViewportSize({ width: 320, height: 640 });
  const seller = await market.newSeller({
    name: 'Ilé Aṣọ da Ƙwalliya Wholesale Fabrics and Accessories',
  });
  await seller.patch('/api/store', {
    deliveryAreas: withIds([{ name: 'Sabon Gari', feeKobo: 1500_00 }]),
    pickupAddress: 'Stall 4',
  });
  const photos = [await uploadPhoto(seller), await uploadPhoto(seller)];
  await seller.addItem({ name: 'W'.repeat(80), priceKobo: 99_999_999_99 });
  await seller.addItem({ name: 'Cap', priceKobo: 1000_00, stock: 2 });
  await seller.addItem({
    name: 'Kaftan',
    photos,
    optionLabel: 'Size',
    options: withIds([
      { name: 'Medium', priceKobo: 8000_00, stock: 5 },
      { name: 'Large', priceKobo: 9000_00, stock: 2 },
    ]),
  });

  await page.goto(seller.store.url);
  await button(page, 'Add Cap to cart').click();
  await button(page, 'One more Cap').click();
  await expect(link(page, 'View cart')).toContainText('₦2,000.00');
  await expect(button(page, 'One more Cap')).toBeDisabled();
  await expectSound(page, /Ƙwalliya/);

  await link(page, 'Kaftan').click();
  await page.getByLabel('Large').check();
  await expect(page.locator('.price')).toHaveText('₦9,000.00');
  await button(page, 'One more').click({ clickCount: 2 });
  await button(page, 'Add to cart').click();
  await expect(page.getByLabel('Quantity')).toHaveAccessibleDescription(
    'Only 2 left',
  );
  await expectSound(page, 'Kaftan');
  await page.getByLabel('Quantity').fill('1');
  await button(page, 'Add to cart').click();
  await expectSound(page, 'Your cart');

  await link(page, 'Check out').click();
  await fillDetails(page);
  await page.getByLabel('Sabon Gari').check();
  await expect(page.locator('.sum')).toContainText('₦12,500.00');
  await expectSound(page, 'Checkout');
  await button(page, /^Place order/).click();
  await expectSound(page, 'One step left');
  await link(page, 'Pay ₦12,500.00').click();
  await button(page, /^Pay ₦/).click();
  await expect(page.locator('.pill')).toHaveText('Paid');

  const [order] = (await seller.get('/api/orders')).data;
  await seller.post(`/api/orders/${order.ref}/ship`);
  await page.reload();
  await expectSound(page, /./);
  await link(page, 'I received it').click();
  await expectSound(page, 'Did you get what you ordered?');
  await button(page, 'Yes, I received it').click();
  await expect(page.locator('.pill')).toHaveText('Completed');
  await link(page, 'Receipt').click();
  await expectSound(page, 'Receipt');
  expect(complaints).toEqual([]);
});

test('an unpaid order can be paid again, and its page shows the payment by itself', async ({
  page,
  market,
}) => {
  const seller = await market.newSeller();
  const { ref, buyerToken } = await seller.order(await seller.addItem());
  for (const method of ['Crypto', 'Bank transfer']) {
    await page.goto(`/o/${buyerToken}`);
    await page.getByLabel(method).check();
    await button(page, 'Pay ₦5,000.00').click();
    await expect(page.getByText('This is a test page')).toBeVisible();
  }

  await page.goto(`/o/${buyerToken}`);
  await expectSound(page, /./);
  await market.pay(ref);
  await expect(page.locator('.pill')).toHaveText('Paid');
  await expect(button(page, /^Pay/)).toBeHidden();
});

test('a problem is reported with a photo that the browser shrinks', async ({
  page,
  market,
}) => {
  const seller = await market.newSeller();
  const { buyerToken } = await seller.shippedOrder(await seller.addItem());
  await page.goto(`/o/${buyerToken}`);
  await link(page, 'Report a problem').click();

  const overTheLimit = Buffer.concat([
    await drawJpeg(3000, 2000),
    Buffer.alloc(10 * 2 ** 20),
  ]);
  await page.getByLabel('Photos').setInputFiles({
    name: 'torn.jpg',
    mimeType: 'image/jpeg',
    buffer: overTheLimit,
  });
  await button(page, 'Send report').click();
  await expect(page.getByLabel('Send photo 1')).toBeChecked();
  await expect(page.getByLabel('What went wrong?')).toBeFocused();
  await expectSound(page, 'Report a problem');

  await page.getByLabel('What went wrong?').fill('It came torn');
  await button(page, 'Send report').click();
  await expect(page.locator('.pill')).toHaveText('Disputed');
  await expect(page.getByAltText('Your report: photo 1')).toHaveJSProperty(
    'naturalWidth',
    200,
  );
  await expectSound(page, /./);
});

test('the landing, search and error pages are accessible', async ({ page }) => {
  for (const [path, heading] of [
    ['/', /safely/],
    ['/find', /Find my order/],
    ['/nowhere', /could not find/],
  ] as const) {
    await page.goto(path);
    await expectSound(page, heading);
  }
});

test.describe('on an Android phone', () => {
  test.use({ userAgent: devices['Pixel 5'].userAgent });

  test('looking at an item on two days counts as repeat interest', async ({
    page,
    market,
  }) => {
    const seller = await market.newSeller();
    const item = await seller.addItem();
    await page.goto(itemPath(seller, item));
    await market.advance(1 * DAYS);
    await page.reload();
    await expect
      .poll(async () => (await seller.get('/api/insights?days=7')).topProducts)
      .toMatchObject([{ repeatBuyers: 1 }]);
  });
});
