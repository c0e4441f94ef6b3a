export default `
create table conversations (
  id uuid primary key default gen_random_uuid(),
  -- Drawn again for each message, so that the list runs by latest activity.
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  order_id uuid unique references orders,
  order_ref text,
  chat_token text not null unique,
  buyer_phone text not null,
  buyer_name text,
  search_text text not null,
  mode text not null default 'assistant' check (mode in ('assistant', 'seller')),
  last_seller_message_at timestamptz,
  last_position integer not null default 0,
  unread integer not null default 0 check (unread >= 0),
  assistant_memory jsonb not null,
  created_at timestamptz not null,
  check ((order_id is null) = (order_ref is null)),
  check (mode = 'assistant' or last_seller_message_at is not null)
);
create index on conversations (store_id, seq) where last_position > 0;
create index on conversations (store_id) where unread > 0;
create index on conversations (last_seller_message_at) where mode = 'seller';

create table messages (
  conversation_id uuid not null references conversations on delete cascade,
  position integer not null check (position > 0),
  id uuid not null,
  author text not null check (author in ('buyer', 'seller', 'assistant')),
  body text not null,
  items jsonb not null,
  created_at timestamptz not null,
  primary key (conversation_id, position),
  unique (conversation_id, id)
);
`;
