import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  buyerChat,
  messageQueued,
  sellerChat,
  type ChatAddress,
} from '../../src/shared/chat';
import { catchUp } from '../../src/shared/chat/requests';
import { dayInWords } from '../../src/shared/chat/wording';
import { signOut } from '../../src/shared/redux/sessionThunks';
import {
  selectMessages,
  selectUnsent,
} from '../../src/shared/redux/slices/threads';
import { chatApi } from '../../src/shared/services/chatService';
import { chatWith } from '../support/chats';
import { newPhone } from '../support/market';
import '../support/seedProperties';
import { realMarket } from './support/realMarket';
import {
  sellerPhone,
  type Fault,
  type SellerPhone,
} from './support/sellerPhone';

const market = realMarket();

function write(
  phone: SellerPhone,
  chat: ChatAddress,
  body: string,
  itemId?: string,
) {
  phone.dispatch(
    messageQueued({ chat, message: { id: randomUUID(), body, itemId } }),
  );
}

/** Waits until nothing is on its way, and gives what failed. */
async function failures(phone: SellerPhone, chat: ChatAddress) {
  await phone.until(state =>
    selectUnsent(state, chat).outbox.every(({ problem }) => problem),
  );
  return selectUnsent(phone.state(), chat).outbox;
}

async function retryUntilSent(phone: SellerPhone, chat: ChatAddress) {
  for (let failed; (failed = await failures(phone, chat)).length > 0; ) {
    failed.forEach(({ message }) =>
      phone.dispatch(messageQueued({ chat, message })),
    );
  }
}

const untilStored = (phone: SellerPhone, record: string, text: string) =>
  waitFor(
    () => expect(phone.device.stored.get(`${record}#0`)).toContain(text),
    { timeout: 10_000 },
  );

const shown = (phone: SellerPhone, chat: ChatAddress) =>
  selectMessages(phone.state(), chat)?.map(({ body }) => body);

test('a burst of messages arrives once and in order, however the network fails', async () => {
  const seller = await market.newSeller();
  const phone = await sellerPhone(market, seller.token);
  const fault = fc.constantFrom<Fault | undefined>(
    undefined,
    'offline',
    'replyLost',
    'serverError',
    'carrierPage',
  );
  const bodies = ['One', 'Two', 'Three', 'Four'];
  await fc.assert(
    fc.asyncProperty(fc.array(fault, { maxLength: 6 }), async faults => {
      const onServer = await chatWith(market, seller);
      const chat = sellerChat(onServer.id);
      const coming = [...faults];
      phone.network.faultFor = route =>
        route.startsWith('POST') ? coming.shift() : undefined;
      bodies.forEach(body => write(phone, chat, body));
      await retryUntilSent(phone, chat);
      expect(await onServer.bodies()).toEqual(bodies);
      expect(shown(phone, chat)).toEqual(bodies);
    }),
    { numRuns: 15 },
  );
});

test('a refused card says why, and does not hold up the next message', async () => {
  const seller = await market.newSeller();
  const hidden = await seller.addItem({ active: false });
  const chat = sellerChat((await chatWith(market, seller)).id);
  const phone = await sellerPhone(market, seller.token);
  write(phone, chat, hidden.name, hidden.id);
  write(phone, chat, 'Do you like it?');
  expect(await failures(phone, chat)).toMatchObject([
    { message: { itemId: hidden.id }, problem: expect.stringMatching(/item/i) },
  ]);
  expect(shown(phone, chat)).toEqual(['Do you like it?']);
});

test('a message cut off by the app closing waits to be tried again', async () => {
  const seller = await market.newSeller();
  const onServer = await chatWith(market, seller);
  const chat = sellerChat(onServer.id);
  const phone = await sellerPhone(market, seller.token);
  phone.network.faultFor = route =>
    route.startsWith('POST') ? 'silence' : undefined;
  write(phone, chat, 'On its way');
  await untilStored(
    phone,
    `${seller.store.sellerId}/chat-unsent`,
    'On its way',
  );
  await phone.restart();
  expect(await failures(phone, chat)).toMatchObject([
    { problem: 'The app closed before it went' },
  ]);
  await phone.reconnect();
  await retryUntilSent(phone, chat);
  expect(await onServer.bodies()).toEqual(['On its way']);
});

test("signing out erases the store's chats from the phone, and keeps those had as a buyer", async () => {
  const [seller, other] = [await market.newSeller(), await market.newSeller()];
  const customer = await chatWith(market, seller);
  await customer.buyerSays('A private matter');
  const phone = await sellerPhone(market, seller.token);
  await phone.dispatch(catchUp(sellerChat(customer.id)));
  const opened = await phone
    .dispatch(
      chatApi.endpoints.startChat.initiate({
        handle: other.store.handle,
        buyerPhone: newPhone(),
      }),
    )
    .unwrap();
  write(phone, buyerChat(opened), 'Do you take returns?');
  await retryUntilSent(phone, buyerChat(opened));
  await untilStored(
    phone,
    `${seller.store.sellerId}/chat-messages`,
    'A private matter',
  );
  await untilStored(phone, 'phone/chat-messages', 'Do you take returns?');
  await phone.restart();
  const onPhone = () => JSON.stringify([...phone.device.stored, phone.state()]);
  expect(onPhone()).toContain('A private matter');

  await phone.dispatch(signOut);
  expect(onPhone()).not.toContain('A private matter');
  expect(phone.state().buyerChats).toEqual([opened]);
  expect(shown(phone, buyerChat(opened))).toContain('Do you take returns?');
});

test.each([
  ['2027-01-06T23:00:00Z', 'Today'],
  ['2027-01-06T22:59:59Z', 'Yesterday'],
  ['2026-12-31T23:30:00Z', 'Fri 1 Jan'],
  ['2026-12-31T12:00:00Z', '31 Dec 2026'],
])('on 7 January in Lagos, %s is headed %s', (instant, words) => {
  expect(dayInWords(instant, '2027-01-07')).toBe(words);
});
