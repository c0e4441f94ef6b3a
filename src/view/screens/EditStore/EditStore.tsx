import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function EditStoreScreen(): ReactElement {
  return <Screen title="Edit store" />;
}
