import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { rooms } from '../../server/src/realtime';
import { listen } from '../support/sockets';
import { startRouteServer, type Call } from './routes/calls';
import { setScene, type Scene } from './routes/scene';
import { routes, type Route } from './routes/table';

const { server, served, send, visitDesk, rightfulCaller, sceneFor } =
  await startRouteServer();
const other = await setScene(server);
const visitor = await visitDesk('/admin/sign-in');

const bearing = (token: string) => ({ authorization: `Bearer ${token}` });

/** The rightful request, made with only what each stranger could hold. */
async function strangersMaking(route: Route, scene: Scene, call: Call) {
  const seller =
    route.takes === 'a sign-in' && route.method !== 'GET'
      ? await server.newSeller()
      : other.seller;
  const known = {
    ...scene,
    buyer: other.buyer,
    line: { ...scene.line, note: '' },
  };
  const body = route.body?.(known);
  const holding = (headers: object, guess: string, cookies = {}): Call => ({
    params: Object.fromEntries(
      Object.entries(call.params).map(([name, value]) => [
        name,
        /token/i.test(name) ? guess : value,
      ]),
    ),
    query: call.query.pass
      ? Object.fromEntries(new URL(other.evidence).searchParams)
      : {},
    cookies: { ...visitor.cookies, ...cookies },
    headers,
    body: call.body?._csrf ? { ...body, _csrf: visitor._csrf } : body,
  });
  const { buyerToken } = other.order;
  const wrongKind = route.url.includes(':chatToken')
    ? buyerToken
    : other.chat.chatToken;
  return {
    nobody: holding({}, scene.order.ref),
    'another seller': holding(bearing(seller.token), seller.token, {
      desk: seller.token,
    }),
    'another buyer': holding(bearing(buyerToken), wrongKind, {
      desk: buyerToken,
      order: buyerToken,
    }),
  };
}

function refusalOf({ takes, method, name }: Route, who: string) {
  const isSeller = who === 'another seller';
  const notYours =
    name === 'POST /api/items' || name === 'POST /api/pay-links' ? 400 : 404;
  // A form token is bound to the desk cookie, so a made-up cookie spoils it.
  const notSignedIn = who === 'nobody' ? 401 : 403;
  return {
    nothing: null,
    'a sign-in': isSeller ? null : 401,
    'the owner’s sign-in': isSeller ? notYours : 401,
    'its link': 404,
    'a reviewer': method === 'GET' ? 302 : notSignedIn,
    'a signature': 401,
  }[takes];
}

function recordsOf({ seller, order }: Scene) {
  const paths = [
    'store',
    'items',
    `orders/${order.ref}`,
    'conversations',
    'pay-links',
    'alerts',
  ];
  return Promise.all(paths.map(path => seller.get(`/api/${path}`)));
}

test('every route is in routes/table.ts, which says how to try it', () => {
  expect(routes.map(({ name }) => name).sort()).toEqual(
    [...served.keys()].sort(),
  );
});

test.each(routes.map(route => [route.name, route.takes, route] as const))(
  '%s takes %s',
  async (_name, _takes, route) => {
    const scene = await sceneFor(route);
    const call = (await rightfulCaller(route, scene))();
    const before = await recordsOf(scene);

    for (const [who, attempt] of Object.entries(
      await strangersMaking(route, scene, call),
    )) {
      const { status, text, headers } = await send(route, attempt);
      const shown = text + [...headers.values()].join();
      expect(
        scene.secrets.filter(secret => shown.includes(secret)),
        who,
      ).toEqual([]);
      expect(status, who).toBe(refusalOf(route, who) ?? Math.min(status, 499));
    }
    expect(await recordsOf(scene)).toEqual(before);

    const { status, text } = await send(route, call);
    if (route.takes === 'the owner’s sign-in' || route.takes === 'its link') {
      expect(status, text).toBeLessThan(400);
    }
    if (route.url.startsWith('/admin')) {
      expect([401, 403]).not.toContain(status);
    }
    if (route.takes !== 'its link') {
      expect(text).not.toContain(scene.order.buyerToken);
    }
  },
);

test('each kind of socket room admits its own token alone', async () => {
  const scene = await setScene(server, 'paid');
  const socketsOf = ({ seller, order, chat }: Scene) =>
    Promise.all(
      [
        { token: seller.token },
        { buyerToken: order.buyerToken },
        { chatToken: chat.chatToken },
      ].map(proof =>
        listen(server, {
          ...proof,
          rooms: [rooms.store(scene.seller.store.id)],
        }),
      ),
    );
  const [own, strangers] = await Promise.all([
    socketsOf(scene),
    socketsOf(other),
  ]);
  // The same store's other buyer shares its room for news of the assistant.
  const { buyerToken } = await scene.seller.order(scene.item);
  const nextDoor = await server.anyone.post(
    `/api/purchases/${buyerToken}/chat`,
  );
  strangers.push(
    await listen(server, { buyerToken, chatToken: nextDoor.chatToken }),
  );
  const joined = [...server.ctx.sockets.of('/').adapter.rooms.keys()];
  const kinds = joined.flatMap(room => /^\w+(?=:)/.exec(room) ?? []);
  expect(new Set(kinds)).toEqual(new Set(Object.keys(rooms)));

  const { seller, order, chat } = scene;
  for (const proof of [
    {},
    { token: order.buyerToken },
    { buyerToken: seller.token },
    { buyerToken: order.ref },
    { buyerToken: chat.chatToken },
    { chatToken: chat.id },
    { token: { length: 22 }, chatToken: '\0'.repeat(22) },
  ]) {
    await expect(listen(server, proof)).rejects.toThrow('unauthorized');
  }

  await seller.post(`/api/orders/${order.ref}/ship`);
  // Events keep their order, so the strangers' own message comes after any leak.
  for (const {
    seller: sender,
    chat: { id },
  } of [scene, other, { seller, chat: nextDoor }]) {
    await sender.post(`/api/conversations/${id}/messages`, {
      id: randomUUID(),
      body: 'Sent',
    });
  }
  await server.anyone.post(`/api/purchases/${other.order.buyerToken}/confirm`);
  await expect
    .poll(() => [...own, ...strangers].every(({ events }) => events.length > 0))
    .toBe(true);
  expect(JSON.stringify(strangers.map(({ events }) => events))).not.toMatch(
    new RegExp(`${order.ref}|${chat.id}`),
  );
});

test.each(routes.filter(({ name }) => name.startsWith('POST /admin')))(
  '$name refuses a form that another site could send',
  async route => {
    const call = (await rightfulCaller(route, other))();
    for (const _csrf of ['', visitor._csrf]) {
      for (const cookies of [
        call.cookies,
        { ...call.cookies, ...visitor.cookies },
      ]) {
        const reply = await send(route, {
          ...call,
          cookies,
          body: { ...call.body, _csrf },
        });
        expect(reply.status).toBe(403);
      }
    }
  },
);
