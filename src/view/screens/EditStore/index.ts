export { EditStoreScreen } from './EditStore';
