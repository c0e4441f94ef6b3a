import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function CheckoutScreen(): ReactElement {
  return <Screen title="Checkout" />;
}
