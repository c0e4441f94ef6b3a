import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function AlertsScreen(): ReactElement {
  return <Screen title="Alerts" />;
}
