import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { buyerSlice } from './slices/buyer';
import { catalogueSlice } from './slices/catalogue';
import { connectionSlice } from './slices/connection';
import { editQueueSlice } from './slices/editQueue';
import { knownOrdersSlice } from './slices/knownOrders';
import { lastResultsSlice } from './slices/lastResults';
import { sessionEnded, sessionSlice } from './slices/session';

const slices = combineSlices(
  api,
  buyerSlice,
  catalogueSlice,
  connectionSlice,
  editQueueSlice,
  knownOrdersSlice,
  lastResultsSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof slices>;

/** When a session ends, every slice not named here starts afresh. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionEnded.match(action)) {
    return slices(
      { api: state.api, buyer: state.buyer, connection: state.connection },
      action,
    );
  }
  return slices(state, action);
}
