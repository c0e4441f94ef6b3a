import { orderUpdated, socketConnected } from '../events';
import type { Area } from '../types';
import { refetchOn } from './refetchOn';

export const ordersArea: Area = {
  listen(listen) {
    refetchOn(
      listen,
      [orderUpdated, socketConnected],
      ['Orders', 'PayLinks', 'Payouts'],
    );
  },
};
