import type { ReactElement } from 'react';
import { useServices } from '../../shared/context/ServicesContext';
import { MenuEntry } from './Menu';
import { toast } from './toast';

export function useOpenHelp(): () => Promise<void> {
  const { device, serverUrl } = useServices();
  return () => device.links.open(`${serverUrl}/help`).catch(toast.failed);
}

export function HelpEntry(): ReactElement {
  return (
    <MenuEntry
      icon="shield"
      tone="info"
      title="Help and safety"
      detail="Answers, and how to reach Rumfa"
      onPress={useOpenHelp()}
    />
  );
}
