import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function FindShopScreen(): ReactElement {
  return <Screen title="Find a store" />;
}
