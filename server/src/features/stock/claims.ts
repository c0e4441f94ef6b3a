import { MINUTE_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import type { Write } from '../../db/writes';
import { conflict } from '../../http/refusal';
import {
  lockItems,
  moveStock,
  type ItemRecord,
  type StockMove,
} from '../catalogue';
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
export function newClaims(tx: Tx, order: OrderRow, needs: Need[]): Write {
  return sql`
    insert into stock_claims (order_id, holder_id, expires_at, item_id, option_id, qty)
    select ${order.id}, ${holderOf(order)}, ${claimEnd(tx)}, needs.*
    from json_to_recordset(${JSON.stringify(needs)})
      as needs ("itemId" uuid, "optionId" uuid, qty integer)`;
}

function lockClaimed(
  tx: Tx,
  order: OrderRow,
  claims: Need[],
): Promise<ItemRecord[]> {
  return lockItems(
    tx,
    order.storeId,
    claims.map(claim => claim.itemId),
  );
}

/** A live claim needs only the stock. A lapsed one yields to others' claims. */
async function shortageOf(
  tx: Tx,
  order: OrderRow,
  items: ItemRecord[],
  claims: Claim[],
): Promise<Shortage | undefined> {
  const [shortage] = claims.every(claim => claim.expiresAt > tx.clock.now())
    ? shortagesGiven(items, claims, [])
    : await findShortages(tx, items, claims, holderOf(order));
  return shortage;
}

export async function renewClaims(tx: Tx, order: OrderRow): Promise<void> {
  const claims = await tx.db
    .selectFrom('stockClaims')
    .selectAll()
    .where('orderId', '=', order.id)
    .execute();
  const items = await lockClaimed(tx, order, claims);
  const shortage = await shortageOf(tx, order, items, claims);
  if (shortage) {
    throw conflict('out_of_stock', shortage.message);
  }
  await tx.db
    .updateTable('stockClaims')
    .set({ expiresAt: claimEnd(tx) })
    .where('orderId', '=', order.id)
    .execute();
}

async function markClaims(
  tx: Tx,
  order: OrderRow,
  taken: boolean,
): Promise<Claim[]> {
  const { rows } = await sql<Claim>`
    update stock_claims set taken = ${taken} where order_id = ${order.id}
    returning item_id, option_id, qty, expires_at`.execute(tx.db);
  return rows;
}

/** Takes all of the order's units, or none and answers false. */
export async function takeStock(tx: Tx, order: OrderRow): Promise<boolean> {
  const claims = await markClaims(tx, order, true);
  const items = await lockClaimed(tx, order, claims);
  if (await shortageOf(tx, order, items, claims)) {
    await markClaims(tx, order, false);
    return false;
  }
  await moveStock(tx, order.storeId, items, movesOf(claims, -1));
  return true;
}

/** Ends the order's claims, and puts back only the units that it took. */
export async function releaseStock(tx: Tx, order: OrderRow): Promise<void> {
  const claims = await tx.db
    .deleteFrom('stockClaims')
    .where('orderId', '=', order.id)
    .returning(['itemId', 'optionId', 'qty', 'taken'])
    .execute();
  const taken = claims.filter(claim => claim.taken);
  const items = await lockClaimed(tx, order, taken);
  await moveStock(tx, order.storeId, items, movesOf(taken, 1));
}
