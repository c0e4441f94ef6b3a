export default `
create table refund_watch (
  id boolean primary key default true check (id),
  seen_until timestamptz not null,
  check_at timestamptz not null
);
insert into refund_watch (seen_until, check_at) values (now(), now());

create index on payments (provider_id) where provider_id is not null;
`;
