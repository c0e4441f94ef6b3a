export default `
alter table chargebacks add kind text not null default 'chargeback'
  check (kind in ('chargeback', 'outside_refund'));

alter table payouts add revivals integer not null default 0;
create index on payouts (store_id)
  where stage = 'failed' and check_at is not null;
`;
