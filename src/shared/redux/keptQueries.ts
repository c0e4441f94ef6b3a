import { useEffect } from 'react';
import { z } from 'zod';
import { isRefusal } from '../services/apiError';
import type { RecordSpec } from '../services/records';
import { useAppDispatch, useAppSelector } from './hooks';
import { ownerIdIn } from './keptState';
import { lastResultsChanged, type LastResult } from './slices/lastResults';
import type { AppThunk, Owner } from './types';

/** A query whose last results stay on the phone. Declare it outside components. */
export interface KeptQuery<Data> extends RecordSpec<Data> {
  owner: Owner;
  /** How many keys to remember; the one fetched longest ago goes first. */
  most: number;
}

/** As much of a query as a screen needs to draw it. */
export interface QueryView<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

function recordOf<Data>({
  name,
  version,
  schema,
}: KeptQuery<Data>): RecordSpec<LastResult[]> {
  return {
    name: `query/${name}`,
    version,
    schema: z.array(z.object({ key: z.string(), data: schema as z.ZodType })),
  };
}

// Both thunks let storage fail: these are only copies of what the server has.
function load<Data>(kept: KeptQuery<Data>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    const ownerId = ownerIdIn(getState(), kept.owner);
    const isWanted = (): boolean =>
      ownerId === ownerIdIn(getState(), kept.owner) &&
      !getState().lastResults[kept.name];
    if (ownerId && isWanted()) {
      const results = await records
        .read(ownerId, recordOf(kept))
        .catch(() => null);
      if (isWanted()) {
        dispatch(
          lastResultsChanged({ name: kept.name, results: results ?? [] }),
        );
      }
    }
  };
}

function remember<Data>(
  kept: KeptQuery<Data>,
  result: LastResult,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    const ownerId = ownerIdIn(getState(), kept.owner);
    await dispatch(load(kept));
    const known = getState().lastResults[kept.name] ?? [];
    const isNew = known.every(({ data }) => data !== result.data);
    if (ownerId && isNew && ownerId === ownerIdIn(getState(), kept.owner)) {
      const results = [
        result,
        ...known.filter(({ key }) => key !== result.key),
      ].slice(0, kept.most);
      dispatch(lastResultsChanged({ name: kept.name, results }));
      await records.write(ownerId, recordOf(kept), results).catch(() => null);
    }
  };
}

/** Every remembered result of a query, or undefined while they are being read. */
export function useLastResults<Data>(
  kept: KeptQuery<Data>,
): LastResult<Data>[] | undefined {
  const dispatch = useAppDispatch();
  const results = useAppSelector(state => state.lastResults[kept.name]);
  useEffect(() => {
    if (!results) {
      void dispatch(load(kept));
    }
  }, [dispatch, kept, results]);
  return results as LastResult<Data>[] | undefined;
}

/**
 * The query, with `data` filled from the phone until the server answers. `key`
 * tells its arguments apart; null keeps nothing, as for a search.
 */
export function useKept<
  Data,
  Query extends { currentData?: Data; error?: unknown },
>(
  kept: KeptQuery<Data>,
  key: string | null,
  query: Query,
): Omit<Query, 'data' | 'error'> & { data?: Data; error?: unknown } {
  const dispatch = useAppDispatch();
  const results = useLastResults(kept);
  const { currentData, error } = query;
  useEffect(() => {
    if (key !== null && currentData !== undefined) {
      void dispatch(remember(kept, { key, data: currentData }));
    }
  }, [dispatch, kept, key, currentData]);

  const last = isRefusal(error)
    ? undefined
    : results?.find(result => result.key === key);
  return { ...query, data: currentData ?? last?.data, error: results && error };
}
