import type { Job } from '../../db/jobs';
import type { Tx } from '../../db/transaction';
import type { StoreRow } from './present';

type StoreJob = Job<{ storeId: string }>;

export const payoutAccountChanged: StoreJob = {
  name: 'payout_account_changed',
  keyOf: ({ storeId }) => storeId,
};

export const assistantSwitched: StoreJob = {
  name: 'assistant_switched',
  keyOf: ({ storeId }) => storeId,
};

export const storeChanged: StoreJob = {
  name: 'store_changed',
  keyOf: ({ storeId }) => storeId,
};

/** Tells Meta and Google, if the store is linked to either. */
export function announceChange(tx: Tx, store: StoreRow): void {
  if (store.metaLinked || store.googleProfileStatus !== 'none') {
    tx.enqueue(storeChanged, { storeId: store.id });
  }
}
