import { expect } from 'vitest';
import { startMoneyServer, type Placed, type Stall } from '../money/support';
import type { TestServer } from '../support/testServer';
import { plainBrowser, type PlainPage } from '../web/plainBrowser';

export const FIRST = 'first@example.com';
export const SECOND = 'second@example.com';

export const one = (pattern: RegExp) => [expect.stringMatching(pattern)];

export async function signInToDesk(
  server: TestServer,
  email: string,
  path = '/admin',
) {
  const { open } = plainBrowser(server.url);
  const asked = await (await open(path)).press('Send code', { email });
  const landing = await asked.press('Sign in', {
    code: await server.lastCode(email),
  });
  return {
    open,
    landing,
    order: ({ ref }: Placed) => open(`/admin/orders/${ref}`),
    store: ({ storeId }: Stall) => open(`/admin/stores/${storeId}`),
    /** The queue's cards that name an order or a store. */
    async tasksAbout(name: string) {
      return textsOf(await open('/admin'), 'article').filter(text =>
        text.includes(name),
      );
    },
  };
}

export async function startDesk(options = {}) {
  const server = await startMoneyServer({
    reviewerEmails: [FIRST, SECOND],
    ...options,
  });
  return {
    ...server,
    reviewer: (email = FIRST) => signInToDesk(server, email),
  };
}

export function textsOf({ dom }: PlainPage, selector: string) {
  return dom.querySelectorAll(selector).map(({ text }) => text);
}

export async function disputedOrder(
  stall: Stall,
  reason = 'It came torn',
  fields = {},
) {
  const order = await stall.shippedOrder(stall.item, fields);
  expect((await stall.buyerAct(order, 'dispute', { reason })).status).toBe(200);
  return order;
}

/** Follows an action's link, checks the question it asks, and confirms it. */
export async function confirm(
  page: PlainPage,
  link: string,
  question: string,
  typed = {},
) {
  const asking = await page.follow(link);
  expect(textsOf(asking, 'h1')).toEqual([question]);
  const done = await asking.press(textsOf(asking, '.confirm')[0], {
    reason: 'Checked',
    ...typed,
  });
  expect(done.status, done.text).toBe(200);
  return done;
}
