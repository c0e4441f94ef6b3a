import type { Page } from '@playwright/test';
import { upload } from '../../sellers/pictures';
import type { Market } from '../../support/market';
import { drawJpeg } from '../../web/shopping';
import { openTab } from './actions';
import { screenButton, sheet, sheetButton } from './locators';

export const orderCard = (page: Page, ref: string | RegExp) =>
  screenButton(page, ref);

/** The amount, buyer and status at the top of the open order. */
export const orderSummary = (page: Page) =>
  page.getByRole('group', { name: 'Summary' });

export async function openOrder(page: Page, ref: string) {
  await openTab(page, 'Orders');
  await orderCard(page, ref).click();
  await orderSummary(page).waitFor();
}

/** Presses a button of the open order, and then the one that confirms it. */
export async function actOnOrder(page: Page, action: string, confirm = action) {
  await screenButton(page, action).click();
  await sheetButton(page, confirm).click();
  await sheet(page).waitFor({ state: 'detached' });
}

export async function reportProblem(
  market: Market,
  buyerToken: string,
  reason: string,
  photoCount = 0,
) {
  const path = `/api/purchases/${buyerToken}`;
  const photos: string[] = [];
  while (photos.length < photoCount) {
    const bytes = await drawJpeg(800, 600 + photos.length);
    photos.push(await upload(market.anyone, `${path}/evidence`, bytes));
  }
  await market.anyone.post(`${path}/dispute`, { reason, photos });
}
