import { randomUUID as newId } from 'node:crypto';
import { DEV_REVIEWER } from '../../../dev/server/devServer';
import { packLines } from '../../../server/src/web/store/cart/cartLines';
import { plain } from '../../sellers/pictures';
import { TYPED, type Scene, type Stage } from './scene';

/** How to make a proper request of a route. Without a body, `{}` will do. */
interface Use {
  stage?: Stage;
  body?(scene: Scene): object;
}

const picture = await plain().jpeg().toBuffer();
const sends = (body: object, stage?: Stage): Use => ({
  body: () => body,
  stage,
});
const all = (method: string, urls: string, use: Use = {}) =>
  Object.fromEntries(urls.split(/\s+/).map(url => [`${method} ${url}`, use]));

const phone = '0803 123 4567';
const code = '123456';
const bank = { bankCode: '058', accountNumber: '0123456789' };
const viewerKey = 'a-viewer-of-this-test';
const message = ({ item }: Scene) => ({
  id: newId(),
  body: 'How much?',
  itemId: item.id,
});
const cartStep = ({ line }: Scene) => ({ ...line, unitKoboSeen: 5000_00 });
const checkoutForm = ({ buyer, line }: Scene) => ({
  ...buyer,
  lines: packLines([line]),
  itemsKobo: 5000_00,
  formKey: newId(),
  delivery: '',
  bookedFor: '',
});
const itemFields = ({ photo }: Scene) => ({
  name: 'Cap',
  type: 'product',
  priceKobo: 900_00,
  photos: [photo],
  optionLabel: 'Size',
  options: [{ id: newId(), name: 'Large', priceKobo: 900_00, stock: 2 }],
});

/** Every route, under what it takes to use it. */
const routeTable = {
  nothing: {
    ...all(
      'GET',
      `/health /ready /openapi.json / /help /* /assets/:name /favicon.svg /preview.jpg
      /photos/:id/thumb.webp /photos/:id/card.webp /photos/:id/full.webp
      /photos/:id/preview.jpg /photos/:id/square.jpg /channels/:channel/return
      /api/shops/:handle /api/shops/:handle/items /api/shops/:handle/items/:id
      /s/:handle /s/:handle/i/:itemId /s/:handle/cart /s/:handle/checkout
      /s/:handle/feed.csv /find /find/orders /admin/sign-in /admin/sign-in/code`,
    ),
    ...all(
      'POST',
      '/auth/otp/request /api/purchase-search/code /find',
      sends({ phone }),
    ),
    ...all(
      'POST',
      '/auth/otp/verify /api/purchase-search /find/orders',
      sends({ phone, code }),
    ),
    ...all('POST', '/s/:handle /s/:handle/cart', { body: cartStep }),
    ...all(
      'POST',
      '/admin/sign-in /admin/sign-in/code /admin/sign-out',
      sends({ email: DEV_REVIEWER, code, next: '/admin/audit' }),
    ),
    'POST /s/:handle/i/:itemId': sends({
      qty: 1,
      note: TYPED,
      option: '',
      buyNow: '1',
    }),
    'POST /s/:handle/checkout': { body: checkoutForm },
    'POST /api/shops/:handle/chats': sends({ buyerPhone: phone }),
    'POST /api/shops/:handle/items/:id/views': sends({ viewerKey }),
    'POST /api/shops/:handle/quote': {
      body: scene => ({ lines: [cartStep(scene)] }),
    },
    'POST /api/shops/:handle/orders': {
      body: scene => ({ ...scene.buyer, viewerKey, lines: [cartStep(scene)] }),
    },
  },
  'a sign-in': {
    ...all(
      'GET',
      `/api/account /api/account/deletion /api/alerts /api/banks /api/store
      /api/handles/:handle /api/items /api/items/changes /api/payouts /api/orders
      /api/conversations /api/insights /api/channels /api/home /api/pay-links
      /api/exports/:subject`,
    ),
    ...all(
      'POST',
      `/auth/sign-out /api/account/deletion /api/store/payout-code
      /api/channels/:channel/consent /api/channels/google/retry`,
    ),
    ...all('DELETE', '/api/account/deletion /api/channels/:channel'),
    'POST /api/alerts/seen': { body: ({ order }) => ({ orderRef: order.ref }) },
    'POST /api/photos': sends(picture),
    'POST /api/banks/resolve': sends(bank),
    'POST /api/store': sends({
      ...bank,
      name: 'Stall',
      handle: 'stall',
      category: 'food',
      city: 'Jos',
    }),
    'PATCH /api/store': sends({
      openingHours: [{ weekday: 1, opens: '09:00', closes: '17:00' }],
      deliveryAreas: [{ id: newId(), name: 'Sabon Gari', feeKobo: 500_00 }],
    }),
    'POST /api/items/import': sends(
      Buffer.from('Name,Price,Stock\nCap,900,2\n'),
    ),
    'POST /api/channels/links': sends({ ticket: 'unknown' }),
    'POST /api/channels/meta/retry': {
      body: ({ item }) => ({ itemId: item.id }),
    },
    'POST /api/channels/google/profile': sends({
      premises: 'shop',
      street: '1 Market Road',
      city: 'Kano',
      state: 'Kano',
      phone,
      description: 'Caps',
    }),
    'POST /api/channels/google/listing': sends({ listingId: null }),
    'POST /api/channels/google/verification': sends({ kind: 'sms', to: phone }),
    'POST /api/channels/google/code': sends({ code }),
  },
  'the owner’s sign-in': {
    ...all(
      'GET',
      '/api/items/:id /api/orders/:ref /api/conversations/:id /api/conversations/:id/messages',
    ),
    ...all(
      'POST',
      `/api/orders/:ref/chat /api/pay-links/:id/withdraw
      /api/conversations/:id/read /api/conversations/:id/return-to-assistant`,
    ),
    ...all('POST', '/api/orders/:ref/cancel /api/orders/:ref/protect', {
      stage: 'unpaid',
    }),
    'DELETE /api/items/:id': {},
    'POST /api/items': {
      body: scene => ({ ...itemFields(scene), id: newId() }),
    },
    'PATCH /api/items/:id': sends({ name: 'Cap', stockDelta: -1 }),
    'POST /api/items/reprice': {
      body: ({ item }) => ({ editId: newId(), itemIds: [item.id], percent: 5 }),
    },
    'POST /api/pay-links': {
      body: ({ item }) => ({
        id: newId(),
        lines: [{ itemId: item.id, unitKobo: 900_00, qty: 1 }],
      }),
    },
    'POST /api/orders/:ref/ship': sends({ trackingNote: TYPED }, 'paid'),
    'POST /api/orders/:ref/refund': sends({ reason: TYPED }, 'paid'),
    'POST /api/orders/:ref/answer': sends(
      { response: TYPED, photos: [] },
      'disputed',
    ),
    'POST /api/orders/:ref/evidence': sends(picture),
    'POST /api/conversations/:id/messages': { body: message },
  },
  'its link': {
    ...all(
      'GET',
      `/api/purchases/:buyerToken /api/purchases/:buyerToken/banks
      /api/chats/:chatToken /api/chats/:chatToken/messages /api/offers/:token
      /p/:token /o/:token /o/:token/receipt
      /evidence/:id/thumb.webp /evidence/:id/card.webp /evidence/:id/full.webp`,
    ),
    ...all('GET', '/o/:token/confirm /o/:token/report', { stage: 'shipped' }),
    ...all(
      'POST',
      '/api/purchases/:buyerToken/pay /o/:token',
      sends({ method: 'card' }, 'unpaid'),
    ),
    ...all('POST', '/api/purchases/:buyerToken/drop /o/:token/drop', {
      stage: 'unpaid',
    }),
    ...all('POST', '/api/purchases/:buyerToken/confirm /o/:token/confirm', {
      stage: 'shipped',
    }),
    ...all(
      'POST',
      '/api/purchases/:buyerToken/refund-account /o/:token/refund',
      sends(bank, 'refund needs an account'),
    ),
    'GET /o/:token/placed': { stage: 'unpaid' },
    'GET /o/:token/refund': { stage: 'refund needs an account' },
    'POST /o/:token/report': sends(
      { reason: TYPED, photos: new File([picture], 'torn.jpg') },
      'shipped',
    ),
    'POST /api/purchases/:buyerToken/dispute': sends(
      { reason: TYPED, photos: [] },
      'shipped',
    ),
    'POST /api/purchases/:buyerToken/evidence': sends(picture, 'shipped'),
    'POST /api/purchases/:buyerToken/chat': {},
    'POST /api/chats/:chatToken/messages': { body: message },
    'POST /api/offers/:token/orders': { body: ({ buyer }) => buyer },
    'POST /p/:token': { body: checkoutForm },
  },
  'a reviewer': {
    ...all(
      'GET',
      `/admin /admin/* /admin/orders /admin/orders/:ref /admin/stores
      /admin/stores/:id /admin/decisions /admin/audit /admin/decide/:action/:id`,
    ),
    'POST /admin/decide/:action/:id': sends({
      reason: TYPED,
      version: '',
      paid: '',
    }),
  },
  'a signature': all('POST', '/webhooks/paystack /webhooks/crypto', {
    stage: 'unpaid',
    body: ({ order }) => ({
      event: 'charge.success',
      data: {
        id: 7,
        domain: 'test',
        status: 'success',
        reference: order.checkoutUrl.split('/').at(-1),
        amount: 5000_00,
        fees: 175_00,
        currency: 'NGN',
        channel: 'card',
        paid_at: new Date().toISOString(),
      },
    }),
  }),
} satisfies Record<string, Record<string, Use>>;

export const routes = Object.entries(routeTable).flatMap(([takes, uses]) =>
  Object.entries<Use>(uses).map(([name, use]) => {
    const [method = '', url = ''] = name.split(' ');
    return {
      ...use,
      name,
      method,
      url,
      takes: takes as keyof typeof routeTable,
    };
  }),
);
export type Route = (typeof routes)[number];
