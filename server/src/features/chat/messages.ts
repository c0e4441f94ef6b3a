import type { Message, MessagesQuery, Page, ShopItem } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { pageOf, seqBefore } from '../../db/paging';
import type { StoredCard } from '../../db/tables/chat';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { announceMessages, announceMode } from './events';
import { modeOf, presentMessage } from './present';
import { findChat, type Chat, type ChatKey } from './records';

export interface Draft extends Pick<Message, 'id' | 'author' | 'body'> {
  items: ShopItem[];
}

type Changes = Pick<Chat, 'mode' | 'unread' | 'assistantMemory'> &
  Partial<Pick<Chat, 'lastSellerMessageAt'>>;

export async function listMessages(
  ctx: Context,
  key: ChatKey,
  query: MessagesQuery,
): Promise<Page<Message>> {
  const chat = await findChat(ctx, key);
  const goesBack = query.direction === 'back';
  const from = goesBack ? seqBefore(query) : Number(query.cursor ?? 0);
  const rows = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .select('position as seq')
    .where('conversationId', '=', chat.id)
    .where('position', goesBack ? '<' : '>', sql<number>`${from}::bigint`)
    .orderBy('position', goesBack ? 'desc' : 'asc')
    .limit(query.limit + 1)
    .execute();
  const page = pageOf(rows, query, row => presentMessage(ctx, chat, row));
  return goesBack ? { ...page, data: page.data.reverse() } : page;
}

/** The end of an order's chat. Null if nobody has written in one. */
export async function readOrderChat(
  ctx: Context,
  orderId: string,
  limit: number,
): Promise<Page<Message> | null> {
  const key = await ctx.db
    .selectFrom('conversations')
    .select(['id', 'storeId'])
    .where('orderId', '=', orderId)
    .where('lastPosition', '>', 0)
    .executeTakeFirst();
  return key ? listMessages(ctx, key, { direction: 'back', limit }) : null;
}

/** What an earlier send under this id gave: the message, then any reply to it. */
export async function findSent(
  tx: Tx,
  chat: Chat,
  { id, author }: Draft,
): Promise<Message[]> {
  const inChat = tx.db
    .selectFrom('messages')
    .where('conversationId', '=', chat.id);
  const rows = await inChat
    .selectAll()
    .where('position', '>=', inChat.select('position').where('id', '=', id))
    .orderBy('position')
    .limit(2)
    .execute();
  if (rows[0] && rows[0].author !== author) {
    throw conflict('id_taken', 'Another message has that id', 'id');
  }
  return rows
    .filter(row => row.id === id || row.author === 'assistant')
    .map(row => presentMessage(tx, chat, row));
}

function cardOf({ id, name, priceKobo, photos }: ShopItem): StoredCard {
  return { id, name, priceKobo, photoUrl: photos[0] ?? null };
}

/** Adds to a locked conversation, and tells both sides once that commits. */
export async function appendMessages(
  tx: Tx,
  chat: Chat,
  drafts: Draft[],
  changes: Changes,
): Promise<Message[]> {
  const rows = await tx.db
    .with('changed', db =>
      db
        .updateTable('conversations')
        .set({
          ...changes,
          assistantMemory: JSON.stringify(changes.assistantMemory),
          lastPosition: chat.lastPosition + drafts.length,
          seq: sql`default`,
        })
        .where('id', '=', chat.id),
    )
    .insertInto('messages')
    .values(
      drafts.map((draft, index) => ({
        ...draft,
        conversationId: chat.id,
        position: chat.lastPosition + index + 1,
        items: JSON.stringify(draft.items.map(cardOf)),
        createdAt: tx.now,
      })),
    )
    .returningAll()
    .execute();
  const mode = modeOf({ ...chat, ...changes });
  if (mode !== modeOf(chat)) {
    announceMode(tx, chat, mode);
  }
  const messages = rows.map(row => presentMessage(tx, chat, row));
  announceMessages(tx, chat, messages);
  return messages;
}
