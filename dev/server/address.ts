import { once } from 'node:events';
import { createServer, isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

interface HeldAddress {
  port: number;
  url: string;
  release(): Promise<unknown>;
}

/** A server on every interface is linked to by one that a phone can reach. */
export function urlFor(host: string, port: number): string {
  if (host !== '0.0.0.0' && host !== '::') {
    return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  }
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(one => one?.family === 'IPv4' && !one.internal);
  return `http://${outward?.address ?? '127.0.0.1'}:${port}`;
}

/** For port 0, holds a free one, so the server knows its address when built. */
export async function holdAddress(
  host: string,
  wanted: number,
): Promise<HeldAddress> {
  if (wanted !== 0) {
    return { port: wanted, url: urlFor(host, wanted), release: async () => {} };
  }
  const holder = createServer(socket => socket.destroy()).unref();
  await once(holder.listen(0, host), 'listening');
  const { port } = holder.address() as AddressInfo;
  return {
    port,
    url: urlFor(host, port),
    release: () => once(holder.close(), 'close'),
  };
}
