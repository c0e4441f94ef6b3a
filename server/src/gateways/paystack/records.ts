import { z } from 'zod';
import type {
  Charge,
  Chargeback,
  ProcessorRefund,
  ProcessorRefundStatus,
  Transfer,
} from '../paymentProcessor';

// Paystack sends the same field as a number in one place and text in another.
const wholeNumber = z.union([z.int().min(0), z.string().regex(/^\d+$/)]);
export const amountSchema = wholeNumber.transform(Number);
export const recordIdSchema = wholeNumber.transform(String);
const linkedIdSchema = z.union([
  recordIdSchema,
  z.object({ id: recordIdSchema }).transform(({ id }) => id),
]);

/** A status that is not listed is read as unfinished, which moves no money. */
function statusSchema<Status>(
  known: Record<string, Status>,
  unfinished: Status,
): z.ZodType<Status> {
  const statuses = new Map(Object.entries(known));
  return z.string().transform(status => statuses.get(status) ?? unfinished);
}

const chargeStatusSchema = statusSchema<Charge['status']>(
  {
    success: 'success',
    'reversal-pending': 'success',
    failed: 'failed',
    reversed: 'reversed',
  },
  'open',
);

const transferStatusSchema = statusSchema<Transfer['status']>(
  {
    otp: 'needs_approval',
    received: 'needs_approval',
    success: 'success',
    failed: 'failed',
    abandoned: 'failed',
    blocked: 'failed',
    rejected: 'failed',
    reversed: 'reversed',
  },
  'pending',
);

export const refundStatusSchema = statusSchema<ProcessorRefundStatus>(
  {
    'needs-attention': 'needs_account',
    processed: 'processed',
    failed: 'failed',
  },
  'pending',
);

/** Only the fields named here reach `raw`, so no card token or payer does. */
export const chargeSchema = z
  .object({
    id: recordIdSchema,
    reference: z.string(),
    status: z.string(),
    amount: amountSchema,
    requested_amount: amountSchema.nullish(),
    fees: amountSchema.nullish(),
    currency: z.string(),
    domain: z.string(),
    channel: z.string().nullish(),
    gateway_response: z.string().nullish(),
    paid_at: z.string().nullish(),
  })
  .transform(
    (raw): Charge => ({
      id: raw.id,
      reference: raw.reference,
      status: chargeStatusSchema.parse(raw.status),
      amountKobo: raw.amount,
      costKobo: raw.fees ?? 0,
      currency: raw.currency,
      raw,
    }),
  );

export const transferSchema = z
  .object({
    reference: z.string(),
    status: transferStatusSchema,
    amount: amountSchema,
    fee_charged: amountSchema.nullish(),
  })
  .transform(
    (row): Transfer => ({
      reference: row.reference,
      status: row.status,
      amountKobo: row.amount,
      costKobo: row.fee_charged ?? null,
    }),
  );

export const refundSchema = z
  .object({
    id: recordIdSchema,
    status: refundStatusSchema,
    amount: amountSchema,
    merchant_note: z.string().nullish(),
    dispute: z.unknown().optional(),
  })
  .transform(
    (row): ProcessorRefund => ({
      id: row.id,
      status: row.status,
      amountKobo: row.amount,
      note: row.merchant_note ?? null,
      forChargeback: linkedIdSchema.safeParse(row.dispute).success,
    }),
  );

export const listedRefundSchema = z.intersection(
  refundSchema,
  z
    .object({ transaction: linkedIdSchema })
    .transform(row => ({ chargeId: row.transaction })),
);

const resolutionSchema = statusSchema<Chargeback['status']>(
  { declined: 'won', 'merchant-accepted': 'lost', 'auto-accepted': 'lost' },
  'open',
);

export const chargebackSchema = z
  .object({
    id: recordIdSchema,
    status: z.string(),
    resolution: resolutionSchema.nullish(),
    refund_amount: amountSchema.nullish(),
    dueAt: z.iso.datetime({ offset: true }).nullish(),
    transaction: z.object({ reference: z.string(), amount: amountSchema }),
  })
  .transform(
    (row): Chargeback => ({
      id: row.id,
      chargeReference: row.transaction.reference,
      status: (row.status === 'resolved' && row.resolution) || 'open',
      amountKobo: row.refund_amount || row.transaction.amount,
      dueAt: row.dueAt ?? null,
    }),
  );
