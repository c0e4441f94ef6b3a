import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function InsightsScreen(): ReactElement {
  return <Screen title="Insights" />;
}
