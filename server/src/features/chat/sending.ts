import { randomUUID } from 'node:crypto';
import {
  formatPhone,
  type EventAlert,
  type Message,
  type NewMessage,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { countUse } from '../../http/rateLimits';
import { hideOrderLinks } from '../../links';
import { freshMemory, replyTo, type Memory, type Reply } from '../assistant';
import { getShopItem } from '../catalogue';
import { alertSeller, markAlertsSeen } from '../notices';
import { announceUnread } from './events';
import { modeNow } from './handOver';
import { knowledgeOf } from './knowledge';
import { appendMessages, findSent, type Draft } from './messages';
import { findChat, lockChat, type Chat, type SellerKey } from './records';
import { viewedItemCards } from './viewedItem';

const ALERT_LENGTH = 140;

const needsSeller = (reply: Reply | null): boolean => reply?.deferred ?? true;

function callSeller(tx: Tx, chat: Chat, body: string): Promise<EventAlert> {
  const buyer = chat.buyerName ?? formatPhone(chat.buyerPhone);
  const start = [...body].slice(0, ALERT_LENGTH).join('');
  return alertSeller(tx, {
    storeId: chat.storeId,
    kind: 'chat',
    title: `${buyer} is waiting for your reply`,
    body: start === body ? body : `${start}…`,
    conversationId: chat.id,
  });
}

async function recordExchange(
  tx: Tx,
  chat: Chat,
  question: Draft,
  reply: Reply | null,
): Promise<Message[]> {
  const drafts = [question];
  if (reply) {
    const { body, items } = reply;
    drafts.push({ id: randomUUID(), author: 'assistant', body, items });
  }
  const unread = chat.unread + 1;
  const messages = await appendMessages(tx, chat, drafts, {
    mode: modeNow(tx, chat),
    unread,
    assistantMemory: reply?.memory ?? freshMemory(),
  });
  const alert = needsSeller(reply)
    ? await callSeller(tx, chat, question.body)
    : undefined;
  await announceUnread(tx, chat, unread, alert);
  return messages;
}

/**
 * The reply is decided and stored with the question, under the conversation's
 * lock, so none can follow a message from the seller.
 */
export async function sendAsBuyer(
  ctx: Context,
  chatToken: string,
  { id, body, itemId }: NewMessage,
): Promise<Message[]> {
  const { storeId, assistantEnabled } = await findChat(ctx, { chatToken });
  await countUse(ctx, 'messagesPerChat', chatToken);
  const knowledge = assistantEnabled && (await knowledgeOf(ctx, storeId));
  const question: Draft = {
    id,
    author: 'buyer',
    body: hideOrderLinks(body),
    items: [],
  };
  return inTransaction(ctx, async tx => {
    const chat = await lockChat(tx, { chatToken });
    const sent = await findSent(tx, chat, question);
    if (sent.length > 0) {
      return sent;
    }
    const reply =
      knowledge && chat.assistantEnabled && modeNow(tx, chat) === 'assistant'
        ? replyTo({
            ...knowledge,
            memory: chat.assistantMemory as Memory,
            message: body,
            viewedItemId: itemId,
          })
        : null;
    const items = needsSeller(reply)
      ? await viewedItemCards(tx, chat, itemId)
      : [];
    return recordExchange(tx, chat, { ...question, items }, reply);
  });
}

export async function sendAsSeller(
  ctx: Context,
  key: SellerKey,
  { id, body, itemId }: NewMessage,
): Promise<Message[]> {
  await countUse(ctx, 'messagesPerChat', `${key.storeId}:${key.id}`);
  const draft: Draft = { id, author: 'seller', body, items: [] };
  return inTransaction(ctx, async tx => {
    const chat = await lockChat(tx, key);
    const sent = await findSent(tx, chat, draft);
    if (sent.length > 0) {
      return sent;
    }
    const items = itemId
      ? [await getShopItem(tx, chat.storeHandle, itemId)]
      : [];
    const messages = await appendMessages(tx, chat, [{ ...draft, items }], {
      mode: 'seller',
      lastSellerMessageAt: tx.now,
      unread: 0,
      assistantMemory: freshMemory(itemId),
    });
    await markAlertsSeen(tx, chat.storeId, { conversationId: chat.id });
    await announceUnread(tx, chat, 0);
    return messages;
  });
}
