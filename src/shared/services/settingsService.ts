import type { Deletion } from '@rumfa/contract';
import { api } from './api';

const DELETION = '/api/account/deletion';

export const {
  useDeletionQuery,
  useRequestDeletionMutation,
  useSendPayoutCodeMutation,
  useWithdrawDeletionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sendPayoutCode: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/api/store/payout-code' }),
    }),
    deletion: build.query<Deletion, void>({
      query: () => DELETION,
      providesTags: ['Deletion'],
    }),
    requestDeletion: build.mutation<Deletion, void>({
      query: () => ({ method: 'POST', url: DELETION }),
      invalidatesTags: ['Account', 'Deletion', 'Shop'],
    }),
    withdrawDeletion: build.mutation<Deletion, void>({
      query: () => ({ method: 'DELETE', url: DELETION }),
      invalidatesTags: ['Account', 'Deletion', 'Shop'],
    }),
  }),
});
