import type { z } from 'zod';
import type { GatewayError } from './gatewayError';
import {
  answerIn,
  isRefusal,
  jsonIn,
  sendHttpCall,
  type HttpCall,
} from './httpCall';

interface JsonCall<Data> extends Pick<HttpCall, 'name' | 'url' | 'timeoutMs'> {
  authorization: string;
  /** A POST when there is one, otherwise a GET. */
  body?: object;
  answerSchema: z.ZodType<Data>;
  /** Reads the body with which the service says no. */
  refusalSchema: z.ZodType<GatewayError>;
}

export async function sendJsonCall<Data>({
  authorization,
  body,
  answerSchema,
  refusalSchema,
  ...target
}: JsonCall<Data>): Promise<Data> {
  const call: HttpCall = {
    ...target,
    method: body ? 'POST' : 'GET',
    headers: {
      authorization,
      accept: 'application/json',
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  };
  const reply = await sendHttpCall(call);
  const refusal =
    isRefusal(reply) && refusalSchema.safeParse(jsonIn(reply.bytes)).data;
  if (refusal) {
    throw refusal;
  }
  return answerIn(call, reply, answerSchema);
}
