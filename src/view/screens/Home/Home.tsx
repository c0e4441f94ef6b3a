import { useCallback, type ReactElement } from 'react';
import type { TabProps } from '../../../constants/routes';
import { useMyStore } from '../../../shared/redux/hooks';
import { useAccountQuery } from '../../../shared/services/accountService';
import { useHome } from '../../../shared/services/homeService';
import { useDailyFigures } from '../../../shared/utils/useDailyFigures';
import { useNotifications } from '../../../shared/utils/useNotifications';
import { useStoreStanding } from '../../../shared/utils/useStoreStanding';
import { FadeUp, IconButton, Pending, Screen, layout } from '../../elements';
import { NotificationsNotice, StandingNotice } from '../../elements/store';
import { FirstSteps } from './FirstSteps';
import { LastWeek } from './LastWeek';
import { LowStock } from './LowStock';
import { NeedsAction } from './NeedsAction';
import { SalesHero } from './SalesHero';
import { Shortcuts } from './Shortcuts';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const store = useMyStore();
  const standing = useStoreStanding();
  const notifications = useNotifications();
  const query = useHome();
  const { data: home, refetch } = query;
  const { refetch: refetchStore } = useAccountQuery();
  const refresh = useCallback(
    () => Promise.all([refetch(), refetchStore()]),
    [refetch, refetchStore],
  );
  const { outdated } = useDailyFigures(home?.date, refresh);

  return (
    <Screen
      title={store.name}
      typedTitle
      subtitle={standing.label}
      actions={
        <IconButton
          icon="bell"
          label="Alerts"
          count={home?.unseenAlerts}
          onPress={() => navigation.navigate('Alerts')}
        />
      }
      hero={<SalesHero home={home} outdated={outdated} />}
      onRefresh={refresh}
    >
      <StandingNotice />
      <Shortcuts />
      {home ? (
        <FadeUp style={layout.stack}>
          <NeedsAction home={home} />
          {!home.hasSales && <FirstSteps home={home} />}
          {notifications.off && (
            <NotificationsNotice onTurnOn={notifications.turnOn} />
          )}
          {home.lowStockCount > 0 && <LowStock home={home} />}
          {home.hasSales && <LastWeek />}
        </FadeUp>
      ) : (
        <Pending query={query} part="Your sales" />
      )}
    </Screen>
  );
}
