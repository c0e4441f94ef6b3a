import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Services } from '../context/ServicesContext';
import { problemOf, type ApiError } from './apiError';

const baseQuery: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  ApiError
> = async (request, { extra, signal }) => {
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    const { data } = await (extra as Services).http.request({
      ...config,
      signal,
    });
    return { data };
  } catch (error) {
    return { error: problemOf(error) };
  }
};

/** Each service file injects its own endpoints. */
export const api = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  tagTypes: [
    'Account',
    'Alerts',
    'Channels',
    'Conversations',
    'Deletion',
    'Home',
    'Insights',
    'Messages',
    'Orders',
    'PayLinks',
    'Payouts',
    'Purchases',
    'Shop',
  ],
  endpoints: () => ({}),
});
