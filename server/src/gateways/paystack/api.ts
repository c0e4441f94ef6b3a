import { z } from 'zod';
import { GatewayError } from '../gatewayError';
import { sendJsonCall } from '../jsonCall';
import type { PaymentMode } from '../paymentProcessor';

export interface PaystackSettings {
  baseUrl: string;
  secretKey: string;
  /** Once set, only webhooks with the timestamped signature are accepted. */
  signingSecret?: string;
  timeoutMs?: number;
}

export function modeOf(secretKey: string): PaymentMode {
  return secretKey.startsWith('sk_live_') ? 'live' : 'test';
}

interface Answer<Data> {
  data: Data;
  meta?: { next?: string | null } | null;
}

/** A POST when there is a body, otherwise a GET. */
export type PaystackApi = <Data>(
  path: string,
  answerSchema: z.ZodType<Answer<Data>>,
  body?: object,
) => Promise<Answer<Data>>;

// Some refusals come with only a message, so the wording is matched too.
const KNOWN_REFUSALS: [code: string, sign: RegExp][] = [
  ['invalid_key', /invalid[ _]key/i],
  ['low_balance', /insufficient[ _]balance|balance is not enough/i],
  ['duplicate_reference', /duplicate.*reference|reference already exists/i],
  ['not_found', /(transaction|transfer)( reference)?[ _]not[ _]found/i],
  ['no_such_account', /invalid_account_number|could not resolve account/i],
];

const refusalSchema = z
  .object({
    status: z.literal(false),
    message: z.string(),
    code: z.string().nullish(),
  })
  .transform(({ code, message }) => {
    const said = `${code} ${message}`;
    const known = KNOWN_REFUSALS.find(([, sign]) => sign.test(said))?.[0];
    return new GatewayError(
      known === 'invalid_key' ? 'unavailable' : 'refused',
      `Paystack refused: ${message.replace(/\d{10,}/g, '…')}`,
      known ?? code ?? undefined,
    );
  });

/** Paystack's envelope around the data of one kind of reply. */
export function answerOf<Data>(data: z.ZodType<Data>): z.ZodType<Answer<Data>> {
  return z.object({
    status: z.literal(true),
    data,
    meta: z.object({ next: z.string().nullish() }).nullish(),
  });
}

export function paystackApi(settings: PaystackSettings): PaystackApi {
  return (path, answerSchema, body) =>
    sendJsonCall({
      name: `Paystack ${path.split(/[/?]/)[1]} call`,
      url: settings.baseUrl + path,
      authorization: `Bearer ${settings.secretKey}`,
      timeoutMs: settings.timeoutMs,
      body,
      answerSchema,
      refusalSchema,
    });
}
