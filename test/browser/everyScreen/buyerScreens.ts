import { say, startChat } from '../support/chat';
import { orderSummary } from '../support/orders';
import type { Scene } from './scene';
import {
  closingSheet,
  inTurn,
  openingSheet,
  press,
  tapping,
  typing,
  type Screen,
  type Steps,
} from './screen';
import { see } from './tour';
import { LARGEST_AMOUNT, long } from './words';

const shop: Steps = ({ launch, seller }) =>
  launch(null, `s/${seller.store.handle}`);
const item =
  (kind: keyof Scene['items']): Steps =>
  async ({ page, launch, items }) => {
    await launch(null, `s/${long.handle}/i/${items[kind].id}`);
    await see(page, 'Ask about this item');
  };
const cart = inTurn(shop, tapping(`Add ${long.item}`), tapping('View cart'));
const purchase =
  (kind: keyof Scene['orders']): Steps =>
  async ({ page, launch, orders }) => {
    await launch(null, `o/${orders[kind].buyerToken}`);
    await orderSummary(page).waitFor();
  };

export const buyerScreens: Record<string, Screen> = {
  FindShop: {
    open: inTurn(({ launch }) => launch(null), tapping('Shop as a buyer')),
    shows: 'How protection works',
    views: {
      recent: inTurn(
        typing('Store link or handle', long.handle),
        tapping('Open store', long.item),
        tapping(/^Back$/, 'Recent stores'),
      ),
    },
  },
  Shop: {
    open: shop,
    shows: long.item,
    empty: 'Joined Rumfa',
    reads: /api\/shops/,
    views: {
      'with a cart': tapping(`Add ${long.item}`, 'View cart'),
      about: openingSheet('Buyer protection'),
      item: item('sized'),
      photo: tapping('Enlarge photo 1', '1 of 2'),
    },
  },
  ShopCart: {
    open: cart,
    shows: 'Check out',
    views: { empty: tapping(/^Remove/, 'Your cart is empty') },
  },
  Checkout: {
    open: inTurn(cart, tapping('Check out')),
    shows: 'Your details',
    views: {
      refused: tapping('Place order', 'Enter your name'),
      booking: inTurn(item('service'), tapping('Buy now', 'Date (optional)')),
    },
  },
  Purchases: {
    open: inTurn(shop, tapping('My orders')),
    shows: 'No orders on this phone',
    views: {
      finding: openingSheet('Find my order'),
      async code({ page, buyerPhone }) {
        await page.getByRole('dialog').getByRole('textbox').fill(buyerPhone);
        await press(page, 'Send code');
        await see(page, 'We sent 6 digits');
      },
      async found({ page, market, buyerPhone }) {
        const code = await market.lastCode(buyerPhone);
        await page.getByLabel('6-digit code').fill(code);
        await see(page, /Found \d+ orders/);
        await page.getByText(/Found \d+ orders/).waitFor({ state: 'hidden' });
      },
    },
  },
  Purchase: {
    open: ({ launch, orders }) =>
      launch(null, `o/${orders.shipped.buyerToken}`),
    shows: LARGEST_AMOUNT,
    reads: /api\/purchases/,
    views: {
      confirming: openingSheet('I received it'),
      receipt: inTurn(closingSheet, openingSheet(/^Receipt/)),
      reporting: inTurn(closingSheet, openingSheet('Report a problem')),
      'adding a photo': tapping(/Add.*photo/, 'Choose from gallery'),
      unpaid: purchase('unpaid'),
      disputed: purchase('disputed'),
      owed: purchase('owed'),
      'giving an account': openingSheet('Give your bank details'),
    },
  },
  BuyerChat: {
    open: inTurn(purchase('disputed'), tapping('Chat with the seller')),
    shows: 'See the bill',
    reads: /messages/,
    views: {
      starting: inTurn(
        item('product'),
        tapping('Ask about this item', 'Give your number first'),
      ),
      async empty({ page }) {
        await startChat(page);
        await see(page, 'Ask about prices');
      },
      async asking({ page }) {
        await say(page, 'Can I return it?');
        await see(page, 'While viewing');
      },
    },
  },
};
