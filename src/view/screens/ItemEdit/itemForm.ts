import {
  areDistinct,
  itemOptionSchema,
  newItemSchema,
  settleItem,
} from '@rumfa/contract';
import { z } from 'zod';
import type { ItemFields } from '../../../shared/catalogue';
import type { SchemaForm } from '../../elements';

interface Amounts {
  priceKobo: number | null;
  stock: number | null;
}

interface ItemValues
  extends Amounts,
    Omit<ItemFields, keyof Amounts | 'options'> {
  options: (Amounts & { id: string; name: string })[];
}

export type ItemForm = SchemaForm<ItemValues, ItemFields>;

/** Fields that are out of sight must not stand in the way of saving. */
function onlyWhatShows(values: ItemValues): unknown {
  if (values.type === 'service') {
    return settleItem(values as ItemFields);
  }
  return values.options.length > 0
    ? { ...values, priceKobo: 1, stock: 0 }
    : { ...values, optionLabel: null, stock: values.stock ?? Number.NaN };
}

const optionsSchema = z.array(itemOptionSchema).superRefine((options, ctx) => {
  const repeat = options.findIndex(
    (_, at) => !areDistinct(options.slice(0, at + 1)),
  );
  if (repeat >= 0) {
    ctx.addIssue({
      code: 'custom',
      path: [repeat, 'name'],
      message: 'Another option has this name',
    });
  }
});

const fieldsSchema: z.ZodType<ItemFields> = z
  .object({
    ...newItemSchema.shape,
    // Photos may still be on the phone when they are checked here.
    photos: z.array(z.string()),
    options: optionsSchema,
  })
  .omit({ id: true });

export const itemFormSchema = z
  .custom<ItemValues>()
  .transform(onlyWhatShows)
  .pipe(fieldsSchema)
  .transform(fields => settleItem(fields));
