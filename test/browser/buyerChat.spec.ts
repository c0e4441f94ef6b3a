import { randomUUID } from 'node:crypto';
import { DEFERRAL_LINE } from '@rumfa/contract';
import { replyInLatestChat } from '../support/chats';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import {
  absences,
  expectThread,
  loseNextReply,
  messageList,
  say,
  startChat,
} from './support/chat';
import { button } from './support/locators';

test('a buyer gives a number once, asks about the item in view, and opens only our own links', async ({
  market,
  openApp,
  page,
}) => {
  const seller = await market.newSeller();
  const item = await seller.addItem();
  await seller.addItem({ name: 'Leather Bag', priceKobo: 18_000_00 });
  const link = `rumfa://s/${seller.store.handle}/i/${item.id}`;
  const whileAway = await absences(page);
  await openApp(null, { link });
  await button(page, 'Ask about this item').click();
  await startChat(page, '12');
  await expect(page.getByRole('alert')).toContainText('Nigerian mobile');
  await expectAccessible(page);
  await startChat(page);
  await expect(page.getByRole('main')).toContainText('Asking aboutSilk Scarf');
  await say(page, 'hw much');
  const asked = ['hw much', /^Assistant.*₦5,000/];
  await expectThread(page, asked);

  const payLink = await seller.post('/api/pay-links', {
    id: randomUUID(),
    protected: true,
    lines: [{ itemId: item.id, unitKobo: 4500_00, qty: 1 }],
  });
  const lookAlike = `${market.url}.example.com/p/pay`;
  await whileAway(async () => {
    await replyInLatestChat(seller, `Not ${lookAlike}`);
    await replyInLatestChat(seller, `But ${payLink.url}`);
  });
  const whole = [...asked, `Not ${lookAlike}`, 'ButPay link'];
  await expectThread(page, whole);
  await expect(page.getByText('The seller replies here')).toBeVisible();
  await expectAccessible(page);
  const links = messageList(page).getByRole('link');
  await expect(links).toHaveText([/Pay link/, /Silk Scarf/]);
  await links.first().click();
  expect((await phoneOf(page).log()).opened).toEqual([payLink.url]);

  await openApp(null, { link: `rumfa://s/${seller.store.handle}` });
  await button(page, 'Chat with the seller').click();
  await expectThread(page, whole);
  await links.last().click();
  await expect(page.getByRole('dialog')).toContainText('Silk Scarf');
});

test("an order's chat needs no number, and a question sent twice gets one reply", async ({
  market,
  openApp,
  page,
}) => {
  const seller = await market.newSeller();
  const { ref, buyerToken } = await seller.paidOrder(await seller.addItem());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openApp(null, { link: `rumfa://o/${buyerToken}` });
  await button(page, 'Chat with the seller').click();
  await expect(page.getByText(`Ask about order ${ref}`)).toBeVisible();
  await expectAccessible(page);

  await loseNextReply(page);
  await say(page, 'Can I change my address?');
  await button(page, 'Try again').click();
  await expectThread(page, [/address\?\d/, DEFERRAL_LINE]);
  expect((await seller.get('/api/conversations')).data).toMatchObject([
    { orderRef: ref, unread: 1, lastMessage: { position: 2 } },
  ]);
});
