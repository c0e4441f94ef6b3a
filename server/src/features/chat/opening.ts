import {
  foldText,
  formatPhone,
  type Conversation,
  type OpenedChat,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { countUse } from '../../http/rateLimits';
import { notFound } from '../../http/refusal';
import { newToken } from '../../secrets';
import { freshMemory } from '../assistant';
import { getStorefront } from '../stores';
import { getConversation } from './inbox';
import { presentBuyerChat } from './present';
import { findChat } from './records';

interface Parties {
  storeId: string;
  buyerPhone: string;
  buyerName?: string;
  orderId?: string;
  orderRef?: string;
}

/** Starts a conversation, or gives the one that the order already has. */
function startChat(
  ctx: Context,
  parties: Parties,
): Promise<{ id: string; chatToken: string }> {
  const { buyerPhone, buyerName, orderRef } = parties;
  const localPhone = formatPhone(buyerPhone).replaceAll(' ', '');
  return ctx.db
    .insertInto('conversations')
    .values({
      ...parties,
      chatToken: newToken(),
      searchText: foldText(
        [buyerName, orderRef, buyerPhone, localPhone].join(' '),
      ),
      assistantMemory: JSON.stringify(freshMemory()),
      createdAt: ctx.clock.now(),
    })
    .onConflict(existing =>
      existing.column('orderId').doUpdateSet({ buyerPhone }),
    )
    .returning(['id', 'chatToken'])
    .executeTakeFirstOrThrow();
}

function partiesOfOrder(
  ctx: Context,
  order: { buyerToken: string } | { storeId: string; ref: string },
): Promise<Parties> {
  return ctx.db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select([
      'orders.id as orderId',
      'ref as orderRef',
      'storeId',
      'buyerName',
      'buyerPhone',
    ])
    .where(eb => eb.and(order))
    .where('stores.erasedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('order'));
}

async function openForBuyer(
  ctx: Context,
  parties: Parties,
): Promise<OpenedChat> {
  const { chatToken } = await startChat(ctx, parties);
  return { ...presentBuyerChat(await findChat(ctx, { chatToken })), chatToken };
}

/** Always a new conversation: a typed number proves nothing about its owner. */
export async function openStoreChat(
  ctx: Context,
  handle: string,
  buyerPhone: string,
  ip: string,
): Promise<OpenedChat> {
  const { id: storeId } = await getStorefront(ctx, handle);
  await countUse(ctx, 'chatsPerPhone', buyerPhone);
  await countUse(ctx, 'chatsPerIp', ip);
  return openForBuyer(ctx, { storeId, buyerPhone });
}

export async function openPurchaseChat(
  ctx: Context,
  buyerToken: string,
): Promise<OpenedChat> {
  return openForBuyer(ctx, await partiesOfOrder(ctx, { buyerToken }));
}

export async function openOrderChat(
  ctx: Context,
  storeId: string,
  ref: string,
): Promise<Conversation> {
  const parties = await partiesOfOrder(ctx, { storeId, ref });
  const { id } = await startChat(ctx, parties);
  return getConversation(ctx, { id, storeId });
}
