import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { View } from 'react-native';

export type Unsubscribe = () => void;
export type Permission = 'granted' | 'denied' | 'unasked';

/** Holds the session token and nothing else. */
export interface Keychain {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Temporary URIs of shrunk photos; none when the person backs out. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
}

export interface Files {
  /** Copies a picked photo to where it outlives restarts and app updates. */
  keep(uri: string): Promise<string>;
  /** Deletes a kept photo. Any other URI is left alone. */
  discard(uri: string): Promise<void>;
  /** Where a kept photo is today. Any other URI comes back as it is. */
  locate(uri: string): string;
  readBytes(uri: string): Promise<ArrayBuffer>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  type: string;
  size: number;
}

export interface DocumentPicker {
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface Sharing {
  /** Opens the share sheet instead where WhatsApp is not installed. */
  whatsApp(text: string): Promise<void>;
  sheet(text: string): Promise<void>;
  file(file: { name: string; type: string; bytes: ArrayBuffer }): Promise<void>;
}

export interface Links {
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  onIncoming(listener: (url: string) => void): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body: string;
  about: { orderRef: string } | { conversationId: string };
}

interface PushGateway {
  /** Asks for permission. Null when it is denied. */
  register(): Promise<string | null>;
  /** Called with a message when the person taps its notification. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** With no push vendor, the app raises notifications itself while it runs. */
export interface LocalPushGateway extends PushGateway {
  permission(): Promise<Permission>;
  /** Does nothing without permission. */
  raise(message: PushMessage): Promise<void>;
}

/** Everything the app needs from the phone. Each entry point hands one in. */
export interface Device {
  keychain: Keychain;
  storage: KeyValueStorage;
  photos: PhotoPicker;
  files: Files;
  documents: DocumentPicker;
  share: Sharing;
  links: Links;
  push: LocalPushGateway;
  /** What the phone believes, now and on each change. It can be wrong. */
  onConnectivityChange(listener: (connected: boolean) => void): Unsubscribe;
  /** The URI of a PNG of the view, sized in pixels. */
  captureView(
    view: View,
    size: { width: number; height: number },
  ): Promise<string>;
  saveToCameraRoll(uri: string): Promise<'saved' | 'denied'>;
  copyText(text: string): void;
}
