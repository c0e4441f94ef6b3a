import { sql } from 'kysely';
import type { Context } from '../../context';
import { sweepDue } from '../../db/leases';
import type { Tx } from '../../db/transaction';
import type { Sweep } from '../../feature';
import { sendSellerNotice } from '../notices';
import {
  addToTimeline,
  announce,
  tellBuyer,
  withOrder,
  type OrderRow,
} from '../timeline';
import { checkOpenAttempts, watchAttempt } from './missingWebhooks';
import { moveOrder } from './moveOrder';
import { overdueNews, releaseReminder } from './news';
import { watchReversal } from './reversals';
import { nextDeadline, saveOrder } from './saving';

async function reportOverdue(tx: Tx, order: OrderRow): Promise<void> {
  const { title, seller, buyer } = overdueNews(order);
  const text = `Rumfa: ${seller.title}. ${seller.body}.`;
  await addToTimeline(tx, order, { actor: 'timer', title });
  await announce(tx, order, seller);
  await sendSellerNotice(tx, order.storeId, {
    subject: seller.title,
    text,
    smsText: text,
  });
  tellBuyer(tx, order, buyer);
}

function meetDeadline(ctx: Context, { id }: { id: string }): Promise<void> {
  return withOrder(ctx, { id }, async (tx, order) => {
    const deadline = nextDeadline(order);
    if (!deadline || deadline > tx.now) {
      await saveOrder(tx, order, {});
    } else if (order.status === 'awaiting_payment') {
      await moveOrder(tx, order, { to: 'expired', actor: 'timer' });
    } else if (order.autoReleaseAt && order.autoReleaseAt <= tx.now) {
      await moveOrder(tx, order, { to: 'completed', actor: 'timer' });
    } else if (order.status === 'shipped') {
      await saveOrder(tx, order, { reminded: true });
      tellBuyer(tx, order, releaseReminder(order));
    } else {
      await reportOverdue(tx, await saveOrder(tx, order, { reminded: true }));
    }
  });
}

/** While the processor cannot say that an order is unpaid, it does not expire. */
async function expire(ctx: Context, order: { id: string }): Promise<void> {
  await checkOpenAttempts(ctx, order.id);
  await meetDeadline(ctx, order);
}

// Expiry waits on the processor, so it is swept apart from releases.
export const deadlineSweeps: Sweep[] = [
  {
    name: 'missing webhooks',
    everySeconds: 30,
    run: ctx => sweepDue(ctx, 'payments', watchAttempt),
  },
  {
    name: 'open reversals',
    everySeconds: 10,
    run: ctx => sweepDue(ctx, 'chargebacks', watchReversal),
  },
  {
    name: 'expiry',
    everySeconds: 15,
    run: ctx =>
      sweepDue(ctx, 'orders', expire, sql`status = 'awaiting_payment'`),
  },
  {
    name: 'releases and reminders',
    everySeconds: 15,
    run: ctx =>
      sweepDue(ctx, 'orders', meetDeadline, sql`status <> 'awaiting_payment'`),
  },
];
