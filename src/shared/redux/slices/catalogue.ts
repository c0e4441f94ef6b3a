import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Item } from '@rumfa/contract';
import type { ApiError } from '../../services/apiError';

/** The server's items, newest first. */
export interface Cache {
  items: Item[];
  /** Where to ask for changes from. Null until every item has arrived once. */
  mark: string | null;
}

interface CatalogueState {
  cache: Cache | null;
  /** Why the last attempt to fetch changes failed. */
  problem: ApiError | null;
}

const initialState: CatalogueState = { cache: null, problem: null };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    cacheReplaced: (_state, { payload }: PayloadAction<Cache | null>) => ({
      cache: payload,
      problem: null,
    }),
    fetchStarted(state) {
      state.problem = null;
    },
    fetchFailed(state, { payload }: PayloadAction<ApiError>) {
      state.problem = payload;
    },
  },
  selectors: {
    selectCache: ({ cache }) => cache,
    selectFetchProblem: ({ problem }) => problem,
  },
});

export const { cacheReplaced, fetchFailed, fetchStarted } =
  catalogueSlice.actions;
export const { selectCache, selectFetchProblem } = catalogueSlice.selectors;
