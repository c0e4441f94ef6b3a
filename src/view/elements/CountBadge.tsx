import { colors, radii, space } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="tiny"
        weight="Bold"
        color="white"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.deepPink,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
