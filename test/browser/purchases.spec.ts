import { newPhone } from '../support/market';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { choosePhotos } from './support/actions';
import { shopLink } from './support/buying';
import {
  field,
  screen,
  screenButton,
  sheet,
  sheetButton,
} from './support/locators';
import { orderSummary } from './support/orders';

test('an order is found by code, reported with a photo, and refunded to a bank account', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const buyerPhone = newPhone();
  const { ref } = await seller.shippedOrder(await seller.addItem(), {
    buyerPhone,
    method: 'transfer',
  });

  const page = await openApp(null, shopLink(seller));
  await screenButton(page, 'My orders').click();
  await screenButton(page, 'Find my order').click();
  await field(page, 'Phone number').fill(buyerPhone.replace('+234', '0'));
  await sheetButton(page, 'Send code').click();
  await expect(sheet(page)).toContainText('We sent 6 digits');
  await expectAccessible(page);
  await field(page, '6-digit code').fill(await market.lastCode(buyerPhone));
  await screenButton(page, ref).click();

  await screenButton(page, 'Report a problem').click();
  await expect(sheet(page)).toContainText('Your ₦5,000.00 stays held');
  await field(page, 'What went wrong?').fill('It came torn');
  await sheetButton(page, /Add.*photo/).click();
  await choosePhotos(page, 'teal');
  await sheetButton(page, 'Send report').click();
  await expect(orderSummary(page)).toContainText('Disputed');
  await expect(page.getByText('Found 1 order')).toBeHidden();
  await expect(sheet(page)).toBeHidden();
  await expectAccessible(page);
  expect((await seller.get(`/api/orders/${ref}`)).dispute).toMatchObject({
    reason: 'It came torn',
    buyerEvidence: [expect.any(String)],
  });

  await market.anyone.post('/dev/behaviour', { refunds: 'needs-attention' });
  await seller.post(`/api/orders/${ref}/refund`);
  await market.advance();
  await market.anyone.post('/dev/behaviour', { refunds: 'processed' });
  await screenButton(page, 'Give your bank details').click();
  await page
    .getByRole('combobox', { name: 'Bank' })
    .selectOption('Zenith Bank');
  await field(page, 'Account number').fill('012 345 6789');
  await expectAccessible(page);
  await sheetButton(page, 'Send my refund here').click();
  await expect(sheet(page)).toBeHidden();
  await market.advance();
  await expect(screenButton(page, 'Give your bank details')).toBeHidden();
  await expect(orderSummary(page)).toContainText(/₦5,000.00 .*refunded/);
});

test('offline, an order can be read but not acted on, and it catches up afterwards', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem();
  const { ref, buyerToken } = await seller.order(item);
  const page = await openApp(null, { link: `rumfa://o/${buyerToken}` });
  await expect(screenButton(page, 'Pay ₦5,000.00')).toBeEnabled();
  await expectAccessible(page);

  await page.route(`${market.url}/**`, route => route.abort());
  await phoneOf(page).relaunch();
  await expect(orderSummary(page)).toContainText('Awaiting payment');
  await expect(screenButton(page, 'Pay ₦5,000.00')).toBeDisabled();
  await expect(screenButton(page, 'Drop this order')).toBeDisabled();

  await market.pay(ref);
  await seller.post(`/api/orders/${ref}/ship`, {
    trackingNote: 'With the rider',
  });
  await page.unrouteAll();
  await expect(screen(page)).toContainText('With the rider');
  await page.context().setOffline(true);
  await expect(screenButton(page, 'I received it')).toBeDisabled();
  await expect(screenButton(page, 'Report a problem')).toBeDisabled();
});

test('a crypto refund is claimed in the browser', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { ref, buyerToken } = await seller.paidOrder(await seller.addItem(), {
    method: 'crypto',
  });
  await seller.post(`/api/orders/${ref}/refund`);
  await market.advance();
  const { refunds } = await market.anyone.get(`/api/purchases/${buyerToken}`);

  const page = await openApp(null, { link: `rumfa://o/${buyerToken}` });
  const opened = page.context().waitForEvent('page');
  await screenButton(page, 'Claim your refund').click();
  await expect(await opened).toHaveURL(refunds[0].claimUrl);
});
