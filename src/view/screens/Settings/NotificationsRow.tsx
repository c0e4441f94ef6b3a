import type { ReactElement } from 'react';
import { useDevice } from '../../../shared/context/ServicesContext';
import { useNotifications } from '../../../shared/utils/useNotifications';
import { MenuEntry, Pill, toast } from '../../elements';

export function NotificationsRow(): ReactElement {
  const { links } = useDevice();
  const { off, turnOn } = useNotifications();
  return (
    <MenuEntry
      icon="bell"
      title="Notifications"
      detail={off ? 'Tap to turn them on' : 'While the app is open'}
      right={
        <Pill label={off ? 'Off' : 'On'} tone={off ? 'waiting' : 'good'} />
      }
      onPress={() =>
        (off ? turnOn() : links.openSettings()).catch(toast.failed)
      }
    />
  );
}
