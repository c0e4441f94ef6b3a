import { HOW_PROTECTION_WORKS, colors, countOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { selectMyOrders } from '../../../shared/buyer';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  HelpEntry,
  Hero,
  IconDisc,
  MenuGroup,
  MenuEntry,
  Notice,
  Screen,
  Text,
} from '../../elements';
import { LinkOrHandle } from './LinkOrHandle';
import { RecentShops } from './RecentShops';

export function FindShopScreen({
  navigation,
}: ScreenProps<'FindShop'>): ReactElement {
  const orders = useAppSelector(state => selectMyOrders(state).length);
  return (
    <Screen
      title="Find a store"
      hero={
        <Hero>
          <IconDisc
            name="bag"
            size={64}
            color={colors.lightPink}
            fill={colors.pinkGlass}
          />
          <Text variant="header" color="white" centered>
            Buy from small sellers,{' '}
            <Text variant="header" color="lightPink">
              safely
            </Text>
          </Text>
        </Hero>
      }
    >
      <LinkOrHandle />
      <MenuGroup>
        <MenuEntry
          icon="receipt"
          title="My orders"
          detail={
            orders > 0
              ? `${countOf(orders, 'order')} on this phone`
              : 'Follow an order, or find one'
          }
          onPress={() => navigation.navigate('Purchases')}
        />
        <HelpEntry />
      </MenuGroup>
      <RecentShops />
      <Notice
        tone="good"
        icon="shield"
        title="How protection works"
        detail={HOW_PROTECTION_WORKS}
      />
    </Screen>
  );
}
