import { expect } from '../fixtures';
import { openFromMenu, openTab, tap, type } from '../support/actions';
import {
  fillCheckout,
  goToCheckout,
  payInBrowser,
  shopLink,
} from '../support/buying';
import {
  button,
  link,
  radio,
  screen,
  screenButton,
  sheet,
  sheetButton,
} from '../support/locators';
import { actOnOrder, orderSummary } from '../support/orders';
import { confirmOnTheWeb, payOnTheWeb } from '../support/storePages';
import {
  addOptions,
  expectPayout,
  openPaidOrder,
  saveItem,
  test,
} from './tradingDay';

test('a food vendor sells portions for delivery and pickup, only while she is open', async ({
  buyer,
  calendar,
  market,
  openApp,
}) => {
  await calendar.goTo(0, '06:30');
  const seller = await market.newSeller({
    name: 'Firewood Kitchen',
    category: 'food',
    city: 'Lagos',
  });
  const app = await openApp(seller);

  async function expectClosedOnTheWeb(notice: string) {
    await buyer.goto(seller.store.url);
    await expect(screen(buyer)).toContainText(notice);
    await link(buyer, 'Jollof rice').click();
    await expect(button(buyer, 'The store is closed')).toBeDisabled();
  }

  await test.step('she lists portions, areas, pickup and hours', async () => {
    await openTab(app, 'Catalogue');
    await tap(app, 'Add an item');
    await type(app, 'Name', 'Jollof rice');
    await addOptions(app, 'Portion', [
      ['Plate', '2,500', '40'],
      ['Party tray', '18,000', '4'],
    ]);
    await saveItem(app);

    await openFromMenu(app, 'Settings');
    await tap(app, /^Delivery and pickup/);
    for (const [area, fee] of [
      ['Yaba', '1,000'],
      ['Lekki', '2,500'],
    ]) {
      await tap(app, 'Add an area');
      await type(app, 'Area', area);
      await type(app, 'Delivery fee', fee);
      await tap(app, 'Save');
    }
    await tap(app, /^Offer pickup/);
    await type(app, 'Pickup address', 'Shop 4, Tejuosho Market');
    await tap(app, 'Save');
    await expect(screenButton(app, /^Shop 4/)).toBeVisible();
    await tap(app, 'Back');
    await tap(app, /^Opening hours/);
    await radio(app, 'Set hours').click();
    await app.getByRole('switch', { name: 'Sunday' }).click();
    await tap(app, 'Save');
    await expect(screen(app)).toContainText('Every day, 8:00 am to 6:00 pm');
    await tap(app, 'Back');
    await expectClosedOnTheWeb('Closed now. Opens today at 8:00 am');
  });

  await test.step('a tray is ordered in the app, for delivery', async () => {
    await calendar.goTo(0, '12:00');
    await openApp(null, { ...shopLink(seller), page: buyer });
    await screenButton(buyer, 'delivery and hours').click();
    await expect(sheet(buyer)).toContainText(
      /Lekki₦2,500.00.*Sunday8:00 am – 6:00 pm/,
    );
    await sheetButton(buyer, 'Close').click();
    await screenButton(buyer, 'Choose Jollof rice').click();
    await radio(buyer, 'Party tray').click();
    await sheetButton(buyer, 'Add to cart').click();
    await goToCheckout(buyer);
    await fillCheckout(buyer);
    await radio(buyer, 'Lekki').click();
    await payInBrowser(buyer);

    await openPaidOrder(app, '₦20,500.00');
    await expect(screen(app)).toContainText('Delivery to Lekki₦2,500.00');
    await actOnOrder(app, 'Mark shipped');
    await tap(app, 'Back');
    await screenButton(buyer, 'I received it').click();
    await sheetButton(buyer, 'Yes, I received it').click();
    await expect(orderSummary(buyer)).toContainText('Completed');
    await openTab(app, 'Home');
    await tap(app, /^Alerts/);
    await expect(screen(app)).toContainText(
      'Jollof rice (Party tray): only 3 left',
    );
    await tap(app, 'Back');
  });

  await test.step('she pauses for the lunch rush', async () => {
    await openFromMenu(app, 'Settings');
    await app.getByRole('switch', { name: 'Pause orders' }).click();
    await tap(app, 'Back');
    await expect(screen(app)).toContainText('Your store is paused');
    await buyer.reload();
    await expect(screen(buyer)).toContainText('paused orders for now');
    await screenButton(buyer, /^Jollof rice,/).click();
    await expect(sheetButton(buyer, 'The store is closed')).toBeDisabled();
    await expectClosedOnTheWeb('paused orders for now');
    await tap(app, 'Resume orders');
    await expect(screen(app)).toContainText('Taking orders');
  });

  await test.step('two plates are ordered on the web, and collected', async () => {
    await buyer.reload();
    await buyer.getByLabel('Plate').check();
    await buyer.getByLabel('Quantity').fill('2');
    await button(buyer, 'Buy now').click();
    await buyer.getByLabel('Name').fill('Test Buyer');
    await buyer.getByLabel('Phone number').fill('0803 555 0161');
    await radio(buyer, 'Pick it up').check();
    await payOnTheWeb(buyer, '₦5,000.00');
    await expect(screen(buyer)).toContainText('Pick it up at Shop 4');

    await openPaidOrder(app, '₦5,000.00');
    await actOnOrder(app, 'Mark collected');
    await tap(app, 'Back');
    await confirmOnTheWeb(buyer, buyer.url());
  });

  await expectPayout(app, market, '₦24,480.00');
  await calendar.goTo(0, '18:00');
  await expectClosedOnTheWeb('Closed now. Opens tomorrow at 8:00 am');
});
