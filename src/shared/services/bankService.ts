import type { Bank, BankAccount, Page, ResolvedAccount } from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS as timeout } from '../../config';
import { api } from './api';

export const { useBanksQuery, useResolvedAccountQuery } = api.injectEndpoints({
  endpoints: build => ({
    banks: build.query<Bank[], { buyerToken?: string }>({
      query: ({ buyerToken }) => ({
        url: buyerToken ? `/api/purchases/${buyerToken}/banks` : '/api/banks',
        timeout,
      }),
      transformResponse: (page: Page<Bank>) => page.data,
    }),
    resolvedAccount: build.query<ResolvedAccount, BankAccount>({
      query: data => ({
        method: 'POST',
        url: '/api/banks/resolve',
        data,
        timeout,
      }),
    }),
  }),
});
