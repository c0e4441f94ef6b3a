import type { GeneratedAlways } from 'kysely';

export interface DeskTables {
  reviewerSessions: {
    tokenHash: string;
    email: string;
    expiresAt: Date;
  };
  decisions: {
    seq: GeneratedAlways<number>;
    reviewer: string;
    action: string;
    /** The order, payment, refund, payout, event or store that was acted on. */
    subjectId: string;
    orderId: string | null;
    storeId: string | null;
    amountKobo: number | null;
    currency: string;
    /** What the desk said was wrong at the time. */
    problem: string | null;
    /** Null once the store has been erased. */
    reason: string | null;
    at: Date;
  };
}
