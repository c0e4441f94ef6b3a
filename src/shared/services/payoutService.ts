import type { InfiniteData } from '@reduxjs/toolkit/query';
import { payoutsPageSchema, type PayoutsPage } from '@rumfa/contract';
import { z } from 'zod';
import type { KeptQuery } from '../redux/keptQueries';
import { api } from './api';
import { byCursor, type Cursor } from './paging';

export const { usePayoutsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    payouts: build.infiniteQuery<PayoutsPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/api/payouts',
        params: { cursor },
      }),
      providesTags: ['Payouts'],
    }),
  }),
});

export const keptPayouts: KeptQuery<InfiniteData<PayoutsPage, Cursor>> = {
  name: 'payouts',
  version: 1,
  owner: 'seller',
  schema: z.object({
    pages: z.array(payoutsPageSchema),
    pageParams: z.array(z.string().nullable()),
  }),
  most: 1,
};
