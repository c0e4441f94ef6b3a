import type {
  DisputeAnswer,
  Order,
  OrderQuery,
  Page,
  SellerRefund,
  Shipment,
} from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import { api } from './api';
import { byCursor, type Cursor } from './paging';

export type OrderFilter = Pick<OrderQuery, 'status' | 'q'>;

export type OrderAct =
  | { action: 'cancel' | 'protect'; data?: undefined }
  | { action: 'ship'; data: Shipment }
  | { action: 'refund'; data: SellerRefund }
  | { action: 'answer'; data: DisputeAnswer };

export const orderApi = api.injectEndpoints({
  endpoints: build => ({
    orders: build.infiniteQuery<Page<Order>, OrderFilter, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/api/orders',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Orders'],
    }),
    order: build.query<Order, string>({
      query: ref => `/api/orders/${ref}`,
      providesTags: ['Orders'],
    }),
    actOnOrder: build.mutation<Order, OrderAct & { ref: string }>({
      query: ({ ref, action, data }) => ({
        method: 'POST',
        url: `/api/orders/${ref}/${action}`,
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
      }),
      // After a failure too: the order has moved on, or only the reply was lost.
      invalidatesTags: ['Orders', 'Home', 'Payouts'],
    }),
  }),
});

export const { useActOnOrderMutation, useOrderQuery, useOrdersInfiniteQuery } =
  orderApi;
