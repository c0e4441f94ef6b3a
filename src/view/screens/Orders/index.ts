export { OrdersScreen } from './Orders';
