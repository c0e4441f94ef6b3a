export { ShopCartScreen } from './ShopCart';
