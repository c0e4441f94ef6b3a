import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Account, SignedIn } from '@rumfa/contract';
import { accountApi } from '../../services/accountService';

type Stage = 'launching' | 'signedOut' | 'settingUp' | 'selling';

interface SessionState {
  launched: boolean;
  token: string | null;
  account: Account | null;
  expired: boolean;
  /** The session that expired was of an account being deleted. */
  deleted: boolean;
  storeIsNew: boolean;
}

const initialState: SessionState = {
  launched: false,
  token: null,
  account: null,
  expired: false,
  deleted: false,
  storeIsNew: false,
};

/** A seller's kept state is about to be read back. */
export const sessionOpening = createAction('session/sessionOpening');

const { endpoints } = accountApi;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Android lets work outlive a closed app. Without a session it cannot write over the next launch. */
    appClosed: () => initialState,
    launchedSignedOut: () => ({ ...initialState, launched: true }),
    /** The seller's kept state has been read back by now. */
    sessionOpened(
      _state,
      { payload: { token, ...account } }: PayloadAction<SignedIn>,
    ) {
      return { ...initialState, launched: true, token, account };
    },
    sessionEnded(state, { payload }: PayloadAction<'signedOut' | 'expired'>) {
      const expired = payload === 'expired';
      const deleted =
        expired && Boolean(state.account?.store?.deletionRequestedAt);
      return { ...initialState, launched: true, expired, deleted };
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.account.matchFulfilled,
        ({ account }, { payload }) => {
          if (account?.seller.id === payload.seller.id) {
            account.seller = payload.seller;
            // An answer from before the store was created may arrive after it.
            account.store = payload.store ?? account.store;
          }
        },
      )
      .addMatcher(
        endpoints.createStore.matchFulfilled,
        (state, { payload }) => {
          if (state.account?.seller.id === payload.sellerId) {
            state.account.store = payload;
            state.storeIsNew = true;
          }
        },
      )
      .addMatcher(
        endpoints.changeStore.matchFulfilled,
        ({ account }, { payload }) => {
          if (account?.seller.id === payload.sellerId) {
            account.store = payload;
          }
        },
      ),
  selectors: {
    selectSeller: ({ account }) => account?.seller ?? null,
    selectStore: ({ account }) => account?.store ?? null,
    selectStage({ launched, account }): Stage {
      if (!account) {
        return launched ? 'signedOut' : 'launching';
      }
      return account.store ? 'selling' : 'settingUp';
    },
  },
});

export const { appClosed, launchedSignedOut, sessionEnded, sessionOpened } =
  sessionSlice.actions;
export const { selectSeller, selectStage, selectStore } =
  sessionSlice.selectors;
