import type { IncomingHttpHeaders } from 'node:http';

interface InvoiceRequest {
  /** Our payment attempt's reference. */
  reference: string;
  amountKobo: number;
  expiresInMinutes: number;
  returnUrl: string;
}

export interface Invoice {
  id: string;
  reference: string;
  /**
   * - `open`: unpaid, or paid and not yet confirmed.
   * - `settled`: confirmed, for `paidKobo`, which may be too much.
   * - `lapsed`: it ended unsettled. `paidKobo` is what came, too little or late.
   * - `doubtful`: marked by hand or never confirmed, so a person must check.
   */
  status: 'open' | 'settled' | 'lapsed' | 'doubtful';
  amountKobo: number;
  paidKobo: number;
  currency: string;
}

export interface RefundClaim {
  id: string;
  /** Whoever opens it can take the money, so only the buyer may see it. */
  claimUrl: string;
}

/** Payments in coins, priced in naira. Calls fail with a GatewayError. */
export interface CryptoGateway {
  /** Where its checkout pages live, as content security policy sources. */
  checkoutOrigins: string[];
  createInvoice(
    request: InvoiceRequest,
  ): Promise<{ id: string; checkoutUrl: string }>;
  findInvoice(id: string): Promise<Invoice | null>;
  /** Returns all that was paid. Not safe to repeat. */
  createRefundClaim(invoiceId: string, note: string): Promise<RefundClaim>;
  /** Finds a claim by the note it was made with. */
  findRefundClaim(note: string): Promise<RefundClaim | null>;
  isClaimPaid(claimId: string): Promise<boolean>;
  /** Null unless signed. `invoiceId` is null for events about other things. */
  readWebhook(
    body: Buffer,
    headers: IncomingHttpHeaders,
  ): { invoiceId: string | null } | null;
}
