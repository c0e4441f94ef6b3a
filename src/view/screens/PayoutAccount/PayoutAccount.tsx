import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function PayoutAccountScreen(): ReactElement {
  return <Screen title="Payout account" />;
}
