import { randomUUID } from 'node:crypto';
import { newPhone, type Market, type TestSeller } from './market';

export const authorsOf = (messages: any[]) => messages.map(one => one.author);
export const bodiesOf = (messages: any[]) => messages.map(one => one.body);

/** Both sides of a chat that a buyer has opened. */
export function sidesOf(market: Market, seller: TestSeller, opened: any) {
  const buyerPath = `/api/chats/${opened.chatToken}/messages`;
  const sellerPath = `/api/conversations/${opened.id}`;
  const sender =
    (client: Market['anyone'], path: string) =>
    async (body: string, fields = {}): Promise<any[]> =>
      (await client.post(path, { id: randomUUID(), body, ...fields })).data;
  return {
    id: opened.id as string,
    chatToken: opened.chatToken as string,
    buyerPath,
    sellerPath,
    buyerSays: sender(market.anyone, buyerPath),
    sellerSays: sender(seller, `${sellerPath}/messages`),
    page: (query = 'limit=100') => market.anyone.get(`${buyerPath}?${query}`),
  };
}

export async function openChat(
  market: Market,
  seller: TestSeller,
  buyerPhone = newPhone(),
) {
  const path = `/api/shops/${seller.store.handle}/chats`;
  return sidesOf(
    market,
    seller,
    await market.anyone.post(path, { buyerPhone }),
  );
}

/** Plays either side of a chat for a test of screens: an order's, when given its `buyerToken`. */
export async function chatWith(
  market: Market,
  seller: TestSeller,
  { buyerToken = '', buyerPhone = newPhone() } = {},
) {
  const chat = buyerToken
    ? sidesOf(
        market,
        seller,
        await market.anyone.post(`/api/purchases/${buyerToken}/chat`),
      )
    : await openChat(market, seller, buyerPhone);
  return {
    ...chat,
    buyerSays: (body: string, itemId?: string) =>
      chat.buyerSays(body, { itemId }),
    unread: async (): Promise<number> =>
      (await seller.get(chat.sellerPath)).unread,
    bodies: async (): Promise<string[]> =>
      bodiesOf(
        (await seller.get(`${chat.sellerPath}/messages?limit=100`)).data,
      ),
  };
}

export async function replyInLatestChat(seller: TestSeller, body: string) {
  const [{ id }] = (await seller.get('/api/conversations')).data;
  await seller.post(`/api/conversations/${id}/messages`, {
    id: randomUUID(),
    body,
  });
}

export async function sellerWithoutAssistant(market: Market) {
  const seller = await market.newSeller();
  await seller.patch('/api/store', { assistantEnabled: false });
  return seller;
}
