import { colors, formatNaira } from '@rumfa/contract';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontFamily,
  textLooks,
  type TextVariant,
  type Weight,
} from '../assets/styles/typography';

export type ColorName = keyof typeof colors;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  /** For anything that may hold ₦ or words that a person typed. */
  typed?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color,
  typed = false,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const look = textLooks[variant];
  return (
    <NativeText
      {...rest}
      style={[
        look.style,
        { fontFamily: fontFamily(weight ?? look.weight, typed) },
        color && { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

export function Amount({
  kobo,
  ...rest
}: Omit<TextProps, 'children' | 'typed'> & { kobo: number }): ReactElement {
  return (
    <Text weight="Bold" {...rest} typed>
      {formatNaira(kobo)}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
