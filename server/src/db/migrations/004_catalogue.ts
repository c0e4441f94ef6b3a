export default `
create table items (
  id uuid primary key,
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  name text not null check (char_length(name) <= 80),
  type text not null check (type in ('product', 'service')),
  price_kobo bigint not null check (price_kobo > 0),
  stock integer constraint stock_is_never_negative check (stock >= 0),
  photo_ids uuid[] not null default '{}' check (cardinality(photo_ids) <= 6),
  description text not null default '' check (char_length(description) <= 1000),
  protect_default boolean not null default true,
  active boolean not null default true,
  -- Set exactly when the item has options.
  option_label text,
  days_to_make integer,
  search_title text not null default '',
  search_words text not null default '',
  meta_synced_at timestamptz,
  sync_state text check (sync_state in ('waiting', 'synced', 'failed', 'skipped')),
  sync_note text,
  -- Null from the moment the row changes until a reader of changes stamps it.
  version bigint,
  deleted_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint only_products_have_stock check ((type = 'product') = (stock is not null))
) with (fillfactor = 90);

create index items_listed on items (store_id, seq) where deleted_at is null;
create index items_on_sale on items (store_id, seq) where active and deleted_at is null;
create index items_by_version on items (store_id, version);

create function clear_item_version() returns trigger language plpgsql as $$
begin
  new.version := null;
  return new;
end $$;

create trigger item_changed before update on items
  for each row when (new.version = old.version)
  execute function clear_item_version();

create table catalogue_versions (
  store_id uuid primary key references stores,
  version bigint not null
);

create table item_options (
  id uuid not null,
  item_id uuid not null references items on delete cascade,
  position integer not null,
  name text not null,
  price_kobo bigint not null check (price_kobo > 0),
  stock integer not null constraint option_stock_is_never_negative check (stock >= 0),
  primary key (item_id, id)
);

-- The first result of each edit, given again when a phone repeats it.
create table item_edits (
  store_id uuid not null references stores,
  key text not null,
  result jsonb,
  created_at timestamptz not null,
  primary key (store_id, key)
);

create index item_edits_by_age on item_edits (created_at);
`;
