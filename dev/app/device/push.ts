import type { LocalPushGateway, PushMessage } from '../../../src/shared/device';
import { showBanner } from './banner';
import { phone } from './controls';

const listeners = new Set<(message: PushMessage) => void>();

export const push: LocalPushGateway = {
  permission: async () => phone.get('notifications'),
  async register() {
    if (phone.get('notifications') === 'denied') {
      return null;
    }
    phone.set('notifications', 'granted');
    return 'browser';
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async raise(message) {
    if (phone.get('notifications') === 'granted') {
      phone.log.notifications.push(message);
      showBanner(message.title, message.body, () =>
        listeners.forEach(listener => listener(message)),
      );
    }
  },
};
