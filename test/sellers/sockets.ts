import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as a seller and collects what the server sends. */
export async function listenAs(url: string, token: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  const heard: any[] = [];
  socket.onAny((_event, payload) => heard.push(payload));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, heard };
}
