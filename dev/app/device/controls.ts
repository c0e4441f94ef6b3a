import type { Permission, PushMessage } from '../../../src/shared/device';
import { setFontScale } from './textSize';

export type Feature = 'camera' | 'photos' | 'notifications' | 'whatsApp';

/** What the app has asked of the phone since the page loaded, oldest first. */
export interface PhoneLog {
  notifications: PushMessage[];
  shared: { via: 'whatsApp' | 'sheet'; text: string }[];
  /** Data URIs. */
  savedImages: string[];
  copied: string[];
  opened: string[];
}

const log: PhoneLog = {
  notifications: [],
  shared: [],
  savedImages: [],
  copied: [],
  opened: [],
};

export const linkListeners = new Set<(url: string) => void>();

export const phone = {
  log,
  /** Reads and writes under way. */
  storageCalls: 0,
  get: (feature: Feature): Permission =>
    (localStorage.getItem(`phone.${feature}`) as Permission | null) ??
    'unasked',
  set: (feature: Feature, permission: Permission): void =>
    localStorage.setItem(`phone.${feature}`, permission),
  openLink: (url: string): void =>
    linkListeners.forEach(listener => listener(url)),
  setFontScale,
};

declare global {
  interface Window {
    phone: typeof phone;
    serverUrl: string;
  }
}
