import {
  formatNaira,
  type MoneyNote,
  type PageQuery,
  type PayoutsPage,
  type Store,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { pageOf, seqBefore } from '../../db/paging';
import { presentBalances, readBalances } from '../ledger';
import { getStore } from '../stores';
import type { PayoutRow } from './records';
import { balanceNotes, payoutNote } from './wording';

type ListedPayout = Omit<PayoutRow, 'storeId' | 'costKobo'>;

/** The lists come as JSON, which Node reads many times faster than arrays. */
async function readPage(
  ctx: Context,
  storeId: string,
  query: PageQuery,
): Promise<ListedPayout[]> {
  const { rows } = await sql<ListedPayout>`
    select id, seq, provider_ref, amount_kobo, stage, status, problem,
      destination, check_at, sent_at, created_at,
      to_json(coalesce(waiting.ids, order_ids)) as order_ids,
      to_json(coalesce(waiting.refs, order_refs)) as order_refs
    from payouts, lateral (
      select array_agg(orders.id order by orders.seq) as ids,
        array_agg(orders.ref order by orders.seq) as refs
      from shares join orders on orders.id = shares.order_id
      where payouts.stage = 'open' and shares.store_id = payouts.store_id
        and state = 'unsent' and account = 'available'
    ) waiting
    where store_id = ${storeId} and seq < ${seqBefore(query)}
    order by seq desc limit ${query.limit + 1}`.execute(ctx.db);
  return rows;
}

async function queueNotes(ctx: Context, store: Store): Promise<MoneyNote[]> {
  const { rows } = await sql<PayoutRow>`
    select * from payouts
    where store_id = ${store.id} and stage in ('open', 'sending')
    order by seq`.execute(ctx.db);
  const koboByReason = new Map<string, number>();
  for (const payout of rows.filter(row => row.amountKobo > 0)) {
    const reason = payoutNote(payout, store, ctx.clock.now());
    koboByReason.set(
      reason,
      (koboByReason.get(reason) ?? 0) + payout.amountKobo,
    );
  }
  return [...koboByReason].map(([reason, kobo]) => ({
    tone: store.suspended ? 'alarm' : 'waiting',
    title: `${formatNaira(kobo)} is queued`,
    detail: `${reason}.`,
  }));
}

export async function listPayouts(
  ctx: Context,
  storeId: string,
  query: PageQuery,
): Promise<PayoutsPage> {
  const store = await getStore(ctx, storeId);
  const [rows, balances, queued] = await Promise.all([
    readPage(ctx, storeId, query),
    readBalances(ctx, storeId),
    queueNotes(ctx, store),
  ]);
  const page = pageOf(rows, query, payout => ({
    id: payout.id,
    storeId,
    orderIds: payout.orderIds,
    orderRefs: payout.orderRefs,
    amountKobo: payout.amountKobo,
    status: payout.status,
    providerRef: payout.providerRef,
    note: payoutNote(payout, store, ctx.clock.now()),
    createdAt: payout.createdAt.toISOString(),
    sentAt: payout.sentAt?.toISOString() ?? null,
  }));
  return {
    ...page,
    ...presentBalances(balances),
    notes: [...queued, ...balanceNotes(balances)],
  };
}
