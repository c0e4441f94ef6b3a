import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Market } from './market';

/** A real socket that records what it hears, and closes with the test. */
export async function listen(market: Market, auth: object, extraHeaders = {}) {
  const socket = io(market.url, {
    auth,
    extraHeaders,
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events: [string, any][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  const connect = () =>
    new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject).connect(),
    );
  await connect();
  const heard = (name: string) =>
    events.filter(([event]) => event === name).map(([, payload]) => payload);
  return {
    events,
    heard,
    connect,
    isConnected: () => socket.connected,
    disconnect: () => socket.disconnect(),
  };
}
