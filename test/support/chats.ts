import { randomUUID } from 'node:crypto';
import { newPhone, type Market, type TestSeller } from './market';

/** Plays either side of a chat over HTTP: an order's, when given its `buyerToken`. */
export async function chatWith(
  { anyone }: Market,
  seller: TestSeller,
  { buyerToken = '', buyerPhone = newPhone() } = {},
) {
  const { id, chatToken } = await (buyerToken
    ? anyone.post(`/api/purchases/${buyerToken}/chat`)
    : anyone.post(`/api/shops/${seller.store.handle}/chats`, { buyerPhone }));
  const path = `/api/conversations/${id}`;
  return {
    id: id as string,
    buyerSays: (body: string, itemId?: string) =>
      anyone.post(`/api/chats/${chatToken}/messages`, {
        id: randomUUID(),
        body,
        itemId,
      }),
    sellerSays: (body: string) =>
      seller.post(`${path}/messages`, { id: randomUUID(), body }),
    unread: async (): Promise<number> => (await seller.get(path)).unread,
    bodies: async (): Promise<string[]> =>
      (await seller.get(`${path}/messages?limit=100`)).data.map(
        ({ body }: any) => body,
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
