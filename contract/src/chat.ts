import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from './chatThread';
import { phoneSchema } from './contact';
import { idSchema, pageQuerySchema, timeSchema } from './http';
import { MINUTE_MS } from './lagosTime';
import { koboSchema } from './money';
import { paragraphSchema } from './text';

export const DEFERRAL_LINE = "I'll ask the seller and get back to you";

/** How long after the seller's last message the assistant takes a chat back. */
export const SELLER_SILENCE_MS = 30 * MINUTE_MS;

/** Always `seller` while the store's assistant is switched off. */
const chatModeSchema = z.enum(['assistant', 'seller']);
export type ChatMode = z.infer<typeof chatModeSchema>;

/** An item as it was when the message was sent. */
const itemCardSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceKobo: koboSchema,
  photoUrl: z.string().nullable(),
  url: z.string(),
});
export type ItemCard = z.infer<typeof itemCardSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The message's place in its conversation, from 1, with no gaps. */
  position: z.int(),
  author: z.enum(['buyer', 'seller', 'assistant']),
  body: z.string(),
  items: z.array(itemCardSchema),
  createdAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  buyerPhone: z.string(),
  buyerName: z.string().nullable(),
  /** Without an order, the number is only what the buyer typed. */
  orderRef: z.string().nullable(),
  mode: chatModeSchema,
  lastSellerMessageAt: timeSchema.nullable(),
  unread: z.int(),
  lastMessage: messageSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** What a buyer may know of their conversation. */
export const buyerChatSchema = conversationSchema
  .pick({ id: true, mode: true, orderRef: true })
  .extend({ storeName: z.string(), storeHandle: z.string() });
export type BuyerChat = z.infer<typeof buyerChatSchema>;

export const newChatSchema = z.strictObject({ buyerPhone: phoneSchema });

export const openedChatSchema = buyerChatSchema.extend({
  chatToken: z.string(),
});
export type OpenedChat = z.infer<typeof openedChatSchema>;

/**
 * `cursor` is a position. `forward` gives the messages after it, from the
 * first; `back` gives those before it, from the latest. A page is oldest first.
 */
export const messagesQuerySchema = pageQuerySchema.extend({
  direction: z
    .enum(['forward', 'back'], 'Choose forward or back')
    .default('forward'),
});
export type MessagesQuery = z.output<typeof messagesQuerySchema>;

export const newMessageSchema = z.strictObject({
  id: idSchema,
  body: paragraphSchema(MAX_MESSAGE_LENGTH).min(1, 'Type a message'),
  /** From a buyer, the item they are looking at; from the seller, a card. */
  itemId: idSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;
