import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../constants/routes';
import { useAppSelector } from '../shared/redux/hooks';
import { CatalogueScreen } from '../view/screens/Catalogue';
import { ChatsScreen } from '../view/screens/Chats';
import { HomeScreen } from '../view/screens/Home';
import { InsightsScreen } from '../view/screens/Insights';
import { OrdersScreen } from '../view/screens/Orders';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function TabNavigator(): ReactElement {
  const storeIsNew = useAppSelector(({ session }) => session.storeIsNew);
  return (
    <Tab.Navigator
      initialRouteName={storeIsNew ? 'Catalogue' : 'Home'}
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Catalogue" getComponent={() => CatalogueScreen} />
      <Tab.Screen name="Orders" getComponent={() => OrdersScreen} />
      <Tab.Screen name="Chats" getComponent={() => ChatsScreen} />
      <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
    </Tab.Navigator>
  );
}
