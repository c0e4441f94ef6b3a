import { afterEach, expect, test } from 'vitest';
import { standardRateLimits } from '../../server/src/http/rateLimits';
import { newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { startTestServer } from '../support/testServer';
import { startRouteServer } from './routes/calls';
import { routes } from './routes/table';

const ONCE = { max: 1, seconds: 60 };

const { server, send, rightfulCaller, sceneFor } = await startRouteServer();
const proxied = await startTestServer({
  rateLimits: { requestsPerIp: ONCE, socketsPerIp: ONCE },
});
proxied.ctx.settings.proxyHops = 1;

const sendCodes = [
  'POST /auth/otp/request',
  'POST /api/store/payout-code',
  'POST /api/purchase-search/code',
  'POST /find',
  'POST /admin/sign-in',
];
const placeOrders = [
  'POST /api/shops/:handle/orders',
  'POST /api/offers/:token/orders',
  'POST /s/:handle/checkout',
  'POST /p/:token',
];
const limitedBy = {
  codesPerContact: sendCodes,
  codesPerContactDaily: sendCodes,
  codesPerIp: sendCodes,
  bankLookups: [
    'POST /api/banks/resolve',
    'POST /api/purchases/:buyerToken/refund-account',
  ],
  photosPerSeller: ['POST /api/photos'],
  photosPerOrder: [
    'POST /api/purchases/:buyerToken/evidence',
    'POST /o/:token/report',
  ],
  spreadsheetsPerSeller: [
    'POST /api/items/import',
    'GET /api/exports/:subject',
  ],
  ordersPerPhone: placeOrders,
  ordersPerIp: placeOrders,
  paymentsPerOrder: ['POST /api/purchases/:buyerToken/pay', 'POST /o/:token'],
  chatsPerPhone: ['POST /api/shops/:handle/chats'],
  chatsPerIp: ['POST /api/shops/:handle/chats'],
  messagesPerChat: [
    'POST /api/chats/:chatToken/messages',
    'POST /api/conversations/:id/messages',
  ],
  channelActions: [
    'POST /api/channels/:channel/consent',
    'POST /api/channels/meta/retry',
  ],
  googleSetups: ['POST /api/channels/google/profile'],
};

afterEach(async () => {
  server.ctx.settings.rateLimits = {};
  await server.ctx.db.deleteFrom('rateWindows').execute();
});

test('every rate limit is tried here', () => {
  const tried = { ...limitedBy, ...proxied.ctx.settings.rateLimits };
  expect(Object.keys(tried).sort()).toEqual(
    Object.keys(standardRateLimits).sort(),
  );
});

test.each(
  Object.entries(limitedBy).flatMap(([limit, names]) =>
    names.map(name => [limit, name]),
  ),
)('%s holds on %s', async (limit, name) => {
  const route = routes.find(one => one.name === name)!;
  const newCall = await rightfulCaller(route, await sceneFor(route));
  server.ctx.settings.rateLimits = { [limit]: { ...ONCE, max: 0 } };

  const { status, headers, text } = await send(route, newCall());

  expect(text).toContain('Too many tries. Try again in 1 minute');
  expect(status).toBeGreaterThanOrEqual(400);
  if (/^\/(api|auth)\//.test(route.url)) {
    expect([status, headers.get('retry-after')]).toEqual([429, '60']);
  }
});

test('behind a proxy, requests and sockets count against the address that it saw', async () => {
  const outcomes: unknown[] = [];
  for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
    const headers = { 'x-forwarded-for': chain };
    const { status } = await proxied.anyone.send(
      'POST',
      '/auth/otp/request',
      { phone: newPhone() },
      headers,
    );
    const { message } = await listen(proxied, {}, headers).catch(
      error => error,
    );
    outcomes.push([status, message]);
  }
  expect(outcomes).toEqual([
    [200, 'unauthorized'],
    [200, 'unauthorized'],
    [429, 'unavailable'],
  ]);
});
