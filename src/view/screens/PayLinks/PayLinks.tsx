import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function PayLinksScreen(): ReactElement {
  return <Screen title="Pay links" />;
}
