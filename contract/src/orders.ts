import { z } from 'zod';
import { disputeSchema } from './disputes';
import { idSchema, searchQuerySchema, timeSchema } from './http';
import { koboSchema } from './money';
import { paragraphSchema } from './text';
import { toneNames } from './tokens';

export const orderStatusSchema = z.enum([
  'awaiting_payment',
  'paid',
  'shipped',
  'completed',
  'disputed',
  'refunded',
  'cancelled',
  'expired',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const escrowSchema = z.enum(['none', 'held', 'released', 'refunded']);
export type Escrow = z.infer<typeof escrowSchema>;

export const paymentMethodSchema = z.enum(
  ['card', 'transfer', 'crypto'],
  'Choose how to pay',
);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const fulfilmentSchema = z.enum(['delivery', 'pickup', 'service']);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const actorSchema = z.enum([
  'buyer',
  'seller',
  'reviewer',
  'processor',
  'timer',
]);
export type Actor = z.infer<typeof actorSchema>;

export const orderLineSchema = z.object({
  kind: z.enum(['product', 'service', 'custom', 'delivery']),
  itemId: idSchema.nullable(),
  optionId: idSchema.nullable(),
  /** The name as it was bought, with its option. */
  nameSnapshot: z.string(),
  photoUrl: z.string().nullable(),
  unitKobo: koboSchema,
  qty: z.int(),
  note: z.string().nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const timelineEntrySchema = z.object({
  /** The order's status once this had happened. */
  status: orderStatusSchema,
  actor: actorSchema,
  title: z.string(),
  note: z.string().nullable(),
  at: timeSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Where the money is and what happens next, worded for whoever reads it. */
export const moneyNoteSchema = z.object({
  tone: z.enum(toneNames),
  title: z.string(),
  detail: z.string(),
});
export type MoneyNote = z.infer<typeof moneyNoteSchema>;

/** What the seller and the buyer both see. */
export const sharedOrderSchema = z.object({
  ref: z.string(),
  status: orderStatusSchema,
  escrow: escrowSchema,
  protected: z.boolean(),
  flagged: z.boolean(),
  /** The status is `refunded`, but the buyer has not had it all back yet. */
  refundUnderWay: z.boolean().optional(),
  method: paymentMethodSchema,
  fulfilment: fulfilmentSchema,
  buyerName: z.string(),
  buyerPhone: z.string(),
  address: z.string().nullable(),
  totalKobo: koboSchema,
  trackingNote: z.string().nullable(),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  bookedFor: timeSchema.nullable(),
  paidAt: timeSchema.nullable(),
  shipBy: timeSchema.nullable(),
  shippedAt: timeSchema.nullable(),
  autoReleaseAt: timeSchema.nullable(),
  confirmedAt: timeSchema.nullable(),
  lines: z.array(orderLineSchema),
  timeline: z.array(timelineEntrySchema),
  /** Titles of the steps still to come if all goes well. */
  stepsAhead: z.array(z.string()),
  money: moneyNoteSchema,
  dispute: disputeSchema.nullable(),
});
export type SharedOrder = z.infer<typeof sharedOrderSchema>;

const sellerActionSchema = z.enum([
  'ship',
  'cancel',
  'protect',
  'refund',
  'answer',
]);
export type SellerAction = z.infer<typeof sellerActionSchema>;

export const orderSchema = sharedOrderSchema.extend({
  id: idSchema,
  storeId: idSchema,
  feeKobo: koboSchema,
  sellerShareKobo: koboSchema,
  actions: z.array(sellerActionSchema),
  /** Other open bookings close to this one's time. */
  clashes: z.array(z.object({ ref: z.string(), bookedFor: timeSchema })),
  updatedAt: timeSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderRefSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{4,24}$/);

export const orderQuerySchema = searchQuerySchema.extend({
  status: orderStatusSchema.optional(),
});
export type OrderQuery = z.output<typeof orderQuerySchema>;

export const shipmentSchema = z.strictObject({
  trackingNote: paragraphSchema(300).nullish(),
});
export type Shipment = z.infer<typeof shipmentSchema>;

export const sellerRefundSchema = z.strictObject({
  reason: paragraphSchema(300).optional(),
});
export type SellerRefund = z.infer<typeof sellerRefundSchema>;

export function totalOf(lines: Pick<OrderLine, 'unitKobo' | 'qty'>[]): number {
  return lines.reduce((sum, line) => sum + line.unitKobo * line.qty, 0);
}

/** True once an order has ended with nothing to earn or protect. */
export function fellThrough({ status }: Pick<SharedOrder, 'status'>): boolean {
  return ['refunded', 'cancelled', 'expired'].includes(status);
}
