import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { keptState } from '../../src/shared/redux/keptState';
import { areas } from '../../src/shared/redux/listeners';
import { openSession } from '../../src/shared/redux/sessionThunks';
import { lastResultsChanged } from '../../src/shared/redux/slices/lastResults';
import { sessionEnded } from '../../src/shared/redux/slices/session';
import type { RootState } from '../../src/shared/redux/types';
import { account } from './support/account';
import { scriptedServer } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

const selectDrafts = (state: RootState) => state.lastResults.drafts;

// The same change under a mark of its own, since a restoring action is not saved.
const restored: any = (payload: any) => ({
  ...lastResultsChanged(payload),
  meta: 'restored',
});
restored.match = (action: any) => action.meta === 'restored';

areas.push({
  kept: [
    keptState({
      name: 'drafts',
      version: 1,
      owner: 'seller',
      schema: z.any(),
      select: createSelector(selectDrafts, results => ({
        name: 'drafts',
        results,
      })),
      restored,
    }),
  ],
});

test('after an expired sign-in, kept state comes back for its own seller only', async () => {
  const { store } = await startRuntime(await scriptedServer());
  const results = [{ key: 'price', data: 5500_00 }];
  store.dispatch(lastResultsChanged({ name: 'drafts', results }));
  store.dispatch(sessionEnded('expired'));

  const seller = { ...account.seller, id: 'someone-else' };
  await store.dispatch(openSession({ seller, store: null, token: 'theirs' }));
  expect(selectDrafts(store.getState())).toBeUndefined();

  store.dispatch(sessionEnded('expired'));
  await store.dispatch(openSession({ ...account, token: 'mine' }));
  expect(selectDrafts(store.getState())).toEqual(results);
});
