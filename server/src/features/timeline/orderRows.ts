import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import { inTransaction, type Tx } from '../../db/transaction';
import { notFound } from '../../http/refusal';

export interface OrderRow extends Omit<Selectable<Database['orders']>, 'seq'> {
  storeName: string;
}

/** How each kind of caller may name an order: our own code, seller, buyer. */
export type OrderKey =
  | { id: string }
  | { storeId: string; ref: string }
  | { buyerToken: string };

export function matching(key: OrderKey): RawBuilder<boolean> {
  if ('id' in key) {
    return sql`orders.id = ${key.id}`;
  }
  return 'buyerToken' in key
    ? sql`orders.buyer_token = ${key.buyerToken}`
    : sql`orders.ref = ${key.ref} and orders.store_id = ${key.storeId}`;
}

async function readOrder(
  ctx: Context,
  key: OrderKey,
  locking: RawBuilder<unknown>,
): Promise<OrderRow> {
  const { rows } = await sql<OrderRow>`
    select *, (select name from stores where id = orders.store_id) as store_name
    from orders where ${matching(key)} ${locking}`.execute(ctx.db);
  if (!rows[0]) {
    throw notFound('order');
  }
  return rows[0];
}

export function findOrder(ctx: Context, key: OrderKey): Promise<OrderRow> {
  return readOrder(ctx, key, sql``);
}

/** This lock also guards the order's payments, refunds, claims and dispute. */
export function lockOrder(tx: Tx, key: OrderKey): Promise<OrderRow> {
  return readOrder(tx, key, sql`for no key update`);
}

export function withOrder<Result>(
  ctx: Context,
  key: OrderKey,
  act: (tx: Tx, order: OrderRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async tx => act(tx, await lockOrder(tx, key)));
}
