import { createHmac } from 'node:crypto';
import { nairaDigits } from '@rumfa/contract';
import { z } from 'zod';
import { sameSecret } from '../../secrets';
import type { CryptoGateway, RefundClaim } from '../cryptoGateway';
import { nullIfRefused } from '../gatewayError';
import { jsonIn } from '../httpCall';
import { btcPayApi, type BtcPayApi, type BtcPaySettings } from './api';
import {
  invoiceSchema,
  newInvoiceSchema,
  payoutsSchema,
  pullPaymentSchema,
  pullPaymentsSchema,
} from './records';

function invoiceCalls(
  api: BtcPayApi,
  store: string,
): Pick<CryptoGateway, 'createInvoice' | 'findInvoice'> {
  return {
    createInvoice: invoice =>
      api(`${store}/invoices`, newInvoiceSchema, {
        amount: nairaDigits(invoice.amountKobo),
        currency: 'NGN',
        metadata: { orderId: invoice.reference },
        checkout: {
          expirationMinutes: invoice.expiresInMinutes,
          paymentTolerance: 0,
          speedPolicy: 'MediumSpeed',
          redirectURL: invoice.returnUrl,
          redirectAutomatically: true,
        },
      }),
    findInvoice: id =>
      api(`${store}/invoices/${encodeURIComponent(id)}`, invoiceSchema).catch(
        nullIfRefused('invoice-not-found'),
      ),
  };
}

function claimFrom(row: { id: string; viewLink: string }): RefundClaim {
  return { id: row.id, claimUrl: row.viewLink };
}

function refundCalls(
  api: BtcPayApi,
  store: string,
): Pick<
  CryptoGateway,
  'createRefundClaim' | 'findRefundClaim' | 'isClaimPaid'
> {
  return {
    createRefundClaim: (invoiceId, note) =>
      api(
        `${store}/invoices/${encodeURIComponent(invoiceId)}/refund`,
        pullPaymentSchema,
        { refundVariant: 'Fiat', name: 'Rumfa refund', description: note },
      ).then(claimFrom),
    async findRefundClaim(note) {
      const path = `${store}/pull-payments?includeArchived=true`;
      const rows = await api(path, pullPaymentsSchema);
      const match = rows.find(row => row.description === note);
      return match ? claimFrom(match) : null;
    },
    // A claim can be taken in parts.
    async isClaimPaid(claimId) {
      const path = `/pull-payments/${encodeURIComponent(claimId)}`;
      const [claim, payouts] = await Promise.all([
        api(path, pullPaymentSchema),
        api(`${path}/payouts`, payoutsSchema),
      ]);
      const paidKobo = payouts
        .filter(payout => payout.state === 'Completed')
        .reduce((sum, payout) => sum + payout.originalAmount, 0);
      return paidKobo >= claim.amount;
    },
  };
}

function webhookReader(settings: BtcPaySettings): CryptoGateway['readWebhook'] {
  const eventSchema = z.object({
    storeId: z.literal(settings.storeId),
    invoiceId: z.string(),
  });
  return (body, headers) => {
    const digest = createHmac('sha256', settings.webhookSecret)
      .update(body)
      .digest('hex');
    if (!sameSecret(String(headers['btcpay-sig']), `sha256=${digest}`)) {
      return null;
    }
    const event = eventSchema.safeParse(jsonIn(body)).data;
    return { invoiceId: event?.invoiceId ?? null };
  };
}

export function createBtcPay(settings: BtcPaySettings): CryptoGateway {
  const api = btcPayApi(settings);
  const store = `/stores/${encodeURIComponent(settings.storeId)}`;
  return {
    checkoutOrigins: [new URL(settings.baseUrl).origin],
    ...invoiceCalls(api, store),
    ...refundCalls(api, store),
    readWebhook: webhookReader(settings),
  };
}
