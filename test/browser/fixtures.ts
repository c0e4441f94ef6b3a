import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { marketAt, type Market } from '../support/market';
import { startServerProcess } from './support/serverProcess';

export { expect };
export { phoneOf } from './support/phone';

interface OpenOptions {
  /** The link that launches the app, such as `rumfa://s/handle`. */
  link?: string;
  /** A page of another context, for a second phone. */
  page?: Page;
}

interface TestFixtures {
  /** Signed in, with notifications allowed, when given a seller. */
  openApp: (
    seller?: { token: string } | null,
    options?: OpenOptions,
  ) => Promise<Page>;
}

interface WorkerFixtures {
  market: Market;
  appUrl: string;
}

function preparePhone({
  serverUrl,
  token,
}: {
  serverUrl: string;
  token?: string;
}) {
  window.serverUrl = serverUrl;
  // Once only, so that signing out lasts through a reload.
  if (token && !localStorage.getItem('prepared')) {
    localStorage.setItem('prepared', 'yes');
    localStorage.setItem('phone.keychain', token);
    localStorage.setItem('phone.notifications', 'granted');
  }
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  market: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(marketAt(server.url));
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    async ({}, provide) => {
      const { serveBuiltApp } = await import('./support/builtApp');
      const app = await serveBuiltApp();
      await provide(app.url);
      await app.close();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ market }, provide) => provide(market.url),

  openApp: async ({ page: firstPage, market, appUrl }, provide) => {
    const pageErrors: string[] = [];
    await provide(
      async (seller, { link = 'rumfa://', page = firstPage } = {}) => {
        page.on('pageerror', error =>
          pageErrors.push(error.stack || error.message),
        );
        await page.addInitScript(preparePhone, {
          serverUrl: market.url,
          token: seller?.token,
        });
        await page.goto(link.replace('rumfa://', appUrl));
        return page;
      },
    );
    expect(pageErrors).toEqual([]);
  },
});

/** Fails on any WCAG 2.2 A or AA violation that axe finds on the page. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // No page has frames, so axe need not open a second tab to finish in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
  expect(found).toEqual([]);
}
