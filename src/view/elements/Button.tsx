import { colors, radii, space, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../assets/styles/layout';
import { Icon } from './Icon';
import { Ornament } from './largeText';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';

interface Look {
  text: ColorName;
  fill?: string;
  edge?: string;
}

const looks = {
  filled: { text: 'white', fill: colors.deepPink },
  good: { text: 'white', fill: colors.green },
  danger: { text: 'white', fill: colors.red },
  outline: { text: 'deepPink', edge: colors.pink },
  plain: { text: 'deepPink' },
  glass: { text: 'white', fill: colors.glass },
  plainOnDark: { text: 'lightPink' },
} satisfies Record<string, Look>;

type ButtonKind = keyof typeof looks;

function disabledLook(kind: ButtonKind): Look {
  if (kind === 'glass' || kind === 'plainOnDark') {
    return { ...looks[kind], text: 'muted' };
  }
  return { text: 'grey', fill: kind === 'plain' ? undefined : colors.line };
}

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: ButtonKind;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone does not say which row it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  size = 'regular',
  icon,
  busy,
  disabled,
  spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { text, fill, edge }: Look = disabled
    ? disabledLook(kind)
    : looks[kind];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill },
        edge !== undefined && { borderColor: edge },
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.unseen]}>
        {icon && (
          <Ornament>
            <Icon name={icon} size={18} color={colors[text]} />
          </Ornament>
        )}
        <Text
          variant={size === 'small' ? 'support' : 'cardTitle'}
          weight="Bold"
          color={text}
          typed={label.includes('₦')}
          centered
          style={layout.shrink}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingVertical: space.sm,
  },
  small: { paddingHorizontal: space.md },
  regular: { minHeight: 50, paddingHorizontal: space.lg },
  large: { minHeight: 56, paddingHorizontal: space.xl, borderRadius: 14 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  unseen: { opacity: 0 },
});
