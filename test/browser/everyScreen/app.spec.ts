import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import { accountScreens } from './accountScreens';
import { buyerScreens } from './buyerScreens';
import type { AppTour, Screen } from './screen';
import { sellerScreens } from './sellerScreens';
import { attempt, expectFit, inspect, see, test as base } from './tour';

const WIDTHS = [320, 390, 768];
const LARGEST_FONT_SCALE = 2;
const OFFLINE = /^Offline — (changes will sync|reconnecting)$/;
const screens = { ...sellerScreens, ...accountScreens, ...buyerScreens };

async function resetPhone(token?: string) {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    await new Promise(done => {
      indexedDB.deleteDatabase(name!).onsuccess = done;
    });
  }
  if (token) {
    localStorage.setItem('phone.keychain', token);
  }
}

const test = base.extend<{ tour: AppTour }>({
  tour: async ({ scene, market, appUrl, openApp }, provide) => {
    const page = await openApp();
    const launch: AppTour['launch'] = async (who, path = '') => {
      const blank = `${appUrl}blank`;
      await page.route(
        blank,
        route => route.fulfill({ contentType: 'text/html', body: '' }),
        { times: 1 },
      );
      await page.goto(blank);
      await page.evaluate(resetPhone, who?.token);
      await page.goto(appUrl + path);
      await page.addStyleTag({ content: '#banners { display: none }' });
    };
    await provide({ ...scene, page, market, launch });
  },
});

// With a mouse, a wide window would show the app in a phone-sized frame.
test.use({ hasTouch: true });
test.describe.configure({ timeout: 300_000 });

const skeletons = (page: Page) =>
  page.getByRole('progressbar', { name: 'Loading', exact: true });

async function inspectApp(page: Page, name: string) {
  const scaleText = (scale: number) =>
    page.evaluate(to => window.phone.setFontScale(to), scale);
  await scaleText(LARGEST_FONT_SCALE);
  await expectFit(page, `${name} in large text`, Math.min(...WIDTHS));
  await scaleText(1);
  await inspect(page, name, WIDTHS);
}

async function inspectLoaded(page: Page, name: string) {
  await expect(skeletons(page)).toHaveCount(0);
  await inspectApp(page, name);
}

async function visitFilled(tour: AppTour, name: string, screen: Screen) {
  const { page } = tour;
  await screen.open(tour);
  await see(page, screen.shows);
  await inspectLoaded(page, name);
  if (!screen.sameOffline) {
    await page.context().setOffline(true);
    await see(page, OFFLINE);
    await inspectApp(page, `${name} offline`);
    await page.context().setOffline(false);
    await expect(page.getByText(OFFLINE)).toBeHidden();
  }
  for (const [view, steps] of Object.entries(screen.views ?? {})) {
    await steps(tour);
    await inspectLoaded(page, `${name} ${view}`);
  }
}

async function visitEmpty(tour: AppTour, name: string, screen: Screen) {
  if (screen.empty) {
    await screen.open({ ...tour, seller: tour.emptySeller });
    await see(tour.page, screen.empty);
    await inspectLoaded(tour.page, `${name} empty`);
  }
}

async function visitUnanswered(tour: AppTour, name: string, screen: Screen) {
  const { page } = tour;
  if (screen.reads) {
    let fail = () => {};
    const failing = new Promise<void>(resolve => (fail = resolve));
    await page.route(screen.reads, async route => {
      await failing;
      await route.fulfill({ status: 500, json: {} });
    });
    await screen.open(tour);
    await screen.toReading?.(tour);
    await skeletons(page).first().waitFor();
    await inspectApp(page, `${name} loading`);
    fail();
    await see(page, 'Try again');
    await inspectApp(page, `${name} failed`);
    await page.context().setOffline(true);
    await see(page, /No connection|None saved on this phone/);
    await inspectApp(page, `${name} offline with nothing kept`);
  }
}

test('the tour has every screen of the app', () => {
  const registered = ['Stack', 'Tab'].flatMap(kind =>
    [
      ...readFileSync(
        new URL(
          `../../../src/navigation/${kind}Navigator.tsx`,
          import.meta.url,
        ),
        'utf8',
      ).matchAll(/\sname="(\w+)"/g),
    ].map(([, name]) => name),
  );
  expect(Object.keys(screens).sort()).toEqual(registered.sort());
});

for (const [name, screen] of Object.entries(screens)) {
  test(`the ${name} screen fits and is accessible in every state`, async ({
    tour,
  }) => {
    for (const visit of [visitFilled, visitEmpty, visitUnanswered]) {
      await attempt(name, () => visit(tour, `app ${name}`, screen));
      await tour.page.unrouteAll({ behavior: 'ignoreErrors' });
      await tour.page.context().setOffline(false);
    }
  });
}
