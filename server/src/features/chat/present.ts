import type {
  BuyerChat,
  ChatMode,
  Conversation,
  Message,
} from '@rumfa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { ChatTables } from '../../db/tables/chat';
import { links } from '../../links';
import type { Chat } from './records';

export type MessageRow = Selectable<ChatTables['messages']>;

export function modeOf(chat: Chat): ChatMode {
  return chat.assistantEnabled ? chat.mode : 'seller';
}

export function presentMessage(
  ctx: Context,
  chat: Chat,
  row: MessageRow,
): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    position: row.position,
    author: row.author,
    body: row.body,
    items: row.items.map(card => ({
      ...card,
      url: links.item(ctx, chat.storeHandle, card.id),
    })),
    createdAt: row.createdAt.toISOString(),
  };
}

export function presentConversation(
  chat: Chat,
  lastMessage: Message | null,
): Conversation {
  return {
    id: chat.id,
    storeId: chat.storeId,
    buyerPhone: chat.buyerPhone,
    buyerName: chat.buyerName,
    orderRef: chat.orderRef,
    mode: modeOf(chat),
    lastSellerMessageAt: chat.lastSellerMessageAt?.toISOString() ?? null,
    unread: chat.unread,
    lastMessage,
  };
}

export function presentBuyerChat(chat: Chat): BuyerChat {
  const { id, orderRef, storeName, storeHandle } = chat;
  return { id, mode: modeOf(chat), orderRef, storeName, storeHandle };
}
