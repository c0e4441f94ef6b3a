import smpp from 'smpp';
import { GatewayError } from '../gatewayError';
import { MAX_SMS_LENGTH } from '../senders';

const gsm7 = smpp.encodings.ASCII;

/** Gateways garble other letters and cut longer texts, without saying so. */
export function requireOneSegment(text: string): void {
  if (!gsm7.match(text)) {
    throw new GatewayError('refused', 'An SMS holds a letter outside GSM-7');
  }
  const { length } = gsm7.encode(text);
  if (length > MAX_SMS_LENGTH) {
    throw new GatewayError(
      'refused',
      `An SMS is ${length} letters long, and ${MAX_SMS_LENGTH} fit`,
    );
  }
}
