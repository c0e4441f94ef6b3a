import { DEFERRAL_LINE } from '@rumfa/contract';
import { describe, expect, test } from 'vitest';
import { authorsOf, openChat } from '../support/chats';
import { MINUTES } from '../support/market';
import { listen } from '../support/sockets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function scarfStall() {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  return { seller, item, chat: await openChat(server, seller) };
}

describe('the assistant in a chat', () => {
  test('states a listed price with a card, and does not call the seller', async () => {
    const { seller, item, chat } = await scarfStall();
    const phone = await listen(server, { token: seller.token });

    const [, reply] = await chat.buyerSays('How much is the silk scarf?');

    expect(reply).toMatchObject({
      author: 'assistant',
      body: 'Silk Scarf is ₦5,000.00.',
      items: [{ priceKobo: 5000_00, url: `${seller.store.url}/i/${item.id}` }],
    });
    await expect
      .poll(() => phone.heard('unread'))
      .toEqual([{ conversationId: chat.id, unread: 1, unreadChats: 1 }]);
    expect((await seller.get('/api/alerts')).data).toEqual([]);
  });

  test('defers a question on refunds and notifies the seller', async () => {
    const { seller, chat } = await scarfStall();
    const phone = await listen(server, { token: seller.token });

    const [, reply] = await chat.buyerSays('What is your refund policy?');

    expect(reply.body).toBe(DEFERRAL_LINE);
    await expect
      .poll(() => phone.heard('unread'))
      .toMatchObject([{ alert: { body: 'What is your refund policy?' } }]);
    expect((await seller.get('/api/alerts')).data).toMatchObject([
      { kind: 'chat', conversationId: chat.id, seen: false },
    ]);
  });

  test('follows each edit, sale and hiding of the item being viewed', async () => {
    const { seller, item, chat } = await scarfStall();
    const ask = async () =>
      (await chat.buyerSays('e still dey?', { itemId: item.id }))[1].body;

    expect(await ask()).toMatch(/₦5,000\.00.* 4 left/);
    await seller.patch(`/api/items/${item.id}`, { priceKobo: 6500_00 });
    expect(await ask()).toMatch(/₦6,500\.00.* 4 left/);
    await seller.paidOrder(item, { qty: 4 });
    expect(await ask()).toContain('sold out');
    await seller.patch(`/api/items/${item.id}`, { active: false });
    expect(await ask()).toBe(DEFERRAL_LINE);
  });

  test('shows the seller which item a question left for them came from, once', async () => {
    const { seller, item, chat } = await scarfStall();
    const bag = await seller.addItem({ name: 'Leather Bag' });
    const hidden = await seller.addItem({ name: 'Cap', active: false });
    const foreign = (await scarfStall()).item;
    const cardsFrom = async ({ id }: { id: string }) => {
      const [asked] = await chat.buyerSays('Can I return it?', { itemId: id });
      return asked.items.map((card: any) => card.name);
    };

    expect(await cardsFrom(item)).toEqual(['Silk Scarf']);
    expect(await cardsFrom(item)).toEqual([]);
    await chat.sellerSays('Yes, within a week');
    expect(await cardsFrom(bag)).toEqual(['Leather Bag']);
    expect(await cardsFrom(hidden)).toEqual([]);
    expect(await cardsFrom(foreign)).toEqual([]);

    const [first] = (await seller.get(`${chat.sellerPath}/messages`)).data;
    expect(first).toMatchObject({ author: 'buyer', items: [{ id: item.id }] });
  });

  test('remembers the subject from one message to the next', async () => {
    const { chat } = await scarfStall();
    await chat.buyerSays('u get scarf?');
    const [, reply] = await chat.buyerSays('how much for 3');
    expect(reply.body).toContain('₦15,000.00');
  });

  test('stays silent and calls the seller while it is switched off', async () => {
    const { seller, chat } = await scarfStall();
    await seller.patch('/api/store', { assistantEnabled: false });

    expect(authorsOf(await chat.buyerSays('scarf price'))).toEqual(['buyer']);

    expect((await seller.get(chat.sellerPath)).mode).toBe('seller');
    expect((await seller.get('/api/alerts')).data).toHaveLength(1);
    const refused = await seller.send(
      'POST',
      `${chat.sellerPath}/return-to-assistant`,
    );
    expect(refused.body.error.code).toBe('assistant_off');
    await seller.patch('/api/store', { assistantEnabled: true });
    expect(await chat.buyerSays('scarf price')).toHaveLength(2);
  });
});

describe('hand-over', () => {
  test("a seller's message silences the assistant until it is handed back", async () => {
    const { seller, chat } = await scarfStall();
    const buyer = await listen(server, { chatToken: chat.chatToken });

    await chat.sellerSays('Good afternoon');
    await chat.sellerSays('How can I help?');
    expect((await seller.get(chat.sellerPath)).mode).toBe('seller');
    expect(authorsOf(await chat.buyerSays('scarf price'))).toEqual(['buyer']);

    await seller.post(`${chat.sellerPath}/return-to-assistant`);
    expect(await chat.buyerSays('scarf price')).toHaveLength(2);
    await expect
      .poll(() => buyer.heard('conversation:mode').map(({ mode }) => mode))
      .toEqual(['seller', 'assistant']);
  });

  test('switching the assistant tells the open chats that it changes, and no others', async () => {
    const { seller, chat } = await scarfStall();
    const joined = await openChat(server, seller);
    await joined.sellerSays('Good afternoon');
    const elsewhere = (await scarfStall()).chat;
    const [buyer, ...others] = await Promise.all(
      [chat, joined, elsewhere].map(({ chatToken }) =>
        listen(server, { chatToken }),
      ),
    );

    for (const assistantEnabled of [false, true]) {
      await seller.patch('/api/store', { assistantEnabled });
      await server.drain();
    }

    await expect
      .poll(() => buyer.heard('conversation:mode'))
      .toEqual([
        { conversationId: chat.id, mode: 'seller' },
        { conversationId: chat.id, mode: 'assistant' },
      ]);
    expect(others.flatMap(other => other.events)).toEqual([]);
  });

  test("the assistant returns 30 minutes after the seller's last message", async () => {
    const { seller, chat } = await scarfStall();
    const phone = await listen(server, { token: seller.token });
    await chat.sellerSays('One moment');
    await server.advance(20 * MINUTES);
    await chat.sellerSays('Still checking');

    await server.advance(29 * MINUTES);
    expect(await chat.buyerSays('scarf price')).toHaveLength(1);
    await server.advance(1 * MINUTES);

    expect((await seller.get(chat.sellerPath)).mode).toBe('assistant');
    await expect
      .poll(() => phone.heard('conversation:mode').at(-1))
      .toEqual({ conversationId: chat.id, mode: 'assistant' });
    expect(await chat.buyerSays('scarf price')).toHaveLength(2);
  });

  test("no assistant reply follows the seller's message in a race", async () => {
    const { seller } = await scarfStall();
    for (let round = 0; round < 8; round++) {
      const chat = await openChat(server, seller);
      const asking = [1, 2, 3, 4].map(() => chat.buyerSays('scarf price'));
      const start = round % 2 === 0 ? Promise.resolve() : Promise.race(asking);
      await Promise.all([...asking, start.then(() => chat.sellerSays('Hi'))]);

      const { data } = await chat.page();
      const authors = authorsOf(data);
      expect(authors.slice(authors.indexOf('seller'))).not.toContain(
        'assistant',
      );
      expect(authors.filter(author => author === 'buyer')).toHaveLength(4);
      expect(data.at(-1).position).toBe(data.length);
    }
  });
});

describe('a seller whose app is closed', () => {
  test('gets one SMS an hour for waiting chats, and none for a read one', async () => {
    const { seller, chat } = await scarfStall();
    await server.advance();
    const before = (await server.outbox(seller.phone)).length;
    const textsAfter = async (seconds: number) => {
      await server.advance(seconds);
      return (await server.outbox(seller.phone)).length - before;
    };

    await chat.buyerSays('last price?');
    await seller.post(`${chat.sellerPath}/read`);
    expect(await textsAfter(3 * MINUTES)).toBe(0);
    await chat.buyerSays('do you deliver to Zaria?');
    expect(await textsAfter(3 * MINUTES)).toBe(1);
    await (await openChat(server, seller)).buyerSays('any discount?');
    expect(await textsAfter(3 * MINUTES)).toBe(1);
    expect(await textsAfter(60 * MINUTES)).toBe(2);
  });
});
