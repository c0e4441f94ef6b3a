import { z } from 'zod';
import {
  cartLineSchema,
  MAX_CART_LINES,
  qtySchema,
  quoteSchema,
  shopSchema,
} from './checkout';
import { idSchema, timeSchema } from './http';
import { itemTypeSchema } from './items';
import { koboSchema, priceSchema } from './money';
import { orderLineSchema } from './orders';
import { lineSchema } from './text';

/** A catalogue item at an agreed price, or a custom line with its own name. */
const payLinkLineSchema = z
  .strictObject({
    itemId: idSchema.nullish(),
    optionId: idSchema.nullish(),
    name: lineSchema(80, 'Say what this is for').optional(),
    /** A custom line that is a service is booked and done, not delivered. */
    type: itemTypeSchema.optional(),
    unitKobo: priceSchema,
    qty: qtySchema,
    note: cartLineSchema.shape.note,
  })
  .refine(line => line.itemId || line.name, {
    error: 'Say what this is for',
    path: ['name'],
  });
export type PayLinkLine = z.infer<typeof payLinkLineSchema>;

export const newPayLinkSchema = z.strictObject({
  id: idSchema,
  lines: z
    .array(payLinkLineSchema)
    .min(1, 'Add at least one line')
    .max(MAX_CART_LINES, `Add at most ${MAX_CART_LINES} lines`),
  protected: z.boolean().default(true),
});
export type NewPayLink = z.output<typeof newPayLinkSchema>;

const payLinkStatusSchema = z.enum(['open', 'paid', 'withdrawn']);
export type PayLinkStatus = z.infer<typeof payLinkStatusSchema>;

export const payLinkSchema = z.object({
  id: idSchema,
  url: z.string(),
  status: payLinkStatusSchema,
  protected: z.boolean(),
  lines: z.array(orderLineSchema),
  totalKobo: koboSchema,
  /** The order that paid it. */
  orderRef: z.string().nullable(),
  createdAt: timeSchema,
});
export type PayLink = z.infer<typeof payLinkSchema>;

/** What a buyer sees on opening a pay link. */
export const payLinkOfferSchema = z.object({
  status: payLinkStatusSchema,
  shop: shopSchema,
  quote: quoteSchema,
});
export type PayLinkOffer = z.infer<typeof payLinkOfferSchema>;
