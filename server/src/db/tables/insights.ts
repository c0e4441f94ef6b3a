import type { Generated } from 'kysely';

interface Interest {
  storeId: string;
  itemId: string;
  buyerKey: string;
}

export interface InsightsTables {
  itemSales: { itemId: string; day: string; units: number };
  viewEvents: Interest & { at: Date };
  knownViewers: {
    storeId: string;
    viewerKey: string;
    buyerKey: string;
    merged: Generated<boolean>;
  };
  itemInterest: Interest & { lastDay: string; earlierDay: string | null };
  visitedStores: { storeId: string };
}
