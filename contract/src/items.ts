import { z } from 'zod';
import {
  idSchema,
  pageQuerySchema,
  pageSchema,
  searchQuerySchema,
  timeSchema,
} from './http';
import { koboSchema, priceSchema } from './money';
import { areDistinct } from './namedList';
import { photoUrlSchema } from './photos';
import { lineSchema, paragraphSchema } from './text';

export const LOW_STOCK = 3;
const MAX_STOCK = 1_000_000;
export const MAX_STORE_ITEMS = 20_000;
export const MAX_ITEM_PHOTOS = 6;
export const MAX_ITEM_OPTIONS = 30;

export const itemTypeSchema = z.enum(
  ['product', 'service'],
  'Choose product or service',
);
export type ItemType = z.infer<typeof itemTypeSchema>;

export const STOCK_HINT = 'Enter how many you have, as a whole number';

export const stockSchema = z
  .int(STOCK_HINT)
  .min(0, 'Stock cannot be below 0')
  .max(MAX_STOCK, 'Stock can be at most 1,000,000');

export const itemOptionSchema = z.strictObject({
  id: idSchema,
  name: lineSchema(40, 'Name this option'),
  priceKobo: priceSchema,
  stock: stockSchema,
});
export type ItemOption = z.infer<typeof itemOptionSchema>;

/** An option sent without `stock` keeps its count. */
const optionChangeSchema = itemOptionSchema.extend({
  stock: stockSchema.optional(),
  stockSeen: stockSchema.optional(),
});
export type OptionChange = z.infer<typeof optionChangeSchema>;

function optionListSchema<Option extends z.ZodType<OptionChange>>(
  option: Option,
): z.ZodArray<Option> {
  return z
    .array(option)
    .max(MAX_ITEM_OPTIONS, `List at most ${MAX_ITEM_OPTIONS} options`)
    .refine(areDistinct, 'Two options have the same name');
}

const DAYS_HINT = 'Enter 1 to 90 days';

/** The rules of each field that a seller fills in, for forms and the server. */
export const itemFields = {
  name: lineSchema(80, 'Enter a name'),
  type: itemTypeSchema,
  priceKobo: priceSchema,
  stock: stockSchema.nullable(),
  description: paragraphSchema(1000),
  photos: z
    .array(photoUrlSchema)
    .max(MAX_ITEM_PHOTOS, `Add at most ${MAX_ITEM_PHOTOS} photos`),
  protectDefault: z.boolean(),
  active: z.boolean(),
  optionLabel: lineSchema(20, 'Say what buyers choose, like Size').nullable(),
  daysToMake: z.int(DAYS_HINT).min(1, DAYS_HINT).max(90, DAYS_HINT).nullable(),
};

/** What a new item has until the seller says otherwise. */
export const itemDefaults = {
  stock: null,
  description: '',
  protectDefault: true,
  active: true,
  optionLabel: null,
  daysToMake: null,
};

/** With options, the item's price is their lowest and its stock their sum. */
export const newItemSchema = z
  .strictObject({
    ...itemFields,
    id: idSchema,
    stock: itemFields.stock.default(itemDefaults.stock),
    description: itemFields.description.default(itemDefaults.description),
    photos: itemFields.photos.default([]),
    protectDefault: itemFields.protectDefault.default(
      itemDefaults.protectDefault,
    ),
    active: itemFields.active.default(itemDefaults.active),
    optionLabel: itemFields.optionLabel.default(itemDefaults.optionLabel),
    options: optionListSchema(itemOptionSchema).default([]),
    daysToMake: itemFields.daysToMake.default(itemDefaults.daysToMake),
  })
  .refine(
    item =>
      item.type === 'service' || item.stock !== null || item.options.length > 0,
    { error: STOCK_HINT, path: ['stock'] },
  );
export type NewItem = z.output<typeof newItemSchema>;

export const itemChangesSchema = z
  .strictObject({
    ...itemFields,
    /** The whole list: an option left out is removed. */
    options: optionListSchema(optionChangeSchema),
    stockSeen: z.int().min(0).nullable(),
    stockDelta: z.int().min(-MAX_STOCK).max(MAX_STOCK),
    /** The option that `stockDelta` counts. */
    optionId: idSchema,
    editId: idSchema,
  })
  .partial();
export type ItemChanges = z.infer<typeof itemChangesSchema>;

/** What buyers see of an item. */
export const shopItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: itemTypeSchema,
  priceKobo: koboSchema,
  stock: z.int().nullable(),
  description: z.string(),
  photos: z.array(z.string()),
  protectDefault: z.boolean(),
  optionLabel: z.string().nullable(),
  options: z.array(itemOptionSchema),
  daysToMake: z.int().nullable(),
});
export type ShopItem = z.infer<typeof shopItemSchema>;

const syncStateSchema = z.enum(['waiting', 'synced', 'failed', 'skipped']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const itemSchema = shopItemSchema.extend({
  storeId: idSchema,
  active: z.boolean(),
  metaSyncedAt: timeSchema.nullable(),
  /** Null while the store has no Meta link. */
  syncState: syncStateSchema.nullable(),
  /** Why the item failed to sync, or cannot. */
  syncNote: z.string().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Item = z.infer<typeof itemSchema>;

export const itemQuerySchema = searchQuerySchema.extend({
  /** True lists only items that keep a stock count; false, only services. */
  stocked: z.stringbool('Use true or false').optional(),
});
export type ItemQuery = z.output<typeof itemQuerySchema>;

/** `hidden` is the item when open orders kept it from being deleted. */
export const itemRemovalSchema = z.object({ hidden: itemSchema.nullable() });
export type ItemRemoval = z.infer<typeof itemRemovalSchema>;

export const catalogueChangesQuerySchema = pageQuerySchema.extend({
  since: z
    .string()
    .regex(/^\d{1,18}$/, 'Start again without since')
    .optional(),
});
export type CatalogueChangesQuery = z.output<
  typeof catalogueChangesQuerySchema
>;

/** Keep the first page's `mark` and send it as `since` to get what changed. */
export const catalogueChangesSchema = pageSchema(itemSchema).extend({
  deletedIds: z.array(idSchema),
  mark: z.string(),
});
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

const PERCENT_HINT = 'Enter a change between -90% and 500%';

export const repricingSchema = z.strictObject({
  editId: idSchema,
  itemIds: z.array(idSchema).min(1, 'Choose at least one item').max(10_000),
  percent: z.number(PERCENT_HINT).min(-90, PERCENT_HINT).max(500, PERCENT_HINT),
});
export type Repricing = z.infer<typeof repricingSchema>;

export const repricedSchema = z.object({ changed: z.int() });
export type Repriced = z.infer<typeof repricedSchema>;

type Stocked = Pick<ShopItem, 'stock' | 'options'>;

export function isLowOnStock({ stock, options }: Stocked): boolean {
  return options.length > 0
    ? options.some(option => option.stock <= LOW_STOCK)
    : stock !== null && stock <= LOW_STOCK;
}

export function nameWithOption(name: string, option: string | null): string {
  return option ? `${name} (${option})` : name;
}
