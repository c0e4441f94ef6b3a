import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { ChatTables } from '../../db/tables/chat';
import type { Tx } from '../../db/transaction';
import { notFound } from '../../http/refusal';

/** A conversation with its store's part in it. The buyer's token is left out. */
export interface Chat
  extends Omit<
    Selectable<ChatTables['conversations']>,
    'chatToken' | 'orderId' | 'searchText' | 'createdAt'
  > {
  storeName: string;
  storeHandle: string;
  assistantEnabled: boolean;
}

export const chatColumns = [
  'conversations.id',
  'conversations.seq',
  'storeId',
  'orderRef',
  'buyerPhone',
  'buyerName',
  'mode',
  'lastSellerMessageAt',
  'lastPosition',
  'unread',
  'assistantMemory',
  'stores.name as storeName',
  'stores.handle as storeHandle',
  'stores.assistantEnabled',
] as const;

export type SellerKey = { id: string; storeId: string };

/** What proves a right to a conversation: its token, or owning its store. */
export type ChatKey = SellerKey | { chatToken: string };

function selectChat(ctx: Context, key: ChatKey, lock: boolean): Promise<Chat> {
  return ctx.db
    .selectFrom('conversations')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select(chatColumns)
    .where(eb =>
      'chatToken' in key
        ? eb('chatToken', '=', key.chatToken)
        : eb.and({ 'conversations.id': key.id, storeId: key.storeId }),
    )
    .$if(lock, query => query.forUpdate('conversations'))
    .executeTakeFirstOrThrow(() => notFound('chat'));
}

export function findChat(ctx: Context, key: ChatKey): Promise<Chat> {
  return selectChat(ctx, key, false);
}

/** Every change to a conversation takes this lock first, so they have an order. */
export function lockChat(tx: Tx, key: ChatKey): Promise<Chat> {
  return selectChat(tx, key, true);
}
