import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './fixtures';
import { openTab } from './support/actions';

async function chooseFile(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a(nother)? file/ }).click();
  const buffer = Buffer.from(text);
  await (
    await chooser
  ).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer });
}

test('a trader previews a spreadsheet, imports it and exports the result', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem({ name: 'Garri', stock: 4 });
  const page = await openApp(seller);
  const screen = page.getByRole('main');
  const press = (name: string) => page.getByRole('button', { name }).click();
  await openTab(page, 'Catalogue');
  await press('More');
  await press('Import or export');
  await expectAccessible(page);

  await chooseFile(page, 'x'.repeat(5 * 1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('over 5 MB');
  await expectAccessible(page);
  await chooseFile(
    page,
    'Product;Price;Qty\nPalm oil;₦1,800;24\nBeans;1,8,0;3\nGarri;900;50',
  );
  await expect(screen).toContainText('1To add1To update');
  await expect(screen).toContainText('Row 3');
  await expect(screen).toContainText('₦900.00 · 4 in stock');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Overwrite stock counts' }).click();
  await expect(screen).toContainText('₦900.00 · 50 in stock');
  expect((await seller.get('/api/items')).data).toMatchObject([{ stock: 4 }]);

  await press('Import 2 items');
  await expect(screen).toContainText('1Added1Updated');
  await expectAccessible(page);
  await press('See your catalogue');
  await expect(screen).toContainText('Palm oil₦1,800.0024 in stock');
  await expect(screen).toContainText('Garri₦900.0050 in stock');

  await press('More');
  await press('Import or export');
  await page.getByRole('radio', { name: 'CSV' }).click();
  for (const [subject, words] of [
    ['items', /Palm oil/],
    ['orders', /Buyer/],
    ['payouts', /Amount/],
  ] as const) {
    await page.getByRole('radio', { name: subject }).click();
    const saving = page.waitForEvent('download');
    await press(`Export ${subject}`);
    const file = await saving;
    expect(file.suggestedFilename()).toContain(`rumfa-${subject}-`);
    expect(await readFile(await file.path(), 'utf8')).toMatch(words);
  }
});
