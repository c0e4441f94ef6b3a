import { z } from 'zod';
import { idSchema } from './http';
import { koboSchema } from './money';
import { orderSchema } from './orders';
import { balancesSchema } from './payouts';

export const homeSchema = balancesSchema.extend({
  /** The Lagos day that the figures are for. */
  date: z.iso.date(),
  salesTodayKobo: koboSchema,
  ordersToday: z.int(),
  needsActionCount: z.int(),
  /** The most urgent few. */
  needsAction: z.array(
    orderSchema.pick({
      ref: true,
      status: true,
      fulfilment: true,
      buyerName: true,
      totalKobo: true,
      shipBy: true,
    }),
  ),
  lowStockCount: z.int(),
  /** The lowest few. An option that runs low is named with its item. */
  lowStock: z.array(
    z.object({ itemId: idSchema, name: z.string(), stock: z.int() }),
  ),
  unreadChats: z.int(),
  unseenAlerts: z.int(),
  hasItems: z.boolean(),
  hasVisitors: z.boolean(),
  hasSales: z.boolean(),
});
export type Home = z.infer<typeof homeSchema>;
