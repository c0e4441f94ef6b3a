import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@rumfa/contract';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { QueryView } from '../../../shared/redux/keptQueries';
import { useMarkAlertsSeenMutation } from '../../../shared/services/alertService';
import { useOrderQuery } from '../../../shared/services/orderService';

/** Only what is on screen counts as seen, since a seen alert gets no SMS reminder. */
function useMarkSeen(
  order: Order | undefined,
  fetchedAt: number | undefined,
): void {
  const [markSeen] = useMarkAlertsSeenMutation({
    selectFromResult: () => ({}),
  });
  const focused = useIsFocused();
  const seenVersion = useRef<string>(undefined);
  useEffect(() => {
    const showing = focused && AppState.currentState === 'active';
    if (order && showing && order.updatedAt !== seenVersion.current) {
      void markSeen({ orderRef: order.ref }).then(({ error }) => {
        seenVersion.current = error ? undefined : order.updatedAt;
      });
    }
  }, [fetchedAt, focused, markSeen, order]);
}

/** The order from the phone at once, then from the server. */
export function useOrder(ref: string): QueryView<Order> {
  const query = useOrderQuery(ref);
  const known = useAppSelector(state =>
    state.knownOrders.find(order => order.ref === ref),
  );
  useMarkSeen(query.currentData, query.fulfilledTimeStamp);
  return { ...query, data: known ?? query.currentData };
}
