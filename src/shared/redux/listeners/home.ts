import { orderUpdated, socketConnected, unreadChanged } from '../events';
import type { Area } from '../types';
import { refetchOn } from './refetchOn';

export const homeArea: Area = {
  listen(listen) {
    refetchOn(
      listen,
      [orderUpdated, unreadChanged, socketConnected],
      ['Home', 'Alerts'],
    );
  },
};
