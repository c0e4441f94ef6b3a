import type { Generated } from 'kysely';

export interface SellersTable {
  id: Generated<string>;
  /** The phone number or e-mail address that signs in. */
  authId: string;
  phone: string | null;
  email: string | null;
  createdAt: Date;
}

export interface AccountsTables {
  sellers: SellersTable;
  sessions: {
    id: Generated<string>;
    sellerId: string;
    tokenHash: string;
    lastUsedAt: Date;
  };
  codes: { key: string; codeHash: string; tries: number; expiresAt: Date };
  photos: {
    id: string;
    sellerId: string | null;
    orderId: string | null;
    /** Whether anything showed it when `keepUntil` was last moved on. */
    inUse: Generated<boolean>;
    keepUntil: Date;
  };
}
