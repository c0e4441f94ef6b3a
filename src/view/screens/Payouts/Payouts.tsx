import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function PayoutsScreen(): ReactElement {
  return <Screen title="Payouts" />;
}
