import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { colors, space, type IconName } from '@rumfa/contract';
import { useContext, type ReactElement } from 'react';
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

interface TabItemProps {
  name: keyof TabParams;
  active: boolean;
  badge?: TabBadge;
  onPress(): void;
}

function TabItem({ name, active, badge, onPress }: TabItemProps): ReactElement {
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(active ? 1.18 : 1) }],
  }));
  const color = active ? 'white' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={
        badge?.count ? `${name}, ${badge.count} ${badge.meaning}` : name
      }
      onPress={onPress}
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
      <CountBadge count={badge?.count ?? 0} style={styles.badge} />
    </Touchable>
  );
}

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
        {state.routes.map(({ key, name, params }, index) => (
          <TabItem
            key={key}
            name={name as keyof TabParams}
            active={index === state.index}
            badge={badges[name]}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name, params);
            }}
          />
        ))}
      </View>
    </View>
  );
}
