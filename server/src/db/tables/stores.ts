import type {
  AlertKind,
  Category,
  DeliveryArea,
  GoogleProfileStatus,
  OpeningHours,
} from '@rumfa/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface StoresTable {
  id: Generated<string>;
  sellerId: string;
  name: string;
  handle: string;
  category: Category;
  city: string;
  logoPhotoId: string | null;
  bankCode: string;
  bankName: string;
  accountNumber: string;
  accountName: string;
  payoutRecipientCode: string | null;
  payoutsPausedUntil: Date | null;
  assistantEnabled: Generated<boolean>;
  metaLinked: Generated<boolean>;
  googleProfileStatus: Generated<GoogleProfileStatus>;
  paused: Generated<boolean>;
  openingHours: ColumnType<OpeningHours | null, string | null, string | null>;
  deliveryAreas: ColumnType<DeliveryArea[], string | undefined, string>;
  pickupAddress: string | null;
  completedOrders: Generated<number>;
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
  erasedAt: Date | null;
  createdAt: Date;
}

interface AlertsTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  storeId: string;
  kind: AlertKind;
  title: string;
  body: string;
  orderRef: string | null;
  conversationId: string | null;
  itemId: string | null;
  seen: Generated<boolean>;
  /** When to tell the seller by SMS or e-mail, unless they see it first. */
  remindAt: Date | null;
  createdAt: Date;
}

export interface StoresTables {
  stores: StoresTable;
  storeHandles: { digest: Buffer; storeId: string | null };
  alerts: AlertsTable;
  chatReminders: { storeId: string; quietUntil: Date };
}
