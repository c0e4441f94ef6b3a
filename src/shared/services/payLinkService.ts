import {
  payLinkSchema,
  type NewPayLink,
  type Page,
  type PayLink,
} from '@rumfa/contract';
import type { KeptQuery } from '../redux/keptQueries';
import { api } from './api';
import { byCursor, pagesSchema, type Cursor, type Pages } from './paging';

export const {
  useCreatePayLinkMutation,
  usePayLinksInfiniteQuery,
  useWithdrawPayLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    payLinks: build.infiniteQuery<Page<PayLink>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/api/pay-links',
        params: { cursor },
      }),
      providesTags: ['PayLinks'],
    }),
    createPayLink: build.mutation<PayLink, NewPayLink>({
      query: data => ({ method: 'POST', url: '/api/pay-links', data }),
      invalidatesTags: ['PayLinks'],
    }),
    withdrawPayLink: build.mutation<PayLink, string>({
      query: id => ({ method: 'POST', url: `/api/pay-links/${id}/withdraw` }),
      invalidatesTags: ['PayLinks'],
    }),
  }),
});

export const keptPayLinks: KeptQuery<Pages<PayLink>> = {
  name: 'payLinks',
  version: 1,
  owner: 'seller',
  schema: pagesSchema(payLinkSchema),
  most: 1,
};
