import { z } from 'zod';
import { cartsRestored, cartsSchema } from '../../buyer/carts';
import {
  myOrderSchema,
  myOrdersRestored,
  selectMyOrders,
} from '../../buyer/myOrders';
import {
  profileRestored,
  profileSchema,
  selectProfile,
} from '../../buyer/profile';
import { sentCheckoutSchema, unansweredRestored } from '../../buyer/unanswered';
import { keptState } from '../keptState';
import type { Area } from '../types';

export const buyerArea: Area = {
  kept: [
    keptState({
      name: 'carts',
      version: 1,
      owner: 'phone',
      schema: cartsSchema,
      select: state => state.buyer.carts,
      restored: cartsRestored,
    }),
    keptState({
      name: 'myOrders',
      version: 1,
      owner: 'phone',
      schema: z.array(myOrderSchema),
      select: selectMyOrders,
      restored: myOrdersRestored,
    }),
    keptState({
      name: 'unansweredCheckouts',
      version: 1,
      owner: 'phone',
      schema: z.array(sentCheckoutSchema),
      select: state => state.buyer.unanswered,
      restored: unansweredRestored,
    }),
    keptState({
      name: 'buyerProfile',
      version: 1,
      owner: 'phone',
      schema: profileSchema,
      select: selectProfile,
      restored: profileRestored,
    }),
  ],
};
