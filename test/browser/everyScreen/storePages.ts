import { newPhone } from '../../support/market';
import { say, startChat } from '../support/chat';
import type { Scene } from './scene';
import { press } from './screen';
import { see } from './tour';
import { at, pressing, sending, type Pages } from './visits';
import { long } from './words';

const store = `/s/${long.handle}`;
const item = (kind: keyof Scene['items'], shown = 'Add to cart') =>
  at(({ items }) => `${store}/i/${items[kind].id}`, shown);
const troubled = (who: keyof Scene['sellers'], shown: string) =>
  at(({ sellers }) => `/s/${sellers[who].store.handle}`, shown);

export const storePages: Pages = {
  '/': { landing: at('/', 'Find my order') },
  '/help': { filled: at('/help', 'E-mail Rumfa') },
  '/*': { missing: at('/nowhere', 'could not find') },
  '/s/:handle': {
    empty: at(
      ({ emptySeller }) => `/s/${emptySeller.store.handle}`,
      'Test Stall',
    ),
    unmatched: at(`${store}?q=${long.buyer.slice(0, 40)}`, 'Nothing matches'),
    closed: troubled('closed', 'paused orders'),
    'out of hours': troubled('outOfHours', 'Closed now'),
    suspended: troubled('suspended', 'is suspended'),
    filled: at(store, long.item),
  },
  '/s/:handle/i/:itemId': {
    closed: at(
      ({ sellers: { closed } }) =>
        `/s/${closed.store.handle}/i/${closed.item.id}`,
      'The store is closed',
    ),
    'sold out': item('soldOut', 'Sold out'),
    async 'too few left'(tour) {
      await item('scarce')(tour);
      await tour.page.getByLabel('Quantity').fill('3');
      await press(tour.page, 'Add to cart');
      await tour.page.locator('[aria-invalid]').waitFor();
    },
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
    async 'chat unsent'({ page }) {
      await page.route(/messages$/, route => route.abort(), { times: 1 });
      await page.getByRole('textbox', { name: 'Message' }).fill(long.note);
      await page.keyboard.press('Enter');
      await see(page, 'did not go through');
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
  '/channels/:channel/return': {
    expired: at('/channels/meta/return', 'Open Rumfa'),
  },
};
