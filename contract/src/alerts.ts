import { z } from 'zod';
import { idSchema, timeSchema } from './http';
import { orderRefSchema } from './orders';

const alertKindSchema = z.enum([
  'order_paid',
  'dispute',
  'order',
  'chat',
  'low_stock',
  'payout',
  'account',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  title: z.string(),
  body: z.string(),
  orderRef: z.string().nullable(),
  conversationId: idSchema.nullable(),
  itemId: idSchema.nullable(),
  seen: z.boolean(),
  createdAt: timeSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** With neither field, every alert is marked as seen. */
export const seenAlertsSchema = z.strictObject({
  orderRef: orderRefSchema.optional(),
  conversationId: idSchema.optional(),
});
export type SeenAlerts = z.infer<typeof seenAlertsSchema>;
