import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { EmptyNotice } from '../../elements';
import type { OrderTab } from './tabs';

interface NoOrdersProps {
  tab: OrderTab;
  searching: boolean;
  onSearchAll(): void;
}

export function NoOrders({
  tab,
  searching,
  onSearchAll,
}: NoOrdersProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const searchAll =
    searching && tab.value
      ? { label: 'Search all orders', onPress: onSearchAll }
      : undefined;
  if (!online) {
    return (
      <EmptyNotice
        icon="offline"
        title="None saved on this phone"
        detail="Your recent orders are kept for reading offline. Connect to look through the rest."
        action={searchAll}
      />
    );
  }
  if (searching) {
    return (
      <EmptyNotice
        icon="search"
        title="No order matches"
        detail="Try the buyer's name, their phone number or the order reference."
        action={searchAll}
      />
    );
  }
  return (
    <EmptyNotice
      {...tab.empty}
      action={
        tab.value
          ? undefined
          : {
              label: 'Share your store',
              icon: 'share',
              onPress: () => navigation.navigate('Share'),
            }
      }
    />
  );
}
