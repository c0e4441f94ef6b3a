export { PayLinksScreen } from './PayLinks';
