import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function OrdersScreen(): ReactElement {
  return <Screen title="Orders" />;
}
