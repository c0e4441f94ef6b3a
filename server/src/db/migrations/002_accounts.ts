export default `
create table sellers (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique,
  phone text,
  email text,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  seller_id uuid not null references sellers,
  token_hash text not null unique,
  last_used_at timestamptz not null
);
create index on sessions (seller_id);
create index on sessions (last_used_at);

-- One live code for each purpose and contact; the key is a hash of the two.
create table codes (
  key text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

-- A seller's photos are public. An order's are evidence, and private.
create table photos (
  id uuid primary key,
  seller_id uuid references sellers,
  order_id uuid,
  in_use boolean not null default false,
  keep_until timestamptz not null,
  constraint photos_one_owner check (num_nonnulls(seller_id, order_id) = 1)
);
create index on photos (seller_id) where seller_id is not null;
create index on photos (order_id) where order_id is not null;
create index on photos (keep_until);
`;
