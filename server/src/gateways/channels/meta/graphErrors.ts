import { z } from 'zod';
import { GatewayError } from '../../gatewayError';
import {
  jsonIn,
  unusableReply,
  type HttpCall,
  type HttpReply,
} from '../../httpCall';
import { channelCodes } from '../channelSync';

const DEAD_TOKEN = [102, 190];
const EXPIRED_SUBCODE = 463;
const THROTTLED = [4, 17, 32, 613, 80001, 80004, 80009, 80014];
const PASSING = [1, 2];
const NO_SUCH_OBJECT_SUBCODE = 33;

const errorReply = z.object({
  error: z.object({
    code: z.number(),
    error_subcode: z.number().optional(),
    fbtrace_id: z.string().optional(),
  }),
});

const usageHeader = z.record(
  z.string(),
  z.array(z.object({ estimated_time_to_regain_access: z.number().default(0) })),
);

function secondsToWait({ headers }: HttpReply): number {
  const header = Buffer.from(String(headers['x-business-use-case-usage']));
  const minutes = Object.values(
    usageHeader.safeParse(jsonIn(header)).data ?? {},
  )
    .flat()
    .map(use => use.estimated_time_to_regain_access);
  return Math.max(0, ...minutes) * 60;
}

function isMissingPermission(code: number): boolean {
  return code === 10 || (code >= 200 && code <= 299);
}

/** Leaves Meta's own message out, since it can quote the token. */
export function graphError(call: HttpCall, reply: HttpReply): GatewayError {
  const error = errorReply.safeParse(jsonIn(reply.bytes)).data?.error;
  if (!error) {
    return unusableReply(call, reply);
  }
  const { code, error_subcode: subcode = 0, fbtrace_id: trace } = error;
  const message = `${call.name} gave error ${code}/${subcode} (trace ${trace})`;
  if (THROTTLED.includes(code)) {
    const wait = secondsToWait(reply);
    return new GatewayError(
      'unavailable',
      message,
      channelCodes.throttled,
      wait,
    );
  }
  if (DEAD_TOKEN.includes(code) || isMissingPermission(code)) {
    const lapse = subcode === EXPIRED_SUBCODE ? 'expired' : 'revoked';
    return new GatewayError('refused', message, channelCodes[lapse]);
  }
  if (PASSING.includes(code) || reply.status >= 500) {
    return new GatewayError('unclear', message);
  }
  return subcode === NO_SUCH_OBJECT_SUBCODE
    ? new GatewayError('refused', message, channelCodes.gone)
    : new GatewayError('refused', message);
}
