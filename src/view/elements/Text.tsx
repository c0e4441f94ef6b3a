import { colors, formatNaira } from '@rumfa/contract';
import { useContext, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import {
  fontFamily,
  textLooks,
  type TextVariant,
  type Weight,
} from '../assets/styles/typography';
import { TextScaleLimit } from './largeText';

export type ColorName = keyof typeof colors;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  /** For anything that may hold ₦ or words that a person typed. */
  typed?: boolean;
  centered?: boolean;
}

/** A set line cannot shrink, so in a frame that rounding left a hair short, iOS draws the text at 4 points. */
function withoutLineHeight(style: StyleProp<TextStyle>): TextStyle {
  const flat = { ...StyleSheet.flatten(style) };
  delete flat.lineHeight;
  return flat;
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
  const limit = useContext(TextScaleLimit);
  const whole = [
    look.style,
    { fontFamily: fontFamily(weight ?? look.weight, typed) },
    color && { color: colors[color] },
    centered && styles.centered,
    style,
  ];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(limit, look.mostScale)}
      {...rest}
      style={rest.adjustsFontSizeToFit ? withoutLineHeight(whole) : whole}
    />
  );
}

/**
 * Enlarged, it grows only as far as it still fits on one line. A phone cannot
 * fit it if it has padding or is inside another `Text`.
 */
export function Amount({
  kobo,
  ...rest
}: Omit<TextProps, 'children' | 'typed'> & { kobo: number }): ReactElement {
  const enlarged = useWindowDimensions().fontScale > 1;
  return (
    <Text
      weight="Bold"
      {...(enlarged && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...rest}
      typed
    >
      {formatNaira(kobo)}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
