import type {
  BankAccount,
  CodeProof,
  Contact,
  PaymentMethod,
  PaymentStart,
  Purchase,
  PurchaseSummary,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { write } from '../../db/writes';
import { countUse } from '../../http/rateLimits';
import { conflict } from '../../http/refusal';
import { checkCode, sendCode } from '../accounts';
import { newAttempt, openCheckout, requireMethod } from '../payments';
import { sendRefundsToAccount } from '../refunds';
import { renewClaims } from '../stock';
import { getStore } from '../stores';
import { findOrder, withOrder } from '../timeline';
import { cancelUnpaid } from './cancelling';
import { lookForLatePayment } from './missingWebhooks';
import { moveOrder } from './moveOrder';
import { readOrder, refundUnderWay } from './reading';
import { saveOrder } from './saving';
import { obstacleToPaying } from './stateTable';
import { buyerView } from './views';

const MAX_FOUND_ORDERS = 100;

export async function getPurchase(
  ctx: Context,
  buyerToken: string,
): Promise<Purchase> {
  return buyerView(ctx, await readOrder(ctx, { buyerToken }));
}

/** Starts another attempt. Any of an order's attempts can pay it. */
export async function payAgain(
  ctx: Context,
  buyerToken: string,
  method: PaymentMethod,
): Promise<PaymentStart> {
  const found = await findOrder(ctx, { buyerToken });
  requireMethod(ctx, method);
  await countUse(ctx, 'paymentsPerOrder', found.id);
  if ((await getStore(ctx, found.storeId)).suspended) {
    throw conflict(
      'store_closed',
      'This store is suspended and cannot be paid',
    );
  }
  await lookForLatePayment(ctx, found);
  const attempt = await withOrder(ctx, { buyerToken }, async (tx, order) => {
    const obstacle = obstacleToPaying(order, tx.now);
    if (obstacle) {
      throw conflict('not_allowed', obstacle);
    }
    await renewClaims(tx, order);
    const next = newAttempt(tx, await saveOrder(tx, order, { method }));
    await write(tx, next.record);
    return next;
  });
  return openCheckout(ctx, found, attempt);
}

export async function dropPurchase(
  ctx: Context,
  buyerToken: string,
): Promise<Purchase> {
  await cancelUnpaid(ctx, { buyerToken }, 'buyer');
  return getPurchase(ctx, buyerToken);
}

export async function confirmReceipt(
  ctx: Context,
  buyerToken: string,
): Promise<Purchase> {
  await withOrder(ctx, { buyerToken }, async (tx, order) => {
    // A second tap, or a retry on a poor connection, is not an error.
    if (order.status !== 'completed') {
      await moveOrder(tx, order, { to: 'completed', actor: 'buyer' });
    }
  });
  return getPurchase(ctx, buyerToken);
}

export async function giveRefundAccount(
  ctx: Context,
  buyerToken: string,
  account: BankAccount,
): Promise<Purchase> {
  const { id } = await findOrder(ctx, { buyerToken });
  await sendRefundsToAccount(ctx, id, account);
  return getPurchase(ctx, buyerToken);
}

export function requestOrderCode(
  ctx: Context,
  contact: Contact,
  ip: string,
): Promise<void> {
  return sendCode(ctx, 'find_order', contact, ip);
}

export async function findPurchases(
  ctx: Context,
  { code, ...contact }: CodeProof,
): Promise<PurchaseSummary[]> {
  await checkCode(ctx, 'find_order', contact, code);
  const orders = await ctx.db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select(['ref', 'status', 'fulfilment', 'totalKobo', 'buyerToken'])
    .select(['orders.createdAt', 'stores.name as storeName', refundUnderWay])
    .where(
      contact.phone ? 'buyerPhone' : 'buyerEmail',
      '=',
      contact.phone ?? contact.email ?? null,
    )
    .orderBy('seq', 'desc')
    .limit(MAX_FOUND_ORDERS)
    .execute();
  return orders.map(order => ({
    ...order,
    createdAt: order.createdAt.toISOString(),
  }));
}
