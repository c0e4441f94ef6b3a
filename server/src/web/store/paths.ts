import { linkTokenSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { ByField } from '../forms';

/** Options for a route whose address holds an order's or a pay link's token. */
export const byToken = {
  schema: { params: z.object({ token: linkTokenSchema }) },
};

export function withQuery(path: string, query: ByField): string {
  const given = Object.entries(query).filter((pair): pair is [string, string] =>
    Boolean(pair[1]),
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}
