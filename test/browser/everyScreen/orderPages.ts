import type { Scene } from './scene';
import { at, pressing, sending, type Pages } from './visits';
import { LARGEST_AMOUNT, long } from './words';

const payLink = (kind: keyof Scene['payLinks'], shown: string) =>
  at(({ payLinks }) => `/p/${payLinks[kind].token}`, shown);
const order = (
  kind: keyof Scene['orders'],
  part = '',
  shown = LARGEST_AMOUNT,
) => at(({ orders }) => `/o/${orders[kind].buyerToken}${part}`, shown);

export const orderPages: Pages = {
  '/p/:token': {
    open: payLink('open', long.item),
    paid: payLink('paid', 'has been paid'),
    withdrawn: payLink('withdrawn', 'was withdrawn'),
  },
  '/o/:token': {
    unpaid: order('unpaid'),
    async 'processor unreachable'(tour) {
      await tour.market.anyone.post('/dev/fault', {
        call: 'startCharge',
        fault: 'drop',
      });
      await tour.page.getByLabel('Card').check();
      await pressing('Pay ₦', 'could not open the payment page')(tour);
    },
    expired: order('expired'),
    cancelled: order('cancelled'),
    refunded: order('refunded'),
    'crypto unpaid': order('cryptoUnpaid'),
    'crypto paid': order('cryptoPaid'),
    'crypto to claim': order('cryptoToClaim', '', 'Claim your refund'),
    underpaid: order('underpaid'),
    booked: order('booked'),
    shipped: order('shipped'),
    disputed: order('disputed'),
    'pay link in chat': pressing('Chat with the seller', 'See the bill'),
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
