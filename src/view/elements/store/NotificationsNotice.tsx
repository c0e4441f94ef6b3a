import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { toast } from '../toast';

export function NotificationsNotice({
  onTurnOn,
}: {
  onTurnOn(): Promise<void>;
}): ReactElement {
  return (
    <Notice
      tone="accent"
      icon="bell"
      title="Notifications are off"
      detail="The bell on Home counts new orders and chats instead."
    >
      <Button
        kind="outline"
        size="small"
        label="Turn on notifications"
        onPress={() => onTurnOn().catch(toast.failed)}
      />
    </Notice>
  );
}
