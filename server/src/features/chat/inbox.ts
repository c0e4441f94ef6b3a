import {
  foldText,
  type Conversation,
  type Page,
  type SearchQuery,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import { inTransaction } from '../../db/transaction';
import { markAlertsSeen } from '../notices';
import { announceUnread } from './events';
import {
  presentConversation,
  presentMessage,
  type MessageRow,
} from './present';
import {
  chatColumns,
  findChat,
  lockChat,
  type Chat,
  type SellerKey,
} from './records';

/** Loads the last message of each chat, and gives a way to show any of them. */
async function presenterFor(
  ctx: Context,
  chats: Chat[],
): Promise<(chat: Chat) => Conversation> {
  const { rows } = await sql<MessageRow>`
    select messages.* from unnest(
      ${chats.map(chat => chat.id)}::uuid[],
      ${chats.map(chat => chat.lastPosition)}::integer[]
    ) as latest (conversation_id, position)
    join messages using (conversation_id, position)`.execute(ctx.db);
  return chat => {
    const last = rows.find(row => row.conversationId === chat.id);
    return presentConversation(
      chat,
      last ? presentMessage(ctx, chat, last) : null,
    );
  };
}

export async function listConversations(
  ctx: Context,
  storeId: string,
  query: SearchQuery,
): Promise<Page<Conversation>> {
  const words = foldText(query.q ?? '').split(' ');
  const patterns = words.map(word => `%${word}%`);
  const chats = await ctx.db
    .selectFrom('conversations')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select(chatColumns)
    .where('storeId', '=', storeId)
    .where('lastPosition', '>', sql.lit(0))
    .where('searchText', 'like', sql<string>`all(${patterns})`)
    .$call(newestFirst(query, 'conversations.seq'))
    .execute();
  return pageOf(chats, query, await presenterFor(ctx, chats));
}

export async function getConversation(
  ctx: Context,
  key: SellerKey,
): Promise<Conversation> {
  const chat = await findChat(ctx, key);
  const present = await presenterFor(ctx, [chat]);
  return present(chat);
}

export function markRead(ctx: Context, key: SellerKey): Promise<void> {
  return inTransaction(ctx, async tx => {
    const chat = await lockChat(tx, key);
    if (chat.unread > 0) {
      await tx.db
        .updateTable('conversations')
        .set({ unread: 0 })
        .where('id', '=', chat.id)
        .execute();
      await markAlertsSeen(tx, chat.storeId, { conversationId: chat.id });
      await announceUnread(tx, chat, 0);
    }
  });
}
