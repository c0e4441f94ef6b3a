import { randomInt } from 'node:crypto';
import { shareOf } from '@rumfa/contract';
import { z } from 'zod';
import type { Clock } from '../../../server/src/context';
import { Refusal } from '../../../server/src/http/refusal';
import type { Table } from '../tables';
import type { Webhooks } from '../webhooks';

/** How new transfers and refunds end. */
export const behaviourSchema = z.object({
  transfers: z.enum(['success', 'pending', 'otp', 'failed', 'reversed']),
  refunds: z.enum(['processed', 'pending', 'failed', 'needs-attention']),
  balance: z.enum(['ample', 'low']),
});
export type Behaviour = z.infer<typeof behaviourSchema>;

export const GOOD_BEHAVIOUR: Behaviour = {
  transfers: 'success',
  refunds: 'processed',
  balance: 'ample',
};

export interface ChargeRow {
  id: number;
  reference: string;
  status: 'abandoned' | 'failed' | 'success' | 'reversal-pending' | 'reversed';
  channel: string;
  email: string;
  label: string;
  requestedKobo: number;
  amountKobo: number;
  costKobo: number;
  currency: string;
  paidAt: string | null;
  callbackUrl?: string;
  cancelUrl?: string;
}

export interface TransferRow {
  id: number;
  reference: string;
  status: Behaviour['transfers'];
  amountKobo: number;
  costKobo: number;
  recipientCode: string;
  bankCode: string;
  accountNumber: string;
  reason: string;
}

export interface RefundRow {
  id: number;
  chargeId: number;
  chargeReference: string;
  status: Behaviour['refunds'] | 'processing';
  amountKobo: number;
  currency: string;
  note: string;
  accountNumber?: string;
  chargebackId?: number;
  createdAt: string;
}

export interface ChargebackRow {
  id: number;
  chargeReference: string;
  status: 'open' | 'won' | 'lost';
  amountKobo: number;
  dueAt: string;
  updatedAt: string;
}

/** One merchant's account at the stand-in. */
export interface Books {
  clock: Clock;
  webhooks: Webhooks;
  behaviour: Behaviour;
  charges: Table<ChargeRow>;
  recipients: Table<{ bankCode: string; accountNumber: string }>;
  transfers: Table<TransferRow>;
  refunds: Table<RefundRow>;
  chargebacks: Table<ChargebackRow>;
}

export interface Statement {
  /** Those that were paid, in the order of payment. */
  charges: ChargeRow[];
  transfers: TransferRow[];
  refunds: RefundRow[];
  chargebacks: ChargebackRow[];
  /** Naira taken, less naira sent and the processor's charges. */
  netKobo: number;
}

/** The operator's own money, which covers the processor's charges. */
const FLOAT_KOBO = 100_000_000_00;

/** Past 32 bits, as real ones are. */
export function newId(): number {
  return randomInt(6e9, 9e12);
}

export function chargeCost(kobo: number): number {
  return Math.min(shareOf(kobo, 150) + (kobo < 2500_00 ? 0 : 100_00), 2000_00);
}

export function transferCost(kobo: number): number {
  const stampDuty = kobo >= 10_000_00 ? 50_00 : 0;
  if (kobo <= 5000_00) {
    return 10_00;
  }
  return (kobo <= 50_000_00 ? 25_00 : 50_00) + stampDuty;
}

export function sumOf(rows: { amountKobo: number }[]): number {
  return rows.reduce((sum, row) => sum + row.amountKobo, 0);
}

export function statementOf(books: Books): Statement {
  const charges = [...books.charges.values()]
    .filter(row => row.paidAt)
    .sort((a, b) => Date.parse(a.paidAt ?? '') - Date.parse(b.paidAt ?? ''));
  const transfers = [...books.transfers.values()];
  const refunds = [...books.refunds.values()];
  const chargebacks = [...books.chargebacks.values()];

  const taken = charges.filter(row => row.currency === 'NGN');
  const sent = transfers.filter(
    row => row.status !== 'failed' && row.status !== 'reversed',
  );
  const returned = [
    ...refunds.filter(row => row.status !== 'failed' && row.currency === 'NGN'),
    ...chargebacks.filter(row => row.status === 'lost'),
  ];
  const costs = [...taken, ...sent].reduce((sum, row) => sum + row.costKobo, 0);
  const netKobo = sumOf(taken) - sumOf(sent) - sumOf(returned) - costs;
  return { charges, transfers, refunds, chargebacks, netKobo };
}

export function requireBalance(books: Books, kobo: number): void {
  const isLow = books.behaviour.balance === 'low';
  if (isLow || kobo > FLOAT_KOBO + statementOf(books).netKobo) {
    throw new Refusal(
      400,
      'insufficient_balance',
      'Your balance is not enough to fulfil this request',
    );
  }
}

export function announce(
  books: Books,
  event: string,
  reference: string,
  data: object,
  deliveries?: number,
): void {
  const body = JSON.stringify({ event, data });
  books.webhooks.send({ event, reference, body }, deliveries);
}
