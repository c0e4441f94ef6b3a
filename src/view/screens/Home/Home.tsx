import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function HomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
