import type { Page } from '@playwright/test';
import type { Scene } from './scene';
import { press } from './screen';
import { expectFit, inspect, see, type Tour } from './tour';

const WIDTHS = [320, 390, 768, 1280];
const USUAL_TEXT_SIZE = 16;

/** At every width, and at the narrowest with the browser's text size doubled. */
export async function inspectPage(page: Page, name: string) {
  await page.waitForLoadState();
  const browser = await page.context().newCDPSession(page);
  const setTextSize = (standard: number) =>
    browser.send('Page.setFontSizes', { fontSizes: { standard } });
  await setTextSize(2 * USUAL_TEXT_SIZE);
  await expectFit(page, `${name} in large text`, Math.min(...WIDTHS));
  await setTextSize(USUAL_TEXT_SIZE);
  await inspect(page, name, WIDTHS);
}

type Steps = (tour: Tour) => Promise<unknown>;

/** For each route, its views in order: each is reached from the one before. */
export type Pages = Record<string, Record<string, Steps>>;

export const at =
  (path: string | ((scene: Scene) => string), shown: string): Steps =>
  async tour => {
    await tour.page.goto(typeof path === 'string' ? path : path(tour));
    await see(tour.page, shown);
  };

export const pressing =
  (name: string, shown: string | RegExp) =>
  async ({ page }: { page: Page }) => {
    await press(page, name);
    await see(page, shown);
    await page.waitForLoadState();
  };

export const sending =
  (
    label: string,
    text: (tour: Tour) => string | Promise<string>,
    name: string,
    shown: string,
  ): Steps =>
  async tour => {
    await tour.page.getByLabel(label).fill(await text(tour));
    await pressing(name, shown)(tour);
  };
