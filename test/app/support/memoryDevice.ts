import type { Device, PushMessage } from '../../../src/shared/device';

function channel<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    send: (value: Value) => listeners.forEach(listener => listener(value)),
    listen(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A phone in memory. Hand the same one to a second app to play a restart. */
export function memoryDevice(token: string | null = null) {
  const stored = new Map<string, string>();
  const connectivity = channel<boolean>();
  const links = channel<string>();
  const taps = channel<PushMessage>();
  const succeeds = () => jest.fn(async () => {});

  const device = {
    keychain: {
      read: async () => token,
      write: async next => {
        token = next;
      },
      clear: async () => {
        token = null;
      },
    },
    storage: {
      getItem: async key => stored.get(key) ?? null,
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, stored.get(key) ?? null])),
      setMany: async entries =>
        Object.entries(entries).forEach(entry => stored.set(...entry)),
      removeMany: async keys => keys.forEach(key => stored.delete(key)),
      getAllKeys: async () => [...stored.keys()],
    },
    photos: { pick: jest.fn(async () => ['file:///photo.jpg']) },
    files: {
      keep: jest.fn(async uri => uri.replace('file:///', 'kept:')),
      discard: succeeds(),
      locate: uri => uri,
      readBytes: jest.fn(async () => new ArrayBuffer(8)),
    },
    documents: { pickSpreadsheet: jest.fn(async () => null) },
    share: { whatsApp: succeeds(), sheet: succeeds(), file: succeeds() },
    links: {
      open: succeeds(),
      openSettings: succeeds(),
      initial: jest.fn(async (): Promise<string | null> => null),
      onIncoming: links.listen,
    },
    push: {
      permission: async () => 'granted',
      register: async () => 'memory',
      raise: succeeds(),
      onMessage: taps.listen,
    },
    onConnectivityChange: connectivity.listen,
    captureView: async () => 'file:///capture.png',
    saveToCameraRoll: async () => 'saved',
    copyText: jest.fn(),
  } satisfies Device;

  return {
    ...device,
    stored,
    setConnected: connectivity.send,
    openLink: links.send,
    tapNotification: taps.send,
  };
}
