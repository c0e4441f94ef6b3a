export default `
create function lagos_day(instant timestamptz) returns date
  language sql immutable parallel safe
  return (instant at time zone interval '1 hour')::date;

create index orders_sold on orders (store_id, paid_at) include (total_kobo)
  where paid_at is not null and status <> 'refunded';

-- Only ever added to, so sales wait for no lock here: a refund is a negative row.
create table item_sales (
  item_id uuid not null,
  day date not null,
  units integer not null
);
create index on item_sales (item_id, day, units);

create function sale_day(status text, paid_at timestamptz) returns date
  language sql immutable
  return case when status <> 'refunded' then lagos_day(paid_at) end;

create function note_changed_sale() returns trigger language plpgsql as $$
begin
  insert into item_sales
  select item_id, day, qty * sign
  from order_lines, (values
    (sale_day(old.status, old.paid_at), -1), (sale_day(new.status, new.paid_at), 1)
  ) change (day, sign)
  where order_id = new.id and item_id is not null and day is not null;
  return null;
end $$;

create trigger note_changed_sale after update on orders for each row
  when (old.paid_at is distinct from new.paid_at
    or (old.status = 'refunded') <> (new.status = 'refunded'))
  execute function note_changed_sale();

-- Each view of an item, or order for it, until it is counted into item_interest.
-- A buyer key is a browser's or phone's anonymous key, or a phone number.
create table view_events (
  store_id uuid not null,
  item_id uuid not null,
  buyer_key text collate "C" not null,
  at timestamptz not null
);
create index on view_events (store_id);

-- A viewer is the buyer whose phone number is on their first order at a store.
create table known_viewers (
  store_id uuid not null,
  viewer_key text collate "C" not null,
  buyer_key text collate "C" not null,
  merged boolean not null default false,
  primary key (viewer_key, store_id)
);
create index on known_viewers (store_id) where not merged;

-- The last two days on which a buyer showed interest. Every window ends today,
-- so they came on two of its days exactly when the earlier one lies in it.
create table item_interest (
  store_id uuid not null,
  buyer_key text collate "C" not null,
  item_id uuid not null,
  last_day date not null,
  earlier_day date check (earlier_day < last_day),
  primary key (store_id, buyer_key, item_id)
);
create index on item_interest (store_id, item_id, earlier_day)
  where earlier_day is not null;

create table visited_stores (store_id uuid primary key);

create function note_ordered_items() returns trigger language plpgsql as $$
begin
  with placed as (
    select store_id, item_id, buyer_phone, viewer_key, created_at, seq, qty,
      sale_day(status, paid_at) as sold_on
    from ordered join orders on orders.id = ordered.order_id
  ), sold as (
    insert into item_sales select item_id, sold_on, qty
    from placed where item_id is not null and sold_on is not null
  ), noted as (
    insert into view_events
    select store_id, item_id, buyer_phone, created_at
    from placed where item_id is not null
  )
  insert into known_viewers
  select store_id, viewer_key, buyer_phone
  from placed where viewer_key is not null order by seq
  on conflict do nothing;
  return null;
end $$;

create trigger note_ordered_items after insert on order_lines
  referencing new table as ordered
  for each statement execute function note_ordered_items();
`;
