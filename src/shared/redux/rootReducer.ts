import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { buyerSlice } from './slices/buyer';
import { buyerChatsSlice } from './slices/buyerChats';
import { catalogueSlice } from './slices/catalogue';
import { connectionSlice } from './slices/connection';
import { editQueueSlice } from './slices/editQueue';
import { knownChatsSlice } from './slices/knownChats';
import { knownOrdersSlice } from './slices/knownOrders';
import { lastResultsSlice } from './slices/lastResults';
import { sessionEnded, sessionOpening, sessionSlice } from './slices/session';
import { threadsSlices } from './slices/threads';

const slices = combineSlices(
  api,
  buyerSlice,
  buyerChatsSlice,
  catalogueSlice,
  connectionSlice,
  editQueueSlice,
  knownChatsSlice,
  knownOrdersSlice,
  lastResultsSlice,
  sessionSlice,
  threadsSlices.buyer,
  threadsSlices.seller,
);

export type RootState = ReturnType<typeof slices>;

const changesSeller = isAnyOf(sessionOpening, sessionEnded);

/** Between sellers, every slice not named here starts afresh. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && changesSeller(action)) {
    return slices(
      {
        api: state.api,
        buyer: state.buyer,
        buyerChats: state.buyerChats,
        buyerThreads: state.buyerThreads,
        connection: state.connection,
        session: state.session,
      },
      action,
    );
  }
  return slices(state, action);
}
