import { randomUUID } from 'node:crypto';
import { nairaDigits, parseNaira } from '@rumfa/contract';
import { z } from 'zod';
import type { Clock } from '../../../server/src/context';
import { Refusal, conflict, notFound } from '../../../server/src/http/refusal';
import { newToken } from '../../../server/src/secrets';
import type { Table } from '../tables';
import type { Webhooks } from '../webhooks';

export const STORE_ID = 'standInStore';

/** BTCPay's `status`, `additionalStatus` and event for each way to end. */
const OUTCOMES = {
  exact: ['Settled', 'None', 'InvoiceSettled'],
  over: ['Settled', 'PaidOver', 'InvoiceSettled'],
  marked: ['Settled', 'Marked', 'InvoiceSettled'],
  under: ['Expired', 'PaidPartial', 'InvoiceExpiredPaidPartial'],
  late: ['Expired', 'PaidLate', 'InvoicePaidAfterExpiration'],
  unconfirmed: ['Invalid', 'None', 'InvoiceInvalid'],
} as const;
type Outcome = keyof typeof OUTCOMES;

export interface InvoiceRow {
  id: string;
  reference: string;
  amountKobo: number;
  paidKobo: number;
  outcome: Outcome | null;
  expiresAtMs: number;
  returnUrl: string;
}

export interface ClaimRow {
  id: string;
  invoiceId: string;
  amountKobo: number;
  note: string;
  paid: boolean;
}

export interface CoinStore {
  clock: Clock;
  webhooks: Webhooks;
  invoices: Table<InvoiceRow>;
  claims: Table<ClaimRow>;
}

export interface CoinPayment {
  amountKobo?: number;
  /** Otherwise the amount and the time decide. */
  outcome?: 'late' | 'marked' | 'unconfirmed';
  deliveries?: number;
}

const newInvoiceSchema = z.object({
  amount: z
    .string()
    .regex(/^\d+(\.\d{1,2})?$/)
    .transform(parseNaira)
    .pipe(z.number()),
  currency: z.literal('NGN'),
  metadata: z.object({ orderId: z.string() }),
  checkout: z.object({
    expirationMinutes: z.number().min(0.5),
    paymentTolerance: z.literal(0),
    redirectURL: z.url(),
  }),
});

const newClaimSchema = z.object({
  refundVariant: z.literal('Fiat'),
  name: z.string().max(50),
  description: z.string(),
});

export function openInvoice(store: CoinStore, body: unknown): InvoiceRow {
  const { amount, metadata, checkout } = newInvoiceSchema.parse(body);
  const invoice: InvoiceRow = {
    id: newToken(),
    reference: metadata.orderId,
    amountKobo: amount,
    paidKobo: 0,
    outcome: null,
    expiresAtMs:
      store.clock.now().getTime() + checkout.expirationMinutes * 60_000,
    returnUrl: checkout.redirectURL,
  };
  store.invoices.set(invoice.id, invoice);
  return invoice;
}

/** Takes the invoice's id or the reference that it was made with. */
export function findInvoice(
  store: CoinStore,
  key: string,
): InvoiceRow | undefined {
  return (
    store.invoices.get(key) ??
    [...store.invoices.values()].findLast(row => row.reference === key)
  );
}

export function requireInvoice(store: CoinStore, key: string): InvoiceRow {
  const invoice = findInvoice(store, key);
  if (!invoice) {
    throw new Refusal(404, 'invoice-not-found', 'The invoice was not found');
  }
  return invoice;
}

export function hasExpired(store: CoinStore, invoice: InvoiceRow): boolean {
  return store.clock.now().getTime() >= invoice.expiresAtMs;
}

export function invoiceOnWire(store: CoinStore, invoice: InvoiceRow): object {
  const unpaid = [hasExpired(store, invoice) ? 'Expired' : 'New', 'None'];
  const [status, additionalStatus] = invoice.outcome
    ? OUTCOMES[invoice.outcome]
    : unpaid;
  return {
    id: invoice.id,
    storeId: STORE_ID,
    status,
    additionalStatus,
    amount: nairaDigits(invoice.amountKobo),
    paidAmount: nairaDigits(invoice.paidKobo),
    currency: 'NGN',
    metadata: { orderId: invoice.reference },
    expirationTime: Math.floor(invoice.expiresAtMs / 1000),
  };
}

/** A short payment ends the invoice at once, so nobody waits for its expiry. */
function outcomeOf(
  store: CoinStore,
  invoice: InvoiceRow,
  paidKobo: number,
): Outcome {
  if (paidKobo < invoice.amountKobo) {
    return 'under';
  }
  if (hasExpired(store, invoice)) {
    return 'late';
  }
  return paidKobo > invoice.amountKobo ? 'over' : 'exact';
}

export function payInvoice(
  store: CoinStore,
  key: string,
  payment: CoinPayment = {},
): void {
  const invoice = requireInvoice(store, key);
  if (invoice.outcome) {
    throw conflict('already_paid', 'That invoice has been paid already');
  }
  const { id, reference } = invoice;
  const paidKobo = payment.amountKobo ?? invoice.amountKobo;
  const outcome = payment.outcome ?? outcomeOf(store, invoice, paidKobo);
  store.invoices.set(id, { ...invoice, paidKobo, outcome });

  const event = OUTCOMES[outcome][2];
  const body = JSON.stringify({
    deliveryId: randomUUID(),
    type: event,
    timestamp: Math.floor(store.clock.now().getTime() / 1000),
    storeId: STORE_ID,
    invoiceId: id,
    metadata: { orderId: reference },
  });
  store.webhooks.send({ event, reference, body }, payment.deliveries);
}

export function openClaim(
  store: CoinStore,
  invoiceId: string,
  body: unknown,
): ClaimRow {
  const { description } = newClaimSchema.parse(body);
  const { paidKobo } = requireInvoice(store, invoiceId);
  if (paidKobo === 0) {
    throw new Refusal(400, 'non-refundable', 'Cannot refund this invoice');
  }
  const claim: ClaimRow = {
    id: newToken(),
    invoiceId,
    amountKobo: paidKobo,
    note: description,
    paid: false,
  };
  store.claims.set(claim.id, claim);
  return claim;
}

export function requireClaim(store: CoinStore, id: string): ClaimRow {
  const claim = store.claims.get(id);
  if (!claim) {
    throw notFound('refund');
  }
  return claim;
}

export function takeClaim(store: CoinStore, id: string): void {
  store.claims.set(id, { ...requireClaim(store, id), paid: true });
}
