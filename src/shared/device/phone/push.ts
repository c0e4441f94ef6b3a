import { colors } from '@rumfa/contract';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalPushGateway, Permission, PushMessage } from '..';

function permissionIn({
  authorizationStatus,
}: NotificationSettings): Permission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

async function permission(): Promise<Permission> {
  return permissionIn(await notifee.getNotificationSettings());
}

async function raise({ title, body, about }: PushMessage): Promise<void> {
  if ((await permission()) !== 'granted') {
    return;
  }
  const isOrder = 'orderRef' in about;
  const channelId = await notifee.createChannel({
    ...(isOrder
      ? { id: 'orders', name: 'Orders' }
      : { id: 'chats', name: 'Chats' }),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    // News of an order or chat replaces its older notification.
    id: isOrder ? about.orderRef : about.conversationId,
    title: asPlainText(title),
    body: asPlainText(body),
    data: about,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.deepPink,
    },
    ios: { sound: 'default' },
  });
}

/** Android reads a notification as HTML, and buyers type part of it. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Call it as the app loads: the library wants its background handler set by then. */
export function createLocalPush(): LocalPushGateway {
  const listeners = new Set<(message: PushMessage) => void>();

  function deliver({ title = '', body = '', data }: Notification = {}): void {
    if (data) {
      const about = data as PushMessage['about'];
      listeners.forEach(listener => listener({ title, body, about }));
    }
  }

  async function deliverTap({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliver(detail.notification);
    }
  }

  notifee.onBackgroundEvent(deliverTap);
  notifee.onForegroundEvent(deliverTap);

  return {
    permission,
    raise,
    register: async () =>
      permissionIn(await notifee.requestPermission()) === 'granted'
        ? 'local'
        : null,
    onMessage(listener) {
      listeners.add(listener);
      void notifee
        .getInitialNotification()
        .then(launch => deliver(launch?.notification));
      return () => listeners.delete(listener);
    },
  };
}
