import type { Balances } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { Tx } from '../../db/transaction';

export type StoreBalances = Database['balances'];

export function readBalances(
  ctx: Context,
  storeId: string,
): Promise<StoreBalances> {
  return ctx.db
    .selectFrom('balances')
    .selectAll()
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
}

/**
 * This one lock guards a store's balances, shares and payouts; posting takes it
 * too. Locks go in one order: order, pay link, items, store, balances.
 */
export function lockBalances(tx: Tx, storeId: string): Promise<StoreBalances> {
  return tx.db
    .selectFrom('balances')
    .selectAll()
    .where('storeId', '=', storeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function presentBalances(balances: StoreBalances): Balances {
  return {
    availableKobo: balances.available + balances.unfunded + balances.payingOut,
    heldKobo: balances.held,
    debtKobo: balances.debt,
  };
}

export async function getBalances(
  ctx: Context,
  storeId: string,
): Promise<Balances> {
  return presentBalances(await readBalances(ctx, storeId));
}
