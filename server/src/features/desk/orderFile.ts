import {
  MAX_PAGE_SIZE,
  type Message,
  type Order,
  type OrderLine,
  type OrderStatus,
  type Page,
} from '@rumfa/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import { notFound } from '../../http/refusal';
import { listStaffTasks, type StaffTask } from '../casework';
import { readOrderChat } from '../chat';
import { listPostings, type Posting } from '../ledger';
import { getOrder, isInStateTable, presentLine } from '../orders';
import { photoUrl } from '../photos';
import type { DeskAction } from './actions';
import { listDecisions, type Decision } from './log';
import { getStoreCard, type StoreCard } from './storeSearch';

const MAX_MESSAGES_SHOWN = 1000;

type Row<Table extends keyof Database> = Selectable<Database[Table]>;

/** Without its checkout or claim address, as either leads to the buyer's money. */
interface PaymentRecord
  extends Pick<
    Row<'payments'>,
    | 'method'
    | 'providerRef'
    | 'stage'
    | 'amountKobo'
    | 'receivedKobo'
    | 'currency'
    | 'createdAt'
  > {
  refund: Pick<
    Row<'refunds'>,
    'stage' | 'reason' | 'problem' | 'attempt'
  > | null;
  reversals: Pick<
    Row<'chargebacks'>,
    'id' | 'kind' | 'status' | 'amountKobo'
  >[];
}

interface BoughtLine extends OrderLine {
  description: string;
  photos: string[];
}

export interface OrderFile {
  order: Order;
  buyerEmail: string | null;
  /** By an open reversal. */
  frozen: boolean;
  store: StoreCard;
  actions: DeskAction[];
  listing: BoughtLine[];
  /** Staff read it only as evidence, once a problem is reported. */
  chat: Page<Message> | null;
  payments: PaymentRecord[];
  postings: Posting[];
  tasks: StaffTask[];
  decisions: Decision[];
}

const rulings: [DeskAction, OrderStatus][] = [
  ['refundOrder', 'refunded'],
  ['releaseOrder', 'completed'],
];

export function rulingsOn({ status }: Order): DeskAction[] {
  return rulings
    .filter(([, to]) => isInStateTable(status, { to, actor: 'reviewer' }))
    .map(([action]) => action);
}

async function readListing(
  ctx: Context,
  orderId: string,
): Promise<BoughtLine[]> {
  const lines = await ctx.db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('position')
    .execute();
  return lines.map(line => ({
    ...presentLine(ctx, line),
    description: line.descriptionSnapshot,
    photos: line.photoIds.map(id => photoUrl(ctx, id)),
  }));
}

async function readPayments(
  ctx: Context,
  orderId: string,
): Promise<PaymentRecord[]> {
  const { rows } = await sql<PaymentRecord>`
    select method, provider_ref, stage, amount_kobo, received_kobo, currency,
      created_at,
      (
        select json_build_object(
          'stage', stage, 'reason', reason, 'problem', problem, 'attempt', attempt
        ) from refunds where payment_id = payments.id
      ) as refund,
      to_json(array(
        select json_build_object(
          'id', id, 'kind', kind, 'status', status, 'amountKobo', amount_kobo
        )
        from chargebacks
        where order_id = payments.order_id and payment_id = payments.id
        order by created_at
      )) as reversals
    from payments where order_id = ${orderId} order by seq`.execute(ctx.db);
  return rows;
}

/** All that staff may know of an order, which never includes the buyer's link. */
export async function getOrderFile(
  ctx: Context,
  ref: string,
): Promise<OrderFile> {
  const { id, storeId, buyerEmail, frozen } = await ctx.db
    .selectFrom('orders')
    .select(['id', 'storeId', 'buyerEmail', 'frozen'])
    .where('ref', '=', ref)
    .executeTakeFirstOrThrow(() => notFound('order'));
  const [order, store, listing, payments, postings, tasks, log] =
    await Promise.all([
      getOrder(ctx, { id }),
      getStoreCard(ctx, storeId),
      readListing(ctx, id),
      readPayments(ctx, id),
      listPostings(ctx, id),
      listStaffTasks(ctx, { orderId: id }),
      listDecisions(ctx, { orderId: id }, { limit: MAX_PAGE_SIZE }),
    ]);
  return {
    order,
    buyerEmail,
    frozen,
    store,
    actions: frozen ? [] : rulingsOn(order),
    listing,
    chat: order.dispute && (await readOrderChat(ctx, id, MAX_MESSAGES_SHOWN)),
    payments,
    postings,
    tasks,
    decisions: log.data,
  };
}
