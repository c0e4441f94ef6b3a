/** One thing that a buyer can buy, under the id that the channel knows it by. */
export interface Listing {
  id: string;
}

export interface Removal {
  removeId: string;
}

/** Sends items to one store's place on a channel, any number in one call. */
export interface ChannelSync<Item extends Listing, Receipt> {
  push(...items: (Item | Removal)[]): Promise<Receipt>;
}

export interface Grant {
  token: string;
  /** Null for a token that lasts until it is revoked. */
  lifeSeconds: number | null;
}

/** The OAuth half of a channel. */
export interface Linkable {
  consentUrl(state: string, redirectUri: string): string;
  exchange(code: string, redirectUri: string): Promise<Grant>;
  revoke(token: string): Promise<void>;
}

/** The `code` of a channel's `GatewayError`, where it asks for its own answer. */
export const channelCodes = {
  expired: 'expired',
  revoked: 'revoked',
  throttled: 'throttled',
  /** The catalogue or listing no longer exists. */
  gone: 'gone',
  /** What was sent is wrong, and the message says how, in words for a seller. */
  rejected: 'rejected',
} as const;
