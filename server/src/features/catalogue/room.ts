import { MAX_STORE_ITEMS, countOf } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';

export async function requireRoom(
  tx: Tx,
  storeId: string,
  newItems: number,
): Promise<void> {
  const { held } = await tx.db
    .selectFrom('items')
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (newItems > 0 && held + newItems > MAX_STORE_ITEMS) {
    const most = countOf(MAX_STORE_ITEMS, 'item');
    throw conflict(
      'store_full',
      `A store holds at most ${most}. Delete some that you no longer sell`,
    );
  }
}
