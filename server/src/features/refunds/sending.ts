import { later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { LEASE_MS, sweepDue } from '../../db/leases';
import type { RefundClaim } from '../../gateways/cryptoGateway';
import { GatewayError } from '../../gateways/gatewayError';
import {
  cryptoGatewayOf,
  getPayment,
  owedOn,
  type PaymentRow,
} from '../payments';
import { findOrder } from '../timeline';
import { listRefunds, ownAmong, progressOf } from './lookingUp';
import { reportUnheard } from './outside';
import { recordAnswer, type Progress } from './progress';
import { noteOf, saveRefund, type RefundRow } from './records';

function progressOfClaim({ id, claimUrl }: RefundClaim): Progress {
  return { stage: 'claimable', providerId: id, claimUrl };
}

async function findClaim(
  ctx: Context,
  refund: RefundRow,
): Promise<Progress | null | undefined> {
  if (refund.providerId) {
    const paid = await cryptoGatewayOf(ctx).isClaimPaid(refund.providerId);
    return { stage: paid ? 'processed' : 'claimable' };
  }
  const claim = await ctx.gateways.crypto?.findRefundClaim(refund.id);
  return claim && progressOfClaim(claim);
}

async function askProvider(
  ctx: Context,
  refund: RefundRow,
  payment: PaymentRow,
): Promise<Progress> {
  const chargeId = payment.providerId ?? '';
  return payment.provider === 'crypto'
    ? cryptoGatewayOf(ctx)
        .createRefundClaim(chargeId, refund.id)
        .then(progressOfClaim)
    : ctx.gateways.processor
        .createRefund({
          chargeId,
          amountKobo: owedOn(payment),
          note: noteOf(refund),
        })
        .then(progressOf);
}

function progressOfRefusal(err: unknown): Progress {
  if (!(err instanceof GatewayError) || err.fault !== 'refused') {
    throw err;
  }
  return err.code === 'low_balance'
    ? { stage: 'queued', problem: 'The processor balance is too low' }
    : { stage: 'failed', problem: err.message };
}

/** Providers do not recognise a repeat, so only the lease's holder may call. */
async function reserveCall(
  ctx: Context,
  { id, checkAt }: RefundRow,
): Promise<boolean> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('refunds')
    .set({ callingUntil: later(ctx.clock.now(), LEASE_MS) })
    .where(eb => eb.and({ id, checkAt }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Null when the refund has come due again, and is the next holder's to make. */
async function make(ctx: Context, refund: RefundRow): Promise<Progress | null> {
  const { frozen } = await findOrder(ctx, { id: refund.orderId });
  const payment = await getPayment(ctx, refund.paymentId);
  if (refund.stage !== 'queued' || frozen || owedOn(payment) === 0) {
    return { stage: refund.stage, problem: refund.problem };
  }
  if (!(await reserveCall(ctx, refund))) {
    return null;
  }
  const progress = await askProvider(ctx, refund, payment).catch(
    progressOfRefusal,
  );
  const { providerId, claimUrl } = progress;
  await saveRefund(ctx, refund, { callingUntil: null, providerId, claimUrl });
  return progress;
}

/** Null while an outside refund, which may cover this one, is being booked. */
async function findOrMake(
  ctx: Context,
  refund: RefundRow,
): Promise<Progress | null> {
  const payment = await getPayment(ctx, refund.paymentId);
  if (payment.provider === 'crypto') {
    return (await findClaim(ctx, refund)) ?? make(ctx, refund);
  }
  const made = await listRefunds(ctx, payment);
  const own = ownAmong(made, refund);
  if (own) {
    return progressOf(own);
  }
  const waits = await reportUnheard(ctx, made, payment, refund);
  return waits ? null : make(ctx, refund);
}

/** Takes a due refund one step on. It is made only after a look-up finds none. */
async function advanceRefund(ctx: Context, refund: RefundRow): Promise<void> {
  const progress = await findOrMake(ctx, refund);
  if (progress) {
    await recordAnswer(ctx, refund, progress);
  }
}

export function sweepRefunds(ctx: Context): Promise<number> {
  const idle = sql`(calling_until > ${ctx.clock.now()}) is not true`;
  return sweepDue(ctx, 'refunds', advanceRefund, idle);
}
