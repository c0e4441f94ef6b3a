import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function CartScreen(): ReactElement {
  return <Screen title="Cart" />;
}
