import type { ReactElement } from 'react';
import { useServices } from '../../shared/context/ServicesContext';
import { useOpenLink } from './handOffs';
import { MenuEntry } from './Menu';

export function useOpenHelp(): () => Promise<void> {
  const { serverUrl } = useServices();
  const openLink = useOpenLink();
  return () => openLink(`${serverUrl}/help`);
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
