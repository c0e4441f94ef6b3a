import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

interface Received {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

type Answer = [status: number, body: unknown];

/** A loopback server that lasts for one test and answers as it is told. */
export async function scriptedServer(answer: (request: Received) => Answer) {
  const received: Received[] = [];
  const server = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    const one = { method, url, headers, body: await buffer(request) };
    received.push(one);
    const [status, body] = answer(one);
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    response.writeHead(status).end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => {
    server.close().closeAllConnections();
  };
  onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, port, received, close };
}

/** A port that this test has just given up, so that nothing answers on it. */
export async function closedPort() {
  const server = await scriptedServer(() => [200, '']);
  server.close();
  return server.port;
}
