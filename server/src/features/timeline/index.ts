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
  timelineEntry,
  type BuyerNotice,
  type SellerAlert,
} from './telling';
