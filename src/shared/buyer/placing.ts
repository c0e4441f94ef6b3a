import {
  FIRST_ATTEMPT_MS,
  checkoutSchema,
  placedOrderSchema,
  type PlacedOrder,
} from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS as timeout } from '../../config';
import type { AppThunk } from '../redux/types';
import { api } from '../services/api';
import { isRefusal } from '../services/apiError';
import { newId } from '../utils/newId';
import { linesOrdered } from './carts';
import { orderPlaced } from './myOrders';
import {
  checkoutAnswered,
  checkoutSent,
  selectUnanswered,
  type SentCheckout,
} from './unanswered';

type Draft = Omit<SentCheckout, 'idempotencyKey'>;

function post({
  handle,
  checkout,
  idempotencyKey,
}: SentCheckout): AppThunk<Promise<PlacedOrder>> {
  return async (_dispatch, _getState, { http }) => {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const path = `/api/shops/${handle}/orders`;
    const { data } = await http.post(path, checkout, { headers, timeout });
    return placedOrderSchema.parse(data);
  };
}

function settle(sent: SentCheckout): AppThunk {
  return dispatch => {
    dispatch(checkoutAnswered(sent));
    dispatch(api.util.invalidateTags(['Shop']));
  };
}

/** However often a checkout is sent, it makes one order. */
export function sendCheckout(
  sent: SentCheckout,
): AppThunk<Promise<PlacedOrder>> {
  return async dispatch => {
    const { handle, buyNow, checkout, summary } = sent;
    try {
      const placed = await dispatch(post(sent));
      const { ref, buyerToken } = placed;
      const status = 'awaiting_payment';
      dispatch(orderPlaced({ ...summary, handle, ref, buyerToken, status }));
      dispatch(linesOrdered({ handle, buyNow, lines: checkout.lines }));
      dispatch(settle(sent));
      return placed;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(settle(sent));
      }
      throw error;
    }
  };
}

/** Ends whatever order the checkout made. Only sending it again reveals that order. */
export function dropCheckout(sent: SentCheckout): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const { buyerToken } = await dispatch(post(sent));
      await http.post(`/api/purchases/${buyerToken}/drop`, {}, { timeout });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
    dispatch(settle(sent));
  };
}

function isRepeat(draft: Draft, earlier: SentCheckout): boolean {
  // Parsing puts the fields in one order.
  const [now, then] = [draft, earlier].map(({ checkout }) =>
    JSON.stringify(checkoutSchema.safeParse(checkout).data),
  );
  const age =
    Date.parse(draft.summary.createdAt) - Date.parse(earlier.summary.createdAt);
  return now === then && age < FIRST_ATTEMPT_MS;
}

/** After a lost reply, the same checkout finds its order and a changed one replaces it. */
export function placeOrder(draft: Draft): AppThunk<Promise<PlacedOrder>> {
  return async (dispatch, getState) => {
    const earlier = selectUnanswered(getState(), draft.handle);
    if (earlier && isRepeat(draft, earlier)) {
      return dispatch(sendCheckout(earlier));
    }
    if (earlier) {
      await dispatch(dropCheckout(earlier));
    }
    const sent = { ...draft, idempotencyKey: newId() };
    dispatch(checkoutSent(sent));
    return dispatch(sendCheckout(sent));
  };
}
