export { CartScreen } from './Cart';
