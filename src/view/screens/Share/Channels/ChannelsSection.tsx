import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../../constants/routes';
import {
  useChannels,
  useFinishConsentMutation,
} from '../../../../shared/services/channelService';
import {
  MenuGroup,
  MenuEntry,
  Pending,
  Section,
  toast,
} from '../../../elements';
import { GoogleCard } from './GoogleCard';
import { MetaCard } from './MetaCard';

type Share = ScreenProps<'Share'>;

/** Redeems the ticket that a consent page returns with, and says if it is at it. */
function useFinishConsent(): boolean {
  const navigation = useNavigation<Share['navigation']>();
  const ticket = useRoute<Share['route']>().params?.ticket;
  const [finish, { isLoading }] = useFinishConsentMutation();
  useEffect(() => {
    if (ticket) {
      navigation.setParams({ ticket: undefined });
      finish(ticket)
        .unwrap()
        .then(() => toast.done('Your account is linked'), toast.failed);
    }
  }, [finish, navigation, ticket]);
  return isLoading;
}

export function ChannelsSection(): ReactElement {
  const navigation = useNavigation();
  const channels = useChannels();
  const finishing = useFinishConsent();
  if (!channels.data || finishing) {
    return (
      <Section label="Channels">
        <Pending query={channels} part="Your channels" />
      </Section>
    );
  }
  return (
    <>
      <MenuGroup label="Channels">
        <MetaCard meta={channels.data.meta} />
        <MenuEntry
          icon="sheet"
          title="Catalogue feed"
          detail="Reach Meta without linking"
          onPress={() => navigation.navigate('CatalogueFeed')}
        />
      </MenuGroup>
      <MenuGroup>
        <GoogleCard google={channels.data.google} />
      </MenuGroup>
    </>
  );
}
