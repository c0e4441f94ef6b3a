export default String.raw`
create table reviewer_sessions (
  token_hash text primary key,
  email text not null,
  expires_at timestamptz not null
);

create table decisions (
  seq bigint generated always as identity primary key,
  reviewer text not null,
  action text not null,
  subject_id uuid not null,
  order_id uuid references orders,
  store_id uuid references stores,
  amount_kobo bigint,
  currency text not null,
  problem text,
  reason text check (reason <> ''),
  at timestamptz not null
);
create index on decisions (subject_id, seq);
create index on decisions (order_id, seq);
create index on decisions (store_id, seq);

create function refuse_decision_change() returns trigger language plpgsql as $$
begin
  raise exception 'A decision stays as it was recorded: only its words can be erased';
end $$;
create trigger kept_whole before delete or truncate or update of
    reviewer, action, subject_id, order_id, store_id, amount_kobo, currency, at
  on decisions for each statement execute function refuse_decision_change();
create trigger never_reworded before update on decisions for each row
  when (new.reason is not null or new.problem is not null)
  execute function refuse_decision_change();

-- The words of a name without their accents, hooks or punctuation.
create function plain_words(name text) returns tsvector
  language sql immutable parallel safe
  return to_tsvector('simple', regexp_replace(
    translate(
      regexp_replace(normalize(name, nfkd), '[\u0300-\u036f]', '', 'g'),
      'ɓƁɗƊƙƘƴƳ''’ʼ', 'bbddkkyy'
    ),
    '[[:punct:]]', ' ', 'g'
  ));
create index on stores using gin (plain_words(name || ' ' || handle));
create index on stores (suspended_at) where suspended_at is not null;
`;
