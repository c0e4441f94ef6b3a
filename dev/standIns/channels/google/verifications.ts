import { randomInt } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { NO_SHOP, postalAddress } from './bodies';
import {
  apiError,
  listReply,
  locationOf,
  type GoogleState,
  type Location,
  type Verification,
} from './state';

const LOCATION = '/verifications/v1/locations/:id(^\\d+)';
const EMAIL = { user: 'owner', domain: 'example.com' };
const PIN_TRIES = 5;

const optionsBody = z.strictObject({
  languageCode: z.string(),
  context: z.strictObject({ address: postalAddress }).optional(),
});
type Question = z.infer<typeof optionsBody>;

const verifyBody = optionsBody.extend({
  method: z.string(),
  phoneNumber: z.string().optional(),
  emailAddress: z.string().optional(),
  mailerContact: z.string().optional(),
});

function checkContext({ fields }: Location, { context }: Question): void {
  if ((fields.serviceArea?.businessType === NO_SHOP) !== Boolean(context)) {
    throw apiError(400, 'Context is for service-area businesses alone');
  }
}

function merchantStateOf({ standing, pin }: Location): object {
  return {
    verified: { hasVoiceOfMerchant: true, hasBusinessAuthority: true },
    suspended: {
      complyWithGuidelines: {
        recommendationReason: 'BUSINESS_LOCATION_SUSPENDED',
      },
    },
    duplicate: { resolveOwnershipConflict: {} },
    in_review: { waitForVoiceOfMerchant: {} },
    unverified: { verify: pin ? { hasPendingVerification: true } : {} },
  }[standing];
}

function optionOf(
  verificationMethod: string,
  { fields }: Location,
  { context }: Question,
): object {
  const phoneNumber = fields.phoneNumbers?.primaryPhone;
  const address = context?.address ?? fields.storefrontAddress;
  const data: Record<string, object> = {
    SMS: { phoneNumber },
    PHONE_CALL: { phoneNumber },
    EMAIL: { emailData: EMAIL },
    ADDRESS: { addressData: { business: fields.title, address } },
  };
  return { verificationMethod, ...data[verificationMethod] };
}

function isOfferedDestination(
  { fields }: Location,
  body: z.infer<typeof verifyBody>,
): boolean {
  switch (body.method) {
    case 'SMS':
    case 'PHONE_CALL':
      return body.phoneNumber === fields.phoneNumbers?.primaryPhone;
    case 'EMAIL':
      return body.emailAddress === `${EMAIL.user}@${EMAIL.domain}`;
    default:
      return (body.method === 'ADDRESS') === Boolean(body.mailerContact);
  }
}

export function addVerifications(
  app: FastifyInstance,
  state: GoogleState,
): void {
  function end(location: Location, attempt: Verification, ok: boolean): void {
    attempt.state = ok ? 'COMPLETED' : 'FAILED';
    location.standing = ok ? state.afterCode : 'unverified';
    location.pin = null;
  }

  app.get(`${LOCATION}/VoiceOfMerchantState`, request =>
    merchantStateOf(locationOf(state, request)),
  );

  app.get(`${LOCATION}/verifications`, request => {
    const { verifications } = locationOf(state, request);
    return listReply(request, 'verifications', verifications, 100);
  });

  app.post(`${LOCATION}::fetchVerificationOptions`, request => {
    const location = locationOf(state, request);
    const question = optionsBody.parse(request.body);
    checkContext(location, question);
    const options = state.methods.map(method =>
      optionOf(method, location, question),
    );
    return options.length > 0 ? { options } : {};
  });

  app.post(`${LOCATION}::verify`, request => {
    const location = locationOf(state, request);
    const body = verifyBody.parse(request.body);
    checkContext(location, body);
    if (
      !state.methods.includes(body.method) ||
      !isOfferedDestination(location, body)
    ) {
      throw apiError(400, 'That verification option is not eligible');
    }
    const verification: Verification = {
      name: `${location.name}/verifications/${location.verifications.length}`,
      method: body.method,
      state: 'PENDING',
      createTime: state.clock.now().toISOString(),
    };
    location.verifications.push(verification);
    location.pin = { code: String(randomInt(1e5, 1e6)), triesLeft: PIN_TRIES };
    if (body.method === 'AUTO') {
      end(location, verification, true);
    }
    return { verification };
  });

  app.post(`${LOCATION}/verifications/:at(^\\d+)::complete`, request => {
    const location = locationOf(state, request);
    const { pin } = z.strictObject({ pin: z.string() }).parse(request.body);
    const { at } = request.params as { at: string };
    const verification = location.verifications[Number(at)];
    if (verification?.state !== 'PENDING' || !location.pin) {
      throw apiError(400, 'The verification is not pending');
    }
    const isRight = pin === location.pin.code;
    if (!isRight && --location.pin.triesLeft > 0) {
      throw apiError(400, 'The PIN is not valid');
    }
    end(location, verification, isRight);
    return { verification };
  });
}
