export { ShopScreen } from './Shop';
