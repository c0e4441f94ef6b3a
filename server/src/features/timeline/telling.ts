import type { Actor, AlertKind, EventAlert } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { write, type Write } from '../../db/writes';
import { MAX_SMS_LENGTH } from '../../gateways/senders';
import { links } from '../../links';
import { rooms } from '../../realtime';
import { alertSeller, sendNotice } from '../notices';
import type { OrderRow } from './orderRows';

interface Happening {
  actor: Actor;
  title: string;
  note?: string | null;
}

export interface SellerAlert extends EventAlert {
  kind: AlertKind;
}

export interface BuyerNotice {
  subject: string;
  body: string;
  /** Up to 85 plain characters, with no typed names. */
  sms: string;
}

/** The buyer, the seller and staff all read these words. */
export function timelineEntry(
  tx: Tx,
  order: OrderRow,
  { actor, title, note }: Happening,
): Write {
  return sql`
    insert into order_events (order_id, status, actor, title, note, at)
    values (
      ${order.id}, ${order.status}, ${actor},
      ${title}, ${note || null}, ${tx.now}
    )`;
}

export function addToTimeline(
  tx: Tx,
  order: OrderRow,
  happening: Happening,
): Promise<void> {
  return write(tx, timelineEntry(tx, order, happening));
}

/** Refreshes both sides' open screens. Only the seller's gets the alert. */
export async function announce(
  tx: Tx,
  order: OrderRow,
  sellerAlert?: SellerAlert,
): Promise<void> {
  const { id, storeId, ref, status, escrow } = order;
  const update = { ref, status, escrow };
  const alert =
    sellerAlert &&
    (await alertSeller(tx, { ...sellerAlert, storeId, orderRef: ref }));
  tx.afterCommit(() => {
    if (alert) {
      tx.sockets
        .to(rooms.store(storeId))
        .emit('order:update', { ...update, alert });
      tx.sockets.to(rooms.order(id)).emit('order:update', update);
    } else {
      tx.sockets
        .to([rooms.store(storeId), rooms.order(id)])
        .emit('order:update', update);
    }
  });
}

/** Every message to a buyer carries their order link. */
export function tellBuyer(
  tx: Tx,
  order: OrderRow,
  { subject, body, sms }: BuyerNotice,
): void {
  const link = links.order(tx, order.buyerToken);
  const words = `Rumfa ${order.ref}: ${sms.replaceAll('₦', 'NGN ')}`;
  sendNotice(tx, {
    phone: order.buyerPhone,
    email: order.buyerEmail,
    subject: `${subject} (order ${order.ref})`,
    text: `${body}\n\nYour order: ${link}\n\nKeep this link to yourself. Never send it to the seller.`,
    smsText: `${words.slice(0, MAX_SMS_LENGTH - link.length - 1)} ${link}`,
  });
}
