import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { colors, radii, shadows, space } from '@rumfa/contract';
import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../assets/styles/layout';
import { Header, type HeaderProps } from './Header';
import { Pinned } from './largeText';
import { OfflineBanner } from './OfflineBanner';
import { usePullToRefresh } from './usePullToRefresh';

/** The tab bar reaches this far over a screen, so content shows behind its corners. */
export const TAB_BAR_OVERLAP = radii.section;

/** The room that scrolling content must leave for the tab bar or home bar. */
export const BottomClearance = createContext(0);

/** Keeps a field's error, as well as its caret, above the keyboard. */
const ROOM_UNDER_FIELD = 56;

interface ScreenProps extends HeaderProps {
  /** Stays under the header, such as a search band. */
  band?: ReactNode;
  /** Scrolls with the content, edge to edge. */
  hero?: ReactNode;
  /** Set when a list draws the hero as its own header. */
  onHero?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when the content scrolls by itself, as a list does. */
  fixed?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?(): unknown;
  children?: ReactNode;
}

export function Screen({
  band,
  hero,
  onHero = Boolean(hero),
  footer,
  fixed,
  scrollRef,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const inTabs = tabBarHeight !== undefined;
  const bottom = inTabs ? TAB_BAR_OVERLAP : insets.bottom;
  const clearance = footer ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = usePullToRefresh(onRefresh);

  const footerBar = footer && (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View
        style={[layout.column, styles.footerContent]}
        onLayout={({ nativeEvent }) =>
          setFooterHeight(nativeEvent.layout.height)
        }
      >
        <Pinned>{footer}</Pinned>
      </View>
    </View>
  );

  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Pinned>
        <Header
          leading={inTabs ? 'menu' : 'back'}
          {...header}
          onHero={onHero}
        />
        {band}
        <OfflineBanner />
      </Pinned>
      {fixed ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={layout.fill}
        >
          <View style={layout.fill}>
            <BottomClearance value={clearance}>{children}</BottomClearance>
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      ) : (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={footerHeight + ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.scrolled,
              { paddingBottom: clearance },
            ]}
          >
            {hero}
            <View style={layout.page}>{children}</View>
          </KeyboardAwareScrollView>
          {footerBar && (
            <KeyboardStickyView
              offset={{ opened: tabBarHeight ?? insets.bottom }}
            >
              {footerBar}
            </KeyboardStickyView>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1 },
  footer: {
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.large,
  },
  footerContent: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
