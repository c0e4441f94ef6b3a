import { z } from 'zod';
import { idSchema, timeSchema } from './http';

export const alertKindSchema = z.enum([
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
