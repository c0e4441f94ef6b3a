import type { RefusalBody } from '@rumfa/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, invalid, notFound } from './refusal';

const UNREADABLE: Record<number, [code: string, message: string]> = {
  403: ['forbidden', 'That form has expired. Reload the page and try again'],
  413: ['too_large', 'That is too large to send'],
  415: ['unsupported_type', 'That kind of content cannot be sent here'],
};

/** Puts any error in words for a person. Unknown ones reveal nothing. */
export function refusalFor(
  error: FastifyError,
  request: FastifyRequest,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return error.validationContext === 'params'
      ? notFound('page')
      : invalid(issue.message ?? 'Check what you entered', field || undefined);
  }
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    const [code, message] = UNREADABLE[status] ?? [
      'invalid',
      'That request could not be read',
    ];
    return new Refusal(status, code, message);
  }
  request.log.error({ err: error }, 'request failed');
  return new Refusal(
    500,
    'internal',
    'Something went wrong on our side. Try again',
  );
}

function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const { status, code, message, field, retryAfterSeconds } = refusal;
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  const body: RefusalBody = { error: { code, message, field } };
  return reply.status(status).type('application/json').send(body);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return sendRefusal(reply, refusalFor(error, request));
}
