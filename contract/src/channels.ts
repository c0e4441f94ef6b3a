import { z } from 'zod';
import { phoneSchema } from './contact';
import { idSchema, timeSchema } from './http';
import { googleProfileStatusSchema, type GoogleProfileStatus } from './stores';
import { lineSchema, paragraphSchema } from './text';

export const SYNC_FAILED = 'Sync failed – retry';

export const channelSchema = z.enum(['meta', 'google']);
export type Channel = z.infer<typeof channelSchema>;

export const channelNames: Record<Channel, string> = {
  meta: 'Meta',
  google: 'Google',
};

const linkStateSchema = z.enum([
  'not_configured',
  'unlinked',
  'refused',
  'expired',
  'revoked',
  'linked',
]);
export type LinkState = z.infer<typeof linkStateSchema>;

export const consentSchema = z.object({ consentUrl: z.string() });
export type Consent = z.infer<typeof consentSchema>;

export const consentTicketSchema = z.strictObject({
  ticket: z.string().max(100),
});

export const syncRetrySchema = z.strictObject({ itemId: idSchema.optional() });

const premisesSchema = z.enum(
  ['shop', 'visits'],
  'Say how you meet your customers',
);

export const googleDetailsSchema = z.strictObject({
  /** Google shows a shop's address, and hides that of a seller who visits. */
  premises: premisesSchema,
  street: lineSchema(80, 'Enter the number and street'),
  city: lineSchema(60, 'Enter your city'),
  state: lineSchema(40, 'Choose your state'),
  postalCode: z
    .string()
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^(\d{6})?$/, 'Enter the 6-digit postcode, or leave it empty')
    .default(''),
  phone: phoneSchema,
  description: paragraphSchema(750).min(1, 'Say what your business does'),
});
export type GoogleDetails = z.output<typeof googleDetailsSchema>;

export const verificationMethodSchema = z.strictObject({
  kind: z.enum(['sms', 'call', 'email', 'post', 'instant']),
  /** The number or address that Google sends its code to. */
  to: z.string().max(500),
});
export type VerificationMethod = z.infer<typeof verificationMethodSchema>;

const GOOGLE_CODE_HINT = 'Enter the code from Google';

export const googleCodeSchema = z.strictObject({
  code: z
    .string(GOOGLE_CODE_HINT)
    .overwrite(typed => typed.replace(/^\s*G-|[\s-]/gi, ''))
    .regex(/^\w{4,12}$/, GOOGLE_CODE_HINT),
});
export type GoogleCode = z.infer<typeof googleCodeSchema>;

/** A listing already on Google that may be this store. */
const listingMatchSchema = z.object({
  id: z.string(),
  title: z.string(),
  address: z.string(),
  /** Where to ask for access, when somebody else manages it. */
  accessUrl: z.string().nullable(),
});
export type ListingMatch = z.infer<typeof listingMatchSchema>;

/** Null says that none of the matches is this store. */
export const listingChoiceSchema = z.strictObject({
  listingId: z.string().max(200).nullable(),
});

/** Each step of a Google profile, and the status that it counts as. */
export const googleSteps = {
  give_details: 'none',
  creating: 'pending',
  choose_listing: 'pending',
  unverified: 'pending',
  enter_code: 'pending',
  in_review: 'pending',
  verified: 'verified',
  fix_details: 'failed',
  claimed: 'failed',
  removed: 'failed',
  verification_failed: 'failed',
  duplicate: 'failed',
  suspended: 'failed',
} as const satisfies Record<string, GoogleProfileStatus>;
export type GoogleStep = keyof typeof googleSteps;

const linkedChannelSchema = z.object({
  link: linkStateSchema,
  /** True while Rumfa is talking to the channel, or is about to. */
  working: z.boolean(),
  /** Why the store's last sync failed, or null. */
  failure: z.string().nullable(),
});

const metaChannelSchema = linkedChannelSchema.extend({
  expiresAt: timeSchema.nullable(),
  needsBusiness: z.boolean(),
  /** Null until the catalogue has been found or made. */
  catalogName: z.string().nullable(),
  items: z.object({
    waiting: z.int(),
    synced: z.int(),
    failed: z.int(),
    skipped: z.int(),
  }),
});
export type MetaChannel = z.infer<typeof metaChannelSchema>;

const googleChannelSchema = linkedChannelSchema.extend({
  status: googleProfileStatusSchema,
  step: z.enum(Object.keys(googleSteps) as GoogleStep[]),
  details: z
    .object({ ...googleDetailsSchema.shape, phone: z.string() })
    .nullable(),
  /** What Google found wrong with the details. */
  problem: z.string().nullable(),
  matches: z.array(listingMatchSchema),
  methods: z.array(verificationMethodSchema),
  codeSentBy: verificationMethodSchema.nullable(),
  mapsUrl: z.string().nullable(),
  /** How many services are on the profile; null if it takes none. */
  services: z.int().nullable(),
});
export type GoogleChannel = z.infer<typeof googleChannelSchema>;

export const channelsSchema = z.object({
  meta: metaChannelSchema,
  google: googleChannelSchema,
  feed: z.object({
    url: z.string(),
    products: z.int(),
    withoutPhoto: z.int(),
  }),
});
export type Channels = z.infer<typeof channelsSchema>;
