import { randomUUID } from 'node:crypto';
import { caughtUpTo, mergeMessages } from '@rumfa/contract';
import { describe, expect, test } from 'vitest';
import { authorsOf, bodiesOf, openChat, sidesOf } from '../support/chats';
import { MINUTES, newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({
  rateLimits: {
    messagesPerChat: { max: 10, seconds: 60 },
    chatsPerPhone: { max: 3, seconds: 60 },
  },
});
const seller = await server.newSeller();
const item = await seller.addItem({ stock: 50 });
const message = (body: string) => ({ id: randomUUID(), body });

describe('sending', () => {
  test('a message sent several times under one id is stored and answered once', async () => {
    const chat = await openChat(server, seller);
    const buyer = await listen(server, { chatToken: chat.chatToken });
    const [id, sellersId] = [randomUUID(), randomUUID()];
    const ask = () => chat.buyerSays('scarf price', { id });

    const [first, ...repeats] = await Promise.all([ask(), ask(), ask()]);
    await chat.sellerSays('Welcome', { id: sellersId });
    await chat.sellerSays('Welcome', { id: sellersId });

    expect([...repeats, await ask()]).toEqual([first, first, first]);
    const { data } = await chat.page();
    expect(authorsOf(data)).toEqual(['buyer', 'assistant', 'seller']);
    await expect.poll(() => buyer.heard('message:new')).toEqual(data);
    await expect(chat.buyerSays('hi', { id: sellersId })).rejects.toThrow(
      '409',
    );
  });

  test('a seller can send only their own active item as a card', async () => {
    const chat = await openChat(server, seller);
    const hidden = await seller.addItem({ active: false });
    const foreign = await (await server.newSeller()).addItem();

    const [sent] = await chat.sellerSays(item.name, { itemId: item.id });

    expect(sent.items).toMatchObject([{ id: item.id, name: 'Silk Scarf' }]);
    for (const { id: itemId } of [hidden, foreign]) {
      await expect(chat.sellerSays('See', { itemId })).rejects.toThrow('404');
    }
  });

  test('a card sent again is given back, though its item has gone since', async () => {
    const chat = await openChat(server, seller);
    const shortLived = await seller.addItem();
    const card = { id: message('').id, itemId: shortLived.id };
    const sent = await chat.sellerSays('See', card);

    await seller.send('DELETE', `/api/items/${shortLived.id}`);

    expect(await chat.sellerSays('See', card)).toEqual(sent);
    await expect(
      chat.sellerSays('See', { itemId: shortLived.id }),
    ).rejects.toThrow('404');
  });

  test.each([
    [' \n ', 'Type a message'],
    ['a'.repeat(1001), 'Use at most 1000 characters'],
  ])('an empty or overlong message is refused (%#)', async (text, reason) => {
    const { buyerPath, page } = await openChat(server, seller);
    const { body } = await server.anyone.send('POST', buyerPath, message(text));
    expect(body.error).toMatchObject({ field: 'body', message: reason });
    expect((await page()).data).toEqual([]);
  });

  test('a flooding buyer must wait, but the seller can still answer', async () => {
    const chat = await openChat(server, seller);
    await Promise.all(Array.from({ length: 10 }, () => chat.buyerSays('hi')));

    await expect(chat.buyerSays('hi')).rejects.toThrow('429');
    expect(await chat.sellerSays('Easy now')).toHaveLength(1);
    await server.advance(1 * MINUTES);
    expect(await chat.buyerSays('sorry')).toHaveLength(1);
  });

  test('one number can open only so many chats', async () => {
    const phone = newPhone();
    await Promise.all([1, 2, 3].map(() => openChat(server, seller, phone)));
    await expect(openChat(server, seller, phone)).rejects.toThrow('429');
  });
});

describe('reading', () => {
  test('a buyer who was away gets what they missed once, in order', async () => {
    const chat = await openChat(server, seller);
    const buyer = await listen(server, { chatToken: chat.chatToken });
    const live = () => buyer.heard('message:new');
    await chat.sellerSays('Pay when ready');
    await expect.poll(live).toHaveLength(1);

    buyer.disconnect();
    await chat.sellerSays('Did it go through?');
    await chat.sellerSays('Take your time');
    await buyer.connect();
    await chat.sellerSays('Welcome back');
    await expect.poll(live).toHaveLength(2);
    const missed = await chat.page(`cursor=${caughtUpTo(live())}`);

    expect(bodiesOf(mergeMessages(live(), missed.data))).toEqual([
      'Pay when ready',
      'Did it go through?',
      'Take your time',
      'Welcome back',
    ]);
  });

  test('pages run oldest first, forward from the start or back from the end', async () => {
    const chat = await openChat(server, seller);
    for (const body of 'abcde') {
      await chat.sellerSays(body);
    }
    async function walk(direction: string, cursor = ''): Promise<string[]> {
      const page = await chat.page(
        `limit=2&direction=${direction}&cursor=${cursor}`,
      );
      const rest = page.nextCursor
        ? await walk(direction, page.nextCursor)
        : [];
      return [bodiesOf(page.data).join(''), ...rest];
    }
    expect(await walk('forward')).toEqual(['ab', 'cd', 'e']);
    expect(await walk('back')).toEqual(['de', 'bc', 'a']);
  });
});

describe("the seller's list", () => {
  test('puts the latest chat first, counts unread and skips empty chats', async () => {
    const owner = await server.newSeller();
    const phone = await listen(server, { token: owner.token });
    const first = await openChat(server, owner);
    const second = await openChat(server, owner);
    await openChat(server, owner);
    await first.buyerSays('hello');
    await second.buyerSays('hello');
    await first.buyerSays('thanks');

    const page = await owner.get('/api/conversations?limit=1');
    const next = await owner.get(
      `/api/conversations?cursor=${page.nextCursor}`,
    );

    expect([...page.data, ...next.data]).toMatchObject([
      { id: first.id, unread: 2, orderRef: null, lastMessage: { position: 4 } },
      { id: second.id, unread: 1, mode: 'assistant' },
    ]);
    expect((await owner.post(`${first.sellerPath}/read`)).unread).toBe(0);
    await expect
      .poll(() => phone.heard('unread').at(-1))
      .toEqual({ conversationId: first.id, unread: 0, unreadChats: 1 });
  });

  test('is searched by name, order or number, as people type them', async () => {
    const { ref, buyerToken } = await seller.order(item, {
      buyerName: 'Oníbàárà Ọjà',
      buyerPhone: '08031234567',
    });
    const opened = await server.anyone.post(
      `/api/purchases/${buyerToken}/chat`,
    );
    await sidesOf(server, seller, opened).buyerSays('hello');
    const found = async (q: string) =>
      (await seller.get(`/api/conversations?q=${encodeURIComponent(q)}`)).data;

    for (const q of [
      'onibaara',
      ref.toLowerCase(),
      '0803 123',
      '+234 803 1234567',
    ]) {
      expect(await found(q)).toMatchObject([{ id: opened.id }]);
    }
    expect(await found('nobody')).toEqual([]);
  });
});

describe('privacy', () => {
  test("typing somebody's number opens an empty chat, not theirs", async () => {
    const phone = newPhone();
    await (await openChat(server, seller, phone)).buyerSays('my address is…');
    expect((await (await openChat(server, seller, phone)).page()).data).toEqual(
      [],
    );
  });

  test('an order has one chat, whose token the seller never sees', async () => {
    const { ref, buyerToken } = await seller.order(item);
    const phone = await listen(server, { token: seller.token });
    const asBuyer = () =>
      server.anyone.post(`/api/purchases/${buyerToken}/chat`);

    const [conversation, opened, again] = await Promise.all([
      seller.post(`/api/orders/${ref}/chat`),
      asBuyer(),
      asBuyer(),
    ]);
    const chat = sidesOf(server, seller, opened);
    await chat.buyerSays('when will it come?');
    await expect.poll(() => phone.heard('unread')).toHaveLength(1);

    expect(again).toEqual(opened);
    expect(conversation).toMatchObject({ id: opened.id, orderRef: ref });
    const paths = [
      '/api/conversations',
      '/api/alerts',
      `${chat.sellerPath}/messages`,
    ];
    const replies = await Promise.all(paths.map(path => seller.get(path)));
    const seen = JSON.stringify([conversation, phone.events, replies]);
    expect(seen).not.toContain(opened.chatToken);
    expect(seen).not.toContain(buyerToken);
  });

  test('another seller can neither reach a chat nor open one for its order', async () => {
    const other = await server.newSeller();
    const { sellerPath } = await openChat(server, seller);
    const { ref } = await seller.order(item);

    const replies = await Promise.all([
      other.send('GET', sellerPath),
      other.send('GET', `${sellerPath}/messages`),
      other.send('POST', `${sellerPath}/messages`, message('hi')),
      other.send('POST', `${sellerPath}/read`),
      other.send('POST', `${sellerPath}/return-to-assistant`),
      other.send('POST', `/api/orders/${ref}/chat`),
    ]);

    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
  });

  test('events reach only the store and the buyer that they concern', async () => {
    const other = await server.newSeller();
    const [chat, neighbour, elsewhere] = await Promise.all(
      [seller, seller, other].map(owner => openChat(server, owner)),
    );
    const nextBuyer = await listen(server, { chatToken: neighbour.chatToken });
    const otherPhone = await listen(server, { token: other.token });

    await chat.buyerSays('something private');
    await chat.sellerSays('also private');
    await neighbour.sellerSays('for you');
    await elsewhere.sellerSays('for you');

    for (const { heard, events } of [nextBuyer, otherPhone]) {
      await expect
        .poll(() => bodiesOf(heard('message:new')))
        .toEqual(['for you']);
      expect(JSON.stringify(events)).not.toContain(chat.id);
    }
    expect(nextBuyer.heard('unread')).toEqual([]);
  });

  test("the assistant knows nothing of another store's items", async () => {
    const chat = await openChat(server, await server.newSeller());
    const [, reply] = await chat.buyerSays('how much?', { itemId: item.id });
    expect(reply.body).not.toContain('₦');
  });

  test("a conversation's id does not serve as its token", async () => {
    const { id } = await openChat(server, seller);
    await expect(server.anyone.get(`/api/chats/${id}`)).rejects.toThrow('404');
    await expect(listen(server, { chatToken: id })).rejects.toThrow(
      'unauthorized',
    );
  });
});
