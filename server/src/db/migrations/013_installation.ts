export default `
create table installation (
  is_only_row boolean primary key default true check (is_only_row),
  payment_mode text not null check (payment_mode in ('test', 'live'))
);
`;
