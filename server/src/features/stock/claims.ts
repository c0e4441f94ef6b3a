import { MINUTE_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { lockItems, moveStock, type StockMove } from '../catalogue';
import type { OrderRow } from '../timeline';
import {
  CLAIM_MINUTES,
  findShortages,
  shortagesGiven,
  type Need,
  type Shortage,
} from './shortages';

interface Claim extends Need {
  expiresAt: Date;
}

function holderOf(order: OrderRow): string {
  return order.payLinkId ?? order.id;
}

function claimEnd(tx: Tx): Date {
  return later(tx.now, CLAIM_MINUTES * MINUTE_MS);
}

function movesOf(needs: Need[], sign: 1 | -1): StockMove[] {
  return needs.map(need => ({ ...need, delta: sign * need.qty }));
}

/** Sets units aside for a new order. The caller has locked and counted them. */
export async function claimStock(
  tx: Tx,
  order: OrderRow,
  needs: Need[],
): Promise<void> {
  await sql`
    insert into stock_claims (order_id, holder_id, expires_at, item_id, option_id, qty)
    select ${order.id}, ${holderOf(order)}, ${claimEnd(tx)}, needs.*
    from json_to_recordset(${JSON.stringify(needs)})
      as needs ("itemId" uuid, "optionId" uuid, qty integer)`.execute(tx.db);
}

/** Locks the order's items. A lapsed claim may have only unclaimed units. */
async function recount(
  tx: Tx,
  order: OrderRow,
): Promise<{ claims: Claim[]; shortage?: Shortage }> {
  const { rows: claims } = await sql<Claim>`
    select item_id, option_id, qty, expires_at from stock_claims
    where order_id = ${order.id}`.execute(tx.db);
  const itemIds = claims.map(claim => claim.itemId);
  const items = await lockItems(tx, order.storeId, itemIds);
  const [shortage] = claims.every(claim => claim.expiresAt > tx.clock.now())
    ? shortagesGiven(items, claims, [])
    : await findShortages(tx, items, claims, holderOf(order));
  return { claims, shortage };
}

export async function renewClaims(tx: Tx, order: OrderRow): Promise<void> {
  const { shortage } = await recount(tx, order);
  if (shortage) {
    throw conflict('out_of_stock', shortage.message);
  }
  await tx.db
    .updateTable('stockClaims')
    .set({ expiresAt: claimEnd(tx) })
    .where('orderId', '=', order.id)
    .execute();
}

/** Takes all of the order's units, or none and answers false. */
export async function takeStock(tx: Tx, order: OrderRow): Promise<boolean> {
  const { claims, shortage } = await recount(tx, order);
  if (claims.length > 0 && !shortage) {
    await sql`update stock_claims set taken = true where order_id = ${order.id}`.execute(
      tx.db,
    );
    await moveStock(tx, order.storeId, movesOf(claims, -1));
  }
  return !shortage;
}

/** Ends the order's claims, and puts back only the units that it took. */
export async function releaseStock(tx: Tx, order: OrderRow): Promise<void> {
  const claims = await tx.db
    .deleteFrom('stockClaims')
    .where('orderId', '=', order.id)
    .returning(['itemId', 'optionId', 'qty', 'taken'])
    .execute();
  const taken = claims.filter(claim => claim.taken);
  if (taken.length > 0) {
    await moveStock(tx, order.storeId, movesOf(taken, 1));
  }
}
