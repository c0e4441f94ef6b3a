import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Market } from '../../support/market';
import { expect, expectAccessible, test as base } from '../fixtures';
import { layoutFaults } from './layoutFaults';
import { overlapFaults } from './overlapFaults';
import { setScene, type Scene } from './scene';

const HEIGHT = 640;
const TALLEST_PICTURE = 2600;
const picturesFolder = process.env.SCREENSHOTS;

/** With a worker fixture of its own, the tour also gets a server of its own. */
export const test = base.extend<{}, { scene: Scene }>({
  scene: [
    async ({ market }, provide) => provide(await setScene(market)),
    { scope: 'worker', timeout: 120_000 },
  ],
});

export interface Tour extends Scene {
  page: Page;
  market: Market;
}

export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** A failure fails the test, but the tour goes on. */
export function attempt(name: string, steps: () => Promise<unknown>) {
  return test
    .step(name, steps)
    .catch(error => expect.soft(error.message, name).toBeUndefined());
}

async function resize(page: Page, width: number, height = HEIGHT) {
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    await document.fonts.ready;
    // The app measures itself in one frame and redraws in a later one.
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Lists scroll inside the window, so it is made tall enough to show their ends. */
async function savePicture(page: Page, width: number, path: string) {
  const unseen = await page.evaluate(() =>
    Math.max(
      0,
      ...[
        ...(
          document.querySelector('[aria-modal=true]') ?? document
        ).querySelectorAll('*'),
      ]
        .filter(
          element =>
            element === document.documentElement ||
            getComputedStyle(element).overflowY === 'auto',
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  if (unseen > 0) {
    await resize(page, width, Math.min(HEIGHT + unseen, TALLEST_PICTURE));
  }
  await page.screenshot({ path });
}

export async function expectFit(page: Page, name: string, width: number) {
  await resize(page, width);
  const faults = async () => [
    ...(await page.evaluate(layoutFaults)),
    ...(await page.evaluate(overlapFaults)),
  ];
  await attempt(`${name} fits ${width} px`, () =>
    expect.poll(faults, { timeout: 5000 }).toEqual([]),
  );
  if (picturesFolder) {
    const file = `${name} ${width}`.replace(/\W+/g, '-');
    await savePicture(page, width, join(picturesFolder, `${file}.png`));
    await page.setViewportSize({ width, height: HEIGHT });
  }
}

export async function inspect(page: Page, name: string, widths: number[]) {
  // Narrowest last, where axe has the most to find.
  for (const width of widths.toSorted((a, b) => b - a)) {
    await expectFit(page, name, width);
  }
  await attempt(`${name} is accessible`, () => expectAccessible(page));
}
