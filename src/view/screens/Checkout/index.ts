export { CheckoutScreen } from './Checkout';
