import type {
  DisputeAnswer,
  Order,
  ProblemReport,
  Purchase,
  UploadedPhoto,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { conflict } from '../../http/refusal';
import { hideOrderLinks } from '../../links';
import { getOrder, getPurchase, moveOrder, saveOrder } from '../orders';
import { photoIdsOf, savePhoto } from '../photos';
import {
  addToTimeline,
  announce,
  findOrder,
  withOrder,
  type OrderKey,
  type OrderRow,
} from '../timeline';

function requireDispute({ status }: OrderRow): void {
  if (status !== 'disputed') {
    throw conflict('not_allowed', 'This order has no open dispute');
  }
}

export async function saveBuyerEvidence(
  ctx: Context,
  buyerToken: string,
  bytes: Buffer,
): Promise<UploadedPhoto> {
  const { id, status } = await findOrder(ctx, { buyerToken });
  if (status !== 'paid' && status !== 'shipped') {
    throw conflict(
      'not_allowed',
      'A problem cannot be reported on this order now',
    );
  }
  const { url } = await savePhoto(ctx, bytes, { orderId: id });
  return { url };
}

export async function saveSellerEvidence(
  ctx: Context,
  key: OrderKey,
  bytes: Buffer,
): Promise<UploadedPhoto> {
  const order = await findOrder(ctx, key);
  requireDispute(order);
  const { url } = await savePhoto(ctx, bytes, { orderId: order.id });
  return { url };
}

export async function reportProblem(
  ctx: Context,
  buyerToken: string,
  { photos, ...report }: ProblemReport,
): Promise<Purchase> {
  const reason = hideOrderLinks(report.reason).replaceAll(
    buyerToken,
    '(hidden)',
  );
  await withOrder(ctx, { buyerToken }, async (tx, order) => {
    const orderId = order.id;
    const buyerEvidence = await photoIdsOf(tx, photos, { orderId }, 'photos');
    await moveOrder(tx, order, { to: 'disputed', actor: 'buyer' });
    await tx.db
      .insertInto('disputes')
      .values({ orderId, reason, buyerEvidence, openedAt: tx.now })
      .execute();
  });
  return getPurchase(ctx, buyerToken);
}

/** The seller may rewrite their answer until the dispute is settled. */
export async function answerDispute(
  ctx: Context,
  key: OrderKey,
  { response, photos }: DisputeAnswer,
): Promise<Order> {
  await withOrder(ctx, key, async (tx, order) => {
    requireDispute(order);
    const orderId = order.id;
    const sellerEvidence = await photoIdsOf(tx, photos, { orderId }, 'photos');
    await tx.db
      .updateTable('disputes')
      .set({ sellerResponse: response, sellerEvidence })
      .where('orderId', '=', orderId)
      .execute();
    await addToTimeline(tx, order, {
      actor: 'seller',
      title: 'Seller answered',
    });
    await announce(tx, await saveOrder(tx, order, {}));
  });
  return getOrder(ctx, key);
}
