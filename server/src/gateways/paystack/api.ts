import { z } from 'zod';
import { GatewayError } from '../gatewayError';
import {
  isRefusal,
  jsonIn,
  sendHttpCall,
  unusableReply,
  type HttpCall,
} from '../httpCall';

export interface PaystackSettings {
  baseUrl: string;
  secretKey: string;
  /** Once set, only webhooks with the timestamped signature are accepted. */
  signingSecret?: string;
  timeoutMs?: number;
}

interface Answer<Data> {
  data: Data;
  meta?: { next?: string | null } | null;
}

/** A POST when there is a body, otherwise a GET. */
export type PaystackApi = <Data>(
  path: string,
  dataSchema: z.ZodType<Data>,
  body?: object,
) => Promise<Answer<Data>>;

const answerSchema = z.object({
  status: z.literal(true),
  data: z.unknown(),
  meta: z.object({ next: z.string().nullish() }).nullish(),
});

const refusalSchema = z.object({
  status: z.literal(false),
  message: z.string(),
  code: z.string().nullish(),
});

// Some refusals come with only a message, so the wording is matched too.
const KNOWN_REFUSALS: [code: string, sign: RegExp][] = [
  ['invalid_key', /invalid[ _]key/i],
  ['low_balance', /insufficient[ _]balance|balance is not enough/i],
  ['duplicate_reference', /duplicate.*reference|reference already exists/i],
  ['already_refunded', /transaction_reversed|fully reversed|exceed original/i],
  ['not_found', /(transaction|transfer)( reference)?[ _]not[ _]found/i],
  ['no_such_account', /invalid_account_number|could not resolve account/i],
];

function errorFor(
  call: HttpCall,
  { code, message }: z.infer<typeof refusalSchema>,
): GatewayError {
  const said = `${code} ${message}`;
  const known = KNOWN_REFUSALS.find(([, sign]) => sign.test(said))?.[0];
  return new GatewayError(
    known === 'invalid_key' ? 'unavailable' : 'refused',
    `${call.name} was refused: ${message.replace(/\d{10,}/g, '…')}`,
    known ?? code ?? undefined,
  );
}

export function paystackApi(settings: PaystackSettings): PaystackApi {
  return async (path, dataSchema, body) => {
    const call: HttpCall = {
      name: `Paystack ${path.split(/[/?]/)[1]} call`,
      method: body ? 'POST' : 'GET',
      url: settings.baseUrl + path,
      headers: {
        authorization: `Bearer ${settings.secretKey}`,
        accept: 'application/json',
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      timeoutMs: settings.timeoutMs,
    };
    const reply = await sendHttpCall(call);
    const json = jsonIn(reply.bytes);

    const refusal = isRefusal(reply) && refusalSchema.safeParse(json).data;
    if (refusal) {
      throw errorFor(call, refusal);
    }
    const answer = answerSchema.safeParse(json).data;
    const data = dataSchema.safeParse(answer?.data);
    if (reply.status >= 300 || !data.success) {
      throw unusableReply(call, reply);
    }
    return { data: data.data, meta: answer?.meta };
  };
}
