import type { Device } from '../../../src/shared/device';
import { phone } from './controls';
import { documents, download, files, photos } from './files';
import { push } from './push';
import { links, share } from './sharing';
import { storage } from './storage';

const TOKEN_KEY = 'phone.keychain';

export const browserDevice: Device = {
  documents,
  files,
  links,
  photos,
  push,
  share,
  storage,
  keychain: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async token => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  onConnectivityChange(listener) {
    const report = (): void => listener(navigator.onLine);
    const events = ['online', 'offline'];
    events.forEach(name => window.addEventListener(name, report));
    report();
    return () =>
      events.forEach(name => window.removeEventListener(name, report));
  },
  async captureView(view, { width }) {
    const { default: html2canvas } = await import('html2canvas-pro');
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: width / element.offsetWidth,
      useCORS: true,
      logging: false,
    });
    return canvas.toDataURL();
  },
  async saveToCameraRoll(uri) {
    if (phone.get('photos') === 'denied') {
      return 'denied';
    }
    phone.log.savedImages.push(uri);
    download(uri, 'rumfa.png');
    return 'saved';
  },
  copyText(text) {
    phone.log.copied.push(text);
    navigator.clipboard?.writeText(text).catch(console.warn);
  },
};
