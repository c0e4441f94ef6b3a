import {
  createSlice,
  current,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import {
  orderSearchText,
  orderSearchWords,
  type Order,
  type OrderStatus,
} from '@rumfa/contract';
import { orderApi, type OrderFilter } from '../../services/orderService';
import type { Pages } from '../../services/paging';

const MOST_KNOWN = 150;
const OPEN: OrderStatus[] = ['paid', 'shipped', 'disputed'];

const isOpen = ({ status }: Order): boolean => OPEN.includes(status);
const newestFirst = (a: Order, b: Order): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** Replies can cross, so the later version wins. Open orders are the last to be forgotten. */
function merged(known: Order[], arrived: Order[]): Order[] {
  const byRef = new Map(known.map(order => [order.ref, order]));
  for (const order of arrived) {
    const before = byRef.get(order.ref);
    if (!before || order.updatedAt >= before.updatedAt) {
      byRef.set(order.ref, copyWithStructuralSharing(before, order));
    }
  }
  const all = [...byRef.values()].sort(newestFirst);
  const kept = new Set(
    [...all.filter(isOpen), ...all.filter(order => !isOpen(order))].slice(
      0,
      MOST_KNOWN,
    ),
  );
  return all.filter(order => kept.has(order));
}

/** An order missing from its place in a status's list has moved on unheard. */
function withList(
  known: Order[],
  { pages }: Pages<Order>,
  { status, q }: OrderFilter,
): Order[] {
  const listed = pages.flatMap(page => page.data);
  const refs = new Set(listed.map(({ ref }) => ref));
  const reach = pages.at(-1)?.nextCursor ? listed.at(-1)?.createdAt ?? '' : '';
  const hasMovedOn = (order: Order): boolean =>
    !q &&
    order.status === status &&
    order.createdAt > reach &&
    !refs.has(order.ref);
  return merged(
    known.filter(order => !hasMovedOn(order)),
    listed,
  );
}

const { endpoints } = orderApi;

/** The orders last seen, newest first: what shows offline and until the server answers. */
export const knownOrdersSlice = createSlice({
  name: 'knownOrders',
  initialState: [] as Order[],
  reducers: {
    ordersRestored: (_known, { payload }: PayloadAction<Order[]>) => payload,
  },
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.orders.matchFulfilled, (known, { payload, meta }) =>
        withList(current(known), payload, meta.arg.originalArgs),
      )
      .addMatcher(
        isAnyOf(
          endpoints.order.matchFulfilled,
          endpoints.actOnOrder.matchFulfilled,
        ),
        (known, { payload }) => merged(current(known), [payload]),
      ),
});

export const { ordersRestored } = knownOrdersSlice.actions;

export function filterOrders(
  orders: Order[],
  { status, q }: OrderFilter,
): Order[] {
  const words = q ? orderSearchWords(q) : [];
  return orders.filter(
    order =>
      (!status || order.status === status) &&
      words.every(word => orderSearchText(order).includes(word)),
  );
}
