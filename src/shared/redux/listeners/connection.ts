import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import { appResumed, networkFound } from '../events';
import { cameOnline, selectOnline, wentOffline } from '../slices/connection';
import type { Area } from '../types';

const FIRST_PROBE_MS = 1500;
const LONGEST_PROBE_MS = 20_000;

export const connectionArea: Area = {
  listen(listen) {
    // Any answer to a probe turns the app online, through the HTTP client.
    listen({
      matcher: isAnyOf(wentOffline, networkFound, appResumed),
      async effect(action, { cancelActiveListeners, delay, extra, getState }) {
        cancelActiveListeners();
        let waitMs = wentOffline.match(action) ? FIRST_PROBE_MS : 0;
        while (!selectOnline(getState())) {
          await delay(waitMs * (0.5 + Math.random() / 2));
          await extra.http.get('/health').catch(() => null);
          waitMs = Math.min(
            Math.max(waitMs * 2, FIRST_PROBE_MS),
            LONGEST_PROBE_MS,
          );
        }
      },
    });
    listen({
      matcher: isAnyOf(cameOnline, appResumed),
      effect(action, { dispatch }) {
        const { onFocus, onOnline } = api.internalActions;
        dispatch(cameOnline.match(action) ? onOnline() : onFocus());
      },
    });
  },
};
