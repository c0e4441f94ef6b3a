import { z } from 'zod';
import type { Invoice } from '../cryptoGateway';

/** Decimal naira to kobo, without floating point. Parts of a kobo are dropped. */
const nairaSchema = z
  .string()
  .regex(/^\d{1,13}(\.\d+)?$/)
  .transform(decimal => {
    const [whole, fraction = ''] = decimal.split('.');
    return Number(whole + fraction.padEnd(2, '0').slice(0, 2));
  });

const pageUrlSchema = z.url({ protocol: /^https?$/ });

export const newInvoiceSchema = z
  .object({ id: z.string(), checkoutLink: pageUrlSchema })
  .transform(({ id, checkoutLink }) => ({ id, checkoutUrl: checkoutLink }));

const invoiceRowSchema = z.object({
  id: z.string(),
  status: z.string(),
  additionalStatus: z.string(),
  amount: nairaSchema,
  paidAmount: nairaSchema,
  currency: z.string(),
  metadata: z.object({ orderId: z.string().nullish() }).nullish(),
});
type InvoiceRow = z.infer<typeof invoiceRowSchema>;

function statusOf(row: InvoiceRow): Invoice['status'] {
  switch (row.status) {
    case 'Settled':
      return row.additionalStatus === 'Marked' ? 'doubtful' : 'settled';
    case 'Invalid':
      return row.paidAmount > 0 ? 'doubtful' : 'lapsed';
    case 'Expired':
      return 'lapsed';
    default:
      return 'open';
  }
}

/** Coins due are rounded up, so an exact payment converts back a little high. */
function paidKoboOf(row: InvoiceRow): number {
  const isExact = row.status === 'Settled' && row.additionalStatus === 'None';
  return isExact ? Math.min(row.paidAmount, row.amount) : row.paidAmount;
}

/** Null for an invoice that someone made at BTCPay by hand. */
export const invoiceSchema = invoiceRowSchema.transform((row): Invoice | null =>
  row.metadata?.orderId
    ? {
        id: row.id,
        reference: row.metadata.orderId,
        status: statusOf(row),
        amountKobo: row.amount,
        paidKobo: paidKoboOf(row),
        currency: row.currency,
      }
    : null,
);

export const pullPaymentSchema = z.object({
  id: z.string(),
  description: z.string().nullish(),
  amount: nairaSchema,
  viewLink: pageUrlSchema,
});

export const pullPaymentsSchema = z.array(pullPaymentSchema);

export const payoutsSchema = z.array(
  z.object({ state: z.string(), originalAmount: nairaSchema }),
);
