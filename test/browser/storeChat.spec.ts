import type { Page, WebSocketRoute } from '@playwright/test';
import { replyInLatestChat as reply } from '../support/chats';
import type { Market } from '../support/market';
import { itemPath } from '../web/shopping';
import { expect, expectAccessible, test } from './fixtures';
import {
  loseNextReply,
  messageBox,
  sendButton,
  startChat,
  widgetBodies,
} from './support/chat';
import { sheet } from './support/locators';

async function openChat(page: Page) {
  await page.waitForLoadState();
  await page.getByRole('button', { name: 'Chat with the store' }).click();
}

async function chatAtNewStore(page: Page, market: Market) {
  const seller = await market.newSeller();
  await page.goto(seller.store.url);
  await openChat(page);
  await startChat(page);
  return seller;
}

async function say(page: Page, body: string) {
  await messageBox(page).fill(body);
  await messageBox(page).press('Enter');
}

test('an open chat stops promising the assistant once it is switched off', async ({
  page,
  market,
}) => {
  const seller = await chatAtNewStore(page, market);
  await expect(sendButton(page)).toBeEnabled();
  await expect(sheet(page)).toContainText('Assistant active');

  await seller.patch('/api/store', { assistantEnabled: false });

  await expect(sheet(page)).toContainText('The seller replies here');
});

test('chat loads when opened, and the assistant answers until the seller joins', async ({
  page,
  market,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem();
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url()));
  await page.goto(itemPath(seller, item));
  expect(fetched.join()).not.toContain('showChat');

  await openChat(page);
  await startChat(page, '12');
  await expect(page.getByLabel('Phone number')).toHaveAccessibleDescription(
    /Nigerian mobile/,
  );
  expect(fetched.join()).toContain('showChat');
  await expectAccessible(page);
  await startChat(page);

  await say(page, 'hw much');
  const answer = page.locator('.bubble', { hasText: 'Assistant' });
  await expect(answer.getByRole('link')).toHaveText('Silk Scarf ₦5,000.00');
  await reply(seller, '<b>Good day</b>');
  await expect(widgetBodies(page).last()).toHaveText('<b>Good day</b>');
  await expect(page.getByText('The seller replies here')).toBeVisible();
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(
    page.getByRole('button', { name: 'Chat with the store' }),
  ).toBeFocused();
  await page.getByRole('link', { name: 'Back to the store' }).click();
  await openChat(page);
  await expect(widgetBodies(page)).toHaveText([
    'hw much',
    /₦5,000/,
    '<b>Good day</b>',
  ]);
});

test('messages sent while the buyer is away appear once, in order, and the draft is kept', async ({
  page,
  market,
}) => {
  let away = false;
  let line: WebSocketRoute;
  await page.route(/socket\.io/, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => {
    line = socket;
    return away ? socket.close() : socket.connectToServer();
  });
  const seller = await market.newSeller();
  const { buyerToken } = await seller.paidOrder(await seller.addItem());
  await page.goto(`/o/${buyerToken}`);
  await page.getByRole('button', { name: 'Chat with the seller' }).click();
  await say(page, 'Can I change my address?');
  await expect(messageBox(page)).toHaveValue('');

  await messageBox(page).fill('Half a thought');
  away = true;
  await line!.close();
  await expect(messageBox(page)).toBeDisabled();
  await expect(page.getByText('Offline. Reconnecting')).toBeVisible();
  await reply(seller, 'First');
  await reply(seller, 'Second');

  away = false;
  await expect(widgetBodies(page)).toHaveText([
    'Can I change my address?',
    /ask the seller/,
    'First',
    'Second',
  ]);
  await expect(messageBox(page)).toBeEnabled();
  await expect(messageBox(page)).toHaveValue('Half a thought');
});

test('a message whose reply was lost counts as sent once it shows', async ({
  page,
  market,
}) => {
  await chatAtNewStore(page, market);
  await loseNextReply(page);

  const lost = page.waitForResponse(/messages$/);
  await say(page, 'Do you take returns?');
  await lost;
  await expect(widgetBodies(page).first()).toHaveText('Do you take returns?');
  await expect(messageBox(page)).toHaveValue('');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a message of which nothing was heard is not doubled by sending again', async ({
  page,
  market,
}) => {
  await page.route(/socket\.io/, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket =>
    socket.connectToServer().onMessage(frame => {
      if (!frame.includes('message:new')) {
        socket.send(frame);
      }
    }),
  );
  await chatAtNewStore(page, market);
  await loseNextReply(page);

  await say(page, 'Do you take returns?');
  await expect(page.getByRole('alert')).toContainText('did not go through');
  await messageBox(page).press('Enter');
  await expect(messageBox(page)).toHaveValue('');
  await expect(widgetBodies(page)).toHaveText([
    'Do you take returns?',
    /ask the seller/,
  ]);
});
