import { expect, type Page } from '@playwright/test';
import { newPhone } from '../../support/market';
import { button, link } from './locators';

export async function fillDetails(page: Page) {
  await page.getByLabel('Name').fill('Test Buyer');
  await page.getByLabel('Phone number').fill(newPhone());
  await page.getByLabel('Delivery address').fill('1 Market Road, Kano');
}

/** From a filled checkout page to the paid order's page. */
export async function payOnTheWeb(buyer: Page, total: string) {
  await button(buyer, /^Place order/).click();
  await link(buyer, `Pay ${total}`).click();
  await button(buyer, /^Pay ₦/).click();
  await expect(buyer.locator('.pill')).toHaveText('Paid');
}

export async function confirmOnTheWeb(buyer: Page, orderUrl: string) {
  await buyer.goto(orderUrl);
  await link(buyer, 'I received it').click();
  await button(buyer, 'Yes, I received it').click();
  await expect(buyer.locator('.pill')).toHaveText('Completed');
}
