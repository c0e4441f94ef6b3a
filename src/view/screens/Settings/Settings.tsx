import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { useMyStore } from '../../../shared/redux/hooks';
import {
  HelpEntry,
  MenuGroup,
  MenuEntry,
  Screen,
  SignOutSheet,
} from '../../elements';
import { NotificationsRow } from './NotificationsRow';
import { Profile } from './Profile';
import { StoreSwitch } from './StoreSwitch';
import { deliverySummary, hoursSummary } from './summaries';

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const store = useMyStore();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Screen title="Settings" hero={<Profile />}>
      <MenuGroup label="Your store">
        <MenuEntry
          icon="stall"
          title="Store details"
          detail="Name, logo, link and city"
          onPress={() => navigate('EditStore')}
        />
        <MenuEntry
          icon="truck"
          title="Delivery and pickup"
          detail={deliverySummary(store)}
          onPress={() => navigate('Delivery')}
        />
        <MenuEntry
          icon="clock"
          title="Opening hours"
          detail={hoursSummary(store)}
          onPress={() => navigate('OpeningHours')}
        />
      </MenuGroup>
      <MenuGroup label="When you are away">
        <StoreSwitch
          field="paused"
          icon="pause"
          tone="waiting"
          title="Pause orders"
          detail="Buyers can look, but not order"
        />
        <StoreSwitch
          field="assistantEnabled"
          icon="assistant"
          tone="info"
          title="Store assistant"
          detail="Answers chats from your prices and stock"
        />
      </MenuGroup>
      <MenuGroup label="Your account">
        <MenuEntry
          icon="bank"
          tone="good"
          title="Payout account"
          detail={`${store.bankName}, ending ${store.accountNumber.slice(-4)}`}
          onPress={() => navigate('PayoutAccount')}
        />
        <NotificationsRow />
        <HelpEntry />
        <MenuEntry
          icon="signOut"
          tone="neutral"
          title="Sign out"
          onPress={() => setSigningOut(true)}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuEntry
          icon="trash"
          tone="bad"
          title="Delete account"
          detail={
            store.deletionRequestedAt
              ? 'Requested. You can still undo it'
              : 'Close your store for good'
          }
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuGroup>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
}
