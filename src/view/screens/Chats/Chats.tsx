import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function ChatsScreen(): ReactElement {
  return <Screen title="Chats" />;
}
