import { colors, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text, Touchable, useLargeText } from '../../elements';
import { styles } from './ShareStyle';

interface ShareTileProps {
  icon: IconName;
  label: string;
  fill?: string;
  busy?: boolean;
  onPress(): unknown;
}

export function ShareTile({
  icon,
  label,
  fill = colors.white,
  busy,
  onPress,
}: ShareTileProps): ReactElement {
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.tile, useLargeText() && styles.wideTile]}
    >
      <View style={[styles.tileFace, { backgroundColor: fill }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          <Icon name={icon} size={26} />
        )}
      </View>
      <Text variant="caption" weight="Bold" color="white" centered>
        {label}
      </Text>
    </Touchable>
  );
}
