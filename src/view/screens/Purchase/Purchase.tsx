import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function PurchaseScreen(): ReactElement {
  return <Screen title="Your order" />;
}
