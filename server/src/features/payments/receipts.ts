import type { Context } from '../../context';
import type { CryptoGateway, Invoice } from '../../gateways/cryptoGateway';
import { GatewayError } from '../../gateways/gatewayError';
import type { Charge } from '../../gateways/paymentProcessor';
import type { PaymentRow } from './records';

/** A provider's word that a buyer has sent money. */
export interface Receipt {
  /**
   * - `good`: the money is there, and came in time.
   * - `lapsed`: it is there, but its invoice had ended.
   * - `doubtful`: it may not be there.
   * - `rejected`: the processor is sending it back itself.
   */
  standing: 'good' | 'lapsed' | 'doubtful' | 'rejected';
  facts: Pick<
    PaymentRow,
    'providerId' | 'receivedKobo' | 'costKobo' | 'currency' | 'raw'
  >;
}

export function cryptoGatewayOf({ gateways }: Context): CryptoGateway {
  if (!gateways.crypto) {
    throw new GatewayError('refused', 'Crypto is no longer configured');
  }
  return gateways.crypto;
}

export function receiptOfCharge(charge: Charge): Receipt {
  const { id, amountKobo, costKobo, currency, raw } = charge;
  return {
    standing: 'good',
    facts: {
      providerId: id,
      receivedKobo: amountKobo,
      costKobo,
      currency,
      raw,
    },
  };
}

export function receiptOfInvoice(invoice: Invoice): Receipt | null {
  const { id, status, paidKobo, currency } = invoice;
  if (status === 'open' || (status === 'lapsed' && paidKobo === 0)) {
    return null;
  }
  return {
    standing: status === 'settled' ? 'good' : status,
    facts: {
      providerId: id,
      receivedKobo: paidKobo,
      costKobo: 0,
      currency,
      raw: invoice,
    },
  };
}

/** Asks the provider whether an attempt was paid. */
export async function lookUpReceipt(
  { gateways }: Context,
  payment: PaymentRow,
): Promise<Receipt | null> {
  if (payment.provider === 'crypto') {
    const invoice =
      payment.providerId &&
      (await gateways.crypto?.findInvoice(payment.providerId));
    return invoice ? receiptOfInvoice(invoice) : null;
  }
  const charge = await gateways.processor.findCharge(payment.providerRef);
  return charge?.status === 'success' ? receiptOfCharge(charge) : null;
}
