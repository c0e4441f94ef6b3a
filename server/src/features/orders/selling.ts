import type {
  Order,
  OrderQuery,
  Page,
  SellerRefund,
  Shipment,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { pageOf } from '../../db/paging';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { isStillHere, lockShare, placeShare } from '../payouts';
import {
  addToTimeline,
  announce,
  withOrder,
  type OrderKey,
  type OrderRow,
} from '../timeline';
import { cancelUnpaid } from './cancelling';
import { moveOrder } from './moveOrder';
import { readOrder, readOrders } from './reading';
import { saveOrder } from './saving';
import { obstacleToProtecting } from './stateTable';
import { sellerView } from './views';

/** The seller's view, which staff are shown too. */
export async function getOrder(ctx: Context, key: OrderKey): Promise<Order> {
  return sellerView(ctx, await readOrder(ctx, key));
}

export async function listOrders(
  ctx: Context,
  storeId: string,
  query: OrderQuery,
): Promise<Page<Order>> {
  const orders = await readOrders(ctx, storeId, query);
  return pageOf(orders, query, order => sellerView(ctx, order));
}

export async function shipOrder(
  ctx: Context,
  key: OrderKey,
  { trackingNote }: Shipment,
): Promise<Order> {
  await withOrder(ctx, key, (tx, order) =>
    moveOrder(tx, order, {
      to: 'shipped',
      actor: 'seller',
      note: trackingNote,
      changes: { trackingNote: trackingNote || null },
    }),
  );
  return getOrder(ctx, key);
}

export async function cancelOrder(ctx: Context, key: OrderKey): Promise<Order> {
  await cancelUnpaid(ctx, key, 'seller');
  return getOrder(ctx, key);
}

export async function refundOrder(
  ctx: Context,
  key: OrderKey,
  { reason }: SellerRefund,
): Promise<Order> {
  await withOrder(ctx, key, (tx, order) =>
    moveOrder(tx, order, { to: 'refunded', actor: 'seller', note: reason }),
  );
  return getOrder(ctx, key);
}

async function protect(tx: Tx, before: OrderRow): Promise<void> {
  if (before.protected) {
    return;
  }
  const locked = before.paidAt && (await lockShare(tx, before));
  const obstacle = obstacleToProtecting(
    before,
    locked !== null && isStillHere(locked.share, locked.balances.available),
  );
  if (obstacle) {
    throw conflict('not_allowed', obstacle);
  }
  const order = await saveOrder(tx, before, { protected: true });
  await placeShare(tx, order);
  await addToTimeline(tx, order, {
    actor: 'seller',
    title: 'Protection turned on',
  });
  await announce(tx, order);
}

export async function protectOrder(
  ctx: Context,
  key: OrderKey,
): Promise<Order> {
  await withOrder(ctx, key, protect);
  return getOrder(ctx, key);
}
