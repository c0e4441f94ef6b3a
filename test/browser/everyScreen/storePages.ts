import { newPhone } from '../../support/market';
import { say, startChat } from '../support/chat';
import type { Scene } from './scene';
import { see } from './tour';
import { at, pressing, sending, type Pages } from './visits';
import { LARGEST_AMOUNT, long } from './words';

const store = `/s/${long.handle}`;
const item = (kind: keyof Scene['items']) =>
  at(({ items }) => `${store}/i/${items[kind].id}`, 'Add to cart');
const order = (
  kind: keyof Scene['orders'],
  part = '',
  shown = LARGEST_AMOUNT,
) => at(({ orders }) => `/o/${orders[kind].buyerToken}${part}`, shown);

export const storePages: Pages = {
  '/': { landing: at('/', 'Find my order') },
  '/*': { missing: at('/nowhere', 'could not find') },
  '/s/:handle': {
    empty: at(
      ({ emptySeller }) => `/s/${emptySeller.store.handle}`,
      'Test Stall',
    ),
    unmatched: at(`${store}?q=${long.buyer.slice(0, 40)}`, 'Nothing matches'),
    filled: at(store, long.item),
  },
  '/s/:handle/i/:itemId': {
    options: item('sized'),
    product: item('product'),
    'chat start': pressing('Chat with the store', 'Start chat'),
    async 'chat empty'({ page }) {
      await startChat(page);
      await see(page, 'Ask about prices');
    },
    async chat({ page }) {
      await say(page, long.unbroken);
      await say(page, 'Can I return it?');
      await see(page, 'While viewing');
    },
    async 'chat offline'({ page }) {
      await page.context().setOffline(true);
      await see(page, 'Offline. Reconnecting');
    },
  },
  '/s/:handle/cart': {
    empty: at(`${store}/cart`, 'Your cart is empty'),
    async filled(tour) {
      await item('product')(tour);
      await pressing('Add to cart', 'Check out')(tour);
    },
    bar: at(store, 'View cart'),
  },
  '/s/:handle/checkout': {
    filled: at(`${store}/checkout`, 'Place order'),
    refused: pressing('Place order', 'Enter your name'),
    async booking(tour) {
      await item('service')(tour);
      await pressing('Buy now', 'Date and time')(tour);
    },
  },
  '/o/:token/placed': {
    async unpaid(tour) {
      await tour.page.getByLabel('Name').fill(long.buyer);
      await sending(
        'Phone number',
        newPhone,
        'Place order',
        'One step left',
      )(tour);
    },
  },
  '/p/:token': {
    open: at(({ payLink }) => new URL(payLink.url).pathname, long.item),
  },
  '/o/:token': {
    unpaid: order('unpaid'),
    underpaid: order('underpaid'),
    booked: order('booked'),
    shipped: order('shipped'),
    disputed: order('disputed'),
    owed: order('owed'),
    completed: order('completed'),
  },
  '/o/:token/confirm': {
    asked: order('shipped', '/confirm', 'Yes, I received'),
  },
  '/o/:token/report': { blank: order('shipped', '/report', 'Send report') },
  '/o/:token/refund': { blank: order('owed', '/refund', 'Send my refund') },
  '/o/:token/receipt': { paid: order('completed', '/receipt', 'Receipt') },
  '/find': {
    blank: at('/find?by=email', 'Send code'),
    code: sending('E-mail', () => long.email, 'Send code', 'Enter your code'),
  },
  '/find/orders': {
    found: sending(
      'Code',
      ({ market }) => market.lastCode(long.email),
      'Show my orders',
      LARGEST_AMOUNT,
    ),
  },
};
