import type { BankAccount } from '@rumfa/contract';
import type { Context } from '../../context';
import { wasRefused } from '../../gateways/gatewayError';
import { asOutage } from '../../http/outage';
import { conflict, invalid } from '../../http/refusal';
import { getPayment } from '../payments';
import { resolveAccountName } from '../stores';
import { listRefunds, ownAmong, progressOf } from './lookingUp';
import { recordAnswer } from './progress';
import type { RefundRow } from './records';

async function redirect(
  ctx: Context,
  refund: RefundRow,
  account: BankAccount,
): Promise<void> {
  const payment = await getPayment(ctx, refund.paymentId);
  let known = ownAmong(await listRefunds(ctx, payment), refund);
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
      throw wasRefused(err)
        ? invalid(
            'That account cannot take the refund. Use another',
            'accountNumber',
          )
        : asOutage(ctx, err, 'We could not reach the bank. Try again');
    });
  }
}
