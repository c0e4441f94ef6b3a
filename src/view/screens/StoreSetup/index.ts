export { StoreSetupScreen } from './StoreSetup';
