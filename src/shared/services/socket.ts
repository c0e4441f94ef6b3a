import type { Handshake, ServerEvents } from '@rumfa/contract';
import { io } from 'socket.io-client';
import type { Unsubscribe } from '../device';

export interface SocketHandlers extends Partial<ServerEvents> {
  /** On every connection: events sent while there was none are not replayed. */
  connected?(): void;
  refused?(): void;
}

const RETRY_MS = 5000;

/** Hears the server's events, reconnecting with backoff, until it is stopped. */
export function listenToServer(
  serverUrl: string,
  auth: Handshake,
  handlers: () => SocketHandlers,
): Unsubscribe {
  const socket = io(serverUrl, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  socket.onAny((event: keyof ServerEvents, payload) =>
    handlers()[event]?.(payload),
  );
  socket.on('connect', () => handlers().connected?.());

  // Socket.IO does not come back by itself once the server has turned it away.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') {
      handlers().refused?.();
    } else if (!socket.active) {
      retry = setTimeout(
        () => socket.connect(),
        RETRY_MS * (1 + Math.random()),
      );
    }
  });

  return () => {
    clearTimeout(retry);
    socket.disconnect();
  };
}
