import { z } from 'zod';
import { viewerKeySchema } from './checkout';
import { idSchema } from './http';
import { koboSchema } from './money';

export const insightWindows = [7, 30, 90] as const;
export type InsightWindow = (typeof insightWindows)[number];

const WINDOW_HINT = 'Choose 7, 30 or 90 days';

export const insightsQuerySchema = z.object({
  days: z.coerce
    .number(WINDOW_HINT)
    .pipe(z.literal(insightWindows, WINDOW_HINT))
    .default(7),
});

export const itemViewSchema = z.strictObject({ viewerKey: viewerKeySchema });

const salesSchema = z.object({
  revenueKobo: koboSchema,
  orderCount: z.int(),
  averageOrderKobo: koboSchema,
});
export type Sales = z.infer<typeof salesSchema>;

export const insightsSchema = salesSchema.extend({
  /** The same figures for the equally long period just before. */
  previous: salesSchema,
  days: z.array(z.object({ date: z.iso.date(), revenueKobo: koboSchema })),
  topProducts: z.array(
    z.object({
      itemId: idSchema,
      name: z.string(),
      repeatBuyers: z.int(),
      unitsSold: z.int(),
    }),
  ),
});
export type Insights = z.infer<typeof insightsSchema>;
