export {
  findOrder,
  lockOrder,
  matching,
  withOrder,
  type OrderKey,
  type OrderRow,
} from './orderRows';
export {
  addToTimeline,
  announce,
  tellBuyer,
  timelineEntry,
  type BuyerNotice,
  type SellerAlert,
} from './telling';
