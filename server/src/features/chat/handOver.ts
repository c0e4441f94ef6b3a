import { SELLER_SILENCE_MS, later, type ChatMode } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { rooms } from '../../realtime';
import { announceMode } from './events';
import { modeOf } from './present';
import { lockChat, type Chat, type SellerKey } from './records';

const CHATS_AT_ONCE = 200;

function silentSince(tx: Tx): Date {
  return later(tx.now, -SELLER_SILENCE_MS);
}

/** Who has the chat at this instant, even if the sweep has not come round. */
export function modeNow(tx: Tx, { mode, lastSellerMessageAt }: Chat): ChatMode {
  return lastSellerMessageAt && lastSellerMessageAt > silentSince(tx)
    ? mode
    : 'assistant';
}

export function returnToAssistant(ctx: Context, key: SellerKey): Promise<void> {
  return inTransaction(ctx, async tx => {
    const chat = await lockChat(tx, key);
    if (!chat.assistantEnabled) {
      throw conflict(
        'assistant_off',
        'Turn the assistant on in your store settings first',
      );
    }
    if (chat.mode === 'seller') {
      await tx.db
        .updateTable('conversations')
        .set({ mode: 'assistant' })
        .where('id', '=', chat.id)
        .execute();
      announceMode(tx, chat, 'assistant');
    }
  });
}

export function returnSilentChats(ctx: Context): Promise<number> {
  return inTransaction(ctx, async tx => {
    const { rows } = await sql<SellerKey & Pick<Chat, 'assistantEnabled'>>`
      with silent as (
        select id from conversations
        where mode = 'seller' and last_seller_message_at <= ${silentSince(tx)}
        limit ${CHATS_AT_ONCE} for update skip locked
      )
      update conversations set mode = 'assistant' from silent, stores
      where conversations.id = silent.id and stores.id = store_id
      returning conversations.id, store_id, assistant_enabled`.execute(tx.db);
    for (const chat of rows.filter(row => row.assistantEnabled)) {
      announceMode(tx, chat, 'assistant');
    }
    return rows.length;
  });
}

/**
 * Says who replies now that the store's assistant is on or off. A store may
 * have thousands of chats, so only those that a buyer has open are told.
 */
export async function announceSwitch(
  ctx: Context,
  storeId: string,
): Promise<void> {
  const buyers = await ctx.sockets.in(rooms.storeChats(storeId)).fetchSockets();
  const chatTokens = new Set<string>(
    buyers.map(({ handshake }) => handshake.auth.chatToken),
  );
  for (const chatToken of chatTokens) {
    await inTransaction(ctx, async tx => {
      const chat = await lockChat(tx, { chatToken });
      if (chat.mode === 'assistant') {
        announceMode(tx, chat, modeOf(chat));
      }
    });
  }
}
