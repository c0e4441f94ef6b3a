export const SYNC_FAILED = 'Sync failed – retry';
