import type { Context } from '../../context';
import type { WebhookEvent } from '../../db/tables/money';
import { hearOfChargeback, receivePayment } from '../orders';
import {
  cryptoGatewayOf,
  receiptOfCharge,
  receiptOfInvoice,
} from '../payments';
import { hearOfTransfer } from '../payouts';
import { hearOfRefund } from '../refunds';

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
      return hearOfChargeback(ctx, event.chargeback);
    case 'unreadable':
      return `The processor's ${event.reason}`;
  }
}
