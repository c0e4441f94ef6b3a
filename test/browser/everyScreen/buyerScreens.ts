import { say, startChat } from '../support/chat';
import { orderSummary } from '../support/orders';
import { REASON, answeringAgain, refusing, stalling } from './mishaps';
import type { Scene } from './scene';
import {
  asSeller,
  closingSheet,
  inTurn,
  openingSheet,
  seeing,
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
      'sold out': item('soldOut'),
      'few left': item('scarce'),
      closed: asSeller('closed', shop, seeing('paused orders')),
      'closed item': openingSheet(long.item),
      'out of hours': asSeller('outOfHours', shop, seeing('Closed now')),
      suspended: asSeller('suspended', shop, seeing('is suspended')),
      missing: inTurn(
        ({ launch }) => launch(null, 's/nowhere'),
        seeing('could not find'),
      ),
    },
  },
  ShopCart: {
    open: cart,
    shows: 'Check out',
    views: {
      loading: inTurn(stalling(/quote$/), tapping(/^More/)),
      failed: inTurn(refusing(/quote$/), tapping(/^More/, 'could not check')),
      empty: tapping(/^Remove/, 'Your cart is empty'),
    },
  },
  Checkout: {
    open: inTurn(cart, tapping('Check out')),
    shows: 'Your details',
    reads: /quote$/,
    views: {
      refused: tapping('Place order', 'Enter your name'),
      booking: inTurn(item('service'), tapping('Buy now', 'Date (optional)')),
      'processor unreachable': inTurn(
        typing('Name', long.buyer),
        typing('Phone number', '0803 123 4567'),
        ({ market }) =>
          market.anyone.post('/dev/fault', {
            call: 'startCharge',
            fault: 'drop',
          }),
        tapping('Place order', 'could not open the payment page'),
      ),
    },
  },
  Purchases: {
    open: inTurn(shop, tapping('My orders')),
    shows: 'No orders on this phone',
    views: {
      finding: openingSheet('Find my order'),
      failed: inTurn(
        refusing(/purchase-search/),
        ({ page, buyerPhone }) =>
          page.getByRole('dialog').getByRole('textbox').fill(buyerPhone),
        tapping('Send code', REASON),
        answeringAgain,
      ),
      code: tapping('Send code', 'We sent 6 digits'),
      async found({ page, market, buyerPhone }) {
        const code = await market.lastCode(buyerPhone);
        await page.getByLabel('6-digit code').fill(code);
        await see(page, /Found \d+ orders/);
        await page.getByText(/Found \d+ orders/).waitFor({ state: 'hidden' });
      },
      'out of date': inTurn(
        refusing(/api\/purchases\//),
        ({ page }) => page.reload(),
        tapping('My orders', 'Not updated'),
      ),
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
      expired: purchase('expired'),
      cancelled: purchase('cancelled'),
      refunded: purchase('refunded'),
      'crypto unpaid': purchase('cryptoUnpaid'),
      'crypto paid': purchase('cryptoPaid'),
      'crypto to claim': purchase('cryptoToClaim'),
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
      unsent: inTurn(
        refusing(/messages$/),
        ({ page }) => say(page, long.note),
        seeing('Not sent'),
      ),
    },
  },
};
