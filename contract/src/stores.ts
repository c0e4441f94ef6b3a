import { z } from 'zod';
import { bankAccountSchema } from './banks';
import { codeSchema } from './contact';
import { idSchema, timeSchema } from './http';
import { deliveryFeeSchema } from './money';
import { areDistinct } from './namedList';
import { openingHoursSchema } from './openingHours';
import { photoUrlSchema } from './photos';
import { lineSchema } from './text';

const categorySchema = z.enum(
  ['fashion', 'food', 'beauty', 'consulting', 'trading', 'other'],
  'Choose a category',
);
export type Category = z.infer<typeof categorySchema>;

export const categoryLabels: Record<Category, string> = {
  fashion: 'Fashion',
  food: 'Food',
  beauty: 'Beauty',
  consulting: 'Consulting',
  trading: 'Trading',
  other: 'Other',
};

const HANDLE_HINT = 'Use 3 to 30 letters, numbers and hyphens';
export const HANDLE_TAKEN = 'That handle is taken. Try another';

export const handleSchema = z
  .string(HANDLE_HINT)
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{3,30}$/, HANDLE_HINT);

export const handleAvailabilitySchema = z.object({ available: z.boolean() });

export const MAX_DELIVERY_AREAS = 50;

export const deliveryAreaSchema = z.strictObject({
  id: idSchema,
  name: lineSchema(60, 'Name the area'),
  feeKobo: deliveryFeeSchema,
});
export type DeliveryArea = z.infer<typeof deliveryAreaSchema>;

export const newStoreSchema = bankAccountSchema.extend({
  name: lineSchema(60, 'Enter your store name'),
  handle: handleSchema,
  category: categorySchema,
  city: lineSchema(60, 'Enter your city'),
  logoUrl: photoUrlSchema.nullish(),
});
export type NewStore = z.infer<typeof newStoreSchema>;

export const storeChangesSchema = newStoreSchema
  .extend({
    assistantEnabled: z.boolean(),
    paused: z.boolean(),
    openingHours: openingHoursSchema.nullable(),
    deliveryAreas: z
      .array(deliveryAreaSchema)
      .max(MAX_DELIVERY_AREAS, `List at most ${MAX_DELIVERY_AREAS} areas`)
      .refine(areDistinct, 'Two areas have the same name'),
    pickupAddress: lineSchema(200, 'Say where buyers collect').nullable(),
    /** A fresh code, needed only to change the payout account. */
    code: codeSchema,
  })
  .partial();
export type StoreChanges = z.infer<typeof storeChangesSchema>;

export const googleProfileStatusSchema = z.enum([
  'none',
  'pending',
  'verified',
  'failed',
]);
export type GoogleProfileStatus = z.infer<typeof googleProfileStatusSchema>;

/** What anyone may know about a store. */
export const storefrontSchema = z.object({
  id: idSchema,
  name: z.string(),
  handle: z.string(),
  url: z.string(),
  category: categorySchema,
  city: z.string(),
  logoUrl: z.string().nullable(),
  assistantEnabled: z.boolean(),
  openingHours: openingHoursSchema.nullable(),
  deliveryAreas: z.array(deliveryAreaSchema),
  pickupAddress: z.string().nullable(),
  completedOrders: z.int(),
  createdAt: timeSchema,
  /** Why it takes no orders now and when it opens, or null while open. */
  closedNotice: z.string().nullable(),
  /** The default is for a copy that a phone kept without it. */
  suspended: z.boolean().default(false),
});
export type Storefront = z.infer<typeof storefrontSchema>;

export const storeSchema = storefrontSchema.extend({
  sellerId: idSchema,
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  payoutRecipientCode: z.string().nullable(),
  payoutsPausedUntil: timeSchema.nullable(),
  /** The platform's fee on each new order. 400 is 4%. */
  feeBasisPoints: z.int(),
  metaLinked: z.boolean(),
  googleProfileStatus: googleProfileStatusSchema,
  paused: z.boolean(),
  deletionRequestedAt: timeSchema.nullable(),
});
export type Store = z.infer<typeof storeSchema>;
