export { ItemEditScreen } from './ItemEdit';
