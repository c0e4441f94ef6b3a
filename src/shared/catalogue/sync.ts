import { selectEdits } from '../redux/slices/editQueue';
import type { AppThunk } from '../redux/types';
import { UNREACHABLE } from '../services/apiError';
import type { Edit } from './edits';
import { catchUp } from './fetching';
import { sendNextPart } from './sending';
import { takingTurns } from './turns';

const inTurn = takingTurns();

/**
 * Sends the queue in order, then fetches what changed. Once `signal` aborts,
 * it leaves the rest to the next round.
 */
export function syncCatalogue(signal?: AbortSignal): AppThunk<Promise<void>> {
  return inTurn(async (dispatch, getState) => {
    const next = (): Edit | undefined => selectEdits(getState())[0];
    try {
      for (let edit = next(); edit && !signal?.aborted; edit = next()) {
        await sendNextPart(dispatch, edit);
      }
    } catch (error) {
      // An edit that must wait its turn again should not hold back new sales.
      if (error !== UNREACHABLE) {
        await catchUp(dispatch, getState());
      }
      throw error;
    }
    if (!signal?.aborted) {
      await catchUp(dispatch, getState());
    }
  });
}
