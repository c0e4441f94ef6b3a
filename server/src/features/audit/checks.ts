import { sql, type RawBuilder } from 'kysely';
import type { LedgerAccount } from '../../db/tables/money';

/** What is wrong, and the SQL condition under which it is. */
type Rules = Record<string, string>;

/** Lists `subject, problem` for each rule that a row of `books` breaks. */
function breaksIn(
  books: RawBuilder<unknown>,
  rules: Rules,
): RawBuilder<unknown> {
  const cases = Object.entries(rules).map(
    ([problem, condition]) => sql`(${sql.lit(problem)}, ${sql.raw(condition)})`,
  );
  return sql`
    with books as materialized (${books})
    select subject, problem
    from books, lateral (values ${sql.join(cases)}) rule (problem, broken)
    where broken`;
}

function totalsOf(...accounts: LedgerAccount[]): RawBuilder<unknown> {
  return sql.join(
    accounts.map(
      account => sql`
        coalesce(sum(kobo) filter (where account = ${sql.lit(account)}), 0)
          as ${sql.id(account)}`,
    ),
  );
}

const orderRules: Rules = {
  'Its escrow does not hold its total': `
    escrow = 'held' and held + held_fees <> total_kobo`,
  'It is not under escrow, dispute or chargeback, but money is held for it': `
    not on_hold and (held <> 0 or held_fees <> 0)`,
  'Its money should be frozen, and is not': `on_hold and account <> 'held'`,
  'What is set aside for its seller differs from the ledger': `
    held + unfunded <> coalesce(kept_kobo, 0)`,
  'Its status disagrees with its payments': `
    accepted_kobo <> case when paid_at is null then 0 else total_kobo end`,
  'The ledger did not take in exactly what its buyer paid': `arrived <> received_kobo`,
  'The ledger does not owe its buyer what is still to be returned': `buyers <> owed_kobo`,
  'The fee kept is not the fee on the order': `
    fees + held_fees <> case when stands then fee_kobo else 0 end`,
  'Money that cannot stay has no refund': `unrefunded`,
  'It was both paid out and refunded, with no debt recorded': `
    status = 'refunded' and payout_id is not null and advanced < total_kobo - fee_kobo`,
  'Its seller was not credited with exactly their share': `
    held + unfunded + available + debt <>
      case when stands then total_kobo - fee_kobo - reversed_kobo else 0 end`,
};

function orderBooks(stores: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select ref as subject, status, escrow, total_kobo, fee_kobo, paid_at,
      escrow = 'held' or status = 'disputed' or (frozen and status <> 'refunded') as on_hold,
      paid_at is not null and status <> 'refunded' as stands,
      account, kept_kobo, payout_id, ledger.*, paid.*
    from orders
    left join shares on shares.order_id = orders.id,
    lateral (
      select ${totalsOf(
        'buyers',
        'held',
        'held_fees',
        'unfunded',
        'available',
        'debt',
        'fees',
      )},
        coalesce(sum(kobo) filter (where cause like 'payment:%'
          and account not in ('processor', 'crypto', 'costs')), 0) as arrived,
        coalesce(-sum(kobo) filter (where account = 'debt' and kobo < 0), 0) as advanced
      from ledger_entries where order_id = orders.id
    ) ledger,
    lateral (
      select coalesce(sum(received_kobo) filter (where naira), 0) as received_kobo,
        coalesce(sum(received_kobo) filter (where stage = 'accepted'), 0) as accepted_kobo,
        coalesce(sum(returned_kobo) filter (where stage = 'accepted'), 0) as reversed_kobo,
        coalesce(sum(greatest(received_kobo - returned_kobo, 0))
          filter (where naira and (goes_back or stage = 'mismatched')), 0) as owed_kobo,
        bool_or(goes_back and (
          select id from refunds where payment_id = payments.id
        ) is null) as unrefunded
      from payments, lateral (
        select currency = 'NGN' as naira, case stage
          when 'accepted' then orders.status = 'refunded'
          when 'mismatched' then orders.status <> 'awaiting_payment'
          else true
        end as goes_back
      ) kind
      where order_id = orders.id and payments.status = 'success'
    ) paid
    where orders.store_id in (${stores})`;
}

const payoutRules: Rules = {
  'The ledger did not pay out its amount exactly once': `
    available + debt <>
      case when stage in ('open', 'failed') then 0 else -amount_kobo end`,
  'Its money is not where its state says': `
    paying_out <> case when stage = 'sending' then amount_kobo else 0 end`,
};

function payoutBooks(stores: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select concat_ws(' ', 'payout', provider_ref, array_to_string(order_refs[1:5], ' '))
      as subject, stage, amount_kobo, ledger.*
    from payouts, lateral (
      select ${totalsOf('available', 'debt', 'paying_out')}
      from ledger_entries where payout_id = payouts.id
    ) ledger
    where store_id in (${stores})`;
}

const storeRules: Rules = {
  'Its postings do not sum to zero': `total <> 0`,
  'Its balances differ from its postings': `drifted`,
  'Its available money is not all in a queued payout': `
    queued_kobo is distinct from
      case when available > 0 then greatest(available + debt, 0) end`,
};

function storeBooks(stores: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select 'store ' || handle as subject, ledger.*,
      (kept.held, kept.unfunded, kept.available, kept.paying_out, -kept.debt) is distinct from
        (ledger.held, ledger.unfunded, ledger.available, ledger.paying_out, ledger.debt)
        as drifted,
      (select amount_kobo from payouts where store_id = stores.id and stage = 'open')
        as queued_kobo
    from stores left join balances kept on kept.store_id = stores.id, lateral (
      select sum(kobo) as total,
        ${totalsOf('held', 'unfunded', 'available', 'paying_out', 'debt')}
      from ledger_entries where store_id = stores.id
    ) ledger
    where stores.id in (${stores})`;
}

/** One query for each kind of record. Each reads one snapshot of the books. */
export function checksOn(storeId?: string): RawBuilder<unknown>[] {
  const stores = storeId ? sql`${storeId}` : sql`select id from stores`;
  return [
    breaksIn(orderBooks(stores), orderRules),
    breaksIn(payoutBooks(stores), payoutRules),
    breaksIn(storeBooks(stores), storeRules),
  ];
}
