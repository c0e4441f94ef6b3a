export { DeliveryScreen } from './Delivery';
