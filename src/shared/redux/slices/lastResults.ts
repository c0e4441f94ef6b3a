import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface LastResult<Data = unknown> {
  key: string;
  data: Data;
}

/** By query name, newest first. A name is absent until it is read from the phone. */
const initialState: Record<string, LastResult[]> = {};

export const lastResultsSlice = createSlice({
  name: 'lastResults',
  initialState,
  reducers: {
    lastResultsChanged(
      state,
      { payload }: PayloadAction<{ name: string; results: LastResult[] }>,
    ) {
      state[payload.name] = payload.results;
    },
  },
});

export const { lastResultsChanged } = lastResultsSlice.actions;
