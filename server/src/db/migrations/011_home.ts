export default `
create index orders_to_send on orders (store_id, ship_by) where status = 'paid';
`;
