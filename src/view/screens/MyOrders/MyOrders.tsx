import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function MyOrdersScreen(): ReactElement {
  return <Screen title="My orders" />;
}
