import type { ItemOption, ItemType, SyncState } from '@rumfa/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ItemsTable {
  id: string;
  seq: GeneratedAlways<number>;
  storeId: string;
  name: string;
  type: ItemType;
  priceKobo: number;
  stock: number | null;
  photoIds: Generated<string[]>;
  description: Generated<string>;
  protectDefault: Generated<boolean>;
  active: Generated<boolean>;
  optionLabel: string | null;
  daysToMake: number | null;
  searchTitle: Generated<string>;
  searchWords: Generated<string>;
  metaSyncedAt: Date | null;
  syncState: SyncState | null;
  syncNote: string | null;
  version: number | null;
  deletedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface CatalogueTables {
  items: ItemsTable;
  itemOptions: ItemOption & { itemId: string; position: number };
  catalogueVersions: { storeId: string; version: number };
  itemEdits: {
    storeId: string;
    key: string;
    result: Generated<unknown>;
    createdAt: Date;
  };
}
