import type { Generated } from 'kysely';

export interface FoundationTables {
  installation: { isOnlyRow: Generated<true>; paymentMode: string };
  rateWindows: { key: string; uses: number; endsAt: Date };
}
