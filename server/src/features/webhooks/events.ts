import type { Context } from '../../context';
import type { WebhookEvent } from '../../db/tables/money';
import { hearOfReversal, receivePayment } from '../orders';
import {
  cryptoGatewayOf,
  findPayment,
  receiptOfCharge,
  receiptOfInvoice,
} from '../payments';
import { hearOfTransfer } from '../payouts';
import { reviewOnEvent } from '../refunds';

/** The event names only the processor's id, so the reference is looked up. */
async function hearOfRejection(
  ctx: Context,
  chargeId: string,
  amountKobo: number,
): Promise<string | void> {
  const charge = await ctx.gateways.processor.findChargeById(chargeId);
  if (charge) {
    const { facts } = receiptOfCharge({ ...charge, amountKobo });
    const receipt = { standing: 'rejected' as const, facts };
    return receivePayment(ctx, charge.reference, receipt, 'webhook');
  }
}

/** The event carries no amount, so the invoice is read. */
async function hearOfInvoice(ctx: Context, id: string): Promise<string | void> {
  const invoice = await cryptoGatewayOf(ctx).findInvoice(id);
  const receipt = invoice && receiptOfInvoice(invoice);
  if (receipt) {
    return receivePayment(ctx, invoice.reference, receipt, 'webhook');
  }
}

async function hearOfRefund(
  ctx: Context,
  event: Extract<WebhookEvent, { kind: 'refund' }>,
): Promise<string | void> {
  const payment = await findPayment(ctx, event.chargeReference);
  if (!payment) {
    return `A refund names payment ${event.chargeReference}, which Rumfa did not take`;
  }
  for (const outside of await reviewOnEvent(ctx, payment, event)) {
    await hearOfReversal(ctx, outside);
  }
}

/** Safe to repeat, in any order. Gives the reason if only a person can act. */
export async function actOn(
  ctx: Context,
  event: WebhookEvent,
): Promise<string | void> {
  switch (event.kind) {
    case 'charge':
      return event.charge.status === 'success'
        ? receivePayment(
            ctx,
            event.charge.reference,
            receiptOfCharge(event.charge),
            'webhook',
          )
        : undefined;
    case 'transfer_rejected':
      return hearOfRejection(ctx, event.chargeId, event.amountKobo);
    case 'invoice':
      return hearOfInvoice(ctx, event.invoiceId);
    case 'transfer':
      return hearOfTransfer(ctx, event.transfer);
    case 'refund':
      return hearOfRefund(ctx, event);
    case 'chargeback':
      return hearOfReversal(ctx, { ...event.chargeback, kind: 'chargeback' });
    case 'unreadable':
      return `The processor's ${event.reason}`;
  }
}
