import { newItemSchema, settleItem } from '@rumfa/contract';
import { z } from 'zod';
import {
  addItem,
  changeItem,
  type ItemFields,
  type Refusal,
  type SellerItem,
} from '../../../src/shared/catalogue';

const fieldsSchema = z.object(newItemSchema.shape).omit({ id: true });

const fieldsOf = (item: object) => settleItem(fieldsSchema.parse(item));

const wrapper = {
  name: 'Wrapper',
  type: 'product',
  priceKobo: 5000_00,
  stock: 4,
};

/** What saving the form does. */
export function add(typed: Partial<ItemFields> = {}, fixed?: Refusal) {
  return addItem(fieldsOf({ ...wrapper, ...typed }), fixed);
}

export function change(
  seen: SellerItem,
  typed: Partial<ItemFields>,
  fixed?: Refusal,
) {
  return changeItem(seen, fieldsOf({ ...seen, ...typed }), fixed);
}
