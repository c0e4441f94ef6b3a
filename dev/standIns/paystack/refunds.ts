import { z } from 'zod';
import { Refusal, conflict } from '../../../server/src/http/refusal';
import { holderOf, payableBanks } from './banks';
import {
  announce,
  newId,
  requireBalance,
  sumOf,
  type Books,
  type ChargeRow,
  type RefundRow,
} from './books';
import { chargeWithId, chargeWithReference, saveCharge } from './charges';

export const refundEndings = [
  'processed',
  'failed',
  'needs-attention',
] as const;
export type RefundEnding = (typeof refundEndings)[number];

const newRefundSchema = z.object({
  transaction: z.union([z.string(), z.int()]).transform(String),
  amount: z.int().min(50_00).optional(),
  merchant_note: z.string().default(''),
});

const accountDetailsSchema = z.object({
  refund_account_details: z.object({
    currency: z.literal('NGN'),
    account_number: z
      .string()
      .regex(/^\d{10}$/)
      .refine(holderOf),
    bank_id: z.enum(payableBanks.map(bank => String(bank.id))),
  }),
});

function refundsOf(books: Books, chargeId: number): RefundRow[] {
  return [...books.refunds.values()].filter(row => row.chargeId === chargeId);
}

export function refundOnWire(refund: RefundRow): object {
  return {
    id: refund.id,
    domain: 'test',
    status: refund.status,
    transaction: refund.chargeId,
    dispute: refund.chargebackId ?? null,
    amount: refund.amountKobo,
    currency: refund.currency,
    merchant_note: refund.note,
  };
}

export function isOpenRefund({ status }: RefundRow): boolean {
  return status !== 'processed' && status !== 'failed';
}

function chargeStatusAfter(
  charge: ChargeRow,
  refunds: RefundRow[],
): ChargeRow['status'] {
  const returned = sumOf(refunds.filter(row => row.status === 'processed'));
  if (charge.status === 'reversed' || returned === charge.amountKobo) {
    return 'reversed';
  }
  return refunds.some(isOpenRefund) ? 'reversal-pending' : 'success';
}

function saveRefund(books: Books, refund: RefundRow): RefundRow {
  const { status, amountKobo, chargeReference } = refund;
  books.refunds.set(String(refund.id), refund);
  const charge = chargeWithReference(books, chargeReference);
  saveCharge(books, {
    ...charge,
    status: chargeStatusAfter(charge, refundsOf(books, charge.id)),
  });
  const needsAttention = status === 'needs-attention';
  announce(books, `refund.${status}`, chargeReference, {
    domain: 'test',
    status,
    transaction_reference: chargeReference,
    refund_reference: status === 'pending' ? null : `TRF_${refund.id}`,
    amount:
      needsAttention || status === 'failed' ? amountKobo : String(amountKobo),
    currency: refund.currency,
    customer: { email: charge.email },
    ...(needsAttention && {
      id: String(refund.id),
      merchant_note: refund.note,
    }),
  });
  return refund;
}

function refundWithId(books: Books, id: number | string): RefundRow {
  const refund = books.refunds.get(String(id));
  if (!refund) {
    throw new Refusal(404, 'unknown', 'Refund not found');
  }
  return refund;
}

export function endRefund(
  books: Books,
  id: number | string,
  status: RefundEnding,
): void {
  const refund = refundWithId(books, id);
  if (!isOpenRefund(refund)) {
    throw conflict('already_ended', 'That refund has ended');
  }
  saveRefund(books, { ...refund, status });
}

function requireRefundable(
  books: Books,
  charge: ChargeRow,
  kobo: number,
): void {
  if (!charge.paidAt) {
    throw new Refusal(400, 'invalid_params', 'Transaction was not successful');
  }
  if (charge.status === 'reversed') {
    const message = 'Transaction has been fully reversed';
    throw new Refusal(400, 'transaction_reversed', message);
  }
  const earlier = refundsOf(books, charge.id).filter(
    row => row.status !== 'failed',
  );
  if (sumOf(earlier) + kobo > charge.amountKobo) {
    throw new Refusal(
      400,
      'invalid_params',
      'Total refund amount cannot exceed original transaction amount',
    );
  }
  requireBalance(books, kobo);
}

/** Gives the refund as it was queued; a webhook tells how it ended. */
export function startRefund(books: Books, body: unknown): RefundRow {
  const asked = newRefundSchema.parse(body);
  const charge =
    books.charges.get(asked.transaction) ??
    chargeWithId(books, asked.transaction);
  const amountKobo = asked.amount ?? charge.amountKobo;
  requireRefundable(books, charge, amountKobo);

  const refund = saveRefund(books, {
    id: newId(),
    chargeId: charge.id,
    chargeReference: charge.reference,
    status: 'pending',
    amountKobo,
    currency: charge.currency,
    note: asked.merchant_note,
    createdAt: books.clock.now().toISOString(),
  });
  if (books.behaviour.refunds !== 'pending') {
    endRefund(books, refund.id, books.behaviour.refunds);
  }
  return refund;
}

export const DASHBOARD_NOTE = 'Made at the dashboard';

export function refundAtDashboard(
  books: Books,
  transaction: string,
  amount?: number,
): void {
  startRefund(books, { transaction, amount, merchant_note: DASHBOARD_NOTE });
}

export function retryRefund(
  books: Books,
  id: string,
  body: unknown,
): RefundRow {
  const details = accountDetailsSchema.parse(body).refund_account_details;
  const stalled = refundWithId(books, id);
  if (stalled.status !== 'needs-attention') {
    throw new Refusal(422, 'invalid_params', 'Invalid Refund state');
  }
  const refund = saveRefund(books, {
    ...stalled,
    status: 'processing',
    accountNumber: details.account_number,
  });
  const outcome = books.behaviour.refunds;
  if (outcome !== 'pending') {
    endRefund(books, id, outcome === 'failed' ? 'failed' : 'processed');
  }
  return refund;
}
