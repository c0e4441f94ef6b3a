import { SYNC_FAILED, type Channel } from '@rumfa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useOnline } from '../../../../shared/redux/hooks';
import { useRetryChannelMutation } from '../../../../shared/services/channelService';
import { Button, Notice, toast } from '../../../elements';

type Look = Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'busy'>;

function RetryButton({
  channel,
  busy,
  ...look
}: Look & { channel: Channel }): ReactElement {
  const online = useOnline();
  const [retry, { isLoading }] = useRetryChannelMutation();
  return (
    <Button
      {...look}
      icon="refresh"
      busy={busy || isLoading}
      disabled={!online}
      onPress={() => retry(channel).unwrap().catch(toast.failed)}
    />
  );
}

export function SyncFailure({
  channel,
  reason,
}: {
  channel: Channel;
  reason: string;
}): ReactElement {
  return (
    <Notice tone="bad" detail={reason}>
      <RetryButton channel={channel} kind="danger" label={SYNC_FAILED} />
    </Notice>
  );
}

export function CheckAgain(props: {
  channel: Channel;
  busy: boolean;
}): ReactElement {
  return <RetryButton {...props} kind="plain" label="Check again" />;
}
