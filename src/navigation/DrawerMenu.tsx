import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { colors, type IconName } from '@rumfa/contract';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackParams } from '../constants/routes';
import { useMyStore } from '../shared/redux/hooks';
import {
  Backdrop,
  Icon,
  SignOutSheet,
  Text,
  Touchable,
  layout,
  useOpenHelp,
} from '../view/elements';
import { DrawerHead } from './DrawerHead';
import { styles } from './DrawerMenuStyle';

function Entry({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      tabIndex={useDrawerStatus() === 'open' ? 0 : -1}
      onPress={onPress}
      style={styles.entry}
    >
      <Icon name={icon} size={22} color={colors.white} />
      <Text weight="Medium" color="white" style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

type MenuProps = Pick<DrawerContentComponentProps, 'navigation'>;

function Menu({ navigation }: MenuProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { handle } = useMyStore();
  const openHelp = useOpenHelp();
  const [signingOut, setSigningOut] = useState(false);

  function open<Name extends keyof StackParams>(
    screen: Name,
    params?: StackParams[Name],
  ): void {
    navigation.closeDrawer();
    navigation.navigate('Stack', { screen, params });
  }

  return (
    <>
      <Backdrop
        aria-hidden={useDrawerStatus() === 'closed'}
        style={layout.fill}
      >
        <ScrollView
          role="navigation"
          aria-label="Menu"
          contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
        >
          <DrawerHead />
          <Entry
            icon="share"
            label="Share store"
            onPress={() => open('Share')}
          />
          <Entry
            icon="link"
            label="Pay links"
            onPress={() => open('PayLinks')}
          />
          <Entry
            icon="wallet"
            label="Payouts"
            onPress={() => open('Payouts')}
          />
          <Entry
            icon="eye"
            label="Preview my store"
            onPress={() => open('Shop', { handle })}
          />
          <Entry
            icon="bag"
            label="Shop as a buyer"
            onPress={() => open('FindShop')}
          />
          <Entry
            icon="settings"
            label="Settings"
            onPress={() => open('Settings')}
          />
          <Entry icon="shield" label="Help and safety" onPress={openHelp} />
          <View style={styles.rule} />
          <Entry
            icon="signOut"
            label="Sign out"
            onPress={() => {
              navigation.closeDrawer();
              setSigningOut(true);
            }}
          />
        </ScrollView>
      </Backdrop>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </>
  );
}

/** Built after the first screen is painted, and not again at each move between screens. */
export const DrawerMenu = memo((props: MenuProps): ReactElement | null =>
  useDeferredValue(true, false) ? <Menu {...props} /> : null,
);
