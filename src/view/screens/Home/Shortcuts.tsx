import { useNavigation } from '@react-navigation/native';
import { colors, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyStore } from '../../../shared/redux/hooks';
import { Card, Icon, Text, layout, useLargeText } from '../../elements';
import { styles } from './HomeStyle';

interface ShortcutProps {
  icon: IconName;
  label: string;
  main?: boolean;
  onPress(): void;
}

function Shortcut({ icon, label, main, onPress }: ShortcutProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      style={[
        styles.shortcut,
        useLargeText() && layout.half,
        main && styles.mainShortcut,
      ]}
    >
      <Icon name={icon} size={24} color={main ? colors.white : colors.pink} />
      <Text
        variant="caption"
        weight="Bold"
        color={main ? 'white' : 'ink'}
        centered
      >
        {label}
      </Text>
    </Card>
  );
}

export function Shortcuts(): ReactElement {
  const { navigate } = useNavigation();
  const { handle } = useMyStore();
  return (
    <View style={styles.shortcuts}>
      <Shortcut
        main
        icon="share"
        label="Share"
        onPress={() => navigate('Share')}
      />
      <Shortcut
        icon="plus"
        label="New item"
        onPress={() => navigate('ItemEdit')}
      />
      <Shortcut
        icon="link"
        label="Pay link"
        onPress={() => navigate('NewPayLink')}
      />
      <Shortcut
        icon="eye"
        label="Preview"
        onPress={() => navigate('Shop', { handle })}
      />
    </View>
  );
}
