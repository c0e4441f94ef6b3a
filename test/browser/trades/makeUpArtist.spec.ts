import { formatDate, formatDateAndTime, lagosDay } from '@rumfa/contract';
import { expect, expectAccessible } from '../fixtures';
import { openTab, tap, type } from '../support/actions';
import { fillCheckout, payInBrowser, shopLink } from '../support/buying';
import { setInFront } from '../support/chat';
import {
  button,
  link,
  radio,
  screen,
  screenButton,
  sheetButton,
} from '../support/locators';
import { actOnOrder, orderCard, orderSummary } from '../support/orders';
import { confirmOnTheWeb, payOnTheWeb } from '../support/storePages';
import { expectPayout, openPaidOrder, saveItem, test } from './tradingDay';

test('a make-up artist takes a booking, declines one that clashes, and is paid after the day', async ({
  buyer,
  calendar,
  market,
  openApp,
}) => {
  await calendar.goTo(0, '09:00');
  const seller = await market.newSeller({
    name: 'Glow Studio',
    category: 'beauty',
  });
  const app = await openApp(seller);
  const wedding = calendar.at(1, '09:00');
  const booked = formatDateAndTime(wedding);

  await test.step('she lists a service', async () => {
    await openTab(app, 'Catalogue');
    await tap(app, 'Add an item');
    await type(app, 'Name', 'Bridal make-up');
    await radio(app, 'Service').click();
    await type(app, 'Price', '35,000');
    await saveItem(app);
  });

  const orderUrl = await test.step('a bride books on the web', async () => {
    await buyer.goto(seller.store.url);
    await link(buyer, 'Bridal make-up').click();
    await button(buyer, 'Buy now').click();
    await buyer.getByLabel('Name').fill('First Bride');
    await buyer.getByLabel('Phone number').fill('0803 555 0162');
    await buyer.getByLabel('Date and time').fill(`${lagosDay(wedding)}T09:00`);
    await payOnTheWeb(buyer, '₦35,000.00');
    await expect(screen(buyer)).toContainText(`Your booking is for ${booked}`);

    await openTab(app, 'Home');
    await tap(app, /^Alerts/);
    await screenButton(app, `booked for ${booked}`).click();
    await expect(screen(app)).toContainText(`Booked for${booked}`);
    await tap(app, 'Back');
    await app.getByRole('heading', { name: 'Alerts' }).waitFor();
    await tap(app, 'Back');
    return buyer.url();
  });

  await test.step('a booking from the app clashes, and is declined with a refund', async () => {
    await openApp(null, { ...shopLink(seller), page: buyer });
    await screenButton(buyer, /^Bridal make-up,/).click();
    await sheetButton(buyer, 'Buy now').click();
    await fillCheckout(buyer);
    await buyer
      .getByRole('combobox', { name: 'Date' })
      .selectOption(lagosDay(wedding));
    await buyer.getByRole('combobox', { name: 'Time' }).selectOption('9:30 am');
    await payInBrowser(buyer);

    await openPaidOrder(app, '₦35,000.00');
    await expect(screen(app)).toContainText('Clashes with 1 other booking');
    await expect(screenButton(app, /^See R.*, 9:00 am/)).toBeVisible();
    await expectAccessible(app);
    await tap(app, 'Decline this one');
    await type(app, /^Reason/, 'I have another bride that morning');
    await tap(app, 'Refund ₦35,000.00');
    await expect(orderSummary(app)).toContainText('Refunded');
    await expect(screen(app)).not.toContainText('Clashes with');
    await tap(app, 'Back');
    await market.advance();
    await expect(orderSummary(buyer)).toContainText('₦35,000.00 refunded');
    await expect(screen(buyer)).toContainText('I have another bride');
  });

  await test.step('the first can be marked done only from its day', async () => {
    await calendar.goTo(0, '23:30');
    await expect(orderCard(app, 'First Bride')).toContainText('Booked for');
    await orderCard(app, 'First Bride').click();
    await expect(screen(app)).toContainText(
      `You can mark it done from ${formatDate(wedding)}`,
    );
    await expect(screenButton(app, 'Mark done')).toBeDisabled();
    await expect(screenButton(app, 'Decline and refund')).toBeEnabled();

    await setInFront(app, false);
    await calendar.goTo(1, '11:00');
    await setInFront(app, true);
    await actOnOrder(app, 'Mark done');
    await expect(orderSummary(app)).toContainText('₦35,000.00Done');
    await tap(app, 'Back');
  });

  await confirmOnTheWeb(buyer, orderUrl);
  await expectPayout(app, market, '₦33,600.00');
});
