import { openFromMenu, openTab } from '../support/actions';
import { orderSummary } from '../support/orders';
import type { Scene } from './scene';
import {
  closingSheet,
  goingBack,
  inTurn,
  openingSheet,
  press,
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
    },
  },
  ItemEdit: {
    open: inTurn(tab('Catalogue'), tapping(long.sizedItem)),
    shows: 'Buyers choose',
    views: {
      sharing: openingSheet('Share this item'),
      deleting: inTurn(closingSheet, openingSheet('Delete item')),
      new: inTurn(closingSheet, goingBack, tapping('Add item', 'Add options')),
      refused: tapping(/^Save$/, 'Enter a name'),
    },
  },
  Spreadsheets: {
    open: inTurn(
      tab('Catalogue'),
      tapping(/^More$/),
      tapping('Import or export'),
    ),
    shows: 'Export your records',
    views: { preview: choosingFile },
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
      disputed: inTurn(goingBack, order('disputed')),
      answering: openingSheet('Edit your side'),
    },
  },
  Chats: {
    open: tab('Chats'),
    shows: 'Number not verified',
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
    views: {
      picking: openingSheet('Add from catalogue'),
      drafted: tapping(long.item, 'Price for one'),
      ready: tapping('Make link', 'Send on WhatsApp'),
    },
  },
};
