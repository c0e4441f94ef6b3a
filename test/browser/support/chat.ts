import { expect, type Page } from '@playwright/test';
import { openTab } from './actions';
import { button, screenButton } from './locators';

export const sendButton = (page: Page) => button(page, 'Send');

export const messageBox = (page: Page) =>
  page.getByRole('textbox', { name: 'Message' });

export const messageList = (page: Page) =>
  page.getByRole('log', { name: 'Messages' });

export const widgetBodies = (page: Page) => page.locator('.bubble > p');

export const chatRow = (page: Page, name: string | RegExp = /not verified/) =>
  screenButton(page, name);

export async function openThread(page: Page, name?: string) {
  await openTab(page, 'Chats');
  await chatRow(page, name).click();
}

export async function startChat(page: Page, phone = '0803 123 4567') {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await button(page, 'Start chat').click();
}

/** Works in the app and in the store's widget alike. */
export async function say(page: Page, body: string) {
  await messageBox(page).fill(body);
  await sendButton(page).click();
  await expect(messageBox(page)).toHaveValue('');
}

/** The app's whole thread, oldest first. Its list holds the latest first. */
export async function expectThread(page: Page, texts: (string | RegExp)[]) {
  const bubbles = messageList(page).getByRole('article');
  await expect(bubbles).toContainText([...texts].reverse());
  await expect(bubbles).toHaveCount(texts.length);
}

/** Plays leaving for another app, and coming back. */
export function setInFront(page: Page, inFront: boolean) {
  return page.evaluate(visible => {
    Object.defineProperties(document, {
      hidden: { value: !visible, configurable: true },
      visibilityState: {
        value: visible ? 'visible' : 'hidden',
        configurable: true,
      },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, inFront);
}

/** Set before the page loads. A phone cuts the socket of an app that is out of sight. */
export async function absences(page: Page) {
  let away = false;
  const sockets: { close(): Promise<void> }[] = [];
  await page.route(/socket\.io/, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => {
    sockets.push(socket);
    return away ? socket.close() : socket.connectToServer();
  });
  return async function whileAway(happenings: () => Promise<unknown>) {
    away = true;
    await setInFront(page, false);
    await Promise.all(sockets.splice(0).map(socket => socket.close()));
    await happenings();
    away = false;
    await setInFront(page, true);
  };
}

/** The server gets the next message sent, but its answer never comes back. */
export function loseNextReply(page: Page) {
  return page.route(
    /messages$/,
    async route =>
      route.fulfill({ response: await route.fetch(), status: 500, body: '' }),
    { times: 1 },
  );
}
