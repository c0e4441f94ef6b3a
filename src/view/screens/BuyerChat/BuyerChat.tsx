import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function BuyerChatScreen(): ReactElement {
  return <Screen title="Chat" />;
}
