import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { colors, space, type IconName } from '@rumfa/contract';
import { memo, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import type { TabParams } from '../constants/routes';
import { CountBadge, Icon, Text, Touchable, layout } from '../view/elements';
import { styles } from './TabBarStyle';
import { useTabBadges, type TabBadge } from './useTabBadges';

const icons: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Catalogue: 'tag',
  Orders: 'receipt',
  Chats: 'chat',
  Insights: 'chart',
};

interface TabButtonProps extends Partial<TabBadge> {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  active: boolean;
}

function TabButton({
  route,
  navigation,
  active,
  count = 0,
  meaning,
}: TabButtonProps): ReactElement {
  const name = route.name as keyof TabParams;
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(active ? 1.18 : 1) }],
  }));
  const color = active ? 'white' : 'muted';

  function open(): void {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? `${name}, ${count} ${meaning}` : name}
      onPress={open}
      style={[styles.item, active && styles.active]}
    >
      <Animated.View style={spring}>
        <Icon name={icons[name]} color={colors[color]} />
      </Animated.View>
      <Text
        variant="tiny"
        weight={active ? 'Bold' : 'Medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const MemoTabButton = memo(TabButton);

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const badges = useTabBadges();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View style={styles.hairline} />
      <View
        role="tablist"
        aria-label="Main"
        style={[layout.column, styles.items]}
      >
        {state.routes.map((route, index) => (
          <MemoTabButton
            key={route.key}
            {...badges[route.name]}
            route={route}
            navigation={navigation}
            active={index === state.index}
          />
        ))}
      </View>
    </View>
  );
}
