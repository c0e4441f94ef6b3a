import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function DeliveryScreen(): ReactElement {
  return <Screen title="Delivery" />;
}
