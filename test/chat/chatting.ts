import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { newPhone, type Market, type TestSeller } from '../support/market';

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

/** A real socket that records what it hears, and closes with the test. */
export async function listen(market: Market, auth: object) {
  const socket = io(market.url, {
    auth,
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events: [string, any][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  const connect = () =>
    new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject).connect(),
    );
  await connect();
  const heard = (name: string) =>
    events.filter(([event]) => event === name).map(([, payload]) => payload);
  return {
    events,
    heard,
    connect,
    isConnected: () => socket.connected,
    disconnect: () => socket.disconnect(),
  };
}

export const authorsOf = (messages: any[]) => messages.map(one => one.author);
export const bodiesOf = (messages: any[]) => messages.map(one => one.body);
