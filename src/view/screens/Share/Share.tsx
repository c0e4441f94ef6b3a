import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function ShareScreen(): ReactElement {
  return <Screen title="Share" />;
}
