import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyStore } from '../../../shared/redux/hooks';
import { useSellerContact } from '../../../shared/utils/useSellerContact';
import { useStoreStanding } from '../../../shared/utils/useStoreStanding';
import { Avatar, Hero, Pill, Text, layout } from '../../elements';
import { styles } from './SettingsStyle';

export function Profile(): ReactElement {
  const store = useMyStore();
  const contact = useSellerContact();
  const { label, tone } = useStoreStanding();
  return (
    <Hero>
      <View style={styles.ring}>
        <Avatar name={store.name} uri={store.logoUrl} size={78} />
      </View>
      <View style={layout.column}>
        <Text variant="total" color="white" typed centered numberOfLines={2}>
          {store.name}
        </Text>
        <Text variant="support" color="muted" typed centered>
          {contact}
        </Text>
      </View>
      <View>
        <Pill dot label={label} tone={tone} />
      </View>
    </Hero>
  );
}
