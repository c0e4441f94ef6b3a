import { z } from 'zod';
import { GatewayError } from '../../gatewayError';
import {
  jsonIn,
  unusableReply,
  type HttpCall,
  type HttpReply,
} from '../../httpCall';
import { channelCodes } from '../channelSync';

const PROBLEMS: Record<string, string> = {
  INVALID_ADDRESS: 'Google does not recognise that address',
  MISSING_ADDRESS_COMPONENTS:
    'Google needs a fuller address, with its postcode',
  PIN_DROP_REQUIRED: 'Google cannot find that address on its map',
  INVALID_PHONE_NUMBER: 'Google does not accept that phone number',
  INVALID_CATEGORY: 'Google has no matching category for your store',
};

const errorReply = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ reason: z.string().default('') })).default([]),
  }),
});

export function googleError(call: HttpCall, reply: HttpReply): GatewayError {
  const error = errorReply.safeParse(jsonIn(reply.bytes)).data?.error;
  if (!error) {
    return unusableReply(call, reply);
  }
  const reasons = error.details.map(detail => detail.reason);
  const message = `${call.name} gave ${[error.status, ...reasons].join(' ')}`;
  switch (reply.status) {
    case 400:
      return new GatewayError(
        'refused',
        reasons.map(reason => PROBLEMS[reason]).find(Boolean) ??
          'Google did not accept these details',
        channelCodes.rejected,
      );
    case 403:
      return new GatewayError('refused', message);
    case 404:
      return new GatewayError('refused', message, channelCodes.gone);
    case 429: {
      const wait = Number(reply.headers['retry-after']) || undefined;
      return new GatewayError(
        'unavailable',
        message,
        channelCodes.throttled,
        wait,
      );
    }
    default:
      return unusableReply(call, reply);
  }
}
