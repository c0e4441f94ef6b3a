import type { Page } from '@playwright/test';
import { newPhone } from '../../support/market';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
export const link = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name });

export async function fillDetails(page: Page) {
  await page.getByLabel('Name').fill('Test Buyer');
  await page.getByLabel('Phone number').fill(newPhone());
  await page.getByLabel('Delivery address').fill('1 Market Road, Kano');
}
