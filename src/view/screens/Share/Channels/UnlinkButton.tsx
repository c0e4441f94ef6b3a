import { channelNames, type Channel } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../../shared/redux/hooks';
import { useUnlinkChannelMutation } from '../../../../shared/services/channelService';
import { Button, ConfirmSheet } from '../../../elements';

const WHAT_STAYS: Record<Channel, string> = {
  meta: 'Your catalogue stays in Commerce Manager, but its prices and stock stop updating. Pause any ads that use it.',
  google: 'Your profile stays on Google, but its services stop updating.',
};

export function UnlinkButton({ channel }: { channel: Channel }): ReactElement {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [unlink] = useUnlinkChannelMutation();
  const label = `Unlink ${channelNames[channel]}`;
  return (
    <>
      <Button
        kind="plain"
        size="small"
        label={label}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={`${label}?`}
        message={WHAT_STAYS[channel]}
        kind="danger"
        confirmLabel="Unlink"
        onConfirm={() => unlink(channel).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
