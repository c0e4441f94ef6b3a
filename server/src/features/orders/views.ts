import {
  fulfilmentWords,
  type Actor,
  type Dispute,
  type Order,
  type OrderLine,
  type OrderStatus,
  type Purchase,
  type SharedOrder,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { links } from '../../links';
import { paymentMethodsOf } from '../payments';
import { isStillHere } from '../payouts';
import { evidenceUrl, photoUrl } from '../photos';
import { presentRefund } from '../refunds';
import { buyerNote } from './buyerNote';
import type { FullOrder } from './reading';
import { sellerNote } from './sellerNote';
import {
  obstacleTo,
  obstacleToPaying,
  obstacleToProtecting,
} from './stateTable';

function iso(time: Date | string): string {
  return new Date(time).toISOString();
}

export function presentLine(
  ctx: Context,
  line: FullOrder['lines'][number],
): OrderLine {
  const { kind, itemId, optionId, nameSnapshot, unitKobo, qty, note } = line;
  const [photoId] = line.photoIds;
  return {
    kind,
    itemId,
    optionId,
    nameSnapshot,
    photoUrl: photoId ? photoUrl(ctx, photoId) : null,
    unitKobo,
    qty,
    note,
  };
}

function presentDispute(ctx: Context, dispute: Dispute): Dispute {
  return {
    ...dispute,
    buyerEvidence: dispute.buyerEvidence.map(id => evidenceUrl(ctx, id)),
    sellerEvidence: dispute.sellerEvidence.map(id => evidenceUrl(ctx, id)),
    openedAt: iso(dispute.openedAt),
  };
}

function stepsAheadOf({ status, fulfilment }: FullOrder): string[] {
  const { done } = fulfilmentWords[fulfilment];
  const ahead: Partial<Record<OrderStatus, string[]>> = {
    awaiting_payment: ['Paid', done, 'Completed'],
    paid: [done, 'Completed'],
    shipped: ['Completed'],
    disputed: ['Settled'],
  };
  return ahead[status] ?? [];
}

function sharedView(
  ctx: Context,
  order: FullOrder,
): Omit<SharedOrder, 'money'> {
  return {
    ref: order.ref,
    status: order.status,
    escrow: order.escrow,
    protected: order.protected,
    flagged: order.flagged,
    refundUnderWay: order.refundUnderWay,
    method: order.method,
    fulfilment: order.fulfilment,
    buyerName: order.buyerName,
    buyerPhone: order.buyerPhone,
    address: order.address,
    totalKobo: order.totalKobo,
    trackingNote: order.trackingNote,
    createdAt: iso(order.createdAt),
    expiresAt: iso(order.expiresAt),
    bookedFor: order.bookedFor && iso(order.bookedFor),
    paidAt: order.paidAt && iso(order.paidAt),
    shipBy: order.shipBy && iso(order.shipBy),
    shippedAt: order.shippedAt && iso(order.shippedAt),
    autoReleaseAt: order.autoReleaseAt && iso(order.autoReleaseAt),
    confirmedAt: order.confirmedAt && iso(order.confirmedAt),
    lines: order.lines.map(line => presentLine(ctx, line)),
    timeline: order.timeline.map(entry => ({ ...entry, at: iso(entry.at) })),
    stepsAhead: stepsAheadOf(order),
    dispute: order.dispute && presentDispute(ctx, order.dispute),
  };
}

function mover(
  ctx: Context,
  order: FullOrder,
  actor: Actor,
): (to: OrderStatus) => boolean {
  return to => !obstacleTo(order, { to, actor }, ctx.clock.now());
}

function allowed<Action extends string>(
  may: Record<Action, boolean>,
): Action[] {
  return (Object.keys(may) as Action[]).filter(action => may[action]);
}

/** Holds no token or link: with one, a seller could confirm their own sale. */
export function sellerView(ctx: Context, order: FullOrder): Order {
  const { share, status } = order;
  const may = mover(ctx, order, 'seller');
  const moneyIsHere = share !== null && isStillHere(share, share.availableKobo);
  return {
    ...sharedView(ctx, order),
    id: order.id,
    storeId: order.storeId,
    feeKobo: order.feeKobo,
    sellerShareKobo: order.totalKobo - order.feeKobo,
    money: sellerNote(order, ctx.clock.now()),
    actions: allowed({
      ship: may('shipped'),
      cancel: may('cancelled'),
      protect: !order.protected && !obstacleToProtecting(order, moneyIsHere),
      refund: may('refunded'),
      answer: status === 'disputed',
    }),
    clashes: order.clashes.map(({ ref, bookedFor }) => ({
      ref,
      bookedFor: iso(bookedFor),
    })),
    updatedAt: iso(order.updatedAt),
  };
}

export function buyerView(ctx: Context, order: FullOrder): Purchase {
  const { handle, city, logoPhotoId, pickupAddress } = order.store;
  const logoUrl = logoPhotoId && photoUrl(ctx, logoPhotoId);
  const may = mover(ctx, order, 'buyer');
  const refunds = order.refunds.map(refund =>
    presentRefund(refund, order.frozenBy === 'chargeback'),
  );
  return {
    ...sharedView(ctx, order),
    url: links.order(ctx, order.buyerToken),
    store: { name: order.storeName, handle, city, logoUrl, pickupAddress },
    money: buyerNote(order, ctx.clock.now()),
    actions: allowed({
      pay: !obstacleToPaying(order, ctx.clock.now()),
      drop: may('cancelled'),
      confirm: may('completed'),
      dispute: may('disputed'),
      giveRefundAccount: refunds.some(
        ({ status }) => status === 'needs_account',
      ),
    }),
    paymentMethods: paymentMethodsOf(ctx),
    refunds,
  };
}
