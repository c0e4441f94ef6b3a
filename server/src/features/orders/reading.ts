import {
  orderSearchWords,
  type Dispute,
  type Order,
  type OrderQuery,
  type TimelineEntry,
} from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { seqBefore } from '../../db/paging';
import type { Reversal } from '../../db/tables/money';
import type { LineSnapshot } from '../../db/tables/orders';
import { notFound } from '../../http/refusal';
import type { Payee, PayoutStanding, Share } from '../payouts';
import type { RefundStanding } from '../refunds';
import { matching, type OrderKey, type OrderRow } from '../timeline';
import type { ParkedPayment } from './parking';

export interface ShareStanding
  extends Pick<Share, 'account' | 'state' | 'amountKobo' | 'keptKobo'> {
  availableKobo: number;
  payout: PayoutStanding | null;
}

/** An order with all that either side's view of it needs. */
export interface FullOrder extends OrderRow {
  seq: number;
  refundUnderWay: boolean;
  frozenBy: Reversal['kind'] | null;
  /** How much of the payment that paid it has gone back. */
  returnedKobo: number | null;
  store: Payee & {
    handle: string;
    city: string;
    logoPhotoId: string | null;
    pickupAddress: string | null;
  };
  lines: Omit<LineSnapshot, 'descriptionSnapshot'>[];
  timeline: TimelineEntry[];
  /** Its evidence is photo ids. */
  dispute: Dispute | null;
  share: ShareStanding | null;
  parked: ParkedPayment | null;
  refunds: (RefundStanding & { paidOrder: boolean })[];
  clashes: Order['clashes'];
}

/** A column for any list of `orders`. Only a refunded one costs a look-up. */
export const refundUnderWay = sql<boolean>`(orders.status = 'refunded' and (
  select bool_or(received_kobo > returned_kobo) from payments
  where order_id = orders.id and payments.status = 'success'
) is true)`.as('refundUnderWay');

const PARTS = sql`
  stores.name as store_name, ${refundUnderWay},
  (
    select min(kind) from chargebacks
    where frozen and order_id = orders.id and status = 'open'
  ) as frozen_by,
  (
    select returned_kobo from payments
    where order_id = orders.id and stage = 'accepted'
  ) as returned_kobo,
  json_build_object(
    'handle', handle, 'city', city, 'logoPhotoId', logo_photo_id,
    'pickupAddress', pickup_address, 'suspended', suspended_at is not null,
    'payoutsPausedUntil', payouts_paused_until
  ) as store,
  to_json(array(
    select json_build_object(
      'kind', kind, 'itemId', item_id, 'optionId', option_id,
      'nameSnapshot', name_snapshot,
      'photoIds', photo_ids, 'unitKobo', unit_kobo, 'qty', qty, 'note', note
    ) from order_lines where order_id = orders.id order by position
  )) as lines,
  to_json(array(
    select json_build_object(
      'status', status, 'actor', actor, 'title', title, 'note', note, 'at', at
    ) from order_events where order_id = orders.id order by seq
  )) as timeline,
  (
    select json_build_object(
      'id', id, 'reason', reason, 'buyerEvidence', buyer_evidence,
      'sellerResponse', seller_response, 'sellerEvidence', seller_evidence,
      'outcome', outcome, 'openedAt', opened_at
    ) from disputes where order_id = orders.id
  ) as dispute,
  (
    select json_build_object(
      'account', account, 'state', state, 'amountKobo', amount_kobo,
      'keptKobo', kept_kobo, 'availableKobo', available, 'payout', (
        select json_build_object(
          'stage', stage, 'amountKobo', amount_kobo, 'problem', problem,
          'destination', destination, 'checkAt', check_at
        ) from payouts where id = coalesce(shares.payout_id, (
          select id from payouts
          where store_id = orders.store_id and stage = 'open' and state = 'unsent'
        ))
      )
    ) from shares join balances using (store_id) where order_id = orders.id
  ) as share,
  (
    select json_build_object(
      'stage', stage, 'receivedKobo', received_kobo, 'currency', currency
    ) from payments
    where paid_at is null and order_id = orders.id
      and stage in ('mismatched', 'unconfirmed', 'doubtful', 'rejected')
    order by stage = 'unconfirmed' desc, seq desc limit 1
  ) as parked,
  to_json(array(
    select json_build_object(
      'id', refunds.id, 'stage', refunds.stage, 'reason', reason,
      'claimUrl', claim_url, 'problem', problem, 'method', method,
      'receivedKobo', received_kobo, 'returnedKobo', returned_kobo,
      'currency', currency, 'paidOrder', payments.stage = 'accepted'
    ) from refunds join payments on payments.id = payment_id
    where refunds.order_id = orders.id order by payments.seq
  )) as refunds,
  to_json(array(
    select json_build_object('ref', ref, 'bookedFor', booked_for)
    from orders other
    where orders.status in ('awaiting_payment', 'paid')
      and orders.booked_for is not null
      and other.store_id = orders.store_id and other.id <> orders.id
      and other.status in ('awaiting_payment', 'paid')
      and other.booked_for > orders.booked_for - interval '2 hours'
      and other.booked_for < orders.booked_for + interval '2 hours'
    order by booked_for limit 5
  )) as clashes`;

async function readFull(
  ctx: Context,
  which: RawBuilder<unknown>,
): Promise<FullOrder[]> {
  const { rows } = await sql<FullOrder>`
    select orders.*, ${PARTS}
    from orders join stores on stores.id = orders.store_id
    where ${which} order by orders.seq desc`.execute(ctx.db);
  return rows;
}

export async function readOrder(
  ctx: Context,
  key: OrderKey,
): Promise<FullOrder> {
  const [order] = await readFull(ctx, matching(key));
  if (!order) {
    throw notFound('order');
  }
  return order;
}

/** A page of a store's orders, and one more. They are picked from an index alone. */
export function readOrders(
  ctx: Context,
  storeId: string,
  query: OrderQuery,
): Promise<FullOrder[]> {
  const { status, q, limit } = query;
  const patterns = orderSearchWords(q ?? '').map(word => `%${word}%`);
  return readFull(
    ctx,
    sql`orders.store_id = ${storeId} and orders.seq = any(array(
      select seq from orders
      where store_id = ${storeId} and seq < ${seqBefore(query)}
        ${status ? sql`and status = ${status}` : sql``}
        ${q ? sql`and search_text like all(${patterns})` : sql``}
      order by seq desc limit ${limit + 1}
    ))`,
  );
}
