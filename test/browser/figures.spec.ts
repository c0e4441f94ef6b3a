import { randomUUID } from 'node:crypto';
import { DAYS, type Market } from '../support/market';
import { expect, expectAccessible, phoneOf, test as shared } from './fixtures';
import { openTab } from './support/actions';

// A fixture of its own gives this file its own server, whose clock it moves by months.
const test = shared.extend<object, { ownServer: void }>({
  ownServer: [({}, provide) => provide(), { scope: 'worker', auto: true }],
});

test.use({ timezoneId: 'America/Los_Angeles' });

async function goToNewYearsEve(market: Market) {
  const now = await market.advance();
  const eve = Date.UTC(now.getUTCFullYear() + 1, 11, 31, 23, 30);
  return market.advance(Math.round((eve - now.getTime()) / 1000));
}

test('a sale at 23:30 UTC on 31 December counts on 1 January, and on no later day', async ({
  market,
  openApp,
  page,
}) => {
  const now = await goToNewYearsEve(market);
  const seller = await market.newSeller();
  await seller.paidOrder(await seller.addItem());
  await page.clock.install({ time: now });
  await openApp(seller);
  const screen = page.getByRole('main');
  const reading = screen.getByRole('status').filter({ hasText: '₦' });

  await expect(reading).toHaveText(
    /^Sales today₦5,000.00\w+ 1 Jan · 1 paid order$/,
  );
  await openTab(page, 'Insights');
  await expect(reading).toHaveText(/^\w+ 1 Jan₦5,000.00$/);
  await page.getByRole('button', { name: 'Day before' }).click();
  await expect(reading).toHaveText(/ 31 Dec₦0.00$/);

  await test.step('offline the next day, the kept figures name their own day', async () => {
    await page.route(`${market.url}/**`, route => route.abort());
    await page.clock.fastForward(DAYS * 1000);
    await market.advance(DAYS);
    await expect(screen).toContainText(/7 days to \w+ 1 Jan₦5,000.00/);
    await phoneOf(page).relaunch();
    await expect(reading).toHaveText(/^Sales on \w+ 1 Jan₦5,000.00/);
    await openTab(page, 'Insights');
    await expect(screen).toContainText(/7 days to \w+ 1 Jan₦5,000.00/);
    await expect(screen).toContainText('Silk Scarf3 left');
  });

  await openTab(page, 'Home');
  await page.unrouteAll();
  await expect(reading).toHaveText(/^Sales today₦0.00\w+ 2 Jan/);
});

test('Insights compares periods, reads out a touched day and lists scarce stock first', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const scarf = await seller.addItem({ stock: 9 });
  await seller.addItem({
    name: 'Cap',
    optionLabel: 'Size',
    options: [
      { id: randomUUID(), name: 'Small', priceKobo: 2000_00, stock: 7 },
      { id: randomUUID(), name: 'Large', priceKobo: 2000_00, stock: 0 },
    ],
  });
  const beads = Array.from({ length: 300 }, (_, n) => `Bead ${n},100,50`);
  await seller.post(
    '/api/items/import',
    Buffer.from(['Name,Price,Stock', ...beads].join('\n')),
    { 'content-type': 'text/csv' },
  );
  const buyerPhone = '+2348035550177';
  await seller.paidOrder(scarf, { qty: 2 });
  await market.advance(5 * DAYS);
  await seller.paidOrder(scarf, { buyerPhone, qty: 2 });
  await market.advance(3 * DAYS);
  await seller.paidOrder(scarf, { buyerPhone });
  const page = await openApp(seller);
  const screen = page.getByRole('main');
  await openTab(page, 'Insights');

  await expect(screen).toContainText(
    '₦15,000.00Up 50%Was ₦10,000.00 in the 7 days before',
  );
  await expect(screen).toContainText('Orders2Was 1Up 100%');
  await expect(screen).toContainText(
    'Average order₦7,500.00Was ₦10,000.00Down 25%',
  );
  await expect(screen).toContainText('Silk Scarf1 repeat buyer · 3 sold');
  const chart = page.getByRole('slider', { name: 'Revenue by day' });
  await chart.click();
  await expect(screen.getByRole('status')).toContainText('₦10,000.00');
  await expect(chart).toHaveAttribute('aria-valuetext', /: ₦10,000.00$/);
  await expectAccessible(page);

  await page.getByRole('tab', { name: '90 days' }).click();
  await expect(screen).toContainText('Last 90 days₦25,000.00');
  await expect(chart).toHaveAttribute('aria-valuemax', '89');

  await expect(screen).toContainText(
    'Cap (Large)Sold outSilk Scarf4 leftCap (Small)7 leftBead',
  );
  expect(
    await page.getByRole('button', { name: /^Bead/ }).count(),
  ).toBeLessThan(100);
});
