import {
  colors,
  iconPaths,
  radii,
  tones,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Ornament } from './largeText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(
  ({ name, size = 20, color = colors.ink }: IconProps): ReactElement => (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
      aria-hidden
    >
      <Path
        d={iconPaths[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ),
);

export function IconTile({
  name,
  tone = 'accent',
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <Ornament>
      <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
        <Icon name={name} color={tones[tone].icon} />
      </View>
    </Ornament>
  );
}

export function IconDisc({
  name,
  size = 96,
  color = colors.pink,
  fill = colors.tint,
}: IconProps & { fill?: string }): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.42)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: {
    width: 42,
    height: 42,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radii.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
