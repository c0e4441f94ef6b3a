import {
  MAX_PAGE_SIZE,
  catalogueChangesSchema,
  itemRemovalSchema,
  itemSchema,
  type CatalogueChanges,
  type CatalogueChangesQuery,
  type Item,
  type Repriced,
  type Repricing,
} from '@rumfa/contract';
import type { AxiosInstance } from 'axios';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import type { Edit } from '../catalogue/edits';
import type { AppThunk } from '../redux/types';
import { api } from './api';
import { isRefusal, problemOf } from './apiError';

export const itemApi = api.injectEndpoints({
  endpoints: build => ({
    repriceItems: build.mutation<Repriced, Repricing>({
      query: data => ({
        method: 'POST',
        url: '/api/items/reprice',
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
      }),
    }),
    retryItemSync: build.mutation<unknown, string>({
      query: itemId => ({
        method: 'POST',
        url: '/api/channels/meta/retry',
        data: { itemId },
      }),
      invalidatesTags: ['Channels'],
    }),
  }),
});

export const { useRepriceItemsMutation, useRetryItemSyncMutation } = itemApi;

export function fetchChanges(
  query: Omit<CatalogueChangesQuery, 'limit'>,
): AppThunk<Promise<CatalogueChanges>> {
  return async (_dispatch, _getState, { http }) => {
    const params = { ...query, limit: MAX_PAGE_SIZE };
    const { data } = await http.get('/api/items/changes', { params });
    return catalogueChangesSchema.parse(data);
  };
}

async function remove(http: AxiosInstance, url: string): Promise<Item | null> {
  try {
    return itemRemovalSchema.parse((await http.delete(url)).data).hidden;
  } catch (error) {
    if (isRefusal(error) && problemOf(error).status === 404) {
      return null;
    }
    throw error;
  }
}

/** Gives the item as the server now has it, or null once deleted. */
export function sendEdit({
  id,
  kind,
  itemId,
  changes,
}: Edit): AppThunk<Promise<Item | null>> {
  return async (_dispatch, _getState, { http }) => {
    const url = `/api/items/${itemId}`;
    if (kind === 'delete') {
      return remove(http, url);
    }
    const { data } = await (kind === 'create'
      ? http.post('/api/items', { ...changes, id: itemId })
      : http.patch(url, { ...changes, editId: id }));
    return itemSchema.parse(data);
  };
}
