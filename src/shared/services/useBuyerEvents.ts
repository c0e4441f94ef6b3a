import type { Handshake } from '@rumfa/contract';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useOnline } from '../redux/hooks';
import { listenToServer, type SocketHandlers } from './socket';

/** Hears one order's or chat's events while the screen is mounted and has a token. */
export function useBuyerEvents(
  { buyerToken, chatToken }: Omit<Handshake, 'token'>,
  handlers: SocketHandlers,
): void {
  const { serverUrl } = useServices();
  const online = useOnline();
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  useEffect(() => {
    if (online && (buyerToken || chatToken)) {
      return listenToServer(
        serverUrl,
        { buyerToken, chatToken },
        () => latest.current,
      );
    }
  }, [online, serverUrl, buyerToken, chatToken]);
}
