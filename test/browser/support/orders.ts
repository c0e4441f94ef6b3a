import type { Page } from '@playwright/test';
import type { Market } from '../../support/market';
import { drawJpeg } from '../../web/shopping';
import { openTab } from './actions';

export const orderCard = (page: Page, ref: string | RegExp) =>
  page.getByRole('main').getByRole('button', { name: ref });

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
  await page.getByRole('main').getByRole('button', { name: action }).click();
  await page.getByRole('dialog').getByRole('button', { name: confirm }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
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
    const type = { 'content-type': 'image/jpeg' };
    photos.push(
      (await market.anyone.post(`${path}/evidence`, bytes, type)).url,
    );
  }
  await market.anyone.post(`${path}/dispute`, { reason, photos });
}
