import type { Context } from '../context';
import { GatewayError } from '../gateways/gatewayError';
import { unavailable } from './refusal';

/** Logs an outside service's fault and puts it in words. Other errors pass through. */
export function asOutage(
  ctx: Context,
  err: unknown,
  message: string,
  field?: string,
): unknown {
  if (!(err instanceof GatewayError)) {
    return err;
  }
  ctx.log.warn({ err }, 'an outside call failed');
  return unavailable(message, field);
}
