import { useNavigation } from '@react-navigation/native';
import { countOf, lagosDay, type Home } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { TabProps } from '../../../constants/routes';
import { useClock } from '../../../shared/utils/useClock';
import { Button, MenuGroup, MenuEntry } from '../../elements';
import { OrderRow } from './OrderRow';

export function NeedsAction({ home }: { home: Home }): ReactElement | null {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const today = useClock(lagosDay);
  const { needsAction, needsActionCount, unreadChats } = home;
  const unlisted = needsActionCount - needsAction.length;
  const caughtUp = needsActionCount + unreadChats === 0;
  if (caughtUp && !home.hasSales) {
    return null;
  }
  return (
    <MenuGroup label="Needs action">
      {caughtUp && (
        <MenuEntry
          icon="check"
          tone="good"
          title="You are all caught up"
          detail="No order or chat is waiting for you"
        />
      )}
      {unreadChats > 0 && (
        <MenuEntry
          icon="chat"
          typed
          title={countOf(unreadChats, 'unread chat')}
          detail="See what buyers asked"
          onPress={() => navigation.navigate('Chats')}
        />
      )}
      {needsAction.map(order => (
        <OrderRow key={order.ref} order={order} today={today} />
      ))}
      {unlisted > 0 && (
        <Button
          kind="plain"
          size="small"
          label={`See ${countOf(unlisted, 'more order')}`}
          onPress={() =>
            navigation.navigate('Orders', {
              status: needsAction.at(-1)?.status,
            })
          }
        />
      )}
    </MenuGroup>
  );
}
