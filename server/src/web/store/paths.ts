import { linkTokenSchema } from '@rumfa/contract';
import { z } from 'zod';

/** Options for a route whose address holds an order's or a pay link's token. */
export const byToken = {
  schema: { params: z.object({ token: linkTokenSchema }) },
};
