import { MINUTES, newPhone } from '../../support/market';
import { phoneOf } from '../fixtures';
import { laterGoogleSteps } from './googleSteps';
import { REASON, failingToSync, refusing, stalling } from './mishaps';
import {
  goingBack,
  inTurn,
  openingSheet,
  seeing,
  tapping,
  typing,
  type Screen,
  type Steps,
} from './screen';
import { menu } from './sellerScreens';
import { see } from './tour';
import { long } from './words';

const newcomersPhone = newPhone();
const movingSellersPhone = newPhone();
const setup: Steps = async ({ launch, market }) =>
  launch(await market.signIn());
const share: Steps = ({ launch, seller }) => launch(seller, 'channels');
const setting = (name: RegExp) => inTurn(menu('Settings'), tapping(name));
const namingAccount = inTurn(
  ({ page }) => page.getByLabel('Search banks').fill('GTBank'),
  typing('Account number', '0987654321'),
  ({ page }) => see(page, 'This is my account'),
);

export const accountScreens: Record<string, Screen> = {
  Splash: {
    async open({ page, launch, seller }) {
      await page.route(/api\/account/, () => {});
      await launch(seller);
    },
    shows: 'Rumfa',
    sameOffline: true,
  },
  SignIn: {
    open: ({ launch }) => launch(null),
    shows: 'Welcome to Rumfa',
    sameOffline: true,
    views: {
      refused: inTurn(
        typing('Phone number', '0803'),
        tapping('Send code', 'Nigerian mobile'),
      ),
      code: inTurn(
        typing('Phone number', newcomersPhone),
        tapping('Send code', 'Enter your code'),
      ),
      async notifications({ page, market }) {
        const code = await market.lastCode(newcomersPhone);
        await page.getByLabel('6-digit code').fill(code);
        await see(page, 'Hear about each sale');
      },
    },
  },
  StoreSetup: {
    open: setup,
    shows: 'What buyers see',
    views: {
      refused: tapping('Create store', 'Enter your store name'),
      typed: inTurn(
        typing('Store name', long.store),
        typing('City', long.city),
        namingAccount,
      ),
      'loading banks': inTurn(stalling(/api\/banks/), setup, ({ page }) =>
        page.getByText('Loading banks').waitFor({ state: 'attached' }),
      ),
      'without banks': inTurn(refusing(/api\/banks/), setup, seeing(REASON)),
    },
  },
  Share: {
    open: share,
    shows: 'Unlink Meta',
    empty: 'Link Meta',
    reads: /api\/channels/,
    views: {
      'failed to sync': inTurn(
        failingToSync('down'),
        share,
        seeing('Meta is not answering'),
      ),
      'without photo access': inTurn(
        ({ page }) => phoneOf(page).deny('photos'),
        openingSheet('Save QR'),
      ),
    },
  },
  GoogleProfile: {
    open: inTurn(share, tapping('Set up your profile')),
    shows: 'Where you work',
    views: {
      refused: tapping('Send to Google', 'Enter the number and street'),
      ...laterGoogleSteps,
    },
  },
  CatalogueFeed: {
    open: inTurn(share, tapping(/^Catalogue feed/)),
    shows: 'Your feed link',
  },
  Settings: { open: menu('Settings'), shows: 'When you are away' },
  EditStore: {
    open: setting(/^Store details/),
    shows: 'Store name',
    views: {
      unsaved: inTurn(refusing(/api\/store$/), tapping(/^Save$/, REASON)),
    },
  },
  Delivery: {
    open: setting(/^Delivery and pickup/),
    shows: 'Add an area',
    empty: 'Offer pickup',
    views: { editing: tapping('Ƙasar Waje', 'Delivery fee') },
  },
  OpeningHours: {
    open: setting(/^Opening hours/),
    shows: 'Set hours',
    views: {
      set: ({ page }) => page.getByRole('radio', { name: 'Set hours' }).click(),
    },
  },
  PayoutAccount: {
    open: setting(/^Payout account/),
    shows: 'If you change it',
    views: {
      async changing(tour) {
        const seller = await tour.market.newSeller({}, movingSellersPhone);
        await seller.paidOrder(await seller.addItem({ protectDefault: false }));
        await inTurn(
          menu('Payouts'),
          tapping(seller.store.accountNumber),
          tapping('Change account'),
          namingAccount,
        )({ ...tour, seller });
      },
      code: inTurn(
        ({ page }) => page.getByRole('checkbox').check(),
        tapping('Send code', 'We sent six digits'),
      ),
      paused: inTurn(
        async ({ page, market }) =>
          page
            .getByLabel('6-digit code')
            .fill(await market.lastCode(movingSellersPhone)),
        tapping('Confirm change', 'payouts start again on'),
      ),
      'with a paused payout': inTurn(goingBack, seeing('for your safety')),
    },
  },
  DeleteAccount: {
    open: setting(/^Delete account/),
    shows: 'for the buyer to confirm',
    reads: /api\/account\/deletion/,
    views: {
      confirming: openingSheet('Delete my account'),
      async erased(tour) {
        const seller = await tour.market.newSeller();
        await inTurn(
          setting(/^Delete account/),
          tapping('Delete my account'),
          tapping(/^Delete$/),
          ({ page }) => page.getByRole('dialog').waitFor({ state: 'hidden' }),
          ({ market }) => market.advance(2 * MINUTES),
          ({ page }) => see(page, 'Your account is closed'),
        )({ ...tour, seller });
      },
    },
  },
};
