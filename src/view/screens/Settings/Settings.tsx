import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
