import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { account } from './account';

type Answer = [status: number, body: unknown];

/** Keyed as `GET /api/home`; `*` overrides them all. */
type Routes = Record<string, (body: any, url: URL) => Answer | Promise<Answer>>;

export const silence = () => new Promise<Answer>(() => {});

export function refusal(
  status: number,
  message: string,
  field?: string,
): Answer {
  return [status, { error: { code: 'refused', message, field } }];
}

const running: Server[] = [];

afterAll(() => running.forEach(server => server.close().closeAllConnections()));

/** A loopback server for faults that the real one cannot be made to show. */
export async function scriptedServer(script: Routes = {}) {
  const routes: Routes = {
    'GET /health': () => [200, {}],
    'GET /api/account': () => [200, account],
    ...script,
  };
  const requests: { route: string; body: any }[] = [];

  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, 'http://localhost');
    const route = `${request.method} ${url.pathname}`;
    const sent = await text(request).catch(() => '');
    const body =
      sent && request.headers['content-type']?.includes('json')
        ? JSON.parse(sent)
        : sent;
    requests.push({ route, body });
    const [status, answer] =
      (await (routes['*'] ?? routes[route])?.(body, url)) ??
      refusal(404, `No script for ${route}`);
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  running.push(server);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    requests,
  };
}
