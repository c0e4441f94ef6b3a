export { MyOrdersScreen } from './MyOrders';
