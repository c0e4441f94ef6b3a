import type { Page } from '@playwright/test';
import { newPhone } from '../../support/market';
import { field, screenButton, type Name } from './locators';

export { sheetButton } from './locators';

export const shopLink = (seller: { store: { handle: string } }, path = '') => ({
  link: `rumfa://s/${seller.store.handle}${path}`,
});

export async function goToCheckout(page: Page) {
  await screenButton(page, 'View cart').click();
  await screenButton(page, 'Check out').click();
}

export async function fillCheckout(page: Page, phone = newPhone()) {
  await field(page, 'Name').fill('Test Buyer');
  await field(page, 'Phone number').fill(phone);
  await field(page, /address or note/i).fill('1 Market Road, Kano');
}

/** Presses the button, and gives the page that opens in the phone's browser. */
export async function openPayment(page: Page, button: Name = 'Place order') {
  const opened = page.context().waitForEvent('page');
  await screenButton(page, button).click();
  return opened;
}

export async function payInBrowser(page: Page, button?: Name) {
  const payment = await openPayment(page, button);
  await payment.getByRole('button', { name: /^Pay ₦/ }).click();
  await payment.waitForURL('**/o/**');
  await payment.close();
}
