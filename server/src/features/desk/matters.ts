import type { Order } from '@rumfa/contract';
import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { keyedHash } from '../../secrets';
import { listStaffTasks } from '../casework';
import { getOrder } from '../orders';
import type { DeskAction } from './actions';
import { findDecision, type Decision } from './log';
import { rulingsOn } from './orderFile';
import { getStoreCard, type StoreCard } from './storeSearch';

interface Particulars {
  order: Order | null;
  store: StoreCard | null;
  /** What the person on the receiving end would get. */
  amountKobo: number | null;
  currency: string;
  problem: string | null;
}

/** What an action would do to a record, as things stand. */
export interface Matter extends Particulars {
  action: DeskAction;
  id: string;
  /** Changes when anything that a reviewer weighed does. */
  version: string;
}

const nothing: Particulars = {
  order: null,
  store: null,
  amountKobo: null,
  currency: 'NGN',
  problem: null,
};

async function ofOrder(
  ctx: Context,
  action: DeskAction,
  id: string,
): Promise<Particulars | null> {
  const order = await getOrder(ctx, { id });
  const store = await getStoreCard(ctx, order.storeId);
  const amountKobo =
    action === 'releaseOrder' ? order.sellerShareKobo : order.totalKobo;
  return rulingsOn(order).includes(action)
    ? { ...nothing, order, store, amountKobo }
    : null;
}

async function ofStore(
  ctx: Context,
  action: DeskAction,
  id: string,
): Promise<Particulars | null> {
  const store = await getStoreCard(ctx, id);
  const possible = store.suspendedAt ? 'reinstateStore' : 'suspendStore';
  return action === possible ? { ...nothing, store } : null;
}

async function ofTask(
  ctx: Context,
  action: DeskAction,
  id: string,
): Promise<Particulars | null> {
  const tasks = await listStaffTasks(ctx, { id });
  const task = tasks.find(({ actions }) => actions.some(one => one === action));
  if (!task) {
    return null;
  }
  const { orderId, storeId, amountKobo, currency, problem } = task;
  const order = orderId ? await getOrder(ctx, { id: orderId }) : null;
  const store = storeId ? await getStoreCard(ctx, storeId) : null;
  return { order, store, amountKobo, currency, problem };
}

const finders: Partial<Record<DeskAction, typeof ofTask>> = {
  releaseOrder: ofOrder,
  refundOrder: ofOrder,
  suspendStore: ofStore,
  reinstateStore: ofStore,
};

export class AlreadySettled extends Refusal {
  /** There is no decision when a buyer, a seller or the processor settled it. */
  constructor(readonly decision?: Decision) {
    super(
      409,
      'moved_on',
      decision
        ? 'This has already been decided'
        : 'This no longer needs a decision',
    );
  }
}

export async function getMatter(
  ctx: Context,
  action: DeskAction,
  id: string,
): Promise<Matter> {
  const found = await (finders[action] ?? ofTask)(ctx, action, id);
  if (!found) {
    throw new AlreadySettled(await findDecision(ctx, { subjectId: id }));
  }
  const { order, store, amountKobo } = found;
  const weighed = JSON.stringify([
    amountKobo,
    store?.accountNumber,
    order?.status,
    order?.dispute?.sellerResponse,
    order?.dispute?.sellerEvidence.map(url => new URL(url).pathname),
  ]);
  const version = keyedHash(ctx.settings.secret, 'matter', weighed);
  return { ...found, action, id, version };
}
