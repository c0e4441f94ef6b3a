import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function ShopScreen(): ReactElement {
  return <Screen title="Shop" />;
}
