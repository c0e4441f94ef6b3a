import { parse } from 'node-html-parser';
import { DEV_REVIEWER } from '../../../dev/server/devServer';
import {
  openSession,
  requestReviewerCode,
} from '../../../server/src/features/desk';
import { packLines } from '../../../server/src/web/store/cart/cartLines';
import { startTestServer } from '../../support/testServer';
import { setScene, type Scene, type Stage } from './scene';
import type { Route } from './table';

export interface Call {
  params: Record<string, any>;
  query: Record<string, any>;
  cookies: Record<string, any>;
  headers: Record<string, any>;
  body?: any;
}

function paramsOf({ url }: Route, scene: Scene) {
  const { seller, item, order, chat } = scene;
  const idIn = (address: string) => address.split('/').at(-2);
  const byPlace: Call['params'] = {
    photos: idIn(scene.photo),
    evidence: idIn(scene.evidence),
    items: item.id,
    conversations: chat.id,
    'pay-links': scene.payLink.id,
    o: order.buyerToken,
  };
  const byName = {
    ...order,
    chatToken: chat.chatToken,
    token: scene.offerToken,
    handle: seller.store.handle,
    id: seller.store.id,
    itemId: item.id,
    action: 'suspendStore',
    channel: 'meta',
    subject: 'orders',
    name: 'store.css',
    '*': 'nowhere',
  };
  const steps = url.split('/');
  return Object.fromEntries(
    steps.flatMap((step, at) =>
      /^[:*]/.test(step)
        ? [[step, byPlace[steps[at - 1]!] ?? byName[step.replace(':', '')]]]
        : [],
    ),
  );
}

export const asText = (value: unknown) =>
  typeof value === 'string' ? value : String(JSON.stringify(value));

/** A list becomes a repeated field. */
const pairsOf = (fields: object) =>
  Object.entries(fields).flatMap(([name, values]) =>
    [values]
      .flat()
      .map(
        value =>
          [name, value instanceof File ? value : asText(value)] as [
            string,
            any,
          ],
      ),
  );

/** The body as its route expects it: bytes, JSON, a form or a form with files. */
export function encodeBody({ url }: Route, body: any) {
  if (body === undefined || Buffer.isBuffer(body)) {
    return new Response(body, {
      headers: body ? { 'content-type': 'application/octet-stream' } : {},
    });
  }
  if (/^\/(api|auth|webhooks)\//.test(url)) {
    return Response.json(body);
  }
  const form = new FormData();
  pairsOf(body).forEach(([name, value]) => form.append(name, value));
  return new Response(
    url.endsWith('/report') ? form : new URLSearchParams(pairsOf(body)),
  );
}

/** A server, the routes that it really has, and ways to call any of them. */
export async function startRouteServer(start = startTestServer) {
  const served = new Map<string, any>();
  const server = await start({
    extend(app) {
      app.addHook('onRoute', route => {
        for (const method of [route.method].flat()) {
          if (
            method !== 'HEAD' &&
            method !== 'OPTIONS' &&
            !/^\/dev\b/.test(route.url)
          ) {
            served.set(`${method} ${route.url}`, route);
          }
        }
      });
    },
  });

  async function send(route: Route, call: Call) {
    const path = route.url.replace(/:\w+|\*/g, step =>
      encodeURIComponent(asText(call.params[step]).toWellFormed()).replaceAll(
        '%25',
        '%',
      ),
    );
    const encoded = encodeBody(route, call.body);
    const body = encoded.body && Buffer.from(await encoded.arrayBuffer());
    const { signed, ...given } = call.headers;
    const headers = {
      ...Object.fromEntries(encoded.headers),
      ...(signed && server.standIns.paystack.webhooks.sign(String(body))),
      cookie: pairsOf(call.cookies)
        .map(pair => pair.join('='))
        .join('; '),
      ...given,
    };
    const reply = await fetch(
      `${server.url}${path}?${new URLSearchParams(pairsOf(call.query))}`,
      {
        method: route.method,
        body,
        headers: pairsOf(headers).map(([name, value]): [string, string] => [
          name,
          value.replace(/[^ -~\x80-\xff]/g, '%00'),
        ]),
        redirect: 'manual',
        signal: AbortSignal.timeout(60_000),
      },
    );
    return {
      status: reply.status,
      headers: reply.headers,
      text: await reply.text(),
    };
  }

  /** The cookies and form token that the desk gives to a holder of `cookies`. */
  async function visitDesk(url: string, cookies = {}) {
    const page = await send({ method: 'GET', url } as Route, {
      params: {},
      query: {},
      headers: {},
      cookies,
    });
    return {
      cookies: {
        ...cookies,
        _csrf: /_csrf=([^;]+)/.exec(page.headers.get('set-cookie')!)![1],
      },
      _csrf: parse(page.text).querySelector('[name=_csrf]')!.attributes.value,
    };
  }

  async function signInReviewer() {
    await requestReviewerCode(server.ctx, DEV_REVIEWER, '127.0.0.1');
    const desk = await openSession(
      server.ctx,
      DEV_REVIEWER,
      await server.lastCode(DEV_REVIEWER),
    );
    return visitDesk('/admin', { desk });
  }

  /** Makes the request of the person who has every right to it. */
  async function rightfulCaller(route: Route, scene: Scene) {
    const desk = route.url.startsWith('/admin') ? await signInReviewer() : null;
    return (): Call => ({
      params: paramsOf(route, scene),
      query: route.url.startsWith('/evidence')
        ? Object.fromEntries(new URL(scene.evidence).searchParams)
        : {},
      cookies: desk?.cookies ?? { cart: packLines([scene.line]) },
      headers: {
        accept: 'text/html',
        ...(route.takes.endsWith('sign-in') && {
          authorization: `Bearer ${scene.seller.token}`,
        }),
        ...(route.takes === 'a signature' && { signed: true }),
      },
      body:
        desk && route.body
          ? { ...route.body(scene), _csrf: desk._csrf }
          : route.body?.(scene),
    });
  }

  const kept = new Map<Stage | undefined, Scene>();
  /** Routes that only read share a scene. */
  async function sceneFor({ method, stage }: Route) {
    if (method !== 'GET') {
      return setScene(server, stage);
    }
    kept.set(stage, kept.get(stage) ?? (await setScene(server, stage)));
    return kept.get(stage)!;
  }

  return { server, served, send, visitDesk, rightfulCaller, sceneFor };
}
