import type { Page } from '@playwright/test';
import { DAY_MS, lagosDay, parseLagosTime } from '@rumfa/contract';
import { MINUTES, type Market } from '../../support/market';
import { expect, test as shared } from '../fixtures';
import { openFromMenu, openTab, tap, type } from '../support/actions';
import { screen } from '../support/locators';
import { orderCard, orderSummary } from '../support/orders';

interface Calendar {
  /** A Lagos time, some days after the test's first day. */
  at(day: number, time?: string): Date;
  /** Moves the server's clock and both phones' clocks there. */
  goTo(day: number, time: string): Promise<void>;
}

/** `page` is the seller's phone and `buyer` is another. Day 0 is always a day still to come. */
export const test = shared.extend<{ buyer: Page; calendar: Calendar }>({
  buyer: async ({ browser }, provide, testInfo) => {
    testInfo.slow();
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  calendar: async ({ market, page, buyer }, provide) => {
    const start = (await market.advance()).getTime() + 2 * DAY_MS;
    const at = (day: number, time = '12:00') =>
      parseLagosTime(`${lagosDay(start + day * DAY_MS)}T${time}`)!;
    await provide({
      at,
      async goTo(day, time) {
        const ahead = Number(at(day, time)) - Number(await market.advance());
        const now = await market.advance(Math.ceil(ahead / 1000));
        await page.clock.setSystemTime(now);
        await buyer.clock.setSystemTime(now);
      },
    });
  },
});

export async function addOptions(
  app: Page,
  label: string,
  options: [name: string, price: string, stock: string][],
) {
  for (const [index, [name, price, stock]] of options.entries()) {
    const option = `Option ${index + 1}`;
    await tap(app, index === 0 ? /^Add options/ : 'Add another option');
    await type(app, option, name);
    await type(app, `${option} price`, price);
    await type(app, `${option} stock`, stock);
  }
  await type(app, 'Buyers choose', label);
}

export async function saveItem(app: Page) {
  const synced = app.waitForResponse(
    reply =>
      reply.url().endsWith('/api/items') && reply.request().method() === 'POST',
  );
  await tap(app, 'Save');
  await synced;
}

export async function openPaidOrder(app: Page, total: string) {
  await openTab(app, 'Orders');
  await orderCard(app, 'Test Buyer').filter({ hasText: total }).click();
  await expect(orderSummary(app)).toContainText(`${total}Paid`);
}

/** From one of the tabs: lets the payout leave, and finds nothing left behind. */
export async function expectPayout(app: Page, market: Market, amount: string) {
  await market.advance(11 * MINUTES);
  await openFromMenu(app, 'Payouts');
  await expect(screen(app)).toContainText(`${amount}Sent`);
  await expect(screen(app)).toContainText('₦0.00Available₦0.00Held in escrow');
}
