import type { ChatMode, EventAlert, Message } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';
import { rooms } from '../../realtime';
import type { SellerKey } from './records';

function bothSidesOf({ id, storeId }: SellerKey): string[] {
  return [rooms.store(storeId), rooms.conversation(id)];
}

export function announceMessages(
  tx: Tx,
  chat: SellerKey,
  messages: Message[],
): void {
  tx.afterCommit(() => {
    for (const message of messages) {
      tx.sockets.to(bothSidesOf(chat)).emit('message:new', message);
    }
  });
}

export function announceMode(tx: Tx, chat: SellerKey, mode: ChatMode): void {
  tx.afterCommit(() =>
    tx.sockets
      .to(bothSidesOf(chat))
      .emit('conversation:mode', { conversationId: chat.id, mode }),
  );
}

export async function countUnreadChats(
  ctx: Context,
  storeId: string,
): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('conversations')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('storeId', '=', storeId)
    .where('unread', '>', sql.lit(0))
    .executeTakeFirstOrThrow();
  return count;
}

export async function announceUnread(
  tx: Tx,
  { id, storeId }: SellerKey,
  unread: number,
  alert?: EventAlert,
): Promise<void> {
  const unreadChats = await countUnreadChats(tx, storeId);
  tx.afterCommit(() =>
    tx.sockets
      .to(rooms.store(storeId))
      .emit('unread', { conversationId: id, unread, unreadChats, alert }),
  );
}
