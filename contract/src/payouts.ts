import { z } from 'zod';
import { idSchema, pageSchema, timeSchema } from './http';
import { koboSchema } from './money';
import { moneyNoteSchema } from './orders';

const payoutSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  orderIds: z.array(idSchema),
  orderRefs: z.array(z.string()),
  amountKobo: koboSchema,
  status: z.enum(['queued', 'sent', 'failed']),
  providerRef: z.string(),
  /** Why it waits and until when, where it went, or why it failed. */
  note: z.string(),
  createdAt: timeSchema,
  sentAt: timeSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

/** The seller's share, after the fee. */
export const balancesSchema = z.object({
  availableKobo: koboSchema,
  heldKobo: koboSchema,
  /** Owed to the platform for refunds of money already paid out. */
  debtKobo: koboSchema,
});
export type Balances = z.infer<typeof balancesSchema>;

export const payoutsPageSchema = pageSchema(payoutSchema).extend({
  ...balancesSchema.shape,
  /** Each reason that money is waiting. */
  notes: z.array(moneyNoteSchema),
});
export type PayoutsPage = z.infer<typeof payoutsPageSchema>;
