export { FindShopScreen } from './FindShop';
