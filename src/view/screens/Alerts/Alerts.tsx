import type { ReactElement } from 'react';
import { useKept } from '../../../shared/redux/keptQueries';
import {
  keptAlerts,
  useAlertsInfiniteQuery,
} from '../../../shared/services/alertService';
import { useRows } from '../../../shared/services/paging';
import { useNotifications } from '../../../shared/utils/useNotifications';
import { EmptyNotice, PagedList, Screen } from '../../elements';
import { NotificationsNotice } from '../../elements/store';
import { AlertCard } from './AlertCard';
import { useNewAlerts } from './useNewAlerts';

export function AlertsScreen(): ReactElement {
  const query = useKept(keptAlerts, 'all', useAlertsInfiniteQuery());
  const alerts = useRows(query.data);
  const newIds = useNewAlerts(
    query.isSuccess && !query.isFetching ? alerts : undefined,
  );
  const { off, turnOn } = useNotifications();
  return (
    <Screen title="Alerts" fixed>
      <PagedList
        rows={alerts}
        query={query}
        extraData={newIds}
        keyExtractor={alert => alert.id}
        renderItem={({ item }) => (
          <AlertCard alert={item} isNew={!item.seen || newIds.has(item.id)} />
        )}
        ListHeaderComponent={
          off ? <NotificationsNotice onTurnOn={turnOn} /> : null
        }
        empty={
          <EmptyNotice
            icon="bell"
            title="No alerts yet"
            detail="Paid orders, waiting chats and low stock show up here."
          />
        }
      />
    </Screen>
  );
}
