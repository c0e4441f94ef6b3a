import { z } from 'zod';
import { idSchema } from './http';
import { koboSchema } from './money';
import {
  moneyNoteSchema,
  paymentMethodSchema,
  sharedOrderSchema,
} from './orders';
import { storefrontSchema } from './stores';

/** The unguessable part of an order, chat or pay link. */
export const linkTokenSchema = z.string().regex(/^[\w-]{16,64}$/);

const buyerActionSchema = z.enum([
  'pay',
  'drop',
  'confirm',
  'dispute',
  'giveRefundAccount',
]);

const buyerRefundSchema = moneyNoteSchema.extend({
  id: idSchema,
  amountKobo: koboSchema,
  status: z.enum([
    'pending',
    'needs_account',
    'claimable',
    'delayed',
    'refunded',
  ]),
  /** Where the buyer claims a crypto refund. */
  claimUrl: z.string().nullable(),
});
export type BuyerRefund = z.infer<typeof buyerRefundSchema>;

/** The buyer's view of an order. */
export const purchaseSchema = sharedOrderSchema.extend({
  url: z.string(),
  store: storefrontSchema.pick({
    name: true,
    handle: true,
    city: true,
    logoUrl: true,
    pickupAddress: true,
  }),
  actions: z.array(buyerActionSchema),
  paymentMethods: z.array(paymentMethodSchema),
  refunds: z.array(buyerRefundSchema),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const purchaseSummarySchema = sharedOrderSchema
  .pick({
    ref: true,
    status: true,
    refundUnderWay: true,
    fulfilment: true,
    totalKobo: true,
    createdAt: true,
  })
  .extend({ buyerToken: z.string(), storeName: z.string() });
export type PurchaseSummary = z.infer<typeof purchaseSummarySchema>;
