import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { sameSecret } from '../../secrets';
import { jsonIn } from '../httpCall';
import type { PaymentProcessor, ProcessorEvent } from '../paymentProcessor';
import { modeOf, type PaystackSettings } from './api';
import {
  amountSchema,
  chargeSchema,
  chargebackSchema,
  recordIdSchema,
  refundStatusSchema,
  transferSchema,
} from './records';

const CLOCK_TOLERANCE_SECONDS = 300;

function digest(secret: string, prefix: string, body: Buffer): string {
  return createHmac('sha512', secret).update(prefix).update(body).digest('hex');
}

function hasKeySignature(
  secretKey: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
): boolean {
  const given = String(headers['x-paystack-signature']);
  return secretKey !== '' && sameSecret(given, digest(secretKey, '', body));
}

/** The header reads `t=<seconds>,v1=<key id>:<hex>`, with a `v1` per secret. */
function hasTimedSignature(
  signingSecret: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
  now: Date,
): boolean {
  const parts = String(headers['paystack-signature'])
    .split(',')
    .map(part => part.trim());
  const time = parts.find(part => part.startsWith('t='))?.slice(2);
  const expected = digest(signingSecret, `${time}.`, body);
  return (
    Math.abs(now.getTime() / 1000 - Number(time)) <= CLOCK_TOLERANCE_SECONDS &&
    parts
      .filter(part => part.startsWith('v1='))
      .some(part => sameSecret(part.slice(part.lastIndexOf(':') + 1), expected))
  );
}

const rejectionSchema = z.object({
  bank_transfer: z.object({
    transaction_id: recordIdSchema,
    amount: amountSchema,
  }),
});

const refundNewsSchema = z.object({
  transaction_reference: z.string(),
  status: refundStatusSchema,
  amount: amountSchema,
});

const READERS: [name: RegExp, reader: z.ZodType<ProcessorEvent>][] = [
  [
    /^charge\.success$/,
    chargeSchema.transform(charge => ({ kind: 'charge' as const, charge })),
  ],
  [
    /^bank\.transfer\.rejected$/,
    rejectionSchema.transform(({ bank_transfer: rejected }) => ({
      kind: 'transfer_rejected' as const,
      chargeId: rejected.transaction_id,
      amountKobo: rejected.amount,
    })),
  ],
  [
    /^transfer\.(success|failed|reversed)$/,
    transferSchema.transform(transfer => ({
      kind: 'transfer' as const,
      transfer,
    })),
  ],
  [
    /^refund\.(pending|processing|processed|failed|needs-attention)$/,
    refundNewsSchema.transform(refund => ({
      kind: 'refund' as const,
      chargeReference: refund.transaction_reference,
      status: refund.status,
      amountKobo: refund.amount,
    })),
  ],
  [
    /^charge\.dispute\.(create|remind|resolve)$/,
    chargebackSchema.transform(chargeback => ({
      kind: 'chargeback' as const,
      chargeback,
    })),
  ],
];

const envelopeSchema = z.object({
  event: z.string(),
  data: z.looseObject({
    domain: z.string().optional(),
    customer: z.object({ domain: z.string().optional() }).nullish(),
  }),
});

function ignored(reason: string): ProcessorEvent {
  return { kind: 'ignored', reason };
}

function eventIn(body: Buffer, ourDomain: string): ProcessorEvent {
  const envelope = envelopeSchema.safeParse(jsonIn(body)).data;
  if (!envelope) {
    return ignored('the body is not an event');
  }
  const { event, data } = envelope;
  const reader = READERS.find(([name]) => name.test(event))?.[1];
  if (!reader) {
    return ignored(`${event} is not used`);
  }
  if ((data.domain ?? data.customer?.domain) !== ourDomain) {
    return ignored(`${event} is not from ${ourDomain} mode`);
  }
  const read = reader.safeParse(data);
  const field = read.error?.issues[0]?.path.join('.');
  return read.success
    ? read.data
    : { kind: 'unreadable', reason: `${event} has no usable ${field}` };
}

export function webhookReader({
  secretKey,
  signingSecret,
}: PaystackSettings): PaymentProcessor['readWebhook'] {
  const domain = modeOf(secretKey);
  return (body, headers, now) => {
    const signed = signingSecret
      ? hasTimedSignature(signingSecret, body, headers, now)
      : hasKeySignature(secretKey, body, headers);
    return signed ? eventIn(body, domain) : null;
  };
}
