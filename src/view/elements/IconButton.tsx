import { colors, radii, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const looks = {
  glass: { disc: 42, fill: colors.glass, color: colors.white },
  soft: { disc: 34, fill: colors.inset, color: colors.ink },
  filled: { disc: 36, fill: colors.deepPink, color: colors.white },
  ink: { disc: 28, fill: colors.ink, color: colors.white },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** `glass` is for the header and other dark grounds. */
  kind?: keyof typeof looks;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'glass',
  count = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { disc, fill, color } = looks[kind];
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centered, disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.centered,
          { width: disc, height: disc, backgroundColor: fill },
        ]}
      >
        <Icon name={icon} size={Math.round(disc * 0.52)} color={color} />
      </View>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -6,
    borderWidth: 1.5,
    borderColor: colors.slate,
  },
});
