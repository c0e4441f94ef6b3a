import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { owedOn, recordReturn } from '../payments';
import { announce } from '../timeline';
import { recordProgress } from './progress';
import { lockRefund, saveRefund, type LockedRefund } from './records';

async function lockUnfinished(tx: Tx, id: string): Promise<LockedRefund> {
  const locked = await lockRefund(tx, id);
  if (owedOn(locked.payment) === 0) {
    throw conflict('moved_on', 'The buyer already has that refund');
  }
  if (locked.order.frozen) {
    throw conflict(
      'not_allowed',
      'A chargeback or another refund is open on this order',
    );
  }
  return locked;
}

/** Makes a failed refund again, or asks about a slow one now. */
export async function retryRefund(tx: Tx, refundId: string): Promise<void> {
  const { order, refund } = await lockUnfinished(tx, refundId);
  await saveRefund(tx, refund, {
    checkAt: tx.now,
    ...(refund.stage === 'failed' && {
      stage: 'queued',
      attempt: refund.attempt + 1,
      problem: null,
    }),
  });
  await announce(tx, order);
}

/** Records that staff paid a failed refund from the platform's own account. */
export async function recordRefundByHand(
  tx: Tx,
  refundId: string,
): Promise<void> {
  const locked = await lockUnfinished(tx, refundId);
  if (locked.refund.stage !== 'failed') {
    throw conflict('not_allowed', 'That refund may still reach the buyer');
  }
  await recordProgress(tx, locked, { stage: 'settled' });
  await recordReturn(tx, locked.order, locked.payment, {
    cause: `refund_by_hand:${refundId}`,
    kobo: owedOn(locked.payment),
    through: 'costs',
  });
}
