import {
  purchaseSchema,
  type BankAccount,
  type CodeProof,
  type Contact,
  type Page,
  type PaymentMethod,
  type PaymentStart,
  type ProblemReport,
  type Purchase,
  type PurchaseSummary,
} from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS as timeout } from '../../config';
import type { KeptQuery } from '../redux/keptQueries';
import { api } from './api';

type PurchaseAction =
  | { action: 'confirm' | 'drop'; data?: undefined }
  | { action: 'dispute'; data: ProblemReport }
  | { action: 'refund-account'; data: BankAccount };

export const purchaseApi = api.injectEndpoints({
  endpoints: build => ({
    purchase: build.query<Purchase, string>({
      query: buyerToken => `/api/purchases/${buyerToken}`,
      providesTags: ['Purchases'],
    }),
    actOnPurchase: build.mutation<
      Purchase,
      PurchaseAction & { buyerToken: string }
    >({
      query: ({ buyerToken, action, data }) => ({
        method: 'POST',
        url: `/api/purchases/${buyerToken}/${action}`,
        data,
        timeout,
      }),
      async onQueryStarted({ buyerToken }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) {
          void dispatch(
            purchaseApi.util.upsertQueryData(
              'purchase',
              buyerToken,
              reply.data,
            ),
          );
        }
      },
      invalidatesTags: (_purchase, error) => (error ? ['Purchases'] : ['Shop']),
    }),
    startPayment: build.mutation<
      PaymentStart,
      { buyerToken: string; method: PaymentMethod }
    >({
      query: ({ buyerToken, method }) => ({
        method: 'POST',
        url: `/api/purchases/${buyerToken}/pay`,
        data: { method },
        timeout,
      }),
      invalidatesTags: ['Purchases'],
    }),
    requestOrderCode: build.mutation<unknown, Contact>({
      query: data => ({
        method: 'POST',
        url: '/api/purchase-search/code',
        data,
        timeout,
      }),
    }),
    findPurchases: build.mutation<Page<PurchaseSummary>, CodeProof>({
      query: data => ({ method: 'POST', url: '/api/purchase-search', data }),
    }),
  }),
});

export const {
  useActOnPurchaseMutation,
  useFindPurchasesMutation,
  usePurchaseQuery,
  useRequestOrderCodeMutation,
  useStartPaymentMutation,
} = purchaseApi;

export const keptPurchases: KeptQuery<Purchase> = {
  name: 'purchases',
  version: 1,
  owner: 'phone',
  schema: purchaseSchema,
  most: 20,
};
