import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { paymentMethodSchema, viewerKeySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { RootState } from '../redux/types';
import { newId } from '../utils/newId';

/** As typed, and so not yet checked. */
const typedDetailsSchema = z.object({
  buyerName: z.string(),
  buyerPhone: z.string(),
  buyerEmail: z.string().nullish(),
  address: z.string().nullish(),
  method: paymentMethodSchema,
});
type TypedDetails = z.infer<typeof typedDetailsSchema>;

export const profileSchema = z.object({
  viewerKey: viewerKeySchema,
  details: typedDetailsSchema,
  /** The latest first. */
  recentHandles: z.array(z.string()),
});
type Profile = z.infer<typeof profileSchema>;

const MOST_RECENT_SHOPS = 8;

export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): Profile => ({
    viewerKey: newId(),
    details: {
      buyerName: '',
      buyerPhone: '',
      buyerEmail: null,
      address: null,
      method: 'card',
    },
    recentHandles: [],
  }),
  reducers: {
    profileRestored: (_profile, { payload }: PayloadAction<Profile>) => payload,
    detailsTyped(
      { details },
      { payload }: PayloadAction<Partial<TypedDetails>>,
    ) {
      Object.assign(details, typedDetailsSchema.partial().parse(payload));
    },
    shopVisited(profile, { payload: handle }: PayloadAction<string>) {
      const handles = new Set([handle, ...profile.recentHandles]);
      profile.recentHandles = [...handles].slice(0, MOST_RECENT_SHOPS);
    },
  },
});

export const { detailsTyped, profileRestored, shopVisited } =
  profileSlice.actions;

export function selectProfile(state: RootState): Profile {
  return state.buyer.profile;
}

export function selectBuyerDetails(state: RootState): TypedDetails {
  return selectProfile(state).details;
}
