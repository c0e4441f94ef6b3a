import { z } from 'zod';
import { GatewayError } from '../gatewayError';
import { sendJsonCall } from '../jsonCall';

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

const refusalSchema = z
  .union([
    z.object({ code: z.string(), message: z.string() }),
    z
      .array(z.object({ path: z.string(), message: z.string() }))
      .transform(all => ({
        code: 'invalid',
        message: all
          .map(({ path, message }) => `${path}: ${message}`)
          .join('; '),
      })),
  ])
  .transform(
    ({ code, message }) =>
      new GatewayError('refused', `BTCPay refused: ${message}`, code),
  );

export function btcPayApi(settings: BtcPaySettings): BtcPayApi {
  return (path, answerSchema, body) =>
    sendJsonCall({
      name: 'A BTCPay call',
      url: `${settings.baseUrl}/api/v1${path}`,
      authorization: `token ${settings.apiKey}`,
      timeoutMs: settings.timeoutMs,
      body,
      answerSchema,
      refusalSchema,
    });
}
