import type { GoogleDetails, VerificationMethod } from '@rumfa/contract';
import { z } from 'zod';
import type { GoogleApi } from './googleApi';
import type { GoogleAccount, GoogleListing, Standing } from './googleGateway';
import {
  LANGUAGE,
  addressText,
  postalAddressOf,
  postalAddressSchema,
} from './locations';

const METHODS: Record<VerificationMethod['kind'], string> = {
  instant: 'AUTO',
  sms: 'SMS',
  call: 'PHONE_CALL',
  email: 'EMAIL',
  post: 'ADDRESS',
};
const KINDS = Object.keys(METHODS) as VerificationMethod['kind'][];

const present = z.object({}).optional();
const merchantState = z.object({
  hasVoiceOfMerchant: z.boolean().optional(),
  complyWithGuidelines: present,
  resolveOwnershipConflict: present,
  waitForVoiceOfMerchant: present,
});

const verification = z.object({
  name: z.string(),
  state: z.string(),
  createTime: z.string().transform(Date.parse).default(0),
});

const option = z.object({
  verificationMethod: z.string().optional(),
  phoneNumber: z.string().optional(),
  emailData: z
    .object({ user: z.string().optional(), domain: z.string() })
    .optional(),
  addressData: z.object({ address: postalAddressSchema.optional() }).optional(),
});

function standingAfter(attempt?: z.infer<typeof verification>): Standing {
  switch (attempt?.state) {
    case 'PENDING':
      return { state: 'enter_code', verificationId: attempt.name };
    case 'FAILED':
      return { state: 'verification_failed' };
    default:
      return { state: 'unverified' };
  }
}

function methodsOf(offered: z.infer<typeof option>): VerificationMethod[] {
  const { verificationMethod, phoneNumber, emailData, addressData } = offered;
  const kind = KINDS.find(known => METHODS[known] === verificationMethod);
  // An address with no user name is at the website's domain, which is ours.
  if (!kind || (emailData && !emailData.user)) {
    return [];
  }
  const email = emailData && `${emailData.user}@${emailData.domain}`;
  return [
    { kind, to: phoneNumber ?? email ?? addressText(addressData?.address) },
  ];
}

/** Google needs the address of a listing that hides it, and refuses any other's. */
function questionFor(listing: GoogleListing, details: GoogleDetails): object {
  return {
    languageCode: LANGUAGE,
    ...(listing.hidesAddress && {
      context: { address: postalAddressOf(details) },
    }),
  };
}

function destinationOf(
  { kind, to }: VerificationMethod,
  listing: GoogleListing,
): object {
  return {
    instant: {},
    sms: { phoneNumber: to },
    call: { phoneNumber: to },
    email: { emailAddress: to },
    post: { mailerContact: listing.title },
  }[kind];
}

type VerificationCalls = Pick<
  GoogleAccount,
  | 'standing'
  | 'verificationMethods'
  | 'startVerification'
  | 'completeVerification'
>;

export function googleVerification(api: GoogleApi): VerificationCalls {
  const service = 'verifications';

  async function advance(path: string, json: object): Promise<Standing> {
    const reply = await api.call({
      service,
      method: 'POST',
      path,
      json,
      reply: z.object({ verification }),
    });
    // A completed verification may still be followed by a review.
    return reply.verification.state === 'COMPLETED'
      ? { state: 'in_review' }
      : standingAfter(reply.verification);
  }

  return {
    async standing(listingId) {
      const merchant = await api.call({
        service,
        method: 'GET',
        path: `${listingId}/VoiceOfMerchantState`,
        reply: merchantState,
      });
      if (merchant.hasVoiceOfMerchant) {
        return { state: 'verified' };
      }
      if (merchant.complyWithGuidelines) {
        return { state: 'suspended' };
      }
      if (merchant.resolveOwnershipConflict) {
        return { state: 'duplicate' };
      }
      if (merchant.waitForVoiceOfMerchant) {
        return { state: 'in_review' };
      }
      const attempts = await api.list({
        service,
        path: `${listingId}/verifications`,
        query: { pageSize: '100' },
        row: verification,
      });
      const [newest] = attempts.sort((a, b) => b.createTime - a.createTime);
      return standingAfter(newest);
    },

    async verificationMethods(listing, details) {
      const { options } = await api.call({
        service,
        method: 'POST',
        path: `${listing.id}:fetchVerificationOptions`,
        json: questionFor(listing, details),
        reply: z.object({ options: z.array(option).default([]) }),
      });
      return options.flatMap(methodsOf);
    },

    startVerification: (listing, details, method) =>
      advance(`${listing.id}:verify`, {
        method: METHODS[method.kind],
        ...questionFor(listing, details),
        ...destinationOf(method, listing),
      }),

    completeVerification: (verificationId, pin) =>
      advance(`${verificationId}:complete`, { pin }),
  };
}
