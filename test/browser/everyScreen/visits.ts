import type { Page } from '@playwright/test';
import type { Scene } from './scene';
import { press } from './screen';
import { see, type Tour } from './tour';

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
