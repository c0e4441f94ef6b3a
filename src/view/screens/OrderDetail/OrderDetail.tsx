import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function OrderDetailScreen(): ReactElement {
  return <Screen title="Order" />;
}
