import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function ItemEditScreen(): ReactElement {
  return <Screen title="Item" />;
}
