export default `
create table payments (
  id uuid primary key,
  seq bigint generated always as identity,
  order_id uuid not null references orders,
  method text not null check (method in ('card', 'transfer', 'crypto')),
  provider text not null check (provider in ('paystack', 'crypto')),
  provider_ref text not null unique,
  provider_id text,
  checkout_url text,
  amount_kobo bigint not null check (amount_kobo > 0),
  received_kobo bigint not null default 0 check (received_kobo >= 0),
  returned_kobo bigint not null default 0 check (returned_kobo >= 0),
  cost_kobo bigint not null default 0,
  currency text not null default 'NGN',
  stage text not null default 'open' check (stage in (
    'open', 'abandoned', 'rejected', 'doubtful', 'unconfirmed',
    'mismatched', 'accepted', 'returned'
  )),
  status text not null generated always as (case
    when stage in ('mismatched', 'accepted', 'returned') then 'success'
    when stage in ('abandoned', 'rejected') then 'failed'
    else 'pending'
  end) stored,
  raw jsonb,
  check_at timestamptz,
  created_at timestamptz not null
);
create index on payments (order_id, seq);
create index on payments (check_at) where check_at is not null;
create index on payments (created_at)
  where stage in ('rejected', 'doubtful', 'unconfirmed', 'mismatched');
create unique index order_paid_once on payments (order_id)
  where stage = 'accepted';

create table refunds (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  payment_id uuid not null unique references payments,
  reason text not null,
  stage text not null default 'queued' check (stage in (
    'queued', 'pending', 'needs_account', 'claimable',
    'failed', 'processed', 'settled'
  )),
  attempt integer not null default 1,
  provider_id text,
  claim_url text,
  problem text,
  calling_until timestamptz,
  check_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (order_id);
create index on refunds (check_at) where check_at is not null;
create index on refunds (created_at)
  where stage not in ('processed', 'settled');

create table chargebacks (
  id text primary key,
  order_id uuid not null references orders,
  payment_id uuid not null references payments,
  amount_kobo bigint not null,
  status text not null check (status in ('open', 'won', 'lost')),
  due_at timestamptz,
  check_at timestamptz,
  created_at timestamptz not null
);
create index on chargebacks (order_id);
create index on chargebacks (check_at) where check_at is not null;
create index on chargebacks (due_at) where status = 'open';

create table payouts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  provider_ref text not null unique default gen_random_uuid(),
  amount_kobo bigint not null,
  order_ids uuid[] not null default '{}',
  order_refs text[] not null default '{}',
  stage text not null default 'open'
    check (stage in ('open', 'sending', 'pending', 'paid', 'failed')),
  status text not null generated always as (case
    when stage in ('open', 'sending') then 'queued'
    when stage = 'failed' then 'failed'
    else 'sent'
  end) stored,
  problem text,
  destination text,
  cost_kobo bigint,
  check_at timestamptz,
  sent_at timestamptz,
  created_at timestamptz not null,
  check (amount_kobo > 0 or (stage = 'open' and amount_kobo = 0))
);
create index on payouts (store_id, seq);
create index on payouts (check_at) where check_at is not null;
create index on payouts (store_id)
  where stage in ('open', 'sending', 'pending');
create unique index one_open_payout on payouts (store_id) where stage = 'open';

create table shares (
  order_id uuid primary key references orders,
  store_id uuid not null,
  amount_kobo bigint not null,
  account text not null check (account in ('held', 'unfunded', 'available')),
  kept_kobo bigint not null check (kept_kobo between 0 and amount_kobo),
  state text not null default 'unsent'
    check (state in ('unsent', 'sent', 'refunded')),
  payout_id uuid references payouts,
  moves integer not null default 0
);
create index on shares (store_id)
  where state = 'unsent' and account = 'available';
create index on shares (payout_id) where payout_id is not null;

create table webhook_events (
  id uuid primary key default gen_random_uuid(),
  event jsonb not null,
  problem text,
  check_at timestamptz,
  created_at timestamptz not null
);
create index on webhook_events (check_at);

create domain ledger_account as text check (value in (
  'processor', 'crypto', 'buyers', 'held', 'held_fees', 'unfunded',
  'available', 'paying_out', 'debt', 'fees', 'costs'
));

create table postings (
  seq bigint generated always as identity,
  cause text not null,
  leg integer not null,
  store_id uuid not null,
  order_id uuid references orders,
  payout_id uuid references payouts,
  from_account ledger_account not null,
  to_account ledger_account not null check (to_account <> from_account),
  amount_kobo bigint not null check (amount_kobo > 0),
  at timestamptz not null,
  constraint posted_once primary key (cause, leg)
);
create index on postings (store_id);
create index on postings (order_id) where order_id is not null;
create index on postings (payout_id) where payout_id is not null;

create view ledger_entries as
  select store_id, order_id, payout_id, cause, entry.account, entry.kobo
  from postings, lateral (
    values (from_account, -amount_kobo), (to_account, amount_kobo)
  ) entry (account, kobo);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only: correct it with a new posting';
end $$;
create trigger append_only before update or delete or truncate on postings
  for each statement execute function refuse_ledger_change();

-- Running totals of the postings, so that a balance never reads history.
create table balances (
  store_id uuid primary key references stores on delete cascade,
  held bigint not null default 0 check (held >= 0),
  unfunded bigint not null default 0 check (unfunded >= 0),
  available bigint not null default 0 check (available >= 0),
  paying_out bigint not null default 0 check (paying_out >= 0),
  debt bigint not null default 0 check (debt >= 0)
) with (fillfactor = 50);

create function open_balances() returns trigger language plpgsql as $$
begin
  insert into balances (store_id) values (new.id);
  return null;
end $$;
create trigger open_balances after insert on stores
  for each row execute function open_balances();

create function add_to_balances() returns trigger language plpgsql as $$
declare
  moved record;
begin
  for moved in
    select store_id,
      sum(kobo * (account = 'held')::int) as held,
      sum(kobo * (account = 'unfunded')::int) as unfunded,
      sum(kobo * (account = 'available')::int) as available,
      sum(kobo * (account = 'paying_out')::int) as paying_out,
      sum(kobo * (account = 'debt')::int) as repaid
    from posted, lateral (
      values (from_account, -amount_kobo), (to_account, amount_kobo)
    ) entry (account, kobo)
    group by store_id
  loop
    update balances set
      held = held + moved.held,
      unfunded = unfunded + moved.unfunded,
      available = available + moved.available,
      paying_out = paying_out + moved.paying_out,
      debt = debt - moved.repaid
    where store_id = moved.store_id;
  end loop;
  return null;
end $$;
create trigger add_to_balances after insert on postings
  referencing new table as posted
  for each statement execute function add_to_balances();

create table audits (
  day date primary key,
  breaks jsonb,
  taken_until timestamptz not null,
  finished_at timestamptz
);
`;
