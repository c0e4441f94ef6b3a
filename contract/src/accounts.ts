import { z } from 'zod';
import { idSchema, timeSchema } from './http';
import { storeSchema } from './stores';

export const CODE_RESEND_SECONDS = 30;

const sellerSchema = z.object({
  id: idSchema,
  authId: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  createdAt: timeSchema,
});
export type Seller = z.infer<typeof sellerSchema>;

export const accountSchema = z.object({
  seller: sellerSchema,
  store: storeSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const deletionSchema = z.object({
  requestedAt: timeSchema.nullable(),
  /** In plain words, each thing that must end before the account is erased. */
  waitingFor: z.array(z.string()),
});
export type Deletion = z.infer<typeof deletionSchema>;
