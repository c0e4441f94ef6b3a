import { useIsFocused } from '@react-navigation/native';
import { colors, space } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useOnline } from '../../shared/redux/hooks';
import { selectStage } from '../../shared/redux/slices/session';
import { layout } from '../assets/styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const focused = useIsFocused();
  const selling = useAppSelector(selectStage) === 'selling';
  if (online || !focused) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="offline" size={18} color={colors.amber} />
      <Text
        variant="support"
        weight="Medium"
        color="amber"
        style={layout.shrink}
      >
        {selling ? 'Offline — changes will sync' : 'Offline — reconnecting'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.amberFill,
  },
});
