import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../services/api';
import type { Listen } from '../types';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

const GATHER_MS = 150;

/** Refetches the tagged queries after any of the actions, once for a burst. */
export function refetchOn(
  listen: Listen,
  actions: Parameters<typeof isAnyOf>,
  tags: Tags,
): void {
  listen({
    matcher: isAnyOf(...actions),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(GATHER_MS);
      dispatch(api.util.invalidateTags(tags));
    },
  });
}
