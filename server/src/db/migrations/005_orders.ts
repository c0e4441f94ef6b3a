export default `
create table pay_links (
  id uuid primary key,
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  token text not null unique,
  lines jsonb not null,
  protected boolean not null,
  status text not null default 'open'
    check (status in ('open', 'paid', 'withdrawn')),
  order_ref text,
  created_at timestamptz not null,
  check ((status = 'paid') = (order_ref is not null))
);
create index on pay_links (store_id, seq);

create table orders (
  id uuid primary key,
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  ref text not null unique,
  buyer_token text not null unique,
  buyer_name text not null,
  buyer_phone text not null,
  buyer_email text,
  search_text text not null default '',
  viewer_key text,
  address text,
  total_kobo bigint not null check (total_kobo > 0),
  fee_kobo bigint not null check (fee_kobo between 0 and total_kobo),
  protected boolean not null,
  method text not null check (method in ('card', 'transfer', 'crypto')),
  status text not null default 'awaiting_payment' check (status in (
    'awaiting_payment', 'paid', 'shipped', 'completed',
    'disputed', 'refunded', 'cancelled', 'expired'
  )),
  escrow text not null default 'none'
    check (escrow in ('none', 'held', 'released', 'refunded')),
  flagged boolean not null default false,
  unconfirmed boolean not null default false,
  frozen boolean not null default false,
  unfunded boolean not null default false,
  reminded boolean not null default false,
  fulfilment text not null
    check (fulfilment in ('delivery', 'pickup', 'service')),
  days_to_ship integer not null,
  tracking_note text,
  pay_link_id uuid references pay_links,
  idempotency_hash text,
  request_hash text,
  booked_for timestamptz,
  paid_at timestamptz,
  ship_by timestamptz,
  shipped_at timestamptz,
  auto_release_at timestamptz,
  confirmed_at timestamptz,
  check_at timestamptz,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint escrow_follows_status check (
    (escrow = 'held') = (protected and status in ('paid', 'shipped', 'disputed'))
  )
);
create index on orders (store_id, seq) include (search_text);
create index on orders (store_id, status, seq) include (search_text);
create index on orders (buyer_phone, seq);
create index on orders (buyer_email, seq) where buyer_email is not null;
create index on orders (check_at) where check_at is not null;
create index on orders (ship_by) where status = 'paid' and reminded;
create index on orders (store_id, booked_for) where booked_for is not null;
create index on orders (store_id) where frozen;
create index on orders (paid_at) where unfunded;
create index on orders (pay_link_id) where pay_link_id is not null;
create unique index pay_link_paid_once on orders (pay_link_id)
  where pay_link_id is not null and paid_at is not null;
create unique index order_placed_once on orders (idempotency_hash)
  where idempotency_hash is not null;

create table order_lines (
  order_id uuid not null references orders,
  position integer not null,
  kind text not null
    check (kind in ('product', 'service', 'custom', 'delivery')),
  item_id uuid,
  option_id uuid,
  name_snapshot text not null,
  description_snapshot text not null default '',
  photo_ids uuid[] not null default '{}',
  unit_kobo bigint not null check (unit_kobo >= 0),
  qty integer not null check (qty > 0),
  note text,
  primary key (order_id, position)
);

create table order_events (
  order_id uuid not null references orders,
  seq bigint generated always as identity,
  status text not null,
  actor text not null,
  title text not null,
  note text,
  at timestamptz not null,
  primary key (order_id, seq)
);

create table stock_claims (
  order_id uuid not null references orders,
  item_id uuid not null,
  option_id uuid,
  qty integer not null check (qty > 0),
  holder_id uuid not null,
  taken boolean not null default false,
  expires_at timestamptz not null,
  unique nulls not distinct (order_id, item_id, option_id)
);
create index on stock_claims (item_id, expires_at) where not taken;

create table disputes (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null unique references orders,
  reason text not null,
  buyer_evidence uuid[] not null,
  seller_response text,
  seller_evidence uuid[] not null default '{}',
  outcome text not null default 'open'
    check (outcome in ('open', 'released', 'refunded')),
  opened_at timestamptz not null
);
create index on disputes (opened_at) where outcome = 'open';
`;
