import { DrawerActions, useNavigation } from '@react-navigation/native';
import { colors, space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../assets/styles/layout';
import { IconButton } from './IconButton';
import { useLargeText } from './largeText';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Set when the title is a name that someone typed. */
  typedTitle?: boolean;
  leading?: 'menu' | 'back' | 'none';
  actions?: ReactNode;
}

/** Enlarged, a name this short shrinks to fit; a longer one is cut. */
const SHORT_NAME = 16;

export function Header({
  title,
  subtitle,
  typedTitle,
  leading,
  actions,
  onHero,
}: HeaderProps & { onHero: boolean }): ReactElement {
  const navigation = useNavigation();
  const large = useLargeText();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[onHero ? styles.navy : styles.slate, { paddingTop }]}>
      <View style={[layout.row, styles.bar]}>
        {leading === 'menu' && (
          <IconButton
            icon="menu"
            label="Open menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {leading === 'back' && (
          <IconButton icon="back" label="Back" onPress={navigation.goBack} />
        )}
        <View style={layout.fill}>
          <Text
            variant="header"
            color="white"
            role="heading"
            typed={typedTitle}
            numberOfLines={1}
            adjustsFontSizeToFit={
              large && (!typedTitle || title.length <= SHORT_NAME)
            }
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="muted" typed numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slate: { backgroundColor: colors.slate },
  navy: { backgroundColor: colors.navy },
  bar: {
    minHeight: 66,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
