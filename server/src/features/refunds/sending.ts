import type { BankAccount } from '@rumfa/contract';
import type { Context } from '../../context';
import { GatewayError } from '../../gateways/gatewayError';
import type { ProcessorRefund } from '../../gateways/paymentProcessor';
import { conflict, invalid, unavailable } from '../../http/refusal';
import {
  cryptoGatewayOf,
  getPayment,
  owedOn,
  type PaymentRow,
} from '../payments';
import { resolveAccountName } from '../stores';
import { findOrder } from '../timeline';
import { recordAnswer, type Progress, type RefundRow } from './progress';

/** Names one try at the provider, so that it is found if its reply is lost. */
function noteOf(refund: RefundRow): string {
  return `${refund.id}/${refund.attempt}`;
}

function progressOf({ id, status, amountKobo }: ProcessorRefund): Progress {
  return { stage: status, providerId: id, kobo: amountKobo };
}

/** A live refund of the whole debt, whoever made it, or else this try's failure. */
async function lookUp(
  { gateways }: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<ProcessorRefund | undefined> {
  const made = await gateways.processor.listRefunds(payment.providerId ?? '');
  const live = made.find(
    ({ status, note, amountKobo }) =>
      status !== 'failed' &&
      (note?.startsWith(refund.id) || amountKobo === owedOn(payment)),
  );
  return live ?? made.find(({ note }) => note === noteOf(refund));
}

async function askProcessor(
  ctx: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<Progress> {
  const known = await lookUp(ctx, refund, payment);
  if (known) {
    return progressOf(known);
  }
  const { frozen } = await findOrder(ctx, { id: refund.orderId });
  const amountKobo = owedOn(await getPayment(ctx, payment.id));
  if (frozen || amountKobo === 0) {
    return { stage: 'queued' };
  }
  return progressOf(
    await ctx.gateways.processor.createRefund({
      chargeId: payment.providerId ?? '',
      amountKobo,
      note: noteOf(refund),
    }),
  );
}

async function askForClaim(
  ctx: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<Progress> {
  const crypto = cryptoGatewayOf(ctx);
  if (refund.providerId) {
    const paid = await crypto.isClaimPaid(refund.providerId);
    return { stage: paid ? 'processed' : 'claimable' };
  }
  const { id, claimUrl } =
    (await crypto.findRefundClaim(refund.id)) ??
    (await crypto.createRefundClaim(payment.providerId ?? '', refund.id));
  return { stage: 'claimable', providerId: id, claimUrl };
}

function progressOfRefusal(err: unknown, refund: RefundRow): Progress {
  if (err instanceof GatewayError && refund.stage === 'queued') {
    if (err.code === 'low_balance') {
      return { stage: 'queued', problem: 'The processor balance is too low' };
    }
    if (err.fault === 'refused') {
      return { stage: 'failed', problem: err.message };
    }
  }
  throw err;
}

/** Takes a due refund one step on. It is made only after a look-up finds none. */
export async function advanceRefund(
  ctx: Context,
  refund: RefundRow,
): Promise<void> {
  const payment = await getPayment(ctx, refund.paymentId);
  const ask = payment.provider === 'crypto' ? askForClaim : askProcessor;
  const progress = await ask(ctx, refund, payment).catch(err =>
    progressOfRefusal(err, refund),
  );
  await recordAnswer(ctx, refund, progress);
}

async function redirect(
  ctx: Context,
  refund: RefundRow,
  account: BankAccount,
): Promise<void> {
  const payment = await getPayment(ctx, refund.paymentId);
  let known = await lookUp(ctx, refund, payment);
  if (known?.status === 'needs_account') {
    known = await ctx.gateways.processor.sendRefundToAccount(known.id, account);
  }
  await recordAnswer(
    ctx,
    refund,
    known ? progressOf(known) : { stage: 'queued' },
  );
}

/** Passes the buyer's bank account to the processor. We do not keep it. */
export async function sendRefundsToAccount(
  ctx: Context,
  orderId: string,
  account: BankAccount,
): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('refunds')
    .selectAll()
    .where(eb => eb.and({ orderId, stage: 'needs_account' }))
    .execute();
  if (waiting.length === 0) {
    throw conflict('not_allowed', 'No refund is waiting for your bank details');
  }
  await resolveAccountName(ctx, account, orderId);
  for (const refund of waiting) {
    await redirect(ctx, refund, account).catch(err => {
      if (!(err instanceof GatewayError)) {
        throw err;
      }
      throw err.fault === 'refused'
        ? invalid(
            'That account cannot take the refund. Use another',
            'accountNumber',
          )
        : unavailable('We could not reach the bank. Try again');
    });
  }
}
