import type { ChatMode, ItemCard, Message } from '@rumfa/contract';
import type { Generated, JSONColumnType } from 'kysely';

/** A card's link is made when it is shown, as a store's handle can change. */
export type StoredCard = Omit<ItemCard, 'url'>;

export interface ChatTables {
  conversations: {
    id: Generated<string>;
    seq: Generated<number>;
    storeId: string;
    orderId: string | null;
    orderRef: string | null;
    chatToken: string;
    buyerPhone: string;
    buyerName: string | null;
    searchText: string;
    mode: Generated<ChatMode>;
    lastSellerMessageAt: Date | null;
    lastPosition: Generated<number>;
    unread: Generated<number>;
    assistantMemory: JSONColumnType<object>;
    createdAt: Date;
  };
  messages: {
    conversationId: string;
    position: number;
    id: string;
    author: Message['author'];
    body: string;
    items: JSONColumnType<StoredCard[]>;
    createdAt: Date;
  };
}
