export { OrderDetailScreen } from './OrderDetail';
