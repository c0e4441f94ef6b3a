import { HOUR_MS, MINUTE_MS, later } from '@rumfa/contract';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { RefundStage } from '../../db/tables/money';
import { inTransaction, type Tx } from '../../db/transaction';
import { notFound } from '../../http/refusal';
import { getPayment, owedOn, recordReturn, type PaymentRow } from '../payments';
import {
  addToTimeline,
  announce,
  lockOrder,
  tellBuyer,
  type OrderRow,
} from '../timeline';
import { refundNews } from './wording';

export type RefundRow = Selectable<Database['refunds']>;

export interface LockedRefund {
  order: OrderRow;
  payment: PaymentRow;
  refund: RefundRow;
}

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

/** Queues the return of all that is owed on a payment. It can have only one. */
export async function openRefund(
  tx: Tx,
  payment: PaymentRow,
  reason: string,
): Promise<void> {
  await tx.db
    .insertInto('refunds')
    .values({
      // A claim is found by this id alone, which must outlast a restored backup.
      id: payment.provider === 'crypto' ? payment.id : undefined,
      orderId: payment.orderId,
      paymentId: payment.id,
      reason,
      checkAt: tx.now,
      createdAt: tx.now,
    })
    .execute();
}

/** Has an order's unfinished refunds looked at again now. */
export async function wakeRefunds(tx: Tx, orderId: string): Promise<void> {
  await tx.db
    .updateTable('refunds')
    .set({ checkAt: tx.now })
    .where('orderId', '=', orderId)
    .where('stage', 'not in', ['processed', 'settled'])
    .execute();
}

export async function lockRefund(tx: Tx, id: string): Promise<LockedRefund> {
  const query = tx.db.selectFrom('refunds').selectAll().where('id', '=', id);
  const { orderId, paymentId } = await query.executeTakeFirstOrThrow(() =>
    notFound('refund'),
  );
  return {
    order: await lockOrder(tx, { id: orderId }),
    payment: await getPayment(tx, paymentId),
    refund: await query.executeTakeFirstOrThrow(),
  };
}

export async function saveRefund(
  ctx: Context,
  { id }: RefundRow,
  changes: Updateable<Database['refunds']>,
): Promise<void> {
  await ctx.db
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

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
