import {
  MINUTE_MS,
  later,
  type Alert,
  type AlertKind,
  type EventAlert,
  type Page,
  type PageQuery,
  type SeenAlerts,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { isUrgent } from './reminderWording';

const UNSEEN_FOR_MS = 2 * MINUTE_MS;

interface NewAlert extends EventAlert {
  storeId: string;
  kind: AlertKind;
  orderRef?: string | null;
  conversationId?: string | null;
  itemId?: string | null;
}

/** Makes way for a chat's newest alert, and gives the reminder it inherits. */
async function dropUnseenChatAlert(
  tx: Tx,
  { kind, conversationId }: NewAlert,
): Promise<Date | null> {
  if (kind !== 'chat' || !conversationId) {
    return null;
  }
  const dropped = await tx.db
    .deleteFrom('alerts')
    .where(eb => eb.not(eb.ref('seen')))
    .where(eb => eb.and({ kind, conversationId }))
    .returning('remindAt')
    .executeTakeFirst();
  return dropped?.remindAt ?? null;
}

/** Adds to the seller's alerts, and gives the words for a socket event. */
export async function alertSeller(
  tx: Tx,
  alert: NewAlert,
): Promise<EventAlert> {
  const { storeId, kind, title, body } = alert;
  const remindAt =
    (await dropUnseenChatAlert(tx, alert)) ?? later(tx.now, UNSEEN_FOR_MS);
  await tx.db
    .insertInto('alerts')
    .values({
      storeId,
      kind,
      title,
      body,
      orderRef: alert.orderRef ?? null,
      conversationId: alert.conversationId ?? null,
      itemId: alert.itemId ?? null,
      remindAt: isUrgent(kind) ? remindAt : null,
      createdAt: tx.now,
    })
    .execute();
  return { title, body };
}

export async function listAlerts(
  ctx: Context,
  storeId: string,
  query: PageQuery,
): Promise<Page<Alert>> {
  const rows = await ctx.db
    .selectFrom('alerts')
    .selectAll()
    .where('storeId', '=', storeId)
    .$call(newestFirst(query))
    .execute();
  return pageOf(rows, query, row => ({
    id: row.id,
    kind: row.kind,
    title: row.title,
    body: row.body,
    orderRef: row.orderRef,
    conversationId: row.conversationId,
    itemId: row.itemId,
    seen: row.seen,
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Marks those about one order or one chat, or all when neither is named. */
export async function markAlertsSeen(
  ctx: Context,
  storeId: string,
  { orderRef, conversationId }: SeenAlerts,
): Promise<void> {
  await ctx.db
    .updateTable('alerts')
    .set({ seen: true, remindAt: null })
    .where(eb => eb.not(eb.ref('seen')))
    .where(eb => eb.and({ storeId, orderRef, conversationId }))
    .execute();
}
