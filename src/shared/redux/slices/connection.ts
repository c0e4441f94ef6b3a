import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    cameOnline: () => ({ online: true }),
    wentOffline: () => ({ online: false }),
  },
  selectors: { selectOnline: ({ online }) => online },
});

export const { cameOnline, wentOffline } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;

/** Announces only a change, so listeners hear each outage once. */
export function reportReachable(reachable: boolean): AppThunk {
  return (dispatch, getState) => {
    if (reachable !== selectOnline(getState())) {
      dispatch(reachable ? cameOnline() : wentOffline());
    }
  };
}
