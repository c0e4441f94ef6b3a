import { z } from 'zod';
import type { Alert } from './alerts';
import type { ChatMode, Message } from './chat';
import type { Order } from './orders';
import { linkTokenSchema } from './purchases';

/** A socket proves who it is with one of these in its handshake's `auth`. */
export const handshakeSchema = z.object({
  token: linkTokenSchema.optional(),
  buyerToken: linkTokenSchema.optional(),
  chatToken: linkTokenSchema.optional(),
});
export type Handshake = z.infer<typeof handshakeSchema>;

/** Set on an event that the seller's phone should raise a notification for. */
export type EventAlert = Pick<Alert, 'title' | 'body'>;

export interface OrderUpdate extends Pick<Order, 'ref' | 'status' | 'escrow'> {
  alert?: EventAlert;
}

export interface ModeUpdate {
  conversationId: string;
  mode: ChatMode;
}

export interface UnreadUpdate {
  conversationId: string;
  unread: number;
  /** How many of the store's conversations have unread messages. */
  unreadChats: number;
  alert?: EventAlert;
}

export interface ServerEvents {
  'order:update': (update: OrderUpdate) => void;
  'payout:update': (update: { id: string }) => void;
  'message:new': (message: Message) => void;
  'conversation:mode': (update: ModeUpdate) => void;
  unread: (update: UnreadUpdate) => void;
}
