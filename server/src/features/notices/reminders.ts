import { HOUR_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { sendSellerNotice } from './delivery';
import { reminderOf, type UrgentKind } from './reminderWording';

const ALERTS_AT_ONCE = 200;

/** A store's alerts of one kind share a message. */
interface DueAlerts {
  storeId: string;
  kind: UrgentKind;
  alerts: {
    id: string;
    title: string;
    body: string;
    orderRef: string | null;
  }[];
}

async function claimDueAlerts(tx: Tx): Promise<DueAlerts[]> {
  const { rows } = await sql<DueAlerts>`
    with due as (
      select id from alerts where remind_at <= ${tx.now}
      order by remind_at limit ${ALERTS_AT_ONCE} for update skip locked
    ), claimed as (
      update alerts set remind_at = null from due where alerts.id = due.id
      returning alerts.*
    )
    select store_id, kind, json_agg(json_build_object(
      'id', id, 'title', title, 'body', body, 'orderRef', order_ref
    ) order by seq) as alerts
    from claimed group by store_id, kind order by store_id`.execute(tx.db);
  return rows;
}

/** False when the seller was told of waiting chats within the last hour. */
async function startQuietHour(tx: Tx, storeId: string): Promise<boolean> {
  const quietUntil = later(tx.now, HOUR_MS);
  const started = await tx.db
    .insertInto('chatReminders')
    .values({ storeId, quietUntil })
    .onConflict(existing =>
      existing
        .column('storeId')
        .doUpdateSet({ quietUntil })
        .where('chatReminders.quietUntil', '<=', tx.now),
    )
    .returning('storeId')
    .executeTakeFirst();
  return started !== undefined;
}

async function waitForQuietHour(tx: Tx, due: DueAlerts): Promise<void> {
  await sql`
    update alerts set remind_at = quiet_until from chat_reminders
    where chat_reminders.store_id = ${due.storeId}
      and alerts.id = any(${due.alerts.map(({ id }) => id)})`.execute(tx.db);
}

export function remindSellers(ctx: Context): Promise<number> {
  return inTransaction(ctx, async tx => {
    const groups = await claimDueAlerts(tx);
    for (const due of groups) {
      if (due.kind === 'chat' && !(await startQuietHour(tx, due.storeId))) {
        await waitForQuietHour(tx, due);
      } else {
        await sendSellerNotice(
          tx,
          due.storeId,
          reminderOf(due.kind, due.alerts),
        );
      }
    }
    return groups.length;
  });
}
