import { itemSchema } from '@rumfa/contract';
import { z } from 'zod';
import { cacheReplaced, type Cache } from '../redux/slices/catalogue';
import {
  queueReplaced,
  selectQueue,
  selectUploads,
} from '../redux/slices/editQueue';
import { selectSeller } from '../redux/slices/session';
import type { AppThunk } from '../redux/types';
import type { RecordSpec } from '../services/records';
import type { Edit } from './edits';
import { EMPTY_QUEUE, photosIn, withUploads, type Queue } from './queue';
import type { Refusal } from './refusals';
import { takingTurns } from './turns';

const cacheRecord: RecordSpec<Cache> = {
  name: 'catalogue',
  version: 1,
  schema: z.object({ items: z.array(itemSchema), mark: z.string() }),
};

/**
 * This is the only copy of the seller's work, so the version never rises and
 * no rule is checked here: the server refuses an edit that has stopped fitting,
 * and the seller gets it back to fix.
 */
const queueRecord: RecordSpec<Queue> = {
  name: 'editQueue',
  version: 1,
  schema: z.object({
    edits: z.array(z.custom<Edit>()),
    refusals: z.array(z.custom<Refusal>()),
    answers: z
      .array(z.object({ itemId: z.string(), item: itemSchema.nullable() }))
      .catch([]),
  }),
};

/** A cache that cannot be read is fetched again; an unread queue stops the launch. */
export function restoreCatalogue(sellerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const queue = await records.read(sellerId, queueRecord);
    const cache = await records.read(sellerId, cacheRecord).catch(() => null);
    dispatch(queueReplaced(queue ?? EMPTY_QUEUE));
    dispatch(cacheReplaced(cache));
  };
}

export function writeCache(cache: Cache): AppThunk<Promise<void>> {
  return (_dispatch, getState, { records }) =>
    records.write(selectSeller(getState())!.id, cacheRecord, cache);
}

export function discardPhotos(uris: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device }) => {
    await Promise.allSettled(uris.map(uri => device.files.discard(uri)));
  };
}

const inTurn = takingTurns();

/** The one way the queue changes: written first, and shown only once it is. */
export function changeQueue(
  change: (queue: Queue) => Queue,
): AppThunk<Promise<void>> {
  return inTurn(async (dispatch, getState, { records }) => {
    const state = getState();
    const before = selectQueue(state);
    const after = withUploads(change(before), selectUploads(state));
    await records.write(selectSeller(state)!.id, queueRecord, after);
    dispatch(queueReplaced(after));
    const needed = new Set(photosIn(after));
    await dispatch(
      discardPhotos(photosIn(before).filter(uri => !needed.has(uri))),
    );
  });
}
