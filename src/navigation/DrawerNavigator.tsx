import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { colors } from '@rumfa/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useAppSelector } from '../shared/redux/hooks';
import { selectStage } from '../shared/redux/slices/session';
import { BehindDrawer } from './BehindDrawer';
import { DrawerMenu } from './DrawerMenu';
import { styles } from './DrawerMenuStyle';
import { StackNavigator } from './StackNavigator';

const Drawer = createDrawerNavigator();

const menu = ({ navigation }: DrawerContentComponentProps): ReactElement => (
  <DrawerMenu navigation={navigation} />
);
const noMenu = (): null => null;
const behindDrawer = ({ children }: PropsWithChildren): ReactElement => (
  <BehindDrawer>{children}</BehindDrawer>
);

export function DrawerNavigator(): ReactElement {
  const selling = useAppSelector(selectStage) === 'selling';
  return (
    <Drawer.Navigator
      drawerContent={selling ? menu : noMenu}
      screenLayout={behindDrawer}
      screenOptions={({ route }) => ({
        headerShown: false,
        drawerType: 'slide',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        swipeEnabled:
          selling && (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
      })}
    >
      <Drawer.Screen name="Stack" component={StackNavigator} />
    </Drawer.Navigator>
  );
}
