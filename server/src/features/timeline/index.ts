export {
  findOrder,
  lockOrder,
  matching,
  type OrderKey,
  type OrderRow,
} from './orderRows';
export {
  addToTimeline,
  announce,
  tellBuyer,
  type BuyerNotice,
  type Happening,
  type SellerAlert,
} from './telling';
