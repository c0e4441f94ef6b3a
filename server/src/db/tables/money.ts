import type { PaymentMethod, Payout } from '@rumfa/contract';
import type {
  ColumnType,
  Generated,
  GeneratedAlways,
  JSONColumnType,
} from 'kysely';
import type {
  Chargeback,
  ProcessorEvent,
} from '../../gateways/paymentProcessor';

/** docs/money.md says what each account holds. */
export type LedgerAccount =
  | 'processor'
  | 'crypto'
  | 'buyers'
  | 'held'
  | 'held_fees'
  | 'unfunded'
  | 'available'
  | 'paying_out'
  | 'debt'
  | 'fees'
  | 'costs';

/**
 * Not in the ledger, and able to succeed yet:
 * - `open`, and `abandoned` once we stop asking about it.
 * - `rejected`: a wrong transfer, which the processor returned itself.
 * - `doubtful`: a crypto payment that may hold no money.
 * - `unconfirmed`: the processor says it succeeded, but sent no webhook.
 *
 * In the ledger:
 * - `mismatched`: a wrong amount, kept for the buyer.
 * - `accepted`: it paid its order.
 * - `returned`: it could not pay its order, and has a refund.
 */
export type PaymentStage =
  | 'open'
  | 'abandoned'
  | 'rejected'
  | 'doubtful'
  | 'unconfirmed'
  | 'mismatched'
  | 'accepted'
  | 'returned';

/** `settled`: the buyer got the money another way, by a reversal or by hand. */
export type RefundStage =
  | 'queued'
  | 'pending'
  | 'needs_account'
  | 'claimable'
  | 'failed'
  | 'processed'
  | 'settled';

/** An `open` payout still gathers money. From `sending` on, its amount is fixed. */
type PayoutStage = 'open' | 'sending' | 'pending' | 'paid' | 'failed';

export type PayoutProblem =
  | 'low_balance'
  | 'needs_approval'
  | 'with_staff'
  | 'withdrawn'
  | 'refused'
  | 'failed'
  | 'reversed';

/**
 * Money going back to a buyer that this server did not send: the bank's
 * chargeback, or a refund made at the processor's dashboard. Either is `lost`
 * once the buyer has the money, and `won` if the payment stands.
 */
export interface Reversal extends Chargeback {
  kind: 'chargeback' | 'outside_refund';
}

export type WebhookEvent =
  | Exclude<ProcessorEvent, { kind: 'ignored' }>
  | { kind: 'invoice'; invoiceId: string };

export interface AuditBreak {
  /** The order's ref, the payout's reference or the store's handle. */
  subject: string;
  problem: string;
}

type OptionalJson<Value> = ColumnType<Value | null, never, string>;

export interface MoneyTables {
  payments: {
    id: string;
    seq: GeneratedAlways<number>;
    orderId: string;
    method: PaymentMethod;
    provider: 'paystack' | 'crypto';
    /** The reference that we gave the attempt. */
    providerRef: string;
    /** The provider's own id for the charge or invoice. */
    providerId: string | null;
    checkoutUrl: string | null;
    amountKobo: number;
    receivedKobo: Generated<number>;
    /** What has reached the buyer again, by refund or chargeback. */
    returnedKobo: Generated<number>;
    costKobo: Generated<number>;
    currency: Generated<string>;
    stage: Generated<PaymentStage>;
    status: GeneratedAlways<'pending' | 'success' | 'failed'>;
    raw: OptionalJson<object>;
    checkAt: Date | null;
    createdAt: Date;
  };
  refunds: {
    id: Generated<string>;
    orderId: string;
    paymentId: string;
    /** Why, in a sentence for the buyer. */
    reason: string;
    stage: Generated<RefundStage>;
    attempt: Generated<number>;
    providerId: string | null;
    claimUrl: string | null;
    /** What holds it up, for staff. */
    problem: string | null;
    /** Until when a call that makes it may still be under way. */
    callingUntil: Date | null;
    checkAt: Date | null;
    createdAt: Date;
  };
  /** One row: how far the processor's list of all refunds has been read. */
  refundWatch: {
    id: Generated<boolean>;
    seenUntil: Date;
    checkAt: Date;
  };
  /** Reversals of both kinds. */
  chargebacks: {
    id: string;
    kind: Reversal['kind'];
    orderId: string;
    paymentId: string;
    amountKobo: number;
    status: Chargeback['status'];
    dueAt: Date | null;
    checkAt: Date | null;
    createdAt: Date;
  };
  payouts: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    storeId: string;
    providerRef: Generated<string>;
    amountKobo: number;
    /** Filled when the amount is fixed. */
    orderIds: Generated<string[]>;
    orderRefs: Generated<string[]>;
    stage: Generated<PayoutStage>;
    status: GeneratedAlways<Payout['status']>;
    /** On an open payout, what went wrong with the one that it replaces. */
    problem: PayoutProblem | null;
    destination: string | null;
    costKobo: number | null;
    /** How often it was found to have gone after its money had been put back. */
    revivals: Generated<number>;
    checkAt: Date | null;
    sentAt: Date | null;
    createdAt: Date;
  };
  /** Where the seller's part of each paid order is. */
  shares: {
    orderId: string;
    storeId: string;
    amountKobo: number;
    account: 'held' | 'unfunded' | 'available';
    /** How much of it is set aside in `held` or `unfunded`. */
    keptKobo: number;
    state: Generated<'unsent' | 'sent' | 'refunded'>;
    payoutId: string | null;
    moves: Generated<number>;
  };
  /** Webhooks that have been answered and not yet acted on. */
  webhookEvents: {
    id: Generated<string>;
    event: JSONColumnType<WebhookEvent>;
    problem: string | null;
    checkAt: Date | null;
    createdAt: Date;
  };
  postings: {
    seq: GeneratedAlways<number>;
    cause: string;
    leg: number;
    storeId: string;
    orderId: string | null;
    payoutId: string | null;
    fromAccount: LedgerAccount;
    toAccount: LedgerAccount;
    amountKobo: number;
    at: Date;
  };
  balances: {
    storeId: string;
    held: number;
    unfunded: number;
    available: number;
    payingOut: number;
    debt: number;
  };
  audits: {
    day: string;
    breaks: OptionalJson<AuditBreak[]>;
    takenUntil: Date;
    finishedAt: Date | null;
  };
}
