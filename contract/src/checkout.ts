import { z } from 'zod';
import { emailSchema, phoneSchema } from './contact';
import { idSchema } from './http';
import { MINUTE_MS, parseLagosTime } from './lagosTime';
import { koboSchema } from './money';
import {
  fulfilmentSchema,
  orderLineSchema,
  paymentMethodSchema,
} from './orders';
import { storefrontSchema } from './stores';
import { lineSchema, paragraphSchema } from './text';

export const MAX_CART_LINES = 50;
export const MAX_LINE_QTY = 10_000;

export const shopSchema = storefrontSchema.extend({
  paymentMethods: z.array(paymentMethodSchema),
  /** True where no SMS can be sent, so the order link must go by e-mail. */
  emailRequired: z.boolean(),
});
export type Shop = z.infer<typeof shopSchema>;

const QTY_HINT = 'Choose a quantity from 1 to 10,000';
export const qtySchema = z
  .int(QTY_HINT)
  .min(1, QTY_HINT)
  .max(MAX_LINE_QTY, QTY_HINT);

export const cartLineSchema = z.strictObject({
  itemId: idSchema,
  optionId: idSchema.nullish(),
  qty: qtySchema,
  note: paragraphSchema(300).nullish(),
  /** The price the buyer was shown, so that a change can be named. */
  unitKoboSeen: koboSchema.optional(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const DELIVERY_HINT = 'Choose how to get your order';

/** A delivery area's id, or `pickup`. */
export const deliveryChoiceSchema = z.union(
  [idSchema, z.literal('pickup')],
  DELIVERY_HINT,
);

export const cartSchema = z.strictObject({
  lines: z
    .array(cartLineSchema, 'Your cart is empty')
    .min(1, 'Your cart is empty')
    .max(MAX_CART_LINES, `Order at most ${MAX_CART_LINES} different items`),
  delivery: deliveryChoiceSchema.nullish(),
});
export type Cart = z.infer<typeof cartSchema>;

export const quoteSchema = z.object({
  /** What can still be bought at today's prices, the delivery fee included. */
  lines: z.array(
    orderLineSchema.extend({
      /** What blocks this line, such as "Only 2 left". */
      problem: z.string().nullable(),
    }),
  ),
  totalKobo: koboSchema,
  protected: z.boolean(),
  fulfilment: fulfilmentSchema,
  /** Days from payment within which the seller must send it. */
  daysToShip: z.int(),
  /** Each item removed or repriced since the buyer chose it, in words. */
  changes: z.array(z.string()),
});
export type Quote = z.infer<typeof quoteSchema>;

const BOOKING_HINT = 'Choose a date and time';

/** An anonymous id that a browser or phone makes up, for counting views. */
export const viewerKeySchema = z.string().regex(/^[\w-]{16,64}$/);

export const buyerDetailsSchema = z.strictObject({
  buyerName: lineSchema(80, 'Enter your name'),
  buyerPhone: phoneSchema,
  buyerEmail: emailSchema.nullish(),
  address: paragraphSchema(500).nullish(),
  method: paymentMethodSchema,
  delivery: deliveryChoiceSchema.nullish(),
  bookedFor: z
    .string(BOOKING_HINT)
    .max(40, BOOKING_HINT)
    .transform(typed => parseLagosTime(typed)?.toISOString())
    .pipe(z.iso.datetime(BOOKING_HINT))
    .nullish(),
  /** The total the buyer was shown. Any other total is refused. */
  totalSeenKobo: koboSchema.optional(),
  viewerKey: viewerKeySchema.optional(),
});
export type BuyerDetails = z.output<typeof buyerDetailsSchema>;

export const checkoutSchema = buyerDetailsSchema.extend(cartSchema.shape);
export type Checkout = z.output<typeof checkoutSchema>;

export const paymentRequestSchema = z.strictObject({
  method: paymentMethodSchema,
});

/** `checkoutUrl` is null when the processor could not be reached. */
export const paymentStartSchema = z.object({
  checkoutUrl: z.string().nullable(),
});
export type PaymentStart = z.infer<typeof paymentStartSchema>;

/** After this, paying starts a new attempt, which claims the stock afresh. */
export const FIRST_ATTEMPT_MS = 10 * MINUTE_MS;

export const placedOrderSchema = paymentStartSchema.extend({
  ref: z.string(),
  buyerToken: z.string(),
});
export type PlacedOrder = z.infer<typeof placedOrderSchema>;
