export { PurchaseScreen } from './Purchase';
