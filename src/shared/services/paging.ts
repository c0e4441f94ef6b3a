import type { InfiniteData } from '@reduxjs/toolkit/query';
import { pageSchema, type Page } from '@rumfa/contract';
import { useMemo } from 'react';
import { z } from 'zod';

export type Cursor = string | null;
export type Pages<Row> = InfiniteData<Page<Row>, Cursor>;

/** The `infiniteQueryOptions` of every list that the server pages. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (last: Page<unknown>): Cursor => last.nextCursor,
};

export function pagesSchema<Row>(row: z.ZodType<Row>): z.ZodType<Pages<Row>> {
  return z.object({
    pages: z.array(pageSchema(row)),
    pageParams: z.array(z.string().nullable()),
  });
}

export function useRows<Row>(
  data: { pages: Page<Row>[] } | undefined,
): Row[] | undefined {
  return useMemo(() => data?.pages.flatMap(page => page.data), [data]);
}
