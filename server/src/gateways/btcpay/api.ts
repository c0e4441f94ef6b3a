import { z } from 'zod';
import { GatewayError } from '../gatewayError';
import {
  isRefusal,
  jsonIn,
  sendHttpCall,
  unusableReply,
  type HttpCall,
} from '../httpCall';

export interface BtcPaySettings {
  baseUrl: string;
  storeId: string;
  apiKey: string;
  webhookSecret: string;
  timeoutMs?: number;
}

/** A POST when there is a body, otherwise a GET. */
export type BtcPayApi = <Data>(
  path: string,
  schema: z.ZodType<Data>,
  body?: object,
) => Promise<Data>;

const refusalSchema = z.union([
  z.object({ code: z.string(), message: z.string() }),
  z
    .array(z.object({ path: z.string(), message: z.string() }))
    .transform(all => ({
      code: 'invalid',
      message: all.map(({ path, message }) => `${path}: ${message}`).join('; '),
    })),
]);

export function btcPayApi(settings: BtcPaySettings): BtcPayApi {
  return async (path, schema, body) => {
    const call: HttpCall = {
      name: 'A BTCPay call',
      method: body ? 'POST' : 'GET',
      url: `${settings.baseUrl}/api/v1${path}`,
      headers: {
        authorization: `token ${settings.apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      timeoutMs: settings.timeoutMs,
    };
    const reply = await sendHttpCall(call);
    const json = jsonIn(reply.bytes);

    const refusal = isRefusal(reply) && refusalSchema.safeParse(json).data;
    if (refusal) {
      const message = `${call.name} was refused: ${refusal.message}`;
      throw new GatewayError('refused', message, refusal.code);
    }
    const answer = schema.safeParse(json);
    if (reply.status >= 300 || !answer.success) {
      throw unusableReply(call, reply);
    }
    return answer.data;
  };
}
