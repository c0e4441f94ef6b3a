export { buyNowChosen, changesRead, lineSet, selectCart } from './carts';
export { addedTo, lineOf, obstacleToAdding, type Choice } from './choosing';
export {
  useCartLines,
  usePurchase,
  useQuotedCart,
  useShop,
  type QuotedCart,
} from './hooks';
export { selectMyOrders, selectOpenOrder, type MyOrder } from './myOrders';
export { dropCheckout, placeOrder, sendCheckout } from './placing';
export {
  detailsTyped,
  selectBuyerDetails,
  selectProfile,
  shopVisited,
} from './profile';
export { selectUnanswered, type SentCheckout } from './unanswered';
