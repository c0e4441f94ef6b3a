import { orderSchema } from '@rumfa/contract';
import { z } from 'zod';
import { orderApi, type OrderFilter } from '../../services/orderService';
import { orderUpdated, socketConnected } from '../events';
import { keptState } from '../keptState';
import { ordersRestored } from '../slices/knownOrders';
import type { Area } from '../types';
import { refetchOn } from './refetchOn';

/** Fetched unasked, so that they can be read offline without having been opened. */
const FETCHED_AHEAD: OrderFilter[] = [{}, { status: 'paid' }];
const once = { subscribe: false, forceRefetch: true };

export const ordersArea: Area = {
  kept: [
    keptState({
      name: 'orders',
      version: 1,
      owner: 'seller',
      schema: z.array(orderSchema),
      select: state => state.knownOrders,
      restored: ordersRestored,
      gatherMs: 500,
    }),
  ],
  listen(listen) {
    const { order, orders } = orderApi.endpoints;
    refetchOn(
      listen,
      [orderUpdated, socketConnected],
      ['Orders', 'PayLinks', 'Payouts'],
    );
    listen({
      actionCreator: socketConnected,
      effect(_action, { dispatch }) {
        for (const filter of FETCHED_AHEAD) {
          void dispatch(orders.initiate(filter, once));
        }
      },
    });
    listen({
      actionCreator: orderUpdated,
      effect({ payload }, { dispatch }) {
        void dispatch(order.initiate(payload.ref, once));
      },
    });
  },
};
