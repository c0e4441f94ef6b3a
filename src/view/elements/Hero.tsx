import { colors, radii, space } from '@rumfa/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { useLargeText } from './largeText';
import { Text } from './Text';

/** The navy block under a header. Its children are centred. */
export function Hero({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.block}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const LARGE_FIGURES_FIT = 18;

export function StatStrip({
  stats,
}: {
  stats: { label: string; value: string }[];
}): ReactElement {
  const large = useLargeText();
  const characters =
    stats.length * Math.max(...stats.map(({ value }) => value.length));
  return (
    <View style={[styles.strip, large && styles.stacked]}>
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && !large && <View style={styles.divider} />}
          <View accessible style={[styles.stat, large && layout.wholeLine]}>
            <Text
              variant={characters > LARGE_FIGURES_FIT ? 'cardTitle' : 'header'}
              color="white"
              typed
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
            <Text variant="label" color="muted" centered>
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    backgroundColor: colors.navy,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  content: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  strip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.faintGlass,
  },
  stacked: { flexWrap: 'wrap', rowGap: space.md },
  stat: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs },
  divider: { width: 1, height: 36, backgroundColor: colors.glass },
});
