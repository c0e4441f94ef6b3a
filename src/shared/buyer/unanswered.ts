import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { checkoutSchema, purchaseSummarySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { RootState } from '../redux/types';

/** A checkout that was sent, and may or may not have become an order. */
export const sentCheckoutSchema = z.object({
  idempotencyKey: z.string(),
  handle: z.string(),
  buyNow: z.literal(true).optional(),
  checkout: checkoutSchema,
  summary: purchaseSummarySchema.pick({
    storeName: true,
    fulfilment: true,
    totalKobo: true,
    createdAt: true,
  }),
});
export type SentCheckout = z.infer<typeof sentCheckoutSchema>;

export const unansweredSlice = createSlice({
  name: 'unanswered',
  initialState: [] as SentCheckout[],
  reducers: {
    unansweredRestored: (_all, { payload }: PayloadAction<SentCheckout[]>) =>
      payload,
    checkoutSent: (all, { payload }: PayloadAction<SentCheckout>) => [
      ...all,
      payload,
    ],
    checkoutAnswered: (all, { payload }: PayloadAction<SentCheckout>) =>
      all.filter(sent => sent.idempotencyKey !== payload.idempotencyKey),
  },
});

export const { checkoutAnswered, checkoutSent, unansweredRestored } =
  unansweredSlice.actions;

export function selectUnanswered(
  state: RootState,
  handle: string,
): SentCheckout | undefined {
  return state.buyer.unanswered.find(sent => sent.handle === handle);
}
