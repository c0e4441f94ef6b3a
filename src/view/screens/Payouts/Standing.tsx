import { useNavigation } from '@react-navigation/native';
import {
  formatDateAndTime,
  formatNaira,
  formatPercent,
  type PayoutsPage,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyStore } from '../../../shared/redux/hooks';
import {
  Hero,
  layout,
  MenuGroup,
  MenuEntry,
  Notice,
  StatStrip,
  Text,
} from '../../elements';
import { styles } from './PayoutsStyle';

/** The balances, why any money waits, and the account that it goes to. */
export function Standing({ page }: { page: PayoutsPage }): ReactElement {
  const navigation = useNavigation();
  const store = useMyStore();
  const fee = formatPercent(store.feeBasisPoints);
  // A queued payout's own note tells of the pause.
  const pausedUntil = page.availableKobo === 0 && store.payoutsPausedUntil;
  return (
    <View style={layout.stack}>
      <View style={styles.hero}>
        <Hero>
          <StatStrip
            stats={[
              { label: 'Available', value: formatNaira(page.availableKobo) },
              { label: 'Held in escrow', value: formatNaira(page.heldKobo) },
            ]}
          />
          <Text variant="support" color="muted" centered>
            {`Both are after our ${fee} fee.\nAvailable money goes to your bank by itself.`}
          </Text>
        </Hero>
      </View>
      <View style={[layout.stack, styles.column]}>
        {page.notes.map(note => (
          <Notice key={note.detail} {...note} />
        ))}
        {pausedUntil && (
          <Notice
            tone="waiting"
            title="Payouts are paused"
            detail={`Your payout account was changed, so for your safety they wait until ${formatDateAndTime(
              pausedUntil,
            )}.`}
          />
        )}
        <MenuGroup label="Paid into">
          <MenuEntry
            typed
            icon="bank"
            title={store.accountName}
            detail={`${store.bankName}\n${store.accountNumber}`}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        </MenuGroup>
        {page.data.length > 0 && (
          <Text variant="label" role="heading" style={styles.historyLabel}>
            History
          </Text>
        )}
      </View>
    </View>
  );
}
