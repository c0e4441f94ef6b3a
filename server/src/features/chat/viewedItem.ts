import type { ShopItem } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { getShopItem } from '../catalogue';
import type { Chat } from './records';

const MESSAGES_IN_SIGHT = 6;

async function isLatestCard(
  tx: Tx,
  chat: Chat,
  itemId: string,
): Promise<boolean> {
  const recent = await tx.db
    .selectFrom('messages')
    .select('items')
    .where('conversationId', '=', chat.id)
    .orderBy('position', 'desc')
    .limit(MESSAGES_IN_SIGHT)
    .execute();
  const cards = recent.find(({ items }) => items.length > 0)?.items;
  return cards?.every(({ id }) => id === itemId) ?? false;
}

/** The card that shows the seller which item's page a buyer writes from, if one is needed. */
export async function viewedItemCards(
  tx: Tx,
  chat: Chat,
  itemId: string | undefined,
): Promise<ShopItem[]> {
  if (!itemId || (await isLatestCard(tx, chat, itemId))) {
    return [];
  }
  try {
    return [await getShopItem(tx, chat.storeHandle, itemId)];
  } catch (error) {
    // The item may have been hidden since the page was opened.
    if (error instanceof Refusal) {
      return [];
    }
    throw error;
  }
}
