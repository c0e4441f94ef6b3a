import type { Page } from '@playwright/test';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { choosePhotos, openFromMenu, openTab } from './support/actions';
import { button } from './support/locators';
import {
  actOnOrder,
  openOrder,
  orderCard,
  orderSummary,
  reportProblem,
} from './support/orders';

const ANY_REF = /^R\w{3}-\w{5}/;

const statusTab = (page: Page, name: string) =>
  page
    .getByRole('tablist', { name: 'Order status' })
    .getByRole('tab', { name, exact: true });

test('an open order follows its payment and the confirmation live', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 9 });
  const { ref, buyerToken } = await seller.order(item, {
    buyerPhone: '0803 555 0142',
  });
  const page = await openApp(seller);
  const main = page.getByRole('main');
  await openOrder(page, ref);
  await expect(orderSummary(page)).toContainText('Awaiting payment');
  await expect(button(page, 'Mark shipped')).toBeHidden();

  await market.pay(ref);
  await expect(orderSummary(page)).toContainText('Paid');
  await expect(main).toContainText('₦4,800.00 is held for you');
  await expect(main).toContainText(
    'Total₦5,000.00Rumfa fee−₦200.00Your share₦4,800.00',
  );
  await expect(main).toContainText(/MethodCard.*EscrowHeld/);
  expect((await phoneOf(page).log()).notifications).toHaveLength(1);
  expect((await seller.get(`/api/items/${item.id}`)).stock).toBe(8);
  await expect
    .poll(async () => (await seller.get('/api/home')).unseenAlerts)
    .toBe(0);

  await button(page, 'Call').click();
  await button(page, 'WhatsApp').click();
  expect((await phoneOf(page).log()).opened).toEqual([
    'tel:+2348035550142',
    'https://wa.me/2348035550142',
  ]);

  await actOnOrder(page, 'Mark shipped');
  await expect(orderSummary(page)).toContainText('Shipped');
  await expect(main).toContainText('Released by');
  await expectAccessible(page);

  await market.anyone.post(`/api/purchases/${buyerToken}/confirm`);
  await expect(orderSummary(page)).toContainText('Completed');
  await expect(main).toContainText('EscrowReleased');
  await button(page, 'Back').click();
  await expect(orderCard(page, ref)).toContainText('Completed');
  await openFromMenu(page, 'Payouts');
  await expect(main).toContainText('₦4,800.00Available₦0.00Held in escrow');
  await expect(main).toContainText('₦4,800.00Queued');
  await expect(main).toContainText('Goes to your bank on');
  await expectAccessible(page);
  await button(page, `Order ${ref}`).click();
  await expect(orderSummary(page)).toContainText('Completed');
});

test('orders are found by tab, search and scrolling, and read offline', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem({ stock: 100 });
  const oldest = await seller.paidOrder(item, {
    buyerName: 'Oníbàárà Ɗaya',
    buyerPhone: '0803 555 0177',
    address: '9 Dye Pit Lane',
  });
  await Promise.all(Array.from({ length: 25 }, () => seller.order(item)));
  const cancelled = await seller.order(item);
  await seller.post(`/api/orders/${cancelled.ref}/cancel`);
  const page = await openApp(seller);
  const search = page.getByLabel('Search orders');

  await openTab(page, 'Orders');
  await expect(orderCard(page, cancelled.ref)).toContainText('Cancelled');
  await expectAccessible(page);
  await expect(async () => {
    await orderCard(page, ANY_REF).last().scrollIntoViewIfNeeded();
    await expect(orderCard(page, oldest.ref)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await statusTab(page, 'Disputed').click();
  await expect(page.getByText('No disputes')).toBeVisible();
  await search.fill('onibaara daya');
  await button(page, 'Search all orders').click();
  await expect(orderCard(page, ANY_REF)).toHaveText([/Oníbàárà Ɗaya/]);

  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    )
    .toContain('9 Dye Pit Lane');
  await page.route(`${market.url}/**`, route => route.abort());
  await phoneOf(page).relaunch();
  await openTab(page, 'Orders');
  await statusTab(page, 'Paid').click();
  await expect(orderCard(page, ANY_REF)).toHaveText([/Oníbàárà Ɗaya/]);
  await statusTab(page, 'All').click();
  await search.fill('nobody');
  await expect(page.getByText('None saved on this phone')).toBeVisible();
  await search.fill('0803 555 0177');
  await orderCard(page, oldest.ref).click();
  await expect(page.getByText('9 Dye Pit Lane')).toBeVisible();
  await expect(button(page, 'Mark shipped')).toBeDisabled();
  await expect(
    page.getByRole('button', { name: 'Refund the buyer' }),
  ).toBeDisabled();
});

test('a refund begun before the connection dropped is never sent by itself', async ({
  context,
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { ref } = await seller.paidOrder(
    await seller.addItem({ protectDefault: false }),
  );
  const page = await openApp(seller);
  await openOrder(page, ref);
  await expect(page.getByRole('main')).toContainText('EscrowNot protected');
  await actOnOrder(page, 'Protect this order', 'Protect order');
  await expect(orderSummary(page)).toContainText('Protected');

  await page.getByRole('button', { name: 'Refund the buyer' }).click();
  await page.getByLabel('Reason').fill('The last one was stained');
  await context.setOffline(true);
  await expect(button(page, 'Refund ₦5,000.00')).toBeDisabled();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(button(page, 'Refund ₦5,000.00')).toBeEnabled();
  expect((await seller.get(`/api/orders/${ref}`)).status).toBe('paid');

  await button(page, 'Refund ₦5,000.00').click();
  await expect(orderSummary(page)).toContainText('Refunded');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'The last one was stained',
  );
});

test('an underpaid order shows as flagged, and can be cancelled', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const underpaid = await seller.order(await seller.addItem(), {
    method: 'transfer',
  });
  await market.pay(underpaid.ref, { amountKobo: 4000_00 });
  const page = await openApp(seller);

  await openOrder(page, underpaid.ref);
  await expect(orderSummary(page)).toContainText('Awaiting payment');
  await expect(page.getByRole('main')).toContainText('Flagged for review');
  await actOnOrder(page, 'Cancel order');
  await expect(orderSummary(page)).toContainText('Cancelled');
});

test('a seller reads a dispute, answers with photos, adds to it and then concedes', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { ref, buyerToken } = await seller.shippedOrder(await seller.addItem());
  const page = await openApp(seller);
  const main = page.getByRole('main');
  await openTab(page, 'Orders');
  await expect(orderCard(page, ref)).toContainText('Shipped');

  await reportProblem(market, buyerToken, 'It came torn', 2);
  await expect(orderCard(page, ref)).toContainText('Waiting for your side');
  await orderCard(page, ref).click();
  await expect(main).toContainText('₦4,800.00 is frozen');
  await expect(main).toContainText('It came torn');
  await button(page, "Buyer's photo 1").click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Give your side').click();
  await button(page, 'Send your side').click();
  await expect(page.getByText('Give your side of what happened')).toBeVisible();
  await page.getByLabel('What happened').fill('It was whole when packed');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Give your side').click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await choosePhotos(page, 'teal', 'navy');
  await expectAccessible(page);
  await button(page, 'Send your side').click();

  await button(page, 'Edit your side').click();
  await expect(page.getByLabel('What happened')).toHaveValue(
    'It was whole when packed',
  );
  await page.getByLabel('What happened').fill('The rider signed for it whole');
  await button(page, 'Send your side').click();
  await expect(main).toContainText('The rider signed for it whole');
  const { dispute } = await market.anyone.get(`/api/purchases/${buyerToken}`);
  expect(dispute.sellerEvidence).toHaveLength(2);

  await actOnOrder(page, 'Refund', 'Refund ₦5,000.00');
  await expect(orderSummary(page)).toContainText('Refunded');
  await expect(main).toContainText('Settled for the buyer');
});
