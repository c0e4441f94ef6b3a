import {
  orderUpdated,
  payoutUpdated,
  socketConnected,
  unreadChanged,
} from '../events';
import { selectStore, sessionEnded } from '../slices/session';
import type { Area } from '../types';
import { refetchOn } from './refetchOn';

export const homeArea: Area = {
  listen(listen) {
    refetchOn(
      listen,
      [orderUpdated, unreadChanged, socketConnected],
      ['Home', 'Alerts'],
    );
    refetchOn(listen, [orderUpdated], ['Account', 'Deletion', 'Insights']);
    refetchOn(listen, [payoutUpdated], ['Home', 'Alerts', 'Payouts']);

    // An erased account looks like an expired sign-in, whose records would stay.
    listen({
      actionCreator: sessionEnded,
      async effect(_action, { extra, getOriginalState }) {
        const store = selectStore(getOriginalState());
        if (store?.deletionRequestedAt) {
          await extra.records.clear(store.sellerId);
        }
      },
    });
  },
};
