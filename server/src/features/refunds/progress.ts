import { HOUR_MS, MINUTE_MS, later } from '@rumfa/contract';
import type { Context } from '../../context';
import type { RefundStage } from '../../db/tables/money';
import { inTransaction, type Tx } from '../../db/transaction';
import { owedOn, recordReturn } from '../payments';
import { addToTimeline, announce, tellBuyer } from '../timeline';
import {
  lockRefund,
  saveRefund,
  type LockedRefund,
  type RefundRow,
} from './records';
import { refundNews } from './wording';

/** What a provider says of a refund. */
export interface Progress
  extends Partial<Pick<RefundRow, 'providerId' | 'claimUrl' | 'problem'>> {
  stage: RefundStage;
  /** What it returned, where it says. */
  kobo?: number;
}

const nextCheckMs: Partial<Record<RefundStage, number>> = {
  queued: 15 * MINUTE_MS,
  pending: 6 * HOUR_MS,
  needs_account: 6 * HOUR_MS,
  claimable: HOUR_MS,
};

export async function recordProgress(
  tx: Tx,
  { order, payment, refund }: LockedRefund,
  { kobo = owedOn(payment), ...progress }: Progress,
): Promise<void> {
  if (refund.stage === 'processed') {
    return;
  }
  const mayPay = ['pending', 'processed'].includes(progress.stage);
  const stage = owedOn(payment) > 0 || mayPay ? progress.stage : 'settled';
  const waitMs = nextCheckMs[stage];
  await saveRefund(tx, refund, {
    problem: null,
    ...progress,
    stage,
    checkAt: waitMs ? later(tx.now, waitMs) : null,
  });
  const isNews = stage !== refund.stage && owedOn(payment) > 0;
  const news = isNews && refundNews(stage, order, payment);
  if (news) {
    await addToTimeline(tx, order, {
      actor: stage === 'settled' ? 'reviewer' : 'processor',
      title: news.subject,
    });
    tellBuyer(tx, order, news);
  }
  await announce(tx, order);
  if (stage === 'processed') {
    await recordReturn(tx, order, payment, {
      cause: `refund:${refund.id}`,
      kobo,
    });
  }
}

/** Records the answer to a call, unless a webhook or staff got in first. */
export function recordAnswer(
  ctx: Context,
  asked: RefundRow,
  progress: Progress,
): Promise<void> {
  return inTransaction(ctx, async tx => {
    const locked = await lockRefund(tx, asked.id);
    const { stage, attempt } = locked.refund;
    const unchanged = stage === asked.stage && attempt === asked.attempt;
    if (unchanged || progress.stage === 'processed') {
      await recordProgress(tx, locked, progress);
    } else if (stage !== 'processed') {
      await saveRefund(tx, asked, { checkAt: tx.now });
    }
  });
}
