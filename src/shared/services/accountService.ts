import type {
  Account,
  CodeProof,
  Contact,
  NewStore,
  SignedIn,
  Store,
  StoreChanges,
} from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<unknown, Contact>({
      query: data => ({ method: 'POST', url: '/auth/otp/request', data }),
    }),
    verifyCode: build.mutation<SignedIn, CodeProof>({
      query: data => ({ method: 'POST', url: '/auth/otp/verify', data }),
    }),
    account: build.query<Account, void>({
      query: () => '/api/account',
      providesTags: ['Account'],
    }),
    handleAvailability: build.query<{ available: boolean }, string>({
      query: handle => `/api/handles/${handle}`,
    }),
    createStore: build.mutation<Store, NewStore>({
      query: data => ({
        method: 'POST',
        url: '/api/store',
        data,
        timeout: SLOW_REQUEST_TIMEOUT_MS,
      }),
      // After a failure too: the store may exist though its answer was lost.
      invalidatesTags: ['Account'],
    }),
    changeStore: build.mutation<Store, StoreChanges>({
      query: data => ({
        method: 'PATCH',
        url: '/api/store',
        data,
        timeout: data.accountNumber ? SLOW_REQUEST_TIMEOUT_MS : undefined,
      }),
      invalidatesTags: ['Account', 'Payouts', 'Shop'],
    }),
  }),
});

export const {
  useAccountQuery,
  useChangeStoreMutation,
  useCreateStoreMutation,
  useHandleAvailabilityQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} = accountApi;
