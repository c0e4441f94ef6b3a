import { radii, space, tones, type IconName, type Tone } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A leading dot, for a state. */
  dot?: boolean;
  typed?: boolean;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  dot,
  typed,
}: PillProps): ReactElement {
  const look = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: look.fill }]}>
      {dot && <View style={[styles.dot, { backgroundColor: look.icon }]} />}
      {icon && <Icon name={icon} size={14} color={look.icon} />}
      <Text
        variant="caption"
        weight="Bold"
        typed={typed}
        style={[layout.shrink, { color: look.text }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
