import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function ChatThreadScreen(): ReactElement {
  return <Screen title="Chat" />;
}
