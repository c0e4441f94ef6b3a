import { channelNames, type Channel, type LinkState } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../../../shared/context/ServicesContext';
import { useOnline } from '../../../../shared/redux/hooks';
import { useStartConsentMutation } from '../../../../shared/services/channelService';
import { Button, Notice, toast } from '../../../elements';

const WITHOUT_A_LINK: Record<Channel, string> = {
  meta: 'You can still send your products with the catalogue feed below.',
  google: 'You can still make a profile yourself at business.google.com.',
};

const BREAKS: Partial<Record<LinkState, { title: string; detail: string }>> = {
  refused: {
    title: 'Access was not allowed',
    detail: 'Link again, and leave every permission switched on.',
  },
  expired: {
    title: 'The link has expired',
    detail: 'Your changes are not being sent. Link again to catch up.',
  },
  revoked: {
    title: 'Rumfa’s access was removed',
    detail: 'Your changes are not being sent. Link again to catch up.',
  },
};

/** The way forward for a channel that is not linked. */
export function LinkPrompt({
  channel,
  link,
}: {
  channel: Channel;
  link: LinkState;
}): ReactElement {
  const { links } = useDevice();
  const online = useOnline();
  const [start, { isLoading }] = useStartConsentMutation();
  const name = channelNames[channel];
  const broken = BREAKS[link];

  if (link === 'not_configured') {
    return (
      <Notice
        tone="neutral"
        title="Linking is not available yet"
        detail={WITHOUT_A_LINK[channel]}
      />
    );
  }
  return (
    <>
      {broken && <Notice tone="bad" {...broken} />}
      <Button
        kind={broken ? 'filled' : 'outline'}
        icon="link"
        label={broken ? `Link ${name} again` : `Link ${name}`}
        busy={isLoading}
        disabled={!online}
        onPress={() =>
          start(channel)
            .unwrap()
            .then(({ consentUrl }) => links.open(consentUrl))
            .catch(toast.failed)
        }
      />
    </>
  );
}
