import type { Links, Sharing } from '../../../src/shared/device';
import { showBanner } from './banner';
import { linkListeners, phone } from './controls';
import { download } from './files';

export const share: Sharing = {
  async sheet(text) {
    phone.log.shared.push({ via: 'sheet', text });
    showBanner('Share sheet', text);
  },
  async whatsApp(text) {
    if (phone.get('whatsApp') === 'denied') {
      return share.sheet(text);
    }
    phone.log.shared.push({ via: 'whatsApp', text });
    showBanner('Handed to WhatsApp', text);
  },
  async file({ name, type, bytes }) {
    download(URL.createObjectURL(new Blob([bytes], { type })), name);
  },
};

export const links: Links = {
  async open(url) {
    phone.log.opened.push(url);
    const local = ['localhost', '127.0.0.1', window.location.hostname];
    if (local.includes(new URL(url).hostname)) {
      window.open(url, '_blank', 'noopener');
    } else {
      showBanner('Open outside the app', url, () =>
        window.open(url, '_blank', 'noopener'),
      );
    }
  },
  async openSettings() {
    phone.log.opened.push('app-settings:');
    showBanner('Phone settings', 'Use the panel beside a wide window');
  },
  /** The page `/s/handle` stands for the link `rumfa://s/handle`. */
  async initial() {
    const { pathname, search } = window.location;
    return pathname === '/' ? null : `rumfa:/${pathname}${search}`;
  },
  onIncoming(listener) {
    linkListeners.add(listener);
    return () => linkListeners.delete(listener);
  },
};
