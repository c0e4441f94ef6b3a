import { phoneOf } from '../fixtures';
import { openFromMenu, openTab } from '../support/actions';
import { orderSummary } from '../support/orders';
import {
  REASON,
  answeringAgain,
  connected,
  failingToSync,
  refusing,
} from './mishaps';
import type { Scene } from './scene';
import {
  asSeller,
  closingSheet,
  goingBack,
  inTurn,
  openingSheet,
  press,
  seeing,
  tapping,
  typing,
  type Screen,
  type Steps,
} from './screen';
import { see } from './tour';
import { long } from './words';

const home: Steps = ({ launch, seller }) => launch(seller);
const tab = (name: string) => inTurn(home, ({ page }) => openTab(page, name));
export const menu = (name: string) =>
  inTurn(home, ({ page }) => openFromMenu(page, name));

const order =
  (kind: keyof Scene['orders']): Steps =>
  async ({ page, orders }) => {
    await page.getByLabel('Search orders').fill(orders[kind].ref);
    await press(page, orders[kind].ref);
    await orderSummary(page).waitFor();
  };

const choosingFile: Steps = async ({ page }) => {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const rows = `Name,Price,Stock\n${long.buyer},99999999.99,1000000\n${long.item},99999999.98,5\n${long.area},${long.unbroken},1\n`;
  await (
    await chooser
  ).setFiles({
    name: `${long.store}.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(rows),
  });
  await see(page, long.buyer);
};

/** Sets a count offline, while a sale makes the server refuse it later. */
const countingOffline: Steps = async tour => {
  const seller = await tour.market.newSeller();
  const item = await seller.addItem({ name: long.item });
  await inTurn(
    tab('Catalogue'),
    tapping(long.item),
    connected(false),
    typing('Stock', '12'),
    tapping(/^Save$/, 'Waiting to sync'),
  )({ ...tour, seller });
  await seller.paidOrder(item);
};

export const sellerScreens: Record<string, Screen> = {
  Tabs: {
    open: inTurn(home, tapping('Open menu')),
    shows: 'Paid today',
    sameOffline: true,
    views: { 'signing out': openingSheet('Sign out') },
  },
  Home: {
    open: home,
    shows: 'Needs action',
    empty: 'List something to sell',
    reads: /api\/home/,
    views: {
      paused: asSeller('closed', home, seeing('Resume orders')),
      'out of hours': asSeller('outOfHours', home, seeing('Outside your')),
      suspended: asSeller('suspended', home, seeing('has suspended')),
    },
  },
  Alerts: {
    open: inTurn(home, tapping(/^Alerts/)),
    shows: 'is waiting for your reply',
    empty: 'No alerts yet',
    reads: /api\/alerts/,
  },
  Catalogue: {
    open: tab('Catalogue'),
    shows: long.service,
    empty: 'Add your first product or service',
    reads: /api\/items/,
    views: {
      'selling an option': openingSheet(`Sold one ${long.sizedItem}`),
      more: inTurn(closingSheet, openingSheet(/^More$/)),
      choosing: inTurn(tapping('Change prices'), ({ page }) =>
        page.getByRole('checkbox', { name: /^All/ }).check(),
      ),
      repricing: inTurn(
        openingSheet('Continue'),
        ({ page }) => page.getByRole('radio', { name: 'Lower' }).click(),
        typing('Percentage', '5'),
      ),
      'failed to sync': inTurn(
        failingToSync('reject'),
        tab('Catalogue'),
        seeing('Meta says'),
      ),
      queued: countingOffline,
      refused: inTurn(connected(true), seeing('Not saved')),
      fixing: tapping('Fix it', 'Discard them'),
    },
  },
  ItemEdit: {
    open: inTurn(home, tapping(long.sizedItem)),
    shows: 'Buyers choose',
    reads: /api\/items/,
    views: {
      sharing: openingSheet('Share this item'),
      deleting: inTurn(closingSheet, openingSheet('Delete item')),
      new: inTurn(closingSheet, goingBack, tapping('New item', 'Add options')),
      refused: tapping(/^Save$/, 'Enter a name'),
      'without photo access': inTurn(
        ({ page }) => phoneOf(page).deny('photos'),
        tapping('Add photo'),
        tapping('Choose from gallery', 'Photo access is off'),
      ),
    },
  },
  Spreadsheets: {
    open: inTurn(
      tab('Catalogue'),
      tapping(/^More$/),
      tapping('Import or export'),
    ),
    shows: 'Export your records',
    views: {
      'refused export': inTurn(
        refusing(/api\/exports/),
        tapping('Export items', REASON),
      ),
      preview: choosingFile,
    },
  },
  Orders: {
    open: tab('Orders'),
    shows: 'Payment flagged for review',
    empty: 'No orders yet',
    reads: /api\/orders/,
  },
  OrderDetail: {
    open: inTurn(home, tapping('Ship by')),
    shows: 'Rumfa fee',
    reads: /api\/orders/,
    views: {
      shipping: openingSheet('Mark shipped'),
      refunding: inTurn(closingSheet, openingSheet(/refund/i)),
      unpaid: inTurn(tab('Orders'), order('unpaid')),
      booked: inTurn(goingBack, order('booked')),
      underpaid: inTurn(goingBack, order('underpaid')),
      completed: inTurn(goingBack, order('completed')),
      expired: inTurn(goingBack, order('expired')),
      cancelled: inTurn(goingBack, order('cancelled')),
      refunded: inTurn(goingBack, order('refunded')),
      'paid in crypto': inTurn(goingBack, order('cryptoPaid')),
      'refunded in crypto': inTurn(goingBack, order('cryptoToClaim')),
      disputed: inTurn(goingBack, order('disputed')),
      answering: openingSheet('Edit your side'),
    },
  },
  Chats: {
    open: tab('Chats'),
    shows: 'You: Ẹ má bínú. Pay link',
    empty: 'No chats yet',
    reads: /api\/conversations/,
  },
  ChatThread: {
    open: inTurn(tab('Chats'), tapping('not verified')),
    shows: 'While viewing',
    reads: /messages/,
    views: {
      'sending an item': openingSheet('Send an item'),
      'about an order': inTurn(
        closingSheet,
        goingBack,
        tapping(/You: /, 'See the bill'),
      ),
      unsent: inTurn(
        refusing(/messages$/),
        typing('Message', long.city),
        tapping(/^Send$/, 'Not sent.'),
      ),
      'unsent in the list': inTurn(goingBack, seeing('Not sent:')),
    },
  },
  Insights: {
    open: tab('Insights'),
    shows: 'Average order',
    empty: 'Nothing to count yet',
    reads: /api\/insights/,
  },
  Payouts: {
    open: menu('Payouts'),
    shows: 'Paid into',
    empty: 'No payouts yet',
    reads: /api\/payouts/,
    views: {
      returned: asSeller(
        'failedPayout',
        menu('Payouts'),
        seeing('did not accept'),
      ),
      frozen: asSeller(
        'suspended',
        menu('Payouts'),
        seeing('Payouts are frozen'),
      ),
    },
  },
  PayLinks: {
    open: menu('Pay links'),
    shows: 'Not paid yet',
    empty: 'Agreed a price in a chat?',
    reads: /api\/pay-links/,
    views: { withdrawing: openingSheet('Withdraw') },
  },
  NewPayLink: {
    open: inTurn(home, tapping(/^Pay link$/)),
    shows: 'Add a custom line',
    reads: /api\/items/,
    toReading: openingSheet('Add from catalogue'),
    views: {
      picking: openingSheet('Add from catalogue'),
      drafted: tapping(long.item, 'Price for one'),
      unsaved: inTurn(refusing(/api\/pay-links/), tapping('Make link', REASON)),
      ready: inTurn(answeringAgain, tapping('Make link', 'Send on WhatsApp')),
    },
  },
};
