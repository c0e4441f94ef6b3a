import { isAnyOf } from '@reduxjs/toolkit';
import { editQueued } from '../../catalogue/editing';
import { itemsChanged } from '../../catalogue/fetching';
import { photosIn } from '../../catalogue/queue';
import { discardPhotos, restoreCatalogue } from '../../catalogue/storage';
import { syncCatalogue } from '../../catalogue/sync';
import { itemApi } from '../../services/itemService';
import { importEnded } from '../../services/spreadsheetService';
import { appResumed, orderUpdated, socketConnected } from '../events';
import { cameOnline, selectOnline } from '../slices/connection';
import { selectQueue } from '../slices/editQueue';
import { selectStore } from '../slices/session';
import type { Area, Listen } from '../types';
import { refetchOn } from './refetchOn';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const { repriceItems, retryItemSync } = itemApi.endpoints;

const callsForSync = isAnyOf(
  appResumed,
  cameOnline,
  editQueued,
  importEnded,
  orderUpdated,
  socketConnected,
  repriceItems.matchFulfilled,
  retryItemSync.matchFulfilled,
);

function keepInSync(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      selectStore(state) !== null &&
      (selectStore(before) === null || callsForSync(action)),
    async effect(_action, listener) {
      const { delay, dispatch, getState, signal } = listener;
      listener.cancelActiveListeners();
      for (let waitMs = FIRST_RETRY_MS; selectStore(getState()); waitMs *= 2) {
        const [round] = await Promise.allSettled([
          dispatch(syncCatalogue(signal)),
        ]);
        // Offline, it is coming back that starts the next round.
        if (round.status === 'fulfilled' || !selectOnline(getState())) {
          return;
        }
        await delay(
          Math.min(waitMs, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2),
        );
      }
    },
  });
}

export const catalogueArea: Area = {
  kept: [{ owner: 'seller', restore: restoreCatalogue }],
  listen(listen) {
    keepInSync(listen);
    refetchOn(listen, [itemsChanged], ['Home', 'Alerts', 'Shop']);
  },
  beforeSignOut: (dispatch, getState) =>
    dispatch(discardPhotos(photosIn(selectQueue(getState())))),
};
