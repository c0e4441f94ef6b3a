export default `
-- A seller's newest trip to a channel's consent page.
create table channel_consents (
  store_id uuid not null references stores,
  channel text not null check (channel in ('meta', 'google')),
  state_hash text unique,
  ticket_hash text,
  sealed_code text,
  expires_at timestamptz not null,
  primary key (store_id, channel)
);

create table channel_links (
  store_id uuid not null references stores,
  channel text not null check (channel in ('meta', 'google')),
  state text not null
    check (state in ('linked', 'refused', 'expired', 'revoked', 'unlinked')),
  sealed_token text,
  expires_at timestamptz,
  due_at timestamptz,
  paused_until timestamptz not null,
  lease_id uuid,
  leased_until timestamptz not null,
  -- Set by a change that the turn now running may have missed.
  woken boolean not null default false,
  attempts integer not null default 0,
  failure text,
  primary key (store_id, channel),
  -- An unlinked row lasts only until its token has been revoked.
  constraint only_live_links_hold_tokens
    check ((state in ('linked', 'unlinked')) = (sealed_token is not null)),
  constraint only_live_links_work check (due_at is null or sealed_token is not null)
);

create index channel_links_due on channel_links (channel, due_at) where due_at is not null;

-- What a channel may be holding. It outlives a link, so that linking again
-- can take down what was deleted in between.
create table channel_listings (
  store_id uuid not null references stores,
  channel text not null check (channel in ('meta', 'google')),
  id text not null,
  primary key (store_id, channel, id)
);

create table meta_catalogs (
  store_id uuid primary key references stores,
  -- Null while the seller has no business portfolio.
  catalog jsonb,
  store_mark text,
  batch jsonb
);

create table google_profiles (
  store_id uuid primary key references stores,
  step text not null,
  details jsonb not null,
  request_id uuid not null,
  problem text,
  matches jsonb not null default '[]',
  passed_over text[] not null default '{}',
  listing_id text,
  maps_url text,
  methods jsonb not null default '[]',
  code_sent_by jsonb,
  verification_id text,
  check_at timestamptz not null,
  synced_mark text,
  services integer
);

create index items_to_sync on items (store_id, updated_at)
  where sync_state in ('waiting', 'failed');
`;
