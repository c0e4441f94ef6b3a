import type { OpenedChat } from '@rumfa/contract';
import type { Owner } from '../redux/types';

export type Side = 'seller' | 'buyer';

/** A conversation as one of its two sides reaches it. */
export interface ChatAddress {
  side: Side;
  id: string;
  path: string;
}

export const ownerOf: Record<Side, Owner> = {
  seller: 'seller',
  buyer: 'phone',
};

export function sellerChat(id: string): ChatAddress {
  return { side: 'seller', id, path: `/api/conversations/${id}` };
}

export function buyerChat({ id, chatToken }: OpenedChat): ChatAddress {
  return { side: 'buyer', id, path: `/api/chats/${chatToken}` };
}
