import {
  alertSchema,
  type Alert,
  type Page,
  type SeenAlerts,
} from '@rumfa/contract';
import type { KeptQuery } from '../redux/keptQueries';
import { api } from './api';
import { byCursor, pagesSchema, type Cursor, type Pages } from './paging';

export const { useAlertsInfiniteQuery, useMarkAlertsSeenMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      alerts: build.infiniteQuery<Page<Alert>, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query: ({ pageParam: cursor }) => ({
          url: '/api/alerts',
          params: { cursor },
        }),
        providesTags: ['Alerts'],
      }),
      markAlertsSeen: build.mutation<unknown, SeenAlerts>({
        query: data => ({ method: 'POST', url: '/api/alerts/seen', data }),
        invalidatesTags: (_result, error) => (error ? [] : ['Alerts', 'Home']),
      }),
    }),
  });

export const keptAlerts: KeptQuery<Pages<Alert>> = {
  name: 'alerts',
  version: 1,
  owner: 'seller',
  schema: pagesSchema(alertSchema),
  most: 1,
};
