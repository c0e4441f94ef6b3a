export default `
create table stores (
  id uuid primary key default gen_random_uuid(),
  seller_id uuid not null references sellers,
  name text not null,
  handle text not null check (handle ~ '^[a-z0-9-]{3,30}$'),
  category text not null check (
    category in ('fashion', 'food', 'beauty', 'consulting', 'trading', 'other')
  ),
  city text not null,
  logo_photo_id uuid references photos,
  bank_code text not null,
  bank_name text not null,
  account_number text not null,
  account_name text not null,
  payout_recipient_code text,
  payouts_paused_until timestamptz,
  assistant_enabled boolean not null default true,
  meta_linked boolean not null default false,
  google_profile_status text not null default 'none' check (
    google_profile_status in ('none', 'pending', 'verified', 'failed')
  ),
  paused boolean not null default false,
  opening_hours jsonb,
  delivery_areas jsonb not null default '[]',
  pickup_address text,
  completed_orders integer not null default 0,
  suspended_at timestamptz,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz not null,
  constraint stores_one_per_seller unique (seller_id),
  constraint stores_handle_free unique (handle),
  constraint stores_account_resolved check (
    erased_at is not null
    or (account_number ~ '^[0-9]{10}$' and account_name <> '')
  )
);
create index on stores (logo_photo_id) where logo_photo_id is not null;
create index on stores (deletion_requested_at)
  where deletion_requested_at is not null and account_number <> '';

-- Every handle a store has had, so a printed QR code never leads to a stranger.
-- Only a digest is kept, as the reservation outlives an erased store.
create table store_handles (
  digest bytea constraint store_handles_free primary key,
  store_id uuid references stores
);
create index on store_handles (store_id);

create function reserve_handle() returns trigger language plpgsql as $$
declare
  wanted bytea := sha256(convert_to(new.handle, 'UTF8'));
begin
  insert into store_handles (digest, store_id)
  select wanted, new.id
  where not exists (
    select from store_handles where digest = wanted and store_id = new.id
  );
  return null;
end $$;

create trigger reserve_handle after insert or update of handle on stores
  for each row execute function reserve_handle();

create table alerts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  kind text not null,
  title text not null,
  body text not null,
  order_ref text,
  conversation_id uuid,
  item_id uuid,
  seen boolean not null default false,
  remind_at timestamptz,
  created_at timestamptz not null
);
create index on alerts (store_id, seq);
create index on alerts (store_id, order_ref) where not seen;
create index on alerts (conversation_id)
  where not seen and conversation_id is not null;
create index on alerts (remind_at) where remind_at is not null;

create table chat_reminders (
  store_id uuid primary key references stores,
  quiet_until timestamptz not null
);
`;
