import { DEFERRAL_LINE, MINUTE_MS, formatTime } from '@rumfa/contract';
import type { Page } from '@playwright/test';
import { chatWith, sellerWithoutAssistant } from '../support/chats';
import { DAYS, MINUTES } from '../support/market';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { openTab } from './support/actions';
import {
  absences,
  chatRow,
  expectThread,
  loseNextReply,
  messageBox,
  messageList,
  openThread,
  say,
  sendButton,
  setInFront,
  startChat,
  widgetBodies,
} from './support/chat';
import { button } from './support/locators';
import { openOrder, orderSummary } from './support/orders';

const notifications = async (page: Page) =>
  (await phoneOf(page).log()).notifications;

test('the assistant answers a buyer and calls the seller, who takes over and hands back', async ({
  context,
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  await seller.addItem();
  const app = await openApp(seller);
  await openTab(app, 'Chats');
  await expect(app.getByText('No chats yet')).toBeVisible();
  const buyer = await context.newPage();
  await buyer.goto(seller.store.url);
  await button(buyer, 'Chat with the store').click();
  await startChat(buyer);

  await say(buyer, 'How much is the silk scarf?');
  await expect(widgetBodies(buyer).last()).toContainText('₦5,000');
  await expect(chatRow(app)).toHaveAccessibleName(
    /0803 123 4567.*₦5,000.*1 unread.*Assistant active/,
  );
  expect(await notifications(app)).toEqual([]);
  await expectAccessible(app);

  await say(buyer, 'What is your refund policy?');
  await expect(widgetBodies(buyer).last()).toHaveText(DEFERRAL_LINE);
  await expect(app.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect(chatRow(app)).toContainText('For you: What is your refund');
  await phoneOf(app).notification('is waiting for your reply').click();
  const asked = [
    'silk scarf?',
    /^Assistant.*₦5,000/,
    'refund policy',
    `Assistant${DEFERRAL_LINE}`,
  ];
  await expectThread(app, asked);

  await say(app, 'Returns within a week');
  await expect(buyer.getByText('The seller replies here')).toBeVisible();
  await say(buyer, 'And how much is the scarf?');
  await expectThread(app, [...asked, 'Returns within a week', 'And how much']);
  await expect(widgetBodies(buyer)).toHaveCount(6);
  const [{ mode, lastSellerMessageAt }] = (
    await seller.get('/api/conversations')
  ).data;
  expect(mode).toBe('seller');
  const returnsAt = formatTime(
    Date.parse(lastSellerMessageAt) + 30 * MINUTE_MS,
  );
  await expect(app.getByText(`Returns at ${returnsAt}`)).toBeVisible();
  await expectAccessible(app);
  expect(await notifications(app)).toHaveLength(1);

  await button(app, 'Return to assistant').click();
  await expect(buyer.getByText('Assistant active')).toBeVisible();
  await say(buyer, 'hw much be scarf');
  await expect(widgetBodies(buyer).last()).toContainText('₦5,000');

  await say(app, 'Back again');
  await expect(app.getByText('Assistant paused')).toBeVisible();
  await market.advance(30 * MINUTES);
  await expect(app.getByText('Send a message to take over')).toBeVisible();
});

test("an item and a pay link sent from an order's chat reach a buyer who was away, once and in order", async ({
  context,
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const { ref, buyerToken } = await seller.paidOrder(await seller.addItem());
  const buyer = await context.newPage();
  const whileAway = await absences(buyer);
  await buyer.goto(`/o/${buyerToken}`);
  await button(buyer, 'Chat with the seller').click();
  await expect(messageBox(buyer)).toBeEnabled();
  const app = await openApp(seller);
  await openOrder(app, ref);
  await button(app, 'Open chat').click();
  await expect(app.getByText('No messages yet')).toBeVisible();
  await expectAccessible(app);

  await whileAway(async () => {
    await button(app, 'Send an item').click();
    await app
      .getByRole('dialog')
      .getByRole('button', { name: 'Silk Scarf' })
      .click();
    await button(app, 'Pay link').click();
    await button(app, /^Add a custom line/).click();
    await app.getByLabel('What it is for').fill('Gift wrap');
    await app.getByLabel('Price for one').fill('800');
    await button(app, 'Send in chat').click();
    await expectThread(app, ['Silk Scarf₦5,000.00', /₦800.00.*Pay link/]);
    await expect(buyer.locator('.bubble')).toHaveCount(0);
  });
  await expect(buyer.locator('.bubble')).toHaveText([
    /^SellerSilk Scarf ₦5,000.00/,
    /₦800.00 for Gift wrap/,
  ]);
  await expectAccessible(app);

  await button(app, 'Open the order').click();
  await expect(orderSummary(app)).toContainText('₦5,000.00');
  await button(app, /^Back/).click();
  await openTab(app, 'Chats');
  await expect(chatRow(app, `Order ${ref}`)).toContainText(
    /^TBTest Buyer.*You: Pay/,
  );
});

test('a chat is read only while its latest message is on screen, and its history loads on scrolling', async ({
  market,
  openApp,
}) => {
  const seller = await sellerWithoutAssistant(market);
  const chat = await chatWith(market, seller);
  for (let count = 1; count <= 60; count++) {
    await chat.buyerSays(`Question ${count}.`);
    if (count === 30) {
      await market.advance(1 * DAYS);
    }
  }
  const app = await openApp(seller);
  await openTab(app, 'Chats');
  await chatRow(app, '60 unread').click();
  await expect.poll(chat.unread).toBe(0);

  async function expectUnreadUntil(reveal: () => Promise<unknown>) {
    await chat.buyerSays('Are you there?');
    await app.waitForResponse(
      async response =>
        response.url().endsWith(chat.id) &&
        (await response.json()).unread === 1,
    );
    await expectAccessible(app);
    expect(await chat.unread()).toBe(1);
    await reveal();
    await expect.poll(chat.unread).toBe(0);
  }

  await setInFront(app, false);
  await expectUnreadUntil(() => setInFront(app, true));
  await button(app, 'Pay link').click();
  await expectUnreadUntil(() => button(app, 'Back').click());
  expect(await notifications(app)).toHaveLength(2);

  await expect(async () => {
    await messageList(app).evaluate(
      list => (list.scrollTop = list.scrollHeight),
    );
    await expect(app.getByText('Question 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expectUnreadUntil(() => button(app, 'Latest messages, 1').click());
  await expect(messageList(app).getByRole('article').first()).toBeInViewport();
});

test('chats can be searched and read offline, where the send box keeps its text until it can send', async ({
  context,
  market,
  openApp,
}) => {
  const seller = await sellerWithoutAssistant(market);
  const chat = await chatWith(market, seller, { buyerPhone: '08031234567' });
  await chat.buyerSays('Good morning');
  const other = await chatWith(market, seller);
  await other.buyerSays('Never opened');
  await other.buyerSays('Another buyer');
  const onPhone = async () =>
    JSON.stringify(await context.storageState({ indexedDB: true }));
  const app = await openApp(seller);
  await openThread(app, '0803 123 4567');
  await messageBox(app).fill('Half a thought');
  await expect.poll(onPhone).toContain('Half a thought');
  await expect.poll(onPhone).toContain('Never opened');
  await expect.poll(onPhone).toContain('lastSellerMessageAt');

  const whileAway = await absences(app);
  await whileAway(async () => {
    await app.route(`${market.url}/**`, route => route.abort());
    await phoneOf(app).relaunch();
    await openThread(app, 'Another buyer');
    await expectThread(app, ['Never opened', 'Another buyer']);
    await button(app, 'Back').click();
    await app.getByLabel('Search chats').fill('+234 803 123 4567');
    await expect(chatRow(app)).toHaveText([/Draft: Half a thought/]);
    await chatRow(app).click();
    await expect(messageBox(app)).toBeDisabled();
    await expect(sendButton(app)).toBeDisabled();
    await expectAccessible(app);
    await chat.buyerSays('First');
    await chat.buyerSays('Second');
    await expectThread(app, ['Good morning']);
    await app.unroute(`${market.url}/**`);
  });

  await expectThread(app, ['Good morning', 'First', 'Second']);
  await sendButton(app).click();
  await expect
    .poll(chat.bodies)
    .toEqual(['Good morning', 'First', 'Second', 'Half a thought']);
});

test("a seller's failed message keeps its text, and trying again does not double it", async ({
  market,
  openApp,
  page,
}) => {
  const seller = await sellerWithoutAssistant(market);
  const chat = await chatWith(market, seller);
  await chat.buyerSays('Hello');
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  const app = await openApp(seller);
  await openThread(app);
  await expectThread(app, ['Hello']);

  await loseNextReply(app);
  await say(app, 'Welcome');
  await expectThread(app, ['Hello', 'WelcomeNot sent']);
  await expectAccessible(app);
  await button(app, 'Try again').click();
  await expectThread(app, ['Hello', /^Welcome\d/]);
  expect(await chat.bodies()).toEqual(['Hello', 'Welcome']);
  await button(app, 'Back').click();
  await expect(chatRow(app)).toContainText('You: Welcome');
});
