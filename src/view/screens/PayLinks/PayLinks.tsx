import type { PayLink } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { useKept } from '../../../shared/redux/keptQueries';
import { useRows } from '../../../shared/services/paging';
import {
  keptPayLinks,
  usePayLinksInfiniteQuery,
} from '../../../shared/services/payLinkService';
import { Button, EmptyNotice, PagedList, Screen } from '../../elements';
import { PayLinkCard } from './PayLinkCard';
import { WithdrawSheet } from './WithdrawSheet';

export function PayLinksScreen({
  navigation,
}: ScreenProps<'PayLinks'>): ReactElement {
  const query = useKept(keptPayLinks, 'payLinks', usePayLinksInfiniteQuery());
  const [withdrawing, setWithdrawing] = useState<PayLink | null>(null);
  return (
    <Screen
      fixed
      title="Pay links"
      footer={
        <Button
          icon="plus"
          label="New pay link"
          onPress={() => navigation.navigate('NewPayLink')}
        />
      }
    >
      <PagedList
        rows={useRows(query.data)}
        query={query}
        renderItem={({ item }) => (
          <PayLinkCard link={item} onWithdraw={setWithdrawing} />
        )}
        empty={
          <EmptyNotice
            icon="link"
            title="Agreed a price in a chat?"
            detail="Make a link for that amount and send it. The buyer adds their details and pays, and it becomes an order."
          />
        }
      />
      {withdrawing && (
        <WithdrawSheet
          link={withdrawing}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </Screen>
  );
}
