import type {
  Channel,
  GoogleDetails,
  GoogleStep,
  LinkState,
  ListingMatch,
  VerificationMethod,
} from '@rumfa/contract';
import type { ColumnType, Generated } from 'kysely';
import type { MetaCatalog, Rejections } from '../../gateways/channels';

/** Written as text, since pg would send an array as a PostgreSQL array. */
type JsonList<Row> = ColumnType<Row[], string | undefined, string>;

export interface SentItem {
  itemId: string;
  /** Tells whether the item has changed since it was sent. */
  mark: string;
  removedIds: string[];
}

export interface SentBatch {
  handle: string;
  sentAt: number;
  items: SentItem[];
  rejections: Rejections;
}

interface StoreChannel {
  storeId: string;
  channel: Channel;
}

export interface ChannelLinksTable extends StoreChannel {
  state: Exclude<LinkState, 'not_configured'>;
  sealedToken: string | null;
  expiresAt: Date | null;
  dueAt: Date | null;
  pausedUntil: Date;
  leaseId: string | null;
  leasedUntil: Date;
  woken: Generated<boolean>;
  attempts: Generated<number>;
  failure: string | null;
}

export interface GoogleProfilesTable {
  storeId: string;
  step: GoogleStep;
  details: GoogleDetails;
  requestId: string;
  problem: string | null;
  matches: JsonList<ListingMatch>;
  passedOver: Generated<string[]>;
  listingId: string | null;
  mapsUrl: string | null;
  methods: JsonList<VerificationMethod>;
  codeSentBy: VerificationMethod | null;
  verificationId: string | null;
  checkAt: Date;
  syncedMark: string | null;
  services: number | null;
}

export interface ChannelsTables {
  channelConsents: StoreChannel & {
    stateHash: string | null;
    ticketHash: string | null;
    sealedCode: string | null;
    expiresAt: Date;
  };
  channelLinks: ChannelLinksTable;
  channelListings: StoreChannel & { id: string };
  metaCatalogs: {
    storeId: string;
    catalog: MetaCatalog | null;
    storeMark: string | null;
    batch: SentBatch | null;
  };
  googleProfiles: GoogleProfilesTable;
}
