import { createAction } from '@reduxjs/toolkit';
import type { CatalogueChanges, Item } from '@rumfa/contract';
import {
  cacheReplaced,
  fetchFailed,
  fetchStarted,
  selectCache,
  type Cache,
} from '../redux/slices/catalogue';
import { selectAnswers, selectQueue } from '../redux/slices/editQueue';
import type { AppDispatch, RootState } from '../redux/types';
import { problemOf } from '../services/apiError';
import { fetchChanges } from '../services/itemService';
import type { Queue } from './queue';
import { changeQueue, writeCache } from './storage';

export const itemsChanged = createAction('catalogue/itemsChanged');

function merged(items: Item[], pages: CatalogueChanges[]): Item[] {
  const changed = pages.flatMap(({ data }) => data);
  const changedById = new Map(changed.map(item => [item.id, item]));
  const deleted = new Set(pages.flatMap(({ deletedIds }) => deletedIds));
  const known = new Set(items.map(({ id }) => id));
  return [
    ...changed.filter(({ id }) => !known.has(id)),
    ...items.map(item => changedById.get(item.id) ?? item),
  ].filter(({ id }) => !deleted.has(id));
}

/** Gives the same cache when nothing has changed. */
async function fetchInto(
  dispatch: AppDispatch,
  cache: Cache | null,
): Promise<Cache> {
  const since = cache?.mark ?? undefined;
  const first = await dispatch(fetchChanges({ since }));
  if (!cache && first.nextCursor) {
    dispatch(cacheReplaced({ items: first.data, mark: null }));
  }
  const pages = [first];
  for (let cursor = first.nextCursor; cursor; ) {
    const page = await dispatch(fetchChanges({ since, cursor }));
    pages.push(page);
    cursor = page.nextCursor;
  }
  const { mark, data, deletedIds } = first;
  return cache?.mark === mark && data.length + deletedIds.length === 0
    ? cache
    : { items: merged(cache?.mark ? cache.items : [], pages), mark };
}

/**
 * An unanswered stall sale may already be in the server's count. Its item is
 * held as it was, so that the sale does not show twice.
 */
function heldBack(state: RootState): Queue['answers'] {
  const {
    edits: [next],
    answers,
  } = selectQueue(state);
  if (next?.changes.stockDelta === undefined) {
    return [];
  }
  const { itemId } = next;
  const item =
    answers.filter(answer => answer.itemId === itemId).at(-1)?.item ??
    selectCache(state)?.items.find(({ id }) => id === itemId);
  return item ? [{ itemId, item }] : [];
}

/** Must not overlap a send: it takes the cache to be newer than every answer. */
export async function catchUp(
  dispatch: AppDispatch,
  state: RootState,
): Promise<void> {
  const before = selectCache(state);
  dispatch(fetchStarted());
  const cache = await fetchInto(dispatch, before).catch(error => {
    dispatch(fetchFailed(problemOf(error)));
    throw error;
  });
  const held = heldBack(state);
  if (cache === before && selectAnswers(state).length <= held.length) {
    return;
  }
  if (held.length > 0) {
    await dispatch(
      changeQueue(queue => ({
        ...queue,
        answers: [...queue.answers, ...held],
      })),
    );
  }
  dispatch(cacheReplaced(cache));
  dispatch(itemsChanged());
  await dispatch(writeCache(cache));
  await dispatch(changeQueue(queue => ({ ...queue, answers: held })));
}
