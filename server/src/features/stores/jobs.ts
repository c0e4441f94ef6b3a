import type { Job } from '../../db/jobs';

type StoreJob = Job<{ storeId: string }>;

export const payoutAccountChanged: StoreJob = {
  name: 'payout_account_changed',
  keyOf: ({ storeId }) => storeId,
};

/** Enqueued only for a store that is linked to Meta or Google. */
export const storeChanged: StoreJob = {
  name: 'store_changed',
  keyOf: ({ storeId }) => storeId,
};
