import { colors, radii, shadows, space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../assets/styles/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Makes the whole card one button, so put no other inside it. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  onPress,
  style,
  children,
}: CardProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={[styles.card, styles.body, style]}>
      {title !== undefined && (
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

interface SectionPanelProps {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}

export function SectionPanel({
  title,
  right,
  children,
}: SectionPanelProps): ReactElement {
  return (
    <View style={[styles.card, styles.section]}>
      <View style={styles.head}>
        <View style={styles.bar} />
        <View style={[layout.fill, layout.facing]}>
          <Text weight="Bold" color="deepPink" role="heading">
            {title}
          </Text>
          {right}
        </View>
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** A small uppercase label over a card or a few. */
export function Section({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.labelled}>
      {label !== undefined && (
        <Text variant="label" role="heading" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.small,
  },
  body: { padding: space.lg, gap: space.md },
  section: { borderRadius: radii.section, overflow: 'hidden' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.inset,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  bar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.pink },
  labelled: { gap: space.sm },
  label: { marginTop: space.sm, marginLeft: space.xs },
  divider: { height: 1, backgroundColor: colors.line },
});
