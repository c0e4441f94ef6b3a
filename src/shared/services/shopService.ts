import {
  shopItemSchema,
  shopSchema,
  type CartLine,
  type Page,
  type Quote,
  type Shop,
  type ShopItem,
} from '@rumfa/contract';
import type { KeptQuery } from '../redux/keptQueries';
import { api } from './api';
import { byCursor, pagesSchema, type Cursor, type Pages } from './paging';

/** "Buy now" has a cart of its own, which leaves the store's cart alone. */
export interface CartName {
  handle: string;
  buyNow?: true;
}

interface ItemName {
  handle: string;
  itemId: string;
}

export const shopApi = api.injectEndpoints({
  endpoints: build => ({
    shop: build.query<Shop, string>({
      query: handle => `/api/shops/${handle}`,
      providesTags: ['Shop'],
    }),
    shelves: build.infiniteQuery<
      Page<ShopItem>,
      { handle: string; q?: string },
      Cursor
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { handle, q }, pageParam: cursor }) => ({
        url: `/api/shops/${handle}/items`,
        params: { q, cursor },
      }),
      providesTags: ['Shop'],
    }),
    shopItem: build.query<ShopItem, ItemName>({
      query: ({ handle, itemId }) => `/api/shops/${handle}/items/${itemId}`,
      providesTags: ['Shop'],
    }),
    quote: build.query<Quote, CartName & { lines: CartLine[] }>({
      query: ({ handle, lines }) => ({
        method: 'POST',
        url: `/api/shops/${handle}/quote`,
        data: { lines },
      }),
      providesTags: ['Shop'],
      keepUnusedDataFor: 0,
    }),
    recordView: build.mutation<void, ItemName & { viewerKey: string }>({
      query: ({ handle, itemId, viewerKey }) => ({
        method: 'POST',
        url: `/api/shops/${handle}/items/${itemId}/views`,
        data: { viewerKey },
      }),
    }),
  }),
});

export const {
  useLazyShopQuery,
  useQuoteQuery,
  useRecordViewMutation,
  useShelvesInfiniteQuery,
  useShopItemQuery,
  useShopQuery,
} = shopApi;

export const keptShops: KeptQuery<Shop> = {
  name: 'shops',
  version: 1,
  owner: 'phone',
  schema: shopSchema,
  most: 20,
};

export const keptShelves: KeptQuery<Pages<ShopItem>> = {
  name: 'shelves',
  version: 1,
  owner: 'phone',
  schema: pagesSchema(shopItemSchema),
  most: 3,
};
