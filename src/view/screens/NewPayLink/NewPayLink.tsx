import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function NewPayLinkScreen(): ReactElement {
  return <Screen title="New pay link" />;
}
