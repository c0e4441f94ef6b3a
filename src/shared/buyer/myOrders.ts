import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  orderLineSchema,
  purchaseSummarySchema,
  type Purchase,
} from '@rumfa/contract';
import { z } from 'zod';
import type { RootState } from '../redux/types';
import { purchaseApi } from '../services/purchaseService';

/** An order found by code lacks the optional parts until it has been fetched. */
export const myOrderSchema = purchaseSummarySchema.extend({
  handle: z.string().optional(),
  lines: z.array(orderLineSchema).optional(),
  protected: z.boolean().optional(),
  /** What the order waits for the buyer to do. */
  task: z.enum(['pay', 'confirm', 'collectRefund']).nullish(),
});
export type MyOrder = z.infer<typeof myOrderSchema>;

function taskOf({ actions, refunds, status }: Purchase): MyOrder['task'] {
  if (
    actions.includes('giveRefundAccount') ||
    refunds.some(refund => refund.status === 'claimable')
  ) {
    return 'collectRefund';
  }
  if (actions.includes('pay')) {
    return 'pay';
  }
  return status === 'shipped' && actions.includes('confirm') ? 'confirm' : null;
}

function merge(orders: MyOrder[], news: MyOrder[]): void {
  for (const order of news) {
    const known = orders.find(
      ({ buyerToken }) => buyerToken === order.buyerToken,
    );
    if (known) {
      Object.assign(known, order);
    } else {
      orders.unshift(order);
    }
  }
  orders.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

const { findPurchases, purchase } = purchaseApi.endpoints;

export const myOrdersSlice = createSlice({
  name: 'orders',
  initialState: [] as MyOrder[],
  reducers: {
    myOrdersRestored: (_orders, { payload }: PayloadAction<MyOrder[]>) =>
      payload,
    orderPlaced: (orders, { payload }: PayloadAction<MyOrder>) =>
      merge(orders, [payload]),
  },
  extraReducers: builder =>
    builder
      .addMatcher(findPurchases.matchFulfilled, (orders, { payload }) =>
        merge(orders, payload.data),
      )
      .addMatcher(purchase.matchFulfilled, (orders, { meta, payload }) => {
        const order = myOrderSchema.parse({
          ...payload,
          buyerToken: meta.arg.originalArgs,
          storeName: payload.store.name,
          handle: payload.store.handle,
          task: taskOf(payload),
        });
        merge(orders, [order]);
      }),
});

export const { myOrdersRestored, orderPlaced } = myOrdersSlice.actions;

export function selectMyOrders(state: RootState): MyOrder[] {
  return state.buyer.orders;
}

/** The token of the latest order at this store that still waits to be paid. */
export function selectOpenOrder(
  state: RootState,
  handle: string,
): string | undefined {
  return selectMyOrders(state).find(
    order => order.handle === handle && order.status === 'awaiting_payment',
  )?.buyerToken;
}
