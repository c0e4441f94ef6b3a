import type { IncomingHttpHeaders } from 'node:http';
import { Agent, request } from 'undici';
import type { z } from 'zod';
import { GatewayError, type GatewayFault } from './gatewayError';

export interface HttpCall {
  /** Names the call in errors, whose text must not hold its address. */
  name: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | Buffer;
  timeoutMs?: number;
}

export interface HttpReply {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

const TIMEOUT_MS = 15_000;

const connections = new Agent({
  keepAliveTimeout: 30_000,
  connectTimeout: 8_000,
});

/** A call that only reads changed nothing, however it ended. */
function doubtAbout(call: HttpCall): GatewayFault {
  return call.method === 'GET' ? 'unavailable' : 'unclear';
}

export function neverConnected({
  code,
  syscall,
}: NodeJS.ErrnoException): boolean {
  return (
    syscall === 'connect' ||
    syscall === 'getaddrinfo' ||
    code === 'ECONNREFUSED' ||
    code === 'UND_ERR_CONNECT_TIMEOUT'
  );
}

/** Gives any reply, and throws a GatewayError when none comes. */
export async function sendHttpCall(call: HttpCall): Promise<HttpReply> {
  // `AbortSignal.timeout` would keep each finished call in memory until its time.
  const patience = new AbortController();
  const timer = setTimeout(
    () => patience.abort(new Error('it timed out')),
    call.timeoutMs ?? TIMEOUT_MS,
  );
  try {
    const { statusCode, headers, body } = await request(call.url, {
      dispatcher: connections,
      method: call.method,
      headers: { 'user-agent': 'Rumfa/1', ...call.headers },
      body: call.body,
      signal: patience.signal,
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    return { status: statusCode, headers, bytes };
  } catch (thrown) {
    const error = thrown as NodeJS.ErrnoException;
    throw new GatewayError(
      neverConnected(error) ? 'unavailable' : doubtAbout(call),
      `${call.name} got no reply: ${error.message || error.code}`,
    );
  } finally {
    clearTimeout(timer);
  }
}

/** PostgreSQL can hold neither a NUL nor half an emoji. */
function storable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Cs}]/gu, '') : value;
}

/** Undefined when the bytes are not JSON, as with a proxy's error page. */
export function jsonIn(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString(), storable);
  } catch {
    return undefined;
  }
}

const NOT_ABOUT_THE_REQUEST = [401, 403, 408, 429];

/** A wrong key or a rate limit can pass, so neither counts as a refusal. */
export function isRefusal({ status }: HttpReply): boolean {
  return (
    status >= 400 && status < 500 && !NOT_ABOUT_THE_REQUEST.includes(status)
  );
}

/** The error for a reply that is neither a result nor the service's refusal. */
export function unusableReply(call: HttpCall, reply: HttpReply): GatewayError {
  const { status, headers } = reply;
  const turnedAway = status >= 300 && status < 500;
  return new GatewayError(
    turnedAway ? 'unavailable' : doubtAbout(call),
    `${call.name} got an unusable reply (HTTP ${status})`,
    `http_${status}`,
    status === 429
      ? Number(headers['retry-after'] ?? headers['x-ratelimit-reset']) || 60
      : undefined,
  );
}

/** The JSON of a successful reply. Any other is thrown as `errorOf` reads it. */
export function answerIn<Answer>(
  call: HttpCall,
  reply: HttpReply,
  schema: z.ZodType<Answer>,
  errorOf: typeof unusableReply = unusableReply,
): Answer {
  const answer = schema.safeParse(jsonIn(reply.bytes));
  if (reply.status >= 300 || !answer.success) {
    throw errorOf(call, reply);
  }
  return answer.data;
}
