import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { colors } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { StackParams } from '../constants/routes';
import { useAppSelector } from '../shared/redux/hooks';
import { useAccountQuery } from '../shared/services/accountService';
import { DrawerNavigator } from './DrawerNavigator';
import { useOpenFromOutside } from './useOpenFromOutside';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.deepPink,
    background: colors.page,
  },
};

/** Holds a subscription, so the cached account is refreshed as any query is. */
function AccountRefresher(): null {
  const skip = useAppSelector(({ session }) => session.token === null);
  useAccountQuery(undefined, { skip });
  return null;
}

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackParams>();
  useOpenFromOutside(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <AccountRefresher />
      <DrawerNavigator />
    </NavigationContainer>
  );
}
