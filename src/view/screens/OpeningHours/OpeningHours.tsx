import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function OpeningHoursScreen(): ReactElement {
  return <Screen title="Opening hours" />;
}
