import { MINUTE_MS } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKept } from '../../../shared/redux/keptQueries';
import { useRows } from '../../../shared/services/paging';
import {
  keptPayouts,
  usePayoutsInfiniteQuery,
} from '../../../shared/services/payoutService';
import { EmptyNotice, PagedList, Screen } from '../../elements';
import { PayoutCard } from './PayoutCard';
import { styles } from './PayoutsStyle';
import { Standing } from './Standing';

// No event tells of a change in why a payout is waiting.
const whileOpen = { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true };

export function PayoutsScreen(): ReactElement {
  const query = useKept(
    keptPayouts,
    'payouts',
    usePayoutsInfiniteQuery(undefined, whileOpen),
  );
  const first = query.data?.pages[0];
  return (
    <Screen fixed onHero title="Payouts">
      <PagedList
        rows={useRows(query.data)}
        query={query}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.column}>
            <PayoutCard payout={item} />
          </View>
        )}
        ListHeaderComponent={first && <Standing page={first} />}
        empty={
          <EmptyNotice
            icon="wallet"
            title="No payouts yet"
            detail="Money goes to your bank about ten minutes after it becomes yours."
          />
        }
      />
    </Screen>
  );
}
