export { PurchasesScreen } from './Purchases';
