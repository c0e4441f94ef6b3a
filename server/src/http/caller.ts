import type { FastifyRequest } from 'fastify';
import { Refusal, signInFirst } from './refusal';

export interface SignedInSeller {
  id: string;
  sessionId: string;
  storeId: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    seller: SignedInSeller | null;
  }
}

type SellerRequest = Pick<FastifyRequest, 'seller'>;

export function sellerOf({ seller }: SellerRequest): SignedInSeller {
  if (!seller) {
    throw signInFirst();
  }
  return seller;
}

export function storeIdOf(request: SellerRequest): string {
  const { storeId } = sellerOf(request);
  if (!storeId) {
    throw new Refusal(404, 'no_store', 'Set up your store first');
  }
  return storeId;
}
