import { useNavigation } from '@react-navigation/native';
import type { GoogleChannel, GoogleProfileStatus, Tone } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuEntry, Pill, Text, ValueRow } from '../../../elements';
import { styles } from './ChannelsStyle';
import { googleStepWords } from './googleWording';
import { LinkPrompt } from './LinkPrompt';
import { SyncFailure } from './Retry';

const TITLE = 'Google Business Profile';

const PILLS: Record<GoogleProfileStatus, { label: string; tone: Tone }> = {
  none: { label: 'Not set up', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'waiting' },
  verified: { label: 'Verified', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function GoogleStatusPill({
  status,
}: Pick<GoogleChannel, 'status'>): ReactElement {
  return <Pill dot {...PILLS[status]} />;
}

export function GoogleCard({
  google,
}: {
  google: GoogleChannel;
}): ReactElement {
  const navigation = useNavigation();
  if (google.link !== 'linked') {
    return (
      <View role="group" aria-label={TITLE}>
        <MenuEntry
          icon="pin"
          title={TITLE}
          detail="Be found on Search and Maps"
        />
        <View style={styles.underRow}>
          <Text variant="support">
            A free profile with your phone number, store link and services, if
            you meet customers in person. Products are not sent to Google.
          </Text>
          <LinkPrompt channel="google" link={google.link} />
        </View>
      </View>
    );
  }
  return (
    <View role="group" aria-label={TITLE}>
      <MenuEntry
        icon="pin"
        title={TITLE}
        detail={googleStepWords[google.step].title}
        onPress={() => navigation.navigate('GoogleProfile')}
      />
      <View style={styles.underRow}>
        <ValueRow
          label="Status"
          value={<GoogleStatusPill status={google.status} />}
        />
        {google.failure !== null && (
          <SyncFailure channel="google" reason={google.failure} />
        )}
      </View>
    </View>
  );
}
