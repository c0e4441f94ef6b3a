import type { IncomingHttpHeaders } from 'node:http';
import type { Bank, BankAccount } from '@rumfa/contract';

interface ChargeRequest {
  reference: string;
  amountKobo: number;
  method: 'card' | 'transfer';
  email: string;
  /** Shown on the checkout page in place of the e-mail address. */
  label: string;
  /** Where the buyer lands after paying or cancelling. */
  returnUrl: string;
}

export interface Charge {
  id: string;
  reference: string;
  /** `open` and `failed` can still succeed; `reversed` was paid, then returned. */
  status: 'open' | 'success' | 'failed' | 'reversed';
  amountKobo: number;
  /** The processor's own charge. */
  costKobo: number;
  currency: string;
  /** The processor's record, without card tokens or the payer's details. */
  raw: Record<string, unknown>;
}

interface TransferRequest {
  /** A lower-case UUID. */
  reference: string;
  amountKobo: number;
  recipientCode: string;
  reason: string;
}

export interface Transfer {
  reference: string;
  /** `needs_approval` waits for someone at the processor's dashboard. */
  status: 'pending' | 'needs_approval' | 'success' | 'failed' | 'reversed';
  amountKobo: number;
  /** The processor's own charge, where it said. */
  costKobo: number | null;
}

export type ProcessorRefundStatus =
  | 'pending'
  | 'needs_account'
  | 'processed'
  | 'failed';

export interface ProcessorRefund {
  id: string;
  status: ProcessorRefundStatus;
  amountKobo: number;
  /** The note given at creation, by which a lost reply's refund is found. */
  note: string | null;
  /** The processor pays a lost chargeback by a refund of its own. */
  forChargeback: boolean;
}

export interface ListedRefund extends ProcessorRefund {
  chargeId: string;
}

export interface Chargeback {
  id: string;
  chargeReference: string;
  status: 'open' | 'won' | 'lost';
  amountKobo: number;
  dueAt: string | null;
}

/** Plain JSON, so that it can be stored before it is acted on. */
export type ProcessorEvent =
  | { kind: 'charge'; charge: Charge }
  | { kind: 'transfer_rejected'; chargeId: string; amountKobo: number }
  | { kind: 'transfer'; transfer: Transfer }
  | {
      kind: 'refund';
      chargeReference: string;
      status: ProcessorRefundStatus;
      amountKobo: number;
    }
  | { kind: 'chargeback'; chargeback: Chargeback }
  | { kind: 'unreadable'; reason: string }
  | { kind: 'ignored'; reason: string };

export type PaymentMode = 'test' | 'live';

/**
 * Card and transfer payments, banks, payouts and refunds. Calls fail with a
 * GatewayError; the codes that callers act on are named beside each.
 */
export interface PaymentProcessor {
  /** Whether the money that it moves is real. */
  mode: PaymentMode;
  /** Where its checkout pages live, as content security policy sources. */
  checkoutOrigins: string[];
  /** Gives the checkout page's address. */
  startCharge(request: ChargeRequest): Promise<string>;
  findCharge(reference: string): Promise<Charge | null>;
  findChargeById(id: string): Promise<Charge | null>;
  listBanks(): Promise<Bank[]>;
  /** The holder's name, or null when the bank knows no such account. */
  resolveAccount(account: BankAccount): Promise<string | null>;
  /** Gives the recipient code. Safe to repeat. */
  createRecipient(
    account: BankAccount & { accountName: string },
  ): Promise<string>;
  /** Refusal codes: `low_balance`, `duplicate_reference`. */
  sendTransfer(request: TransferRequest): Promise<Transfer>;
  findTransfer(reference: string): Promise<Transfer | null>;
  /** Not safe to repeat. Refusal code: `low_balance`. */
  createRefund(request: {
    chargeId: string;
    amountKobo: number;
    note: string;
  }): Promise<ProcessorRefund>;
  listRefunds(chargeId: string): Promise<ProcessorRefund[]>;
  /** Those of every charge, by when they were made. */
  listRefundsSince(time: Date): Promise<ListedRefund[]>;
  sendRefundToAccount(
    refundId: string,
    account: BankAccount,
  ): Promise<ProcessorRefund>;
  getChargeback(id: string): Promise<Chargeback>;
  /** Null unless the bytes carry the processor's signature. */
  readWebhook(
    body: Buffer,
    headers: IncomingHttpHeaders,
    now: Date,
  ): ProcessorEvent | null;
}
