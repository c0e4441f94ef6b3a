import type { Scene } from './scene';
import { REVIEWER } from './scene/staff';
import { see } from './tour';
import { at, pressing, sending, type Pages } from './visits';
import { LARGEST_AMOUNT, long } from './words';

const orderFile = (kind: keyof Scene['orders']) =>
  at(({ orders }) => `/admin/orders/${orders[kind].ref}`, long.buyer);

export const deskPages: Pages = {
  '/admin/sign-in': {
    blank: at('/admin/sign-in', 'Work e-mail'),
  },
  '/admin/sign-in/code': {
    blank: sending(
      'Work e-mail',
      () => REVIEWER,
      'Send code',
      'Check your e-mail',
    ),
  },
  '/admin': {
    async queue({ page, market }) {
      await page.getByLabel('Code').fill(await market.lastCode(REVIEWER));
      await page.keyboard.press('Enter');
      await see(page, 'Review dispute');
    },
  },
  '/admin/*': { missing: at('/admin/nowhere', 'could not find') },
  '/admin/orders': {
    blank: at('/admin/orders', 'Reference'),
    'several stores': at('/admin/orders?q=olaiya', long.handle),
    found: at(`/admin/orders?q=${long.handle}`, LARGEST_AMOUNT),
  },
  '/admin/stores': {
    suspended: at('/admin/stores', long.store),
    found: at('/admin/stores?q=olaiya', long.store),
  },
  '/admin/stores/:id': {
    filled: at(({ seller }) => `/admin/stores/${seller.store.id}`, long.store),
  },
  '/admin/orders/:ref': {
    underpaid: orderFile('underpaid'),
    owed: orderFile('owed'),
    disputed: orderFile('disputed'),
  },
  '/admin/decide/:action/:id': {
    async release({ page }) {
      await page
        .getByRole('link', { name: 'Release to seller' })
        .first()
        .click();
      await pressing('Release ₦', 'Say why')({ page });
    },
  },
  '/admin/decisions': { filled: at('/admin/decisions', long.note) },
  '/admin/audit': { balanced: at('/admin/audit', 'The books balance') },
};
