import type { z } from 'zod';
import type { GatewayError } from './gatewayError';
import {
  isRefusal,
  jsonIn,
  sendHttpCall,
  unusableReply,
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
  const json = jsonIn(reply.bytes);

  const refusal = isRefusal(reply) && refusalSchema.safeParse(json).data;
  if (refusal) {
    throw refusal;
  }
  const answer = answerSchema.safeParse(json);
  if (reply.status >= 300 || !answer.success) {
    throw unusableReply(call, reply);
  }
  return answer.data;
}
