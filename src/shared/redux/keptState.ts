import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { THIS_PHONE, type RecordSpec } from '../services/records';
import { selectSeller } from './slices/session';
import type { KeptState, Owner, RootState } from './types';

interface KeptStateOptions<Value> extends RecordSpec<Value> {
  owner: Owner;
  select(state: RootState): Value;
  restored: ActionCreatorWithPayload<Value>;
  /** How long changes gather before one write. Without it, each is written at once. */
  gatherMs?: number;
}

export function ownerIdIn(state: RootState, owner: Owner): string | undefined {
  return owner === 'phone' ? THIS_PHONE : selectSeller(state)?.id;
}

/** Keeps a piece of Redux state on the phone. List it in an area's `kept`. */
export function keptState<Value>({
  owner,
  select,
  restored,
  gatherMs,
  ...spec
}: KeptStateOptions<Value>): KeptState {
  return {
    owner,
    restore:
      ownerId =>
      async (dispatch, _getState, { records }) => {
        const value = await records.read(ownerId, spec);
        if (value !== null) {
          dispatch(restored(value));
        }
      },
    saveOnChange: listen =>
      listen({
        predicate: (action, state, before) =>
          !restored.match(action) && select(state) !== select(before),
        async effect(
          _action,
          { cancelActiveListeners, delay, extra, getState },
        ) {
          if (gatherMs) {
            cancelActiveListeners();
            await delay(gatherMs);
          }
          const ownerId = ownerIdIn(getState(), owner);
          if (ownerId) {
            await extra.records.write(ownerId, spec, select(getState()));
          }
        },
      }),
  };
}
