import { radii, space, tones, type IconName, type Tone } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Ornament } from './largeText';
import { Text } from './Text';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  waiting: 'clock',
  info: 'info',
  accent: 'shield',
  good: 'check',
  bad: 'alert',
  alarm: 'alert',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  detail?: string;
  icon?: IconName;
  /** Goes under the text, such as a button. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  detail,
  icon = toneIcons[tone],
  children,
}: NoticeProps): ReactElement {
  const look = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor: look.fill }]}
    >
      <Ornament>
        <Icon name={icon} color={look.icon} />
      </Ornament>
      <View style={styles.words}>
        {title !== undefined && (
          <Text typed weight="Bold" style={{ color: look.text }}>
            {title}
          </Text>
        )}
        {detail !== undefined && (
          <Text
            typed
            variant="support"
            color={tone === 'alarm' ? 'white' : 'ink'}
          >
            {detail}
          </Text>
        )}
        {children && <View style={styles.extra}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderRadius: radii.control,
  },
  words: { flex: 1, gap: 2 },
  extra: { marginTop: space.sm, gap: space.sm, alignItems: 'flex-start' },
});
