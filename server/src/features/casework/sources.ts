import { DAY_MS, HOUR_MS, later } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import { isOpenRefund } from '../../db/conditions';
import { MIN_PAYOUT_KOBO } from '../payouts';

/**
 * Everything that waits for a person, read from the records themselves, so a
 * task ends the moment its cause does.
 */
export function waitingForStaff(now: Date): RawBuilder<unknown> {
  const [hourAgo, dayAndHourAgo, weekAgo, fortnightAgo] = [
    HOUR_MS,
    DAY_MS + HOUR_MS,
    7 * DAY_MS,
    14 * DAY_MS,
  ].map(milliseconds => later(now, -milliseconds));
  return sql`
    select kind, order_id::text as id, order_id,
      null::uuid as store_id, amount_kobo, 'NGN' as currency,
      'Number ' || id || ' at the processor' as problem, created_at as since, due_at
    from chargebacks where status = 'open'
    union all
    select 'dispute', order_id::text, order_id, null, null, 'NGN',
      case when seller_response is null then 'The seller has not answered yet' end,
      opened_at, null
    from disputes where outcome = 'open'
    union all
    select stage || '_payment', id::text, order_id, null, received_kobo, currency,
      'Reference ' || provider_ref, created_at, null
    from payments where stage in ('rejected', 'doubtful', 'unconfirmed', 'mismatched')
    union all
    select case refunds.stage when 'failed' then 'failed_refund' else 'stuck_refund' end,
      refunds.id::text, refunds.order_id, null, received_kobo - returned_kobo, currency,
      coalesce(problem, case when refunds.stage in ('needs_account', 'claimable')
        then 'It waits for the buyer' end),
      refunds.created_at, null
    from refunds join payments on payments.id = payment_id
    where ${isOpenRefund} and received_kobo > returned_kobo
      and (refunds.stage = 'failed' or problem is not null
        or refunds.created_at < case refunds.stage
          when 'queued' then ${hourAgo}::timestamptz else ${fortnightAgo} end)
    union all
    select 'failed_payout', payouts.id::text, null, store_id, amount_kobo, 'NGN',
      coalesce('The last transfer was marked ' || problem,
        'The store is closing with less than a bank will take'),
      payouts.created_at, null
    from payouts join stores on stores.id = store_id
    where stage = 'open' and amount_kobo > 0 and (problem is not null
      or deletion_requested_at is not null and amount_kobo < ${MIN_PAYOUT_KOBO})
    union all
    select case problem when 'with_staff' then 'payout_by_hand' else 'stuck_payout' end,
      id::text, null, store_id, amount_kobo, 'NGN',
      case problem when 'with_staff' then (
        select 'The store now owes Rumfa. Unless you have paid, hand it back'
        from balances where store_id = payouts.store_id and debt > 0
      ) else 'Transfer ' || provider_ref || case problem
        when 'low_balance' then ' waits for the processor balance to be topped up'
        when 'needs_approval' then ' waits for approval at the processor'
        else ' has had no outcome'
      end end,
      created_at, null
    from payouts where stage in ('sending', 'pending')
      and (problem is not null or coalesce(sent_at, created_at) < ${dayAndHourAgo})
    union all
    select 'crypto_to_fund', id::text, id, null, null, 'NGN', null, paid_at, null
    from orders
    where unfunded and escrow <> 'held' and status <> 'disputed'
    union all
    select 'overdue_order', id::text, id, null, null, 'NGN', null, ship_by, null
    from orders where status = 'paid' and reminded and ship_by <= ${weekAgo}
    union all
    select 'stray_event', min(id::text), null, null, null, 'NGN', problem,
      min(created_at), null
    from webhook_events where problem is not null group by problem
    union all
    select 'stuck_event', id::text, null, null, null, 'NGN',
      'Its kind is ' || (event ->> 'kind'), created_at, null
    from webhook_events where problem is null and created_at < ${hourAgo}`;
}
